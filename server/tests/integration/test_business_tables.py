from sqlalchemy import text

from serwo.core.database import open_session
from serwo.core.models import Base
from serwo.integration.tables import BUSINESS_TABLES, EXCLUDED_TABLES
from serwo.migrations import import_models


def test_every_table_is_exported_or_excluded():
    import_models()

    assert sorted(Base.metadata.tables) == sorted(BUSINESS_TABLES + EXCLUDED_TABLES), (
        "In serwo/integration/tables.py, add each new table's name to BUSINESS_TABLES, which puts "
        "it in the change feed and the workspace archive, or to EXCLUDED_TABLES."
    )


def test_every_business_table_has_change_triggers(server_environment):
    statement = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname ^@ 'track_'")
    with open_session() as session:
        tracked_tables = set(session.scalars(statement))

    assert set(BUSINESS_TABLES) - tracked_tables == set(), (
        "The migration that creates a business table must also run "
        "op.execute(\"CALL enable_change_tracking('table_name')\")."
    )
