from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from serwo.core.clock import get_today
from tests.factories.customers import create_customer, create_device
from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    get_order,
    patch_order,
)
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)


def send_order(client, **fields):
    order = {"customerId": create_customer(client)["id"], "location": "mobile", "fault": "Hałas"}
    return client.post("/orders", json={**order, **fields})


def test_unassigned_order_is_new(office_client):
    assert create_order(office_client)["status"] == "new"


def test_first_order_of_each_company_has_number_one(office_client, other_company_client):
    create_order(other_company_client)

    assert create_order(office_client)["number"] == f"ZS/1/{get_today().year}"


def test_numbers_restart_at_new_year_in_warsaw(office_client):
    year = get_today().year
    create_order(office_client)

    with time_machine.travel(datetime(year, 12, 31, 23, 30, tzinfo=UTC)):
        assert create_order(office_client)["number"] == f"ZS/1/{year + 1}"


def test_concurrent_creates_take_consecutive_numbers(office_client):
    customer = create_customer(office_client)

    orders = run_concurrently(lambda _: create_order(office_client, customer), range(16))

    assert sorted(int(order["number"].split("/")[1]) for order in orders) == list(range(1, 17))


def test_repeated_create_stores_one_order(office_client):
    customer, order_id = create_customer(office_client), str(uuid4())

    run_concurrently(lambda _: create_order(office_client, customer, id=order_id), range(4))

    assert read_items(office_client.get("/orders"), "id") == [order_id]


def test_refused_create_uses_no_number(office_client):
    response = send_order(office_client, lines=[build_order_line(unitGross="95.00")])

    assert read_field_errors(response) == {"lines.0.unitNet": "required"}
    assert create_order(office_client)["number"].startswith("ZS/1/")


def test_create_refuses_repeated_line_id(office_client):
    response = send_order(office_client, lines=[build_order_line(id=str(uuid4()))] * 2)

    assert read_field_errors(response) == {"lines": "already_exists"}


def test_device_must_belong_to_customer(office_client):
    device_id = create_device(office_client, create_customer(office_client))["id"]
    order = create_order(office_client)
    expected = {"deviceId": "device_of_other_customer"}

    assert read_field_errors(send_order(office_client, deviceId=device_id)) == expected
    assert read_field_errors(patch_order(office_client, order, deviceId=device_id)) == expected


def test_create_refuses_disabled_technician(owner_client, technician_client):
    technician_id = technician_client.user["id"]
    read_json(owner_client.patch(f"/users/{technician_id}", json={"active": False}))

    response = send_order(owner_client, technicianId=technician_id)

    assert read_field_errors(response) == {"technicianId": "user_disabled"}


def test_update_changes_only_sent_fields(office_client):
    order = create_order(office_client, priority="urgent", dueDate="2027-03-12")

    assert read_json(patch_order(office_client, order, fault="Smugi")) == {
        **order,
        "fault": "Smugi",
    }


def test_price_mode_is_fixed_once_order_has_lines(office_client):
    order = create_order(office_client, lines=[build_order_line()])

    response = patch_order(office_client, order, priceMode="gross")

    assert read_refusal(response) == (409, "price_mode_locked")


def test_update_refuses_closed_order(office_client):
    order = change_order_status(office_client, create_order(office_client), "cancelled")

    assert read_refusal(patch_order(office_client, order, fault="Smugi")) == (409, "order_closed")


def test_technician_opens_order_for_themselves(technician_client):
    order = create_order(technician_client)

    assert (order["status"], order["canEdit"]) == ("assigned", True)
    assert order["technicianId"] == technician_client.user["id"]


def test_technician_cannot_assign_colleague(office_client, technician_client):
    assignment = {"technicianId": office_client.user["id"]}
    order = create_order(technician_client)

    assert send_order(technician_client, **assignment).status_code == 403
    assert patch_order(technician_client, order, **assignment).status_code == 403


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"fault": "Smugi"}),
        ("POST", "/status", {"status": "in_progress"}),
        ("POST", "/lines", build_order_line()),
        ("PATCH", "/lines/{child_id}", {"qty": "1"}),
        ("DELETE", "/lines/{child_id}", None),
        ("DELETE", "/photos/{child_id}", None),
        ("POST", "/signature", {"signerName": "Jan Lis"}),
    ],
)
def test_order_of_colleague_is_read_only(
    office_client, technician_client, method, path_suffix, body
):
    order = create_order(
        office_client, technicianId=office_client.user["id"], lines=[build_order_line()]
    )
    path = f"/orders/{order['id']}" + path_suffix.format(child_id=order["lines"][0]["id"])

    response = technician_client.request(method, path, json=body)

    assert read_refusal(response) == (403, "order_not_assigned")
    assert response.json()["details"] == {"technicianName": "Ola Kowalska"}
    assert get_order(technician_client, order) == {**order, "canEdit": False}


def test_order_of_other_company_is_not_found(office_client, other_company_client):
    order = create_order(other_company_client)

    assert office_client.get(f"/orders/{order['id']}").status_code == 404
    assert patch_order(office_client, order, fault="Smugi").status_code == 404
