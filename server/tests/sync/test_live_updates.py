"""Sockets connect to a uvicorn process and writes run in this one, so events cross Redis."""

import pytest
from websockets.exceptions import ConnectionClosed

from serwo.core.database import open_session
from serwo.customers.models import Customer
from tests.factories.accounts import generate_password, update_user
from tests.factories.customers import create_customer
from tests.factories.orders import add_order_line
from tests.support.events import connect_events, receive_changes, subscribe_user
from tests.support.processes import reserve_closed_port, run_live_server


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_changes(websocket)
    return closure.value.rcvd.code


@pytest.fixture
def websocket(live_client, technician_client):
    with subscribe_user(live_client, technician_client) as websocket:
        yield websocket


@pytest.mark.parametrize("first_message", ["not-a-token", "żółć", "", b"\xff"])
def test_invalid_token_closes_socket(live_client, first_message):
    with connect_events(live_client) as websocket:
        websocket.send(first_message)

        assert receive_close_code(websocket) == 4401


def test_socket_receives_only_changes_of_own_company(websocket, owner_client, other_company_client):
    create_customer(other_company_client)
    customer = create_customer(owner_client)

    assert receive_changes(websocket) == [{"entity": "customer", "id": customer["id"]}]


def test_new_line_is_published_as_change_of_order(live_client, owner_client, order):
    with subscribe_user(live_client, owner_client) as websocket:
        add_order_line(owner_client, order)

        assert receive_changes(websocket) == [{"entity": "order", "id": order["id"]}]


def test_refused_write_publishes_nothing(websocket, owner_client):
    owner_client.patch(f"/users/{owner_client.user['id']}", json={"active": False})
    customer = create_customer(owner_client)

    assert receive_changes(websocket) == [{"entity": "customer", "id": customer["id"]}]


def test_bulk_change_is_published_without_ids(websocket, owner_client):
    with open_session(owner_client.company_id) as session:
        session.add_all(Customer(name="Jan Lis") for _ in range(51))

    assert receive_changes(websocket) == [{"entity": "customer", "id": None}]


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "office"}])
def test_access_change_closes_socket(websocket, owner_client, technician_client, fields):
    update_user(owner_client, technician_client.user, **fields)

    assert receive_close_code(websocket) == 4401


def test_new_password_closes_socket(websocket, owner_client, technician_client):
    path = f"/users/{technician_client.user['id']}/password"

    owner_client.post(path, json={"password": generate_password()})

    assert receive_close_code(websocket) == 4401


def test_new_name_keeps_socket_open(websocket, owner_client, technician_client):
    user = update_user(owner_client, technician_client.user, name="Marek Żuk")

    assert receive_changes(websocket) == [{"entity": "user", "id": user["id"]}]


@pytest.mark.parametrize(
    ("variable_name", "scheme"), [("REDIS_URL", "redis"), ("DATABASE_URL", "postgresql")]
)
def test_outage_closes_socket_for_retry(owner_client, variable_name, scheme):
    with (
        reserve_closed_port() as port,
        run_live_server(environment={variable_name: f"{scheme}://127.0.0.1:{port}"}) as live_client,
        connect_events(live_client) as websocket,
    ):
        websocket.send(owner_client.access_token)

        assert receive_close_code(websocket) == 1013
