import pytest

from serwo.auth.passwords import verify_password
from tests.factories.accounts import (
    create_login,
    generate_password,
    get_account,
    sign_in,
    update_user,
)
from tests.factories.workspaces import generate_credentials
from tests.support.api import read_json, read_refusal


@pytest.fixture
def login(owner_client):
    return create_login(owner_client)


def get_status_codes(anonymous_client, logins):
    return [anonymous_client.post("/auth/login", json=login).status_code for login in logins]


def test_login_ignores_case_and_spaces(anonymous_client, login):
    typed_fields = {name: f" {login[name].upper()} " for name in ("email", "workspaceCode")}

    client = sign_in(anonymous_client, {**login, **typed_fields})

    assert client.user["email"] == login["email"]


@pytest.mark.parametrize("field_name", ["password", "email", "workspaceCode"])
def test_each_wrong_field_gets_same_refusal(anonymous_client, login, field_name):
    response = anonymous_client.post("/auth/login", json={**login, field_name: "incorrect"})

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "The workspaceCode, email or password is incorrect.",
        "details": {},
    }


def test_login_does_not_open_other_workspace(anonymous_client, login, other_company_client):
    workspace_code = other_company_client.company["workspaceCode"]

    assert get_status_codes(anonymous_client, [{**login, "workspaceCode": workspace_code}]) == [401]


def test_user_without_password_cannot_log_in(anonymous_client, demo_client):
    login = {**get_account(demo_client), "password": generate_password()}

    assert get_status_codes(anonymous_client, [login]) == [401]


def test_every_letter_of_64_letter_polish_password_counts(anonymous_client, owner_client):
    login = create_login(owner_client, password="ż" * 64)
    wrong_login = {**login, "password": "ż" * 63 + "ź"}

    assert get_status_codes(anonymous_client, [login, wrong_login]) == [200, 401]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "account_disabled"), ({"password": "incorrect"}, "invalid_credentials")],
)
def test_only_correct_password_reveals_disabled_account(
    anonymous_client, owner_client, login, fields, expected_code
):
    update_user(owner_client, sign_in(anonymous_client, login).user, active=False)

    response = anonymous_client.post("/auth/login", json={**login, **fields})

    assert read_refusal(response) == (401, expected_code)


def test_password_replaced_during_verification_is_refused(
    anonymous_client, owner_client, login, monkeypatch
):
    path = f"/users/{sign_in(anonymous_client, login).user['id']}/password"

    def verify_during_replacement(*arguments):
        read_json(owner_client.post(path, json={"password": generate_password()}))
        return verify_password(*arguments)

    monkeypatch.setattr("serwo.workspaces.sign_in.verify_password", verify_during_replacement)

    assert get_status_codes(anonymous_client, [login]) == [401]


@pytest.mark.parametrize("redis_fixture", ["server_environment", "unavailable_redis"])
def test_failed_logins_lock_account(
    request, anonymous_client, login, override_settings, redis_fixture
):
    request.getfixturevalue(redis_fixture)
    override_settings(login_rate_limit="2/hour")
    wrong_login = {**login, "password": "incorrect"}

    assert get_status_codes(anonymous_client, [wrong_login, wrong_login, login]) == [401, 401, 429]


@pytest.mark.parametrize("redis_fixture", ["server_environment", "unavailable_redis"])
def test_successful_logins_do_not_lock_account(
    request, anonymous_client, login, override_settings, redis_fixture
):
    request.getfixturevalue(redis_fixture)
    override_settings(login_rate_limit="2/hour")

    assert get_status_codes(anonymous_client, [login] * 4) == [200] * 4


def test_address_limit_counts_all_accounts(anonymous_client, override_settings):
    override_settings(address_login_rate_limit="2/hour")
    logins = [{"workspaceCode": "serwis", **generate_credentials()} for _ in range(3)]

    assert get_status_codes(anonymous_client, logins) == [401, 401, 429]
