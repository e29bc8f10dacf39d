from datetime import timedelta

import pytest
import time_machine

from serwo.core.clock import get_day_start, get_today
from tests.factories.contracts import create_contract
from tests.factories.customers import create_device
from tests.factories.invoices import create_invoice, create_issued_invoice
from tests.factories.messages import create_customer_with_contacts, create_message
from tests.factories.orders import create_order
from tests.factories.reminders import format_relative_date
from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    issue_stock,
    receive_stock,
)
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_field_errors, read_items, read_json, record_queries


@pytest.fixture
def customer(owner_client):
    complete_company_details(owner_client)
    return create_customer_with_contacts(owner_client)


@pytest.fixture
def records(owner_client, customer, smtp_server):
    """One record of each kind, oldest first."""
    product = create_product(owner_client, name="Toner TN-324K")
    receive_stock(owner_client, product, 5)
    note = {"customerId": customer["id"], "text": "Wjazd od podwórza"}
    return {
        "device": create_device(owner_client, customer, serial="A7R0"),
        "contract": create_contract(owner_client, customer),
        "order": create_order(owner_client, customer),
        "delivery": issue_stock(owner_client, product, 2, customerId=customer["id"]),
        "sale": create_issued_invoice(owner_client, customer),
        "note": read_json(owner_client.post("/notes", json=note)),
        "message": create_message(owner_client, customer, subject="Gotowe"),
    }


def get_timeline(client, customer, **query):
    return client.get(f"/customers/{customer['id']}/timeline", params=query)


def test_timeline_lists_every_kind_newest_first(owner_client, customer, records):
    entries = read_json(get_timeline(owner_client, customer))["items"]

    assert [
        (entry["kind"], entry["title"], entry["description"], entry["status"], entry.get("amount"))
        for entry in entries
    ] == [
        ("message", "Gotowe", customer["email"], "queued", None),
        ("note", "Wjazd od podwórza", None, None, None),
        ("sale", records["sale"]["number"], "Naprawa", "issued", "246.00"),
        ("delivery", records["delivery"]["number"], "Toner TN-324K", None, None),
        ("order", records["order"]["number"], "Nie drukuje", "new", None),
        ("contract", "Obsługa kopiarek", None, "active", "500.00"),
        ("device", "Kopiarka", "A7R0", None, None),
    ]


def test_timeline_filters_by_kind(owner_client, customer, records):
    ids = {
        kind: read_items(get_timeline(owner_client, customer, kind=kind), "id") for kind in records
    }

    assert ids == {kind: [record["id"]] for kind, record in records.items()}


@pytest.mark.usefixtures("records")
def test_delivery_has_first_line_quantity(owner_client, customer):
    [entry] = read_json(get_timeline(owner_client, customer, kind="delivery"))["items"]

    assert (entry["firstLineQty"], entry["lineCount"]) == ("2", 1)


@pytest.mark.parametrize(
    ("search_text", "kind"),
    [
        ("podworza", "note"),
        ("GOTOWE", "message"),
        ("fv/1 naprawa", "sale"),
        ("tn-324", "delivery"),
        ("drukuje zs/1", "order"),
        ("obsluga", "contract"),
        ("a7r0", "device"),
        ("dr", "order"),
    ],
)
def test_search_matches_title_and_description(owner_client, customer, records, search_text, kind):
    response = get_timeline(owner_client, customer, q=search_text)

    assert read_items(response, "id") == [records[kind]["id"]]


def test_pages_hold_simultaneous_entries_once(owner_client, customer):
    with time_machine.travel(get_day_start(get_today() + timedelta(days=1)), tick=False):
        factories = [create_order, create_device] * 4
        expected = [create_record(owner_client, customer)["id"] for create_record in factories]

    pages = [read_json(get_timeline(owner_client, customer, limit=2))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(get_timeline(owner_client, customer, limit=2, cursor=cursor)))

    assert [item["id"] for page in pages for item in page["items"]] == sorted(
        expected, reverse=True
    )


def test_entry_date_is_warsaw_date(owner_client, customer):
    tomorrow = get_today() + timedelta(days=1)
    with time_machine.travel(get_day_start(tomorrow)):
        create_order(owner_client, customer)

    assert read_items(get_timeline(owner_client, customer), "date") == [tomorrow.isoformat()]


def test_backdated_invoice_sorts_by_issue_date(owner_client, customer):
    create_order(owner_client, customer)
    create_issued_invoice(owner_client, customer, issueDate=format_relative_date(-3))

    assert read_items(get_timeline(owner_client, customer), "kind") == ["order", "sale"]


def test_timeline_omits_drafts_and_other_customers(owner_client, customer):
    lines = [build_stock_line(create_product(owner_client), 1)]
    create_stock_document(owner_client, "WZ", lines, customerId=customer["id"])
    create_invoice(owner_client, customer)
    create_order(owner_client)

    assert read_items(get_timeline(owner_client, customer), "id") == []


@pytest.mark.usefixtures("records")
@pytest.mark.usefixtures("records")
def test_entries_come_from_one_query(owner_client, customer):
    with record_queries() as customer_queries:
        owner_client.get(f"/customers/{customer['id']}")
    with record_queries() as timeline_queries:
        get_timeline(owner_client, customer)

    assert len(timeline_queries) == len(customer_queries)


def test_technician_reads_no_financial_data(technician_client, customer, records):
    entries = read_json(get_timeline(technician_client, customer))["items"]

    assert {entry["kind"] for entry in entries} == records.keys() - {"sale"}
    assert not any("amount" in entry for entry in entries)
    assert read_items(get_timeline(technician_client, customer, kind="sale"), "id") == []


def test_invalid_cursor_is_field_error(owner_client, customer):
    assert read_field_errors(get_timeline(owner_client, customer, cursor="x")) == {
        "cursor": "invalid"
    }


def test_other_company_cannot_read_timeline(other_company_client, customer):
    assert get_timeline(other_company_client, customer).status_code == 404
