"""What the reports share: grouping by period in SQL, totals, the headline and the series."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, Integer, func, literal, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from serwo.auth.models import User
from serwo.core.clock import get_day_start, match_date_period, match_instant_period
from serwo.core.money import round_money
from serwo.core.periods import Period
from serwo.core.schemas import ApiModel
from serwo.reports.periods import ReportPeriods
from serwo.reports.schemas import Headline, ReportUnit, SeriesPoint

Totals = TypeVar("Totals", bound=ApiModel)


def match_periods(
    column: InstrumentedAttribute[Any], periods: Sequence[Period]
) -> ColumnElement[bool]:
    """Match a date or timestamp `column` against consecutive `periods`."""
    match_period = match_instant_period if isinstance(column.type, DateTime) else match_date_period
    return match_period(column, periods[0].date_from, periods[-1].date_to)


def build_period_index(
    column: InstrumentedAttribute[Any], periods: Sequence[Period]
) -> ColumnElement[int]:
    """Return the index, in consecutive `periods`, of the one that contains `column`."""
    starts = [period.date_from for period in periods]
    if isinstance(column.type, DateTime):
        starts = [get_day_start(start) for start in starts]
    position = func.width_bucket(column, literal(starts, ARRAY(column.type)), type_=Integer)
    return (position - 1).label("period_index")


def sum_fields(totals_model: type[Totals], rows: Iterable[object]) -> Totals:
    """Sum each field of `totals_model` over the attributes of the same name in `rows`."""
    rows = list(rows)
    return totals_model.model_validate(
        {name: sum(getattr(row, name) for row in rows) for name in totals_model.model_fields}
    )


def calculate_ratio(dividend: Decimal, divisor: Decimal | int) -> Decimal | None:
    """Divide to one decimal place. Return `None` if `divisor` is 0."""
    # Adding 0 turns a negative zero into zero.
    return (dividend / divisor).quantize(Decimal("0.1"), ROUND_HALF_UP) + 0 if divisor else None


def build_report_fields(
    periods: ReportPeriods,
    values: Mapping[Period, Decimal | int],
    unit: ReportUnit = ReportUnit.MONEY,
) -> dict[str, Any]:
    """Return the fields of `Report`. A period that `values` lacks counts as 0."""

    def get_value(period: Period) -> Decimal:
        value = Decimal(values.get(period, 0))
        return round_money(value) if unit is ReportUnit.MONEY else value

    series = [SeriesPoint(**vars(period), value=get_value(period)) for period in periods.subperiods]
    total = sum((point.value for point in series), Decimal(0))
    previous_total = get_value(periods.previous)
    headline = Headline(
        value=total,
        previous_value=previous_total,
        change_pct=calculate_ratio((total - previous_total) * 100, abs(previous_total)),
        previous_date_from=periods.previous.date_from,
        previous_date_to=periods.previous.date_to,
    )
    return {
        **vars(periods.current),
        "unit": unit,
        "headline": headline,
        "interval": periods.interval,
        "series": series,
    }


def get_user_names(session: Session) -> dict[UUID, str]:
    """Return the names of all users, disabled ones too, in alphabetical order."""
    return dict(session.execute(select(User.id, User.name).order_by(User.name, User.id)).all())
