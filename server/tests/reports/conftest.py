from datetime import UTC, datetime

import pytest

from tests.factories.workspaces import complete_company_details, create_user_client


@pytest.fixture(autouse=True)
def set_start_time(time_machine):
    """Start each test on 15 January 2027, before any user signs in."""
    time_machine.move_to(datetime(2027, 1, 15, 12, tzinfo=UTC), tick=True)


@pytest.fixture
def owner_client(owner_client):
    complete_company_details(owner_client)
    return owner_client


@pytest.fixture
def technician_client(owner_client):
    return create_user_client(owner_client, role="technician", commissionPct="10")
