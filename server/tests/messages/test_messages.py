from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from serwo.core.clock import get_day_start, get_today
from tests.factories.customers import create_customer
from tests.factories.messages import (
    create_customer_with_contacts,
    create_message,
    post_message,
    post_resend,
    run_delivery_task,
    send_message,
)
from tests.factories.orders import create_order
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)

pytestmark = pytest.mark.usefixtures("smtp_server")


def test_technician_queues_message(technician_client):
    message = create_message(technician_client)

    assert (message["status"], message["authorName"]) == ("queued", "Marek Wójcik")


def test_concurrent_creates_with_one_id_store_one_message(owner_client):
    customer = create_customer_with_contacts(owner_client)
    message_id = str(uuid4())

    run_concurrently(lambda _: create_message(owner_client, customer, id=message_id), range(6))

    assert read_items(owner_client.get("/messages"), "id") == [message_id]


def test_create_message_requires_contact(owner_client):
    response = post_message(owner_client, create_customer(owner_client))

    assert read_refusal(response) == (409, "missing_contact")


def test_unconfigured_channel_stores_no_message(owner_client):
    response = post_message(owner_client, channel="sms")

    assert read_refusal(response) == (409, "channel_not_configured")
    assert read_items(owner_client.get("/messages"), "id") == []


def test_message_channels_list_only_configured_channels(technician_client):
    channels = read_json(technician_client.get("/message-channels"))

    assert channels["availableChannels"] == ["email"]


def test_demo_has_both_channels_without_gateway(demo_client):
    channels = read_json(demo_client.get("/message-channels"))

    assert (channels["availableChannels"], channels["isSimulated"]) == (["email", "sms"], True)


def test_demo_email_is_simulated(demo_client, smtp_server):
    message = send_message(demo_client)

    assert (message["status"], message["isSimulated"]) == ("sent", True)
    assert smtp_server.emails == []


def test_daily_limit_holds_under_concurrent_requests(owner_client, override_settings):
    override_settings(daily_message_limit=2)
    customer = create_customer_with_contacts(owner_client)

    responses = run_concurrently(lambda _: post_message(owner_client, customer), range(6))

    expected = [(201, None)] * 2 + [(409, "daily_message_limit_exceeded")] * 4
    assert sorted(map(read_refusal, responses)) == expected


def test_daily_limit_is_per_workspace(owner_client, other_company_client, override_settings):
    override_settings(daily_message_limit=1)
    create_message(other_company_client)

    assert post_message(owner_client).status_code == 201


def test_daily_limit_resets_at_warsaw_midnight(owner_client, override_settings):
    override_settings(daily_message_limit=1)
    with time_machine.travel(get_day_start(get_today() + timedelta(days=2)), tick=False) as clock:
        clock.shift(-1)
        create_message(owner_client)
        clock.shift(1)

        assert post_message(owner_client).status_code == 201


def test_resend_uses_corrected_address(owner_client, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    message = send_message(owner_client)
    smtp_server.recipient_reply = None
    owner_client.patch(f"/customers/{message['customerId']}", json={"email": "nowy@example.com"})

    read_json(post_resend(owner_client, message))

    assert run_delivery_task(owner_client, message)["status"] == "sent"
    assert [email["To"] for email in smtp_server.emails] == ["nowy@example.com"]


def test_resend_leaves_sent_message_unchanged(owner_client):
    message = send_message(owner_client)

    assert read_json(post_resend(owner_client, message)) == message


def test_list_messages_filters_by_status(owner_client):
    sent_message = send_message(owner_client)
    create_message(owner_client)

    assert read_items(owner_client.get("/messages?status=sent"), "id") == [sent_message["id"]]


def test_list_messages_filters_by_order(owner_client):
    customer = create_customer_with_contacts(owner_client)
    order = create_order(owner_client, customer)
    message = create_message(owner_client, customer, orderId=order["id"])
    create_message(owner_client, customer)

    assert read_items(owner_client.get(f"/messages?orderId={order['id']}"), "id") == [message["id"]]


@pytest.mark.parametrize("search_text", ["zaglami", "beben"])
def test_list_messages_searches_customer_and_text(owner_client, search_text):
    customer = create_customer_with_contacts(owner_client, name="Hotel Pod Żaglami")
    message = create_message(owner_client, customer, body="Bęben dotarł.")
    create_message(owner_client)

    assert read_items(owner_client.get(f"/messages?q={search_text}"), "id") == [message["id"]]


def test_other_company_cannot_access_message(owner_client, other_company_client):
    message = create_message(owner_client)

    assert other_company_client.get(f"/messages/{message['id']}").status_code == 404
    assert post_resend(other_company_client, message).status_code == 404
    assert read_items(other_company_client.get("/messages?q=gotowy"), "id") == []


def test_order_of_other_customer_is_refused(demo_client):
    response = post_message(demo_client, orderId=create_order(demo_client)["id"])

    assert read_field_errors(response) == {"orderId": "order_of_other_customer"}
