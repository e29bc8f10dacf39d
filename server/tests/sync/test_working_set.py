import pytest

from serwo.core.clock import get_now
from tests.factories.contracts import create_contract
from tests.factories.customers import create_customer, create_device
from tests.factories.notes import create_note
from tests.factories.orders import build_order_line, change_order_status, create_order, patch_order
from tests.support.api import read_json, record_queries


def get_working_set(client):
    return read_json(client.get("/working-set"))


def get_ids(records):
    return {record["id"] for record in records}


def count_queries(client):
    with record_queries() as statements:
        get_working_set(client)
    return len(statements)


def test_working_set_holds_order_with_related_records(technician_client):
    customer = create_customer(technician_client)
    device = create_device(technician_client, customer)
    note = create_note(technician_client, customer)
    order = create_order(technician_client, customer, lines=[build_order_line()])

    working_set = get_working_set(technician_client)

    assert working_set["orders"] == [order]
    assert working_set["customers"] == [customer]
    assert working_set["devices"] == [device]
    assert working_set["notes"] == [note]


def test_closed_order_is_only_in_history(technician_client, order):
    closed_order = create_order(technician_client, {"id": order["customerId"]})
    change_order_status(technician_client, closed_order, "cancelled")

    working_set = get_working_set(technician_client)

    assert get_ids(working_set["orders"]) == {order["id"]}
    assert closed_order["id"] in get_ids(working_set["historyOrders"])


def test_technician_gets_only_own_orders(owner_client, technician_client, order):
    create_order(owner_client)

    assert get_ids(get_working_set(technician_client)["orders"]) == {order["id"]}


def test_office_gets_own_orders_before_newest_others(office_client, monkeypatch):
    monkeypatch.setattr("serwo.sync.record_sets.MAX_OPEN_ORDER_COUNT", 2)
    own_order = create_order(office_client, technicianId=office_client.user["id"])
    create_order(office_client)
    newest_order = create_order(office_client)

    assert get_ids(get_working_set(office_client)["orders"]) == get_ids([own_order, newest_order])


@pytest.fixture
def older_order(technician_client, monkeypatch):
    """The older of two open orders, in a working set that is limited to one."""
    monkeypatch.setattr("serwo.sync.record_sets.MAX_OPEN_ORDER_COUNT", 1)
    order = create_order(technician_client)
    create_order(technician_client)
    return order


def test_order_limit_keeps_older_order_in_progress(technician_client, older_order):
    change_order_status(technician_client, older_order, "in_progress")

    assert get_ids(get_working_set(technician_client)["orders"]) == {older_order["id"]}


def test_order_limit_keeps_older_order_scheduled_now(technician_client, older_order):
    patch_order(technician_client, older_order, scheduledAt=get_now().isoformat())

    assert get_ids(get_working_set(technician_client)["orders"]) == {older_order["id"]}


def test_device_limit_keeps_device_of_order(technician_client, monkeypatch):
    monkeypatch.setattr("serwo.sync.record_sets.MAX_DEVICES_PER_CUSTOMER", 1)
    customer = create_customer(technician_client)
    oldest, _, newest = [create_device(technician_client, customer) for _ in range(3)]
    create_order(technician_client, customer, deviceId=oldest["id"])

    assert get_ids(get_working_set(technician_client)["devices"]) == get_ids([oldest, newest])


def test_working_set_excludes_other_company(owner_client, other_company_client):
    create_order(owner_client)

    assert not any(get_working_set(other_company_client).values())


def test_query_count_does_not_grow_with_orders(technician_client):
    create_order(technician_client, lines=[build_order_line()])
    expected_count = count_queries(technician_client)
    for _ in range(3):
        create_order(technician_client, lines=[build_order_line()])

    assert count_queries(technician_client) == expected_count


def test_working_set_holds_active_contracts_without_fees(owner_client, order):
    customer = {"id": order["customerId"]}
    expected_id = create_contract(owner_client, customer)["id"]
    create_contract(owner_client, customer, end="2026-01-31")

    [contract] = get_working_set(owner_client)["contracts"]

    assert contract["id"] == expected_id
    assert not contract.keys() & {"monthlyNet", "counterPrices"}
