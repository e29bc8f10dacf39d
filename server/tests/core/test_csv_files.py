import codecs
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from serwo.core.csv_files import format_csv_value, render_csv


def test_file_has_one_bom_semicolons_and_quoted_text():
    content = render_csv(["Nazwa", "Cena"], [['Toner; "żółty"\nXL', Decimal("129.90")]])

    expected_text = 'Nazwa;Cena\r\n"Toner; ""żółty""\nXL";129,90\r\n'
    assert content == codecs.BOM_UTF8 + expected_text.encode()


@pytest.mark.parametrize("text", ["=1+1", "+48600100200", "-rabat", "@SUM(A1)", "\t=1+1"])
def test_text_that_looks_like_formula_stays_text(text):
    assert format_csv_value(text) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (Decimal("-1234.50"), "-1234,50"),
        (Decimal("1E+2"), "100"),
        (-3, "-3"),
        (None, ""),
        (True, "tak"),
        (date(2027, 1, 31), "2027-01-31"),
        (datetime(2027, 1, 31, 23, 30, tzinfo=UTC), "2027-02-01 00:30:00"),
    ],
)
def test_value_is_formatted_by_type(value, expected_text):
    assert format_csv_value(value) == expected_text
