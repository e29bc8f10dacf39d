"""The `serwo` command, for operators."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

import click
from psycopg.errors import UndefinedColumn, UndefinedFunction, UndefinedTable
from pydantic import ValidationError
from sqlalchemy import exc

from serwo.auth.models import Role
from serwo.companies.service import get_company
from serwo.core.database import get_engine, open_session
from serwo.core.error_handlers import convert_validation_errors
from serwo.core.tenancy import set_company_id
from serwo.main import create_api
from serwo.migrations import upgrade_database
from serwo.staff.accounts import find_user
from serwo.staff.passwords import replace_password
from serwo.staff.schemas import PasswordRequest
from serwo.workspaces import creation
from serwo.workspaces.schemas import AccountRequest, RegistrationRequest


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn the errors that an operator can correct into one line and exit code 1."""
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(convert_validation_errors(error.errors()).message) from None
    except exc.DBAPIError as error:
        if isinstance(error.orig, UndefinedColumn | UndefinedFunction | UndefinedTable):
            reason = "its schema is out of date; run `serwo migrate`."
        else:
            reason = str(error.orig).partition("\n")[0]
        raise click.ClickException(f"Cannot use the database at DATABASE_URL: {reason}") from None


def prompt_password() -> str:
    """A prompt keeps the password out of the shell's history and the process list."""
    return str(click.prompt("Password", hide_input=True, confirmation_prompt=True, err=True))


@click.group()
@click.pass_context
def main(context: click.Context) -> None:
    """Manage a Serwo server."""
    context.with_resource(report_errors())


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    upgrade_database(get_engine())


@main.command("create-workspace")
@click.option("--company-name", required=True)
@click.option("--name", required=True, help="The owner's full name.")
@click.option("--email", required=True, help="The owner's e-mail address.")
def create_workspace(company_name: str, name: str, email: str) -> None:
    """Create a workspace with its owner, and print its code."""
    request = RegistrationRequest(
        company_name=company_name, name=name, email=email, password=prompt_password()
    )
    with open_session() as session:
        creation.create_workspace(session, request=request)
        company = get_company(session)
    click.echo(f"Workspace code: {company.workspace_code}")


@main.command("reset-owner-password")
@click.option("--workspace-code", required=True)
@click.option("--email", required=True, help="The owner's e-mail address.")
def reset_owner_password(workspace_code: str, email: str) -> None:
    """Set an owner's password, and sign them out on every device."""
    account = AccountRequest(workspace_code=workspace_code, email=email).account
    request = PasswordRequest(password=prompt_password())
    with open_session() as session:
        user = find_user(session, account)
        if user is None or user.role is not Role.OWNER or not user.active:
            raise click.ClickException(f"Workspace {workspace_code} has no active owner {email}.")
        set_company_id(session, user.company_id)
        replace_password(session, user=user, password=request.password)
    click.echo("The password is changed.")


@main.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
