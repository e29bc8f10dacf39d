from operator import itemgetter

import pytest

from tests.factories.stock import create_stocked_product, create_van, get_main_warehouse
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


def send_van(client, technician_client, **fields):
    van = {"name": "Bus", "isVan": True, "technicianId": technician_client.user["id"]}
    return client.post("/warehouses", json={**van, **fields})


def test_new_workspace_has_only_main_warehouse(owner_client):
    assert read_items(owner_client.get("/warehouses"), "isMain") == [True]


def test_list_pages_from_main_warehouse(owner_client):
    create_van(owner_client, name="Auto")

    first_page = read_json(owner_client.get("/warehouses?limit=1"))
    second_page = owner_client.get("/warehouses", params={"cursor": first_page["nextCursor"]})

    assert first_page["items"][0]["isMain"]
    assert read_items(second_page, "name") == ["Auto"]


def test_list_searches_without_diacritics(owner_client):
    create_van(owner_client)

    assert read_items(owner_client.get("/warehouses?q=glowny"), "name") == ["Magazyn główny"]


def test_each_warehouse_has_its_own_value(owner_client):
    create_stocked_product(owner_client, 3)
    create_stocked_product(owner_client, 2)
    van = create_van(owner_client)
    create_stocked_product(owner_client, 1, van)

    balances = read_json(owner_client.get("/warehouse-balances"))["items"]

    assert sorted(balances, key=itemgetter("productCount")) == [
        {"warehouseId": van["id"], "productCount": 1, "stockValue": "20.00"},
        {
            "warehouseId": get_main_warehouse(owner_client)["id"],
            "productCount": 2,
            "stockValue": "100.00",
        },
    ]


def test_technician_has_at_most_one_van(owner_client, technician_client):
    responses = run_concurrently(lambda _: send_van(owner_client, technician_client), range(4))

    errors = [read_field_errors(response) for response in responses if not response.is_success]
    assert errors == [{"technicianId": "technician_has_van"}] * 3


def test_only_van_has_technician(owner_client, technician_client):
    response = send_van(owner_client, technician_client, isVan=False)

    assert read_field_errors(response) == {"technicianId": "not_allowed"}


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [({"name": "Bus 2"}, "Marek Wójcik"), ({"isArchived": True}, None), ({"isVan": False}, None)],
)
def test_only_active_van_keeps_technician(owner_client, technician_client, changes, expected_name):
    van = create_van(owner_client, technician_client)

    updated = read_json(owner_client.patch(f"/warehouses/{van['id']}", json=changes))

    assert updated["technicianName"] == expected_name


def test_archiving_refuses_warehouse_with_stock(owner_client):
    van = create_van(owner_client)
    create_stocked_product(owner_client, 1, van)

    response = owner_client.patch(f"/warehouses/{van['id']}", json={"isArchived": True})

    assert read_refusal(response) == (409, "warehouse_not_empty")


@pytest.mark.parametrize("field_name", ["isArchived", "isVan"])
def test_main_warehouse_cannot_be_archived_or_become_van(owner_client, field_name):
    main = get_main_warehouse(owner_client)

    response = owner_client.patch(f"/warehouses/{main['id']}", json={field_name: True})

    assert read_refusal(response) == (409, "main_warehouse_required")
