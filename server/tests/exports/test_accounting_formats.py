from codecs import BOM_UTF8
from decimal import Decimal

from tests.exports.months import BUYER_NIP, SUPPLIER_NIP, create_purchase, create_receipt_invoice
from tests.exports.parsers import parse_csv, parse_epp_documents, parse_epp_sections, parse_symfonia
from tests.factories.customers import create_customer
from tests.factories.exports import create_ready_export, export_file, export_xml
from tests.factories.invoices import (
    convert_invoice,
    create_issued_correction,
    create_issued_invoice,
    issue_invoice,
)
from tests.factories.payments import create_payable
from tests.support.api import read_json
from tests.support.xml import read_rows, read_texts


def read_csv_columns(client, *column_names):
    rows = parse_csv(export_file(client, "csv_generic"))
    return [tuple(row[name] for name in column_names) for row in rows]


def test_csv_has_bom_and_semicolons(owner_client):
    assert export_file(owner_client, "csv_generic").startswith(BOM_UTF8 + b"Rejestr;Dokument;")


def test_csv_correction_has_negative_numbers_with_decimal_commas(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    assert read_csv_columns(owner_client, "Dokument", "Dokument korygowany", "Brutto") == [
        ("faktura", "", "246,00"),
        ("korekta faktury", "FV/1/2027", "-123,00"),
    ]


def test_csv_cost_without_vat_amounts_deducts_nothing(owner_client):
    create_payable(owner_client)

    rows = read_csv_columns(owner_client, "Rejestr", "Brutto", "VAT do odliczenia")

    assert rows == [("zakup", "123,00", "0,00")]


def test_cancelled_payable_is_omitted(owner_client):
    payable = create_purchase(owner_client)

    read_json(
        owner_client.patch(f"/payables/{payable['id']}", json={"gross": "0", "vatAmounts": []})
    )

    assert read_csv_columns(owner_client, "Numer") == []


def test_invoice_to_receipt_is_omitted_and_counted(owner_client):
    create_receipt_invoice(owner_client)

    assert read_csv_columns(owner_client, "Dokument") == [("paragon",)]
    assert create_ready_export(owner_client)["omittedCount"] == 1


def test_invoiced_anonymous_receipt_keeps_retail_counterparty(owner_client):
    receipt = create_issued_invoice(owner_client, type="receipt", customerId=None)
    draft = convert_invoice(owner_client, receipt, customerId=create_customer(owner_client)["id"])
    issue_invoice(owner_client, draft)

    root = export_xml(owner_client, "comarch_optima")

    assert read_texts(root, ".//AKRONIM", ".//PODMIOT") == ("DETAL", "DETAL")


def test_epp_records_have_specified_field_counts(reference_client):
    sections = parse_epp_sections(export_file(reference_client, "insert_epp"))

    assert {(label, len(record)) for label, records in sections for record in records} == {
        ("[INFO]", 24),
        ("[NAGLOWEK]", 62),
        ("[ZAWARTOSC]", 5),
        ("[NAGLOWEK]", 1),
        ("[ZAWARTOSC]", 30),
    }


def test_epp_correction_refers_to_original(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    _, (header, vat_rows) = parse_epp_documents(export_file(owner_client, "insert_epp"))

    assert [header[number] for number in (7, 8, 9)] == [
        "KFS KOR/1/2027",
        "FV/1/2027",
        "20270320000000",
    ]
    assert vat_rows == [["23", "23.0000", "-100.0000", "-23.0000", "-123.0000"]]


def test_epp_remarks_hold_data_that_has_no_field(owner_client):
    create_purchase(owner_client, docNumber="FA/0000012345/03/2027/WAW", deductionPct="50")

    ((header, _),) = parse_epp_documents(export_file(owner_client, "insert_epp"))

    assert header[49] == "VAT do odliczenia: 11.50; Pełny numer: FA/0000012345/03/2027/WAW"


def test_epp_lists_each_counterparty_once(reference_client):
    content = export_file(reference_client, "insert_epp")

    _, counterparties = parse_epp_sections(content)[-1]
    used_codes = {header[12] for header, _ in parse_epp_documents(content)}
    assert sorted(record[1] for record in counterparties) == sorted(used_codes)


def test_optima_decreasing_correction_reverses_payment(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    root = export_xml(owner_client, "comarch_optima")

    rows = read_rows(root, ".//PLATNOSC", "KWOTA_PLAT", "KIERUNEK")
    assert rows == [("246.00", "przychód"), ("123.00", "rozchód")]


def test_optima_splits_partial_deduction(owner_client):
    create_purchase(owner_client, deductionPct="40")

    root = export_xml(owner_client, "comarch_optima")

    rows = read_rows(root, ".//POZYCJA", "ODLICZENIA_VAT", "NETTO", "VAT")
    assert rows == [("tak", "40.00", "9.20"), ("nie", "60.00", "13.80")]


def test_optima_sections_name_target_database(owner_client):
    root = export_xml(owner_client, "comarch_optima", options={"targetDatabaseId": "KS1"})

    assert read_rows(root, "*", "BAZA_DOC_ID") == [("KS1",)] * 3


def test_symfonia_postings_balance_on_each_document(reference_client):
    documents = parse_symfonia(export_file(reference_client, "symfonia"))["dokument"]

    signs = {"WN": 1, "MA": -1}
    assert {
        sum(signs[posting["strona"]] * Decimal(posting["kwota"]) for posting in document["zapis"])
        for document in documents
    } == {0}


def test_symfonia_posts_undeducted_vat_to_cost_account(owner_client):
    create_purchase(owner_client, deductionPct="50")

    content = export_file(owner_client, "symfonia", options={"costAccount": "401"})

    postings = parse_symfonia(content)["dokument"][0]["zapis"]
    assert [(item["strona"], item["kwota"], item.get("Konto")) for item in postings] == [
        ("WN", "111.50", "401"),
        ("MA", "123.00", None),
        ("WN", "11.50", None),
    ]


def test_symfonia_lists_counterparties_that_have_nip(reference_client):
    counterparties = parse_symfonia(export_file(reference_client, "symfonia"))["Kontrahent"]

    assert [counterparty["id"] for counterparty in counterparties] == [BUYER_NIP, SUPPLIER_NIP]
