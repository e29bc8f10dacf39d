from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from serwo.core.money import VatRate
from serwo.printing import formatting
from serwo.printing.schemas import create_file_stem

ACCOUNT_NUMBER = "61109010140000071219812874"
GROUPED_ACCOUNT_NUMBER = "61 1090 1014 0000 0712 1981 2874"


@pytest.mark.parametrize(
    ("format_value", "value", "expected_text"),
    [
        (formatting.format_money, Decimal("-1234567.5"), "-1\xa0234\xa0567,50\xa0zł"),
        (formatting.format_amount, Decimal("-0.001"), "0,00"),
        (formatting.format_unit_price, Decimal("0.0350"), "0,035"),
        (formatting.format_unit_price, Decimal("100.0000"), "100,00"),
        (formatting.format_quantity, Decimal("1000.000"), "1\xa0000"),
        (formatting.format_quantity, Decimal("1.500"), "1,5"),
        (formatting.format_vat_rate, VatRate.RATE_0, "0%"),
        (formatting.format_vat_rate, VatRate.EXEMPT, "zw"),
        (formatting.format_date, date(2027, 3, 1), "01.03.2027"),
        (formatting.format_instant, datetime(2027, 6, 30, 22, 5, tzinfo=UTC), "01.07.2027, 00:05"),
        (formatting.format_nip, "1234563218", "123-456-32-18"),
        (formatting.format_bank_account, ACCOUNT_NUMBER, GROUPED_ACCOUNT_NUMBER),
        (formatting.format_bank_account, f"PL{ACCOUNT_NUMBER}", f"PL{GROUPED_ACCOUNT_NUMBER}"),
    ],
)
def test_value_uses_polish_notation(format_value, value, expected_text):
    assert format_value(value) == expected_text


@pytest.mark.parametrize(
    ("name", "expected_stem"),
    [("FV/1/2027", "FV-1-2027"), ('../Łódź "żółć"\r\n', "Lodz-zolc"), ("///", "dokument")],
)
def test_file_stem_is_safe(name, expected_stem):
    assert create_file_stem(name) == expected_stem
