"""Turns the `counter` values that an import or an upsert wrote into readings."""

from sqlalchemy import and_, func, insert, literal, select, update
from sqlalchemy.orm import Session

from serwo.core.bulk_inserts import build_bulk_insert
from serwo.core.clock import get_now
from serwo.core.tenancy import get_company_id
from serwo.devices.counters import DEFAULT_COUNTER_NAME, FIRST_POSITION
from serwo.devices.models import CounterReading, Device, DeviceCounter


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
