from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

import pytest

from serwo.core.clock import get_day_start, get_today
from tests.factories.customers import create_customer
from tests.factories.invoices import create_invoice, create_issued_correction, create_issued_invoice
from tests.factories.payments import create_payable, create_payment
from tests.factories.reminders import format_relative_date
from tests.factories.stock import create_supplier
from tests.support.api import read_items, read_json


@dataclass
class Ledger:
    """Receivables or payables. Each document is for 246.00."""

    path: str
    name_field: str
    create_party: Callable
    create_document: Callable


def create_default_payable(client, supplier=None, **fields):
    return create_payable(client, supplier, gross="246.00", **fields)


RECEIVABLES = Ledger("/receivables", "customerName", create_customer, create_issued_invoice)
PAYABLES = Ledger("/supplier-balances", "supplierName", create_supplier, create_default_payable)


@pytest.fixture(params=[RECEIVABLES, PAYABLES], ids=["receivables", "payables"])
def ledger(request):
    return request.param


def get_due_date(days_overdue):
    return format_relative_date(-days_overdue)


def get_totals(client, ledger=RECEIVABLES, **query):
    return read_json(client.get(ledger.path, params=query))["totals"]


def create_documents_at_bucket_boundaries(client, ledger):
    party = ledger.create_party(client)
    for days_overdue in [0, 1, 30, 31, 60, 61, 90, 91]:
        ledger.create_document(client, party, dueDate=get_due_date(days_overdue))


def test_bucket_boundaries(demo_client, ledger):
    create_documents_at_bucket_boundaries(demo_client, ledger)

    documents = read_json(demo_client.get(f"{ledger.path}/documents"))["items"]

    assert {item["daysOverdue"]: item["bucket"] for item in documents} == {
        0: "not_due",
        1: "days_1_30",
        30: "days_1_30",
        31: "days_31_60",
        60: "days_31_60",
        61: "days_61_90",
        90: "days_61_90",
        91: "over_90",
    }


def test_bucket_totals_sum_their_documents(demo_client, ledger):
    create_documents_at_bucket_boundaries(demo_client, ledger)

    amounts = [bucket["amount"] for bucket in get_totals(demo_client, ledger)["buckets"]]

    assert amounts == ["246.00", "492.00", "492.00", "492.00", "246.00"]


@pytest.mark.parametrize(
    ("ledger", "id_field"), [(RECEIVABLES, "customerId"), (PAYABLES, "supplierId")]
)
def test_party_filter_limits_totals(demo_client, ledger, id_field):
    party = ledger.create_party(demo_client, name="Selected party")
    ledger.create_document(demo_client, party)
    ledger.create_document(demo_client)

    totals = get_totals(demo_client, ledger, **{id_field: party["id"]})

    assert totals["outstandingTotal"] == "246.00"


def test_document_becomes_overdue_at_warsaw_midnight(demo_client, ledger, time_machine):
    ledger.create_document(demo_client, dueDate=get_due_date(0))
    midnight = get_day_start(get_today() + timedelta(days=1))

    time_machine.move_to(midnight - timedelta(seconds=1), tick=False)
    assert get_totals(demo_client, ledger)["overdueTotal"] == "0.00"
    time_machine.move_to(midnight)
    assert get_totals(demo_client, ledger)["overdueTotal"] == "246.00"


def test_amount_to_refund_does_not_offset_overdue_total(demo_client, ledger):
    party = ledger.create_party(demo_client)
    ledger.create_document(demo_client, party, dueDate=get_due_date(5))
    overpaid_document = ledger.create_document(demo_client, party, dueDate=get_due_date(40))
    create_payment(demo_client, overpaid_document, "300.00")

    page = read_json(demo_client.get(ledger.path))

    expected = {"outstandingTotal": "246.00", "overdueTotal": "246.00", "refundTotal": "54.00"}
    assert expected.items() <= page["totals"].items()
    assert (expected | {"daysOverdue": 5, "overdueCount": 1}).items() <= page["items"][0].items()


