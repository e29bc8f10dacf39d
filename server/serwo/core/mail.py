"""Sends e-mail through the configured SMTP server, with verified TLS."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate
from uuid import UUID

from serwo.core.config import get_settings

SMTP_TIMEOUT_SECONDS = 30


def is_mail_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.smtp_sender_address)


def collapse_whitespace(header_value: str) -> str:
    """Replace line breaks, which would otherwise start a new header."""
    return " ".join(header_value.split())


def build_email(
    *,
    message_id: UUID,
    sender_name: str,
    recipient: str,
    subject: str,
    body: str,
    reply_to: str | None = None,
) -> EmailMessage:
    sender = Address(collapse_whitespace(sender_name), addr_spec=get_settings().smtp_sender_address)
    email = EmailMessage(SMTP.clone(cte_type="7bit"))
    email["From"] = sender
    email["To"] = recipient
    email["Subject"] = collapse_whitespace(subject)
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = f"<{message_id}@{sender.domain}>"
    if reply_to:
        email["Reply-To"] = reply_to
    email.set_content(body)
    return email


def connect_smtp() -> smtplib.SMTP:
    settings = get_settings()
    address = (settings.smtp_host or "", settings.smtp_port)
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)


def send_email(email: EmailMessage) -> None:
    """Raises `OSError`, the base class of `smtplib.SMTPException`, if `email` was not accepted."""
    settings = get_settings()
    with closing(connect_smtp()) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(email)
        with suppress(OSError):  # The server has accepted the e-mail; a retry would duplicate it.
            connection.quit()
