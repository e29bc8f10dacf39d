import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from serwo.core.database import get_engine
from serwo.core.models import Base
from serwo.migrations import upgrade_database
from tests.factories.customers import create_customer
from tests.support.api import read_items


@pytest.mark.usefixtures("server_environment")
def test_migrated_schema_equals_models():
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_repeated_upgrade_keeps_rows(owner_client):
    customer = create_customer(owner_client)

    upgrade_database(get_engine())

    assert read_items(owner_client.get("/customers"), "id") == [customer["id"]]
