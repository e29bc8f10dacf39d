from uuid import uuid4

import pytest

from tests.factories.invoices import create_invoice, create_issued_invoice
from tests.factories.messages import create_customer_with_contacts, run_delivery_task
from tests.factories.printing import read_pdf_text
from tests.support.api import read_items, read_json, read_refusal
from tests.support.smtp import read_email_text


def post_email(client, invoice, **fields):
    return client.post(f"/invoices/{invoice['id']}/email", json=fields)


def test_email_carries_pdf_and_payment_details(client, smtp_server):
    customer = create_customer_with_contacts(client, name="Żółć & Gęś <Łódź>")
    invoice = create_issued_invoice(client, customer, issueDate="2026-03-10")

    run_delivery_task(client, read_json(post_email(client, invoice)))

    [email] = smtp_server.emails
    [attachment] = email.iter_attachments()
    assert "Termin płatności: 24.03.2026" in read_email_text(email)
    assert attachment.get_filename() == "Faktura-FV-1-2026.pdf"
    assert "Żółć & Gęś <Łódź>" in read_pdf_text(attachment.get_content())


def test_repeated_request_sends_one_email(demo_client):
    invoice, message_id = create_issued_invoice(demo_client), str(uuid4())

    for _ in range(2):
        read_json(post_email(demo_client, invoice, id=message_id, recipient="biuro@example.com"))

    assert read_items(demo_client.get("/messages"), "recipient") == ["biuro@example.com"]


@pytest.mark.parametrize(
    ("create_document", "fields", "expected_code"),
    [
        (create_invoice, {}, "invoice_not_issued"),
        (create_issued_invoice, {}, "missing_contact"),
        (create_issued_invoice, {"type": "receipt", "customerId": None}, "invoice_has_no_customer"),
    ],
)
def test_email_is_refused(demo_client, create_document, fields, expected_code):
    response = post_email(demo_client, create_document(demo_client, **fields))

    assert read_refusal(response) == (409, expected_code)
