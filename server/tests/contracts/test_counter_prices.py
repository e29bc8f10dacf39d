import pytest

from tests.factories.contracts import create_contract, post_contract
from tests.factories.counters import build_counter_price
from tests.factories.customers import create_customer, create_device
from tests.support.api import read_field_errors, read_json, read_refusal


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client)


@pytest.fixture
def price(owner_client, customer):
    return build_counter_price(create_device(owner_client, customer), counterName="Mono")


def test_contract_stores_price(owner_client, customer, price):
    [stored_price] = create_contract(owner_client, customer, counterPrices=[price])["counterPrices"]

    assert stored_price.items() >= price.items()


def test_priced_device_must_be_covered(owner_client, price):
    response = post_contract(owner_client, counterPrices=[price])

    assert read_field_errors(response) == {"counterPrices.0.deviceId": "device_not_covered"}


def test_counter_has_one_price(owner_client, customer, price):
    response = post_contract(owner_client, customer, counterPrices=[price, price])

    assert read_field_errors(response) == {"counterPrices.1.counterName": "already_exists"}


def test_overlapping_contracts_cannot_price_one_counter(owner_client, customer, price):
    create_contract(owner_client, customer, end="2026-06-30", counterPrices=[price])

    response = post_contract(owner_client, customer, start="2026-06-30", counterPrices=[price])

    assert read_refusal(response) == (409, "counter_already_priced")


def test_removing_device_removes_its_price(owner_client, customer, price):
    contract = create_contract(owner_client, customer, counterPrices=[price])
    device_ids = [create_device(owner_client, customer)["id"]]

    response = owner_client.patch(f"/contracts/{contract['id']}", json={"deviceIds": device_ids})

    assert read_json(response)["counterPrices"] == []
