"""Account e-mails, delivered by a real Celery worker."""

import pytest

from serwo.staff.tasks import enqueue_due_account_emails
from tests.factories.accounts import get_account, read_codes
from tests.support.processes import discard_queued_jobs, read_log_entries, run_worker, wait_until


@pytest.fixture
def account(owner_client):
    return get_account(owner_client)


@pytest.fixture
def reset_response(anonymous_client, smtp_server, account):
    """The response of a request whose job is the only one in the queue."""
    discard_queued_jobs()
    return anonymous_client.post("/auth/forgot-password", json=account)


@pytest.mark.usefixtures("reset_response")
def test_email_is_sent_after_redis_lost_its_job(smtp_server, account):
    assert discard_queued_jobs()

    enqueue_due_account_emails()

    with run_worker(environment=smtp_server.get_environment()):
        assert len(wait_until(lambda: read_codes(smtp_server, account))) == 1


def test_failed_job_is_logged_without_recipient(smtp_server, account, reset_response, tmp_path):
    log_path = tmp_path / "worker.log"
    smtp_server.recipient_reply = "550 No such user"

    with run_worker(environment=smtp_server.get_environment(), log_path=log_path):
        wait_until(lambda: "Job finished." in log_path.read_text())

    failure_entry, _result_entry = read_log_entries(log_path, reset_response)
    assert failure_entry["exception"]["type"] == "smtplib.SMTPRecipientsRefused"
    assert account["email"] not in log_path.read_text()
