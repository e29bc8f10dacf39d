from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from serwo.core.database import open_session
from serwo.invoices.conditions import match_sales
from serwo.invoices.models import Invoice
from tests.factories.customers import create_customer
from tests.factories.invoices import (
    convert_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    get_invoice,
    issue_invoice,
    post_correction,
)
from tests.factories.orders import get_order
from tests.support.api import read_field_errors, read_json, read_refusal, run_concurrently


@pytest.fixture
def receipt(client, order):
    return create_issued_order_invoice(client, order, type="receipt", issueDate="2026-03-10")


def post_conversion(client, source, **fields):
    return client.post(f"/invoices/{source['id']}/convert", json=fields or None)


def sum_sales_gross(client):
    with open_session(client.company_id) as session:
        return session.scalar(select(func.sum(Invoice.total_gross)).where(match_sales()))


def test_proforma_is_neither_sale_nor_receivable(client):
    proforma = create_issued_invoice(client, type="proforma")

    assert (proforma["balance"], sum_sales_gross(client)) == ("0.00", None)


def test_proforma_converts_once(client):
    proforma = create_issued_invoice(client, type="proforma")

    first, second = run_concurrently(lambda _: convert_invoice(client, proforma), range(2))

    assert first["id"] == second["id"]
    assert (first["type"], first["status"], first["totalGross"]) == ("invoice", "draft", "246.00")
    assert not get_invoice(client, proforma)["canConvert"]


def test_deleted_conversion_can_be_repeated(client):
    proforma = create_issued_invoice(client, type="proforma")

    client.delete(f"/invoices/{convert_invoice(client, proforma)['id']}")

    assert get_invoice(client, proforma)["canConvert"]


def test_converted_proforma_deducts_advances(client, order):
    proforma = create_issued_order_invoice(client, order, type="proforma")
    create_issued_advance(client, order, "95.00")

    invoice = convert_invoice(client, proforma)

    assert (invoice["isFinal"], invoice["totalGross"]) == (True, "151.00")


def test_invoice_cannot_be_converted(client):
    response = post_conversion(client, create_issued_invoice(client))

    assert read_refusal(response) == (409, "wrong_invoice_type")


def test_invoice_to_receipt_counts_once(client, order, receipt):
    invoice = issue_invoice(client, convert_invoice(client, receipt))

    assert (invoice["saleDate"], invoice["balance"]) == ("2026-03-10", "0.00")
    assert get_invoice(client, receipt)["balance"] == "246.00"
    assert get_order(client, order)["lines"][0]["invoicedQty"] == "2"
    assert sum_sales_gross(client) == Decimal("246.00")


def test_invoice_to_receipt_follows_correction_issued_after_draft(client, receipt):
    draft = convert_invoice(client, receipt)
    create_issued_correction(client, receipt)

    assert issue_invoice(client, draft)["totalGross"] == "123.00"


def test_invoice_to_receipt_accepts_no_lines(client, receipt):
    draft = convert_invoice(client, receipt)

    response = client.patch(f"/invoices/{draft['id']}", json={"lines": []})

    assert read_field_errors(response) == {"lines": "not_allowed"}


def test_invoice_to_receipt_refuses_unknown_customer(client, receipt):
    draft = convert_invoice(client, receipt)

    response = client.patch(f"/invoices/{draft['id']}", json={"customerId": str(uuid4())})

    assert read_refusal(response) == (404, "not_found")


def test_correction_of_invoice_to_receipt_reduces_receipt_balance(client, receipt):
    create_issued_correction(client, issue_invoice(client, convert_invoice(client, receipt)))

    assert get_invoice(client, receipt)["balance"] == "123.00"
    assert sum_sales_gross(client) == Decimal("123.00")


def test_invoiced_receipt_cannot_be_corrected(client, receipt):
    issue_invoice(client, convert_invoice(client, receipt))

    response = post_correction(client, receipt, buyer={"city": "Zgierz"})

    assert read_refusal(response) == (409, "receipt_has_invoice")
    assert not get_invoice(client, receipt)["canCorrect"]


def test_anonymous_receipt_needs_customer_to_convert(client):
    receipt = create_issued_invoice(client, type="receipt", customerId=None)

    assert read_field_errors(post_conversion(client, receipt)) == {"customerId": "required"}


def test_invoice_leaves_printout_of_anonymous_receipt_unchanged(client):
    receipt = create_issued_invoice(client, type="receipt", customerId=None)
    print_path = f"/invoices/{receipt['id']}/print-document"
    expected = read_json(client.get(print_path))

    issue_invoice(
        client, convert_invoice(client, receipt, customerId=create_customer(client)["id"])
    )

    assert read_json(client.get(print_path)) == expected


def test_business_needs_its_nip_on_receipt(client):
    receipt = create_issued_invoice(client, type="receipt", customerId=None)
    customer = create_customer(client, nip="1234563218")

    response = post_conversion(client, receipt, customerId=customer["id"])

    assert read_refusal(response) == (409, "receipt_lacks_buyer_nip")
