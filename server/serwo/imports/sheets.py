"""Reads an uploaded CSV or XLSX file into rows of cells, within fixed limits.

The two parsers are large and rarely needed, so they load on first use.
"""

import csv
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from functools import lru_cache, partial
from io import BytesIO, StringIO
from math import inf
from typing import Any, BinaryIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from serwo.core.errors import DomainError
from serwo.imports.errors import ImportFileError, ImportLimitError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 64 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 30
XLSX_MAX_ROW_NUMBER = 1_048_576

CSV_DELIMITERS = ";,\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# A number format that pads with zeros, such as 00-000 for a postal code.
DIGIT_MASK_PATTERN = re.compile(r"0[0 -]*0")

Cell = str | Decimal | date | time | timedelta


@dataclass(frozen=True)
class Sheet:
    name: str | None
    # Each row has the number that a spreadsheet program shows.
    read_rows: Callable[[], Iterator[tuple[int, list[Cell]]]]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportLimitError("too_many_rows", limit=MAX_ROW_COUNT, unit="rows")


def read_csv_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[Cell]]]:
    lines = StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        message = f"Row {row_number + 1} is not valid CSV: {error}."
        raise ImportFileError("malformed_csv", message, {"rowNumber": row_number + 1}) from None


def read_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one reading of `content` for each delimiter."""
    import charset_normalizer  # noqa: PLC0415

    # A one-byte sample selects the first encoding that decodes all of `content`. A larger one is
    # scored as prose, which refuses some tables and reads some UTF-8 as Windows-1250.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1250"], steps=1, chunk_size=1, threshold=inf
    ).best()
    if match is None:
        message = "The file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1250."
        raise ImportFileError("unreadable_file", message)
    return [
        Sheet(None, partial(read_csv_rows, str(match), delimiter)) for delimiter in CSV_DELIMITERS
    ]


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    """For a damaged file, zipfile and openpyxl raise exceptions that share no base class."""
    try:
        yield
    except DomainError:
        raise
    except Exception as error:
        raise ImportFileError("unreadable_file", "The file is not a valid XLSX file.") from error


def count_filled_rows(sheet_xml: bytes) -> int:
    """Count rows without parsing `sheet_xml`, so that an oversized sheet is refused at once."""
    return sum(b"</v>" in row or b"</is>" in row for row in sheet_xml.split(b"</row>"))


def has_document_type(xml: bytes) -> bool:
    """Only a DTD can declare entities, which expand without bound. The NULs are UTF-16's."""
    return b"<!DOCTYPE" in xml.replace(b"\0", b"")


def decompress_workbook(content: bytes) -> BytesIO:
    """Return an uncompressed copy. No member is read past the size that it declares.

    A member with a DTD is copied empty: XLSX forbids one in its XML, and pictures are never read.
    """
    output_file = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output_file, "w") as target:
        if sum(member.file_size for member in source.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise ImportLimitError(
                "workbook_too_large", limit=MAX_UNCOMPRESSED_BYTES, unit="uncompressed bytes"
            )
        for member in source.infolist():
            if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise BadZipFile(f"XLSX forbids compression method {member.compress_type}.")
            with source.open(member) as member_file:
                member_content = member_file.read(member.file_size)
            check_row_count(count_filled_rows(member_content) - MAX_HEADER_ROW_NUMBER)
            target.writestr(
                member.filename, b"" if has_document_type(member_content) else member_content
            )
    return output_file


@lru_cache
def find_digit_mask(number_format: str) -> str | None:
    mask = re.sub(r'[\\"]', "", number_format)
    return mask if DIGIT_MASK_PATTERN.fullmatch(mask) else None


def convert_number(value: float, number_format: str) -> Cell:
    """Return `value` with Excel's 15 digits, or as displayed if `number_format` pads it."""
    number = Decimal(f"{value:.15g}")
    if mask := find_digit_mask(number_format):
        digits = str(number).zfill(mask.count("0"))
        if digits.isdigit() and len(digits) == mask.count("0"):
            return mask.replace("0", "{}").format(*digits)
    return number


def convert_workbook_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if cell.data_type == "n":
        return convert_number(value, cell.number_format)
    if isinstance(value, date | time | timedelta):
        return value
    return str(value).replace("_x000D_", "\r").strip()  # openpyxl leaves this escape in place.


def read_worksheet_rows(worksheet: Any) -> Iterator[tuple[int, list[Cell]]]:
    with convert_workbook_errors():
        worksheet.reset_dimensions()  # Some programs declare a range smaller than the data.
        for row_number, cells in enumerate(worksheet.iter_rows(), start=1):
            if row_number > XLSX_MAX_ROW_NUMBER:
                raise ValueError(f"XLSX forbids row number {row_number}.")
            yield (
                row_number,
                [convert_workbook_cell(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]],
            )


def read_workbook_sheets(content: bytes) -> list[Sheet]:
    from openpyxl import load_workbook  # noqa: PLC0415

    with convert_workbook_errors():
        workbook = load_workbook(decompress_workbook(content), read_only=True, data_only=True)
    return [
        Sheet(worksheet.title, partial(read_worksheet_rows, worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def read_sheets(input_file: BinaryIO) -> list[Sheet]:
    content = input_file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ImportLimitError("file_too_large", limit=MAX_FILE_BYTES, unit="bytes")
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_sheets(content)
    return read_csv_sheets(content)
