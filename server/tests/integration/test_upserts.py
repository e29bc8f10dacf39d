import pytest

from serwo.core.clock import get_today
from serwo.core.periods import add_months
from tests.factories.counters import create_reading, get_device
from tests.factories.customers import create_customer
from tests.factories.imports import import_lines
from tests.factories.integration import create_main_edition_client
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    record_queries,
    run_concurrently,
)

CUSTOMER = {"externalId": "K/1", "name": "Lis"}
DEVICE = {"externalId": "U/1", "kind": "Kopiarka"}
PRODUCT = {
    "externalId": "T/1",
    "sku": "T1",
    "name": "Toner",
    "unit": "szt.",
    "priceNet": "129.90",
    "vatRate": "23",
}


def upsert_device(main_edition, **fields):
    main_edition.upsert_records("customers", CUSTOMER)
    item = {**DEVICE, "customerExternalId": "K/1", **fields}
    return read_json(main_edition.upsert_records("devices", item))["items"][0]


def test_upsert_creates_then_updates(owner_client, main_edition):
    first_response = main_edition.upsert_records("customers", CUSTOMER)
    second_response = main_edition.upsert_records("customers", {**CUSTOMER, "name": "Łoś"})

    assert read_items(first_response, "isCreated") == [True]
    assert read_items(second_response, "isCreated") == [False]
    assert read_items(owner_client.get("/customers"), "name") == ["Łoś"]


@pytest.mark.parametrize(("fields", "expected"), [({}, "Łódź"), ({"city": None}, None)])
def test_upsert_changes_only_sent_fields(owner_client, main_edition, fields, expected):
    main_edition.upsert_records("customers", {**CUSTOMER, "city": "Łódź"})

    read_json(main_edition.upsert_records("customers", {**CUSTOMER, **fields}))

    assert read_items(owner_client.get("/customers"), "city") == [expected]


def test_unchanged_upsert_is_not_in_feed(main_edition):
    main_edition.upsert_records("products", PRODUCT)
    main_edition.pull_changes()

    read_json(main_edition.upsert_records("products", PRODUCT))

    assert main_edition.pull_changes() == []


def test_concurrent_upserts_create_one_record(owner_client):
    clients = [create_main_edition_client(owner_client) for _ in range(3)] * 2

    responses = run_concurrently(
        lambda client: client.upsert_records("customers", CUSTOMER), clients
    )

    customer_ids = read_items(owner_client.get("/customers"), "id")
    assert [read_items(response, "id") for response in responses] == [customer_ids] * 6


def test_upsert_links_record_created_in_app(owner_client, main_edition):
    customer = create_customer(owner_client)
    main_edition.upsert_records("customers", {**CUSTOMER, "id": customer["id"]})

    assert read_items(main_edition.upsert_records("customers", CUSTOMER), "id") == [customer["id"]]


def test_upsert_links_product_by_sku(owner_client, main_edition):
    import_lines(owner_client, "products", "SKU;Nazwa;Cena netto", "T1;Tusz;10")

    main_edition.upsert_records("products", PRODUCT)

    assert read_items(owner_client.get("/products"), "name") == ["Toner"]


def test_external_ids_are_per_company(other_company_client, main_edition):
    create_main_edition_client(other_company_client).upsert_records("customers", CUSTOMER)

    assert read_items(main_edition.upsert_records("customers", CUSTOMER), "isCreated") == [True]


def test_upsert_cannot_change_other_company(other_company_client, main_edition):
    customer = create_customer(other_company_client)

    response = main_edition.upsert_records("customers", {**CUSTOMER, "id": customer["id"]})

    assert response.status_code == 404
    assert read_items(other_company_client.get("/customers"), "name") == [customer["name"]]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, {"items.1.customerExternalId": "required"}),
        ({"customerExternalId": "K/2"}, {"items.1.customerExternalId": "not_found"}),
        ({"customerId": "0" * 32}, {"items.1.customerId": "not_found"}),
        ({"customerExternalId": "K/1", "externalId": "U/1"}, {"items.1.externalId": "duplicate"}),
    ],
)
def test_invalid_device_refuses_whole_batch(owner_client, main_edition, fields, expected):
    main_edition.upsert_records("customers", CUSTOMER)
    valid_device = {**DEVICE, "customerExternalId": "K/1"}

    response = main_edition.upsert_records(
        "devices", valid_device, {**DEVICE, "externalId": "U/2", **fields}
    )

    assert read_field_errors(response) == expected
    assert read_items(owner_client.get("/devices"), "id") == []


@pytest.mark.parametrize("counter", [100, 150000, 151000], ids=["lower", "stored", "unstored"])
def test_outdated_counter_changes_nothing(owner_client, main_edition, counter):
    device = upsert_device(main_edition, counter=150000)
    create_reading(owner_client, device, 200, isCounterReplaced=True)
    main_edition.pull_changes()

    upsert_device(main_edition, counter=counter)

    assert main_edition.pull_changes() == []


@pytest.mark.parametrize(
    ("counter", "expected_codes"), [(100, ["reading_below_previous"]), (500, []), (600, [])]
)
def test_only_skipped_counter_has_warning(main_edition, counter, expected_codes):
    upsert_device(main_edition, counter=500)

    result = upsert_device(main_edition, counter=counter)

    assert result["warnings"] == [{"field": "counter", "code": code} for code in expected_codes]


def test_service_date_defaults_to_one_interval_from_today(owner_client, main_edition):
    device = upsert_device(main_edition, serviceIntervalMonths=12)

    next_service_date = get_device(owner_client, device)["nextServiceDate"]
    assert next_service_date == add_months(get_today(), 12).isoformat()


def test_upsert_cannot_move_device(owner_client, main_edition):
    main_edition.upsert_records("customers", CUSTOMER)
    main_edition.upsert_records("devices", {**DEVICE, "customerExternalId": "K/1"})
    other_customer = create_customer(owner_client)

    response = main_edition.upsert_records(
        "devices", {**DEVICE, "customerId": other_customer["id"]}
    )

    assert read_field_errors(response) == {"items.0.customerId": "immutable"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"sku": "T2"}, {"items.0.sku": "already_exists"}),
        ({"externalId": "T/9"}, {"items.0.externalId": "already_linked"}),
        ({"id": "0" * 32}, {"items.0.id": "already_linked"}),
        ({"kind": "labour"}, {"items.0.kind": "immutable"}),
        ({"costNet": "7"}, {"items.0.costNet": "product_in_stock"}),
        ({"priceNet": "-1"}, {"items.0.priceNet": "too_small"}),
    ],
)
def test_upsert_products_refuses_invalid_change(owner_client, main_edition, fields, expected):
    header = "SKU;Nazwa;Cena netto;Koszt;Stan"
    import_lines(owner_client, "products", header, "T1;Toner;10;5;2", "T2;Tusz;10")
    main_edition.upsert_records("products", PRODUCT)

    response = main_edition.upsert_records("products", {**PRODUCT, **fields})

    assert read_field_errors(response) == expected


def test_upsert_query_count_is_independent_of_batch_size(main_edition):
    def count_queries(external_ids):
        items = [{**CUSTOMER, "externalId": external_id} for external_id in external_ids]
        with record_queries() as statements:
            read_json(main_edition.upsert_records("customers", *items))
        return len(statements)

    assert count_queries("AB") == count_queries("CDEFGHIJ")
