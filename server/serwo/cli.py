"""The `serwo` command, for operators."""

import json

import click

from serwo.core.database import get_engine
from serwo.main import create_api
from serwo.migrations import upgrade_database


@click.group()
def main() -> None:
    """Manage a Serwo server."""


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    upgrade_database(get_engine())


@main.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
