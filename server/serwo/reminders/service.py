from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.customers.models import Customer
from serwo.messages.models import Message, MessageChannel, MessageKind, MessageStatus
from serwo.messages.outbox import MessageDraft, lock_outbox, queue_messages, requeue_message
from serwo.messages.service import get_message, get_messages
from serwo.reminders.models import InvoiceReminder
from serwo.reminders.planning import plan_reminders
from serwo.reminders.schemas import ReminderRecipient, ReminderRequest, ReminderResult


def link_invoices(session: Session, message: Message, reminder: ReminderRecipient) -> None:
    session.add_all(
        InvoiceReminder(message_id=message.id, invoice_id=invoice_id)
        for invoice_id in reminder.invoice_ids
    )


def send_reminders(session: Session, *, actor: Actor, request: ReminderRequest) -> ReminderResult:
    # The lock precedes the planning, so a concurrent request sees this one's reminders.
    lock_outbox(session)
    preview = plan_reminders(session, request=request)
    customer_ids = [reminder.customer_id for reminder in preview.recipients]
    customers = session.scalars(select(Customer).where(Customer.id.in_(customer_ids)))
    customers_by_id = {customer.id: customer for customer in customers}
    drafts = [
        MessageDraft(
            customer=customers_by_id[reminder.customer_id],
            kind=MessageKind.REMINDER,
            channel=request.channel,
            subject=reminder.subject,
            body=reminder.body,
        )
        for reminder in preview.recipients
    ]
    messages = queue_messages(session, actor=actor, drafts=drafts)
    for message, reminder in zip(messages, preview.recipients, strict=True):
        link_invoices(session, message, reminder)
    message_ids = [message.id for message in messages]
    return ReminderResult(
        messages=get_messages(session, actor=actor, message_ids=message_ids),
        skipped_customers=preview.skipped_customers,
    )


def refresh_reminder(session: Session, message: Message) -> None:
    """Rewrite a failed reminder from today's balances, or refuse with the reason to skip it."""
    lock_outbox(session)
    request = ReminderRequest(channel=message.channel, customer_ids=[message.customer_id])
    preview = plan_reminders(session, request=request)
    if preview.skipped_customers:
        [customer] = preview.skipped_customers
        raise ConflictError(
            customer.code,
            f"Customer {message.customer_id} cannot be reminded: {customer.code}.",
            {**customer.model_dump(exclude={"code"}), "channel": message.channel},
        )
    [reminder] = preview.recipients
    if message.channel is MessageChannel.EMAIL:
        message.subject = reminder.subject
    message.body = reminder.body
    session.execute(delete(InvoiceReminder).where(InvoiceReminder.message_id == message.id))
    link_invoices(session, message, reminder)


def resend_message(session: Session, *, actor: Actor, message_id: UUID) -> None:
    """Queue a failed message again. Any other is left unchanged, so a repeated request is safe."""
    if get_message(session, actor=actor, message_id=message_id).status is not MessageStatus.FAILED:
        return
    message = lock_record(session, Message, message_id)
    if message.status is not MessageStatus.FAILED:  # A concurrent request has queued it.
        return
    if message.kind is MessageKind.REMINDER:
        refresh_reminder(session, message)
    requeue_message(session, message)
