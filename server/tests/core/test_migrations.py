from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from serwo.core.database import get_engine
from serwo.core.models import Base
from serwo.migrations import upgrade_database
from tests.factories.customers import create_customer
from tests.support.api import read_items
from tests.support.environment import create_temporary_database

REVISION_0003_ROWS = (Path(__file__).parent / "revision_0003_rows.sql").read_text(encoding="utf-8")


@pytest.fixture(scope="module")
def upgraded_connection():
    """A database that had REVISION_0003_ROWS when it was upgraded."""
    with create_temporary_database() as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        upgrade_database(engine, "0003")
        with engine.begin() as connection:
            connection.execute(text(REVISION_0003_ROWS))
        upgrade_database(engine)
        with engine.connect() as connection:
            yield connection


@pytest.mark.usefixtures("server_environment")
def test_migrated_schema_equals_models():
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_repeated_upgrade_keeps_rows(owner_client):
    customer = create_customer(owner_client)

    upgrade_database(get_engine())

    assert read_items(owner_client.get("/customers"), "id") == [customer["id"]]


def test_upgrade_fills_stock_totals_of_stored_products(upgraded_connection):
    rows = upgraded_connection.execute(text("SELECT sku, total_qty, is_low_stock FROM products"))

    assert sorted(rows) == [("NEVER-RECEIVED", 0, True), ("STOCKED", 4, False)]


@pytest.mark.parametrize("table_name", ["payables", "payable_vat_amounts"])
def test_upgrade_removes_exempt_amount_from_deductible_net(upgraded_connection, table_name):
    assert upgraded_connection.scalar(text(f"SELECT sum(deductible_net) FROM {table_name}")) == 100


@pytest.mark.parametrize(
    ("table_name", "expected"), [("invoices", "Naprawa"), ("stock_documents", "Toner")]
)
def test_upgrade_fills_first_line_name(upgraded_connection, table_name, expected):
    assert upgraded_connection.scalar(text(f"SELECT first_line_name FROM {table_name}")) == expected
