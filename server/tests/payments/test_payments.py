from datetime import timedelta
from uuid import uuid4

import pytest

from serwo.core.clock import get_today
from tests.factories.invoices import (
    create_invoice,
    create_issued_correction,
    create_issued_invoice,
    get_invoice,
)
from tests.factories.payments import build_payment, create_payable, create_payment, get_payable
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


@pytest.fixture
def invoice(demo_client):
    return create_issued_invoice(demo_client)


@pytest.fixture(params=["invoice", "payable"])
def document(request, demo_client):
    """An unpaid document of 246.00."""
    if request.param == "invoice":
        return create_issued_invoice(demo_client)
    return create_payable(demo_client, gross="246.00")


def reload_document(client, document):
    return (get_payable if "docNumber" in document else get_invoice)(client, document)


def get_amounts(client, document):
    document = reload_document(client, document)
    return document["paid"], document["balance"]


def post_payment(client, document, amount, **fields):
    return client.post("/payments", json=build_payment(document, amount, **fields))


def reverse_payment(client, payment, **options):
    return client.post(f"/payments/{payment['id']}/reverse", **options)


@pytest.mark.parametrize(
    ("amounts", "expected_status", "expected_balance"),
    [(["245,99"], "partially_paid", "0.01"), (["100.00", "146.00"], "paid", "0.00")],
)
def test_payments_change_status(demo_client, document, amounts, expected_status, expected_balance):
    for amount in amounts:
        create_payment(demo_client, document, amount)

    document = reload_document(demo_client, document)
    assert (document["status"], document["balance"]) == (expected_status, expected_balance)


def test_overpaid_invoice_is_paid_with_amount_to_refund(demo_client, invoice):
    create_payment(demo_client, invoice, "250.00")

    assert get_invoice(demo_client, invoice)["status"] == "paid"
    assert read_items(demo_client.get("/receivables"), "refundTotal") == ["4.00"]


def test_correction_of_paid_invoice_is_to_refund_and_not_overdue(demo_client):
    invoice = create_issued_invoice(demo_client, dueDate=str(get_today() - timedelta(days=1)))
    create_payment(demo_client, invoice, "246.00")

    create_issued_correction(demo_client, invoice)

    [row] = read_json(demo_client.get("/receivables"))["items"]
    assert (row["refundTotal"], row["isOverdue"]) == ("123.00", False)


def test_refund_settles_overpayment(demo_client, document):
    create_payment(demo_client, document, "250.00")

    refund = create_payment(demo_client, document, "4.00", kind="refund")

    assert refund["amount"] == "-4.00"
    assert get_amounts(demo_client, document) == ("246.00", "0.00")


@pytest.mark.parametrize(("paid", "expected_amount"), [("250.00", "4.00"), ("100.00", "0.00")])
def test_refund_above_overpayment_is_refused(demo_client, document, paid, expected_amount):
    create_payment(demo_client, document, paid)

    response = post_payment(demo_client, document, "4.01", kind="refund")

    assert read_refusal(response) == (409, "refund_exceeds_overpayment")
    assert response.json()["details"] == {"refundableAmount": expected_amount}
    assert reload_document(demo_client, document)["paid"] == paid


def test_concurrent_payments_are_all_counted(demo_client, document):
    run_concurrently(lambda _: create_payment(demo_client, document, "10.01"), range(8))

    assert get_amounts(demo_client, document) == ("80.08", "165.92")


def test_repeated_payment_is_counted_once(demo_client, document):
    payment_id = str(uuid4())

    run_concurrently(lambda _: create_payment(demo_client, document, "10", id=payment_id), range(4))

    assert get_amounts(demo_client, document) == ("10.00", "236.00")


