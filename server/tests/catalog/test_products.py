from uuid import uuid4

import pytest

from tests.factories.stock import (
    build_product,
    create_product,
    create_stocked_product,
    receive_stock,
)
from tests.support.api import read_field_errors, read_items, read_json, run_concurrently


def send_update(client, product, **changes):
    return client.patch(f"/products/{product['id']}", json=changes)


def test_repeated_create_returns_same_product(office_client):
    fields = {"id": str(uuid4()), "sku": "TN-324"}

    assert create_product(office_client, **fields) == create_product(office_client, **fields)


def test_concurrent_creates_cannot_share_sku(office_client):
    responses = run_concurrently(
        lambda body: office_client.post("/products", json=body), [build_product()] * 4
    )

    errors = [read_field_errors(response) for response in responses if not response.is_success]
    assert errors == [{"sku": "already_exists"}] * 3


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("priceNet", "-1", "too_small"),
        ("priceNet", "1.00001", "too_many_decimals"),
        ("vatRate", "22", "invalid"),
        ("gtuCode", "14", "invalid"),
        ("sku", " ", "too_short"),
    ],
)
def test_create_refuses_invalid_field(office_client, field_name, value, expected_code):
    response = office_client.post("/products", json=build_product(**{field_name: value}))

    assert read_field_errors(response) == {field_name: expected_code}


def test_update_changes_only_sent_fields(office_client):
    product = create_product(office_client, costNet="5.00", minStock="2", barcode="123")

    updated = read_json(send_update(office_client, product, sku=product["sku"], priceNet="50,5"))

    assert updated == {**product, "priceNet": "50.50"}


def test_update_refuses_sku_of_other_product(office_client):
    product, other_product = create_product(office_client), create_product(office_client)

    response = send_update(office_client, product, sku=other_product["sku"])

    assert read_field_errors(response) == {"sku": "already_exists"}


def test_update_cannot_revalue_stock(office_client):
    response = send_update(office_client, create_stocked_product(office_client, 1), costNet="1")

    assert read_field_errors(response) == {"costNet": "product_in_stock"}


def test_update_sets_missing_cost_of_stock(office_client):
    product = create_product(office_client)
    receive_stock(office_client, product, 1, unit_cost=None)

    assert read_json(send_update(office_client, product, costNet="9"))["costNet"] == "9.00"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["Łożysko", "Montaż"]),
        ({"kind": "labour"}, ["Montaż"]),
        ({"isArchived": True}, ["Taśma"]),
        ({"q": "lozysko br-608"}, ["Łożysko"]),
        ({"q": "5901234123457"}, ["Łożysko"]),
    ],
)
def test_list_holds_matching_products(office_client, query, expected):
    create_product(office_client, name="Łożysko", sku="BR-608", barcode="5901234123457")
    create_product(office_client, name="Montaż", kind="labour")
    send_update(office_client, create_product(office_client, name="Taśma"), isArchived=True)

    assert read_items(office_client.get("/products", params=query), "name") == expected


def test_units_are_suggested_by_frequency(office_client):
    for unit in ("m", "szt.", "szt."):
        create_product(office_client, unit=unit)

    assert read_json(office_client.get("/product-units")) == {"units": ["szt.", "m"]}
