"""For the same documents, every format has the sales report's net and VAT at each rate."""

from decimal import Decimal

import pytest

from tests.exports.months import create_random_month
from tests.exports.parsers import SALES_READERS, parse_csv, sum_by_rate
from tests.factories.exports import export_file, export_xml
from tests.factories.invoices import build_invoice_line, create_issued_invoice
from tests.support.api import read_json
from tests.support.xml import sum_elements

REGISTER_FORMATS = ["JPK_V7", "csv_generic", "insert_epp", "comarch_optima", "symfonia"]


def get_sales_report(client):
    period = {"dateFrom": "2027-03-01", "dateTo": "2027-03-31"}
    return read_json(client.get("/reports/sales", params=period))


def sum_reported_sales(client):
    rows = get_sales_report(client)["rateTotals"]
    assert rows
    return sum_by_rate((row["vatRate"], row["net"], row["vat"]) for row in rows)


def sum_exported_sales(client, export_format):
    return sum_by_rate(SALES_READERS[export_format](export_file(client, export_format)))


@pytest.mark.parametrize("export_format", REGISTER_FORMATS)
def test_reference_month_agrees_with_sales_report(reference_client, export_format):
    totals = sum_exported_sales(reference_client, export_format)

    assert totals == sum_reported_sales(reference_client)


@pytest.mark.parametrize("seed", range(2))
def test_random_month_agrees_with_sales_report_in_every_format(owner_client, seed):
    create_random_month(owner_client, seed)

    totals = {name: sum_exported_sales(owner_client, name) for name in SALES_READERS}

    assert totals == dict.fromkeys(SALES_READERS, sum_reported_sales(owner_client))


@pytest.mark.parametrize("export_format", SALES_READERS)
def test_exported_vat_is_sum_of_line_vat(owner_client, export_format):
    create_issued_invoice(owner_client, lines=[build_invoice_line(qty="1", unitNet="10.50")] * 3)

    assert sum_exported_sales(owner_client, export_format)["23", "vat"] == Decimal("7.26")


def test_jpk_fa_agrees_with_fa3_files(reference_client):
    totals = sum_exported_sales(reference_client, "JPK_FA")

    assert totals == sum_exported_sales(reference_client, "ksef_zip")


def test_jpk_v7_output_tax_equals_reported_vat(reference_client):
    output_tax = export_xml(reference_client, "JPK_V7").findtext(".//PodatekNalezny")

    assert output_tax == get_sales_report(reference_client)["totals"]["vat"]


def test_deducted_vat_agrees_across_formats(reference_client):
    csv_rows = parse_csv(export_file(reference_client, "csv_generic"))
    optima = export_xml(reference_client, "comarch_optima")

    assert {
        sum_elements(export_xml(reference_client, "JPK_V7"), ".//PodatekNaliczony"),
        sum(Decimal(row["VAT do odliczenia"].replace(",", ".") or 0) for row in csv_rows),
        sum_elements(optima, ".//POZYCJA[ODLICZENIA_VAT='tak']/VAT"),
    } == {Decimal("55.20")}
