from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from serwo.core.clock import get_business_date, get_day_start, get_now
from serwo.orders.status import get_closing_time
from tests.factories.orders import build_order_line
from tests.factories.sync import build_mutation, build_note_mutation, read_outcomes, sync_mutations
from tests.support.api import read_items


@pytest.fixture(autouse=True)
def stop_clock(order, time_machine):
    time_machine.move_to(get_now(), tick=False)


def get_note_age(client):
    [created_at] = read_items(client.get("/notes"), "createdAt")
    return get_now() - datetime.fromisoformat(created_at)


@pytest.mark.parametrize(("age_days", "expected_age_days"), [(14, 14), (-1, 0), (91, 0)])
def test_implausible_time_is_replaced_by_server_time(
    technician_client, order, age_days, expected_age_days
):
    occurred_at = get_now() - timedelta(days=age_days)

    sync_mutations(technician_client, build_note_mutation(order, occurred_at=occurred_at))

    assert get_note_age(technician_client) == timedelta(days=expected_age_days)


@pytest.mark.parametrize("clock_error_days", [-40, 40])
def test_error_of_phone_clock_is_removed(technician_client, order, clock_error_days):
    phone_time = get_now() + timedelta(days=clock_error_days)
    mutation = build_note_mutation(order, occurred_at=phone_time - timedelta(hours=3))
    sent_at = phone_time - timedelta(seconds=10)

    technician_client.post("/sync", json={"mutations": [mutation], "sentAt": sent_at.isoformat()})

    assert get_note_age(technician_client) == timedelta(hours=3)


def test_status_change_is_not_dated_before_opening(technician_client, order):
    mutation = build_mutation(
        "change_order_status",
        orderId=order["id"],
        status="in_progress",
        occurred_at=get_now() - timedelta(days=1),
    )

    response = sync_mutations(technician_client, mutation)

    opening, change = response["records"]["orders"][0]["statusHistory"]
    assert change["occurredAt"] == opening["occurredAt"]


def test_late_signature_does_not_replace_newer_one(owner_client, technician_client, order):
    queued_signature = build_mutation(
        "create_order_signature",
        orderId=order["id"],
        signerName="Jan Lis",
        occurred_at=get_now() - timedelta(hours=3),
    )
    owner_client.post(f"/orders/{order['id']}/signature", json={"signerName": "Ewa Lis"})

    response = sync_mutations(technician_client, queued_signature)

    assert read_outcomes(response) == ["applied"]
    assert response["records"]["orders"][0]["signature"]["signerName"] == "Ewa Lis"


def test_late_handover_does_not_enter_settled_month(technician_client, order):
    occurred_at = get_now() - timedelta(days=60)
    order_id = str(uuid4())
    fields = {"customerId": order["customerId"], "location": "mobile", "fault": "Nie grzeje"}

    response = sync_mutations(
        technician_client,
        build_mutation(
            "create_order",
            id=order_id,
            lines=[build_order_line()],
            occurred_at=occurred_at,
            **fields,
        ),
        *(
            build_mutation(
                "change_order_status", orderId=order_id, status=status, occurred_at=occurred_at
            )
            for status in ("in_progress", "done", "handed_over")
        ),
    )

    assert datetime.fromisoformat(response["records"]["orders"][0]["closedAt"]) == get_now()


@pytest.mark.parametrize(
    ("sync_date", "expected_date"),
    [(date(2027, 2, 5), date(2027, 1, 31)), (date(2027, 2, 6), date(2027, 2, 6))],
)
def test_month_accepts_handovers_for_five_more_days(time_machine, sync_date, expected_date):
    time_machine.move_to(get_day_start(sync_date), tick=False)

    assert get_business_date(get_closing_time(get_day_start(date(2027, 1, 31)))) == expected_date
