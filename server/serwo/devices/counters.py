"""The named counters of a device. A writer holds the device's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from serwo.core.json_rows import select_json_rows
from serwo.core.pagination import get_item_columns
from serwo.core.records import add_record, get_record, lock_record
from serwo.devices.models import Device, DeviceCounter
from serwo.devices.schemas import DeviceCounterResponse

DEFAULT_COUNTER_NAME = "Licznik"
FIRST_POSITION = 1
MAX_COUNTER_COUNT = 10


def select_counters_json() -> ScalarSelect[Any]:
    """Select the counters of the enclosing statement's device as one JSON array."""
    columns = get_item_columns(DeviceCounter, DeviceCounterResponse)
    return select_json_rows(columns, DeviceCounter.device_id == Device.id, DeviceCounter.position)


def list_counters(session: Session, device_id: UUID) -> Sequence[DeviceCounter]:
    statement = select(DeviceCounter).filter_by(device_id=device_id)
    return session.scalars(statement.order_by(DeviceCounter.position)).all()


def find_counter(counters: Sequence[DeviceCounter], name: str | None) -> DeviceCounter | None:
    """Match `name`, ignoring case. `None` matches the first counter."""
    matches = (item for item in counters if name is None or item.name.lower() == name.lower())
    return next(matches, None)


def get_counter(session: Session, device_id: UUID, counter_id: UUID) -> DeviceCounter:
    counter = get_record(session, DeviceCounter, counter_id)
    if counter.device_id != device_id:
        raise NotFoundError(DeviceCounter.__name__, counter_id)
    return counter


def get_or_create_counter(session: Session, device: Device, name: str | None) -> DeviceCounter:
    counters = list_counters(session, device.id)
    if counter := find_counter(counters, name):
        return counter
    if len(counters) >= MAX_COUNTER_COUNT:
        raise ConflictError(
            "too_many_counters", f"A device has at most {MAX_COUNTER_COUNT} counters."
        )
    counter = DeviceCounter(
        device_id=device.id,
        name=name or DEFAULT_COUNTER_NAME,
        position=FIRST_POSITION + len(counters),
    )
    return add_record(session, counter)


def rename_counter(
    session: Session, *, device_id: UUID, counter_id: UUID, name: str
) -> DeviceCounter:
    lock_record(session, Device, device_id)
    counter = get_counter(session, device_id, counter_id)
    if find_counter(list_counters(session, device_id), name) not in (None, counter):
        raise InvalidFieldsError({"name": "already_exists"})
    counter.name = name
    return counter
