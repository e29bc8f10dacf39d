"""The usage of one counter that a month's invoice accounts for.

An increase belongs to the date of the reading that shows it. An invoice takes the increases of its
own period and of all billed periods, minus what those periods' invoices took. A reading that
arrives late or is deleted therefore moves units between invoices, and never changes their sum.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

from serwo.billing.models import BilledUsage
from serwo.core.clock import get_business_date, get_today
from serwo.core.periods import ONE_DAY, Period, get_month, get_month_start
from serwo.devices.models import CounterReading
from serwo.reports.periods import Interval, split_period


@dataclass(frozen=True)
class Increase:
    date_from: date
    date_to: date
    unit_count: int
    last_value: int

    def is_within(self, usage: BilledUsage) -> bool:
        is_after_opening = self.date_from >= usage.opening_date
        return is_after_opening and usage.date_from <= self.date_to <= usage.date_to


@dataclass(frozen=True)
class PricePeriod(Period):
    included_units: int


@dataclass(frozen=True)
class CounterHistory:
    """`readings` are in chronological order."""

    readings: list[CounterReading] = field(default_factory=list)
    billed_usages: list[BilledUsage] = field(default_factory=list)
    # The period of each price that any contract has for the counter, archived contracts last.
    price_periods: list[PricePeriod] = field(default_factory=list)

    @property
    def reading_dates(self) -> list[date]:
        return [get_business_date(reading.read_at) for reading in self.readings]


def count_units(previous: CounterReading, current: CounterReading) -> int:
    if current.initial_value is not None:
        return current.value - current.initial_value
    # Only a replacement counter, which started at 0, can show a lower value.
    return current.value if current.value < previous.value else current.value - previous.value


def list_increases(history: CounterHistory) -> list[Increase]:
    return [
        Increase(
            get_business_date(previous.read_at),
            get_business_date(current.read_at),
            count_units(previous, current),
            current.value,
        )
        for previous, current in pairwise(history.readings)
    ]


def sum_unbilled_units(increases: Sequence[Increase], usages: Sequence[BilledUsage]) -> int:
    used_count = sum(item.unit_count for item in increases if any(map(item.is_within, usages)))
    return used_count - sum(usage.unit_count or 0 for usage in usages)


def calculate_unit_count(history: CounterHistory, usage: BilledUsage) -> int:
    """Return the units of a new `usage`."""
    increases = list_increases(history)
    earlier_usages = [item for item in history.billed_usages if item.date_from <= usage.date_to]
    unbilled_to_date = sum_unbilled_units(increases, [*earlier_usages, usage])
    # A later month that was billed first can already hold some of these units.
    unbilled_in_total = sum_unbilled_units(increases, [*history.billed_usages, usage])
    return max(min(unbilled_to_date, unbilled_in_total), 0)


def has_monthly_reading(reading_dates: Sequence[date], period: Period) -> bool:
    """Whether the readings account for at least as many days as they leave unread.

    A reading from a visit early in the month would spend the month's included units on a few days,
    and charge the usage of the other days in full on the next invoice.
    """
    if not reading_dates or reading_dates[-1] < period.date_from:
        return False
    read_from = max(
        (day for day in reading_dates if day < period.date_from), default=period.date_from
    )
    read_to = reading_dates[-1]
    return read_to - read_from >= min(period.date_to, get_today()) - read_to


def list_billed_usages(history: CounterHistory, day: date) -> list[BilledUsage]:
    return [usage for usage in history.billed_usages if usage.date_from <= day <= usage.date_to]


def is_on_later_invoice(history: CounterHistory, usage: BilledUsage) -> bool:
    """Whether a later period's invoice has taken the days of a new `usage` as deferred ones."""
    return any(
        item.date_to > usage.date_to and item.unit_count is not None
        for item in list_billed_usages(history, usage.date_to)
    )


def find_invoice_period(history: CounterHistory, *, date_to: date) -> Period:
    """Return the days up to `date_to` that share an invoice, whether or not it exists yet.

    A renewal or an extension divides a month between two invoices.
    """
    starts = [get_month_start(date_to)]
    starts += [period.date_from for period in history.price_periods]
    starts += [usage.date_to + ONE_DAY for usage in history.billed_usages]
    return Period(max(start for start in starts if start <= date_to), date_to)


def is_usage_deferred(history: CounterHistory, period: Period, *, opening_date: date) -> bool:
    """Whether a `period` within one month is left to a later invoice, for lack of a reading."""
    if usages := list_billed_usages(history, period.date_to):
        return all(usage.unit_count is None for usage in usages)
    dates = [day for day in history.reading_dates if opening_date <= day <= period.date_to]
    has_increase = len(dates) > 1
    return not (has_increase and has_monthly_reading(dates, period))


def get_first_reading_date(history: CounterHistory, usage: BilledUsage) -> date:
    return min(day for day in history.reading_dates if day >= usage.opening_date)


def find_usage_start(history: CounterHistory, usage: BilledUsage, *, pricing_start: date) -> date:
    """Return the first day of the deferred periods directly before `usage`, or else its own."""
    earliest_date = max(pricing_start, get_first_reading_date(history, usage))
    date_from = usage.date_from
    while date_from > earliest_date:
        period = find_invoice_period(history, date_to=date_from - ONE_DAY)
        if not is_usage_deferred(history, period, opening_date=usage.opening_date):
            break
        date_from = max(period.date_from, earliest_date)
    return date_from


def get_included_units(history: CounterHistory, day: date) -> int:
    return next((period.included_units for period in history.price_periods if day in period), 0)


def calculate_allowance(history: CounterHistory, period: Period) -> int:
    """Return the included units of `period`. Each of its days has those of its own price."""
    allowance = Decimal(0)
    for subperiod in split_period(period, Interval.MONTH):
        days = (subperiod.date_from + index * ONE_DAY for index in range(subperiod.day_count))
        unit_sum = sum(get_included_units(history, day) for day in days)
        allowance += Decimal(unit_sum) / get_month(subperiod.date_from).day_count
    return int(allowance.to_integral_value(ROUND_HALF_UP))
