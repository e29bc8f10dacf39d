"""Business dates. Days, periods and numbering years follow Europe/Warsaw."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from fastapi import Depends
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    SQLColumnExpression,
    and_,
    bindparam,
    cast,
    func,
    true,
)

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Warsaw")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_business_date(get_now())


# Evaluated on each execution, so a statement that uses it can be built once.
TODAY = bindparam("today", callable_=get_today, type_=Date())


def get_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def build_business_date(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    """The SQL form of `get_business_date`."""
    return cast(func.timezone(BUSINESS_TIME_ZONE.key, instant), Date)


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE).astimezone(UTC)


TODAY_START = bindparam(
    "today_start", callable_=lambda: get_day_start(get_today()), type_=DateTime(timezone=True)
)
TOMORROW_START = bindparam(
    "tomorrow_start",
    callable_=lambda: get_day_start(get_today() + timedelta(days=1)),
    type_=DateTime(timezone=True),
)


def match_today_instant(column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Like `TODAY`, the bounds are evaluated on each execution."""
    return and_(column >= TODAY_START, column < TOMORROW_START)


def match_instant_period(
    column: SQLColumnExpression[Any], date_from: date | None, date_to: date | None
) -> ColumnElement[bool]:
    """Match a timestamp `column` against an inclusive period. A `None` end is unbounded."""
    return and_(
        column >= get_day_start(date_from) if date_from else true(),
        column < get_day_start(date_to + timedelta(days=1)) if date_to else true(),
    )


def match_date_period(
    column: SQLColumnExpression[Any], date_from: date | None, date_to: date | None
) -> ColumnElement[bool]:
    """Match a date `column` against an inclusive period. A `None` end is unbounded."""
    return and_(
        column >= date_from if date_from else true(), column <= date_to if date_to else true()
    )


async def get_request_time() -> datetime:
    return get_now()


# When a write happened: the request's time, or a queued mutation's own time under `POST /sync`.
OccurredAt = Annotated[datetime, Depends(get_request_time)]
