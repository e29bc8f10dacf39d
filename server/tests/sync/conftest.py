import pytest

from tests.factories.orders import build_order_line, create_order


@pytest.fixture
def order(owner_client, technician_client):
    """An order with one line, assigned to the user of `technician_client`."""
    technician_id = technician_client.user["id"]
    return create_order(owner_client, technicianId=technician_id, lines=[build_order_line()])
