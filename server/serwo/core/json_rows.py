"""Child rows as a JSON column, so that a record and its children load in one statement."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Numeric,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by


def select_json_rows(
    columns: list[Any], condition: ColumnElement[bool], *sort_columns: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    """Select an array with one object of `columns` for each row that matches `condition`."""
    arguments: list[Any] = []
    for column in columns:
        # A JSON number would be parsed as a float.
        value = cast(column, Text) if isinstance(column.type, Numeric) else column
        arguments += [literal_column(f"'{column.key}'"), value]
    rows = func.json_agg(aggregate_order_by(func.json_build_object(*arguments), *sort_columns))
    return select(func.coalesce(rows, func.json_build_array())).where(condition).scalar_subquery()
