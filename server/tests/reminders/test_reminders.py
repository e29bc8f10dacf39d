from datetime import timedelta

import pytest
import time_machine

from serwo.core.clock import get_day_start, get_now, get_today
from tests.factories.customers import create_customer
from tests.factories.invoices import create_issued_correction, create_issued_invoice
from tests.factories.messages import create_customer_with_contacts, post_resend, run_delivery_task
from tests.factories.payments import create_payment
from tests.factories.reminders import (
    build_reminder_request,
    create_overdue_invoice,
    format_relative_date,
    preview_reminders,
    read_skip_codes,
    send_reminders,
)
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    record_queries,
    run_concurrently,
)


def deliver_reminder(client, customer):
    [message] = send_reminders(client, customer)["messages"]
    return run_delivery_task(client, message)


@pytest.fixture
def failed_reminder(owner_client, overdue_customer, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    return deliver_reminder(owner_client, overdue_customer)


def test_concurrent_requests_and_duplicate_tasks_send_one_email(
    owner_client, office_client, overdue_customer, smtp_server
):
    results = run_concurrently(
        lambda client: send_reminders(client, overdue_customer), [owner_client, office_client] * 3
    )
    [message] = [message for result in results for message in result["messages"]]
    run_concurrently(lambda _: run_delivery_task(owner_client, message), range(2))

    assert len(smtp_server.emails) == 1


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, ["reminded_recently"]), (0, [])])
def test_next_reminder_is_allowed_from_start_of_day_seven(
    owner_client, overdue_customer, offset_seconds, expected
):
    deliver_reminder(owner_client, overdue_customer)
    day_seven_start = get_day_start(get_today() + timedelta(days=7))

    with time_machine.travel(day_seven_start + timedelta(seconds=offset_seconds), tick=False):
        assert read_skip_codes(send_reminders(owner_client, overdue_customer)) == expected


def test_interval_covers_both_channels(owner_client, overdue_customer):
    deliver_reminder(owner_client, overdue_customer)

    preview = preview_reminders(owner_client, overdue_customer, channel="sms")

    assert read_skip_codes(preview) == ["reminded_recently"]


def test_queued_reminder_blocks_another_after_seven_days(owner_client, overdue_customer):
    send_reminders(owner_client, overdue_customer)

    with time_machine.travel(get_now() + timedelta(days=8)):
        result = send_reminders(owner_client, overdue_customer)

    assert read_skip_codes(result) == ["reminded_recently"]


def test_interval_counts_per_invoice(owner_client, overdue_customer):
    deliver_reminder(owner_client, overdue_customer)
    new_invoice = create_overdue_invoice(owner_client, overdue_customer)

    [recipient] = preview_reminders(owner_client, overdue_customer)["recipients"]

    assert recipient["invoiceIds"] == [new_invoice["id"]]


@pytest.mark.usefixtures("failed_reminder")
def test_failed_reminder_does_not_block_another(owner_client, customer):
    assert len(send_reminders(owner_client, customer)["messages"]) == 1


def test_resend_uses_current_balance(owner_client, overdue_invoice, failed_reminder):
    create_payment(owner_client, overdue_invoice, "200.00")

    message = read_json(post_resend(owner_client, failed_reminder))

    assert "Razem do zapłaty: 46,00\u00a0zł" in message["body"]


def test_resent_reminder_blocks_another(owner_client, customer, failed_reminder):
    read_json(post_resend(owner_client, failed_reminder))

    assert read_skip_codes(send_reminders(owner_client, customer)) == ["reminded_recently"]


def test_resend_respects_interval(owner_client, customer, failed_reminder):
    send_reminders(owner_client, customer)

    assert read_refusal(post_resend(owner_client, failed_reminder)) == (409, "reminded_recently")


@pytest.mark.parametrize(("invoice_type", "day_offset"), [("invoice", 0), ("proforma", -1)])
def test_document_is_not_overdue(owner_client, customer, invoice_type, day_offset):
    due_date = format_relative_date(day_offset)
    create_issued_invoice(owner_client, customer, type=invoice_type, dueDate=due_date)

    assert read_skip_codes(send_reminders(owner_client, customer)) == ["not_overdue"]


