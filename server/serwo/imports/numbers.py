"""Parses numbers written with Polish or English separators."""

import re
from collections.abc import Iterable, Set
from decimal import Decimal

from serwo.core.money import ZERO, VatRate
from serwo.imports.cells import SCIENTIFIC_NOTATION_PATTERN, fold_keyword, parse_text
from serwo.imports.errors import InvalidCellError
from serwo.imports.sheets import Cell

UNIT_PATTERN = re.compile(r"^(zł|pln) ?| ?(zł|zl|pln|szt)\.?$", re.IGNORECASE)
PLAIN_PATTERN = re.compile(r"(?P<integer>[+-]?[0-9]*)((?P<point>[.,])(?P<fraction>[0-9]+))?")
GROUPED_PATTERN = re.compile(
    r"(?P<integer>[+-]?[1-9][0-9]{0,2}(?P<group>[ .,'’])[0-9]{3}((?P=group)[0-9]{3})*)"
    r"((?!(?P=group))(?P<point>[.,])(?P<fraction>[0-9]+))?"
)
# How Excel's accounting format displays 0, and saves it to CSV.
ACCOUNTING_ZERO = "- zł"
EXEMPT_KEYWORDS = {"zw", "zwolniony", "zwolniona", "zwolnione", "exempt"}


def list_interpretations(text: str) -> list[re.Match[str]]:
    """Return the ways to read `text` as a number. "1,234" has two: plain, then grouped."""
    number_text = UNIT_PATTERN.sub("", " ".join(text.split()))
    if not number_text[-1:].isdigit():
        return []
    matches = [pattern.fullmatch(number_text) for pattern in (PLAIN_PATTERN, GROUPED_PATTERN)]
    return [match for match in matches if match]


def detect_decimal_separators(cells: Iterable[Cell]) -> set[str]:
    """Return the decimal separators of the `cells` that have one interpretation."""
    texts = {cell for cell in cells if isinstance(cell, str)}
    return {
        matches[0]["point"]
        for matches in map(list_interpretations, texts)
        if len(matches) == 1 and matches[0]["point"]
    }


def convert_match(match: re.Match[str]) -> Decimal:
    integer = re.sub(r"[^0-9-]", "", match["integer"])
    return Decimal(f"{integer}.{match['fraction'] or ''}")


def expand_scientific_notation(text: str, *, decimal_places: int) -> Decimal:
    """Return the value of `text` if it spells every digit down to `decimal_places`."""
    number = Decimal(text.replace(",", "."))
    if int(number.as_tuple().exponent) > -decimal_places:
        raise InvalidCellError("scientific_notation")
    return number


def parse_number(cell: Cell, decimal_separators: Set[str] = frozenset()) -> Decimal:
    """Read "1,234" only in a file whose other numbers all have that decimal separator."""
    if isinstance(cell, Decimal):
        return cell
    text = parse_text(cell)
    if text == ACCOUNTING_ZERO:
        return ZERO
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return expand_scientific_notation(text, decimal_places=2)
    matches = list_interpretations(text)
    if not matches:
        raise InvalidCellError("invalid_decimal")
    if len(matches) > 1 and decimal_separators != {matches[0]["point"]}:
        raise InvalidCellError("ambiguous_number")
    return convert_match(matches[0])


def parse_count(cell: Cell, decimal_separators: Set[str]) -> Decimal:
    """A count has no fraction, so "12.345" is 12345 unless the file has decimal points."""
    if isinstance(cell, str) and SCIENTIFIC_NOTATION_PATTERN.fullmatch(cell):
        return expand_scientific_notation(cell, decimal_places=0)
    matches = list_interpretations(cell) if isinstance(cell, str) else []
    if len(matches) > 1 and matches[0]["point"] not in decimal_separators:
        return convert_match(matches[1])
    return parse_number(cell, decimal_separators)


def parse_vat_rate(cell: Cell) -> str:
    """Accept "23", "23%", "zw" and 0.23, which is how a percentage cell stores 23%."""
    text = parse_text(cell)
    if fold_keyword(text) in EXEMPT_KEYWORDS:
        return VatRate.EXEMPT
    rate = parse_number(text.removesuffix("%"))
    percent = rate * 100 if rate < 1 and not text.endswith("%") else rate
    return f"{percent.normalize():f}"
