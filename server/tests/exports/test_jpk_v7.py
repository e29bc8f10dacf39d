import pytest

from tests.exports.months import (
    BUYER_NIP,
    create_purchase,
    create_receipt_invoice,
    create_reference_receipts,
)
from tests.factories.customers import create_customer
from tests.factories.exports import FEBRUARY, create_ready_export, export_xml, request_export
from tests.factories.invoices import (
    build_invoice_line,
    create_issued_correction,
    create_issued_invoice,
)
from tests.factories.ksef import record_ksef_number
from tests.factories.payments import build_vat_amount
from tests.factories.stock import create_product
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_refusal
from tests.support.xml import read_rows, read_texts

SALES_ROW = "Ewidencja/SprzedazWiersz"
PURCHASE_ROW = "Ewidencja/ZakupWiersz"


def read_declaration(root):
    """Return the declaration's fields that are not zero."""
    fields = root.find("Deklaracja/PozycjeSzczegolowe")
    return {field.tag: int(field.text) for field in fields if field.text != "0"}


def test_declaration_totals_add_rounded_fields(owner_client):
    lines = [
        build_invoice_line(qty="1", unitNet="50.50"),
        build_invoice_line(qty="1", unitNet="10.00", vatRate="5"),
        build_invoice_line(qty="1", unitNet="2.50", vatRate="zw"),
    ]
    create_issued_invoice(owner_client, lines=lines)

    assert read_declaration(export_xml(owner_client, "JPK_V7")) == {
        "P_10": 3,
        "P_15": 10,
        "P_16": 1,
        "P_19": 51,
        "P_20": 12,
        "P_37": 64,
        "P_38": 13,
        "P_51": 13,
    }


def test_input_tax_above_output_tax_is_carried_forward(owner_client):
    create_purchase(owner_client, isFixedAsset=True)
    create_purchase(owner_client, deductionPct="50")

    root = export_xml(owner_client, "JPK_V7", options={"carriedForwardVat": "100"})

    assert read_declaration(root) == {
        "P_39": 100,
        "P_40": 100,
        "P_41": 23,
        "P_42": 50,
        "P_43": 12,
        "P_48": 135,
        "P_53": 135,
        "P_62": 135,
    }


def test_previous_surplus_requires_carried_forward_vat(owner_client):
    create_purchase(owner_client, issueDate="2027-02-10")
    create_ready_export(owner_client, "JPK_V7", **FEBRUARY)

    response = request_export(owner_client, "JPK_V7")

    assert read_refusal(response) == (409, "carried_forward_vat_required")
    assert response.json()["details"] == {"previousSurplus": "23.00"}


@pytest.mark.parametrize(("carried_forward_vat", "expected_tax"), [("23.00", 23), ("0", 46)])
def test_carried_forward_vat_reduces_tax(owner_client, carried_forward_vat, expected_tax):
    create_purchase(owner_client, issueDate="2027-02-10")
    create_ready_export(owner_client, "JPK_V7", **FEBRUARY)
    create_issued_invoice(owner_client)

    root = export_xml(owner_client, "JPK_V7", options={"carriedForwardVat": carried_forward_vat})

    assert read_declaration(root)["P_51"] == expected_tax


def test_invoice_belongs_to_month_of_sale(owner_client):
    create_issued_invoice(owner_client, saleDate="2027-02-28")

    february = export_xml(owner_client, "JPK_V7", **FEBRUARY)

    rows = read_rows(february, SALES_ROW, "DataWystawienia", "DataSprzedazy")
    assert rows == [("2027-03-20", "2027-02-28")]
    assert export_xml(owner_client, "JPK_V7").findall(SALES_ROW) == []


def test_decreasing_correction_belongs_to_month_of_issue(owner_client):
    invoice = create_issued_invoice(owner_client, issueDate="2027-02-10")
    create_issued_correction(owner_client, invoice)

    root = export_xml(owner_client, "JPK_V7")

    assert read_rows(root, SALES_ROW, "K_19", "K_20") == [("-100.00", "-23.00")]


def test_each_sales_row_has_one_ksef_marker(owner_client):
    business = create_customer(owner_client, nip=BUYER_NIP)
    ksef_number = record_ksef_number(owner_client, create_issued_invoice(owner_client, business))
    create_issued_invoice(owner_client, business)
    create_issued_invoice(owner_client)

    root = export_xml(owner_client, "JPK_V7")

    assert read_rows(root, SALES_ROW, "NrKontrahenta", "NrKSeF", "DI", "BFK") == [
        (BUYER_NIP, ksef_number, None, None),
        (BUYER_NIP, None, "1", None),
        ("BRAK", None, None, "1"),
    ]


