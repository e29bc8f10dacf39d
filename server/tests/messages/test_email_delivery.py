from datetime import datetime, timedelta

import pytest
import time_machine

from serwo.core.clock import get_now
from serwo.core.logs import JsonFormatter
from tests.factories.messages import (
    create_customer_with_contacts,
    create_message,
    read_delivery_result,
    run_delivery_task,
    send_message,
)
from tests.factories.workspaces import complete_company_details
from tests.support.api import run_concurrently
from tests.support.smtp import SENDER_ADDRESS, read_email_text


def test_email_names_company_as_sender(owner_client, smtp_server):
    complete_company_details(owner_client, name='Żółć, "Gęś" <Łódź>', email="serwis@example.com")

    send_message(owner_client)

    [email] = smtp_server.emails
    [sender] = email["From"].addresses
    assert (sender.display_name, sender.addr_spec) == ('Żółć, "Gęś" <Łódź>', SENDER_ADDRESS)
    assert email["Reply-To"] == "serwis@example.com"


@pytest.mark.parametrize(
    "company_name",
    [
        'Przedsiębiorstwo Usługowo-Handlowe "Żółć" Łukasz Śliwa, Michał Gęś, spółka jawna w Łodzi',
        'Firma Handlowa "Toner" Adam Nowak, Jan Lis, Ewa Kot <biuro@example.org>, serwis kopiarek',
    ],
)
def test_folded_company_name_stays_one_sender(owner_client, smtp_server, company_name):
    complete_company_details(owner_client, name=company_name)

    send_message(owner_client)

    [email] = smtp_server.emails
    assert [sender.addr_spec for sender in email["From"].addresses] == [SENDER_ADDRESS]


def test_email_keeps_text(owner_client, smtp_server):
    body = "Zażółć <b>gęślą</b>\n.\njaźń"

    message = send_message(owner_client, subject="Część zamówiona", body=body)

    [email] = smtp_server.emails
    assert (email["Subject"], read_email_text(email)) == ("Część zamówiona", body)
    assert message["providerId"] == email["Message-ID"]


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\r", "\u2028", "=?utf-8?q?=0D=0A?="])
def test_line_break_cannot_add_header(owner_client, smtp_server, line_break):
    text = f"Serwis {line_break}X-Added: 1"
    complete_company_details(owner_client, name=text)

    send_message(owner_client, subject=text)

    [email] = smtp_server.emails
    assert "X-Added" not in email
    assert email["Subject"].endswith("X-Added: 1")


def test_encoded_word_in_address_cannot_add_header(owner_client, smtp_server):
    address = "=?utf-8?q?a=0d=0ax-added=3a_1?=@example.com"
    complete_company_details(owner_client, email=address)

    send_message(owner_client)

    [email] = smtp_server.emails
    assert dict(email.raw_items())["Reply-To"] == address


def test_duplicate_tasks_send_one_email(owner_client, smtp_server):
    message = create_message(owner_client)

    run_concurrently(lambda _: run_delivery_task(owner_client, message), range(4))

    assert run_delivery_task(owner_client, message)["status"] == "sent"
    assert len(smtp_server.emails) == 1


def test_message_stays_queued_until_smtp_outage_ends(owner_client, smtp_server):
    smtp_server.stop()
    message = send_message(owner_client)
    with time_machine.travel(get_now() + timedelta(days=10)) as clock:
        message_during_outage = run_delivery_task(owner_client, message)
        smtp_server.start()
        clock.shift(timedelta(minutes=5))
        message_after_outage = run_delivery_task(owner_client, message)

    assert read_delivery_result(message_during_outage) == ("queued", "provider_unavailable")
    assert read_delivery_result(message_after_outage) == ("sent", None)
    assert len(smtp_server.emails) == 1


def test_retry_delay_grows_to_five_minutes(owner_client, smtp_server):
    smtp_server.stop()
    message = create_message(owner_client)
    delays = []

    with time_machine.travel(get_now() + timedelta(seconds=1), tick=False) as clock:
        for _ in range(6):
            message = run_delivery_task(owner_client, message)
            delay = datetime.fromisoformat(message["nextAttemptAt"]) - get_now()
            delays.append(delay.total_seconds())
            clock.shift(timedelta(hours=1))

    assert delays == [15, 30, 60, 120, 300, 300]


def test_task_before_retry_time_sends_nothing(owner_client, smtp_server):
    with time_machine.travel(get_now(), tick=False):
        smtp_server.recipient_reply = "451 Try again later"
        message = send_message(owner_client)
        smtp_server.recipient_reply = None

        assert run_delivery_task(owner_client, message)["status"] == "queued"


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("550 No such user", ("failed", "recipient_rejected")),
        ("452 Mailbox full", ("queued", "recipient_unavailable")),
    ],
)
def test_smtp_reply_decides_retry(owner_client, smtp_server, reply, expected):
    smtp_server.recipient_reply = reply

    assert read_delivery_result(send_message(owner_client)) == expected


def test_deferred_recipient_fails_after_three_days(owner_client, smtp_server):
    smtp_server.recipient_reply = "452 Mailbox full"
    message = send_message(owner_client)

    with time_machine.travel(get_now() + timedelta(days=3)):
        message = run_delivery_task(owner_client, message)

    assert read_delivery_result(message) == ("failed", "recipient_unavailable")


def test_international_domain_is_sent_as_punycode(owner_client, smtp_server):
    complete_company_details(owner_client, email="serwis@żółć.example.com")
    customer = create_customer_with_contacts(owner_client, email="biuro@kłos.example.com")

    send_message(owner_client, customer)

    [email] = smtp_server.emails
    assert email["To"] == "biuro@xn--kos-hwa.example.com"
    assert email["Reply-To"] == "serwis@xn--kda4b0koi.example.com"


def test_rejection_is_logged_without_recipient(owner_client, smtp_server, caplog):
    customer = create_customer_with_contacts(owner_client)
    smtp_server.recipient_reply = f"550 No such user: {customer['email']}"

    send_message(owner_client, customer)

    log_text = "\n".join(map(JsonFormatter().format, caplog.records))
    assert "recipient_rejected" in log_text
    assert customer["email"] not in log_text
