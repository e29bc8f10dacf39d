"""Fixtures of the tests that walk every operation."""

import pytest

from serwo.core.config import get_settings
from tests.support.sample_records import SampleClients, SampleRecords
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="module")
def create_records(anonymous_client):
    """Yield a function that returns a `SampleRecords`, by default in a new workspace."""
    with run_smtp_server() as smtp_server, pytest.MonkeyPatch.context() as monkeypatch:
        for name, value in smtp_server.get_settings().items():
            monkeypatch.setattr(get_settings(), name, value)

        def create_sample_records(clients=None, **options):
            return SampleRecords(clients or SampleClients(anonymous_client), smtp_server, **options)

        yield create_sample_records


@pytest.fixture(scope="module")
def shared_records(create_records):
    """Every kind of record, for requests that change nothing."""
    return create_records().create_all()


@pytest.fixture(scope="module")
def large_records(create_records):
    """Three times the records and lines of `shared_records`, and twice its customer's history."""
    records = create_records(item_count=3).create_all()
    create_records(records.clients).create_all()
    history = create_records(records.clients)
    history.customer, history.devices = records.customer, records.devices
    history.products, history.order = records.products, records.order
    history.create_all()
    return records


@pytest.fixture
def select_records(create_records, shared_records):
    """Return a function that gives a write operation its own workspace."""
    return lambda operation: shared_records if operation.method == "GET" else create_records()
