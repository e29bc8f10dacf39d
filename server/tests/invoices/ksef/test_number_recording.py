from base64 import urlsafe_b64encode
from hashlib import sha256
from uuid import UUID

import pytest

from serwo.core.database import open_session
from serwo.invoices.ksef.printout import build_verification_url
from serwo.invoices.models import Invoice
from tests.factories.customers import create_customer
from tests.factories.invoices import create_invoice, create_issued_invoice, get_invoice
from tests.factories.ksef import (
    build_ksef_number,
    download_ksef_file,
    put_ksef_number,
    record_ksef_number,
)
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


def get_verification_url(client, invoice):
    with open_session(client.company_id) as session:
        record = session.get_one(Invoice, UUID(invoice["id"]))
        return build_verification_url(session, record, is_demo=False)


def test_recorded_number_can_be_replaced(seller_client):
    invoice = create_issued_invoice(seller_client)
    record_ksef_number(seller_client, invoice)
    ksef_number = build_ksef_number()

    put_ksef_number(seller_client, invoice, ksef_number)

    assert get_invoice(seller_client, invoice)["ksefNumber"] == ksef_number


def test_number_moves_to_other_invoice_once_removed(seller_client):
    first, second = create_issued_invoice(seller_client), create_issued_invoice(seller_client)
    ksef_number = record_ksef_number(seller_client, first)

    read_json(put_ksef_number(seller_client, first, None))

    assert put_ksef_number(seller_client, second, ksef_number).status_code == 200


def test_repeated_request_succeeds(seller_client):
    invoice = create_issued_invoice(seller_client)
    ksef_number = record_ksef_number(seller_client, invoice)

    assert put_ksef_number(seller_client, invoice, ksef_number).status_code == 200


@pytest.mark.parametrize(
    ("ksef_number", "expected_code"),
    [
        ("7251801126-20270108-0100001AF629-00", "invalid_ksef_number"),
        (build_ksef_number("5265877635", "20270108"), "ksef_nip_mismatch"),
        (build_ksef_number(acceptance_date="20260201"), "ksef_number_before_issue"),
    ],
    ids=["checksum", "seller", "date"],
)
def test_number_of_other_document_is_refused(seller_client, ksef_number, expected_code):
    response = put_ksef_number(seller_client, create_issued_invoice(seller_client), ksef_number)

    assert read_field_errors(response) == {"ksefNumber": expected_code}


def test_number_sent_concurrently_is_recorded_on_one_invoice(seller_client):
    invoices = [create_issued_invoice(seller_client) for _ in range(2)]
    ksef_number = build_ksef_number()

    responses = run_concurrently(
        lambda invoice: put_ksef_number(seller_client, invoice, ksef_number), invoices
    )

    assert set(map(read_refusal, responses)) == {(200, None), (409, "ksef_number_in_use")}


def test_draft_takes_no_number(seller_client):
    response = put_ksef_number(seller_client, create_invoice(seller_client), build_ksef_number())

    assert read_refusal(response) == (409, "no_ksef_file")


def test_recorded_invoice_leaves_missing_number_list(seller_client):
    customer = create_customer(seller_client, nip="1234563218")
    record_ksef_number(seller_client, create_issued_invoice(seller_client, customer))
    invoice = create_issued_invoice(seller_client, customer)

    response = seller_client.get("/invoices", params={"isKsefNumberMissing": True})

    assert read_items(response, "id") == [invoice["id"]]


def test_invoice_without_number_has_no_verification_url(seller_client):
    assert get_verification_url(seller_client, create_issued_invoice(seller_client)) is None


def test_verification_url_holds_hash_of_shared_file(seller_client):
    invoice = create_issued_invoice(seller_client, issueDate="2027-01-05")
    digest = sha256(download_ksef_file(seller_client, invoice)).digest()
    record_ksef_number(seller_client, invoice)

    url = get_verification_url(seller_client, invoice)

    file_hash = urlsafe_b64encode(digest).decode().removesuffix("=")
    assert url == f"https://qr.ksef.mf.gov.pl/invoice/7251801126/05-01-2027/{file_hash}"
