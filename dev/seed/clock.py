"""Dates relative to the day on which the seed runs."""

from datetime import date, datetime, timedelta

import time_machine

from serwo.core.clock import get_day_start, get_now, get_today

TODAY = get_today()
HISTORY_DAY_COUNT = 183


def get_relative_date(day_offset: int) -> date:
    return TODAY + timedelta(days=day_offset)


def get_relative_instant(day_offset: int, hour: float = 8) -> datetime:
    return get_day_start(get_relative_date(day_offset)) + timedelta(hours=hour)


def convert_day_offsets(row: dict[str, str], **field_names_by_column: str) -> None:
    """Replace each day offset column that `row` has by a date field."""
    for column, field_name in field_names_by_column.items():
        if column in row:
            row[field_name] = get_relative_date(int(row.pop(column))).isoformat()


WORKSPACE_CREATED_AT = get_relative_instant(-HISTORY_DAY_COUNT - 1)


def set_clock(instant: datetime) -> time_machine.travel:
    """Return a context in which the server's clock starts at `instant`, capped at the present."""
    return time_machine.travel(min(instant, get_now()).timestamp())
