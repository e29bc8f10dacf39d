"""CSV that Polish Excel opens correctly: UTF-8 with a BOM, semicolons and decimal commas."""

import codecs
import csv
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from typing import IO

from serwo.core.clock import BUSINESS_TIME_ZONE

CSV_MEDIA_TYPE = "text/csv"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_csv_value(value: object) -> str:
    """Format `value` by its type. An apostrophe keeps text from being read as a formula."""
    match value:
        case None:
            return ""
        case bool():
            return "tak" if value else "nie"
        case int():
            return str(value)
        case Decimal():
            return f"{value:f}".replace(".", ",")
        case datetime():
            return f"{value.astimezone(BUSINESS_TIME_ZONE):%Y-%m-%d %H:%M:%S}"
    text = str(value)
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def write_csv(
    output_file: IO[bytes], header: Iterable[str], rows: Iterable[Iterable[object]]
) -> None:
    """Write `rows` one at a time. Pass amounts as `Decimal`, so that they stay numbers."""
    writer = csv.writer(codecs.getwriter("utf-8-sig")(output_file), delimiter=";")
    writer.writerow(map(format_csv_value, header))
    writer.writerows(map(format_csv_value, row) for row in rows)


def render_csv(header: Iterable[str], rows: Iterable[Iterable[object]]) -> bytes:
    output_file = BytesIO()
    write_csv(output_file, header, rows)
    return output_file.getvalue()
