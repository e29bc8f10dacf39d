"""Each test process has its own database, and each test its own workspace in it."""

import os
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import pytest
from celery import Celery
from fastapi.testclient import TestClient

from serwo.core.config import get_settings
from serwo.core.database import get_engine
from serwo.core.jobs import celery_app
from serwo.core.rate_limits import get_shared_limiter
from serwo.core.redis_client import get_redis
from serwo.main import create_app
from serwo.migrations import upgrade_database
from tests.factories.workspaces import create_demo_workspace, create_user_client, register_workspace
from tests.support.environment import (
    build_environment,
    create_redis_key_prefix,
    create_temporary_database,
    find_unreachable_service,
)
from tests.support.processes import reserve_closed_port, run_live_server
from tests.support.smtp import run_smtp_server

ENVIRONMENT_KEY = pytest.StashKey()


def pytest_sessionstart(session):
    """Set the environment before collection, because a `tasks` module reads it on import."""
    if problem := find_unreachable_service():
        raise pytest.UsageError(problem)
    resources = ExitStack()
    session.config.add_cleanup(resources.close)
    session.config.stash[ENVIRONMENT_KEY] = build_environment(
        database_url=resources.enter_context(create_temporary_database()),
        redis_key_prefix=resources.enter_context(create_redis_key_prefix()),
        file_directory=resources.enter_context(TemporaryDirectory()),
    )
    os.environ.update(session.config.stash[ENVIRONMENT_KEY])
    session.config.pluginmanager.import_plugin("tests.support.sample_fixtures")


def discard_redis_clients():
    get_redis.cache_clear()
    get_shared_limiter.cache_clear()


@pytest.fixture(scope="session")
def server_environment(pytestconfig):
    """Migrate, and yield the server's environment variables, which subprocesses inherit."""
    upgrade_database(get_engine())
    yield pytestconfig.stash[ENVIRONMENT_KEY]
    get_engine().dispose()


@pytest.fixture(scope="session")
def anonymous_client(server_environment):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture(scope="session")
def live_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="session")
def live_client(server_environment, live_log_path):
    """An anonymous client of a Gunicorn process that shares the database, Redis and files."""
    with run_live_server(log_path=live_log_path) as client:
        yield client


@pytest.fixture
def override_settings(server_environment, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return set_values


@pytest.fixture
def smtp_server(override_settings):
    with run_smtp_server() as server:
        override_settings(**server.get_settings())
        yield server


@pytest.fixture
def unavailable_redis(override_settings, monkeypatch):
    """Direct this process's events, rate limits and jobs to a port that refuses connections."""
    with reserve_closed_port() as port:
        redis_url = f"redis://127.0.0.1:{port}"
        override_settings(redis_url=redis_url)
        unavailable_app = Celery(broker=redis_url, set_as_current=False)
        monkeypatch.setattr(celery_app, "send_task", unavailable_app.send_task)
        discard_redis_clients()
        yield
        discard_redis_clients()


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
