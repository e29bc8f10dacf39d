"""Stores a draft and its lines in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.core.bulk_inserts import build_bulk_insert
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError, NotFoundError
from serwo.core.events import record_change
from serwo.core.records import add_record, match_ids
from serwo.stock.models import StockDocument, StockDocumentLine


@dataclass(frozen=True)
class DraftLine:
    product_id: UUID
    qty: Decimal
    unit_cost: Decimal | None = None
    book_qty: Decimal | None = None


def insert_lines(session: Session, document: StockDocument, lines: Sequence[DraftLine]) -> None:
    if not lines:
        return
    statement = select(Product.id, Product.kind, Product.sku, Product.name, Product.unit).where(
        match_ids(Product.id, {line.product_id for line in lines})
    )
    products = {product.id: product for product in session.execute(statement)}

    rows = []
    for index, line in enumerate(lines):
        product = products.get(line.product_id)
        if product is None:
            raise NotFoundError("Product", line.product_id)
        if product.kind is not ProductKind.PART:
            raise InvalidFieldsError({f"lines.{index}.productId": "not_a_part"})
        rows.append(
            {
                **vars(line),
                "document_id": document.id,
                "position": index + 1,
                "sku": product.sku,
                "name": product.name,
                "unit": product.unit,
            }
        )
    session.execute(build_bulk_insert(StockDocumentLine, document.company_id, rows))


def add_draft(
    session: Session, document: StockDocument, lines: Sequence[DraftLine]
) -> StockDocument:
    document.date = get_today()
    add_record(session, document)
    insert_lines(session, document, lines)
    return document


def replace_lines(session: Session, document: StockDocument, lines: Sequence[DraftLine]) -> None:
    """Replace the lines of a draft `document` that the caller has locked."""
    session.execute(delete(StockDocumentLine).where(StockDocumentLine.document_id == document.id))
    insert_lines(session, document, lines)
    session.expire(document, ["lines"])
    record_change(session, "stockDocument", document.id)
