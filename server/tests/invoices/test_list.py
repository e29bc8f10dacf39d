import pytest

from tests.factories.customers import create_customer
from tests.factories.invoices import (
    create_invoice,
    create_issued_invoice,
    create_order_invoice,
)
from tests.factories.ksef import record_ksef_number
from tests.factories.payments import create_payment
from tests.factories.workspaces import complete_company_details, register_workspace
from tests.support.api import read_items, read_json


@pytest.fixture(scope="module")
def list_names(anonymous_client):
    """Create one document in each state, and return a function that lists their names."""
    client = register_workspace(anonymous_client)
    complete_company_details(client)
    business = create_customer(client, name="Hotel Pod Żaglami", nip="1234563218")
    documents = {
        "overdue": create_issued_invoice(client, business, issueDate="2025-03-10"),
        "paid": create_issued_invoice(client, business, issueDate="2025-03-31"),
        "overpaid": create_issued_invoice(client, issueDate="2025-04-01"),
        "partial": create_issued_invoice(client, type="receipt", customerId=None),
        "proforma": create_issued_invoice(client, type="proforma", dueDate="2025-01-01"),
        "draft": create_invoice(client, dueDate="2025-01-01"),
    }
    for name, amount in {"paid": "246.00", "overpaid": "250.00", "partial": "100.00"}.items():
        create_payment(client, documents[name], amount)
    record_ksef_number(client, documents["paid"])
    names = {document["id"]: name for name, document in documents.items()}
    return lambda query: [
        names[invoice_id] for invoice_id in read_items(client.get("/invoices", params=query), "id")
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["draft", "proforma", "partial", "overpaid", "paid", "overdue"]),
        ({"type": ["receipt", "proforma"]}, ["proforma", "partial"]),
        ({"status": ["draft", "partially_paid"]}, ["draft", "partial"]),
        ({"paymentStatus": "unpaid"}, ["partial", "overdue"]),
        ({"paymentStatus": "overdue"}, ["overdue"]),
        ({"paymentStatus": "paid"}, ["paid"]),
        ({"paymentStatus": "to_refund"}, ["overpaid"]),
        ({"dateFrom": "2025-03-10", "dateTo": "2025-03-31"}, ["paid", "overdue"]),
        ({"isKsefNumberMissing": True}, ["overdue"]),
        ({"q": "zaglami"}, ["paid", "overdue"]),
        ({"q": "ża"}, ["paid", "overdue"]),
        ({"q": "123-456-32"}, ["paid", "overdue"]),
        ({"q": "fv/3/2025"}, ["overpaid"]),
    ],
)
def test_list_invoices_applies_filter(list_names, query, expected):
    assert list_names(query) == expected


@pytest.mark.parametrize("field_name", ["customerId", "orderId"])
def test_list_invoices_filters_by_reference(client, order, field_name):
    create_invoice(client)
    invoice = create_order_invoice(client, order)

    response = client.get("/invoices", params={field_name: invoice[field_name]})

    assert read_items(response, "id") == [invoice["id"]]


def test_list_row_agrees_with_detail(client):
    invoice = create_issued_invoice(client, dueDate="2025-01-01")

    [row] = read_json(client.get("/invoices"))["items"]

    assert row["isOverdue"]
    assert row.items() <= invoice.items()
