from decimal import Decimal

import pytest

from tests.factories.exports import create_ready_export, export_xml
from tests.factories.invoices import (
    build_invoice_line,
    create_issued_correction,
    create_issued_invoice,
)
from tests.factories.ksef import record_ksef_number
from tests.support.xml import parse_xml, read_rows, sum_elements


@pytest.mark.parametrize(
    ("row_name", "amount_name"),
    [("Faktura", "P_15"), ("FakturaWiersz", "P_11"), ("Zamowienie", "WartoscZamowienia")],
)
def test_control_sums_equal_rows(reference_client, row_name, amount_name):
    root = export_xml(reference_client, "JPK_FA")

    assert [Decimal(element.text) for element in root.find(f"{row_name}Ctrl")] == [
        len(root.findall(row_name)),
        sum_elements(root, f"{row_name}/{amount_name}"),
    ]


def test_final_invoice_names_its_advance(reference_client):
    root = export_xml(reference_client, "JPK_FA")

    rows = read_rows(root, "Faktura[NrFaZaliczkowej]", "RodzajFaktury", "NrFaZaliczkowej", "P_15")
    assert rows == [("VAT", "ZAL/1/2027", "237.99")]


def test_only_tax_invoices_issued_in_period_are_listed(owner_client):
    create_issued_invoice(owner_client, issueDate="2027-02-28", saleDate="2027-03-01")
    invoice = create_issued_invoice(owner_client, issueDate="2027-03-01", saleDate="2027-02-28")
    create_issued_invoice(owner_client, type="proforma")
    create_issued_correction(owner_client, create_issued_invoice(owner_client, type="receipt"))

    root = export_xml(owner_client, "JPK_FA")

    assert read_rows(root, "Faktura", "P_2A", "P_6") == [(invoice["number"], "2027-02-28")]


def test_corrected_line_reverses_its_earlier_state(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    root = export_xml(owner_client, "JPK_FA")

    rows = read_rows(root, "FakturaWiersz[P_2B='KOR/1/2027']", "P_8B", "P_9A", "P_11")
    assert rows == [("-2", "100.00", "-200.00"), ("1", "100.00", "100.00")]


def test_gross_priced_line_has_gross_fields(owner_client):
    lines = [build_invoice_line(unitGross="95.00")]
    create_issued_invoice(owner_client, priceMode="gross", lines=lines)

    root = export_xml(owner_client, "JPK_FA")

    rows = read_rows(root, "FakturaWiersz", "P_9A", "P_11", "P_9B", "P_11A")
    assert rows == [(None, None, "95.00", "190.00")]


def test_scope_omits_and_counts_invoices_in_ksef(owner_client):
    record_ksef_number(owner_client, create_issued_invoice(owner_client))
    create_issued_invoice(owner_client)

    options = {"invoiceScope": "without_ksef_number"}
    job = create_ready_export(owner_client, "JPK_FA", options=options)

    root = parse_xml(owner_client.get(job["fileUrl"]).content)
    assert read_rows(root, "Faktura", "P_2A") == [("FV/2/2027",)]
    assert job["omittedCount"] == 1
