import pytest

from tests.factories.orders import build_order_line, create_order
from tests.factories.workspaces import complete_company_details


@pytest.fixture
def client(owner_client):
    """The owner of a workspace that can issue invoices."""
    complete_company_details(owner_client)
    return owner_client


@pytest.fixture
def order(client):
    """An order of 2 x 100.00 at 23%, which is 246.00 gross."""
    return create_order(client, lines=[build_order_line()])
