from uuid import uuid4

import pytest

from tests.factories.customers import create_customer, create_device
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


@pytest.fixture
def customer(office_client):
    return create_customer(office_client)


@pytest.fixture
def device(office_client, customer):
    return create_device(office_client, customer, make="Ricoh", model="MP 301", serial="W91-4471")


def update_device(client, device, **fields):
    return client.patch(f"/devices/{device['id']}", json=fields)


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"make": "Ricoh", "model": "MP 301"}, "Ricoh MP 301"),
        ({"model": "MP 301"}, "MP 301"),
        ({"make": "Ricoh"}, "Kopiarka Ricoh"),
        ({}, "Kopiarka"),
    ],
)
def test_name_uses_known_fields(office_client, customer, fields, expected_name):
    assert create_device(office_client, customer, **fields)["name"] == expected_name


def test_repeated_create_returns_first_device(office_client, customer):
    device = create_device(office_client, customer, id=str(uuid4()))

    assert create_device(office_client, customer, id=device["id"], kind="Piec") == device


def test_create_refuses_customer_of_other_company(other_company_client, customer):
    body = {"customerId": customer["id"], "kind": "Piec"}

    assert read_refusal(other_company_client.post("/devices", json=body)) == (404, "not_found")


def test_update_changes_only_sent_fields(office_client, device):
    response = update_device(office_client, device, model="IM 350")

    assert read_json(response) == {**device, "model": "IM 350", "name": "Ricoh IM 350"}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("counter", -1, "too_small"),
        ("counter", 2**31, "too_large"),
        ("warrantyEnd", "2027-02-30", "invalid"),
        ("kind", None, "invalid"),
    ],
)
def test_update_refuses_invalid_field(office_client, device, field_name, value, expected_code):
    response = update_device(office_client, device, **{field_name: value})

    assert read_field_errors(response) == {field_name: expected_code}


def test_technician_records_counter(technician_client, device):
    assert read_json(update_device(technician_client, device, counter=48210))["counter"] == 48210


def test_technician_cannot_change_other_fields(technician_client, device):
    response = update_device(technician_client, device, counter=1, serial="X")

    assert read_refusal(response) == (403, "forbidden")


def test_archived_device_is_listed_only_on_request(office_client, device):
    update_device(office_client, device, isArchived=True)

    assert read_items(office_client.get("/devices"), "id") == []
    assert read_items(office_client.get("/devices?isArchived=true"), "id") == [device["id"]]


def test_list_filters_by_customer(office_client, customer, device):
    create_device(office_client, create_customer(office_client))

    response = office_client.get("/devices", params={"customerId": customer["id"]})

    assert read_items(response, "id") == [device["id"]]


@pytest.mark.parametrize("search_text", ["w91-44", "301 ricoh"])
def test_search_finds_device(office_client, customer, device, search_text):
    create_device(office_client, customer)

    response = office_client.get("/devices", params={"q": search_text})

    assert read_items(response, "id") == [device["id"]]


def test_kinds_of_own_company_are_sorted_by_use(office_client, other_company_client, customer):
    create_device(other_company_client, create_customer(other_company_client))
    for kind in ("Laptop", "Piec", "Piec"):
        create_device(office_client, customer, kind=kind)

    assert read_json(office_client.get("/device-kinds")) == {"kinds": ["Piec", "Laptop"]}
