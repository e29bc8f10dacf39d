from datetime import timedelta
from uuid import uuid4

import pytest

from serwo.core.clock import get_now
from tests.factories.accounts import (
    build_user,
    create_user,
    generate_password,
    get_account,
    receive_codes,
    send_due_emails,
    submit_code,
    update_user,
)
from tests.support.api import read_items, read_json, read_refusal
from tests.support.smtp import read_email_text

pytestmark = pytest.mark.usefixtures("smtp_server")


@pytest.fixture
def user(owner_client):
    return create_user(owner_client)


@pytest.fixture
def account(owner_client, user):
    return get_account(owner_client, user)


@pytest.fixture
def code(smtp_server, account):
    return receive_codes(smtp_server, account)[0]


def test_user_without_password_is_invited(user):
    assert (user["isInvited"], user["hasPassword"]) == (True, False)


def test_invitation_names_workspace_and_server(smtp_server, account):
    send_due_emails()

    [email] = [email for email in smtp_server.emails if email["To"] == account["email"]]
    text = read_email_text(email)
    assert "Serwis Testowy zaprasza Cię" in text
    assert f"Workspace code: {account['workspaceCode']}" in text
    assert "Server address: http://testserver" in text


def test_code_signs_invited_user_in(anonymous_client, user, account, code):
    response = submit_code(anonymous_client, account, code)

    assert read_json(response)["user"] == {**user, "isInvited": False, "hasPassword": True}


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 422)])
def test_invitation_expires_after_7_days(
    anonymous_client, account, code, time_machine, day_count, expected_status
):
    time_machine.move_to(get_now() + timedelta(days=day_count))

    assert submit_code(anonymous_client, account, code).status_code == expected_status


def test_resend_replaces_code(anonymous_client, owner_client, smtp_server, user, account, code):
    owner_client.post(f"/users/{user['id']}/invitation")

    new_code = receive_codes(smtp_server, account)[1]
    assert submit_code(anonymous_client, account, code).status_code == 422
    assert submit_code(anonymous_client, account, new_code).status_code == 200


def test_password_reset_request_keeps_invitation_valid(anonymous_client, account, code):
    anonymous_client.post("/auth/forgot-password", json=account)

    assert submit_code(anonymous_client, account, code).status_code == 200


def test_repeated_create_sends_one_invitation(owner_client, smtp_server):
    fields = build_user(id=str(uuid4()))
    account = get_account(owner_client, create_user(owner_client, **fields))
    send_due_emails()

    create_user(owner_client, **fields)

    assert len(receive_codes(smtp_server, account)) == 1


def test_corrected_address_takes_over_invitation(
    anonymous_client, owner_client, smtp_server, user, account, code
):
    corrected_user = update_user(owner_client, user, email=build_user()["email"])

    new_account = get_account(owner_client, corrected_user)
    [new_code] = receive_codes(smtp_server, new_account)
    assert submit_code(anonymous_client, account, code).status_code == 422
    assert submit_code(anonymous_client, new_account, new_code).status_code == 200


def test_password_from_owner_revokes_code(anonymous_client, owner_client, user, account, code):
    owner_client.post(f"/users/{user['id']}/password", json={"password": generate_password()})

    assert submit_code(anonymous_client, account, code).status_code == 422


def test_disabled_user_cannot_use_code(anonymous_client, owner_client, user, account, code):
    update_user(owner_client, user, active=False)

    assert read_refusal(submit_code(anonymous_client, account, code)) == (401, "account_disabled")


def test_resend_refuses_user_with_password(owner_client, technician_client):
    response = owner_client.post(f"/users/{technician_client.user['id']}/invitation")

    assert read_refusal(response) == (409, "user_not_invited")


def test_invitation_without_smtp_creates_no_user(owner_client, override_settings):
    override_settings(smtp_host=None)

    response = owner_client.post("/users", json=build_user())

    assert read_refusal(response) == (409, "email_not_configured")
    assert read_items(owner_client.get("/users"), "id") == [owner_client.user["id"]]


def test_demo_cannot_invite(demo_client):
    response = demo_client.post("/users", json=build_user())

    assert read_refusal(response) == (409, "demo_cannot_invite")


def test_invitations_are_rate_limited(owner_client, override_settings):
    override_settings(invitation_rate_limit="1/day")
    create_user(owner_client)

    assert read_refusal(owner_client.post("/users", json=build_user())) == (429, "rate_limited")
