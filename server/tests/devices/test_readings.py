from datetime import timedelta
from uuid import uuid4

import pytest

from serwo.core.clock import get_now
from tests.factories.counters import create_reading, get_device, post_reading
from tests.factories.customers import create_customer, create_device
from tests.factories.sync import build_mutation, sync_mutations
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


@pytest.fixture
def device(owner_client):
    return create_device(owner_client, create_customer(owner_client), serial="A7R0")


def read_counters(device):
    return [(counter["name"], counter["value"]) for counter in device["counters"]]


def list_reading_fields(client, device, field_name="value"):
    return read_items(client.get(f"/devices/{device['id']}/readings"), field_name)


def delete_reading(client, reading):
    return client.delete(f"/devices/{reading['deviceId']}/readings/{reading['id']}")


def rename_counter(client, reading, name):
    return client.patch(
        f"/devices/{reading['deviceId']}/counters/{reading['counterId']}", json={"name": name}
    )


def test_device_lists_last_value_of_each_counter(owner_client, device):
    for name, value in [("Mono", 100), ("Kolor", 30), ("mono", 150)]:
        create_reading(owner_client, device, value, counterName=name)

    device = get_device(owner_client, device)

    assert (device["counter"], read_counters(device)) == (150, [("Mono", 150), ("Kolor", 30)])


def test_counter_field_is_stored_as_reading(owner_client, device):
    read_json(owner_client.patch(f"/devices/{device['id']}", json={"counter": 500}))

    assert list_reading_fields(owner_client, device) == [500]


@pytest.mark.parametrize(("value", "expected_values"), [(900, [900, 500]), (100, [500])])
def test_imported_value_is_stored_unless_outdated(owner_client, device, value, expected_values):
    create_reading(owner_client, device, 500)
    content = f"Klient;Numer seryjny;Licznik\nPiekarnia Kłos;A7R0;{value}".encode()

    read_json(
        owner_client.post(
            "/imports",
            files={"file": ("devices.csv", content)},
            data={"entityType": "devices", "dryRun": "false"},
        )
    )

    assert list_reading_fields(owner_client, device) == expected_values
    assert get_device(owner_client, device)["counter"] == expected_values[0]


def test_lower_reading_requires_replacement(owner_client, device):
    create_reading(owner_client, device, 100)

    assert read_refusal(post_reading(owner_client, device, 5)) == (409, "reading_below_previous")
    assert create_reading(owner_client, device, 5, isCounterReplaced=True)["value"] == 5


def test_backdated_reading_cannot_exceed_next(owner_client, device):
    create_reading(owner_client, device, 100)

    response = post_reading(owner_client, device, 101, "2026-03-01")

    assert read_refusal(response) == (409, "reading_above_next")


def test_late_reading_sorts_by_its_own_time(technician_client, device):
    create_reading(technician_client, device, 200)
    yesterday = get_now() - timedelta(days=1)

    sync_mutations(
        technician_client,
        build_mutation(
            "create_counter_reading", deviceId=device["id"], value=150, occurred_at=yesterday
        ),
    )

    assert list_reading_fields(technician_client, device) == [200, 150]
    assert get_device(technician_client, device)["counter"] == 200


def test_device_created_offline_accepts_reading(technician_client):
    device_id, customer_id = str(uuid4()), create_customer(technician_client)["id"]

    response = sync_mutations(
        technician_client,
        build_mutation("create_device", id=device_id, customerId=customer_id, kind="Kopiarka"),
        build_mutation("create_counter_reading", deviceId=device_id, counterName="Mono", value=7),
    )

    assert read_counters(response["records"]["devices"][0]) == [("Mono", 7)]


def test_repeated_create_stores_one_reading(owner_client, device):
    reading = create_reading(owner_client, device, 100, id=str(uuid4()))

    assert create_reading(owner_client, device, 200, id=reading["id"]) == reading


def test_deleting_reading_restores_previous_value(office_client, device):
    create_reading(office_client, device, 100)

    delete_reading(office_client, create_reading(office_client, device, 2000))

    assert get_device(office_client, device)["counter"] == 100


def test_deleting_replacement_marks_next_reading(owner_client, device):
    create_reading(owner_client, device, 100)
    replacement = create_reading(owner_client, device, 5, isCounterReplaced=True)
    create_reading(owner_client, device, 20)

    delete_reading(owner_client, replacement)

    assert list_reading_fields(owner_client, device, "isCounterReplaced") == [True, False]


def test_technician_cannot_delete_reading(technician_client, device):
    reading = create_reading(technician_client, device, 100)

    assert read_refusal(delete_reading(technician_client, reading)) == (403, "forbidden")


def test_renamed_counter_keeps_its_value(owner_client, device):
    rename_counter(owner_client, create_reading(owner_client, device, 100), "Mono")

    assert read_counters(get_device(owner_client, device)) == [("Mono", 100)]


def test_counter_names_are_unique(owner_client, device):
    reading = create_reading(owner_client, device, 100)
    create_reading(owner_client, device, 30, counterName="Kolor")

    assert read_field_errors(rename_counter(owner_client, reading, "kolor")) == {
        "name": "already_exists"
    }


def test_queued_reading_follows_renamed_counter(owner_client, device):
    reading = create_reading(owner_client, device, 100, counterName="Mono")
    rename_counter(owner_client, reading, "Czarne")

    create_reading(owner_client, device, 200, counterId=reading["counterId"], counterName="Mono")

    assert read_counters(get_device(owner_client, device)) == [("Czarne", 200)]


def test_counter_of_other_device_is_refused(owner_client, device):
    other_device = create_device(owner_client, create_customer(owner_client))
    counter_id = create_reading(owner_client, other_device, 100)["counterId"]

    assert read_refusal(post_reading(owner_client, device, 200, counterId=counter_id)) == (
        404,
        "not_found",
    )
