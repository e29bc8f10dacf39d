"""Queues messages. Every package that writes to a customer goes through here."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.clock import get_day_start, get_now, get_today
from serwo.core.config import get_settings
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.jobs import enqueue_job
from serwo.core.mail import is_mail_configured
from serwo.core.records import acquire_transaction_lock, get_record
from serwo.core.tenancy import get_company_id
from serwo.customers.models import Customer
from serwo.messages.attachments import PdfAttachment, store_attachment
from serwo.messages.delivery import DELIVERY_TASK_NAME, mark_sent
from serwo.messages.models import Message, MessageChannel, MessageKind, MessageStatus
from serwo.messages.sms_encoding import is_sms_too_long
from serwo.messages.sms_gateway import get_sms_gateway


@dataclass(frozen=True, kw_only=True)
class MessageDraft:
    customer: Customer
    channel: MessageChannel
    body: str
    subject: str | None = None
    kind: MessageKind = MessageKind.GENERAL
    order_id: UUID | None = None
    invoice_id: UUID | None = None
    attachment: PdfAttachment | None = None
    # A validated address or number to use in place of the customer's own.
    recipient: str | None = None
    id: UUID = field(default_factory=uuid4)


def get_contact(customer: Customer, channel: MessageChannel) -> str | None:
    return customer.email if channel is MessageChannel.EMAIL else customer.phone


def require_contact(customer: Customer, channel: MessageChannel) -> str:
    contact = get_contact(customer, channel)
    if contact is None:
        raise ConflictError(
            "missing_contact",
            f"Customer {customer.id} has no contact for channel {channel}.",
            {"customerId": customer.id, "customerName": customer.name, "channel": channel},
        )
    return contact


def is_channel_available(company: Company, channel: MessageChannel) -> bool:
    if company.is_demo:
        return True
    if channel is MessageChannel.EMAIL:
        return is_mail_configured()
    return get_sms_gateway() is not None


def require_channel(company: Company, channel: MessageChannel) -> None:
    if not is_channel_available(company, channel):
        raise ConflictError(
            "channel_not_configured", f"Channel {channel} is not configured.", {"channel": channel}
        )


def count_remaining_messages(session: Session) -> int:
    """Return how many more messages the workspace may queue today."""
    queued_count = session.execute(
        select(func.count(Message.id)).where(Message.queued_at >= get_day_start(get_today()))
    ).scalar_one()
    return max(get_settings().daily_message_limit - queued_count, 0)


def lock_outbox(session: Session) -> None:
    """Serialize the workspace's transactions that queue messages."""
    acquire_transaction_lock(session, f"outbox:{get_company_id(session)}")


def enforce_daily_limit(session: Session, *, message_count: int) -> None:
    lock_outbox(session)
    remaining_count = count_remaining_messages(session)
    if message_count > remaining_count:
        daily_limit = get_settings().daily_message_limit
        raise ConflictError(
            "daily_message_limit_exceeded",
            f"{message_count} messages exceed the {remaining_count} of {daily_limit} left today.",
            {"dailyLimit": daily_limit, "remainingCount": remaining_count},
        )


def start_delivery(session: Session, *, company: Company, message: Message) -> None:
    """Queue `message`. A demo's message is marked as sent instead, so no worker selects it."""
    message.queued_at = get_now()
    message.attempt_count = 0
    if company.is_demo:
        message.is_simulated = True
        mark_sent(message)
        return
    message.status = MessageStatus.QUEUED
    message.next_attempt_at = message.queued_at
    message.failure_code = None
    enqueue_job(session, DELIVERY_TASK_NAME, message.id)


def build_message(draft: MessageDraft, *, company: Company, author_name: str) -> Message:
    require_channel(company, draft.channel)
    is_sms = draft.channel is MessageChannel.SMS
    if is_sms and is_sms_too_long(draft.body):
        raise InvalidFieldsError({"body": "sms_too_long"})
    customer_contact = get_contact(draft.customer, draft.channel)
    return Message(
        id=draft.id,
        customer_id=draft.customer.id,
        order_id=draft.order_id,
        invoice_id=draft.invoice_id,
        kind=draft.kind,
        channel=draft.channel,
        recipient=draft.recipient or require_contact(draft.customer, draft.channel),
        has_custom_recipient=draft.recipient not in (None, customer_contact),
        subject=None if is_sms else draft.subject,
        body=draft.body,
        author_name=author_name,
    )


def queue_messages(
    session: Session, *, actor: Actor, drafts: Sequence[MessageDraft]
) -> list[Message]:
    """Store all of `drafts` or none, and deliver them after the commit."""
    company = get_company(session)
    messages = [build_message(draft, company=company, author_name=actor.name) for draft in drafts]
    enforce_daily_limit(session, message_count=len(messages))
    session.add_all(messages)
    for message, draft in zip(messages, drafts, strict=True):
        if draft.attachment:
            store_attachment(message, draft.attachment)
        start_delivery(session, company=company, message=message)
    session.flush()
    return messages


def queue_message(session: Session, *, actor: Actor, draft: MessageDraft) -> Message:
    [message] = queue_messages(session, actor=actor, drafts=[draft])
    return message


def requeue_message(session: Session, message: Message) -> None:
    """Queue a failed `message` again. It follows a correction of the customer's contact."""
    company = get_company(session)
    require_channel(company, message.channel)
    enforce_daily_limit(session, message_count=1)
    if not message.has_custom_recipient:
        customer = get_record(session, Customer, message.customer_id)
        message.recipient = require_contact(customer, message.channel)
    start_delivery(session, company=company, message=message)
