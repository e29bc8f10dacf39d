"""Who gets a reminder and who is skipped. The preview and the sending both use this result."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError, NotFoundError
from serwo.customers.models import Customer
from serwo.invoices.conditions import match_overdue
from serwo.invoices.models import Invoice
from serwo.messages.models import MessageChannel, MessageTemplateKey
from serwo.messages.outbox import count_remaining_messages, get_contact
from serwo.messages.schemas import MessageText
from serwo.messages.sms_encoding import is_sms_too_long
from serwo.messages.templates import get_template
from serwo.reminders.eligibility import UnpaidInvoice, load_unpaid_invoices
from serwo.reminders.reminder_text import render_reminder, sum_balances
from serwo.reminders.schemas import (
    ReminderPreview,
    ReminderRecipient,
    ReminderRequest,
    ReminderSkipCode,
    SkippedCustomer,
)


def plan_customer_reminder(
    template: MessageText,
    *,
    company: Company,
    customer: Customer,
    unpaid_invoices: Sequence[UnpaidInvoice],
    channel: MessageChannel,
    is_within_daily_limit: bool,
) -> ReminderRecipient | ReminderSkipCode:
    today = get_today()
    if not any(invoice.balance_due_date < today for invoice in unpaid_invoices):
        return ReminderSkipCode.NOT_OVERDUE
    invoices = [invoice for invoice in unpaid_invoices if invoice.next_reminder_date <= today]
    if not invoices:
        return ReminderSkipCode.REMINDED_RECENTLY
    contact = get_contact(customer, channel)
    if contact is None:
        return ReminderSkipCode.MISSING_CONTACT
    if not is_within_daily_limit:
        return ReminderSkipCode.DAILY_MESSAGE_LIMIT_EXCEEDED
    text = render_reminder(
        template, company=company, customer=customer, invoices=invoices, channel=channel
    )
    if channel is MessageChannel.SMS and is_sms_too_long(text.body):
        return ReminderSkipCode.SMS_TOO_LONG
    return ReminderRecipient(
        customer_id=customer.id,
        customer_name=customer.name,
        recipient=contact,
        invoice_ids=[invoice.id for invoice in invoices],
        overdue_total=sum_balances(invoices),
        subject=text.subject,
        body=text.body,
    )


def plan_reminders(session: Session, *, request: ReminderRequest) -> ReminderPreview:
    if request.all_overdue == bool(request.customer_ids):
        raise InvalidFieldsError({"customerIds": "invalid" if request.all_overdue else "required"})
    customer_ids = request.customer_ids or select(Invoice.customer_id).where(match_overdue())
    customers = session.scalars(
        select(Customer).where(Customer.id.in_(customer_ids)).order_by(Customer.name, Customer.id)
    ).all()
    if missing_ids := set(request.customer_ids) - {customer.id for customer in customers}:
        raise NotFoundError(Customer.__name__, min(missing_ids))
    invoices_by_customer_id = load_unpaid_invoices(session, customer_ids)
    company = get_company(session)
    template = get_template(session, key=MessageTemplateKey.PAYMENT_REMINDER)
    remaining_count = count_remaining_messages(session)

    preview = ReminderPreview(recipients=[], skipped_customers=[])
    for customer in customers:
        unpaid_invoices = invoices_by_customer_id[customer.id]
        result = plan_customer_reminder(
            template,
            company=company,
            customer=customer,
            unpaid_invoices=unpaid_invoices,
            channel=request.channel,
            is_within_daily_limit=len(preview.recipients) < remaining_count,
        )
        if isinstance(result, ReminderRecipient):
            preview.recipients.append(result)
            continue
        next_date = min((invoice.next_reminder_date for invoice in unpaid_invoices), default=None)
        preview.skipped_customers.append(
            SkippedCustomer(
                customer_id=customer.id,
                customer_name=customer.name,
                code=result,
                next_reminder_date=next_date,
            )
        )
    return preview
