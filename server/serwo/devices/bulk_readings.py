"""Turns the `counter` values that an import or an upsert wrote into readings."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import and_, func, insert, literal, select, update
from sqlalchemy.orm import Session

from serwo.core.bulk_inserts import build_bulk_insert
from serwo.core.clock import get_now
from serwo.core.records import match_ids
from serwo.core.tenancy import get_company_id
from serwo.devices.counters import DEFAULT_COUNTER_NAME, FIRST_POSITION
from serwo.devices.models import CounterReading, Device, DeviceCounter


def find_counter_skip_codes(session: Session, values: Mapping[UUID, int]) -> dict[UUID, str]:
    """Return why an entry of `values` cannot be a new reading of the first counter, by device id.

    A value has no date, so after a replacement it can belong to either the old or the new counter.
    """
    # Two queries: after a large import the statistics are stale, and a join takes quadratic time.
    counters = session.execute(
        select(DeviceCounter.id, DeviceCounter.device_id, DeviceCounter.value).where(
            match_ids(DeviceCounter.device_id, values),
            DeviceCounter.position == FIRST_POSITION,
            DeviceCounter.value.is_not(None),
        )
    ).all()
    replacements = select(CounterReading.counter_id).where(
        match_ids(CounterReading.counter_id, [counter.id for counter in counters]),
        CounterReading.is_counter_replaced,
    )
    replaced_counter_ids = set(session.scalars(replacements))
    skip_codes = {}
    for counter in counters:
        if counter.id in replaced_counter_ids:
            skip_codes[counter.device_id] = "counter_replaced"
        elif values[counter.device_id] < counter.value:
            skip_codes[counter.device_id] = "reading_below_previous"
    return skip_codes


def record_bulk_readings(session: Session) -> None:
    """A value below the last reading is out of date, so the device keeps that reading."""
    is_first_counter = and_(
        DeviceCounter.device_id == Device.id, DeviceCounter.position == FIRST_POSITION
    )
    company_id, now = get_company_id(session), get_now()
    new_counters = select(
        func.gen_random_uuid(),
        Device.company_id,
        Device.id,
        literal(DEFAULT_COUNTER_NAME),
        literal(FIRST_POSITION),
    ).where(
        Device.company_id == company_id,
        Device.counter.is_not(None),
        ~select(DeviceCounter.id).where(is_first_counter).exists(),
    )
    session.execute(
        insert(DeviceCounter).from_select(
            ["id", "company_id", "device_id", "name", "position"], new_counters
        )
    )
    session.execute(
        update(Device)
        .where(is_first_counter, func.coalesce(Device.counter, -1) < DeviceCounter.value)
        .values(counter=DeviceCounter.value)
    )
    counters = session.execute(
        update(DeviceCounter)
        .where(is_first_counter, Device.counter.is_distinct_from(DeviceCounter.value))
        .values(value=Device.counter, read_at=now)
        .returning(DeviceCounter.id, DeviceCounter.value)
        .execution_options(synchronize_session=False)
    )
    if readings := [{"counter_id": row.id, "value": row.value, "read_at": now} for row in counters]:
        session.execute(build_bulk_insert(CounterReading, company_id, readings))
