from uuid import uuid4

import pytest

from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_invoice_line,
    create_invoice,
    get_invoice,
    read_rate_totals,
    read_totals,
)
from tests.factories.orders import create_order
from tests.factories.stock import create_product
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


def patch_invoice(client, invoice, **fields):
    return client.patch(f"/invoices/{invoice['id']}", json=fields)


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        ([("1", "10.50")] * 3, ("31.50", "7.26", "38.76")),
        ([("4321", "0.035")], ("151.24", "34.79", "186.03")),
        ([("1,5", "1 200,50")], ("1800.75", "414.17", "2214.92")),
    ],
)
def test_totals_are_rounded_per_line(client, lines, expected):
    lines = [build_invoice_line(qty=qty, unitNet=unit_net) for qty, unit_net in lines]

    assert read_totals(create_invoice(client, lines=lines)) == expected


def test_gross_price_mode_takes_vat_from_gross(client):
    lines = [build_invoice_line(qty="1", unitGross="95.00")]

    invoice = create_invoice(client, priceMode="gross", lines=lines)

    assert read_totals(invoice) == ("77.24", "17.76", "95.00")


def test_rate_totals_run_from_highest_rate_to_exemption(client):
    lines = [build_invoice_line(vatRate=vat_rate) for vat_rate in ("zw", "0", "5", "8", "23")]

    assert list(read_rate_totals(create_invoice(client, lines=lines)).items()) == [
        ("23", ("200.00", "46.00")),
        ("8", ("200.00", "16.00")),
        ("5", ("200.00", "10.00")),
        ("0", ("200.00", "0.00")),
        ("zw", ("200.00", "0.00")),
    ]


def test_draft_has_no_number_and_no_balance(client):
    draft = create_invoice(client)

    assert (draft["status"], draft["number"], draft["balance"]) == ("draft", None, "0.00")


def test_repeated_create_stores_one_draft(client):
    invoice_id = str(uuid4())

    for _ in range(2):
        create_invoice(client, id=invoice_id)

    assert read_items(client.get("/invoices"), "id") == [invoice_id]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"customerId": None}, {"customerId": "required"}),
        ({"type": "correction"}, {"type": "not_allowed"}),
        ({"advanceGross": "10"}, {"advanceGross": "not_allowed"}),
        ({"priceMode": "gross"}, {"lines.0.unitGross": "required"}),
        ({"lines": [build_invoice_line(qty="1,2,3")]}, {"lines.0.qty": "invalid_decimal"}),
        ({"lines": [build_invoice_line(qty="0")]}, {"lines.0.qty": "too_small"}),
    ],
)
def test_create_invoice_refuses_invalid_field(client, fields, expected):
    customer = create_customer(client)
    body = {"type": "invoice", "customerId": customer["id"], "lines": [build_invoice_line()]}

    assert read_field_errors(client.post("/invoices", json={**body, **fields})) == expected


def test_update_invoice_replaces_lines(client):
    draft = create_invoice(client)

    read_json(patch_invoice(client, draft, lines=[build_invoice_line(qty="1", vatRate="8")]))

    assert read_rate_totals(get_invoice(client, draft)) == {"8": ("100.00", "8.00")}


def test_update_invoice_keeps_omitted_dates(client):
    draft = create_invoice(client, issueDate="2027-01-01")

    for index in range(3):
        draft = read_json(patch_invoice(client, draft, notes=f"Wersja {index}"))

    assert (draft["issueDate"], draft["saleDate"]) == ("2027-01-01", "2027-01-01")


def test_price_mode_change_requires_new_lines(client):
    response = patch_invoice(client, create_invoice(client), priceMode="gross")

    assert read_field_errors(response) == {"lines": "required"}


@pytest.mark.parametrize(
    ("method", "expected"), [("transfer", "2027-01-15"), ("cash", "2027-01-01")]
)
def test_default_due_date_follows_payment_method(client, method, expected):
    draft = create_invoice(client, issueDate="2027-01-01", paymentMethod=method)

    assert draft["dueDate"] == expected


def test_delete_invoice_removes_draft(client):
    draft = create_invoice(client)

    assert client.delete(f"/invoices/{draft['id']}").status_code == 204
    assert read_items(client.get("/invoices"), "id") == []


def test_customer_of_other_company_is_not_found(client, other_company_client):
    customer = create_customer(other_company_client)

    response = patch_invoice(client, create_invoice(client), customerId=customer["id"], lines=[])

    assert read_refusal(response) == (404, "not_found")


def test_product_of_other_company_is_not_found(client, other_company_client):
    lines = [build_invoice_line(productId=create_product(other_company_client)["id"])]

    response = patch_invoice(client, create_invoice(client), lines=lines)

    assert read_refusal(response) == (404, "not_found")


def test_order_of_other_company_is_not_found(client, other_company_client):
    body = {"type": "invoice", "orderId": create_order(other_company_client)["id"]}

    assert read_refusal(client.post("/invoices", json=body)) == (404, "not_found")


def test_invoice_of_other_company_is_not_found(client, other_company_client):
    response = other_company_client.get(f"/invoices/{create_invoice(client)['id']}")

    assert read_refusal(response) == (404, "not_found")


def test_technician_cannot_list_invoices(technician_client):
    assert read_refusal(technician_client.get("/invoices")) == (403, "forbidden")
