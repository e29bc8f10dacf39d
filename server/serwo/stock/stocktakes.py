"""Book quantities of an INW, and the check that stock has not moved since the count."""

from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.money import ZERO
from serwo.stock.document_queries import AVAILABLE_QTY, select_from_lines
from serwo.stock.document_schemas import ProductQuantityInput, StaleCount, StockLineInput
from serwo.stock.drafts import DraftLine
from serwo.stock.models import StockDocument, StockDocumentLine, StockLevel


def check_unique_products(lines: Sequence[StockLineInput]) -> None:
    product_ids = set()
    for index, line in enumerate(lines):
        if line.product_id in product_ids:
            raise InvalidFieldsError({f"lines.{index}.productId": "already_exists"})
        product_ids.add(line.product_id)


def build_counted_lines(
    session: Session, document: StockDocument, lines: Sequence[StockLineInput]
) -> list[DraftLine]:
    """Give each line a book quantity: the one sent, else the one saved, else the current level."""
    check_unique_products(lines)
    current_levels = select(StockLevel.product_id, StockLevel.qty.label("book_qty")).where(
        StockLevel.warehouse_id == document.warehouse_id,
        StockLevel.product_id.in_([line.product_id for line in lines]),
    )
    saved_lines = select(StockDocumentLine.product_id, StockDocumentLine.book_qty).where(
        StockDocumentLine.document_id == document.id
    )
    book_quantities = {
        **{row.product_id: row.book_qty for row in session.execute(current_levels)},
        **{row.product_id: row.book_qty for row in session.execute(saved_lines)},
        **{line.product_id: line.book_qty for line in lines if line.book_qty is not None},
    }
    return [
        DraftLine(line.product_id, line.qty, book_qty=book_quantities.get(line.product_id, ZERO))
        for line in lines
    ]


def confirm_book_quantities(
    session: Session, document: StockDocument, confirmed_levels: Sequence[ProductQuantityInput]
) -> None:
    """Set stale book quantities to the current levels, if `confirmed_levels` names them all."""
    stale_lines = session.execute(
        select_from_lines(
            StockDocumentLine.id,
            StockDocumentLine.product_id,
            StockDocumentLine.name,
            StockDocumentLine.unit,
            StockDocumentLine.book_qty,
            StockDocumentLine.qty.label("counted_qty"),
            AVAILABLE_QTY.label("current_qty"),
        )
        .where(StockDocument.id == document.id, StockDocumentLine.book_qty != AVAILABLE_QTY)
        .order_by(StockDocumentLine.position)
    ).all()
    if not stale_lines:
        return

    confirmed_quantities = {level.product_id: level.qty for level in confirmed_levels}
    if any(confirmed_quantities.get(line.product_id) != line.current_qty for line in stale_lines):
        items = [StaleCount.model_validate(line).model_dump(mode="json") for line in stale_lines]
        raise ConflictError(
            "stock_changed_since_count",
            f"The stock level of {len(items)} product(s) differs from bookQty.",
            {"items": items},
        )
    session.execute(
        update(StockDocumentLine),
        [{"id": line.id, "book_qty": line.current_qty} for line in stale_lines],
    )
