"""The only code that writes an invoice's `paid`, `balance` and payment status."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice, InvoiceStatus


def add_to_balance(invoice: Invoice, amount: Decimal) -> None:
    """Add the signed `amount` to the balance of a locked `invoice` and update its status."""
    invoice.balance += amount
    if invoice.balance <= 0:
        invoice.status = InvoiceStatus.PAID
    elif invoice.paid > 0:
        invoice.status = InvoiceStatus.PARTIALLY_PAID
    else:
        invoice.status = InvoiceStatus.ISSUED


def update_balance_due_date(session: Session, invoice: Invoice) -> None:
    """Give the balance the due date of its oldest unpaid part: `invoice` or a later increase."""
    receipt_invoice_id = select(Invoice.id).filter_by(receipt_id=invoice.id).scalar_subquery()
    increases = session.execute(
        select(Invoice.total_gross, Invoice.due_date)
        .where(Invoice.corrects_id.in_([invoice.id, receipt_invoice_id]))
        .where(match_issued(), Invoice.total_gross > 0)
        .order_by(Invoice.due_date.desc())
    )
    invoice.balance_due_date = invoice.due_date
    older_balance = invoice.balance
    for gross, due_date in increases:
        older_balance -= gross
        if older_balance <= 0:
            invoice.balance_due_date = due_date
            return


def apply_payment(session: Session, *, invoice_id: UUID, amount: Decimal) -> Invoice:
    """Lock the invoice and add `amount` to `paid`. A refund's `amount` is negative."""
    invoice = lock_record(session, Invoice, invoice_id)
    if not invoice.is_receivable:
        raise ConflictError(
            "invoice_not_payable",
            f"Invoice {invoice_id} is a draft, pro forma, correction or invoice to a receipt.",
            {"payableInvoiceId": invoice.corrects_id or invoice.receipt_id},
        )
    invoice.paid += amount
    add_to_balance(invoice, -amount)
    update_balance_due_date(session, invoice)
    return invoice
