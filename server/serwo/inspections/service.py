from datetime import timedelta

from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.pagination import Page, fetch_items, fetch_page
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.devices.service import SELECT_DEVICES
from serwo.inspections.schemas import DueDevice, DueDeviceQuery
from serwo.orders.models import Order
from serwo.orders.queries import SELECT_ORDER_SUMMARIES
from serwo.orders.schemas import OrderSummary
from serwo.orders.transitions import OPEN_STATUSES

DEFAULT_LEAD_TIME = timedelta(days=30)


def load_open_inspections(session: Session, devices: list[DueDevice]) -> None:
    statement = SELECT_ORDER_SUMMARIES.where(
        Order.device_id.in_([device.id for device in devices]),
        Order.is_inspection,
        Order.status.in_(OPEN_STATUSES),
    ).order_by(Order.created_at)
    orders = {order.device_id: order for order in fetch_items(session, statement, OrderSummary)}
    for device in devices:
        device.open_order = orders.get(device.id)


def list_due_devices(session: Session, *, query: DueDeviceQuery) -> Page[DueDevice]:
    date_to = query.date_to or get_today() + DEFAULT_LEAD_TIME
    statement = SELECT_DEVICES.add_columns(
        Customer.phone.label("customer_phone"), Customer.email.label("customer_email")
    ).where(Device.next_service_date <= date_to, ~Device.is_archived, ~Customer.is_archived)
    if query.q:
        search_column = Device.search_text + " " + Customer.search_text
        statement = statement.where(match_search_text(search_column, query.q))
    sort_key = (Device.next_service_date, Device.id)
    page = fetch_page(session, statement, item_model=DueDevice, query=query, sort_key=sort_key)
    load_open_inspections(session, page.items)
    return page
