"""Date ranges and calendar months."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Both dates are included."""

    date_from: date
    date_to: date

    @property
    def day_count(self) -> int:
        return (self.date_to - self.date_from).days + 1

    def __contains__(self, day: date) -> bool:
        return self.date_from <= day <= self.date_to

    def has_overlap(self, other: "Period") -> bool:
        return self.date_from <= other.date_to and other.date_from <= self.date_to


def add_months(day: date, month_count: int) -> date:
    """If the resulting month is too short for the day of `day`, return its last day."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day.day, day_count))


def get_month_start(day: date, month_offset: int = 0) -> date:
    return add_months(day.replace(day=1), month_offset)


def get_month(day: date) -> Period:
    return Period(get_month_start(day), get_month_start(day, 1) - ONE_DAY)
