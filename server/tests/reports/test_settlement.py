from datetime import datetime, timedelta

import pytest

from tests.factories.accounts import update_user
from tests.factories.orders import build_order_line, change_order_status, create_order
from tests.factories.reports import (
    close_order,
    create_closed_order,
    get_report,
    read_columns,
    read_series,
    request_report,
)
from tests.factories.sync import build_mutation, sync_mutations
from tests.support.api import read_json

REPORT_NAME = "technician-settlement"
JANUARY = ("2027-01-01", "2027-01-31")
FEBRUARY = ("2027-02-01", "2027-02-28")
BOTH_MONTHS = ("2027-01-01", "2027-02-28")


def get_settlement_rows(client, period=JANUARY):
    rows = get_report(client, REPORT_NAME, *period)["rows"]
    return read_columns(rows, "orderCount", "labourNet", "commissionPct", "commissionAmount")


def request_orders(client, technician_client, period=JANUARY, **query):
    technician_id = technician_client.user["id"]
    path = f"{REPORT_NAME}/orders"
    return request_report(client, path, *period, technicianId=technician_id, **query)


def test_commission_is_rate_of_labour_on_closed_orders(owner_client, technician_client):
    create_closed_order(technician_client, "100.00", build_order_line())
    create_closed_order(technician_client, "200.00", build_order_line(kind="part"))

    assert get_settlement_rows(owner_client) == [(2, "500.00", "10", "50.00")]


@pytest.mark.parametrize("statuses", [("in_progress", "done"), ("in_progress", "cancelled")])
def test_order_that_is_not_handed_over_is_left_out(owner_client, statuses):
    order = create_order(owner_client, lines=[build_order_line()])
    change_order_status(owner_client, order, *statuses)

    assert get_settlement_rows(owner_client) == []


def test_order_without_labour_is_counted(owner_client):
    close_order(owner_client, create_order(owner_client, lines=[build_order_line(kind="part")]))

    assert get_settlement_rows(owner_client) == [(1, "0.00", "0", "0.00")]


def test_month_ends_at_warsaw_midnight(owner_client, technician_client, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-31T23:30+01:00"))
    create_closed_order(technician_client, "100.00")
    time_machine.move_to(datetime.fromisoformat("2027-02-01T00:30+01:00"))
    create_closed_order(technician_client, "300.00")

    february = get_report(owner_client, REPORT_NAME, *FEBRUARY)["headline"]

    assert get_settlement_rows(owner_client) == [(1, "100.00", "10", "10.00")]
    assert (february["value"], february["previousValue"]) == ("30.00", "10.00")


def test_rate_change_leaves_earlier_months(owner_client, technician_client, time_machine):
    create_closed_order(technician_client, "100.00")
    time_machine.shift(timedelta(days=20))
    create_closed_order(technician_client, "100.00")

    path = f"/users/{technician_client.user['id']}"
    read_json(owner_client.patch(path, json={"commissionPct": "12.5"}))

    assert get_settlement_rows(owner_client, BOTH_MONTHS) == [(2, "200.00", None, "22.50")]


def test_late_handover_takes_rate_of_its_month(owner_client, technician_client, time_machine):
    order = create_order(technician_client, lines=[build_order_line()])
    change_order_status(technician_client, order, "in_progress", "done")
    handover = build_mutation("change_order_status", orderId=order["id"], status="handed_over")
    time_machine.move_to(datetime.fromisoformat("2027-02-01T08:00+01:00"))
    for commission_pct in ("25", "20"):
        update_user(owner_client, technician_client.user, commissionPct=commission_pct)

    sync_mutations(technician_client, handover)

    assert get_settlement_rows(owner_client) == [(1, "200.00", "10", "20.00")]


def test_orders_and_series_add_up_to_row(owner_client, technician_client, time_machine):
    for _ in range(3):
        create_closed_order(technician_client, "10.05")
        time_machine.shift(timedelta(days=1))

    report = get_report(owner_client, REPORT_NAME, "2027-01-15", "2027-01-17")
    page = read_json(request_orders(owner_client, technician_client, limit=2))
    last_page = read_json(
        request_orders(owner_client, technician_client, cursor=page["nextCursor"])
    )

    order_amounts = [order["commissionAmount"] for order in page["items"] + last_page["items"]]
    assert report["totals"]["commissionAmount"] == report["headline"]["value"] == "3.02"
    assert order_amounts == read_series(report) == ["1.01", "1.00", "1.01"]


def test_longer_period_equals_sum_of_its_months(owner_client, technician_client, time_machine):
    create_closed_order(technician_client, "10.05")
    time_machine.shift(timedelta(days=20))
    create_closed_order(technician_client, "10.05")

    amounts = [
        get_report(owner_client, REPORT_NAME, *period, interval="year")["headline"]["value"]
        for period in (JANUARY, FEBRUARY, BOTH_MONTHS)
    ]
    orders = read_json(request_orders(owner_client, technician_client, BOTH_MONTHS))["items"]

    assert amounts == ["1.01", "1.01", "2.02"]
    assert [order["commissionAmount"] for order in orders] == ["1.01", "1.01"]


def test_technician_sees_only_own_settlement(owner_client, technician_client):
    create_closed_order(owner_client, "900.00")
    own_order = create_closed_order(technician_client, "100.00")

    orders = read_json(request_orders(technician_client, technician_client, q="klos"))["items"]

    assert get_settlement_rows(technician_client) == [(1, "100.00", "10", "10.00")]
    assert [order["id"] for order in orders] == [own_order["id"]]
    assert request_orders(technician_client, owner_client).status_code == 403


@pytest.mark.parametrize("file_format", ["csv", "print-document"])
def test_technician_file_has_only_own_row(owner_client, technician_client, file_format):
    create_closed_order(owner_client, "900.00")
    create_closed_order(technician_client, "100.00")

    text = request_report(technician_client, f"{REPORT_NAME}/{file_format}").text

    assert technician_client.user["name"] in text
    assert owner_client.user["name"] not in text
