import json
import logging

import pytest
from sqlalchemy import exc, text

from serwo.core.database import open_session
from serwo.core.logs import JsonFormatter
from tests.factories.customers import create_customer
from tests.factories.workspaces import register_workspace
from tests.support.environment import create_temporary_database
from tests.support.events import connect_events, receive_changes
from tests.support.processes import read_log_entries, run_live_server, wait_until


@pytest.fixture
def log_path(server_environment, tmp_path):
    return tmp_path / "api.log"


def test_request_is_logged_with_its_id_and_route(live_client, live_log_path):
    response = live_client.get("/customers/1")

    [entry] = wait_until(lambda: read_log_entries(live_log_path, response))

    assert (entry["route"], entry["status"]) == ("/customers/{customerId}", 401)


def test_log_holds_no_request_data(log_path):
    with run_live_server(log_path=log_path) as live_client:
        client = register_workspace(live_client, email="kowalski@example.com")
        create_customer(client, name="kowalski")
        for path in ("/customers?q=kowalski", "/customers/kowalski", "/kowalski"):
            client.get(path)
        with connect_events(live_client, "/events?q=kowalski") as websocket:
            websocket.send(client.access_token)
            receive_changes(websocket)

    log_text = log_path.read_text()
    assert log_text.count("Request finished.") == 5
    assert "kowalski" not in log_text
    assert client.access_token not in log_text


def test_unhandled_error_is_logged_with_request_id(log_path):
    with (
        create_temporary_database() as unmigrated_url,
        run_live_server(environment={"DATABASE_URL": unmigrated_url}, log_path=log_path) as client,
    ):
        response = client.post("/auth/demo")

    request_entry, error_entry = read_log_entries(log_path, response)
    assert request_entry["status"] == response.status_code == 500
    assert error_entry["exception"]["type"] == "sqlalchemy.exc.ProgrammingError"


@pytest.mark.usefixtures("server_environment")
def test_database_error_is_logged_without_its_value():
    with pytest.raises(exc.DataError, match="kowalski") as error, open_session() as session:
        session.execute(text("SELECT CAST(:name AS integer)"), {"name": "kowalski"})
    record = logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)})

    line = JsonFormatter().format(record)

    assert "kowalski" not in line
    assert json.loads(line)["exception"]["cause"]["sqlState"] == "22P02"
