from datetime import UTC, datetime

import pytest

from serwo.core.clock import get_today
from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_invoice_line,
    create_invoice,
    create_issued_invoice,
    get_invoice,
    issue_invoice,
    post_issue,
)
from tests.factories.stock import create_product
from tests.factories.workspaces import complete_company_details, create_demo_workspace
from tests.support.api import read_json, read_refusal, record_queries, run_concurrently


def test_concurrent_issues_take_each_number_once(client):
    customer = create_customer(client)
    drafts = [create_invoice(client, customer) for _ in range(16)]

    invoices = run_concurrently(lambda draft: issue_invoice(client, draft), drafts)

    expected = {f"FV/{index}/{get_today().year}" for index in range(1, 17)}
    assert {invoice["number"] for invoice in invoices} == expected


def test_repeated_issue_returns_same_document(client):
    draft = create_invoice(client)

    first, second = run_concurrently(lambda _: issue_invoice(client, draft), range(2))

    assert first == second
    assert (first["status"], first["balance"]) == ("issued", "246.00")


def test_numbering_year_follows_warsaw_time(anonymous_client, time_machine):
    time_machine.move_to(datetime(2026, 12, 31, 22, 30, tzinfo=UTC))
    client = create_demo_workspace(anonymous_client)
    read_json(client.patch("/number-series/invoice", json={"nextNumber": 412}))
    last_invoice, draft = create_issued_invoice(client), create_invoice(client)
    time_machine.move_to(datetime(2026, 12, 31, 23, 30, tzinfo=UTC))

    invoice = issue_invoice(client, draft)

    assert (last_invoice["number"], invoice["number"]) == ("FV/412/2026", "FV/1/2027")
    assert (invoice["issueDate"], invoice["dueDate"]) == ("2027-01-01", "2027-01-15")


def test_issue_keeps_past_issue_date(client):
    invoice = create_issued_invoice(client, issueDate="2025-12-30")

    assert (invoice["issueDate"], invoice["number"]) == ("2025-12-30", "FV/1/2025")


def test_issue_replaces_future_issue_date_with_today(client):
    invoice = create_issued_invoice(client, issueDate="2099-01-01")

    assert invoice["issueDate"] == get_today().isoformat()


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lines": []}, "invoice_has_no_lines"),
        # This refusal comes after the number is allocated.
        ({"saleDate": "1999-01-01"}, "invoice_date_out_of_range"),
    ],
)
def test_failed_issue_uses_no_number(client, fields, expected_code):
    response = post_issue(client, create_invoice(client, **fields))

    assert read_refusal(response) == (409, expected_code)
    assert create_issued_invoice(client)["number"] == f"FV/1/{get_today().year}"


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [("PATCH", "", {"lines": []}), ("DELETE", "", None), ("PUT", "/correction", {"reason": "X"})],
)
def test_issued_invoice_cannot_change(client, method, path_suffix, body):
    invoice = create_issued_invoice(client)

    response = client.request(method, f"/invoices/{invoice['id']}{path_suffix}", json=body)

    assert read_refusal(response) == (409, "invoice_already_issued")
    assert get_invoice(client, invoice) == invoice


def test_issued_invoice_keeps_parties_of_its_issue(client):
    draft = create_invoice(client)
    customer_path = f"/customers/{draft['customerId']}"
    read_json(client.patch(customer_path, json={"name": "Nazwa przy wystawieniu"}))
    issue_invoice(client, draft)

    read_json(client.patch(customer_path, json={"name": "Nowa nazwa"}))
    complete_company_details(client, city="Zgierz")

    invoice = get_invoice(client, draft)
    assert (invoice["buyer"]["name"], invoice["seller"]["city"]) == (
        "Nazwa przy wystawieniu",
        "Łódź",
    )


def test_issue_names_missing_legal_fields(owner_client):
    customer = create_customer(owner_client, address=None)
    draft = create_invoice(owner_client, customer, lines=[build_invoice_line(vatRate="zw")])

    response = post_issue(owner_client, draft)

    assert read_refusal(response) == (409, "missing_invoice_data")
    assert response.json()["details"] == {
        "companyFields": ["nip", "buildingNumber", "postalCode", "city", "vatExemptionBasis"],
        "customerFields": ["address"],
        "customerId": customer["id"],
    }


def test_demo_needs_no_buyer_address(demo_client):
    customer = create_customer(demo_client, address=None, postalCode=None, city=None)

    assert create_issued_invoice(demo_client, customer)["status"] == "issued"


def test_receipt_needs_no_customer(client):
    receipt = create_issued_invoice(client, type="receipt", customerId=None)

    assert (receipt["number"], receipt["buyer"]) == (f"PAR/1/{get_today().year}", None)


def test_exempt_company_cannot_charge_vat(client):
    complete_company_details(client, vatFiling="exempt")

    assert read_refusal(post_issue(client, create_invoice(client))) == (409, "seller_is_vat_exempt")


@pytest.mark.parametrize(
    ("gross", "nip", "is_listed_product", "expected"),
    [
        ("15000.01", "1234563218", True, True),
        ("15000.00", "1234563218", True, False),
        ("15000.01", None, True, False),
        ("15000.01", "1234563218", False, False),
    ],
)
def test_split_payment_needs_all_conditions(client, gross, nip, is_listed_product, expected):
    product = create_product(client, isSplitPayment=is_listed_product)
    lines = [build_invoice_line(qty="1", unitGross=gross, productId=product["id"])]
    customer = create_customer(client, nip=nip)

    invoice = create_issued_invoice(client, customer, priceMode="gross", lines=lines)

    assert invoice["isSplitPayment"] is expected


def test_issue_takes_current_gtu_code_of_product(client):
    product = create_product(client)
    draft = create_invoice(client, lines=[build_invoice_line(productId=product["id"])])
    read_json(client.patch(f"/products/{product['id']}", json={"gtuCode": "06"}))

    assert issue_invoice(client, draft)["lines"][0]["gtuCode"] == "06"


def test_query_count_does_not_grow_with_line_count(client):
    customer = create_customer(client)
    create_issued_invoice(client, customer)
    query_counts = []

    for line_count in (3, 30):
        with record_queries() as statements:
            create_issued_invoice(client, customer, lines=[build_invoice_line()] * line_count)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1] <= 17
