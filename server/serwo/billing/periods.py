"""The days of a month that a contract bills."""

from datetime import date
from decimal import Decimal

from serwo.contracts.models import Contract
from serwo.reports.periods import ONE_DAY, Period, get_month_start


def get_month(day: date) -> Period:
    return Period(get_month_start(day), get_month_start(day, 1) - ONE_DAY)


def get_billing_period(contract: Contract, month: Period) -> Period:
    return Period(
        max(month.date_from, contract.start), min(month.date_to, contract.end or date.max)
    )


def prorate_by_days(monthly_value: Decimal | int, period: Period) -> Decimal:
    """Return the unrounded share of `monthly_value` for a `period` within one month."""
    return Decimal(monthly_value) * period.day_count / get_month(period.date_from).day_count
