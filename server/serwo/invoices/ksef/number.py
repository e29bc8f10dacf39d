"""The number that KSeF assigns: `{seller NIP}-{YYYYMMDD}-{12 hex digits}-{CRC-8}`."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator

from serwo.core.fields import NIP_PATTERN, BlankAsNone, Code, create_field_error

KSEF_NUMBER_PATTERN = re.compile(NIP_PATTERN.pattern + r"-20[2-9][0-9]{5}-[0-9A-F]{12}-[0-9A-F]{2}")
CRC_POLYNOMIAL = 0x107


def calculate_checksum(prefix: str) -> str:
    """Return the CRC-8 of `prefix`, the first 32 characters of a number, as two hex digits."""
    remainder = 0
    for byte in prefix.encode():
        remainder ^= byte
        for _ in range(8):
            remainder <<= 1
            if remainder & 0x100:
                remainder ^= CRC_POLYNOMIAL
    return f"{remainder:02X}"


def get_seller_nip(ksef_number: str) -> str:
    return ksef_number.split("-")[0]


def get_acceptance_date(ksef_number: str) -> date:
    return date.fromisoformat(ksef_number.split("-")[1])


def normalize_ksef_number(value: str) -> str:
    ksef_number = "".join(value.split()).upper()
    prefix, _, checksum = ksef_number.rpartition("-")
    if not KSEF_NUMBER_PATTERN.fullmatch(ksef_number) or checksum != calculate_checksum(prefix):
        raise create_field_error("invalid_ksef_number")
    try:
        get_acceptance_date(ksef_number)
    except ValueError:
        raise create_field_error("invalid_ksef_number") from None
    return ksef_number


KsefNumber = Annotated[Code, AfterValidator(normalize_ksef_number)]
OptionalKsefNumber = Annotated[KsefNumber | None, BlankAsNone]
