"""From which day an unpaid invoice may be in a reminder."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, func, select
from sqlalchemy.orm import Session, aliased

from serwo.core.clock import build_business_date, get_now, get_today
from serwo.core.pagination import fetch_items
from serwo.core.schemas import ApiModel
from serwo.invoices.conditions import match_overdue
from serwo.invoices.models import Invoice
from serwo.messages.models import Message, MessageStatus
from serwo.reminders.models import InvoiceReminder
from serwo.reminders.schemas import ReminderStatus

REMINDER_INTERVAL_DAYS = 7


class UnpaidInvoice(ApiModel):
    id: UUID
    customer_id: UUID
    number: str
    ksef_number: str | None
    balance_due_date: date
    balance: Decimal
    next_reminder_date: date


def build_next_reminder_date() -> ColumnElement[date]:
    """Return the first day, from today on, when an invoice is overdue and its interval is over.

    A queued reminder counts as sent today. GREATEST ignores the null of an invoice with none.
    """
    last_reminded_at = (
        select(func.max(func.coalesce(Message.sent_at, get_now())))
        .join_from(InvoiceReminder, Message)
        .where(InvoiceReminder.invoice_id == Invoice.id, Message.status != MessageStatus.FAILED)
        .scalar_subquery()
    )
    last_reminder_date = build_business_date(last_reminded_at)
    return func.greatest(
        get_today(),
        Invoice.balance_due_date + 1,
        last_reminder_date + REMINDER_INTERVAL_DAYS,
        type_=Date,
    )


def load_unpaid_invoices(
    session: Session, customer_ids: Collection[UUID] | Select[UUID | None]
) -> defaultdict[UUID, list[UnpaidInvoice]]:
    """Return the unpaid invoices by customer id, the earliest due first.

    An invoiced receipt takes the numbers of its invoice, which the buyer quotes in a transfer.
    """
    receipt_invoice = aliased(Invoice)
    statement = (
        select(
            Invoice.id,
            Invoice.customer_id,
            func.coalesce(receipt_invoice.number, Invoice.number).label("number"),
            func.coalesce(receipt_invoice.ksef_number, Invoice.ksef_number).label("ksef_number"),
            Invoice.balance_due_date,
            Invoice.balance,
            build_next_reminder_date().label("next_reminder_date"),
        )
        .outerjoin_from(Invoice, receipt_invoice, receipt_invoice.receipt_id == Invoice.id)
        .where(Invoice.balance > 0, Invoice.customer_id.in_(customer_ids))
        .order_by(Invoice.balance_due_date, Invoice.issued_at, Invoice.number)
    )
    invoices_by_customer_id = defaultdict(list)
    for invoice in fetch_items(session, statement, UnpaidInvoice):
        invoices_by_customer_id[invoice.customer_id].append(invoice)
    return invoices_by_customer_id


def list_reminder_statuses(session: Session, *, customer_id: UUID | None) -> list[ReminderStatus]:
    """Return one status for each overdue customer, or only that of `customer_id`."""
    next_reminder_date = func.min(build_next_reminder_date())
    statement = (
        select(
            Invoice.customer_id,
            next_reminder_date.label("next_reminder_date"),
            (next_reminder_date == get_today()).label("can_remind"),
        )
        .where(Invoice.balance > 0, Invoice.customer_id.is_not(None))
        .group_by(Invoice.customer_id)
        .having(func.bool_or(match_overdue()))
    )
    if customer_id:
        statement = statement.where(Invoice.customer_id == customer_id)
    return fetch_items(session, statement, ReminderStatus)
