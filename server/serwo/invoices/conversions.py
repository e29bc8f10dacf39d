"""An invoice made from a pro forma, or to a receipt (FP)."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.errors import ConflictError
from serwo.core.records import add_record, get_record, lock_record
from serwo.invoices.drafts import refresh_draft
from serwo.invoices.lines import copy_invoice_lines
from serwo.invoices.locks import lock_order, require_issued
from serwo.invoices.models import Invoice, InvoiceType

CONVERTIBLE_TYPES = (InvoiceType.PROFORMA, InvoiceType.RECEIPT)


def find_conversion(session: Session, source_id: UUID) -> Invoice | None:
    is_conversion = or_(Invoice.proforma_id == source_id, Invoice.receipt_id == source_id)
    return session.scalar(select(Invoice).where(is_conversion))


def convert_invoice(session: Session, *, invoice_id: UUID, customer_id: UUID | None) -> Invoice:
    """Draft the invoice of a pro forma or a receipt. A repeated call returns the same invoice."""
    source = get_record(session, Invoice, invoice_id)
    require_issued(source)
    if source.type not in CONVERTIBLE_TYPES:
        raise ConflictError(
            "wrong_invoice_type", f"Invoice {invoice_id} is not a pro forma or a receipt."
        )
    order = lock_order(session, source.order_id)
    lock_record(session, Invoice, invoice_id)
    if invoice := find_conversion(session, invoice_id):
        return invoice

    invoice = Invoice(
        type=InvoiceType.INVOICE,
        base_type=InvoiceType.INVOICE,
        customer_id=customer_id or source.customer_id,
        order_id=source.order_id,
        payment_method=source.payment_method,
        price_mode=source.price_mode,
        notes=source.notes,
    )
    if source.type is InvoiceType.RECEIPT:
        invoice.receipt_id = source.id
    else:
        invoice.proforma_id = source.id
        invoice.lines = copy_invoice_lines(source.lines, source.price_mode)
    refresh_draft(session, invoice, company=get_company(session), order=order)
    return add_record(session, invoice)
