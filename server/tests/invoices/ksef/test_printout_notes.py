import pytest

from tests.factories.customers import create_customer
from tests.factories.invoices import create_issued_invoice
from tests.factories.ksef import record_ksef_number

PENDING_NOTE = "Numer KSeF nie został jeszcze nadany"
QR_CODE_HEADING = "Sprawdź fakturę w KSeF"


def get_printout_text(client, invoice):
    response = client.get(f"/invoices/{invoice['id']}/print-document")
    assert response.is_success, response.text
    return response.text


@pytest.fixture
def business(seller_client):
    return create_customer(seller_client, nip="1234563218")


def test_business_invoice_says_that_number_is_pending(seller_client, business):
    text = get_printout_text(seller_client, create_issued_invoice(seller_client, business))

    assert PENDING_NOTE in text
    assert QR_CODE_HEADING not in text


def test_recorded_number_replaces_note_with_qr_code(seller_client, business):
    invoice = create_issued_invoice(seller_client, business)
    record_ksef_number(seller_client, invoice)

    text = get_printout_text(seller_client, invoice)

    assert QR_CODE_HEADING in text
    assert PENDING_NOTE not in text


def test_consumer_invoice_does_not_mention_ksef(seller_client):
    assert "KSeF" not in get_printout_text(seller_client, create_issued_invoice(seller_client))


@pytest.mark.parametrize(("payment_method", "expected"), [("transfer", True), ("cash", False)])
def test_only_transfer_asks_for_number_in_title(seller_client, business, payment_method, expected):
    invoice = create_issued_invoice(seller_client, business, paymentMethod=payment_method)
    ksef_number = record_ksef_number(seller_client, invoice)

    text = get_printout_text(seller_client, invoice)

    assert (f"W tytule przelewu podaj numer KSeF: {ksef_number}" in text) is expected
