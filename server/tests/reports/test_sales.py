from serwo.reports import files, sales
from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    issue_invoice,
)
from tests.factories.orders import build_order_line, create_order
from tests.factories.payments import create_payment
from tests.factories.reports import get_report, read_columns, read_series, request_report
from tests.support.api import read_json


def get_sales_amounts(client):
    totals = get_report(client, "sales")["totals"]
    return totals["net"], totals["vat"], totals["gross"]


def test_correction_is_netted(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    assert get_sales_amounts(owner_client) == ("100.00", "23.00", "123.00")


def test_draft_and_proforma_are_left_out(owner_client):
    create_invoice(owner_client)
    create_issued_invoice(owner_client, type="proforma")

    assert get_sales_amounts(owner_client) == ("0.00", "0.00", "0.00")


def test_advance_and_final_invoice_count_order_once(owner_client):
    order = create_order(owner_client, lines=[build_order_line()])
    create_issued_advance(owner_client, order, "95.00")
    create_issued_order_invoice(owner_client, order)

    assert get_sales_amounts(owner_client) == ("200.00", "46.00", "246.00")


def test_receipt_and_its_invoice_count_once(owner_client):
    receipt = create_issued_invoice(owner_client, type="receipt")
    issue_invoice(owner_client, convert_invoice(owner_client, receipt))

    assert get_sales_amounts(owner_client) == ("200.00", "46.00", "246.00")


def test_invoice_moves_anonymous_receipt_to_turnover_of_its_buyer(owner_client):
    lines = [build_invoice_line(qty="3")]
    receipt = create_issued_invoice(owner_client, type="receipt", customerId=None, lines=lines)
    returned_lines = [build_corrected_line(receipt["currentLines"][0], qty="2")]
    create_issued_correction(owner_client, receipt, lines=returned_lines)
    draft = convert_invoice(owner_client, receipt, customerId=create_customer(owner_client)["id"])

    create_issued_correction(owner_client, issue_invoice(owner_client, draft))

    rows = get_report(owner_client, "customer-turnover")["rows"]
    assert read_columns(rows, "customerName", "net") == [("Piekarnia Kłos", "100.00")]


def test_rate_totals_sum_stored_line_vat(owner_client):
    lines = [build_invoice_line(vatRate="zw"), *[build_invoice_line(qty="1", unitNet="10.50")] * 3]
    create_issued_invoice(owner_client, lines=lines)

    rate_totals = get_report(owner_client, "sales")["rateTotals"]

    assert read_columns(rate_totals, "vatRate", "net", "vat") == [
        ("23", "31.50", "7.26"),
        ("zw", "200.00", "0.00"),
    ]


def test_series_and_headline_follow_sale_date(owner_client):
    previous_dates = ["2026-07-01", "2026-09-30"]
    current_dates = ["2026-10-01", "2026-12-01", "2026-12-31"]
    for sale_date in ["2026-06-30", *previous_dates, *current_dates, "2027-01-01"]:
        create_issued_invoice(owner_client, saleDate=sale_date)

    report = get_report(owner_client, "sales", "2026-10-01", "2026-12-31")

    assert read_series(report) == ["200.00", "0.00", "400.00"]
    assert report["headline"] == {
        "value": "600.00",
        "previousValue": "400.00",
        "changePct": "50",
        "previousDateFrom": "2026-07-01",
        "previousDateTo": "2026-09-30",
    }


def test_turnover_lists_largest_customers_with_totals_of_all(owner_client):
    create_issued_invoice(owner_client, type="receipt", customerId=None)
    for name, qty in [("Apteka", "1"), ("Hotel", "6"), ("Studio", "1")]:
        customer = create_customer(owner_client, name=name)
        create_issued_invoice(owner_client, customer, lines=[build_invoice_line(qty=qty)])

    report = get_report(owner_client, "customer-turnover", limit=2)

    assert read_columns(report["rows"], "customerName", "net", "sharePct") == [
        ("Hotel", "600.00", "60"),
        (None, "200.00", "20"),
    ]
    assert read_columns([report["remainder"], report["totals"]], "documentCount", "net") == [
        (2, "200.00"),
        (4, "1000.00"),
    ]


def test_printout_sums_smallest_customers_and_csv_lists_all(owner_client, monkeypatch):
    monkeypatch.setattr(files, "MAX_PRINTED_CUSTOMERS", 1)
    for _ in range(3):
        create_issued_invoice(owner_client)

    table = get_report(owner_client, "customer-turnover/print-document")["blocks"][1]
    csv_text = request_report(owner_client, "customer-turnover/csv").text

    assert table["rows"][1]["cells"][:3] == ["Pozostali klienci", "2", "400,00"]
    assert csv_text.count("Piekarnia Kłos") == 3


def test_invoice_issued_during_report_is_in_none_of_its_parts(owner_client, monkeypatch):
    sum_sales_by_rate = sales.sum_sales_by_rate

    def issue_before_summing(session, period):
        create_issued_invoice(owner_client)
        return sum_sales_by_rate(session, period)

    monkeypatch.setattr(sales, "sum_sales_by_rate", issue_before_summing)

    report = get_report(owner_client, "sales")

    assert (report["totals"]["net"], report["rateTotals"]) == ("0.00", [])


def test_customer_financials_cover_one_customer(office_client):
    customer = create_customer(office_client)
    create_issued_invoice(office_client)
    create_issued_invoice(office_client, customer, saleDate="2026-01-16")
    old_dates = {"saleDate": "2026-01-15", "dueDate": "2026-02-01"}
    create_payment(office_client, create_issued_invoice(office_client, customer, **old_dates), "46")

    financials = read_json(office_client.get(f"/customers/{customer['id']}/financials"))

    assert (financials["outstandingTotal"], financials["overdueTotal"]) == ("446.00", "200.00")
    assert financials["trailingYearNet"] == "200.00"


def test_customer_financials_are_restricted(owner_client, technician_client, other_company_client):
    path = f"/customers/{create_customer(owner_client)['id']}/financials"

    assert technician_client.get(path).status_code == 403
    assert other_company_client.get(path).status_code == 404
