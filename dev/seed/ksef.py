"""Fictitious KSeF numbers with a valid checksum."""

import secrets

from serwo.core.clock import get_today
from serwo.invoices.ksef.number import calculate_checksum


def generate_ksef_number(seller_nip: str) -> str:
    prefix = f"{seller_nip}-{get_today():%Y%m%d}-{secrets.token_hex(6).upper()}"
    return f"{prefix}-{calculate_checksum(prefix)}"
