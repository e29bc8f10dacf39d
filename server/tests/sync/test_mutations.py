from unittest.mock import Mock
from uuid import uuid4

import pytest
from psycopg.errors import NumericValueOutOfRange
from sqlalchemy import exc

from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    get_order,
    patch_order,
)
from tests.factories.sync import build_mutation, build_note_mutation, read_outcomes, sync_mutations
from tests.support.api import read_refusal, run_concurrently


def build_line_mutation(order, **fields):
    return build_mutation("create_order_line", orderId=order["id"], **build_order_line(**fields))


def build_status_mutation(order, status, **fields):
    return build_mutation("change_order_status", orderId=order["id"], status=status, **fields)


def build_order_mutation(**fields):
    return build_mutation("create_order", location="workshop", fault="Nie grzeje", **fields)


def test_batch_applies_whole_visit_in_order(technician_client):
    customer_id, device_id = str(uuid4()), str(uuid4())
    order = {"id": str(uuid4()), "customerId": customer_id}

    response = sync_mutations(
        technician_client,
        build_mutation("create_customer", id=customer_id, name="Jan Lis"),
        build_mutation("create_device", id=device_id, customerId=customer_id, kind="Piec"),
        build_order_mutation(**order, deviceId=device_id),
        build_status_mutation(order, "in_progress"),
        build_line_mutation(order),
        build_note_mutation(order, id=str(uuid4())),
        build_mutation("create_order_signature", orderId=order["id"], signerName="Jan Lis"),
        build_status_mutation(order, "done"),
    )

    assert read_outcomes(response) == ["applied"] * 8
    assert [len(records) for records in response["records"].values()] == [1, 1, 1, 1]
    assert response["records"]["orders"][0]["status"] == "done"


def test_repeated_mutation_has_no_second_effect(technician_client, order):
    mutation = build_line_mutation(order)
    sync_mutations(technician_client, mutation)

    assert read_outcomes(sync_mutations(technician_client, mutation)) == ["applied"]
    assert len(get_order(technician_client, order)["lines"]) == 2


def test_concurrent_repeats_apply_batch_once_in_order(technician_client, order):
    mutations = [build_line_mutation(order, name=name) for name in "ABC"]

    responses = run_concurrently(lambda _: sync_mutations(technician_client, *mutations), range(8))

    assert [read_outcomes(response) for response in responses] == [["applied"] * 3] * 8
    added_lines = get_order(technician_client, order)["lines"][1:]
    assert [line["name"] for line in added_lines] == ["A", "B", "C"]


def test_rejected_mutation_blocks_only_its_order(technician_client, order):
    response = sync_mutations(
        technician_client,
        build_line_mutation(order, qty="1,2,3"),
        build_note_mutation(order),
        build_note_mutation(create_order(technician_client)),
    )

    assert read_outcomes(response) == ["validation_failed", "blocked", "applied"]


def test_rejected_create_blocks_dependent_records(technician_client):
    order = {"id": str(uuid4()), "customerId": str(uuid4())}

    response = sync_mutations(
        technician_client,
        build_mutation("create_customer", id=order["customerId"], name="Lis", nip="1"),
        build_order_mutation(**order),
        build_line_mutation(order),
    )

    assert read_outcomes(response) == ["validation_failed", "blocked", "blocked"]


def test_rejected_mutation_is_rolled_back(owner_client, order):
    order = change_order_status(owner_client, order, "in_progress")

    response = sync_mutations(
        owner_client,
        build_mutation("update_order", orderId=order["id"], technicianId=None),
        build_mutation("create_customer", name="Jan Lis"),
    )

    assert read_outcomes(response) == ["validation_failed", "applied"]
    assert get_order(owner_client, order) == order


def test_rejected_mutation_can_be_retried(technician_client, order):
    mutation = build_status_mutation(order, "done")
    assert read_outcomes(sync_mutations(technician_client, mutation)) == ["invalid_transition"]

    change_order_status(technician_client, order, "in_progress")

    assert read_outcomes(sync_mutations(technician_client, mutation)) == ["applied"]


def test_mutation_requires_role_of_its_route(technician_client, order):
    mutation = build_mutation("update_customer", customerId=order["customerId"], city="Zgierz")

    assert read_outcomes(sync_mutations(technician_client, mutation)) == ["forbidden"]


def test_other_company_neither_changes_nor_reads_order(other_company_client, order):
    response = sync_mutations(other_company_client, build_note_mutation(order))

    assert read_outcomes(response) == ["not_found"]
    assert not any(response["records"].values())


def test_route_that_is_not_queueable_is_rejected(owner_client):
    mutation = build_mutation("update_user", userId=owner_client.user["id"], name="Jan Lis")

    assert read_outcomes(sync_mutations(owner_client, mutation)) == ["validation_failed"]


def test_refusal_for_reassigned_order_names_new_technician(owner_client, technician_client, order):
    patch_order(owner_client, order, technicianId=owner_client.user["id"])

    [result] = sync_mutations(technician_client, build_line_mutation(order))["results"]

    assert result["error"]["code"] == "order_not_assigned"
    assert result["error"]["details"] == {"technicianName": "Anna Nowak"}


def test_cancelled_order_accepts_note_and_refuses_line(owner_client, technician_client, order):
    change_order_status(owner_client, order, "cancelled")

    response = sync_mutations(
        technician_client, build_note_mutation(order), build_line_mutation(order)
    )

    assert read_outcomes(response) == ["applied", "order_closed"]


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (RuntimeError(), "internal_error"),
        (exc.DataError(None, None, NumericValueOutOfRange()), "amount_too_large"),
    ],
)
def test_unexpected_error_rejects_only_its_mutation(
    technician_client, order, monkeypatch, error, expected_code
):
    monkeypatch.setattr("serwo.notes.service.create_note", Mock(side_effect=error))

    response = sync_mutations(
        technician_client, build_note_mutation(order), build_mutation("create_customer", name="Lis")
    )

    assert read_outcomes(response) == [expected_code, "applied"]


def test_database_outage_fails_request_for_retry(technician_client, order, monkeypatch):
    error = exc.OperationalError(None, None, ConnectionError())
    monkeypatch.setattr("serwo.notes.service.create_note", Mock(side_effect=error))

    response = technician_client.post("/sync", json={"mutations": [build_note_mutation(order)]})

    assert read_refusal(response) == (503, "service_unavailable")
