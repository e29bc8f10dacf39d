"""Turns the cells of each data row into values that the API's request models accept."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache, cached_property
from typing import Any
from uuid import UUID, uuid4

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from serwo.core.error_handlers import get_field_code
from serwo.core.schemas import RequestModel
from serwo.imports.cells import fold_keyword, is_blank, parse_text
from serwo.imports.errors import InvalidCellError
from serwo.imports.schemas import ImportOutcome
from serwo.imports.sheets import Cell
from serwo.imports.tables import Header, read_data_rows

SUMMARY_KEYWORDS = {"razem", "suma", "ogolem", "lacznie", "total", "subtotal", "grandtotal"}
WORD_PATTERN = re.compile(r"[^\W\d]{4}")

Values = dict[str, Any]
CellParser = Callable[[Cell], Any]


@dataclass(frozen=True)
class Column:
    """`names` lists the accepted headers, separated by commas.

    `detect_format` receives the cells of all columns that share it, and its result is the
    second argument of `parse_cell`.
    """

    names: str
    parse_cell: Callable[..., Any] = parse_text
    detect_format: Callable[[list[Cell]], Any] | None = None


@dataclass(frozen=True)
class Problem:
    code: str
    field_name: str | None = None
    other_row_number: int | None = None


@dataclass
class Row:
    number: int
    # By field name. Neither holds a blank cell, so a blank cell cannot erase a stored value.
    cells: dict[str, Cell]
    values: Values = field(default_factory=dict)
    stored_record: Values | None = None
    errors: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)

    @cached_property
    def record_id(self) -> UUID:
        return self.stored_record["id"] if self.stored_record else uuid4()

    @property
    def changes(self) -> Values:
        stored_record = self.stored_record or {}
        return {
            name: value for name, value in self.values.items() if value != stored_record.get(name)
        }

    @property
    def outcome(self) -> ImportOutcome:
        if self.errors:
            return ImportOutcome.REFUSED
        if self.stored_record is None:
            return ImportOutcome.CREATED
        return ImportOutcome.UPDATED if self.changes else ImportOutcome.UNCHANGED


def list_accepted_rows(rows: Sequence[Row]) -> list[Row]:
    return [row for row in rows if not row.errors]


def is_summary_row(first_cell: Cell, *other_cells: Cell) -> bool:
    """Total is also a brand, so a row with other words in it is a record."""
    has_keyword = fold_keyword(str(first_cell)) in SUMMARY_KEYWORDS
    return has_keyword and not any(WORD_PATTERN.search(str(cell)) for cell in other_cells)


def build_row(header: Header, row_number: int, cells: list[Cell]) -> Row:
    filled_cells = {index: cell for index, cell in enumerate(cells) if not is_blank(cell)}
    row = Row(
        row_number,
        {
            name: filled_cells[index]
            for index, name in header.field_names.items()
            if index in filled_cells
        },
    )
    if max(filled_cells, default=0) >= len(header.column_names):
        row.errors.append(Problem("too_many_cells"))
    elif filled_cells and is_summary_row(*filled_cells.values()):
        row.errors.append(Problem("summary_row"))
    return row


def build_cell_parser(
    column: Column, columns: Mapping[str, Column], rows: Sequence[Row]
) -> CellParser:
    if column.detect_format is None:
        return column.parse_cell
    names = [name for name, other in columns.items() if other.detect_format is column.detect_format]
    cells = [row.cells[name] for row in rows for name in names if name in row.cells]
    file_format = column.detect_format(cells)
    return lambda cell: column.parse_cell(cell, file_format)


def parse_cells(row: Row, parsers: Mapping[str, CellParser]) -> Values:
    values = {}
    for name, cell in row.cells.items():
        try:
            values[name] = parsers[name](cell)
        except InvalidCellError as error:
            row.errors.append(Problem(error.code, name))
    return values


def set_row_values(row: Row, values: Values, row_model: type[RequestModel]) -> None:
    """Add `values` to `row` as `row_model` normalizes them, or refuse the row."""
    try:
        request = row_model.model_validate(values)
    except ValidationError as error:
        for item in error.errors():
            row.errors.append(Problem(get_field_code(item), to_snake(str(item["loc"][0]))))
    else:
        row.values |= {name: getattr(request, name) for name in values}


def read_rows(
    header: Header, columns: Mapping[str, Column], row_model: type[RequestModel]
) -> list[Row]:
    rows = [build_row(header, row_number, cells) for row_number, cells in read_data_rows(header)]
    accepted_rows = list_accepted_rows(rows)
    parsers = {
        name: cache(build_cell_parser(columns[name], columns, accepted_rows))
        for name in header.field_names.values()
    }
    for row in accepted_rows:
        set_row_values(row, parse_cells(row, parsers), row_model)
    return rows


def complete_new_rows(rows: Sequence[Row], create_model: type[RequestModel]) -> None:
    """Give new records the defaults of `create_model`, and refuse those that lack a field."""
    new_rows = [row for row in rows if row.outcome is ImportOutcome.CREATED]
    for name, field_info in create_model.model_fields.items():
        for row in new_rows:
            if name in row.values:
                continue
            if field_info.is_required():
                row.errors.append(Problem("required", name))
            elif field_info.default_factory is None:
                row.values[name] = field_info.default
