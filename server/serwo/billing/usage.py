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
from serwo.billing.periods import prorate_by_days
from serwo.core.clock import get_business_date
from serwo.core.periods import ONE_DAY, Period, get_month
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
class CounterHistory:
    """`readings` are in chronological order."""

    readings: list[CounterReading] = field(default_factory=list)
    billed_usages: list[BilledUsage] = field(default_factory=list)
    # The period of each price that any contract has for the counter.
    price_periods: list[Period] = field(default_factory=list)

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


def is_usage_deferred(history: CounterHistory, month: Period) -> bool:
    """Whether the usage of `month` is left to a later invoice, for lack of a reading."""
    usages = [usage for usage in history.billed_usages if get_month(usage.date_to) == month]
    if usages:
        return all(usage.unit_count is None for usage in usages)
    return month not in map(get_month, history.reading_dates)


def calculate_allowance(
    history: CounterHistory, usage: BilledUsage, *, included_units: int, pricing_start: date
) -> int:
    """Return the included units of `usage` and of the deferred months directly before it."""
    first_reading_date = min(day for day in history.reading_dates if day >= usage.opening_date)
    earliest_date = max(pricing_start, first_reading_date)
    date_from = usage.date_from
    while date_from > earliest_date:
        previous_month = get_month(date_from - ONE_DAY)
        if not is_usage_deferred(history, previous_month):
            break
        date_from = max(previous_month.date_from, earliest_date)
    months = split_period(Period(date_from, usage.date_to), Interval.MONTH)
    allowance = sum((prorate_by_days(included_units, month) for month in months), Decimal(0))
    return int(allowance.to_integral_value(ROUND_HALF_UP))
