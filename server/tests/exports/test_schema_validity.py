import pytest
from lxml import etree

from serwo.exports.company_checks import TAX_OFFICE_CODES
from tests.exports.months import SOLE_TRADER_FIELDS, create_purchase, create_random_month
from tests.exports.parsers import parse_zip
from tests.factories.customers import create_customer
from tests.factories.exports import FEBRUARY, export_file
from tests.factories.invoices import (
    build_invoice_line,
    create_delivered_sale,
    create_issued_invoice,
    return_sold_part,
)
from tests.factories.stock import create_product, create_supplier, receive_stock
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_items
from tests.support.tax_schemas import find_schema_errors, find_schema_path, requires_tax_schemas

pytestmark = requires_tax_schemas


def find_export_errors(client):
    """Return the schema errors of all the JPK and FA(3) files of March."""
    files = [export_file(client, "JPK_FA"), export_file(client, "JPK_V7")]
    for warehouse_id in read_items(client.get("/warehouses"), "id"):
        files.append(export_file(client, "JPK_MAG", warehouseId=warehouse_id))
    files.extend(parse_zip(export_file(client, "ksef_zip")).values())
    return [error for content in files for error in find_schema_errors(content)]


@pytest.fixture
def restore_taxpayer(reference_client):
    yield
    complete_company_details(reference_client, vatFiling="monthly", legalForm="company")


@pytest.mark.usefixtures("restore_taxpayer")
@pytest.mark.parametrize("vat_filing", ["monthly", "quarterly"])
@pytest.mark.parametrize("taxpayer", [{"legalForm": "company"}, SOLE_TRADER_FIELDS])
def test_reference_month_is_valid(reference_client, taxpayer, vat_filing):
    complete_company_details(reference_client, vatFiling=vat_filing, **taxpayer)

    assert find_export_errors(reference_client) == []


@pytest.mark.parametrize("seed", range(10, 12))
def test_random_month_is_valid(owner_client, seed):
    create_random_month(owner_client, seed)

    assert find_export_errors(owner_client) == []


@pytest.mark.parametrize(
    ("export_format", "vat_filing"),
    [("JPK_V7", "monthly"), ("JPK_V7", "quarterly"), ("JPK_MAG", "monthly")],
)
def test_empty_month_is_valid(owner_client, export_format, vat_filing):
    complete_company_details(owner_client, vatFiling=vat_filing)

    assert find_schema_errors(export_file(owner_client, export_format, **FEBRUARY)) == []


@pytest.mark.parametrize("fields", [{}, {"type": "receipt", "customerId": None}])
def test_stock_documents_of_sale_are_valid(owner_client, fields):
    sale = create_delivered_sale(owner_client, create_product(owner_client), **fields)
    return_sold_part(owner_client, sale)

    assert find_schema_errors(export_file(owner_client, "JPK_MAG")) == []


def test_demo_files_are_valid_without_buyer_address(demo_client):
    customer = create_customer(demo_client, address=None, postalCode=None, city=None)
    create_issued_invoice(demo_client, customer)

    assert find_export_errors(demo_client) == []


@pytest.mark.parametrize("character", ["&", "😀", "\x01", "\x9f", "\uffff"])
def test_longest_text_of_any_character_is_valid(owner_client, character):
    name, code = character * 240, character * 64
    complete_company_details(owner_client, name=name, street=code, vatExemptionBasis=name)
    customer = create_customer(owner_client, name=name, address=name, postalCode=code, city=code)
    line = build_invoice_line(name=name, unit=code, vatRate="zw")
    create_issued_invoice(owner_client, customer, lines=[line], notes=character * 2000)
    supplier = create_supplier(owner_client, name=name)
    create_purchase(owner_client, supplier, docNumber=name)
    product = create_product(owner_client, sku=code, name=name, unit=code)
    receive_stock(owner_client, product, 1, supplierId=supplier["id"])

    assert find_export_errors(owner_client) == []


def test_due_date_outside_schema_range_gives_valid_files(owner_client):
    create_issued_invoice(owner_client, dueDate="2150-01-01")

    assert find_export_errors(owner_client) == []


def test_validation_reports_invalid_file(owner_client):
    content = export_file(owner_client, "JPK_V7").replace(b">1013<", b">9999<")

    assert "KodUrzedu" in find_schema_errors(content)[0]


@pytest.mark.parametrize("version", ["v5", "v8"])
def test_tax_office_codes_equal_official_dictionary(version):
    dictionary = etree.parse(find_schema_path(f"KodyUrzedowSkarbowych_{version}-0E.xsd"))

    assert {item.get("value") for item in dictionary.iter("{*}enumeration")} == TAX_OFFICE_CODES
