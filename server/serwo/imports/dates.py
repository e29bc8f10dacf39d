"""Parses dates in Polish and English spellings."""

import re
from collections.abc import Iterable, Set
from datetime import date, datetime, timedelta
from enum import Enum, auto

from serwo.imports.cells import fold_keyword, parse_digits
from serwo.imports.errors import InvalidCellError
from serwo.imports.sheets import Cell

EXCEL_EPOCH = date(1899, 12, 30)
# A two-digit year below this value is in the 21st century.
CENTURY_PIVOT = 70
MONTH_PREFIXES = (
    "sty lut mar kwi maj cze lip sie wrz paz lis gru",
    "jan feb mar apr may jun jul aug sep oct nov dec",
    "i ii iii iv v vi vii viii ix x xi xii",
)
MONTH_NUMBERS = {
    prefix: number
    for prefixes in MONTH_PREFIXES
    for number, prefix in enumerate(prefixes.split(), start=1)
}

SUFFIX_PATTERN = re.compile(r"( ?r\.?)?(,?[ T]\d{1,2}:\d\d[\d:.+Z -]{0,20}([AP]M)?)?$")
SERIAL_NUMBER_PATTERN = re.compile(r"[3-6]\d{4}")
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[./-](\d\d?)[./-](\d\d?)|((?:19|20)\d\d)(\d\d)(\d\d)")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)")
MONTH_NAME_PATTERNS = (
    re.compile(r"(?P<day>\d\d?)[ .-]+(?P<month>[^\W\d]+)[ .,-]+(?P<year>\d{4}|\d\d)"),
    re.compile(r"(?P<month>[^\W\d]+)\.? (?P<day>\d\d?),? (?P<year>\d{4})"),
)


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def detect_date_orders(cells: Iterable[Cell]) -> set[DateOrder]:
    """Return the orders of the `cells` in which a number above 12 can only be the day."""
    orders = set()
    for cell in cells:
        if isinstance(cell, str) and (match := YEAR_LAST_PATTERN.match(cell)):
            first, second = int(match[1]), int(match[3])
            if first > 12 >= second:
                orders.add(DateOrder.DAY_FIRST)
            elif second > 12 >= first:
                orders.add(DateOrder.MONTH_FIRST)
    return orders


def parse_year(text: str) -> int:
    year = int(text)
    if len(text) == 4:
        return year
    return year + (2000 if year < CENTURY_PIVOT else 1900)


def parse_year_last_date(match: re.Match[str], file_orders: Set[DateOrder]) -> date:
    first, separator, second, year = int(match[1]), match[2], int(match[3]), match[4]
    if separator == "-" and len(year) == 2:  # 27-03-15 may also start with the year.
        raise InvalidCellError("ambiguous_date")
    orders = detect_date_orders([match[0]]) or file_orders
    if orders == {DateOrder.MONTH_FIRST}:
        return date(parse_year(year), first, second)
    if orders == {DateOrder.DAY_FIRST} or first == second or (separator == "." and not orders):
        return date(parse_year(year), second, first)
    raise InvalidCellError("ambiguous_date")


def parse_date_text(text: str, file_orders: Set[DateOrder]) -> date:
    if SERIAL_NUMBER_PATTERN.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(text))
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        return date(*(int(group) for group in match.groups() if group))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        return parse_year_last_date(match, file_orders)
    for pattern in MONTH_NAME_PATTERNS:
        if match := pattern.fullmatch(text):
            keyword = fold_keyword(match["month"])
            if month := MONTH_NUMBERS.get(keyword) or MONTH_NUMBERS.get(keyword[:3]):
                return date(parse_year(match["year"]), month, int(match["day"]))
    raise InvalidCellError("invalid_date")


def parse_date(cell: Cell, file_orders: Set[DateOrder]) -> date:
    """Read 01/02/2027 only in a file whose other dates all have the same order."""
    if isinstance(cell, date):
        return cell.date() if isinstance(cell, datetime) else cell
    try:
        return parse_date_text(SUFFIX_PATTERN.sub("", parse_digits(cell)), file_orders)
    except ValueError:
        raise InvalidCellError("invalid_date") from None
