"""A report's period, the period before it, and the subperiods of its chart."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from serwo.core.errors import InvalidFieldsError
from serwo.core.periods import ONE_DAY, Period, get_month_start


class Interval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


# The longest period, in days, for which an interval is the default and for which it is allowed.
MAX_DEFAULT_DAYS = {Interval.DAY: 14, Interval.WEEK: 56, Interval.MONTH: 731}
MAX_ALLOWED_DAYS = {Interval.DAY: 366, Interval.WEEK: 5 * 366, Interval.MONTH: 30 * 366}


@dataclass(frozen=True)
class ReportPeriods:
    current: Period
    previous: Period
    interval: Interval
    subperiods: list[Period]

    @property
    def compared(self) -> list[Period]:
        """The consecutive periods that a report aggregates: `previous`, then `subperiods`."""
        return [self.previous, *self.subperiods]


def get_next_start(day: date, interval: Interval) -> date:
    match interval:
        case Interval.DAY:
            return day + ONE_DAY
        case Interval.WEEK:
            return day + timedelta(days=7 - day.weekday())
        case Interval.MONTH:
            return get_month_start(day, 1)
        case Interval.YEAR:
            return date(day.year + 1, 1, 1)


def split_period(period: Period, interval: Interval) -> list[Period]:
    """Split `period` at calendar boundaries. The first and last subperiod may be partial."""
    subperiods = []
    start = period.date_from
    while start <= period.date_to:
        next_start = get_next_start(start, interval)
        subperiods.append(Period(start, min(next_start - ONE_DAY, period.date_to)))
        start = next_start
    return subperiods


def get_previous_period(period: Period) -> Period:
    """Return as many whole months, or else as many days, directly before `period`."""
    start = period.date_from
    if start.day == 1 and (period.date_to + ONE_DAY).day == 1:
        month_count = len(split_period(period, Interval.MONTH))
        return Period(get_month_start(start, -month_count), start - ONE_DAY)
    return Period(start - timedelta(days=period.day_count), start - ONE_DAY)


def get_trailing_year(last_day: date) -> Period:
    next_day = last_day + ONE_DAY
    return Period(get_month_start(next_day, -12) + timedelta(days=next_day.day - 1), last_day)


def get_default_interval(period: Period) -> Interval:
    for interval, max_days in MAX_DEFAULT_DAYS.items():
        if period.day_count <= max_days:
            return interval
    return Interval.YEAR


def build_report_periods(period: Period, interval: Interval | None) -> ReportPeriods:
    interval = interval or get_default_interval(period)
    if interval in MAX_ALLOWED_DAYS and period.day_count > MAX_ALLOWED_DAYS[interval]:
        raise InvalidFieldsError({"interval": "too_small"})
    subperiods = split_period(period, interval)
    return ReportPeriods(period, get_previous_period(period), interval, subperiods)
