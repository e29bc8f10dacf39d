import pytest

from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_delivered_sale,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    get_invoice,
    issue_invoice,
)
from tests.factories.orders import create_order
from tests.factories.stock import (
    build_part_line,
    create_product,
    get_stock_document,
    get_stock_qty,
    receive_stock,
)
from tests.support.api import read_json, read_refusal, run_concurrently


@pytest.fixture
def product(client):
    return create_product(client)


def sell_product(client, product, **fields):
    lines = [build_invoice_line(productId=product["id"])]
    return create_issued_invoice(client, lines=lines, **fields)


def post_stock_issue(client, invoice):
    return client.post(f"/invoices/{invoice['id']}/stock-issue")


def test_invoice_moves_no_stock_and_offers_stock_issue(client, product):
    receive_stock(client, product, 5)

    invoice = sell_product(client, product)

    assert (get_stock_qty(client, product), invoice["canCreateStockIssue"]) == ("5", True)


def test_stock_issue_is_created_once(client, product):
    invoice = sell_product(client, product)

    documents = run_concurrently(lambda _: read_json(post_stock_issue(client, invoice)), range(2))

    invoice = get_invoice(client, invoice)
    assert {document["id"] for document in documents} == {invoice["stockDocumentId"]}
    assert not invoice["canCreateStockIssue"]


def test_stock_issue_takes_corrected_quantity(client, product):
    invoice = sell_product(client, product)
    create_issued_correction(client, invoice)

    document = read_json(post_stock_issue(client, invoice))

    assert [line["qty"] for line in document["lines"]] == ["1"]


def test_correction_rebuilds_draft_stock_issue(client, product):
    invoice = sell_product(client, product)
    draft = read_json(post_stock_issue(client, invoice))

    create_issued_correction(client, invoice)

    assert [line["qty"] for line in get_stock_document(client, draft["id"])["lines"]] == ["1"]


def test_correction_to_zero_deletes_draft_stock_issue(client, product):
    invoice = sell_product(client, product)
    read_json(post_stock_issue(client, invoice))
    lines = [build_corrected_line(invoice["currentLines"][0], qty="0")]

    create_issued_correction(client, invoice, lines=lines)

    assert get_invoice(client, invoice)["stockDocumentId"] is None


def test_order_invoice_has_no_stock_issue(client, product):
    order = create_order(client, lines=[build_part_line(product, 1)])

    response = post_stock_issue(client, create_issued_order_invoice(client, order))

    assert read_refusal(response) == (409, "no_parts_to_issue")


def test_invoice_to_receipt_has_no_stock_issue(client, product):
    draft = convert_invoice(client, sell_product(client, product, type="receipt"))

    response = post_stock_issue(client, issue_invoice(client, draft))

    assert read_refusal(response) == (409, "no_parts_to_issue")


def test_labour_offers_no_stock_issue(client):
    assert not sell_product(client, create_product(client, kind="labour"))["canCreateStockIssue"]


def read_returned_parts(client, correction):
    document = get_stock_document(client, correction["stockDocumentId"])
    assert (document["type"], document["status"]) == ("PZ", "draft")
    return [(line["qty"], line["unitCost"]) for line in document["lines"]]


def test_correction_drafts_return_at_issued_cost(client, product):
    invoice = create_delivered_sale(client, product)
    receive_stock(client, product, 5, unit_cost="30.00")

    correction = create_issued_correction(client, invoice)

    assert read_returned_parts(client, correction) == [("1", "20.00")]


def test_second_correction_returns_only_its_own_decrease(client, product):
    invoice = create_delivered_sale(client, product)
    create_issued_correction(client, invoice)
    lines = [build_corrected_line(invoice["currentLines"][0], qty="0")]

    correction = create_issued_correction(client, invoice, lines=lines)

    assert read_returned_parts(client, correction) == [("1", "20.00")]


def test_correction_back_up_deletes_draft_return(client, product):
    invoice = create_delivered_sale(client, product)
    decrease = create_issued_correction(client, invoice)
    lines = [build_corrected_line(invoice["currentLines"][0], qty="2")]

    create_issued_correction(client, invoice, lines=lines)

    assert get_invoice(client, decrease)["stockDocumentId"] is None


def test_correction_of_invoice_to_receipt_returns_parts_of_receipt(client, product):
    receipt = create_delivered_sale(client, product, type="receipt")
    invoice = issue_invoice(client, convert_invoice(client, receipt))

    correction = create_issued_correction(client, invoice)

    assert read_returned_parts(client, correction) == [("1", "20.00")]


@pytest.mark.parametrize("change", [{"unitNet": "90.00"}, {"qty": "3"}])
def test_correction_without_decrease_returns_nothing(client, product, change):
    invoice = create_delivered_sale(client, product)
    lines = [build_corrected_line(invoice["currentLines"][0], **change)]

    assert create_issued_correction(client, invoice, lines=lines)["stockDocumentId"] is None


def test_correction_returns_no_part_that_was_not_issued(client, product):
    correction = create_issued_correction(client, sell_product(client, product))

    assert correction["stockDocumentId"] is None
