"""Alembic migrations. They are inside the package, so an installed wheel can migrate."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_models() -> None:
    """Import each package's `models` module, which adds its tables to `Base.metadata`."""
    for path in sorted(PACKAGE_DIRECTORY.rglob("models.py")):
        package_names = path.parent.relative_to(PACKAGE_DIRECTORY.parent).parts
        import_module(".".join([*package_names, "models"]))


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    config = Config()
    config.set_main_option("script_location", "serwo:migrations")
    config.attributes["engine"] = engine
    command.upgrade(config, revision)
