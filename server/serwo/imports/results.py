"""Builds the response, which is the same for a preview and for the import itself."""

from collections import Counter
from collections.abc import Sequence
from decimal import Decimal

from pydantic.alias_generators import to_camel

from serwo.core.fields import serialize_quantity
from serwo.imports.products import collect_opening_stock
from serwo.imports.rows import Problem, Row
from serwo.imports.schemas import (
    ImportChange,
    ImportColumn,
    ImportOutcome,
    ImportProblem,
    ImportResult,
    ImportRowResult,
)
from serwo.imports.tables import Header

MAX_LISTED_ROWS_PER_OUTCOME = 1000
MAX_LISTED_WARNINGS = 1000
MAX_VALUE_LENGTH = 240


def format_value(value: object) -> str | None:
    if value is None:
        return None
    text = serialize_quantity(value) if isinstance(value, Decimal) else str(value)
    return text[:MAX_VALUE_LENGTH]


def build_problem(header: Header, row: Row, problem: Problem) -> ImportProblem:
    field_name = problem.field_name
    return ImportProblem(
        row_number=row.number,
        code=problem.code,
        column_name=field_name and header.recognized_columns.get(field_name),
        field=field_name and to_camel(field_name),
        value=field_name and format_value(row.cells.get(field_name)),
        other_row_number=problem.other_row_number,
    )


def list_changes(row: Row) -> list[ImportChange]:
    if row.errors or row.stored_record is None:
        return []
    return [
        ImportChange(
            field=to_camel(name),
            old_value=format_value(row.stored_record.get(name)),
            new_value=format_value(value),
        )
        for name, value in row.changes.items()
    ]


def build_row_result(row: Row, label_fields: Sequence[str]) -> ImportRowResult:
    label = " ".join(filter(None, (format_value(row.cells.get(name)) for name in label_fields)))
    return ImportRowResult(
        row_number=row.number, outcome=row.outcome, label=label, changes=list_changes(row)
    )


def build_import_result(
    header: Header, rows: Sequence[Row], *, label_fields: Sequence[str]
) -> ImportResult:
    counts: Counter[ImportOutcome] = Counter()
    listed_rows = []
    for row in rows:
        counts[row.outcome] += 1
        if counts[row.outcome] <= MAX_LISTED_ROWS_PER_OUTCOME:
            listed_rows.append(row)
    warnings = [(row, problem) for row in rows for problem in row.warnings]

    return ImportResult(
        created_count=counts[ImportOutcome.CREATED],
        updated_count=counts[ImportOutcome.UPDATED],
        unchanged_count=counts[ImportOutcome.UNCHANGED],
        refused_count=counts[ImportOutcome.REFUSED],
        warning_count=len(warnings),
        opening_stock_count=len(collect_opening_stock(rows)),
        sheet_name=header.sheet.name,
        header_row_number=header.row_number,
        recognized_columns=[
            ImportColumn(column_name=column_name, field=to_camel(field_name))
            for field_name, column_name in header.recognized_columns.items()
        ],
        ignored_columns=header.ignored_columns,
        rows=[build_row_result(row, label_fields) for row in listed_rows],
        errors=[build_problem(header, row, error) for row in listed_rows for error in row.errors],
        warnings=[build_problem(header, *warning) for warning in warnings[:MAX_LISTED_WARNINGS]],
    )
