import pytest

from tests.factories.orders import create_order
from tests.support.api import read_items, read_json


@pytest.fixture
def order_ids(owner_client):
    """An unscheduled order, a visit on 11 March in Warsaw and a visit on 10 March."""
    instants = (None, "2026-03-10T23:30:00Z", "2026-03-10T08:00:00Z")
    return [create_order(owner_client, scheduledAt=instant)["id"] for instant in instants]


def test_visit_period_follows_business_days(owner_client, order_ids):
    response = owner_client.get("/orders?scheduledFrom=2026-03-10&scheduledTo=2026-03-10")

    assert read_items(response, "id") == [order_ids[2]]


def test_list_filters_unscheduled_orders(owner_client, order_ids):
    assert read_items(owner_client.get("/orders?isScheduled=false"), "id") == [order_ids[0]]


def test_visit_sort_pages_through_unscheduled_orders(owner_client, order_ids):
    unscheduled_ids = sorted([order_ids[0], create_order(owner_client)["id"]])
    query = {"sort": "scheduled_at", "limit": 3}

    first_page = owner_client.get("/orders", params=query)
    last_page = owner_client.get(
        "/orders", params={**query, "cursor": read_json(first_page)["nextCursor"]}
    )

    listed_ids = read_items(first_page, "id") + read_items(last_page, "id")
    assert listed_ids == [order_ids[2], order_ids[1], *unscheduled_ids]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"location": "mobile", "siteAddress": "ul. Polna 1"}, "ul. Polna 1"),
        ({"location": "mobile"}, "ul. Zielona 5, 90-601 Łódź"),
        ({"location": "workshop"}, None),
    ],
)
def test_visit_address_defaults_to_customer_address(owner_client, fields, expected):
    create_order(owner_client, **fields)

    assert read_items(owner_client.get("/orders"), "visitAddress") == [expected]
