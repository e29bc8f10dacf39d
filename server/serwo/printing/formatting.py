"""Polish notation for documents and customer messages."""

import textwrap
from datetime import date, datetime
from decimal import Decimal

import phonenumbers
from stdnum.pl import nip

from serwo.core.clock import BUSINESS_TIME_ZONE
from serwo.core.fields import serialize_unit_price
from serwo.core.money import VatRate, round_money

NO_BREAK_SPACE = "\u00a0"
DEMO_WATERMARK = "DEMO"


def format_decimal(value: Decimal) -> str:
    return f"{value:,f}".replace(",", NO_BREAK_SPACE).replace(".", ",")


def format_amount(value: Decimal) -> str:
    """`1234.5` gives `1 234,50`."""
    return format_decimal(round_money(value))


def format_money(value: Decimal) -> str:
    """`1234.5` gives `1 234,50 zł`."""
    return f"{format_amount(value)}{NO_BREAK_SPACE}zł"


def format_unit_price(value: Decimal) -> str:
    return format_decimal(Decimal(serialize_unit_price(value)))


def format_quantity(value: Decimal) -> str:
    return format_decimal(value.normalize())


def format_vat_rate(vat_rate: VatRate) -> str:
    return "zw" if vat_rate is VatRate.EXEMPT else f"{vat_rate}%"


def format_date(day: date) -> str:
    return f"{day:%d.%m.%Y}"


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(BUSINESS_TIME_ZONE):%d.%m.%Y, %H:%M}"


def format_nip(number: str) -> str:
    """`1234563218` gives `123-456-32-18`."""
    return nip.format(number)


def format_bank_account(number: str) -> str:
    """Group an IBAN by four characters, and a domestic number as two digits, then fours."""
    compact_number = "".join(number.split())
    prefix_length = 2 if compact_number.isdigit() else 4
    groups = textwrap.wrap(compact_number[prefix_length:], 4)
    return " ".join([compact_number[:prefix_length], *groups])


def format_phone(number: str, *, separator: str = NO_BREAK_SPACE) -> str:
    """`+48600100200` gives `+48 600 100 200`."""
    number_format = phonenumbers.PhoneNumberFormat.INTERNATIONAL
    text = phonenumbers.format_number(phonenumbers.parse(number), number_format)
    return text.replace(" ", separator)
