from tests.factories.invoices import create_delivered_sale, create_issued_invoice, return_sold_part
from tests.factories.orders import change_order_status, create_order
from tests.factories.payments import build_vat_amount, create_payable
from tests.factories.reports import create_closed_order, get_report, read_columns, read_series
from tests.factories.stock import (
    build_part_line,
    build_stock_line,
    create_product,
    create_stock_document,
    create_van,
    issue_stock,
    post_stock_document,
    receive_stock,
)
from tests.support.api import read_json


def get_cost_rows(client):
    return read_columns(get_report(client, "costs")["rows"], "kind", "category", "totalCost")


def test_payable_costs_include_vat_that_is_not_deducted(owner_client):
    vat_amounts = [build_vat_amount()]
    create_payable(owner_client, category="Czynsz", vatAmounts=vat_amounts)
    create_payable(owner_client, category="Paliwo", vatAmounts=vat_amounts, deductionPct="50")
    create_payable(owner_client, category="paliwo")

    assert get_cost_rows(owner_client) == [
        ("payables", "Paliwo", "234.50"),
        ("payables", "Czynsz", "100.00"),
    ]


def test_purchased_parts_count_once_when_issued(owner_client):
    product = create_product(owner_client)
    create_payable(owner_client, stockDocumentId=receive_stock(owner_client, product, 5)["id"])
    van = create_van(owner_client)
    transfer = create_stock_document(
        owner_client, "MM", [build_stock_line(product, 3)], targetWarehouseId=van["id"]
    )
    post_stock_document(owner_client, transfer)

    issue_stock(owner_client, product, 2, van)

    assert get_cost_rows(owner_client) == [("parts", None, "40.00")]


def test_returned_parts_reduce_costs(owner_client):
    product = create_product(owner_client)
    receive_stock(owner_client, product, 5)
    issue_stock(owner_client, product, 1)
    order = create_order(owner_client, lines=[build_part_line(product, 2)])
    change_order_status(owner_client, order, "in_progress", "done", "cancelled")
    [goods_return] = read_json(owner_client.get("/stock-docs?status=draft"))["items"]

    post_stock_document(owner_client, goods_return)

    assert get_cost_rows(owner_client) == [("parts", None, "20.00")]


def test_part_returned_from_sale_and_issued_again_counts_once(owner_client):
    product = create_product(owner_client)
    return_sold_part(owner_client, create_delivered_sale(owner_client, product))

    issue_stock(owner_client, product, 1)

    assert get_cost_rows(owner_client) == [("parts", None, "40.00")]


def test_service_result_is_sales_minus_costs_and_commissions(owner_client, technician_client):
    product = create_product(owner_client)
    receive_stock(owner_client, product, 5)
    create_closed_order(technician_client, "150.00", build_part_line(product, 1))
    create_issued_invoice(owner_client)
    create_payable(owner_client, issueDate="2026-12-20")
    create_payable(owner_client, issueDate="2026-11-20", gross="42.00")

    report = get_report(owner_client, "service-result", "2026-12-01", "2027-01-31")

    assert report["totals"] == {
        "salesNet": "200.00",
        "partsCost": "20.00",
        "payablesCost": "123.00",
        "totalCost": "143.00",
        "commissionAmount": "15.00",
        "result": "42.00",
    }
    assert read_series(report) == ["-123.00", "165.00"]
    assert read_columns([report["headline"]], "previousValue", "changePct") == [("-42.00", "200")]
