import pytest

from serwo.core.search_sources import fetch_matches
from tests.factories.customers import create_customer, create_device
from tests.factories.orders import create_order, list_faults


def fetch_overflowing_matches(*arguments, **_options):
    return fetch_matches(*arguments, max_count=1)


@pytest.fixture(autouse=True, params=["selective", "broad", "overflowing", "sampled"])
def set_match_limits(request, monkeypatch):
    """Run each test with every way of filtering, by lowering the counts that select them."""
    if request.param != "selective":
        monkeypatch.setattr("serwo.core.joined_search.MAX_SELECTIVE_MATCH_COUNT", 0)
    if request.param == "overflowing":
        monkeypatch.setattr("serwo.core.joined_search.fetch_matches", fetch_overflowing_matches)
    if request.param == "sampled":
        monkeypatch.setattr("serwo.core.joined_search.is_common_term", lambda *_: True)


def create_device_order(client, fault, *, customer_name, make):
    customer = create_customer(client, name=customer_name)
    device = create_device(client, customer, make=make)
    return create_order(client, customer, fault=fault, deviceId=device["id"])


@pytest.mark.parametrize("search_text", ["zoltowski", "ŻÓ", "zs/1/", "a7r00", "600 100 200", "60"])
def test_search_matches_number_customer_or_device(office_client, other_company_client, search_text):
    for client in (office_client, other_company_client):
        customer = create_customer(client, name="Jan Żółtowski", phone="600100200")
        device = create_device(client, customer, serial="A7R0021")
        create_order(client, customer, fault="match", deviceId=device["id"])
        create_order(client)

    assert list_faults(office_client, q=search_text) == ["match"]


@pytest.mark.parametrize("search_text", ["lis kyocera", "kyocera jan lis", "lis ky", "li ky"])
def test_each_word_may_match_another_record(office_client, search_text):
    create_device_order(office_client, "both", customer_name="Jan Lis", make="Kyocera")
    create_device_order(office_client, "customer", customer_name="Jan Lis", make="Brother")
    create_device_order(office_client, "device", customer_name="Jan Kot", make="Kyocera")

    assert list_faults(office_client, q=search_text) == ["both"]


def test_all_words_must_match(office_client):
    for name in ("Jan Lis", "Ewa Lis", "Jan Kot"):
        create_order(office_client, create_customer(office_client, name=name), fault=name)

    assert list_faults(office_client, q="lis jan") == ["Jan Lis"]


@pytest.mark.parametrize("search_text", ["bosch", "bo"])
def test_pages_merge_matching_customers_and_devices(office_client, search_text):
    create_device_order(office_client, "both", customer_name="Jan Bosch", make="Bosch")
    create_device_order(office_client, "neither", customer_name="Jan Lis", make="Dell")
    create_device_order(office_client, "device", customer_name="Jan Lis", make="Bosch")
    create_device_order(office_client, "customer", customer_name="Jan Bosch", make="Dell")

    assert list_faults(office_client, q=search_text) == ["customer", "device", "both"]


@pytest.mark.parametrize("search_text", ["%", "___", "\\"])
def test_search_treats_wildcards_as_text(office_client, search_text):
    create_order(office_client)

    assert list_faults(office_client, q=search_text) == []
