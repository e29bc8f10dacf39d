import pytest

from tests.factories.workspaces import complete_company_details


@pytest.fixture
def seller_client(owner_client, office_client):
    complete_company_details(owner_client)
    return office_client
