import logging
import secrets
import socket

import pytest
from pydantic import SecretStr

from tests.factories.messages import (
    CUSTOMER_PHONE,
    post_message,
    read_delivery_result,
    send_message,
)
from tests.support.api import read_field_errors
from tests.support.processes import reserve_closed_port
from tests.support.sms_gateway import run_sms_gateway

GATEWAY_PASSWORD = secrets.token_hex(8)


@pytest.fixture
def sms_gateway(override_settings):
    with run_sms_gateway() as gateway:
        override_settings(
            sms_gateway_url=gateway.url,
            sms_gateway_username="serwo",
            sms_gateway_password=SecretStr(GATEWAY_PASSWORD),
            sms_sender="Serwis",
        )
        yield gateway


@pytest.mark.parametrize(
    ("body", "expected_coding"), [("Gotowe &to=1 + 5%", "0"), ("Zażółć\ngęślą jaźń", "2")]
)
def test_sms_uses_sendsms_protocol(owner_client, sms_gateway, body, expected_coding):
    message = send_message(owner_client, channel="sms", body=body)

    assert message["status"] == "sent"
    assert sms_gateway.requests == [
        {
            "username": "serwo",
            "password": GATEWAY_PASSWORD,
            "from": "Serwis",
            "to": CUSTOMER_PHONE,
            "text": body,
            "charset": "UTF-8",
            "coding": expected_coding,
        }
    ]


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        ((202, "3: Queued for later delivery"), ("sent", None)),
        ((503, "Temporal failure, try again later."), ("queued", "provider_unavailable")),
        ((403, "Authorization failed for sendsms"), ("failed", "authentication_failed")),
        ((403, "Not routable. Do not try again."), ("failed", "recipient_rejected")),
        ((400, "Sender missing and no global set, rejected"), ("failed", "message_rejected")),
    ],
)
def test_gateway_response_decides_status(owner_client, sms_gateway, response, expected):
    sms_gateway.response = response

    assert read_delivery_result(send_message(owner_client, channel="sms")) == expected


def test_unreachable_gateway_keeps_sms_queued(owner_client, override_settings):
    with reserve_closed_port() as port:
        override_settings(sms_gateway_url=f"http://127.0.0.1:{port}")

        message = send_message(owner_client, channel="sms")

    assert read_delivery_result(message) == ("queued", "provider_unavailable")


def test_unanswered_request_is_not_retried(owner_client, override_settings, monkeypatch):
    monkeypatch.setattr("serwo.messages.sms_gateway.GATEWAY_TIMEOUT_SECONDS", 0.2)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        override_settings(sms_gateway_url=f"http://127.0.0.1:{listener.getsockname()[1]}")

        message = send_message(owner_client, channel="sms")

    assert read_delivery_result(message) == ("failed", "delivery_unconfirmed")


def test_log_omits_gateway_password(owner_client, sms_gateway, caplog):
    caplog.set_level(logging.INFO)
    sms_gateway.response = (503, "Temporal failure, try again later.")

    message = send_message(owner_client, channel="sms")

    assert message["id"] in caplog.text
    assert GATEWAY_PASSWORD not in caplog.text


def test_demo_sms_is_simulated(demo_client, sms_gateway):
    message = send_message(demo_client, channel="sms")

    assert (message["status"], message["isSimulated"]) == ("sent", True)
    assert sms_gateway.requests == []


def test_sms_over_ten_parts_is_refused(demo_client):
    response = post_message(demo_client, channel="sms", body="ż" * 671)

    assert read_field_errors(response) == {"body": "sms_too_long"}
