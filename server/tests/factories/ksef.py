import secrets

from serwo.core.clock import get_today
from serwo.invoices.ksef.number import calculate_checksum
from tests.support.api import read_json


def build_ksef_number(seller_nip="7251801126", acceptance_date=None):
    """By default a number that KSeF assigned today. `acceptance_date` is YYYYMMDD."""
    acceptance_date = acceptance_date or f"{get_today():%Y%m%d}"
    prefix = f"{seller_nip}-{acceptance_date}-{secrets.token_hex(6).upper()}"
    return f"{prefix}-{calculate_checksum(prefix)}"


def put_ksef_number(client, invoice, ksef_number):
    return client.put(f"/invoices/{invoice['id']}/ksef-number", json={"ksefNumber": ksef_number})


def record_ksef_number(client, invoice):
    """Record a new KSeF number on `invoice` and return the number."""
    return read_json(put_ksef_number(client, invoice, build_ksef_number()))["ksefNumber"]


def request_ksef_file(client, invoice):
    return client.get(f"/invoices/{invoice['id']}/ksef-xml")


def download_ksef_file(client, invoice):
    response = request_ksef_file(client, invoice)
    assert response.is_success, response.text
    return response.content
