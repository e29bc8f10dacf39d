"""Creates the database named in DATABASE_URL for `npm run dev` or a browser test run."""

import hashlib
import os
import re
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from redis import RedisError
from sqlalchemy import Connection, Engine, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from serwo import migrations
from serwo.core.clock import get_today
from serwo.core.config import get_settings
from serwo.core.redis_client import get_redis

DEV_DIRECTORY = Path(__file__).parent
TEMPLATE_PREFIX = "serwo_template_"
TEMPLATE_FILE_DIRECTORY = Path(tempfile.gettempdir()) / "serwo-templates"


def get_database_name() -> str:
    name = str(make_url(get_settings().database_url).database)
    if not re.fullmatch(r"serwo_(dev|e2e_\w+)", name):
        raise click.ClickException(f"DATABASE_URL names {name}, not a development database.")
    return name


def build_database_url(name: str) -> str:
    url = make_url(get_settings().database_url).set(database=name)
    return url.render_as_string(hide_password=False)


def create_database_engine(name: str) -> Engine:
    return create_engine(
        build_database_url(name), poolclass=NullPool, connect_args={"connect_timeout": 5}
    )


def connect_to_server() -> Connection:
    engine = create_database_engine("postgres")
    return engine.execution_options(isolation_level="AUTOCOMMIT").connect()


def execute_statement(statement: str) -> None:
    with connect_to_server() as connection:
        connection.execute(text(statement))


def list_databases() -> list[str]:
    with connect_to_server() as connection:
        return list(connection.scalars(text("SELECT datname FROM pg_database")))


def create_database(name: str, *, template: str = "template0") -> None:
    execute_statement(f"CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'")
    migrations.upgrade_database(create_database_engine(name))


def drop_database(name: str) -> None:
    execute_statement(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def lock_database_name(name: str) -> Iterator[None]:
    with connect_to_server() as connection:
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), {"name": name})
        yield


def ensure_seeded_database(name: str, *, file_directory: Path) -> None:
    """Seed a staging database and rename it to `name`, which thus exists only fully seeded."""
    staging_name = f"{name}_staging"
    environment = os.environ | {
        "DATABASE_URL": build_database_url(staging_name),
        "FILE_STORAGE_DIRECTORY": str(file_directory),
    }
    with lock_database_name(name):
        if name in list_databases():
            return
        click.echo(f"Seeding the database {name}...", err=True)
        file_directory.mkdir(parents=True, exist_ok=True)
        drop_database(staging_name)
        try:
            create_database(staging_name)
            command = [sys.executable, "-m", "seed"]
            if subprocess.run(command, cwd=DEV_DIRECTORY, env=environment).returncode != 0:
                raise click.ClickException(f"The seed failed, so {name} was not created.")
            execute_statement(f"ALTER DATABASE {staging_name} RENAME TO {name}")
        finally:
            drop_database(staging_name)


def hash_seed_sources() -> str:
    paths = [
        DEV_DIRECTORY / "logins.json",
        *sorted(DEV_DIRECTORY.glob("seed/*.py")),
        *sorted(DEV_DIRECTORY.glob("seed/data/*")),
        *sorted(Path(migrations.__file__).parent.glob("versions/*.py")),
    ]
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:12]


def ensure_seeded_template() -> str:
    """Return the name of today's template of the seeded database, and drop other days' ones."""
    daily_prefix = f"{TEMPLATE_PREFIX}{get_today():%Y%m%d}_"
    for name in list_databases():
        if name.startswith(TEMPLATE_PREFIX) and not name.startswith(daily_prefix):
            drop_database(name)
            shutil.rmtree(TEMPLATE_FILE_DIRECTORY / name, ignore_errors=True)
    template = daily_prefix + hash_seed_sources()
    file_directory = TEMPLATE_FILE_DIRECTORY / template
    if not file_directory.exists():
        drop_database(template)
    ensure_seeded_database(template, file_directory=file_directory)
    return template


@click.group()
def main() -> None:
    """Check that PostgreSQL and Redis are reachable, then run a command."""
    # Handling SIGTERM like Ctrl-C lets the `finally` blocks drop their databases.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        list_databases()
        get_redis().ping()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Cannot reach PostgreSQL at DATABASE_URL: {reason}") from None
    except RedisError as error:
        raise click.ClickException(f"Cannot reach Redis at REDIS_URL: {error}") from None


@main.command("prepare")
def prepare_database() -> None:
    """Create and seed the database if it is missing, then migrate it."""
    name = get_database_name()
    ensure_seeded_database(name, file_directory=get_settings().file_storage_directory)
    migrations.upgrade_database(create_database_engine(name))


@main.command("drop")
def delete_data() -> None:
    """Drop the database, and delete its Redis keys and stored files."""
    settings = get_settings()
    drop_database(get_database_name())
    for key in get_redis().scan_iter(f"{settings.redis_key_prefix}*"):
        get_redis().delete(key)
    shutil.rmtree(settings.file_storage_directory, ignore_errors=True)


@main.command("temporary")
@click.option("--seeded", "is_seeded", is_flag=True, help="Include the development workspace.")
@click.pass_context
def provide_temporary_database(context: click.Context, is_seeded: bool) -> None:
    """Create the database, print a line, and drop it when standard input closes.

    Standard input also closes when the parent process is killed, so no database is left behind.
    """
    try:
        if is_seeded:
            template = ensure_seeded_template()
            create_database(get_database_name(), template=template)
            file_directory = get_settings().file_storage_directory
            shutil.copytree(TEMPLATE_FILE_DIRECTORY / template, file_directory)
        else:
            create_database(get_database_name())
        click.echo("ready")
        sys.stdin.read()
    finally:
        context.invoke(delete_data)


if __name__ == "__main__":
    main()
