"""The stock documents of a sale without an order. An order issues its own parts."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.invoices.corrected_state import CorrectedState, load_corrected_state
from serwo.invoices.locks import lock_issued_invoice
from serwo.invoices.models import Invoice
from serwo.stock.invoice_issues import (
    create_invoice_issue,
    fetch_invoice_parts,
    rebuild_draft_issue,
)
from serwo.stock.invoice_returns import SaleChange, update_returns
from serwo.stock.models import StockDocument


def sum_product_quantities(state: CorrectedState) -> defaultdict[UUID, Decimal]:
    quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for line in state.lines.values():
        if line.product_id:
            quantities[line.product_id] += line.after.qty
    return quantities


def get_quantities_to_issue(invoice: Invoice, state: CorrectedState) -> dict[UUID, Decimal]:
    return sum_product_quantities(state) if invoice.is_receivable and not invoice.order_id else {}


def find_stock_document_id(
    session: Session, invoice: Invoice, state: CorrectedState
) -> UUID | None:
    """Return the WZ of a sale, or the PZ of a correction."""
    can_have_issue = not invoice.order_id and bool(sum_product_quantities(state))
    if invoice.is_draft or not (can_have_issue or invoice.corrects_id):
        return None
    return session.scalar(select(StockDocument.id).where(StockDocument.invoice_id == invoice.id))


def has_parts_to_issue(session: Session, invoice: Invoice, state: CorrectedState) -> bool:
    quantities = get_quantities_to_issue(invoice, state)
    product_ids = [product_id for product_id, qty in quantities.items() if qty]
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
        quantities=get_quantities_to_issue(invoice, load_corrected_state(session, invoice)),
    )


def update_stock_drafts(session: Session, correction: Invoice, state: CorrectedState) -> None:
    """Apply a numbered `correction`, which `state` lacks, to the sale's draft WZ and returns."""
    sold_quantities = sum_product_quantities(state)
    qty_changes: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for line in correction.lines:
        if line.product_id:
            sold_quantities[line.product_id] += line.qty
            qty_changes[line.product_id] += line.qty
    if not any(qty_changes.values()):
        return
    sale_id = state.original.receipt_id or state.original.id
    rebuild_draft_issue(session, invoice_id=sale_id, quantities=sold_quantities)
    correction_ids = select(Invoice.id).where(Invoice.corrects_id.in_([sale_id, state.original.id]))
    change = SaleChange(
        invoice_id=correction.id,
        invoice_number=correction.number,
        correction_ids=session.scalars(correction_ids).all(),
        delivered_parts=fetch_invoice_parts(session, sale_id),
        sold_quantities=sold_quantities,
        qty_changes=qty_changes,
    )
    update_returns(session, change)
