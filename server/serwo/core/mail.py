"""Sends e-mail through the configured SMTP server, with verified TLS."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.header import Header
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate
from uuid import UUID

from email_validator import validate_email

from serwo.core.config import get_settings

SMTP_TIMEOUT_SECONDS = 30
MAX_ENCODED_LINE_LENGTH = 76


def is_mail_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.smtp_sender_address)


def collapse_whitespace(header_value: str) -> str:
    """Replace line breaks, which would otherwise start a new header."""
    return " ".join(header_value.split())


def encode_header_text(header_name: str, text: str) -> str:
    """Return `text` as RFC 2047 encoded words, in which no character is header syntax."""
    header = Header(collapse_whitespace(text), "utf-8", header_name=header_name)
    return header.encode(maxlinelen=MAX_ENCODED_LINE_LENGTH)


def encode_address(address: str) -> str:
    """Return the validated `address` with its domain in Punycode."""
    parts = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{parts.local_part}@{parts.ascii_domain}"


def build_email(
    *,
    message_id: UUID,
    sender_name: str,
    recipient: str,
    subject: str,
    body: str,
    reply_to: str | None = None,
) -> EmailMessage:
    sender = Address(addr_spec=get_settings().smtp_sender_address)
    email = EmailMessage(SMTP.clone(cte_type="7bit", refold_source="none"))
    # Users' text is set raw. Assignment would decode an encoded word in it, which can hold a line
    # break, and would drop the quotes of a long display name.
    email.set_raw("From", f"{encode_header_text('From', sender_name)}\n <{sender.addr_spec}>")
    email.set_raw("To", encode_address(recipient))
    email.set_raw("Subject", encode_header_text("Subject", subject))
    if reply_to:
        email.set_raw("Reply-To", encode_address(reply_to))
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = f"<{message_id}@{sender.domain}>"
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
        recipient = dict(email.raw_items())["To"]
        connection.send_message(email, settings.smtp_sender_address, [recipient])
        with suppress(OSError):  # The server has accepted the e-mail; a retry would duplicate it.
            connection.quit()
