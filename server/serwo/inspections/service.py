from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, Select, and_, bindparam, func, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.pagination import Page, fetch_page
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.devices.service import SELECT_DEVICES
from serwo.inspections.schemas import DueDevice, DueDeviceQuery
from serwo.orders.models import Order
from serwo.orders.transitions import OPEN_STATUSES

DEFAULT_LEAD_TIME = timedelta(days=30)
DEFAULT_DATE_TO = bindparam(
    "default_date_to", callable_=lambda: get_today() + DEFAULT_LEAD_TIME, type_=Date()
)


def match_due_device(date_to: date | None = None) -> ColumnElement[bool]:
    """The statement must join `Customer`."""
    is_due = Device.next_service_date <= (date_to or DEFAULT_DATE_TO)
    return and_(is_due, ~Device.is_archived, ~Customer.is_archived)


def select_due_device_count() -> Select[int]:
    """Count the due devices that have no open inspection order."""
    open_inspections = select(Order.id).where(
        Order.device_id == Device.id, Order.is_inspection, Order.status.in_(OPEN_STATUSES)
    )
    return (
        select(func.count(Device.id))
        .join(Customer, Customer.id == Device.customer_id)
        .where(match_due_device(), ~open_inspections.exists())
    )


def list_due_devices(session: Session, *, query: DueDeviceQuery) -> Page[DueDevice]:
    statement = SELECT_DEVICES.add_columns(
        Customer.phone.label("customer_phone"), Customer.email.label("customer_email")
    ).where(match_due_device(query.date_to))
    if query.q:
        search_column = Device.search_text + " " + Customer.search_text
        statement = statement.where(match_search_text(search_column, query.q))
    sort_key = (Device.next_service_date, Device.id)
    return fetch_page(session, statement, item_model=DueDevice, query=query, sort_key=sort_key)
