import secrets

from serwo.invoices.ksef.number import calculate_checksum


def build_ksef_number(seller_nip="7251801126", acceptance_date="20270108"):
    prefix = f"{seller_nip}-{acceptance_date}-{secrets.token_hex(6).upper()}"
    return f"{prefix}-{calculate_checksum(prefix)}"
