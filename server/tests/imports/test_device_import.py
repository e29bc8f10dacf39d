from datetime import date

import pytest

from tests.factories.counters import create_reading
from tests.factories.customers import create_customer, create_device
from tests.factories.imports import (
    build_workbook,
    import_lines,
    import_workbook,
    read_outcomes,
    read_problems,
)
from tests.support.api import read_items, read_json

HEADER = "Klient;NIP;Telefon;Rodzaj;Numer seryjny;Licznik;Gwarancja do"


@pytest.fixture(autouse=True)
def customers(owner_client):
    return [
        create_customer(owner_client, name="Kłos", nip="1234563218"),
        create_customer(owner_client, name="Jan Lis", phone="600100200"),
        create_customer(owner_client, name="Jan Lis", phone="600100201"),
    ]


def import_devices(client, *lines):
    return import_lines(client, "devices", HEADER, *lines)


def test_import_reads_typed_cells(owner_client):
    row = [None, 1234563218, None, "Telefon", 356938035643809, 12345, date(2027, 3, 5)]

    import_workbook(owner_client, "devices", build_workbook(HEADER.split(";"), row))

    [device] = read_json(owner_client.get("/devices"))["items"]
    values = [device[name] for name in ("serial", "counter", "warrantyEnd")]
    assert values == ["356938035643809", 12345, "2027-03-05"]


def test_import_takes_date_order_from_other_rows(owner_client):
    import_devices(owner_client, "Kłos;;;Kasa;A;;01/02/2027", "Kłos;;;Kasa;B;;12/31/2027")

    warranty_ends = read_items(owner_client.get("/devices"), "warrantyEnd")
    assert sorted(warranty_ends) == ["2027-01-02", "2027-12-31"]


@pytest.mark.parametrize(
    ("customer_cells", "expected_index"),
    [("KŁOS;;", 0), (";123-456-32-18;", 0), ("Jan Lis;;600100201", 2), (";;600100200", 1)],
)
def test_import_finds_customer(owner_client, customers, customer_cells, expected_index):
    import_devices(owner_client, f"{customer_cells};Kasa")

    customer_ids = read_items(owner_client.get("/devices"), "customerId")
    assert customer_ids == [customers[expected_index]["id"]]


@pytest.mark.parametrize(
    ("line", "column_name", "expected_code"),
    [
        ("Jan Lis;;;Kasa", "Klient", "ambiguous_customer"),
        ("Kłos;7251801126;;Kasa", "Klient", "customer_not_found"),
        (";;;Kasa", "Klient", "required"),
        ("Kłos;;;;A", "Rodzaj", "required"),
        ("Kłos;;;Kasa;;1,5", "Licznik", "invalid"),
        ("Kłos;;;Kasa;;;01/02/2027", "Gwarancja do", "ambiguous_date"),
    ],
)
def test_import_refuses_device(owner_client, line, column_name, expected_code):
    result = import_devices(owner_client, line)

    assert read_problems(result["errors"]) == [(2, column_name, expected_code)]


def test_repeated_import_changes_nothing(owner_client):
    lines = ["Kłos;;;Kasa", "Kłos;;;Kasa;A;0", "Kłos;;;Kasa;B", ";;600100200;Kasa;A"]

    assert read_outcomes(import_devices(owner_client, *lines)) == ["created"] * 4
    assert read_outcomes(import_devices(owner_client, *lines)) == ["unchanged"] * 4


def test_import_updates_device_by_serial(owner_client):
    import_devices(owner_client, "Kłos;;;Kasa;ab1;100")

    import_devices(owner_client, "Kłos;;;;AB1;12 000")

    assert read_items(owner_client.get("/devices"), "counter") == [12000]


def test_counter_below_last_reading_is_reported_as_skipped(owner_client):
    import_devices(owner_client, "Kłos;;;Kasa;A;500")

    result = import_devices(owner_client, "Kłos;;;Kasa;A;100")

    assert read_outcomes(result) == ["unchanged"]
    assert read_problems(result["warnings"]) == [(2, "Licznik", "reading_below_previous")]


@pytest.mark.parametrize("counter", [60000, 150000, 151000])
def test_value_of_replaced_counter_is_reported_as_skipped(owner_client, customers, counter):
    device = create_device(owner_client, customers[0], serial="A", counter=150000)
    create_reading(owner_client, device, 200, isCounterReplaced=True)

    result = import_devices(owner_client, f"Kłos;;;Kopiarka;A;{counter}")

    assert read_items(owner_client.get("/devices"), "counter") == [200]
    assert read_problems(result["warnings"]) == [(2, "Licznik", "counter_replaced")]
