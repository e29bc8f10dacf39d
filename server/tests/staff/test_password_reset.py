from datetime import timedelta

import pytest
from sqlalchemy import select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.staff.models import AccountCode
from serwo.staff.tasks import delete_expired_credentials, send_account_email
from tests.factories.accounts import (
    generate_password,
    get_account,
    read_codes,
    receive_codes,
    refresh_access,
    sign_in,
    submit_code,
    update_user,
)
from tests.factories.workspaces import register_workspace
from tests.support.api import (
    read_field_errors,
    read_json,
    read_refusal,
    record_queries,
    run_concurrently,
)

pytestmark = pytest.mark.usefixtures("smtp_server")


def request_reset(anonymous_client, account):
    return anonymous_client.post("/auth/forgot-password", json=account)


def find_code_row(account):
    with open_session() as session:
        statement = select(AccountCode.__table__).filter_by(email=account["email"])
        return session.execute(statement).one_or_none()


@pytest.fixture
def account(technician_client):
    return get_account(technician_client)


@pytest.fixture
def code(anonymous_client, smtp_server, account):
    request_reset(anonymous_client, account)
    return receive_codes(smtp_server, account)[0]


def test_code_sets_new_password(anonymous_client, technician_client, account, code):
    password = generate_password()

    submit_code(anonymous_client, account, f"{code[:4]} {code[4:]}", password=password)

    client = sign_in(anonymous_client, {**account, "password": password})
    assert client.user == technician_client.user


def test_reset_signs_other_devices_out(anonymous_client, technician_client, account, code):
    submit_code(anonymous_client, account, code)

    assert read_refusal(refresh_access(technician_client)) == (401, "invalid_token")


def test_code_works_once_under_concurrent_use(anonymous_client, account, code):
    responses = run_concurrently(lambda _: submit_code(anonymous_client, account, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(29, 200), (30, 422)])
def test_code_expires_after_30_minutes(
    anonymous_client, account, code, time_machine, minute_count, expected_status
):
    time_machine.move_to(get_now() + timedelta(minutes=minute_count))

    assert submit_code(anonymous_client, account, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(anonymous_client, account, code, failure_count, expected_status):
    run_concurrently(lambda _: submit_code(anonymous_client, account, "żle"), range(failure_count))

    assert submit_code(anonymous_client, account, code).status_code == expected_status


def test_code_is_refused_for_same_address_in_other_workspace(anonymous_client, account, code):
    other_account = get_account(register_workspace(anonymous_client, email=account["email"]))
    request_reset(anonymous_client, other_account)

    response = submit_code(anonymous_client, other_account, code)

    assert read_field_errors(response) == {"code": "invalid_code"}


@pytest.mark.parametrize("field_name", ["email", "workspaceCode"])
def test_unknown_account_gets_same_responses_and_queries(anonymous_client, account, field_name):
    def record_reset(typed_account):
        with record_queries() as statements:
            responses = [
                request_reset(anonymous_client, typed_account),
                submit_code(anonymous_client, typed_account, "0"),
            ]
        return statements, [(response.status_code, response.text) for response in responses]

    assert record_reset({**account, field_name: "unknown"}) == record_reset(account)


def test_unknown_address_gets_no_email(anonymous_client, smtp_server, account):
    unknown_account = {**account, "email": "unknown@example.com"}

    request_reset(anonymous_client, unknown_account)

    assert receive_codes(smtp_server, unknown_account) == []


def test_disabled_user_gets_no_email(
    anonymous_client, smtp_server, owner_client, technician_client, account
):
    update_user(owner_client, technician_client.user, active=False)

    request_reset(anonymous_client, account)

    assert receive_codes(smtp_server, account) == []


def test_demo_user_gets_no_email(anonymous_client, smtp_server, demo_client):
    request_reset(anonymous_client, get_account(demo_client))

    assert receive_codes(smtp_server, get_account(demo_client)) == []


def test_reset_requests_are_rate_limited(anonymous_client, account):
    status_codes = [request_reset(anonymous_client, account).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_missing_smtp_is_reported(anonymous_client, account, override_settings):
    override_settings(smtp_host=None)

    assert read_json(anonymous_client.get("/auth/options"))["emailEnabled"] is False
    assert read_refusal(request_reset(anonymous_client, account)) == (409, "email_not_configured")


def test_database_does_not_hold_code(account, code):
    assert code not in " ".join(map(str, find_code_row(account)))


def test_repeated_job_sends_one_email(anonymous_client, smtp_server, account, time_machine):
    request_reset(anonymous_client, account)
    code_id = find_code_row(account).id

    run_concurrently(lambda _: send_account_email(None, code_id), range(4))
    time_machine.move_to(get_now() + timedelta(minutes=10))
    send_account_email(None, code_id)

    assert len(read_codes(smtp_server, account)) == 1


def test_refused_email_is_retried_after_backoff(
    anonymous_client, smtp_server, account, time_machine
):
    request_reset(anonymous_client, account)
    smtp_server.recipient_reply = "451 Try again later"
    with pytest.raises(OSError, match="451"):
        send_account_email(None, find_code_row(account).id)
    smtp_server.recipient_reply = None

    assert receive_codes(smtp_server, account) == []
    time_machine.move_to(get_now() + timedelta(minutes=2))
    assert len(receive_codes(smtp_server, account)) == 1


@pytest.mark.parametrize(("minute_count", "is_kept"), [(29, True), (30, False)])
@pytest.mark.usefixtures("code")
def test_cleanup_deletes_only_expired_code(account, time_machine, minute_count, is_kept):
    time_machine.move_to(get_now() + timedelta(minutes=minute_count))

    delete_expired_credentials()

    assert (find_code_row(account) is not None) is is_kept
