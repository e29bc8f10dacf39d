import pytest

from tests.factories.exports import create_ready_export, export_xml
from tests.factories.stock import build_stock_line, create_product, create_stock_document
from tests.support.api import read_json
from tests.support.xml import read_rows, read_texts


@pytest.mark.parametrize(
    ("section", "expected"),
    [
        ("PZ", ("PZ/1/2027", "50.05")),
        ("PW", ("PZ/2/2027", "10.01")),
        ("WZ", ("WZ/1/2027", "7.51")),
        ("RW", ("WZ/2/2027", "2.50")),
        ("MMWY", ("MM/1/2027", "20.02")),
        ("MMWE", ("MM/2/2027", "5.00")),
    ],
)
def test_document_is_in_its_section_at_cost(reference_client, section, expected):
    root = export_xml(reference_client, "JPK_MAG")

    assert read_rows(root, f"{section}/*", f"Numer{section}", f"Wartosc{section}") == [expected]


def test_documents_name_their_counterparty(reference_client):
    root = export_xml(reference_client, "JPK_MAG")

    names = read_texts(root, ".//Dostawca", ".//OdbiorcaWZ", ".//SkadMMWE", ".//DokadMMWY")
    assert names == ("Hurtownia Toner", "Piekarnia Kłos", "Bus 1", "Bus 1")


def test_van_file_holds_only_its_side_of_transfers(reference_client):
    warehouses = read_json(reference_client.get("/warehouses"))["items"]
    van = next(warehouse for warehouse in warehouses if warehouse["isVan"])

    root = export_xml(reference_client, "JPK_MAG", warehouseId=van["id"])

    numbers = root.xpath("//*[starts-with(name(), 'Numer')]")
    assert [(number.tag, number.text) for number in numbers] == [
        ("NumerMMWE", "MM/1/2027"),
        ("NumerMMWY", "MM/2/2027"),
    ]


def test_stocktake_has_counted_quantity_and_difference(reference_client):
    root = export_xml(reference_client, "JPK_MAG")

    assert read_rows(root, "INW/Tabela1/Wiersz", "Ilosc", "Wartosc", "Uwagi") == [
        ("6", "30.03", "INW/1/2027; stan księgowy 7; różnica -1")
    ]


def test_draft_stock_document_is_not_exported(owner_client):
    create_stock_document(owner_client, "WZ", [build_stock_line(create_product(owner_client), 1)])

    assert create_ready_export(owner_client, "JPK_MAG")["documentCount"] == 0
