import json
from pathlib import Path

import pytest

from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    get_order,
    patch_order,
)
from tests.support.api import read_field_errors, read_json, read_refusal

RULES_PATH = Path(__file__).parents[3] / "test-vectors" / "rules.json"
NEXT_STATUSES = json.loads(RULES_PATH.read_bytes())["nextStatuses"]
STEPS_TO_STATUS = {
    "new": [],
    "assigned": [],
    "in_progress": ["in_progress"],
    "waiting_parts": ["in_progress", "waiting_parts"],
    "done": ["in_progress", "done"],
    "handed_over": ["in_progress", "done", "handed_over"],
    "cancelled": ["cancelled"],
}


def create_order_in_status(client, status):
    technician_id = client.user["id"] if status == "assigned" else None
    order = create_order(client, technicianId=technician_id, lines=[build_order_line()])
    return change_order_status(client, order, *STEPS_TO_STATUS[status])


def send_status(client, order, status, **fields):
    return client.post(f"/orders/{order['id']}/status", json={"status": status, **fields})


def list_history(order):
    return [change["status"] for change in order["statusHistory"]]


@pytest.mark.parametrize("status", NEXT_STATUSES)
def test_transitions_match_test_vectors(office_client, status):
    targets = NEXT_STATUSES.keys() - {status}

    status_codes = {}
    for target in targets:
        order = create_order_in_status(office_client, status)
        status_codes[target] = send_status(office_client, order, target).status_code

    assert status_codes == {
        target: 200 if target in NEXT_STATUSES[status] else 409 for target in targets
    }


def test_status_follows_technician_until_work_starts(office_client, technician_client):
    order = create_order(office_client)

    for technician_id in (technician_client.user["id"], None):
        read_json(patch_order(office_client, order, technicianId=technician_id))

    assert list_history(get_order(office_client, order)) == ["new", "assigned", "new"]


def test_starting_new_order_assigns_actor(office_client):
    order = create_order_in_status(office_client, "in_progress")

    assert order["technicianId"] == office_client.user["id"]


def test_started_order_needs_technician(office_client):
    order = create_order_in_status(office_client, "in_progress")

    response = patch_order(office_client, order, technicianId=None)

    assert read_field_errors(response) == {"technicianId": "required"}


def test_done_needs_line(office_client):
    order = change_order_status(office_client, create_order(office_client), "in_progress")

    assert read_refusal(send_status(office_client, order, "done")) == (409, "order_has_no_lines")


def test_stale_change_is_refused_with_current_status(office_client):
    order = create_order_in_status(office_client, "done")

    response = send_status(office_client, order, "in_progress", fromStatus="assigned")

    assert read_refusal(response) == (409, "invalid_transition")
    assert response.json()["details"] == {"status": "done"}


def test_repeated_change_is_recorded_once(office_client):
    order = change_order_status(office_client, create_order(office_client), *["in_progress"] * 2)

    assert list_history(order) == ["new", "in_progress"]


@pytest.mark.parametrize("status", ["done", "handed_over", "cancelled"])
def test_only_handover_sets_closing_time(office_client, status):
    order = create_order_in_status(office_client, status)

    assert (order["closedAt"] is not None) == (status == "handed_over")


def test_reopening_clears_finishing_time(office_client):
    order = create_order_in_status(office_client, "done")

    assert order["finishedAt"] is not None
    assert change_order_status(office_client, order, "in_progress")["finishedAt"] is None


def test_history_names_user_and_reason(office_client):
    response = send_status(office_client, create_order(office_client), "cancelled", reason="Koszt")

    change = read_json(response)["statusHistory"][-1]
    assert (change["userName"], change["reason"]) == ("Ola Kowalska", "Koszt")
