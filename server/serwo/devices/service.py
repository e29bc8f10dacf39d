from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role
from serwo.core.errors import NotFoundError
from serwo.core.pagination import Page, fetch_items, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record, update_record
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.devices.schemas import DeviceCreate, DeviceQuery, DeviceResponse, DeviceUpdate

MAX_KIND_COUNT = 30

SELECT_DEVICES = select(
    *get_item_columns(Device, DeviceResponse), Customer.name.label("customer_name")
).join(Customer, Customer.id == Device.customer_id)


def get_device(session: Session, *, device_id: UUID) -> DeviceResponse:
    devices = fetch_items(session, SELECT_DEVICES.where(Device.id == device_id), DeviceResponse)
    if not devices:
        raise NotFoundError("Device", device_id)
    return devices[0]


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


def create_device(session: Session, *, request: DeviceCreate) -> Device:
    if device := find_created_record(session, Device, request):
        return device
    get_record(session, Customer, request.customer_id)
    return add_record(session, Device(**request.get_fields()))


def update_device(
    session: Session, *, actor: Actor, device_id: UUID, request: DeviceUpdate
) -> Device:
    if request.model_fields_set - {"counter"}:
        require_role(actor, Role.OWNER, Role.OFFICE)
    device = get_record(session, Device, device_id)
    update_record(device, request.get_sent_fields())
    return device
