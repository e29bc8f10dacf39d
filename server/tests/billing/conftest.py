import pytest

from tests.factories.billing import create_metered_contract
from tests.factories.counters import create_reading
from tests.factories.customers import create_customer, create_device
from tests.factories.workspaces import complete_company_details


@pytest.fixture
def client(owner_client):
    complete_company_details(owner_client)
    return owner_client


@pytest.fixture
def device(client):
    """A device whose counter showed 10,000 on 1 January 2026."""
    device = create_device(client, create_customer(client))
    create_reading(client, device, 10_000, "2026-01-01")
    return device


@pytest.fixture
def contract(client, device):
    return create_metered_contract(client, device)
