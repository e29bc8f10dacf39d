from datetime import timedelta

import pytest
from sqlalchemy import select

from serwo.auth.models import RefreshToken
from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.staff.tasks import delete_expired_credentials
from tests.factories.accounts import create_login, refresh_access, sign_in, update_user
from tests.factories.workspaces import create_user_client, register_workspace
from tests.support.api import UserClient, read_json, read_refusal


def sign_out(client):
    return client.anonymous_client.post("/auth/logout", json={"refreshToken": client.refresh_token})


@pytest.fixture
def expired_client(anonymous_client, override_settings, time_machine):
    override_settings(access_token_lifetime_seconds=900)
    client = register_workspace(anonymous_client)
    read_json(client.get("/profile"))  # The server caches the claims of a used token.
    time_machine.move_to(get_now() + timedelta(seconds=901))
    return client


def test_expired_access_token_is_refused(expired_client):
    assert read_refusal(expired_client.get("/profile")) == (401, "invalid_token")


def test_refresh_replaces_expired_access_token(anonymous_client, expired_client):
    client = UserClient(anonymous_client, read_json(refresh_access(expired_client)))

    assert read_json(client.get("/profile")) == expired_client.user


def test_access_token_with_other_signature_is_refused(owner_client, other_company_client):
    claims = owner_client.access_token.rpartition(".")[0]
    owner_client.access_token = f"{claims}.{other_company_client.access_token.rpartition('.')[2]}"

    assert read_refusal(owner_client.get("/profile")) == (401, "invalid_token")


def test_refresh_can_be_repeated_after_lost_response(owner_client):
    assert [refresh_access(owner_client).status_code for _ in range(2)] == [200, 200]


def test_refresh_token_expires_90_days_after_last_use(owner_client, time_machine):
    status_codes = []
    for day_count in (89, 89, 91):
        time_machine.move_to(get_now() + timedelta(days=day_count))
        status_codes.append(refresh_access(owner_client).status_code)

    assert status_codes == [200, 200, 401]


def test_logout_revokes_both_tokens(owner_client):
    sign_out(owner_client)

    assert read_refusal(owner_client.get("/profile")) == (401, "invalid_token")
    assert read_refusal(refresh_access(owner_client)) == (401, "invalid_token")


def test_logout_can_be_repeated(owner_client):
    assert [sign_out(owner_client).status_code for _ in range(2)] == [204, 204]


def test_logout_keeps_other_device_signed_in(anonymous_client, owner_client):
    login = create_login(owner_client)
    other_device_client = sign_in(anonymous_client, login)

    sign_out(sign_in(anonymous_client, login))

    assert other_device_client.get("/profile").status_code == 200


def test_disabled_user_loses_access_on_next_request(owner_client, technician_client):
    update_user(owner_client, technician_client.user, active=False)

    assert read_refusal(technician_client.get("/orders")) == (401, "account_disabled")
    assert read_refusal(refresh_access(technician_client)) == (401, "account_disabled")


def test_cleanup_deletes_only_expired_refresh_tokens(owner_client, time_machine):
    now = get_now()
    time_machine.move_to(now - timedelta(days=91))
    create_user_client(owner_client, role="office")
    time_machine.move_to(now)

    delete_expired_credentials()

    with open_session(owner_client.company_id) as session:
        assert str(session.scalars(select(RefreshToken.user_id)).one()) == owner_client.user["id"]
