"""The SMS gateway interface, and its implementation for Kannel's `sendsms` HTTP protocol."""

import logging
from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

import httpx2
from pydantic import SecretStr

from serwo.core.config import get_settings
from serwo.messages.errors import DeliveryError
from serwo.messages.models import MessageFailureCode
from serwo.messages.sms_encoding import is_gsm_text

GATEWAY_TIMEOUT_SECONDS = 30
GSM_CODING = "0"
UCS2_CODING = "2"

# At INFO, the HTTP client logs each URL, and a `sendsms` URL holds the password and the text.
logging.getLogger("httpx2").setLevel(logging.WARNING)


class SmsGateway(Protocol):
    def send_sms(self, *, recipient: str, text: str) -> None:
        """Submit `text` for the E.164 number `recipient`, or raise `DeliveryError`."""


@dataclass(frozen=True)
class KannelGateway:
    url: str
    username: str | None
    password: SecretStr | None
    sender: str | None

    def send_sms(self, *, recipient: str, text: str) -> None:
        parameters = {
            "username": self.username,
            "password": self.password.get_secret_value() if self.password else None,
            "from": self.sender,
            "to": recipient,
            "text": text,
            "charset": "UTF-8",
            "coding": GSM_CODING if is_gsm_text(text) else UCS2_CODING,
        }
        url = httpx2.URL(self.url).copy_merge_params(
            {name: value for name, value in parameters.items() if value}
        )
        try:
            response = httpx2.get(url, timeout=GATEWAY_TIMEOUT_SECONDS, trust_env=False)
        except httpx2.ReadTimeout as error:
            # The gateway has the request and cannot deduplicate, so a retry could send it twice.
            raise DeliveryError(
                MessageFailureCode.DELIVERY_UNCONFIRMED, type(error).__name__
            ) from error
        except httpx2.TransportError as error:
            raise DeliveryError(
                MessageFailureCode.PROVIDER_UNAVAILABLE, type(error).__name__
            ) from error
        if response.status_code != HTTPStatus.ACCEPTED:
            raise DeliveryError(classify_response(response), f"HTTP {response.status_code}")


def classify_response(response: httpx2.Response) -> MessageFailureCode:
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return MessageFailureCode.PROVIDER_UNAVAILABLE
    # Kannel answers 403 to wrong credentials and to an unroutable number alike.
    if response.text.startswith("Authorization failed"):
        return MessageFailureCode.AUTHENTICATION_FAILED
    if response.status_code == HTTPStatus.FORBIDDEN:
        return MessageFailureCode.RECIPIENT_REJECTED
    return MessageFailureCode.MESSAGE_REJECTED


def get_sms_gateway() -> SmsGateway | None:
    settings = get_settings()
    if not settings.sms_gateway_url:
        return None
    return KannelGateway(
        url=settings.sms_gateway_url,
        username=settings.sms_gateway_username,
        password=settings.sms_gateway_password,
        sender=settings.sms_sender,
    )
