from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role
from serwo.core.clock import get_business_date
from serwo.core.errors import InvalidFieldsError
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.periods import add_months
from serwo.core.records import (
    add_record,
    find_created_record,
    get_record,
    lock_record,
    update_record,
)
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.devices.counters import select_counters_json
from serwo.devices.models import Device
from serwo.devices.readings import create_reading
from serwo.devices.schemas import (
    CounterReadingCreate,
    DeviceCreate,
    DeviceFields,
    DeviceQuery,
    DeviceResponse,
    DeviceUpdate,
)

MAX_KIND_COUNT = 30

SELECT_DEVICES = select(
    *get_item_columns(Device, DeviceResponse),
    Customer.name.label("customer_name"),
    select_counters_json().label("counters"),
).join(Customer, Customer.id == Device.customer_id)


def get_device(session: Session, *, device_id: UUID) -> DeviceResponse:
    return fetch_item(session, SELECT_DEVICES, DeviceResponse, model=Device, record_id=device_id)


def list_devices(session: Session, *, query: DeviceQuery) -> Page[DeviceResponse]:
    statement = SELECT_DEVICES.where(Device.is_archived == query.is_archived)
    if query.customer_id:
        statement = statement.where(Device.customer_id == query.customer_id)
    if query.q:
        statement = statement.where(match_search_text(Device.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=DeviceResponse,
        query=query,
        sort_key=(Device.created_at, Device.id),
        descending=True,
    )


def list_device_kinds(session: Session) -> list[str]:
    """Return the kinds that the company has used, the most frequent first."""
    statement = select(Device.kind).group_by(Device.kind).order_by(func.count().desc(), Device.kind)
    return list(session.scalars(statement.limit(MAX_KIND_COUNT)))


def schedule_next_service(device: Device, *, last_service_date: date) -> None:
    interval = device.service_interval_months
    device.next_service_date = add_months(last_service_date, interval) if interval else None


def complete_device_change(
    session: Session, device: Device, *, actor: Actor, request: DeviceFields, occurred_at: datetime
) -> None:
    """Derive a missing service date, and store a changed `counter` as a reading."""
    if device.next_service_date is None:
        schedule_next_service(device, last_service_date=get_business_date(occurred_at))
    if "counter" not in request.model_fields_set or request.counter == device.counter:
        return
    if request.counter is None:
        raise InvalidFieldsError({"counter": "required"})
    reading = CounterReadingCreate(value=request.counter)
    create_reading(
        session, actor=actor, device_id=device.id, request=reading, occurred_at=occurred_at
    )


def create_device(
    session: Session, *, actor: Actor, request: DeviceCreate, occurred_at: datetime
) -> Device:
    if device := find_created_record(session, Device, request):
        return device
    get_record(session, Customer, request.customer_id)
    device = add_record(session, Device(**request.get_fields(exclude={"counter"})))
    complete_device_change(session, device, actor=actor, request=request, occurred_at=occurred_at)
    return device


def update_device(
    session: Session, *, actor: Actor, device_id: UUID, request: DeviceUpdate, occurred_at: datetime
) -> Device:
    values = request.get_sent_fields()
    values.pop("counter", None)
    if values:
        require_role(actor, Role.OWNER, Role.OFFICE)
    device = lock_record(session, Device, device_id)
    update_record(device, values)
    complete_device_change(session, device, actor=actor, request=request, occurred_at=occurred_at)
    return device