def test_invoice_corrected_after_payment_gets_no_reminder(owner_client, customer, overdue_invoice):
    create_payment(owner_client, overdue_invoice, "246.00")
    create_issued_correction(owner_client, overdue_invoice)

    assert read_skip_codes(send_reminders(owner_client, customer)) == ["not_overdue"]


def test_all_overdue_selects_only_overdue_customers(owner_client, overdue_customer):
    create_customer_with_contacts(owner_client, name="Apteka Słoneczna")
    create_overdue_invoice(owner_client, create_customer(owner_client, name="Studio Grafit"))

    result = send_reminders(owner_client, allOverdue=True)

    assert [message["customerId"] for message in result["messages"]] == [overdue_customer["id"]]
    assert [(item["customerName"], item["code"]) for item in result["skippedCustomers"]] == [
        ("Studio Grafit", "missing_contact")
    ]


def test_empty_selection_is_refused(owner_client):
    response = owner_client.post("/reminders", json=build_reminder_request())

    assert read_field_errors(response) == {"customerIds": "required"}


def test_repeated_customer_id_gets_one_message(owner_client, overdue_customer):
    assert len(send_reminders(owner_client, overdue_customer, overdue_customer)["messages"]) == 1


def test_preview_has_text_of_later_reminder(owner_client, overdue_customer):
    [recipient] = preview_reminders(owner_client, overdue_customer)["recipients"]

    [message] = send_reminders(owner_client, overdue_customer)["messages"]

    assert (message["subject"], message["body"]) == (recipient["subject"], recipient["body"])


@pytest.mark.usefixtures("overdue_customer")
def test_customers_over_daily_limit_are_skipped(owner_client, override_settings):
    override_settings(daily_message_limit=1)
    create_overdue_invoice(owner_client, create_customer_with_contacts(owner_client))

    result = send_reminders(owner_client, allOverdue=True)

    assert len(result["messages"]) == 1
    assert read_skip_codes(result) == ["daily_message_limit_exceeded"]


def test_query_count_is_independent_of_customer_count(owner_client, overdue_customer):
    customers = [create_customer_with_contacts(owner_client) for _ in range(3)]
    for customer in customers:
        create_overdue_invoice(owner_client, customer)

    with record_queries() as single_customer_queries:
        send_reminders(owner_client, overdue_customer)
    with record_queries() as many_customer_queries:
        send_reminders(owner_client, *customers)

    assert len(many_customer_queries) == len(single_customer_queries)


def test_statuses_give_next_reminder_date(owner_client, overdue_customer):
    other_customer = create_customer_with_contacts(owner_client)
    create_overdue_invoice(owner_client, other_customer)
    deliver_reminder(owner_client, overdue_customer)

    statuses = read_json(owner_client.get("/reminders/statuses"))

    assert {row["customerId"]: (row["canRemind"], row["nextReminderDate"]) for row in statuses} == {
        overdue_customer["id"]: (False, format_relative_date(7)),
        other_customer["id"]: (True, format_relative_date(0)),
    }


def test_technician_cannot_use_reminder_routes(technician_client, overdue_customer):
    request = build_reminder_request(overdue_customer)

    assert technician_client.post("/reminders", json=request).status_code == 403
    assert technician_client.post("/reminders/preview", json=request).status_code == 403
    assert technician_client.get("/reminders/statuses").status_code == 403


def test_technician_cannot_access_reminder_message(technician_client, customer, failed_reminder):
    assert read_items(technician_client.get("/messages"), "id") == []
    assert read_items(technician_client.get(f"/customers/{customer['id']}/timeline"), "id") == []
    assert technician_client.get(f"/messages/{failed_reminder['id']}").status_code == 404
    assert post_resend(technician_client, failed_reminder).status_code == 404


def test_other_company_cannot_access_overdue_customer(other_company_client, overdue_customer):
    request = build_reminder_request(overdue_customer)

    assert other_company_client.post("/reminders", json=request).status_code == 404
    assert preview_reminders(other_company_client, allOverdue=True)["recipients"] == []
    assert read_json(other_company_client.get("/reminders/statuses")) == []
