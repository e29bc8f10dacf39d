import re

import pytest

from tests.factories.stock import create_product, create_supplier, receive_stock
from tests.support.api import read_json, read_refusal

COST_FIELD_PATTERN = re.compile(r'"(costNet|unitCost|value|totalValue|stockValue)"')


@pytest.fixture
def record_ids(owner_client):
    product = create_product(owner_client, sku="DR-313")
    receipt = receive_stock(owner_client, product, 1)
    return {
        "product": product["id"],
        "document": receipt["id"],
        "warehouse": receipt["warehouseId"],
        "supplier": create_supplier(owner_client)["id"],
    }


@pytest.mark.parametrize(
    "path_template",
    [
        "/products",
        "/products/{product}",
        "/products/{product}/movements",
        "/barcodes?code=DR-313",
        "/warehouse-balances",
        "/stock-levels",
        "/stock-docs",
        "/stock-docs/{document}",
    ],
)
def test_technician_reads_without_costs(owner_client, technician_client, record_ids, path_template):
    path = path_template.format(**record_ids)

    response = technician_client.get(path)

    assert response.status_code == 200
    assert not COST_FIELD_PATTERN.search(response.text)
    assert COST_FIELD_PATTERN.search(owner_client.get(path).text)


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("POST", "/products"),
        ("PATCH", "/products/{product}"),
        ("POST", "/suppliers"),
        ("PATCH", "/suppliers/{supplier}"),
        ("POST", "/stock-docs"),
        ("PATCH", "/stock-docs/{document}"),
        ("DELETE", "/stock-docs/{document}"),
        ("POST", "/stock-docs/{document}/post"),
    ],
)
def test_technician_cannot_write(technician_client, record_ids, method, path_template):
    response = technician_client.request(method, path_template.format(**record_ids), json={})

    assert read_refusal(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("method", "path_template"), [("POST", "/warehouses"), ("PATCH", "/warehouses/{warehouse}")]
)
def test_office_cannot_set_up_warehouses(office_client, record_ids, method, path_template):
    response = office_client.request(method, path_template.format(**record_ids), json={"name": "A"})

    assert read_refusal(response) == (403, "forbidden")


@pytest.mark.parametrize("path", ["/products", "/suppliers", "/stock-levels", "/stock-docs"])
def test_other_company_lists_nothing(other_company_client, record_ids, path):
    assert read_json(other_company_client.get(path))["items"] == []
