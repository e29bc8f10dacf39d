from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.factories.customers import create_customer
from tests.factories.orders import build_order_line, change_order_status, create_order
from tests.factories.reports import (
    close_order,
    create_closed_order,
    get_report,
    read_columns,
    read_series,
)
from tests.factories.sync import build_mutation, sync_mutations


def test_work_is_grouped_by_technician_and_location(owner_client, technician_client):
    create_closed_order(technician_client, "100.00", build_order_line(kind="part"))
    create_closed_order(technician_client, "50.00", location="mobile")
    change_order_status(owner_client, create_order(owner_client), "cancelled")

    report = get_report(owner_client, "service-work")

    columns = ("openedCount", "closedCount", "labourNet", "partsNet")
    assert read_columns(report["rows"], "technicianName", "location", *columns) == [
        ("Marek Wójcik", "workshop", 1, 1, "100.00", "200.00"),
        ("Marek Wójcik", "mobile", 1, 1, "50.00", "0.00"),
        (None, "workshop", 1, 0, "0.00", "0.00"),
    ]
    assert read_columns([*report["locationTotals"], report["totals"]], *columns) == [
        (2, 1, "100.00", "200.00"),
        (1, 1, "50.00", "0.00"),
        (3, 2, "150.00", "200.00"),
    ]


def test_turnaround_is_averaged_over_orders(owner_client, technician_client, time_machine):
    slow_order = create_order(owner_client, lines=[build_order_line()])
    time_machine.shift(timedelta(days=4))
    close_order(owner_client, slow_order)
    create_closed_order(technician_client, "50.00")
    create_closed_order(technician_client, "50.00")

    report = get_report(owner_client, "service-work")

    assert [row["averageTurnaroundDays"] for row in report["rows"]] == ["4", "0"]
    assert report["totals"]["averageTurnaroundDays"] == "1.3"


def test_order_done_offline_is_dated_by_its_opening(owner_client, technician_client):
    opened_at, order_id = datetime(2027, 1, 12, 7, tzinfo=UTC), str(uuid4())
    opening = build_mutation(
        "create_order",
        occurred_at=opened_at,
        id=order_id,
        customerId=create_customer(owner_client)["id"],
        location="mobile",
        fault="Nie drukuje",
        lines=[build_order_line()],
    )
    closed_at = opened_at + timedelta(hours=12)
    status_changes = [
        build_mutation(
            "change_order_status", occurred_at=closed_at, orderId=order_id, status=status
        )
        for status in ("in_progress", "done", "handed_over")
    ]
    sync_mutations(technician_client, opening, *status_changes)

    totals = get_report(owner_client, "service-work", "2027-01-12", "2027-01-12")["totals"]

    assert (totals["openedCount"], totals["averageTurnaroundDays"]) == (1, "0.5")


def test_headline_counts_closed_orders(owner_client, time_machine):
    create_closed_order(owner_client, "50.00")
    time_machine.shift(timedelta(days=2))
    create_closed_order(owner_client, "50.00")
    create_closed_order(owner_client, "50.00")

    report = get_report(owner_client, "service-work", "2027-01-16")

    assert (report["unit"], read_series(report)) == ("count", ["0", "2"])
    assert (report["totals"]["closedCount"], report["headline"]["previousValue"]) == (2, "1")
