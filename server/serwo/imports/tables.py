"""Finds the header row and the data rows below it."""

import re
from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from serwo.imports.cells import fold_keyword
from serwo.imports.errors import ImportFileError, ImportLimitError
from serwo.imports.sheets import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_NUMBER,
    MAX_ROW_COUNT,
    Cell,
    Sheet,
    check_row_count,
)

ALPHANUMERIC_PATTERN = re.compile(r"[^\W_]")
UNIT_SUFFIX_PATTERN = re.compile(r"\b(zł|pln|szt)\b[.)\]]{0,2}$", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    row_number: int
    column_names: list[str]
    # The field name of each recognized column, by column index.
    field_names: dict[int, str]

    @property
    def recognized_columns(self) -> dict[str, str]:
        """The column name of each field."""
        return {field: self.column_names[index] for index, field in self.field_names.items()}

    @property
    def ignored_columns(self) -> list[str]:
        columns = enumerate(self.column_names)
        return [name for index, name in columns if name and index not in self.field_names]


def fold_column_name(column_name: str) -> str:
    return fold_keyword(UNIT_SUFFIX_PATTERN.sub("", column_name))


def list_header_candidates(sheet: Sheet, field_by_keyword: Mapping[str, str]) -> Iterator[Header]:
    # A CSV file is malformed under a wrong delimiter. `read_data_rows` reports real damage.
    with suppress(ImportFileError):
        for row_number, cells in islice(sheet.read_rows(), MAX_HEADER_ROW_NUMBER):
            column_names = [str(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]]
            field_names = {
                index: field_by_keyword[keyword]
                for index, keyword in enumerate(map(fold_column_name, column_names))
                if keyword in field_by_keyword
            }
            if field_names:
                yield Header(sheet, row_number, column_names, field_names)


def check_header(header: Header) -> None:
    if any(header.column_names[MAX_COLUMN_COUNT:]):
        raise ImportLimitError("too_many_columns", limit=MAX_COLUMN_COUNT, unit="columns")
    first_indexes: dict[str, int] = {}
    for index, field_name in header.field_names.items():
        first_index = first_indexes.setdefault(field_name, index)
        if first_index != index:
            names = [header.column_names[first_index], header.column_names[index]]
            message = f"Columns {names[0]!r} and {names[1]!r} map to the same field."
            raise ImportFileError("duplicate_columns", message, {"columnNames": names})


def find_header(sheets: list[Sheet], field_by_column_name: Mapping[str, str]) -> Header:
    """Return the first row with the most recognized columns, among all `sheets`."""
    field_by_keyword = {fold_keyword(name): field for name, field in field_by_column_name.items()}
    candidates = [
        header for sheet in sheets for header in list_header_candidates(sheet, field_by_keyword)
    ]
    if not candidates:
        message = f"None of the first {MAX_HEADER_ROW_NUMBER} rows has a recognized column name."
        raise ImportFileError("header_not_found", message)
    header = max(candidates, key=lambda candidate: len(set(candidate.field_names.values())))
    check_header(header)
    return header


def read_data_rows(header: Header) -> list[tuple[int, list[Cell]]]:
    """Return the rows below `header`, without empty rows, separators and repeated headers."""
    filled_rows = (
        (row_number, cells)
        for row_number, cells in islice(header.sheet.read_rows(), header.row_number, None)
        if cells != header.column_names
        and any(ALPHANUMERIC_PATTERN.search(str(cell)) for cell in cells)
    )
    rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
    check_row_count(len(rows))
    return rows
