"""The only code that writes an invoice's `paid`, `balance` and payment status."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice, InvoiceStatus, InvoiceType


def add_to_balance(invoice: Invoice, amount: Decimal) -> None:
    """Add the signed `amount` to the balance of a locked `invoice` and update its status."""
    invoice.balance += amount
    if invoice.balance <= 0:
        invoice.status = InvoiceStatus.PAID
    elif invoice.paid > 0:
        invoice.status = InvoiceStatus.PARTIALLY_PAID
    else:
        invoice.status = InvoiceStatus.ISSUED


def has_common_item(first: Invoice, second: Invoice) -> bool:
    """Return whether two corrections of one original change the same line or advance."""
    first_line_ids = {line.corrects_line_id or line.id for line in first.lines}
    has_common_line = any(line.corrects_line_id in first_line_ids for line in second.lines)
    return has_common_line or first.base_type is InvoiceType.ADVANCE


def calculate_remaining_increases(corrections: Iterable[Invoice]) -> dict[Invoice, Decimal]:
    """Return the gross of each increase in `corrections`, less later decreases of its items."""
    increases: dict[Invoice, Decimal] = {}
    for correction in corrections:
        if correction.total_gross > 0:
            increases[correction] = correction.total_gross
            continue
        decrease_gross = -correction.total_gross
        for increase in reversed(increases):
            if has_common_item(increase, correction):
                withdrawn_gross = min(decrease_gross, increases[increase])
                increases[increase] -= withdrawn_gross
                decrease_gross -= withdrawn_gross
    return increases


def update_balance_due_date(session: Session, invoice: Invoice) -> None:
    """Give the balance the due date of its oldest unpaid part: `invoice` or a later increase."""
    receipt_invoice_id = select(Invoice.id).filter_by(receipt_id=invoice.id).scalar_subquery()
    corrections = session.scalars(
        select(Invoice)
        .where(Invoice.corrects_id.in_([invoice.id, receipt_invoice_id]), match_issued())
        .options(selectinload(Invoice.lines))
        .order_by(Invoice.issued_at, Invoice.correction_index)
    )
    increases = calculate_remaining_increases(corrections)
    invoice.balance_due_date = invoice.due_date
    older_balance = invoice.balance
    for increase in sorted(increases, key=lambda item: item.due_date, reverse=True):
        older_balance -= increases[increase]
        if older_balance <= 0:
            invoice.balance_due_date = increase.due_date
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
