"""The only code that writes an invoice's `paid`, `balance` and payment status."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.core.errors import ConflictError
from serwo.core.money import ZERO
from serwo.core.records import lock_record
from serwo.invoices.conditions import match_issued
from serwo.invoices.corrected_state import load_corrected_state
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


def map_receipt_line_ids(session: Session, receipt: Invoice) -> dict[UUID, UUID]:
    """Map each line id of the invoice to `receipt` to the id of the line that it repeats."""
    invoice = session.scalar(select(Invoice).filter_by(receipt_id=receipt.id).where(match_issued()))
    if invoice is None:
        return {}
    receipt_lines = load_corrected_state(session, receipt).lines
    repeated_ids = [line_id for line_id, line in receipt_lines.items() if line.after.qty]
    return {line.id: line_id for line, line_id in zip(invoice.lines, repeated_ids, strict=True)}


def build_gross_changes(correction: Invoice, receipt_line_ids: Mapping[UUID, UUID]) -> GrossChanges:
    if correction.base_type is InvoiceType.ADVANCE:
        return {correction.corrects_id: correction.total_gross}
    changes = {line.corrects_line_id or line.id: line.gross for line in correction.lines}
    return {receipt_line_ids.get(line_id, line_id): gross for line_id, gross in changes.items()}


def withdraw_decrease(decrease: GrossChanges, increases: Sequence[GrossChanges]) -> None:
    """Take up to the total of `decrease` off the same items of `increases`, the last one first."""
    remaining_gross = -sum(decrease.values(), ZERO)
    for item_id, gross_change in decrease.items():
        item_gross = -gross_change
        for increase in reversed(increases):
            withdrawn_gross = min(remaining_gross, item_gross, increase.get(item_id, ZERO))
            if withdrawn_gross > 0:
                increase[item_id] -= withdrawn_gross
                item_gross -= withdrawn_gross
                remaining_gross -= withdrawn_gross


def calculate_remaining_increases(
    corrections: Iterable[Invoice], receipt_line_ids: Mapping[UUID, UUID]
) -> dict[Invoice, Decimal]:
    """Return the gross of each increase in `corrections`, less later decreases of its items."""
    increases: dict[Invoice, GrossChanges] = {}
    for correction in corrections:
        changes = build_gross_changes(correction, receipt_line_ids)
        if correction.total_gross > 0:
            increases[correction] = changes
        else:
            withdraw_decrease(changes, list(increases.values()))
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
    is_receipt = invoice.type is InvoiceType.RECEIPT
    receipt_line_ids = map_receipt_line_ids(session, invoice) if is_receipt else {}
    increases = calculate_remaining_increases(corrections, receipt_line_ids)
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
