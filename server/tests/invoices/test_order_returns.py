"""Parts that come back after the handover."""

import pytest

from serwo.core.clock import get_today
from tests.factories.exports import export_xml
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_order_invoice,
    issue_invoice,
)
from tests.factories.orders import change_order_status, create_order, get_line_path
from tests.factories.reports import close_order, get_report
from tests.factories.stock import (
    build_part_line,
    create_stocked_product,
    create_van,
    get_stock_document,
    get_stock_qty,
    post_stock_document,
    receive_stock,
)
from tests.support.api import read_items, read_json
from tests.support.xml import read_rows


@pytest.fixture
def product(client):
    """A part with 2 in stock at 20.00."""
    return create_stocked_product(client, 2)


@pytest.fixture
def order(client, product):
    return create_order(client, lines=[build_part_line(product, 2)])


@pytest.fixture
def invoice(client, order):
    return create_issued_order_invoice(client, close_order(client, order))


def correct_qty(client, invoice, qty):
    lines = [build_corrected_line(invoice["currentLines"][0], qty=str(qty))]
    return create_issued_correction(client, invoice, lines=lines)


def post_return(client, correction):
    return post_stock_document(client, {"id": correction["stockDocumentId"]})


def list_draft_returns(client):
    response = client.get("/stock-docs", params={"type": "PZ", "status": "draft"})
    return [
        (line["qty"], line["unitCost"])
        for document_id in read_items(response, "id")
        for line in get_stock_document(client, document_id)["lines"]
    ]


def get_parts_cost(client):
    return get_report(client, "costs")["totals"]["partsCost"]


def test_decrease_drafts_return_at_issued_cost(client, product, invoice):
    receive_stock(client, product, 5, unit_cost="30.00")

    correct_qty(client, invoice, 1)

    assert list_draft_returns(client) == [("1", "20.00")]


def test_return_goes_to_issuing_warehouse(client, technician_client):
    van = create_van(client, technician_client)
    lines = [build_part_line(create_stocked_product(client, 1, van), 1)]
    order = create_order(client, technicianId=technician_client.user["id"], lines=lines)
    invoice = create_issued_order_invoice(client, close_order(client, order))

    correction = correct_qty(client, invoice, 0)

    assert get_stock_document(client, correction["stockDocumentId"])["warehouseId"] == van["id"]


def test_returned_part_that_is_used_again_is_costed_once(client, product, invoice):
    post_return(client, correct_qty(client, invoice, 0))

    close_order(client, create_order(client, lines=[build_part_line(product, 1)]))

    assert get_parts_cost(client) == "20.00"


def test_jpk_mag_lists_return_at_issued_cost(client, invoice):
    document = post_return(client, correct_qty(client, invoice, 1))

    root = export_xml(client, "JPK_MAG", periodFrom=str(get_today()), periodTo=str(get_today()))

    assert root.findtext(".//WartoscWZ") == "40.00"
    assert read_rows(root, "PW/*", "NumerPW", "WartoscPW")[-1] == (document["number"], "20.00")


def test_order_does_not_issue_returned_part_again(client, product, order, invoice):
    post_return(client, correct_qty(client, invoice, 0))

    read_json(client.post(f"/orders/{order['id']}/stock-issue"))

    assert get_stock_qty(client, product) == "2"


def test_new_invoice_of_order_deletes_draft_return(client, order, invoice):
    assert correct_qty(client, invoice, 0)["stockDocumentId"]

    create_issued_order_invoice(client, order)

    assert list_draft_returns(client) == []


def test_increase_reduces_draft_return(client, invoice):
    correct_qty(client, invoice, 0)

    correct_qty(client, invoice, 1)

    assert list_draft_returns(client) == [("1", "20.00")]


def test_posted_return_is_not_drafted_again(client, invoice):
    post_return(client, correct_qty(client, invoice, 1))
    correct_qty(client, invoice, 2)

    correct_qty(client, invoice, 0)

    assert list_draft_returns(client) == [("1", "20.00")]


def test_decrease_to_ordered_quantity_returns_nothing(client, invoice):
    correct_qty(client, invoice, 3)

    correct_qty(client, invoice, 2)

    assert list_draft_returns(client) == []


def test_part_moved_to_new_line_is_not_returned(client, product, invoice):
    removed_line = build_corrected_line(invoice["currentLines"][0], qty="0")
    added_line = build_invoice_line(productId=product["id"])

    create_issued_correction(client, invoice, lines=[removed_line, added_line])

    assert list_draft_returns(client) == []


def test_decrease_before_handover_returns_nothing(client, order):
    change_order_status(client, order, "in_progress", "done")

    correct_qty(client, create_issued_order_invoice(client, order), 0)

    assert list_draft_returns(client) == []


def test_return_leaves_out_surplus_that_order_returns(client, order):
    read_json(client.post(f"/orders/{order['id']}/stock-issue"))
    read_json(client.patch(get_line_path(order), json={"qty": "1"}))
    invoice = create_issued_order_invoice(client, close_order(client, order))

    correct_qty(client, invoice, 0)

    assert list_draft_returns(client) == [("1", "20.00"), ("1", "20.00")]


def test_return_offsets_pending_issue(client, product):
    order = close_order(client, create_order(client, lines=[build_part_line(product, 3)]))
    post_return(client, correct_qty(client, create_issued_order_invoice(client, order), 0))

    post_stock_document(client, {"id": order["pendingStockIssue"]["documentId"]})

    assert (get_stock_qty(client, product), get_parts_cost(client)) == ("2", "0.00")


def test_order_lines_on_advance_are_not_counted_as_sold(client, order):
    create_issued_advance(client, order, "10.00")
    invoice = create_issued_order_invoice(client, close_order(client, order))

    correct_qty(client, invoice, 1)

    assert list_draft_returns(client) == [("1", "20.00")]


def test_correction_of_invoice_to_receipt_drafts_return(client, order):
    receipt = create_issued_order_invoice(client, close_order(client, order), type="receipt")
    invoice = issue_invoice(client, convert_invoice(client, receipt))

    correct_qty(client, invoice, 1)

    assert list_draft_returns(client) == [("1", "20.00")]
