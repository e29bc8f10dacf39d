"""The date of a device's next service."""

from calendar import monthrange
from datetime import date

from serwo.devices.models import Device


def add_months(day: date, month_count: int) -> date:
    """If the resulting month is too short for the day of `day`, return its last day."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day.day, day_count))


def schedule_next_service(device: Device, *, last_service_date: date) -> None:
    interval = device.service_interval_months
    device.next_service_date = add_months(last_service_date, interval) if interval else None
