"""Opening stock of imported products."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.core.priced_lines import MAX_LINE_COUNT
from serwo.core.records import match_ids
from serwo.stock.drafts import DraftLine, add_draft
from serwo.stock.models import StockDocument, StockDocumentType, StockLevel
from serwo.stock.posting import post_stock_document, select_locked_costs
from serwo.stock.warehouses import get_main_warehouse

OPENING_STOCK_NOTE = "Bilans otwarcia"


def post_opening_stock(session: Session, *, quantities: Mapping[UUID, Decimal]) -> None:
    """Receive `quantities`, by product id, into the main warehouse at each product's cost.

    Labour and products whose stock has ever moved are skipped, so a repeated call adds nothing.
    """
    product_ids = [product_id for product_id, qty in quantities.items() if qty > 0]
    # All product locks precede the number counter's, which the first PZ takes.
    costs = dict(session.execute(select_locked_costs(match_ids(Product.id, product_ids))).all())
    labour_ids = select(Product.id).where(Product.kind == ProductKind.LABOUR)
    skipped_ids = {*session.scalars(labour_ids), *session.scalars(select(StockLevel.product_id))}
    lines = [
        DraftLine(product_id, qty, costs.get(product_id))
        for product_id, qty in quantities.items()
        if qty > 0 and product_id not in skipped_ids
    ]

    warehouse = get_main_warehouse(session)
    for start_index in range(0, len(lines), MAX_LINE_COUNT):
        document = StockDocument(
            type=StockDocumentType.PZ, warehouse_id=warehouse.id, note=OPENING_STOCK_NOTE
        )
        add_draft(session, document, lines[start_index : start_index + MAX_LINE_COUNT])
        post_stock_document(session, document_id=document.id)
