from datetime import timedelta

from serwo.core.clock import get_now, get_today
from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    create_issued_correction,
    create_issued_order_invoice,
    create_order_invoice,
    post_issue,
    post_order_invoice,
    read_totals,
)
from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    get_line_path,
)
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


def list_uninvoiced_order_ids(client):
    return read_items(client.get("/orders", params={"isUninvoiced": True}), "id")


def test_invoice_takes_order_lines(client, order):
    invoice = create_order_invoice(client, order)

    assert read_totals(invoice) == ("200.00", "46.00", "246.00")
    assert invoice["orderNumber"] == order["number"]


def test_invoice_takes_order_price_mode(client):
    order = create_order(client, priceMode="gross", lines=[build_order_line(unitGross="47.50")])

    assert read_totals(create_order_invoice(client, order)) == ("77.24", "17.76", "95.00")


def test_sale_date_defaults_to_day_order_was_finished(client, order, time_machine):
    change_order_status(client, order, "in_progress", "done")
    finish_date = get_today()
    time_machine.move_to(get_now() + timedelta(days=5))

    assert create_issued_order_invoice(client, order)["saleDate"] == finish_date.isoformat()


def test_receipt_is_sale_of_its_issue_day(client, order, time_machine):
    change_order_status(client, order, "in_progress", "done")
    time_machine.move_to(get_now() + timedelta(days=5))

    receipt = create_issued_order_invoice(client, order, type="receipt")

    assert receipt["saleDate"] == receipt["issueDate"]


def test_second_invoice_takes_only_uninvoiced_quantity(client, order):
    create_issued_order_invoice(client, order, type="receipt")
    read_json(client.patch(get_line_path(order), json={"qty": "2.5"}))

    assert [line["qty"] for line in create_order_invoice(client, order)["lines"]] == ["0.5"]


def test_invoiced_order_has_nothing_to_invoice(client, order):
    create_issued_order_invoice(client, order)

    assert read_refusal(post_order_invoice(client, order)) == (409, "nothing_to_invoice")


def test_concurrent_drafts_invoice_order_once(client, order):
    drafts = [create_order_invoice(client, order) for _ in range(2)]

    responses = run_concurrently(lambda draft: post_issue(client, draft), drafts)

    assert sorted(map(read_refusal, responses)) == [(200, None), (409, "qty_exceeds_order")]


def test_repeated_order_line_is_summed(client, order):
    line = build_invoice_line(qty="1.5", orderLineId=order["lines"][0]["id"])

    response = post_order_invoice(client, order, lines=[line, line])

    assert response.json()["details"] == {"name": "Naprawa", "availableQty": "2"}


def test_issue_refuses_line_deleted_from_order(client, order):
    draft = create_order_invoice(client, order)
    client.delete(get_line_path(order))

    assert read_refusal(post_issue(client, draft)) == (409, "qty_exceeds_order")


def test_correction_returns_quantity_to_order(client, order):
    create_issued_correction(client, create_issued_order_invoice(client, order))

    assert [line["qty"] for line in create_order_invoice(client, order)["lines"]] == ["1"]


def test_invoice_removes_order_from_uninvoiced_list(client, order):
    change_order_status(client, order, "in_progress", "done")

    create_issued_order_invoice(client, order)

    assert list_uninvoiced_order_ids(client) == []


def test_partial_return_leaves_order_off_uninvoiced_list(client, order):
    change_order_status(client, order, "in_progress", "done")

    create_issued_correction(client, create_issued_order_invoice(client, order))

    assert list_uninvoiced_order_ids(client) == []


def test_correction_to_zero_returns_order_to_uninvoiced_list(client, order):
    change_order_status(client, order, "in_progress", "done")
    invoice = create_issued_order_invoice(client, order)
    lines = [build_corrected_line(invoice["currentLines"][0], qty="0")]

    create_issued_correction(client, invoice, lines=lines)

    assert list_uninvoiced_order_ids(client) == [order["id"]]


def test_proforma_leaves_order_uninvoiced(client, order):
    change_order_status(client, order, "in_progress", "done")

    create_issued_order_invoice(client, order, type="proforma")

    assert list_uninvoiced_order_ids(client) == [order["id"]]


def test_buyer_must_be_order_customer(client, order):
    response = post_order_invoice(client, order, customerId=create_customer(client)["id"])

    assert read_field_errors(response) == {"customerId": "order_of_other_customer"}


def test_cancelled_order_cannot_be_invoiced(client, order):
    change_order_status(client, order, "cancelled")

    assert read_refusal(post_order_invoice(client, order)) == (409, "order_cancelled")
