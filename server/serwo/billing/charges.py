"""What one contract charges for one month."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from serwo.billing.models import BilledUsage
from serwo.billing.schemas import CounterUsage, MissingReading
from serwo.billing.usage import CounterHistory, calculate_allowance, calculate_unit_count
from serwo.contracts.models import Contract
from serwo.contracts.schemas import CounterPriceResponse
from serwo.reports.periods import ONE_DAY, Period, get_month_start

# A device is often installed and read a few days before its contract starts.
MAX_OPENING_READING_AGE = timedelta(days=7)


@dataclass(frozen=True)
class CounterCharges:
    usages: list[CounterUsage] = field(default_factory=list)
    missing_readings: list[MissingReading] = field(default_factory=list)
    # One row for each priced counter, to store with the invoice.
    billed_usages: list[BilledUsage] = field(default_factory=list)


def get_opening_date(history: CounterHistory, period: Period, contract_start: date) -> date:
    """Return the earliest date of an opening reading. A renewal continues its predecessor's."""
    for usage in history.billed_usages:
        if usage.date_to + ONE_DAY == period.date_from:
            return usage.opening_date
    while predecessor_start := history.contract_starts_by_end.get(contract_start - ONE_DAY):
        contract_start = predecessor_start
    earliest_date = contract_start - MAX_OPENING_READING_AGE
    recent_dates = (day for day in history.reading_dates if earliest_date <= day <= contract_start)
    return max(recent_dates, default=earliest_date)


def get_usage_period(history: CounterHistory, period: Period, contract_start: date) -> Period:
    """Add the rest of the previous month if the contract was extended after that was billed."""
    earliest_date = max(contract_start, get_month_start(period.date_from, -1))
    next_dates = (usage.date_to + ONE_DAY for usage in history.billed_usages)
    date_from = max(
        (day for day in next_dates if earliest_date < day <= period.date_from),
        default=period.date_from,
    )
    return Period(date_from, period.date_to)


def calculate_counter_charges(
    contract: Contract,
    billing_period: Period,
    prices: Sequence[CounterPriceResponse],
    histories: Mapping[UUID, CounterHistory],
) -> CounterCharges:
    charges = CounterCharges()
    for price in prices:
        history = histories[price.counter_id]
        period = get_usage_period(history, billing_period, contract.start)
        opening_date = get_opening_date(history, period, contract.start)
        usage = BilledUsage(**vars(period), counter_id=price.counter_id, opening_date=opening_date)
        usage.unit_count = calculate_unit_count(history, usage)
        charges.billed_usages.append(usage)
        if usage.unit_count is None:
            has_opening = any(
                opening_date <= day <= period.date_from for day in history.reading_dates
            )
            charges.missing_readings.append(
                MissingReading(**dict(price), is_opening_missing=not has_opening)
            )
            continue
        allowance = calculate_allowance(
            history, period, included_units=price.included_units, contract_start=contract.start
        )
        charges.usages.append(
            CounterUsage(**dict(price), unit_count=usage.unit_count, allowance=allowance)
        )
    return charges
