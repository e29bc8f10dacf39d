from uuid import uuid4

import pytest

from tests.factories.customers import create_customer
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected"),
    [
        ("nip", "PL 123-456-32-18", "1234563218"),
        ("phone", "600 100 200", "+48600100200"),
        ("email", " Biuro@Example.com ", "biuro@example.com"),
        ("nip", " ", None),
    ],
)
def test_create_customer_normalizes_field(office_client, field_name, typed_value, expected):
    customer = create_customer(office_client, **{field_name: typed_value})

    assert customer[field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("nip", "1234563219", "invalid_nip"),
        ("email", "biuro@", "invalid_email"),
        ("phone", "600 100", "invalid_phone"),
        ("name", "a\x00b", "invalid"),
    ],
)
def test_create_customer_refuses_invalid_field(office_client, field_name, value, expected_code):
    response = office_client.post("/customers", json={"name": "Jan Lis", field_name: value})

    assert read_field_errors(response) == {field_name: expected_code}


def test_concurrent_creates_with_one_id_store_one_customer(office_client):
    customer_id = str(uuid4())

    run_concurrently(lambda _: create_customer(office_client, id=customer_id), range(8))

    assert read_items(office_client.get("/customers"), "id") == [customer_id]


def test_create_customer_with_id_of_other_company_is_not_found(office_client, other_company_client):
    customer = create_customer(office_client)

    response = other_company_client.post("/customers", json={"id": customer["id"], "name": "Lis"})

    assert read_refusal(response) == (404, "not_found")


def test_update_customer_changes_only_sent_fields(office_client):
    customer = create_customer(office_client)

    response = office_client.patch(f"/customers/{customer['id']}", json={"city": "Zgierz"})

    assert read_json(response) == {**customer, "city": "Zgierz"}


def test_technician_cannot_update_customer(technician_client):
    customer = create_customer(technician_client)

    response = technician_client.patch(f"/customers/{customer['id']}", json={"city": "Zgierz"})

    assert read_refusal(response) == (403, "forbidden")


def test_list_customers_excludes_other_company(office_client, other_company_client):
    create_customer(office_client)

    assert read_items(other_company_client.get("/customers"), "id") == []


def test_list_customers_excludes_archived(office_client):
    customer = create_customer(office_client)

    office_client.patch(f"/customers/{customer['id']}", json={"isArchived": True})

    assert read_items(office_client.get("/customers"), "id") == []


def test_list_customers_uses_polish_order_across_pages(office_client):
    for name in ["Zając", "Łoś", "adam", "Lis", "Śliwa", "Marek"]:
        create_customer(office_client, name=name)

    first_page = office_client.get("/customers", params={"limit": 3})
    second_page = office_client.get(
        "/customers", params={"cursor": first_page.json()["nextCursor"]}
    )

    names = read_items(first_page, "name") + read_items(second_page, "name")
    assert names == ["adam", "Lis", "Łoś", "Marek", "Śliwa", "Zając"]


@pytest.mark.parametrize("search_text", ["zoltowski", "ŻÓŁT jan", "600 100", "PL 123-456-32"])
def test_search_finds_customer(office_client, search_text):
    create_customer(office_client, name="Adam Lis")
    create_customer(office_client, name="Jan Żółtowski", phone="+48 600-100-200", nip="1234563218")

    response = office_client.get("/customers", params={"q": search_text})

    assert read_items(response, "name") == ["Jan Żółtowski"]


def test_search_treats_percent_sign_as_text(office_client):
    create_customer(office_client)

    assert read_items(office_client.get("/customers", params={"q": "%"}), "id") == []
