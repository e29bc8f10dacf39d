import pytest

from tests.factories.customers import create_customer, create_device
from tests.factories.orders import create_order
from tests.factories.stock import create_product
from tests.support.api import read_json

NO_MATCHES = {"products": [], "devices": [], "orders": []}


def find_matches(client, code):
    matches = read_json(client.get("/barcodes", params={"code": code}))
    return {kind: [record["id"] for record in records] for kind, records in matches.items()}


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"barcode": "5901234123457"}, "5901234123457\r\n"),
        ({"barcode": "036000291452"}, "0036000291452"),
        ({"barcode": "0036000291452"}, "036000291452"),
        ({"sku": "DR-313"}, "dr-313"),
    ],
)
def test_code_matches_product(office_client, fields, code):
    product = create_product(office_client, **fields)

    assert find_matches(office_client, code) == {**NO_MATCHES, "products": [product["id"]]}


def test_code_matches_product_and_device_at_once(office_client):
    product = create_product(office_client, sku="A7R0021")
    device = create_device(office_client, create_customer(office_client), serial="A7R0021")

    matches = find_matches(office_client, "a7r0021")

    assert (matches["products"], matches["devices"]) == ([product["id"]], [device["id"]])


def test_code_matches_order_number(office_client):
    order = create_order(office_client)

    assert find_matches(office_client, order["number"])["orders"] == [order["id"]]


@pytest.mark.parametrize("code", ["0036000291452", "03600029", "%", "x" * 3000], ids=len)
def test_serial_matches_only_as_whole_text(office_client, code):
    create_device(office_client, create_customer(office_client), serial="036000291452")

    assert find_matches(office_client, code) == NO_MATCHES


def test_archived_product_does_not_match(office_client):
    product = create_product(office_client)
    read_json(office_client.patch(f"/products/{product['id']}", json={"isArchived": True}))

    assert find_matches(office_client, product["sku"]) == NO_MATCHES


def test_product_of_other_company_does_not_match(office_client, other_company_client):
    assert find_matches(office_client, create_product(other_company_client)["sku"]) == NO_MATCHES
