"""Which readings a counter needs before its period can be billed."""

from collections.abc import Sequence
from datetime import date

from serwo.billing.models import BilledUsage
from serwo.billing.schemas import ReadingKind
from serwo.billing.usage import CounterHistory
from serwo.core.clock import get_today
from serwo.core.periods import ONE_DAY


def get_last_reading_kind(history: CounterHistory, usage: BilledUsage) -> ReadingKind:
    next_day = usage.date_to + ONE_DAY
    is_continued = any(next_day in period for period in history.price_periods)
    return ReadingKind.MONTHLY if is_continued else ReadingKind.CLOSING


def has_monthly_reading(reading_dates: Sequence[date], usage: BilledUsage) -> bool:
    """Whether the readings account for at least as many days as they leave unread.

    A reading from a visit early in the month would spend the month's included units on a few days,
    and charge the usage of the other days in full on the next invoice.
    """
    if not reading_dates or reading_dates[-1] < usage.date_from:
        return False
    read_from = max(
        (day for day in reading_dates if day < usage.date_from), default=usage.date_from
    )
    read_to = reading_dates[-1]
    return read_to - read_from >= min(usage.date_to, get_today()) - read_to


def find_missing_reading_dates(
    history: CounterHistory, usage: BilledUsage
) -> dict[ReadingKind, date]:
    dates = [day for day in history.reading_dates if usage.opening_date <= day <= usage.date_to]
    last_kind = get_last_reading_kind(history, usage)
    if last_kind is ReadingKind.CLOSING:
        has_last_reading = usage.date_to in dates
    else:
        has_last_reading = has_monthly_reading(dates, usage)
    opening_dates = dates[:-1] if has_last_reading else dates

    missing_dates = {}
    if not opening_dates:
        missing_dates[ReadingKind.OPENING] = usage.date_from
    if not has_last_reading:
        missing_dates[last_kind] = usage.date_to
    return missing_dates
