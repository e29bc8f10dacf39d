"""Parses text and identifier cells, and refuses those that a spreadsheet program has altered."""

import re
import unicodedata
from decimal import Decimal

from stdnum import ean

from serwo.catalog.models import ProductKind
from serwo.imports.errors import InvalidCellError
from serwo.imports.sheets import Cell

BLANK_MARKERS = {"", "-", "--", "–", "—", "brak", "b/d", "n/d", "n/a", "null", "\\n"}
# The numbered errors, such as Err:502, are LibreOffice's.
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|N/D!?|[A-ZĆŚ/0]+[!?]|#{2,})|(Err|Błąd):5[0-9]{2}")
# The two ways to keep a CSV value from being evaluated: ="0123" and '+48600100200.
ESCAPED_TEXT_PATTERN = re.compile(r"=\"([^\"]*)\"|'([=+@0-9-].*)", re.DOTALL)
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+E\+?|E\+)[0-9]{1,3}", re.IGNORECASE)
# Excel keeps 15 digits of a number, and 6 of one that passed through scientific notation.
ROUNDED_NUMBER_PATTERN = re.compile(r"[0-9]{16,}|[0-9]{6}0{6,}")
ZERO_FRACTION_PATTERN = re.compile(r"^([0-9]+)[.,]00?$")
PRODUCT_KINDS = {
    **dict.fromkeys(["czesc", "towar", "produkt", "material", "part"], ProductKind.PART),
    **dict.fromkeys(["usluga", "robocizna", "service", "labor", "labour"], ProductKind.LABOUR),
}


def fold_keyword(text: str) -> str:
    """Reduce `text` to lower-case ASCII letters and digits: "Ilość (szt.)" to "iloscszt"."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text.lower().replace("ł", "l")))


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and cell.lower() in BLANK_MARKERS


def parse_text(cell: Cell) -> str:
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    if not isinstance(cell, str):
        raise InvalidCellError("unexpected_date")
    if FORMULA_ERROR_PATTERN.fullmatch(cell):
        raise InvalidCellError("formula_error")
    match = ESCAPED_TEXT_PATTERN.fullmatch(cell)
    text = "".join(match.groups("")) if match else cell
    return unicodedata.normalize("NFC", " ".join(text.split()))


def parse_identifier(cell: Cell) -> str:
    text = parse_text(cell)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise InvalidCellError("scientific_notation")
    if isinstance(cell, Decimal) and (not text.isdigit() or ROUNDED_NUMBER_PATTERN.fullmatch(text)):
        raise InvalidCellError("stored_as_number")
    return text


def parse_digits(cell: Cell) -> str:
    """Parse an identifier that never has a fraction, so "1234563218.0" is 1234563218."""
    return ZERO_FRACTION_PATTERN.sub(r"\1", parse_identifier(cell))


def parse_barcode(cell: Cell) -> str:
    """Only the length and check digit of an EAN or UPC show that a numeric cell is intact."""
    text = parse_digits(cell)
    if isinstance(cell, Decimal) and not ean.is_valid(text):
        raise InvalidCellError("stored_as_number")
    return text


def parse_postal_code(cell: Cell) -> str:
    text = parse_digits(cell)
    if re.fullmatch(r"[0-9]{1,4}", text):
        raise InvalidCellError("stored_as_number")
    return text


def parse_product_kind(cell: Cell) -> str:
    text = parse_text(cell)
    return PRODUCT_KINDS.get(fold_keyword(text), text)
