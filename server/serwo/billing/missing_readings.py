"""Which readings a counter needs before its period can be billed."""

from datetime import date

from serwo.billing.models import BilledUsage
from serwo.billing.schemas import ReadingKind
from serwo.billing.usage import CounterHistory, has_monthly_reading
from serwo.core.periods import ONE_DAY, Period


def get_last_reading_kind(history: CounterHistory, usage: BilledUsage) -> ReadingKind:
    next_day = usage.date_to + ONE_DAY
    is_continued = any(next_day in period for period in history.price_periods)
    return ReadingKind.MONTHLY if is_continued else ReadingKind.CLOSING


def find_missing_reading_dates(
    history: CounterHistory, usage: BilledUsage
) -> dict[ReadingKind, date]:
    dates = [day for day in history.reading_dates if usage.opening_date <= day <= usage.date_to]
    last_kind = get_last_reading_kind(history, usage)
    if last_kind is ReadingKind.CLOSING:
        has_last_reading = usage.date_to in dates
    else:
        has_last_reading = has_monthly_reading(dates, Period(usage.date_from, usage.date_to))
    opening_dates = dates[:-1] if has_last_reading else dates

    missing_dates = {}
    if not opening_dates:
        missing_dates[ReadingKind.OPENING] = usage.date_from
    if not has_last_reading:
        missing_dates[last_kind] = usage.date_to
    return missing_dates