def test_pages_list_overdue_first_with_totals_of_all_rows(demo_client, ledger):
    for name, days_overdue in [("Apteka", -3), ("Hotel", 3), ("Studio", -3)]:
        party = ledger.create_party(demo_client, name=name)
        ledger.create_document(demo_client, party, dueDate=get_due_date(days_overdue))

    first_page = read_json(demo_client.get(ledger.path, params={"limit": 2}))
    last_page = read_json(demo_client.get(ledger.path, params={"cursor": first_page["nextCursor"]}))

    names = [row[ledger.name_field] for row in first_page["items"] + last_page["items"]]
    assert (names[0], sorted(names[1:])) == ("Hotel", ["Apteka", "Studio"])
    assert first_page["totals"]["outstandingTotal"] == "738.00"
    assert last_page["totals"] == first_page["totals"]


@pytest.mark.parametrize("query", [{"q": "zagl"}, {"isOverdue": True}])
def test_filter_applies_to_rows_and_totals(demo_client, ledger, query):
    party = ledger.create_party(demo_client, name="Pod Żaglami")
    ledger.create_document(demo_client, party, dueDate=get_due_date(3))
    ledger.create_document(demo_client)

    response = demo_client.get(ledger.path, params=query)

    assert read_items(response, ledger.name_field) == ["Pod Żaglami"]
    assert response.json()["totals"]["outstandingTotal"] == "246.00"


def test_open_payable_search_combines_supplier_and_document(demo_client):
    supplier = create_supplier(demo_client, name="Pod Żaglami")
    payable = create_payable(demo_client, supplier, category="Czynsz")
    create_payable(demo_client, supplier)
    create_payable(demo_client, category="Czynsz")

    response = demo_client.get("/supplier-balances/documents", params={"q": "zagl czynsz"})

    assert read_items(response, "id") == [payable["id"]]


def test_documents_are_filtered_by_party_and_bucket(demo_client, ledger):
    party = ledger.create_party(demo_client, name="Hotel")
    expected_document = ledger.create_document(demo_client, party, dueDate=get_due_date(3))
    ledger.create_document(demo_client, party)
    ledger.create_document(demo_client, dueDate=get_due_date(3))
    query = {ledger.name_field.replace("Name", "Id"): party["id"], "bucket": "days_1_30"}

    response = demo_client.get(f"{ledger.path}/documents", params=query)

    assert read_items(response, "id") == [expected_document["id"]]


def test_other_company_sees_no_balances(demo_client, other_company_client, ledger):
    ledger.create_document(demo_client)

    totals = get_totals(other_company_client, ledger)

    assert (totals["outstandingTotal"], totals["partyCount"]) == ("0.00", 0)
    assert read_items(other_company_client.get(ledger.path), "documentCount") == []
    assert read_items(other_company_client.get(f"{ledger.path}/documents"), "id") == []


def test_correction_reduces_its_invoice(demo_client):
    create_issued_correction(demo_client, create_issued_invoice(demo_client))

    assert get_totals(demo_client)["outstandingTotal"] == "123.00"
    assert read_items(demo_client.get("/receivables/documents"), "gross") == ["123.00"]


def test_draft_proforma_and_paid_invoice_are_not_receivables(demo_client):
    create_invoice(demo_client)
    create_issued_invoice(demo_client, type="proforma")
    create_payment(demo_client, create_issued_invoice(demo_client), "246.00")

    assert get_totals(demo_client)["documentCount"] == 0


def test_unpaid_receipt_without_customer_has_own_row(demo_client):
    invoice = create_issued_invoice(demo_client)
    receipt = create_issued_invoice(demo_client, type="receipt", customerId=None)

    customer_ids = read_items(demo_client.get("/receivables"), "customerId")
    documents = demo_client.get("/receivables/documents", params={"hasCustomer": False})

    assert customer_ids == [invoice["customerId"], None]
    assert get_totals(demo_client)["outstandingTotal"] == "492.00"
    assert get_totals(demo_client, hasCustomer=False)["outstandingTotal"] == "246.00"
    assert read_items(documents, "id") == [receipt["id"]]
