import pytest
import time_machine

from tests.factories.counters import get_device
from tests.factories.customers import create_customer, create_device
from tests.factories.orders import build_order_line, create_order
from tests.factories.reminders import format_relative_date
from tests.factories.reports import close_order
from tests.support.api import read_items, read_json


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client)


@pytest.fixture
def device(owner_client, customer):
    return create_device(
        owner_client, customer, serviceIntervalMonths=6, nextServiceDate="2026-08-01"
    )


def test_interval_sets_first_service_date(owner_client, customer):
    with time_machine.travel("2030-03-10T10:00:00Z"):
        device = create_device(owner_client, customer, serviceIntervalMonths=12)

    assert device["nextServiceDate"] == "2031-03-10"


def test_list_holds_overdue_and_next_30_days(owner_client, customer):
    late_date, near_date, overdue_date = map(format_relative_date, (31, 30, -5))
    for day in (late_date, near_date, overdue_date, None):
        create_device(owner_client, customer, nextServiceDate=day)

    assert read_items(owner_client.get("/due-devices"), "nextServiceDate") == [
        overdue_date,
        near_date,
    ]


def test_order_list_filters_inspections(owner_client, customer, device):
    inspection = create_order(owner_client, customer, deviceId=device["id"], isInspection=True)
    create_order(owner_client, customer, deviceId=device["id"])

    response = owner_client.get("/orders", params={"isInspection": True})

    assert read_items(response, "id") == [inspection["id"]]


@pytest.mark.parametrize(("is_inspection", "expected"), [(True, 0), (False, 1)])
def test_dashboard_counts_devices_without_inspection(
    owner_client, customer, device, is_inspection, expected
):
    create_order(owner_client, customer, deviceId=device["id"], isInspection=is_inspection)

    assert read_json(owner_client.get("/dashboard"))["dueDeviceCount"] == expected


@pytest.mark.parametrize(
    ("is_inspection", "expected"), [(True, "2031-02-28"), (False, "2026-08-01")]
)
def test_only_inspection_sets_next_date(owner_client, customer, device, is_inspection, expected):
    fields = {"deviceId": device["id"], "isInspection": is_inspection}

    with time_machine.travel("2030-08-31T10:00:00Z"):
        order = create_order(owner_client, customer, lines=[build_order_line()], **fields)
        close_order(owner_client, order)

    assert get_device(owner_client, device)["nextServiceDate"] == expected


def test_service_due_message_names_device_and_date(owner_client, device):
    response = owner_client.get(
        "/message-templates/service_due/render", params={"deviceId": device["id"]}
    )

    assert "Urządzenie: Kopiarka\nTermin przeglądu: 01.08.2026" in read_json(response)["body"]
