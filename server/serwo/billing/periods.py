"""The days of a month that a contract bills."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from itertools import takewhile

from serwo.contracts.models import Contract
from serwo.core.periods import ONE_DAY, Period, get_month


def find_unbilled_period(
    contract: Contract, month: Period, billed_periods: Sequence[Period]
) -> Period | None:
    """Return the first consecutive days of `contract` in `month` that no invoice holds."""
    term = Period(contract.start, contract.end or date.max)

    def is_unbilled(day: date) -> bool:
        return day in term and not any(day in item for item in billed_periods)

    days = [month.date_from + index * ONE_DAY for index in range(month.day_count)]
    date_from = next(filter(is_unbilled, days), None)
    if date_from is None:
        return None
    date_to = max(takewhile(is_unbilled, days[date_from.day - 1 :]))

    # A contract that was extended after its last month was billed still owes the rest of it.
    previous_month = get_month(month.date_from - ONE_DAY)
    if any(item.date_to in previous_month for item in billed_periods):
        while is_unbilled(date_from - ONE_DAY):
            date_from -= ONE_DAY
    return Period(date_from, date_to)


def prorate_by_days(monthly_value: Decimal | int, period: Period) -> Decimal:
    """Return the unrounded share of `monthly_value` for a `period` within one month."""
    return Decimal(monthly_value) * period.day_count / get_month(period.date_from).day_count
