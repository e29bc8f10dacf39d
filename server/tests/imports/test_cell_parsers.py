from datetime import date
from decimal import Decimal

import pytest

from serwo.imports.cells import (
    parse_barcode,
    parse_digits,
    parse_identifier,
    parse_postal_code,
    parse_text,
)
from serwo.imports.dates import detect_date_orders, parse_date
from serwo.imports.errors import InvalidCellError
from serwo.imports.numbers import (
    detect_decimal_separators,
    parse_count,
    parse_number,
    parse_vat_rate,
)


@pytest.mark.parametrize(
    ("parse_cell", "cell", "expected"),
    [
        (parse_digits, Decimal(1234563218), "1234563218"),
        (parse_digits, "600100200.0", "600100200"),
        (parse_digits, "'+48600100200", "+48600100200"),
        (parse_identifier, '="00123"', "00123"),
        (parse_identifier, "1E10", "1E10"),
        (parse_identifier, "1.10", "1.10"),
        (parse_barcode, Decimal(5901234123457), "5901234123457"),
        (parse_barcode, "036000291452", "036000291452"),
        (parse_postal_code, Decimal(90601), "90601"),
        (parse_text, "Z\u0307uk\u00a0 Jan", "Żuk Jan"),
        (parse_number, "-   zł", 0),
        (parse_vat_rate, "23 %", "23"),
        (parse_vat_rate, "8,00", "8"),
        (parse_vat_rate, Decimal("0.05"), "5"),
        (parse_vat_rate, "0", "0"),
        (parse_vat_rate, "ZW.", "zw"),
    ],
)
def test_parser_returns_value(parse_cell, cell, expected):
    assert parse_cell(cell) == expected


@pytest.mark.parametrize(
    ("parse_cell", "cell", "expected_code"),
    [
        (parse_barcode, "5,90123E+12", "scientific_notation"),
        (parse_digits, "1.23456E+09", "scientific_notation"),
        (parse_identifier, "6E+11", "scientific_notation"),
        (parse_barcode, Decimal(36000291452), "stored_as_number"),
        (parse_identifier, Decimal(356938000000000), "stored_as_number"),
        (parse_identifier, Decimal("1.23456789012346E+17"), "stored_as_number"),
        (parse_identifier, Decimal("1.1"), "stored_as_number"),
        (parse_postal_code, Decimal(950), "stored_as_number"),
        (parse_identifier, date(2027, 12, 10), "unexpected_date"),
        (parse_text, "#N/D!", "formula_error"),
        (parse_text, "Błąd:502", "formula_error"),
        (parse_number, "1,20E+03", "scientific_notation"),
        (parse_number, "1,2,3", "invalid_decimal"),
        (parse_number, "12 50", "invalid_decimal"),
        (parse_number, "zł", "invalid_decimal"),
    ],
)
def test_parser_refuses_cell(parse_cell, cell, expected_code):
    with pytest.raises(InvalidCellError, match=expected_code):
        parse_cell(cell)


@pytest.mark.parametrize(
    "cell",
    [
        "1200,5",
        "1200.50",
        "1\u00a0200,50 zł",
        "1.200,50",
        "1,200.50",
        "PLN 1'200.50",
        "1,20050E+03",
    ],
)
def test_parse_number_reads_spelling(cell):
    assert parse_number(cell) == Decimal("1200.50")


def test_parse_number_uses_decimal_separator_of_file():
    assert parse_number("1,234", detect_decimal_separators(["1,234", "9,90"])) == Decimal("1.234")


@pytest.mark.parametrize("other_cells", [["5"], ["9.90"], ["9.90", "9,90"]])
def test_parse_number_refuses_ambiguous_separator(other_cells):
    with pytest.raises(InvalidCellError, match="ambiguous_number"):
        parse_number("1,234", detect_decimal_separators(other_cells))


@pytest.mark.parametrize("cell", ["12345", "12 345", "12.345", "12,345", "1.2345E+04"])
def test_parse_count_reads_spelling(cell):
    assert parse_count(cell, set()) == 12345


@pytest.mark.parametrize(
    "cell",
    [
        "2027-03-05",
        "2027/3/5",
        "20270305",
        "2027-03-05 00:00:00",
        "05.03.2027",
        "5.3.27",
        "05.03.2027 r.",
        "5 marca 2027",
        "5.III.2027",
        "05-Mar-27",
        "March 5, 2027",
        Decimal(46451),
    ],
)
def test_parse_date_reads_spelling(cell):
    assert parse_date(cell, set()) == date(2027, 3, 5)


@pytest.mark.parametrize(
    ("other_cell", "expected"), [("13/02/2027", date(2027, 2, 1)), ("02/13/2027", date(2027, 1, 2))]
)
def test_parse_date_uses_order_of_file(other_cell, expected):
    assert parse_date("01/02/2027", detect_date_orders([other_cell])) == expected


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("01/02/2027", "ambiguous_date"),
        ("27-03-15", "ambiguous_date"),
        ("30.02.2027", "invalid_date"),
        ("2027", "invalid_date"),
        (Decimal(24), "invalid_date"),
    ],
)
def test_parse_date_refuses_cell(cell, expected_code):
    with pytest.raises(InvalidCellError, match=expected_code):
        parse_date(cell, set())
