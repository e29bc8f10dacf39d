from uuid import uuid4

import pytest

from tests.factories.contracts import create_contract, post_contract
from tests.factories.customers import create_customer, create_device
from tests.factories.reminders import format_relative_date
from tests.support.api import read_field_errors, read_items, read_json


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client)


@pytest.fixture
def device(owner_client, customer):
    return create_device(owner_client, customer, make="Konica", model="C258", serial="A7R0")


@pytest.fixture
def contract(owner_client, customer, device):
    return create_contract(
        owner_client, customer, deviceIds=[device["id"]], includedVisits=4, visitPeriod="year"
    )


def patch_contract(client, contract, **fields):
    return client.patch(f"/contracts/{contract['id']}", json=fields)


def test_create_contract_stores_terms(contract, device):
    assert contract["monthlyNet"] == "500.00"
    assert (contract["includedVisits"], contract["visitPeriod"]) == (4, "year")
    assert contract["devices"] == [{"id": device["id"], "name": "Konica C258", "serial": "A7R0"}]


def test_repeated_create_returns_first_contract(office_client, customer):
    contract = create_contract(office_client, customer, id=str(uuid4()))

    assert create_contract(office_client, customer, id=contract["id"], title="Inna") == contract


def test_update_changes_only_sent_fields(owner_client, contract):
    response = patch_contract(owner_client, contract, monthlyNet="1 200,50", pricesFrom=None)

    assert read_json(response) == {**contract, "monthlyNet": "1200.50"}


def test_update_replaces_covered_devices(owner_client, customer, contract):
    device_id = create_device(owner_client, customer)["id"]

    response = patch_contract(owner_client, contract, deviceIds=[device_id, device_id])

    assert [device["id"] for device in read_json(response)["devices"]] == [device_id]


def test_end_cannot_precede_start(owner_client, contract):
    expected = {"end": "end_before_start"}

    assert read_field_errors(post_contract(owner_client, end="2025-12-31")) == expected
    assert read_field_errors(patch_contract(owner_client, contract, end="2025-12-31")) == expected


def test_device_must_belong_to_customer(owner_client, device):
    response = post_contract(owner_client, deviceIds=[device["id"]])

    assert read_field_errors(response) == {"deviceIds": "device_of_other_customer"}


@pytest.mark.parametrize(
    ("day_offset", "expected"), [(-1, "ended"), (0, "active"), (1, "upcoming")]
)
def test_status_follows_inclusive_period(owner_client, day_offset, expected):
    day = format_relative_date(day_offset)

    assert create_contract(owner_client, start=day, end=day)["status"] == expected


def test_list_filters_by_active_period(owner_client, contract):
    ended_contract = create_contract(owner_client, end="2026-01-31")

    assert read_items(owner_client.get("/contracts?isActive=true"), "id") == [contract["id"]]
    assert read_items(owner_client.get("/contracts?isActive=false"), "id") == [ended_contract["id"]]


@pytest.mark.parametrize("filter_name", ["customerId", "deviceId"])
def test_list_filters_by_reference(owner_client, customer, device, contract, filter_name):
    create_contract(owner_client)
    record_id = {"customerId": customer["id"], "deviceId": device["id"]}[filter_name]

    response = owner_client.get("/contracts", params={filter_name: record_id})

    assert read_json(response)["items"] == [contract]


@pytest.mark.usefixtures("contract")
def test_search_matches_title_and_customer(owner_client):
    expected = create_contract(owner_client, create_customer(owner_client, name="Hotel Żagiel"))

    assert read_items(owner_client.get("/contracts?q=zagiel obsluga"), "id") == [expected["id"]]


def test_list_omits_archived_contract(owner_client, contract):
    read_json(patch_contract(owner_client, contract, isArchived=True))

    assert read_items(owner_client.get("/contracts"), "id") == []


def test_technician_reads_coverage_without_fee(technician_client, contract):
    expected = {name: contract[name] for name in contract.keys() - {"monthlyNet", "counterPrices"}}

    assert read_json(technician_client.get(f"/contracts/{contract['id']}")) == expected
    assert read_json(technician_client.get("/contracts"))["items"] == [expected]


def test_technician_cannot_write_contract(technician_client, customer, contract):
    assert post_contract(technician_client, customer).status_code == 403
    assert patch_contract(technician_client, contract, title="Inna").status_code == 403


def test_other_company_cannot_use_ids(other_company_client, customer, device, contract):
    assert other_company_client.get(f"/contracts/{contract['id']}").status_code == 404
    assert post_contract(other_company_client, customer).status_code == 404
    assert post_contract(other_company_client, deviceIds=[device["id"]]).status_code == 404
