"""Delivery through real API and Celery processes, with a database and a queue of their own."""

import pytest
from sqlalchemy import NullPool, create_engine

from serwo.migrations import upgrade_database
from tests.factories.messages import create_customer_with_contacts, create_message, get_message
from tests.factories.reminders import create_overdue_invoice, read_skip_codes, send_reminders
from tests.factories.workspaces import complete_company_details, register_workspace
from tests.support.environment import create_redis_key_prefix, create_temporary_database
from tests.support.processes import (
    CELERY_ARGUMENTS,
    reserve_closed_port,
    run_live_server,
    run_module,
    run_worker,
    wait_until,
)
from tests.support.smtp import read_email_text


@pytest.fixture
def environment(smtp_server):
    with create_temporary_database() as database_url, create_redis_key_prefix() as key_prefix:
        upgrade_database(create_engine(database_url, poolclass=NullPool))
        yield {
            "DATABASE_URL": database_url,
            "REDIS_KEY_PREFIX": key_prefix,
            **smtp_server.get_environment(),
        }


def wait_until_sent(client, message, smtp_server):
    wait_until(lambda: smtp_server.emails)
    wait_until(lambda: get_message(client, message)["status"] == "sent")


def test_worker_sends_overdue_reminder_once(environment, smtp_server):
    with (
        run_worker(environment=environment),
        run_live_server(environment=environment) as anonymous_client,
    ):
        client = register_workspace(anonymous_client)
        complete_company_details(client)
        customer = create_customer_with_contacts(client)
        invoice = create_overdue_invoice(client, customer)

        [message] = send_reminders(client, customer)["messages"]
        wait_until_sent(client, message, smtp_server)
        second_result = send_reminders(client, customer)

    [email] = smtp_server.emails
    assert invoice["number"] in read_email_text(email)
    assert read_skip_codes(second_result) == ["reminded_recently"]


def test_scheduler_recovers_message_queued_without_redis_or_worker(
    environment, smtp_server, tmp_path
):
    beat_arguments = [*CELERY_ARGUMENTS, "beat", "--schedule", str(tmp_path / "schedule")]
    with (
        reserve_closed_port() as port,
        run_live_server(
            environment={**environment, "REDIS_URL": f"redis://127.0.0.1:{port}"}
        ) as anonymous_client,
    ):
        client = register_workspace(anonymous_client)
        message = create_message(client)

        with (
            run_worker(environment=environment),
            run_module(beat_arguments, environment=environment),
        ):
            wait_until_sent(client, message, smtp_server)

    assert len(smtp_server.emails) == 1
