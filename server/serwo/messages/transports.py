"""Submits a message to the SMTP server or the SMS gateway."""

import smtplib
import ssl
from email.message import EmailMessage

from serwo.companies.models import Company
from serwo.core.mail import build_email, collapse_whitespace, is_mail_configured, send_email
from serwo.messages.attachments import get_attachment_path
from serwo.messages.errors import DeliveryError
from serwo.messages.models import Message, MessageFailureCode
from serwo.messages.sms_gateway import get_sms_gateway

MIN_PERMANENT_SMTP_CODE = 500


def classify_smtp_error(error: OSError) -> MessageFailureCode:
    if isinstance(error, ssl.SSLCertVerificationError | smtplib.SMTPNotSupportedError):
        return MessageFailureCode.TLS_FAILED
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(smtp_code, _reply)] = error.recipients.values()
        if smtp_code >= MIN_PERMANENT_SMTP_CODE:
            return MessageFailureCode.RECIPIENT_REJECTED
        return MessageFailureCode.RECIPIENT_UNAVAILABLE
    if (
        isinstance(error, smtplib.SMTPResponseException)
        and error.smtp_code >= MIN_PERMANENT_SMTP_CODE
    ):
        if isinstance(error, smtplib.SMTPAuthenticationError):
            return MessageFailureCode.AUTHENTICATION_FAILED
        return MessageFailureCode.MESSAGE_REJECTED
    return MessageFailureCode.PROVIDER_UNAVAILABLE


def build_message_email(message: Message, company: Company) -> EmailMessage:
    email = build_email(
        message_id=message.id,
        sender_name=company.name,
        recipient=message.recipient,
        subject=message.subject or f"Wiadomość od {company.name}",
        body=message.body,
        reply_to=company.email,
    )
    if message.attachment_name:
        try:
            content = get_attachment_path(message).read_bytes()
        except FileNotFoundError as error:
            raise DeliveryError(MessageFailureCode.ATTACHMENT_MISSING, str(error)) from error
        file_name = collapse_whitespace(message.attachment_name)
        email.add_attachment(content, "application", "pdf", filename=file_name)
    return email


def submit_email(message: Message, company: Company) -> str:
    """Return the Message-ID of the accepted e-mail, or raise `DeliveryError`."""
    if not is_mail_configured():
        raise DeliveryError(
            MessageFailureCode.CHANNEL_NOT_CONFIGURED, "SMTP_HOST or SMTP_SENDER_ADDRESS is unset."
        )
    email = build_message_email(message, company)
    try:
        send_email(email)
    except OSError as error:
        raise DeliveryError(classify_smtp_error(error), type(error).__name__) from error
    return str(email["Message-ID"])


def submit_sms(message: Message) -> None:
    gateway = get_sms_gateway()
    if gateway is None:
        raise DeliveryError(MessageFailureCode.CHANNEL_NOT_CONFIGURED, "SMS_GATEWAY_URL is unset.")
    gateway.send_sms(recipient=message.recipient, text=message.body)
