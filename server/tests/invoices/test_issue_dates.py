"""A document cannot be dated before one whose amounts it starts from."""

import pytest

from tests.factories.invoices import (
    build_corrected_line,
    convert_invoice,
    create_correction,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_order_invoice,
    issue_invoice,
    post_issue,
)
from tests.support.api import read_field_errors, read_json

ISSUE_DATE_ERRORS = {"issueDate": "before_original"}


@pytest.fixture
def prepaid_order(client, order):
    """An order whose advance was received in December and invoiced on 5 January 2026."""
    create_issued_advance(client, order, "95.00", saleDate="2025-12-22", issueDate="2026-01-05")
    return order


def test_correction_cannot_precede_previous_correction(client):
    invoice = create_issued_invoice(client, issueDate="2025-12-10")
    line = build_corrected_line(invoice["currentLines"][0], qty="3")
    create_issued_correction(client, invoice, lines=[line], issueDate="2026-01-05")
    draft = create_correction(client, invoice, lines=[line | {"qty": "0"}], issueDate="2025-12-31")

    assert read_field_errors(post_issue(client, draft)) == ISSUE_DATE_ERRORS


def test_invoice_to_receipt_cannot_precede_receipt(client):
    receipt = create_issued_invoice(client, type="receipt", issueDate="2026-01-05")
    draft = convert_invoice(client, receipt)
    read_json(client.patch(f"/invoices/{draft['id']}", json={"issueDate": "2025-12-31"}))

    assert read_field_errors(post_issue(client, draft)) == ISSUE_DATE_ERRORS


def test_final_invoice_cannot_precede_advance(client, prepaid_order):
    draft = create_order_invoice(client, prepaid_order, issueDate="2025-12-31")

    assert read_field_errors(post_issue(client, draft)) == ISSUE_DATE_ERRORS


def test_final_invoice_can_share_issue_date_with_advance(client, prepaid_order):
    draft = create_order_invoice(client, prepaid_order, issueDate="2026-01-05")

    assert issue_invoice(client, draft)["issueDate"] == "2026-01-05"
