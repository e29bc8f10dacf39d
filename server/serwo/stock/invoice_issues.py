"""The WZ of an invoice that sells parts without an order."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.core.errors import ConflictError
from serwo.stock.drafts import DraftLine, add_draft
from serwo.stock.models import StockDocument, StockDocumentType
from serwo.stock.warehouses import get_main_warehouse


def create_invoice_issue(
    session: Session,
    *,
    invoice_id: UUID,
    invoice_number: str | None,
    customer_id: UUID | None,
    quantities: Sequence[tuple[UUID, Decimal]],
) -> StockDocument:
    """Return the WZ of `invoice_id`, drafted from (product id, qty) pairs if there is none.

    The caller holds the invoice's lock.
    """
    if document := session.scalar(select(StockDocument).filter_by(invoice_id=invoice_id)):
        return document

    select_part_ids = select(Product.id).where(
        Product.id.in_([product_id for product_id, _ in quantities]),
        Product.kind == ProductKind.PART,
    )
    part_ids = set(session.scalars(select_part_ids))
    lines = [
        DraftLine(product_id, qty)
        for product_id, qty in quantities
        if product_id in part_ids and qty > 0
    ]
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
