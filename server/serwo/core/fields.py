"""Validated field types for request and response models."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError
from stdnum.pl import nip

from serwo.core.money import round_money

DECIMAL_PATTERN = re.compile(r"[+-]?([0-9]{1,20}\.?[0-9]{0,20}|\.[0-9]{1,20})")
# The tax schemas accept only this subset of the numbers that have a valid checksum.
NIP_PATTERN = re.compile(r"[1-9]([0-9][1-9]|[1-9][0-9])[0-9]{7}")


def create_field_error(code: str) -> PydanticCustomError:
    """Return the error that a validator raises to report `code` for its field."""
    return PydanticCustomError("field_error", "{code}", {"code": code})


def parse_decimal(value: Any) -> Decimal:
    """Accept a decimal comma or point, and spaces between digit groups."""
    if isinstance(value, Decimal):
        return value
    text = "".join(str(value).split()).replace(",", ".")
    if not DECIMAL_PATTERN.fullmatch(text):
        raise create_field_error("invalid_decimal")
    return Decimal(text) + 0  # Adding 0 turns -0 into 0.


def serialize_money(value: Decimal) -> str:
    return str(round_money(value))


def serialize_quantity(value: Decimal) -> str:
    return f"{value.normalize():f}"


def serialize_unit_price(value: Decimal) -> str:
    """Write two decimals, or up to four where `value` needs them."""
    return serialize_money(value) if value == round_money(value) else serialize_quantity(value)


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_nip(value: str) -> str:
    number = nip.compact(value)
    if not NIP_PATTERN.fullmatch(number) or not nip.is_valid(number):
        raise create_field_error("invalid_nip")
    return number


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise create_field_error("invalid_email") from None
    return address.normalized.lower()


def normalize_phone(value: str) -> str:
    try:
        number = phonenumbers.parse(value, "PL")
    except phonenumbers.NumberParseException:
        raise create_field_error("invalid_phone") from None
    # E.164 would drop an extension, which is also how a second number after a comma is parsed.
    if number.extension or not phonenumbers.is_valid_number(number):
        raise create_field_error("invalid_phone")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def constrain_text(max_length: int) -> StringConstraints:
    """Trim the text and refuse NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=r"^[^\x00]*$"
    )


BlankAsNone = BeforeValidator(convert_blank_to_none)
DecimalText = BeforeValidator(parse_decimal)
DecimalSchema = WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})

# Response types.
Money = Annotated[Decimal, PlainSerializer(serialize_money, when_used="json"), DecimalSchema]
Quantity = Annotated[Decimal, PlainSerializer(serialize_quantity, when_used="json"), DecimalSchema]
UnitPrice = Annotated[
    Decimal, PlainSerializer(serialize_unit_price, when_used="json"), DecimalSchema
]
Percent = Quantity

# Request types. The bounds keep every total within its column.
MoneyInput = Annotated[
    Decimal, Field(ge=0, lt=10**10, decimal_places=2), DecimalText, DecimalSchema
]
PositiveMoneyInput = Annotated[
    Decimal, Field(gt=0, lt=10**10, decimal_places=2), DecimalText, DecimalSchema
]
UnitPriceInput = Annotated[
    Decimal, Field(ge=0, lt=10**8, decimal_places=4), DecimalText, DecimalSchema
]
QuantityInput = Annotated[
    Decimal, Field(ge=0, lt=10**7, decimal_places=3), DecimalText, DecimalSchema
]
PositiveQuantityInput = Annotated[
    Decimal, Field(gt=0, lt=10**7, decimal_places=3), DecimalText, DecimalSchema
]
PercentInput = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), DecimalText, DecimalSchema]
CountInput = Annotated[int, Field(ge=0, le=2_000_000_000)]

DateInput = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
InstantInput = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]

Code = Annotated[str, constrain_text(64)]
Name = Annotated[str, constrain_text(240)]
LongText = Annotated[str, constrain_text(10_000)]
OptionalCode = Annotated[Code | None, BlankAsNone]
OptionalName = Annotated[Name | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]

Email = Annotated[Name, AfterValidator(normalize_email)]
OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalNip = Annotated[Annotated[Code, AfterValidator(normalize_nip)] | None, BlankAsNone]
OptionalPhone = Annotated[Annotated[Code, AfterValidator(normalize_phone)] | None, BlankAsNone]
