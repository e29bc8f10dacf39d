"""Each test process has its own database, and each test its own workspace in it."""

import pytest
from fastapi.testclient import TestClient

from serwo.core.config import get_settings
from serwo.core.database import get_engine
from serwo.main import create_app
from serwo.migrations import upgrade_database
from tests.factories.workspaces import create_demo_workspace, create_user_client, register_workspace
from tests.support.environment import (
    build_environment,
    create_redis_key_prefix,
    create_temporary_database,
    find_unreachable_service,
)
from tests.support.processes import run_live_server


def pytest_sessionstart():
    if problem := find_unreachable_service():
        raise pytest.UsageError(problem)


@pytest.fixture(scope="session")
def server_environment(tmp_path_factory):
    """Set the server's environment variables, which subprocesses inherit, and migrate."""
    with (
        create_temporary_database() as database_url,
        create_redis_key_prefix() as redis_key_prefix,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        environment = build_environment(
            database_url=database_url,
            redis_key_prefix=redis_key_prefix,
            file_directory=tmp_path_factory.mktemp("files"),
        )
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        upgrade_database(get_engine())
        yield environment
        get_engine().dispose()


@pytest.fixture(scope="session")
def anonymous_client(server_environment):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture(scope="session")
def live_client(server_environment):
    """An anonymous client of a uvicorn process that shares the database, Redis and files."""
    with run_live_server() as client:
        yield client


@pytest.fixture
def override_settings(server_environment, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return set_values


@pytest.fixture
def owner_client(anonymous_client):
    return register_workspace(anonymous_client)


@pytest.fixture
def office_client(owner_client):
    return create_user_client(owner_client, role="office", name="Ola Kowalska")


@pytest.fixture
def technician_client(owner_client):
    return create_user_client(owner_client, role="technician")


@pytest.fixture
def other_company_client(anonymous_client):
    return register_workspace(anonymous_client)


@pytest.fixture
def demo_client(anonymous_client):
    return create_demo_workspace(anonymous_client)
