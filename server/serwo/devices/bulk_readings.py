"""Turns the `counter` values that an import or an upsert wrote into readings."""

from uuid import uuid4

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_now
from serwo.devices.counters import DEFAULT_COUNTER_NAME, FIRST_POSITION
from serwo.devices.models import CounterReading, Device, DeviceCounter


def record_bulk_readings(session: Session) -> None:
    """A value below the last reading is out of date, so the device keeps that reading."""
    is_first_counter = and_(
        DeviceCounter.device_id == Device.id, DeviceCounter.position == FIRST_POSITION
    )
    rows = session.execute(
        select(Device, DeviceCounter)
        .outerjoin(DeviceCounter, is_first_counter)
        .where(Device.counter.is_distinct_from(DeviceCounter.value))
    ).all()
    readings = []
    for device, stored_counter in rows:
        counter = stored_counter or DeviceCounter(
            id=uuid4(), device_id=device.id, name=DEFAULT_COUNTER_NAME, position=FIRST_POSITION
        )
        if device.counter is None or device.counter < (counter.value or 0):
            device.counter = counter.value
            continue
        counter.value, counter.read_at = device.counter, get_now()
        session.add(counter)
        readings.append(
            CounterReading(counter_id=counter.id, value=counter.value, read_at=counter.read_at)
        )
    session.flush()
    session.add_all(readings)