def test_concurrent_refunds_cannot_exceed_overpayment(demo_client, document):
    create_payment(demo_client, document, "250.00")

    responses = run_concurrently(
        lambda _: post_payment(demo_client, document, "4.00", kind="refund"), range(3)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_reversal_keeps_both_entries(demo_client, invoice):
    payment = create_payment(demo_client, invoice, "246.00")

    read_json(reverse_payment(demo_client, payment, json={"note": "Inna faktura"}))

    entries = read_json(demo_client.get("/payments", params={"invoiceId": invoice["id"]}))["items"]
    assert [(item["amount"], item["isReversed"], item["note"]) for item in entries] == [
        ("-246.00", False, "Inna faktura"),
        ("246.00", True, None),
    ]
    assert get_invoice(demo_client, invoice)["status"] == "issued"


def test_repeated_reversal_is_applied_once(demo_client, document):
    payment = create_payment(demo_client, document, "100.00")

    run_concurrently(lambda _: read_json(reverse_payment(demo_client, payment)), range(4))

    assert get_amounts(demo_client, document) == ("0.00", "246.00")


def test_reversed_refund_is_due_again(demo_client, invoice):
    create_payment(demo_client, invoice, "250.00")
    refund = create_payment(demo_client, invoice, "4.00", kind="refund")

    read_json(reverse_payment(demo_client, refund))

    assert get_amounts(demo_client, invoice) == ("250.00", "-4.00")


def test_reversal_cannot_be_reversed(demo_client, invoice):
    reverse_payment(demo_client, create_payment(demo_client, invoice, "100.00"))
    reversal = read_json(demo_client.get("/payments"))["items"][0]

    assert read_refusal(reverse_payment(demo_client, reversal)) == (409, "payment_is_reversal")


def test_only_note_can_change(demo_client, invoice):
    path = f"/payments/{create_payment(demo_client, invoice, '100.00')['id']}"

    assert read_json(demo_client.patch(path, json={"note": "Wyciąg 3"}))["note"] == "Wyciąg 3"
    assert "amount" in read_field_errors(demo_client.patch(path, json={"amount": "1.00"}))


def test_draft_proforma_and_correction_take_no_payment(demo_client, invoice):
    documents = [
        create_invoice(demo_client),
        create_issued_invoice(demo_client, type="proforma"),
        create_issued_correction(demo_client, invoice),
    ]

    refusals = {read_refusal(post_payment(demo_client, item, "1.00")) for item in documents}

    assert refusals == {(409, "invoice_not_payable")}


@pytest.mark.parametrize(
    ("fields", "path", "expected_code"),
    [
        ({"amount": "0"}, "amount", "too_small"),
        ({"amount": "1.001"}, "amount", "too_many_decimals"),
        ({"date": "2199-01-01"}, "date", "future_date"),
        ({"kind": "reversal"}, "kind", "invalid"),
        ({"invoiceId": None}, "invoiceId", "exactly_one_required"),
        ({"payableId": "1" * 32}, "payableId", "exactly_one_required"),
    ],
)
def test_invalid_payment_names_field(demo_client, invoice, fields, path, expected_code):
    response = demo_client.post("/payments", json=build_payment(invoice, "1.00") | fields)

    assert read_field_errors(response)[path] == expected_code


def test_search_matches_either_party(demo_client, invoice):
    create_payment(demo_client, invoice, "1.00")
    create_payment(demo_client, create_payable(demo_client), "2.00")

    assert read_items(demo_client.get("/payments?q=klos"), "partyName") == ["Piekarnia Kłos"]
    assert read_items(demo_client.get("/payments?q=toner"), "partyName") == ["Hurtownia Toner"]


def test_other_company_cannot_reach_payments(demo_client, other_company_client, document):
    payment = create_payment(demo_client, document, "1.00")

    assert post_payment(other_company_client, document, "1.00").status_code == 404
    assert reverse_payment(other_company_client, payment).status_code == 404
    assert other_company_client.get(f"/payments/{payment['id']}").status_code == 404
    assert read_items(other_company_client.get("/payments"), "id") == []


@pytest.mark.parametrize("path", ["/payments", "/payables", "/receivables", "/supplier-balances"])
def test_office_has_access_and_technician_has_none(office_client, technician_client, path):
    assert office_client.get(path).status_code == 200
    assert technician_client.get(path).status_code == 403
