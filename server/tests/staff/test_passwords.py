import pytest

from tests.factories.accounts import (
    create_login,
    generate_password,
    get_account,
    refresh_access,
    sign_in,
)
from tests.support.api import read_field_errors, read_refusal


@pytest.fixture
def login(owner_client):
    return create_login(owner_client)


@pytest.fixture
def client(anonymous_client, login):
    return sign_in(anonymous_client, login)


def change_password(client, current_password, new_password=None):
    body = {"currentPassword": current_password, "newPassword": new_password or generate_password()}
    return client.post("/profile/password", json=body)


def set_password(client, user, password=None):
    body = {"password": password or generate_password()}
    return client.post(f"/users/{user['id']}/password", json=body)


def test_change_replaces_password(anonymous_client, client, login):
    password = "zażółćgęśląjaźńĄ" * 4

    change_password(client, login["password"], password)

    assert anonymous_client.post("/auth/login", json=login).status_code == 401
    assert sign_in(anonymous_client, {**login, "password": password}).user == client.user


def test_change_signs_out_only_users_other_devices(anonymous_client, owner_client, client, login):
    other_device_client = sign_in(anonymous_client, login)

    change_password(client, login["password"])

    clients = [client, owner_client, other_device_client]
    assert [refresh_access(client).status_code for client in clients] == [200, 200, 401]


@pytest.mark.parametrize("current_password", ["incorrect", None])
def test_change_requires_current_password(client, current_password):
    response = change_password(client, current_password)

    assert read_field_errors(response) == {"currentPassword": "incorrect_password"}


def test_change_refuses_short_password(client, login):
    response = change_password(client, login["password"], "1234567")

    assert read_field_errors(response) == {"newPassword": "too_short"}


def test_change_attempts_are_rate_limited(client, login, override_settings):
    override_settings(login_rate_limit="1/hour")
    change_password(client, "incorrect")

    assert read_refusal(change_password(client, login["password"])) == (429, "rate_limited")


def test_demo_owner_sets_first_password(anonymous_client, demo_client):
    login = {**get_account(demo_client), "password": generate_password()}

    change_password(demo_client, None, login["password"])

    assert sign_in(anonymous_client, login).user["id"] == demo_client.user["id"]


def test_owner_sets_staff_password(anonymous_client, owner_client, client, login):
    password = generate_password()

    set_password(owner_client, client.user, password)

    assert sign_in(anonymous_client, {**login, "password": password}).user == client.user


def test_password_from_owner_signs_user_out(owner_client, client):
    set_password(owner_client, client.user)

    assert read_refusal(client.get("/profile")) == (401, "invalid_token")


def test_owner_cannot_skip_own_current_password(owner_client):
    response = set_password(owner_client, owner_client.user)

    assert read_refusal(response) == (409, "current_password_required")


def test_office_cannot_set_staff_password(office_client, client):
    assert read_refusal(set_password(office_client, client.user)) == (403, "forbidden")


def test_other_company_cannot_set_password(other_company_client, client):
    assert read_refusal(set_password(other_company_client, client.user)) == (404, "not_found")


def test_new_password_ends_lockout(
    anonymous_client, owner_client, client, login, override_settings
):
    override_settings(login_rate_limit="1/hour")
    anonymous_client.post("/auth/login", json={**login, "password": "incorrect"})
    password = generate_password()

    set_password(owner_client, client.user, password)

    assert sign_in(anonymous_client, {**login, "password": password}).user == client.user