def test_job_counts_business_invoices_without_ksef_number(owner_client):
    create_issued_invoice(owner_client, create_customer(owner_client, nip=BUYER_NIP))
    create_issued_invoice(owner_client)

    assert create_ready_export(owner_client, "JPK_V7")["missingKsefNumberCount"] == 1


@pytest.mark.parametrize(("has_cash_register", "expected_type"), [(True, "RO"), (False, "WEW")])
def test_receipts_are_summed(owner_client, has_cash_register, expected_type):
    complete_company_details(owner_client, hasCashRegister=has_cash_register)
    create_reference_receipts(owner_client)

    root = export_xml(owner_client, "JPK_V7")

    assert read_rows(root, SALES_ROW, "TypDokumentu", "DI", "K_19", "K_20") == [
        (expected_type, "1", "400.00", "92.00"),
        ("WEW", "1", "-100.00", "-23.00"),
    ]


def test_invoice_to_receipt_is_listed_but_not_summed(owner_client):
    create_receipt_invoice(owner_client)

    root = export_xml(owner_client, "JPK_V7")

    assert read_rows(root, SALES_ROW, "TypDokumentu", "K_20") == [("FP", "46.00"), ("WEW", "46.00")]
    assert (root.findtext(".//PodatekNalezny"), read_declaration(root)["P_38"]) == ("46.00", 46)


def test_sales_row_has_gtu_codes_of_its_products(owner_client):
    products = [create_product(owner_client, gtuCode=code) for code in ("07", "06", "07")]
    lines = [build_invoice_line(productId=product["id"]) for product in products]
    create_issued_invoice(owner_client, lines=lines)
    create_issued_invoice(owner_client)

    elements = export_xml(owner_client, "JPK_V7").xpath("//*[starts-with(name(), 'GTU')]")

    assert [element.tag for element in elements] == ["GTU_06", "GTU_07"]


def test_purchase_rows_hold_deductible_amounts(reference_client):
    root = export_xml(reference_client, "JPK_V7")

    assert read_rows(root, PURCHASE_ROW, "BFK", "K_40", "K_41", "K_42", "K_43") == [
        (None, None, None, "100.00", "23.00"),
        ("1", None, None, "50.00", "11.50"),
        ("1", "100.00", "23.00", None, None),
        ("1", None, None, "-10.00", "-2.30"),
    ]


@pytest.mark.parametrize("vat_rate", ["zw", "0"])
def test_purchase_net_excludes_rate_without_vat(owner_client, vat_rate):
    vat_amounts = [build_vat_amount(), build_vat_amount("1500.00", "0.00", vat_rate)]
    create_purchase(owner_client, gross="1623.00", vatAmounts=vat_amounts)

    root = export_xml(owner_client, "JPK_V7")

    assert read_texts(root, ".//K_42", ".//P_42") == ("100.00", "100")


def test_purchase_belongs_to_month_of_receipt(owner_client):
    create_purchase(owner_client, issueDate="2027-02-27", receivedDate="2027-03-02")

    rows = read_rows(export_xml(owner_client, "JPK_V7"), PURCHASE_ROW, "DataZakupu", "DataWplywu")

    assert rows == [("2027-02-27", "2027-03-02")]


def test_second_month_of_quarter_has_no_declaration(owner_client):
    complete_company_details(owner_client, vatFiling="quarterly")

    assert export_xml(owner_client, "JPK_V7", **FEBRUARY).find("Deklaracja") is None


def test_third_month_declares_quarter_and_lists_month(owner_client):
    complete_company_details(owner_client, vatFiling="quarterly")
    for issue_date in ("2026-12-31", "2027-01-01", "2027-03-01"):
        create_issued_invoice(owner_client, issueDate=issue_date)

    root = export_xml(owner_client, "JPK_V7")

    assert read_texts(root, ".//Kwartal", ".//P_38", ".//PodatekNalezny") == ("1", "92", "46.00")


def test_replacement_has_filing_purpose_2(owner_client):
    root = export_xml(owner_client, "JPK_V7", options={"isReplacement": True})

    assert root.findtext("Naglowek/CelZlozenia") == "2"
