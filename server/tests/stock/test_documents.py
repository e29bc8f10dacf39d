import pytest

from tests.factories.customers import create_customer
from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    create_stocked_product,
    create_supplier,
    create_van,
    get_main_warehouse,
    receive_stock,
)
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


def send_document(client, **fields):
    document = {"type": "WZ", "warehouseId": get_main_warehouse(client)["id"], "lines": []}
    return client.post("/stock-docs", json={**document, **fields})


def test_draft_shows_names_and_available_quantities(office_client):
    customer = create_customer(office_client, name="Kancelaria Paragraf")
    lines = [build_stock_line(create_stocked_product(office_client, 1, name="Bęben"), 2)]

    draft = create_stock_document(office_client, "WZ", lines, customerId=customer["id"])

    assert draft["warehouseName"] == "Magazyn główny"
    assert draft["customerName"] == "Kancelaria Paragraf"
    assert [(line["name"], line["availableQty"]) for line in draft["lines"]] == [("Bęben", "1")]


@pytest.mark.parametrize("qty", ["0", "-1"])
def test_create_refuses_quantity_that_is_not_positive(office_client, qty):
    lines = [build_stock_line(create_product(office_client), qty)]

    response = send_document(office_client, lines=lines)

    assert read_field_errors(response) == {"lines.0.qty": "too_small"}


def test_create_refuses_labour(office_client):
    lines = [build_stock_line(create_product(office_client, kind="labour"), 1)]

    response = send_document(office_client, lines=lines)

    assert read_field_errors(response) == {"lines.0.productId": "not_a_part"}
    assert read_items(office_client.get("/stock-docs"), "id") == []


def test_transfer_needs_target(office_client):
    response = send_document(office_client, type="MM")

    assert read_field_errors(response) == {"targetWarehouseId": "required"}


def test_transfer_refuses_source_as_target(office_client):
    main = get_main_warehouse(office_client)

    response = send_document(office_client, type="MM", targetWarehouseId=main["id"])

    assert read_field_errors(response) == {"targetWarehouseId": "same_warehouse"}


def test_issue_refuses_target_warehouse(owner_client):
    response = send_document(owner_client, targetWarehouseId=create_van(owner_client)["id"])

    assert read_field_errors(response) == {"targetWarehouseId": "not_allowed"}


def test_create_refuses_records_of_other_company(office_client, other_company_client):
    references = [
        {"warehouseId": get_main_warehouse(other_company_client)["id"]},
        {"customerId": create_customer(other_company_client)["id"]},
        {"lines": [build_stock_line(create_product(other_company_client), 1)]},
    ]

    responses = [send_document(office_client, **fields) for fields in references]

    assert [response.status_code for response in responses] == [404] * 3


def test_update_replaces_lines_and_keeps_other_fields(office_client):
    toner, drum = (create_product(office_client, name=name) for name in ("Toner", "Bęben"))
    draft = create_stock_document(office_client, "PZ", [build_stock_line(toner, 1)], note="Paleta")

    lines = [build_stock_line(drum, 3), build_stock_line(toner, 2)]
    updated = read_json(office_client.patch(f"/stock-docs/{draft['id']}", json={"lines": lines}))

    assert [line["name"] for line in updated["lines"]] == ["Bęben", "Toner"]
    assert [line["qty"] for line in updated["lines"]] == ["3", "2"]
    assert updated["note"] == "Paleta"


def test_delete_removes_draft(office_client):
    lines = [build_stock_line(create_product(office_client), 1)]
    draft = create_stock_document(office_client, "PZ", lines)

    assert office_client.delete(f"/stock-docs/{draft['id']}").status_code == 204
    assert office_client.get(f"/stock-docs/{draft['id']}").status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_posted_document_is_immutable(office_client, method):
    receipt = receive_stock(office_client, create_product(office_client), 1)

    response = office_client.request(method, f"/stock-docs/{receipt['id']}", json={"note": "x"})

    assert read_refusal(response) == (409, "document_already_posted")


def list_types(client, **query):
    return read_items(client.get("/stock-docs", params=query), "type")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["MM", "PZ"]),
        ({"status": "draft"}, ["MM"]),
        ({"q": "zak"}, ["PZ"]),
        ({"q": "77/b"}, ["PZ"]),
        ({"dateTo": "2020-01-01"}, []),
    ],
)
def test_list_holds_matching_documents(owner_client, query, expected):
    product, supplier = create_product(owner_client), create_supplier(owner_client, name="Żak")
    receive_stock(owner_client, product, 5, supplierId=supplier["id"], referenceNumber="FA 77/B")
    create_stock_document(owner_client, "MM", [], targetWarehouseId=create_van(owner_client)["id"])

    assert list_types(owner_client, **query) == expected


def test_warehouse_filter_matches_target_of_transfer(owner_client):
    van = create_van(owner_client)
    create_stock_document(owner_client, "PZ", [])
    create_stock_document(owner_client, "MM", [], targetWarehouseId=van["id"])

    assert list_types(owner_client, warehouseId=van["id"]) == ["MM"]


def test_list_filters_by_supplier(owner_client):
    supplier = create_supplier(owner_client)
    create_stock_document(owner_client, "PZ", [], supplierId=supplier["id"])
    create_stock_document(owner_client, "WZ", [])

    assert list_types(owner_client, supplierId=supplier["id"]) == ["PZ"]
