"""Records that the app stores for offline use."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, extract, func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.contracts.queries import list_active_coverage
from serwo.core.clock import get_now
from serwo.core.pagination import fetch_items
from serwo.customers.models import Customer
from serwo.customers.schemas import CustomerResponse
from serwo.customers.service import SELECT_CUSTOMERS
from serwo.devices.models import Device
from serwo.devices.schemas import DeviceResponse
from serwo.devices.service import SELECT_DEVICES
from serwo.notes.models import Note
from serwo.notes.schemas import NoteResponse
from serwo.notes.service import SELECT_NOTES
from serwo.orders.details import fetch_orders
from serwo.orders.models import Order
from serwo.orders.queries import SELECT_ORDER_SUMMARIES
from serwo.orders.schemas import OrderSummary
from serwo.orders.transitions import OPEN_STATUSES, OrderStatus
from serwo.sync.schemas import RecordSet, WorkingSet

MAX_OPEN_ORDER_COUNT = 200
MAX_DEVICES_PER_CUSTOMER = 50
MAX_HISTORY_PER_CUSTOMER = 20


def fetch_record_set(session: Session, *, actor: Actor, record_ids: Sequence[UUID]) -> RecordSet:
    """Return the orders, customers, devices and notes whose id is in `record_ids`."""
    customers = SELECT_CUSTOMERS.where(Customer.id.in_(record_ids))
    devices = SELECT_DEVICES.where(Device.id.in_(record_ids))
    notes = SELECT_NOTES.where(Note.id.in_(record_ids))
    return RecordSet(
        orders=fetch_orders(session, actor=actor, order_ids=record_ids),
        customers=fetch_items(session, customers, CustomerResponse),
        devices=fetch_items(session, devices, DeviceResponse),
        notes=fetch_items(session, notes, NoteResponse),
    )


def list_working_order_ids(session: Session, *, actor: Actor) -> Sequence[UUID]:
    """Return the open orders that the actor is most likely to work on, their own first."""
    now = get_now()
    date_columns = (Order.created_at, Order.scheduled_at, Order.due_date)
    seconds_from_now = func.least(
        *(func.abs(extract("epoch", column) - now.timestamp()) for column in date_columns)
    )
    is_own = Order.technician_id == actor.user_id
    statement = select(Order.id).where(Order.status.in_(OPEN_STATUSES))
    if actor.is_technician:
        statement = statement.where(is_own)
    statement = statement.order_by(
        is_own.is_(True).desc(), Order.status != OrderStatus.IN_PROGRESS, seconds_from_now
    )
    return session.scalars(statement.limit(MAX_OPEN_ORDER_COUNT)).all()


def select_newest_ids(
    model: type[Order | Device | Note], customer_ids: set[UUID], row_count: int
) -> Select[UUID]:
    """Select the ids of the newest `row_count` rows of each customer."""
    rank = func.row_number().over(partition_by=model.customer_id, order_by=model.created_at.desc())
    rows = (
        select(model.id, rank.label("rank")).where(model.customer_id.in_(customer_ids)).subquery()
    )
    return select(rows.c.id).where(rows.c.rank <= row_count)


def get_working_set(session: Session, *, actor: Actor) -> WorkingSet:
    order_ids = list_working_order_ids(session, actor=actor)
    orders = fetch_orders(session, actor=actor, order_ids=order_ids)
    customer_ids = {order.customer_id for order in orders}

    device_ids = select_newest_ids(Device, customer_ids, MAX_DEVICES_PER_CUSTOMER).union(
        select(Order.device_id).where(Order.id.in_(order_ids))
    )
    note_ids = select_newest_ids(Note, customer_ids, MAX_HISTORY_PER_CUSTOMER).union(
        select(Note.id).where(Note.order_id.in_(order_ids))
    )
    history_ids = select_newest_ids(Order, customer_ids, MAX_HISTORY_PER_CUSTOMER)

    customers = SELECT_CUSTOMERS.where(Customer.id.in_(customer_ids))
    devices = SELECT_DEVICES.where(Device.id.in_(device_ids))
    notes = SELECT_NOTES.where(Note.id.in_(note_ids))
    history_orders = SELECT_ORDER_SUMMARIES.where(Order.id.in_(history_ids))
    return WorkingSet(
        orders=orders,
        customers=fetch_items(session, customers, CustomerResponse),
        devices=fetch_items(session, devices, DeviceResponse),
        notes=fetch_items(session, notes, NoteResponse),
        history_orders=fetch_items(session, history_orders, OrderSummary),
        contracts=list_active_coverage(session, customer_ids=customer_ids),
    )
