"""What the counters of one contract charge for one period."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from serwo.billing.missing_readings import find_missing_reading_dates, get_last_reading_kind
from serwo.billing.models import BilledUsage
from serwo.billing.schemas import CounterUsage, MissingReading, ReadingKind
from serwo.billing.usage import (
    CounterHistory,
    calculate_allowance,
    calculate_unit_count,
    find_usage_start,
    get_first_reading_date,
    is_on_later_invoice,
    list_increases,
)
from serwo.contracts.schemas import DatedCounterPrice
from serwo.core.money import round_money
from serwo.core.periods import ONE_DAY, Period, get_month_start

# A device is often installed and read a few days before its contract starts.
MAX_OPENING_READING_AGE = timedelta(days=7)


@dataclass(frozen=True)
class CounterCharges:
    usages: list[CounterUsage] = field(default_factory=list)
    missing_readings: list[MissingReading] = field(default_factory=list)
    # One row for each priced counter, to store with the invoice.
    billed_usages: list[BilledUsage] = field(default_factory=list)


def get_pricing_start(history: CounterHistory, price: DatedCounterPrice) -> date:
    """Return the day since which the counter has had a price, across renewals and price changes."""
    starts_by_end = {period.date_to: period.date_from for period in history.price_periods}
    start = price.date_from
    while earlier_start := starts_by_end.get(start - ONE_DAY):
        start = earlier_start
    return start


def get_opening_date(history: CounterHistory, date_from: date, pricing_start: date) -> date:
    """Return the earliest date of a reading from which usage counts."""
    for usage in history.billed_usages:
        if usage.date_to + ONE_DAY == date_from:
            return usage.opening_date
    earliest_date = pricing_start - MAX_OPENING_READING_AGE
    recent_dates = (day for day in history.reading_dates if earliest_date <= day <= pricing_start)
    return max(recent_dates, default=earliest_date)


def build_billed_usage(
    history: CounterHistory, price: DatedCounterPrice, period: Period
) -> BilledUsage:
    pricing_start = get_pricing_start(history, price)
    date_from = max(period.date_from, pricing_start)
    return BilledUsage(
        counter_id=price.counter_id,
        date_from=date_from,
        date_to=min(period.date_to, price.date_to),
        opening_date=get_opening_date(history, date_from, pricing_start),
    )


def list_final_prices(prices: Sequence[DatedCounterPrice]) -> list[DatedCounterPrice]:
    """Return those of `prices` that no price of the same counter directly follows."""
    continued_ends = {(price.counter_id, price.date_from - ONE_DAY) for price in prices}
    return [price for price in prices if (price.counter_id, price.date_to) not in continued_ends]


def get_allowance_period(
    history: CounterHistory, usage: BilledUsage, contract_prices: Sequence[DatedCounterPrice]
) -> Period:
    """Return the days of `usage`, without those of a counter that this one replaces.

    It replaces a counter whose included units had ended by its first reading. One fee covers both.
    """
    first_reading_date = get_first_reading_date(history, usage)
    exchange_dates = (
        price.date_to + ONE_DAY
        for price in list_final_prices([item for item in contract_prices if item.included_units])
        if price.counter_id != usage.counter_id and price.date_to <= first_reading_date
    )
    return Period(max([usage.date_from, *exchange_dates]), usage.date_to)


def calculate_usage(
    history: CounterHistory,
    price: DatedCounterPrice,
    usage: BilledUsage,
    contract_prices: Sequence[DatedCounterPrice],
) -> CounterUsage:
    increases = [increase for increase in list_increases(history) if increase.is_within(usage)]
    allowance_period = get_allowance_period(history, usage, contract_prices)
    return CounterUsage(
        **dict(price),
        read_from=increases[0].date_from,
        read_to=increases[-1].date_to,
        last_value=increases[-1].last_value,
        unit_count=calculate_unit_count(history, usage),
        allowance=calculate_allowance(history, allowance_period),
    )


def calculate_price_charges(
    period: Period,
    history: CounterHistory,
    price: DatedCounterPrice,
    contract_prices: Sequence[DatedCounterPrice],
) -> CounterCharges:
    billed_usage = build_billed_usage(history, price, period)
    if is_on_later_invoice(history, billed_usage):
        return CounterCharges(billed_usages=[billed_usage])
    if missing_dates := find_missing_reading_dates(history, billed_usage):
        missing_readings = [
            MissingReading(**dict(price), kind=kind, reading_date=day)
            for kind, day in missing_dates.items()
        ]
        return CounterCharges(missing_readings=missing_readings, billed_usages=[billed_usage])
    billed_usage.date_from = find_usage_start(
        history, billed_usage, pricing_start=get_pricing_start(history, price)
    )
    usage = calculate_usage(history, price, billed_usage, contract_prices)
    billed_usage.unit_count = usage.unit_count
    return CounterCharges(usages=[usage], billed_usages=[billed_usage])


def calculate_counter_charges(
    period: Period, prices: Sequence[DatedCounterPrice], histories: Mapping[UUID, CounterHistory]
) -> CounterCharges:
    """Usage takes the prices of the month in which `period` ends."""
    first_priced_day = max(period.date_from, get_month_start(period.date_to))
    month_prices = [
        price
        for price in prices
        if price.date_to >= first_priced_day and price.date_from <= period.date_to
    ]
    charges = CounterCharges()
    for price in list_final_prices(month_prices):
        price_charges = calculate_price_charges(period, histories[price.counter_id], price, prices)
        charges.usages.extend(price_charges.usages)
        charges.missing_readings.extend(price_charges.missing_readings)
        charges.billed_usages.extend(price_charges.billed_usages)
    return charges


def calculate_late_charges(
    month: Period, prices: Sequence[DatedCounterPrice], histories: Mapping[UUID, CounterHistory]
) -> CounterCharges:
    """Return what a counter's last invoice, in `month`, lacks. No later invoice would take it."""
    late_charges = CounterCharges()
    for price in prices:
        history = histories[price.counter_id]
        billed = [usage for usage in history.billed_usages if usage.date_to == price.date_to]
        is_last = billed and get_last_reading_kind(history, billed[0]) is ReadingKind.CLOSING
        if not is_last or price.date_to not in month:
            continue
        period = Period(billed[0].date_from, price.date_to)
        charges = calculate_price_charges(period, history, price, prices)
        late_charges.missing_readings.extend(charges.missing_readings)
        for usage in charges.usages:
            billed_count = sum(item.unit_count or 0 for item in billed)
            usage.allowance = max(usage.allowance - billed_count, 0)
            if round_money(usage.excess_count * usage.unit_net):
                late_charges.usages.append(usage)
                late_charges.billed_usages.extend(charges.billed_usages)
    return late_charges
