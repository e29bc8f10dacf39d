"""One order from advance to refund. The expected amounts do not come from the server's code.

| Document                        | Date        | 23%            | 8%           |
|---------------------------------|-------------|----------------|--------------|
| order: 3 x 83.33 and 1 x 45.45  |             | 249.99 + 57.50 | 45.45 + 3.64 |
| advance of 100.00, paid         | 26 February | 70.11 + 16.12  | 12.75 + 1.02 |
| final invoice, paid with 260.00 | 3 March     | 179.88 + 41.38 | 32.70 + 2.62 |
| correction from 3 to 2          | 10 March    | -83.33 - 19.17 |              |
"""

import pytest

from tests.exports.parsers import SALES_READERS, sum_by_rate
from tests.factories.exports import FEBRUARY, MARCH, export_file
from tests.factories.invoices import (
    build_corrected_line,
    create_issued_advance,
    create_issued_correction,
    create_issued_order_invoice,
)
from tests.factories.ksef import record_ksef_number
from tests.factories.orders import build_order_line, create_order
from tests.factories.payments import create_payment
from tests.factories.printing import read_pdf_text
from tests.factories.reports import get_report, read_columns
from tests.factories.workspaces import complete_company_details, register_workspace
from tests.support.api import read_items, read_json

FEBRUARY_SALES = [("23", "70.11", "16.12"), ("8", "12.75", "1.02")]
MARCH_SALES = [("23", "96.55", "22.21"), ("8", "32.70", "2.62")]


@pytest.fixture(scope="module")
def client(anonymous_client, march_clock):
    client = register_workspace(anonymous_client)
    complete_company_details(client)
    lines = [
        build_order_line(qty="3", unitNet="83.33"),
        build_order_line(qty="1", unitNet="45.45", vatRate="8"),
    ]
    order = create_order(client, lines=lines)
    advance = create_issued_advance(client, order, "100.00", issueDate="2027-02-26")
    final_invoice = create_issued_order_invoice(client, order, issueDate="2027-03-03")
    for invoice, amount in [(advance, "100.00"), (final_invoice, "260.00")]:
        record_ksef_number(client, invoice)
        create_payment(client, invoice, amount)
    changes = [build_corrected_line(final_invoice["currentLines"][0], qty="2")]
    create_issued_correction(client, final_invoice, lines=changes, issueDate="2027-03-10")
    return client


@pytest.mark.parametrize(("period", "expected"), [(FEBRUARY, FEBRUARY_SALES), (MARCH, MARCH_SALES)])
def test_sales_report_has_amounts_of_month(client, period, expected):
    report = get_report(client, "sales", period["periodFrom"], period["periodTo"])

    assert read_columns(report["rateTotals"], "vatRate", "net", "vat") == expected


@pytest.mark.parametrize("export_format", SALES_READERS)
def test_march_export_leaves_out_advance(client, export_format):
    sales = SALES_READERS[export_format](export_file(client, export_format, **MARCH))

    assert sum_by_rate(sales) == sum_by_rate(MARCH_SALES)


def test_february_jpk_v7_holds_advance(client):
    sales = SALES_READERS["JPK_V7"](export_file(client, "JPK_V7", **FEBRUARY))

    assert sum_by_rate(sales) == sum_by_rate(FEBRUARY_SALES)


def test_receivables_hold_only_amount_to_refund(client):
    totals = read_json(client.get("/receivables"))["totals"]

    assert (totals["outstandingTotal"], totals["refundTotal"]) == ("0.00", "105.92")


def test_final_invoice_prints_amount_to_refund(client):
    [invoice_id] = read_items(client.get("/invoices?type=invoice"), "id")

    text = read_pdf_text(client.get(f"/invoices/{invoice_id}/pdf").content)

    assert "Do zwrotu 105,92 zł" in text
