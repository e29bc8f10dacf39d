import pytest

from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_issued_correction,
    create_issued_invoice,
    get_invoice,
    issue_invoice,
)
from tests.factories.payments import create_payment
from tests.factories.reminders import format_relative_date, read_skip_codes, send_reminders
from tests.support.api import read_items, read_json

ORIGINAL_DATES = {"issueDate": "2026-03-10", "dueDate": "2026-03-24"}


@pytest.fixture
def invoice(client):
    return create_issued_invoice(client, **ORIGINAL_DATES)


def increase_invoice(client, invoice):
    """Correct `invoice` from 246.00 to 369.00."""
    lines = [build_corrected_line(invoice["currentLines"][0], qty="3")]
    return create_issued_correction(client, invoice, lines=lines)


def test_increase_has_its_own_payment_term(client, invoice):
    assert increase_invoice(client, invoice)["dueDate"] == format_relative_date(14)


def test_increase_does_not_postpone_unpaid_original(client, invoice):
    increase_invoice(client, invoice)

    assert get_invoice(client, invoice)["isOverdue"]


def test_withdrawn_increase_does_not_postpone_unpaid_original(client, invoice):
    for qty in ("20", "2"):
        lines = [build_corrected_line(invoice["currentLines"][0], qty=qty)]
        create_issued_correction(client, invoice, lines=lines)

    assert get_invoice(client, invoice)["balanceDueDate"] == "2026-03-24"


def test_decrease_leaves_increase_of_other_line_not_due(client):
    invoice = create_issued_invoice(client, lines=[build_invoice_line()] * 2, **ORIGINAL_DATES)
    create_payment(client, invoice, "369.00")
    lines = [build_corrected_line(line, qty="3") for line in invoice["currentLines"]]
    increase = create_issued_correction(client, invoice, lines=lines)

    create_issued_correction(client, invoice, lines=[lines[0] | {"qty": "1"}])

    assert get_invoice(client, invoice)["balanceDueDate"] == increase["dueDate"]


def test_increase_of_paid_invoice_is_not_due(client, invoice):
    create_payment(client, invoice, "246.00")

    increase_invoice(client, invoice)

    assert read_items(client.get("/receivables/documents"), "bucket") == ["not_due"]


@pytest.mark.usefixtures("smtp_server")
def test_increase_of_paid_invoice_gets_no_reminder(client, invoice):
    create_payment(client, invoice, "246.00")
    increase_invoice(client, invoice)

    result = send_reminders(client, {"id": invoice["customerId"]})

    assert read_skip_codes(result) == ["not_overdue"]


@pytest.mark.parametrize(("amount", "expected"), [("245.99", True), ("246.00", False)])
def test_payment_settles_original_amount_first(client, invoice, amount, expected):
    increase_invoice(client, invoice)

    create_payment(client, invoice, amount)

    assert get_invoice(client, invoice)["isOverdue"] is expected


def test_reversal_restores_original_due_date(client, invoice):
    payment = create_payment(client, invoice, "246.00")
    increase_invoice(client, invoice)

    read_json(client.post(f"/payments/{payment['id']}/reverse"))

    assert get_invoice(client, invoice)["balanceDueDate"] == "2026-03-24"


def test_increase_of_invoice_to_paid_receipt_is_not_overdue(client):
    receipt = create_issued_invoice(client, type="receipt", **ORIGINAL_DATES)
    create_payment(client, receipt, "246.00")

    increase_invoice(client, issue_invoice(client, convert_invoice(client, receipt)))

    receipt = get_invoice(client, receipt)
    assert (receipt["balance"], receipt["isOverdue"]) == ("123.00", False)


def test_invoice_to_receipt_can_withdraw_increase_of_receipt(client):
    receipt = create_issued_invoice(client, type="receipt", **ORIGINAL_DATES)
    lines = [build_corrected_line(receipt["currentLines"][0], qty="20")]
    create_issued_correction(client, receipt, lines=lines)

    create_issued_correction(client, issue_invoice(client, convert_invoice(client, receipt)))

    assert get_invoice(client, receipt)["balanceDueDate"] == "2026-03-24"
