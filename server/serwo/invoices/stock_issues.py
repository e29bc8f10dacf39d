"""The WZ of a sale without an order. An order issues its own parts."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.invoices.corrected_state import CorrectedState, load_corrected_state
from serwo.invoices.locks import lock_issued_invoice
from serwo.invoices.models import Invoice
from serwo.stock.invoice_issues import create_invoice_issue
from serwo.stock.models import StockDocument


def get_product_quantities(invoice: Invoice, state: CorrectedState) -> list[tuple[UUID, Decimal]]:
    """Return the corrected quantity of each product line that `invoice` sells without an order."""
    if invoice.order_id or not invoice.is_receivable:
        return []
    return [(line.product_id, line.after.qty) for line in state.lines.values() if line.product_id]


def find_stock_issue_id(session: Session, invoice: Invoice, state: CorrectedState) -> UUID | None:
    if not get_product_quantities(invoice, state):
        return None
    return session.scalar(select(StockDocument.id).where(StockDocument.invoice_id == invoice.id))


def has_parts_to_issue(session: Session, invoice: Invoice, state: CorrectedState) -> bool:
    product_ids = [product_id for product_id, qty in get_product_quantities(invoice, state) if qty]
    if not product_ids:
        return False
    kinds = session.scalars(select(Product.kind).where(Product.id.in_(product_ids)))
    return ProductKind.PART in kinds.all()


def create_stock_issue(session: Session, *, invoice_id: UUID) -> StockDocument:
    invoice = lock_issued_invoice(session, invoice_id)
    return create_invoice_issue(
        session,
        invoice_id=invoice.id,
        invoice_number=invoice.number,
        customer_id=invoice.customer_id,
        quantities=get_product_quantities(invoice, load_corrected_state(session, invoice)),
    )
