import pytest
from pydantic import TypeAdapter, ValidationError

from serwo.invoices.ksef.number import KsefNumber
from tests.factories.ksef import build_ksef_number

PUBLISHED_NUMBER = "5265877635-20250826-0100001AF629-AF"

validate_number = TypeAdapter(KsefNumber).validate_python


@pytest.mark.parametrize(
    "typed_value", [PUBLISHED_NUMBER, " 5265877635-20250826-\n0100001af629-af "]
)
def test_ksef_number_is_normalized(typed_value):
    assert validate_number(typed_value) == PUBLISHED_NUMBER


@pytest.mark.parametrize(
    "value",
    [
        "5265877635-20250826-0100001AF629-AE",
        "5265877635-20250826-0100001AF692-AF",
        "5265877635-20250826-0100001AF629",
        "FV/1/2027",
    ],
)
def test_mistyped_ksef_number_is_refused(value):
    with pytest.raises(ValidationError, match="invalid_ksef_number"):
        validate_number(value)


def test_ksef_number_with_nonexistent_date_is_refused():
    with pytest.raises(ValidationError, match="invalid_ksef_number"):
        validate_number(build_ksef_number(acceptance_date="20270230"))
