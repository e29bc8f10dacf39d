"""Counter readings. They are ordered by the time of reading, not by the time of arrival."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.clock import get_now
from serwo.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from serwo.core.events import record_change
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record, lock_record
from serwo.devices.counters import FIRST_POSITION, get_counter, get_or_create_counter
from serwo.devices.models import CounterReading, Device, DeviceCounter
from serwo.devices.schemas import CounterReadingCreate, CounterReadingQuery, CounterReadingResponse

READING_SORT_KEY = (CounterReading.read_at, CounterReading.created_at, CounterReading.id)
SELECT_READINGS = select(
    *get_item_columns(CounterReading, CounterReadingResponse),
    DeviceCounter.device_id,
    DeviceCounter.name.label("counter_name"),
).join_from(CounterReading, DeviceCounter)


class ReadingSequenceError(ConflictError):
    def __init__(self, code: str, counter: DeviceCounter, adjacent_reading: CounterReading) -> None:
        value, read_at = adjacent_reading.value, adjacent_reading.read_at
        super().__init__(
            code,
            f"The value conflicts with the reading {value} of counter {counter.id} at {read_at}.",
            {"counterName": counter.name, "value": value, "readAt": read_at},
        )


def find_previous_reading(
    session: Session, counter_id: UUID, instant: datetime | None = None
) -> CounterReading | None:
    """Return the last reading up to `instant`, or without it the last of all."""
    statement = select(CounterReading).filter_by(counter_id=counter_id)
    if instant:
        statement = statement.where(CounterReading.read_at <= instant)
    newest_first = (column.desc() for column in READING_SORT_KEY)
    return session.scalar(statement.order_by(*newest_first).limit(1))


def find_next_reading(
    session: Session, counter_id: UUID, instant: datetime
) -> CounterReading | None:
    statement = select(CounterReading).where(
        CounterReading.counter_id == counter_id, CounterReading.read_at > instant
    )
    return session.scalar(statement.order_by(*READING_SORT_KEY).limit(1))


def is_unexplained_decrease(earlier: CounterReading, later: CounterReading) -> bool:
    return later.value < earlier.value and not later.is_counter_replaced


def check_reading(session: Session, counter: DeviceCounter, reading: CounterReading) -> None:
    if reading.initial_value is not None:
        if not reading.is_counter_replaced:
            raise InvalidFieldsError({"initialValue": "not_allowed"})
        if reading.initial_value > reading.value:
            raise InvalidFieldsError({"initialValue": "too_large"})
    previous_reading = find_previous_reading(session, counter.id, reading.read_at)
    if previous_reading and is_unexplained_decrease(previous_reading, reading):
        raise ReadingSequenceError("reading_below_previous", counter, previous_reading)
    next_reading = find_next_reading(session, counter.id, reading.read_at)
    if next_reading and is_unexplained_decrease(reading, next_reading):
        raise ReadingSequenceError("reading_above_next", counter, next_reading)


def store_last_value(session: Session, device: Device, counter: DeviceCounter) -> None:
    reading = find_previous_reading(session, counter.id)
    counter.value = reading.value if reading else None
    counter.read_at = reading.read_at if reading else None
    if counter.position == FIRST_POSITION:
        device.counter = counter.value
    record_change(session, "device", device.id)


def create_reading(
    session: Session,
    *,
    actor: Actor,
    device_id: UUID,
    request: CounterReadingCreate,
    occurred_at: datetime,
) -> CounterReading:
    device = lock_record(session, Device, device_id)
    if reading := find_created_record(session, CounterReading, request):
        return reading
    if request.counter_id:
        counter = get_counter(session, device_id, request.counter_id)
    else:
        counter = get_or_create_counter(session, device, request.counter_name)
    reading = CounterReading(
        **request.get_fields(exclude={"counter_id", "counter_name", "read_at"}),
        counter_id=counter.id,
        read_at=min(request.read_at or occurred_at, get_now()),
        author_name=actor.name,
    )
    check_reading(session, counter, reading)
    add_record(session, reading)
    store_last_value(session, device, counter)
    return reading


def delete_reading(session: Session, *, device_id: UUID, reading_id: UUID) -> None:
    device = lock_record(session, Device, device_id)
    reading = get_record(session, CounterReading, reading_id)
    counter = get_record(session, DeviceCounter, reading.counter_id)
    if counter.device_id != device_id:
        raise NotFoundError(CounterReading.__name__, reading_id)
    session.delete(reading)

    previous_reading = find_previous_reading(session, counter.id, reading.read_at)
    next_reading = find_next_reading(session, counter.id, reading.read_at)
    if (
        previous_reading
        and next_reading
        and is_unexplained_decrease(previous_reading, next_reading)
    ):
        # `next_reading` is now the first reading of the replacement counter.
        next_reading.is_counter_replaced = True
        next_reading.initial_value = reading.initial_value
    store_last_value(session, device, counter)


def get_reading(session: Session, *, reading_id: UUID) -> CounterReadingResponse:
    return fetch_item(
        session, SELECT_READINGS, CounterReadingResponse, model=CounterReading, record_id=reading_id
    )


def list_readings(
    session: Session, *, device_id: UUID, query: CounterReadingQuery
) -> Page[CounterReadingResponse]:
    get_record(session, Device, device_id)
    statement = SELECT_READINGS.where(DeviceCounter.device_id == device_id)
    if query.counter_id:
        statement = statement.where(CounterReading.counter_id == query.counter_id)
    return fetch_page(
        session,
        statement,
        item_model=CounterReadingResponse,
        query=query,
        sort_key=READING_SORT_KEY,
        descending=True,
    )
