import pytest

from tests.factories.stock import (
    create_product,
    create_stocked_product,
    create_van,
    issue_stock,
    receive_stock,
)
from tests.support.api import read_items, read_json


@pytest.fixture
def van(owner_client, technician_client):
    return create_van(owner_client, technician_client)


@pytest.fixture
def products(owner_client, van):
    """Of these, the drum (2 of 3) and the belt (never received) are low."""
    drum = create_stocked_product(owner_client, 1, name="Bęben", minStock="3")
    toner = create_stocked_product(owner_client, 1, name="Toner", minStock="3")
    receive_stock(owner_client, drum, 1, van)
    receive_stock(owner_client, toner, 2, van)
    create_product(owner_client, name="Pas", minStock="1")
    create_product(owner_client, kind="labour", minStock="1")
    archived = create_product(owner_client, minStock="1")
    read_json(owner_client.patch(f"/products/{archived['id']}", json={"isArchived": True}))
    return {"drum": drum, "toner": toner}


def list_levels(client, **query):
    levels = read_json(client.get("/stock-levels", params=query))["items"]
    return [(level["name"], level["warehouseName"], level["qty"]) for level in levels]


def test_low_stock_compares_minimum_with_total(office_client, products):
    assert list_levels(office_client, isLow=True) == [("Bęben", None, "2"), ("Pas", None, "0")]


def test_low_stock_of_warehouse_shows_its_quantities(office_client, van, products):
    levels = list_levels(office_client, isLow=True, warehouseId=van["id"])

    assert levels == [("Bęben", "Bus 1", "1"), ("Pas", "Bus 1", "0")]


def test_low_stock_count_matches_filter(office_client, products):
    assert read_json(office_client.get("/dashboard"))["lowStockCount"] == 2


def test_raised_minimum_makes_product_low(office_client):
    product = create_stocked_product(office_client, 2, name="Toner")

    read_json(office_client.patch(f"/products/{product['id']}", json={"minStock": "3"}))

    assert list_levels(office_client, isLow=True) == [("Toner", None, "2")]


def test_product_has_one_level_per_warehouse(office_client, products):
    levels = list_levels(office_client, productId=products["toner"]["id"])

    assert levels == [("Toner", "Bus 1", "2"), ("Toner", "Magazyn główny", "1")]


def test_levels_have_value_and_low_flag(office_client, van, products):
    response = office_client.get("/stock-levels", params={"warehouseId": van["id"]})

    assert read_items(response, "stockValue") == ["20.00", "40.00"]
    assert read_items(response, "isLow") == [True, False]


def test_search_results_are_paged(office_client, products):
    cursor = read_json(office_client.get("/stock-levels?q=beben&limit=1"))["nextCursor"]

    levels = list_levels(office_client, q="beben", cursor=cursor)

    assert levels == [("Bęben", "Magazyn główny", "1")]


def test_quantities_default_to_own_van(technician_client, products):
    stock = read_json(technician_client.get("/stock-quantities"))

    assert stock["warehouseName"] == "Bus 1"
    assert stock["quantities"] == {products["drum"]["id"]: "1", products["toner"]["id"]: "2"}


def test_quantities_select_warehouse(office_client, technician_client, van):
    def get_warehouse_name(**query):
        return read_json(office_client.get("/stock-quantities", params=query))["warehouseName"]

    assert get_warehouse_name() == "Magazyn główny"
    assert get_warehouse_name(technicianId=technician_client.user["id"]) == "Bus 1"
    assert get_warehouse_name(warehouseId=van["id"]) == "Bus 1"


def test_movements_are_signed_and_newest_first(office_client):
    product = create_stocked_product(office_client, 5)
    issue_stock(office_client, product, 2)

    response = office_client.get(f"/products/{product['id']}/movements")

    assert read_items(response, "documentType") == ["WZ", "PZ"]
    assert read_items(response, "qty") == ["-2", "5"]
    assert read_items(response, "value") == ["-40.00", "100.00"]
