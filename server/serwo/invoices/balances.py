"""The only code that writes an invoice's `paid`, `balance` and payment status."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.core.errors import ConflictError
from serwo.core.money import ZERO
from serwo.core.records import lock_record
from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice, InvoiceStatus, InvoiceType

# What a correction adds to each item, by the id of the corrected line or advance.
GrossChanges = dict[UUID | None, Decimal]


def add_to_balance(invoice: Invoice, amount: Decimal) -> None:
    """Add the signed `amount` to the balance of a locked `invoice` and update its status."""
    invoice.balance += amount
    if invoice.balance <= 0:
        invoice.status = InvoiceStatus.PAID
    elif invoice.paid > 0:
        invoice.status = InvoiceStatus.PARTIALLY_PAID
    else:
        invoice.status = InvoiceStatus.ISSUED


def build_gross_changes(correction: Invoice) -> GrossChanges:
    if correction.base_type is InvoiceType.ADVANCE:
        return {correction.corrects_id: correction.total_gross}
    return {line.corrects_line_id or line.id: line.gross for line in correction.lines}


def withdraw_decrease(decrease: Invoice, increases: Sequence[GrossChanges]) -> None:
    """Take up to the total of `decrease` off the same items of `increases`, the last one first."""
    remaining_gross = -decrease.total_gross
    for item_id, gross_change in build_gross_changes(decrease).items():
        item_gross = -gross_change
        for increase in reversed(increases):
            withdrawn_gross = min(remaining_gross, item_gross, increase.get(item_id, ZERO))
            if withdrawn_gross > 0:
                increase[item_id] -= withdrawn_gross
                item_gross -= withdrawn_gross
                remaining_gross -= withdrawn_gross


def calculate_remaining_increases(corrections: Iterable[Invoice]) -> dict[Invoice, Decimal]:
    """Return the gross of each increase in `corrections`, less later decreases of its items."""
    increases: dict[Invoice, GrossChanges] = {}
    for correction in corrections:
        if correction.total_gross > 0:
            increases[correction] = build_gross_changes(correction)
        else:
            withdraw_decrease(correction, list(increases.values()))
    return {
        correction: max(sum(changes.values(), ZERO), ZERO)
        for correction, changes in increases.items()
    }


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
