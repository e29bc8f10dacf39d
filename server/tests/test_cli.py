import subprocess
import sys
from pathlib import Path

import pytest
from click.testing import CliRunner

from serwo.cli import main
from tests.factories.accounts import generate_password, get_account, refresh_access, sign_in
from tests.factories.workspaces import generate_credentials
from tests.support.processes import reserve_closed_port

pytestmark = pytest.mark.usefixtures("server_environment")


def run_command(*arguments, password):
    return CliRunner().invoke(main, arguments, input=f"{password}\n" * 2, catch_exceptions=False)


def create_workspace(*, email, password):
    options = ["--company-name", "Żuraw Łódź", "--name", "Ewa Żuk", "--email", email]
    return run_command("create-workspace", *options, password=password)


def reset_password(account, password):
    options = ["--workspace-code", account["workspaceCode"], "--email", account["email"]]
    return run_command("reset-owner-password", *options, password=password)


def test_owner_of_created_workspace_signs_in(anonymous_client):
    credentials = generate_credentials()

    result = create_workspace(**credentials)

    assert result.stdout.strip() == "Workspace code: zuraw-lodz"
    client = sign_in(anonymous_client, {"workspaceCode": "zuraw-lodz", **credentials})
    assert client.user["role"] == "owner"


def test_create_workspace_names_invalid_fields():
    result = create_workspace(email="ewa@", password="1234567")

    assert result.exit_code == 1
    assert "email (invalid_email), password (too_short)" in result.stderr


def test_reset_replaces_password_and_signs_owner_out(anonymous_client, owner_client):
    account, password = get_account(owner_client), generate_password()

    reset_password(account, password)

    assert sign_in(anonymous_client, {**account, "password": password}).user == owner_client.user
    assert refresh_access(owner_client).status_code == 401


def test_reset_refuses_other_role(office_client):
    result = reset_password(get_account(office_client), generate_password())

    assert result.exit_code == 1
    assert "has no active owner" in result.stderr


def test_unreachable_database_is_one_line_error(monkeypatch):
    password = generate_password()
    command = [Path(sys.executable).with_name("serwo"), "migrate"]

    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://serwo:{password}@127.0.0.1:{port}")
        result = subprocess.run(command, capture_output=True, text=True)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert password not in line
