import shutil

import pytest

from serwo.core.files import get_company_directory
from tests.factories.invoices import create_issued_invoice
from tests.factories.messages import (
    create_customer_with_contacts,
    post_resend,
    read_delivery_result,
    run_delivery_task,
)
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_items, read_json

CUSTOM_RECIPIENT = "ksiegowosc@example.com"


@pytest.fixture
def invoice_message(owner_client, smtp_server):
    complete_company_details(owner_client)
    invoice = create_issued_invoice(owner_client, create_customer_with_contacts(owner_client))
    request = {"recipient": CUSTOM_RECIPIENT}
    return read_json(owner_client.post(f"/invoices/{invoice['id']}/email", json=request))


def test_resend_keeps_attachment_and_custom_recipient(owner_client, smtp_server, invoice_message):
    smtp_server.recipient_reply = "550 No such user"
    run_delivery_task(owner_client, invoice_message)
    smtp_server.recipient_reply = None

    read_json(post_resend(owner_client, invoice_message))
    run_delivery_task(owner_client, invoice_message)

    [email] = smtp_server.emails
    [attachment] = email.iter_attachments()
    assert email["To"] == CUSTOM_RECIPIENT
    assert attachment.get_content().startswith(b"%PDF")


def test_missing_attachment_fails_message(owner_client, invoice_message):
    shutil.rmtree(get_company_directory(owner_client.company["id"]))

    message = run_delivery_task(owner_client, invoice_message)

    assert read_delivery_result(message) == ("failed", "attachment_missing")


@pytest.mark.usefixtures("invoice_message")
def test_technician_lists_no_invoice_email(technician_client):
    assert read_items(technician_client.get("/messages"), "id") == []
