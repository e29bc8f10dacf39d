"""Row locks. Take them in this order: draft, order, issued documents, number series."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.invoices.models import Invoice
from serwo.orders.models import Order


def lock_draft(session: Session, invoice_id: UUID) -> Invoice:
    invoice = lock_record(session, Invoice, invoice_id)
    if not invoice.is_draft:
        raise ConflictError(
            "invoice_already_issued",
            f"Invoice {invoice_id} is issued and cannot change.",
            {"number": invoice.number},
        )
    return invoice


def lock_issued_invoice(session: Session, invoice_id: UUID) -> Invoice:
    invoice = lock_record(session, Invoice, invoice_id)
    require_issued(invoice)
    return invoice


def require_issued(invoice: Invoice) -> None:
    if invoice.is_draft:
        raise ConflictError("invoice_not_issued", f"Invoice {invoice.id} is a draft.")


def lock_order(session: Session, order_id: UUID | None) -> Order | None:
    return lock_record(session, Order, order_id) if order_id else None
