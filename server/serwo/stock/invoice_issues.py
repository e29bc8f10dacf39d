"""The WZ of an invoice that sells parts without an order."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.core.errors import ConflictError
from serwo.stock.drafts import DraftLine, add_draft, replace_lines
from serwo.stock.invoice_returns import DeliveredPart
from serwo.stock.models import StockDocument, StockDocumentStatus, StockDocumentType, StockMovement
from serwo.stock.warehouses import get_main_warehouse


def build_part_lines(session: Session, quantities: Mapping[UUID, Decimal]) -> list[DraftLine]:
    select_part_ids = select(Product.id).where(
        Product.id.in_(quantities), Product.kind == ProductKind.PART
    )
    part_ids = set(session.scalars(select_part_ids))
    return [
        DraftLine(product_id, qty)
        for product_id, qty in quantities.items()
        if product_id in part_ids and qty > 0
    ]


def create_invoice_issue(
    session: Session,
    *,
    invoice_id: UUID,
    invoice_number: str | None,
    customer_id: UUID | None,
    quantities: Mapping[UUID, Decimal],
) -> StockDocument:
    """Return the WZ of `invoice_id`, drafted from `quantities` by product id if there is none.

    The caller holds the invoice's lock.
    """
    if document := session.scalar(select(StockDocument).filter_by(invoice_id=invoice_id)):
        return document

    lines = build_part_lines(session, quantities)
    if not lines:
        raise ConflictError("no_parts_to_issue", f"Invoice {invoice_id} has no catalogue parts.")
    document = StockDocument(
        type=StockDocumentType.WZ,
        warehouse_id=get_main_warehouse(session).id,
        customer_id=customer_id,
        invoice_id=invoice_id,
        reference_number=invoice_number,
    )
    return add_draft(session, document, lines)


def rebuild_draft_issue(
    session: Session, *, invoice_id: UUID, quantities: Mapping[UUID, Decimal]
) -> None:
    """Give the WZ of `invoice_id` the corrected `quantities`, if it is still a draft."""
    draft = session.scalar(
        select(StockDocument)
        .filter_by(invoice_id=invoice_id, status=StockDocumentStatus.DRAFT)
        .with_for_update(key_share=True)
    )
    if draft is None:
        return
    if lines := build_part_lines(session, quantities):
        replace_lines(session, draft, lines)
    else:
        session.delete(draft)


def fetch_invoice_parts(session: Session, invoice_id: UUID) -> dict[UUID, DeliveredPart]:
    """Return what the posted WZ of `invoice_id` has issued, by product id."""
    keys = (StockMovement.warehouse_id, StockMovement.product_id, StockMovement.unit_cost)
    rows = session.execute(
        select(*keys, -func.sum(StockMovement.qty))
        .join(StockDocument, StockDocument.id == StockMovement.document_id)
        .where(StockDocument.invoice_id == invoice_id)
        .group_by(*keys)
        .order_by(*keys)
    )
    return {
        product_id: DeliveredPart(warehouse_id, qty, unit_cost)
        for warehouse_id, product_id, unit_cost, qty in rows
    }
