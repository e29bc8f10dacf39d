from datetime import timedelta

import pytest
import time_machine

from serwo.core.clock import get_now, get_today
from tests.factories.customers import create_customer, create_device
from tests.factories.orders import build_order_line, change_order_status, create_order, list_faults
from tests.support.api import read_field_errors


def test_list_filters_by_field(office_client, technician_client):
    customer = create_customer(office_client)
    device = create_device(office_client, customer)
    create_order(office_client, customer, fault="A", deviceId=device["id"])
    create_order(technician_client, fault="B", location="mobile")
    change_order_status(office_client, create_order(office_client, fault="C"), "cancelled")

    assert list_faults(office_client, status=["new", "cancelled"]) == ["C", "A"]
    assert list_faults(office_client, technicianId=technician_client.user["id"]) == ["B"]
    assert list_faults(office_client, location="mobile") == ["B"]
    assert list_faults(office_client, customerId=customer["id"]) == ["A"]
    assert list_faults(office_client, deviceId=device["id"]) == ["A"]


def test_period_includes_both_ends_in_warsaw_time(office_client):
    create_order(office_client, fault="due", dueDate="2020-01-01")
    create_order(office_client, fault="visit", scheduledAt="2020-01-31T23:30:00+01:00")
    create_order(office_client, fault="next month", scheduledAt="2020-02-01T00:30:00+01:00")
    create_order(office_client, fault="undated")

    assert list_faults(office_client, dateFrom="2020-01-01", dateTo="2020-01-31") == [
        "visit",
        "due",
    ]


def test_period_matches_creation_date_only_of_undated_order(office_client):
    create_order(office_client, fault="due", dueDate="2020-01-01")
    create_order(office_client, fault="visit", scheduledAt="2020-01-31T10:00:00Z")
    create_order(office_client, fault="undated")

    assert list_faults(office_client, dateFrom="2021-01-01") == ["undated"]


def test_today_includes_unfinished_overdue_orders(office_client):
    today, yesterday = str(get_today()), str(get_today() - timedelta(days=1))
    with time_machine.travel(get_now() - timedelta(days=3)):
        create_order(office_client, fault="old")
        create_order(office_client, fault="overdue", dueDate=yesterday)
        create_order(office_client, fault="due", dueDate=today)
        cancelled_order = create_order(office_client, dueDate=yesterday)
        change_order_status(office_client, cancelled_order, "cancelled")
    create_order(office_client, fault="created")

    assert list_faults(office_client, isToday=True) == ["created", "due", "overdue"]


def test_uninvoiced_lists_finished_chargeable_orders(office_client):
    create_order(office_client, fault="open", lines=[build_order_line()])
    for fault, price in (("chargeable", "100"), ("free", "0")):
        order = create_order(office_client, fault=fault, lines=[build_order_line(unitNet=price)])
        change_order_status(office_client, order, "in_progress", "done")

    assert list_faults(office_client, isUninvoiced=True) == ["chargeable"]


@pytest.mark.parametrize(
    ("sort", "expected"), [("newest", "DCBA"), ("oldest", "ABCD"), ("due_date", "DACB")]
)
def test_pages_follow_sort_order(office_client, sort, expected):
    due_dates = {"A": "2027-02-01", "B": None, "C": "2027-03-01", "D": "2027-01-01"}
    for fault, due_date in due_dates.items():
        create_order(office_client, fault=fault, dueDate=due_date)

    assert list_faults(office_client, sort=sort) == list(expected)


@pytest.mark.parametrize("sort", ["newest", "due_date"])
def test_pages_return_each_tied_order_once(office_client, sort):
    with time_machine.travel(get_now(), tick=False):
        for fault in "ABCDE":
            create_order(office_client, fault=fault)

    assert sorted(list_faults(office_client, sort=sort)) == list("ABCDE")


def test_list_refuses_invalid_cursor(office_client):
    assert read_field_errors(office_client.get("/orders?cursor=abc")) == {"cursor": "invalid"}


def test_invalid_filters_are_refused_by_name(office_client):
    response = office_client.get("/orders?status=new&status=lost&technicianId=x")

    assert read_field_errors(response) == {"status.1": "invalid", "technicianId": "invalid"}
