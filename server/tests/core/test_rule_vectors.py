"""The app's tests read the same file, which keeps both implementations in agreement."""

import json
from decimal import Decimal
from pathlib import Path

import pytest
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select

from serwo.core.database import open_session
from serwo.core.fields import OptionalNip, OptionalPhone, QuantityInput
from serwo.core.money import PriceMode, VatRate, calculate_line_amounts
from serwo.core.search import match_search_text

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "rules.json").read_bytes())


def parse_field(field_type, text):
    """Return None for an invalid `text`, as the vectors do."""
    try:
        return TypeAdapter(field_type).validate_python(text)
    except ValidationError:
        return None


@pytest.mark.parametrize("vector", VECTORS["lineAmounts"])
def test_line_amounts_match_vector(vector):
    amounts = calculate_line_amounts(
        qty=Decimal(vector["qty"]),
        unit_price=Decimal(vector["unitPrice"]),
        vat_rate=VatRate(vector["vatRate"]),
        price_mode=PriceMode(vector["priceMode"]),
    )

    assert {name: str(getattr(amounts, name)) for name in vector["expected"]} == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["decimals"])
def test_decimal_matches_vector(vector):
    expected = vector["expected"] and Decimal(vector["expected"])

    assert parse_field(QuantityInput, vector["text"]) == expected


@pytest.mark.parametrize("vector", VECTORS["nips"])
def test_nip_matches_vector(vector):
    assert parse_field(OptionalNip, vector["text"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["phones"])
def test_phone_matches_vector(vector):
    assert parse_field(OptionalPhone, vector["text"]) == vector["expected"]


@pytest.mark.usefixtures("server_environment")
@pytest.mark.parametrize("vector", VECTORS["searches"])
def test_search_matches_vector(vector):
    is_match = match_search_text(func.fold_search_text(vector["text"]), vector["q"])

    with open_session() as session:
        assert session.scalar(select(is_match)) is vector["expected"]
