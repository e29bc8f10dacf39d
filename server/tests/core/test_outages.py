from unittest.mock import patch

import pytest
from sqlalchemy import exc, func, select
from sqlalchemy.orm import Session

from serwo.core.database import open_session
from tests.factories.customers import create_customer
from tests.support.api import read_items, read_json, read_refusal
from tests.support.environment import connect_database_server

TERMINATION_TIMEOUT_MS = 10_000


def test_failed_commit_is_not_reported_as_success(owner_client):
    error = exc.OperationalError("COMMIT", None, ConnectionError())

    with patch.object(Session, "commit", side_effect=error):
        response = owner_client.post("/customers", json={"name": "Jan Lis"})

    assert read_refusal(response) == (503, "service_unavailable")
    assert read_items(owner_client.get("/customers"), "id") == []


@patch("serwo.core.connection_checks.MAX_UNCHECKED_IDLE_SECONDS", 0)
def test_request_replaces_terminated_idle_connection(owner_client):
    with open_session() as session:
        process_id = session.scalar(select(func.pg_backend_pid()))
    with connect_database_server() as connection:
        connection.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))

    assert read_items(owner_client.get("/customers"), "id") == []


@pytest.mark.usefixtures("unavailable_redis")
def test_write_succeeds_without_redis(owner_client):
    customer = create_customer(owner_client)

    assert read_items(owner_client.get("/customers"), "id") == [customer["id"]]


def test_health_reports_both_services(anonymous_client):
    assert read_json(anonymous_client.get("/health")) == {"database": "ok", "redis": "ok"}


@pytest.mark.usefixtures("unavailable_redis")
def test_health_succeeds_without_redis(anonymous_client):
    assert read_json(anonymous_client.get("/health")) == {"database": "ok", "redis": "unavailable"}
