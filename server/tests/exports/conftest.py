from datetime import UTC, datetime

import pytest
import time_machine

from tests.exports.months import create_reference_month
from tests.factories.workspaces import complete_company_details, register_workspace

MARCH_INSTANT = datetime(2027, 3, 20, 10, tzinfo=UTC)


@pytest.fixture(scope="module", autouse=True)
def march_clock():
    with time_machine.travel(MARCH_INSTANT):
        yield


@pytest.fixture
def owner_client(owner_client):
    complete_company_details(owner_client)
    return owner_client


@pytest.fixture(scope="session")
def reference_client(anonymous_client):
    """The owner of a workspace with every kind of document. Tests add none to it."""
    with time_machine.travel(MARCH_INSTANT):
        client = register_workspace(anonymous_client)
        complete_company_details(client)
        create_reference_month(client)
    return client
