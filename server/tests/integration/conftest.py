import pytest

from tests.factories.integration import create_main_edition_client


@pytest.fixture
def main_edition(owner_client):
    return create_main_edition_client(owner_client)


@pytest.fixture
def company_id(owner_client):
    return owner_client.company_id
