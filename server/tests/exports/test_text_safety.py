"""A name stays one text value in every format."""

import pytest

from tests.exports.months import SUPPLIER_NIP, create_purchase
from tests.exports.parsers import parse_csv, parse_epp_documents, parse_symfonia, parse_zip
from tests.factories.customers import create_customer
from tests.factories.exports import create_ready_export, export_file, export_xml
from tests.factories.invoices import build_invoice_line, create_issued_invoice
from tests.factories.stock import create_product, create_supplier, create_van, receive_stock
from tests.support.xml import parse_xml, read_texts

HOSTILE_NAME = "=Żółć & <b>\"Gęś\";'1',\r\n}\r\n[NAGLOWEK] ]]> 😀{"
ONE_LINE_NAME = "=Żółć & <b>\"Gęś\";'1', } [NAGLOWEK] ]]> 😀{"


@pytest.fixture(autouse=True)
def hostile_documents(owner_client):
    customer = create_customer(owner_client, name=HOSTILE_NAME)
    create_issued_invoice(owner_client, customer, lines=[build_invoice_line(name=HOSTILE_NAME)])
    supplier = create_supplier(owner_client, name=HOSTILE_NAME, nip=SUPPLIER_NIP)
    create_purchase(owner_client, supplier)
    product = create_product(owner_client, name=HOSTILE_NAME)
    receive_stock(owner_client, product, 1, supplierId=supplier["id"])


@pytest.mark.parametrize(
    ("export_format", "paths"),
    [
        ("JPK_FA", [".//P_3A", ".//P_7"]),
        ("JPK_V7", [".//NazwaKontrahenta", ".//NazwaDostawcy"]),
        ("JPK_MAG", [".//Dostawca", ".//NazwaTowaruPZ"]),
        ("comarch_optima", [".//ADRES/NAZWA1", ".//REJESTR_ZAKUPU_VAT/NAZWA1"]),
    ],
)
def test_xml_keeps_name_as_text(owner_client, export_format, paths):
    assert set(read_texts(export_xml(owner_client, export_format), *paths)) == {ONE_LINE_NAME}


def test_fa3_keeps_name_as_text(owner_client):
    (content,) = parse_zip(export_file(owner_client, "ksef_zip")).values()

    assert set(read_texts(parse_xml(content), "Podmiot2//Nazwa", ".//P_7")) == {ONE_LINE_NAME}


def test_csv_neutralizes_formula(owner_client):
    rows = parse_csv(export_file(owner_client, "csv_generic"))

    assert [row["Kontrahent"] for row in rows] == [f"'{HOSTILE_NAME}"] * 2


def test_epp_keeps_name_in_one_field(owner_client):
    documents = parse_epp_documents(export_file(owner_client, "insert_epp"))

    expected = (62, ONE_LINE_NAME.replace("😀", "?"))
    assert [(len(header), header[14]) for header, _ in documents] == [expected] * 2


def test_symfonia_name_opens_and_closes_no_block(owner_client):
    sale, _ = parse_symfonia(export_file(owner_client, "symfonia"))["dokument"]

    assert sale["Dane nabywcy"][0]["khnazwa"] == "=Żółć & <b>\"Gęś\";'1', ) [NAGLOWEK] ]]> ?("


def test_file_name_has_only_safe_characters(owner_client):
    van = create_van(owner_client, name='../Bus "Żuk"\r\n😀')

    job = create_ready_export(owner_client, "JPK_MAG", warehouseId=van["id"])

    assert job["fileName"] == "JPK-MAG-Bus-Zuk_2027-03-01_2027-03-31.xml"
