"""The PZ that returns the parts which a correction takes off a sale.

The returns of a sale, drafts included, never grow beyond what was delivered and is no longer sold.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.core.money import ZERO
from serwo.stock.drafts import DraftLine, add_draft, replace_lines
from serwo.stock.models import StockDocument, StockDocumentStatus, StockDocumentType


@dataclass(frozen=True)
class DeliveredPart:
    warehouse_id: UUID
    qty: Decimal
    # Null while its WZ is a draft. The return then follows the average cost, as that WZ does.
    unit_cost: Decimal | None


@dataclass(frozen=True)
class SaleChange:
    """What a newly issued document changes in a sale. Each mapping is keyed by product id."""

    invoice_id: UUID
    invoice_number: str | None
    correction_ids: Sequence[UUID]
    delivered_parts: Mapping[UUID, DeliveredPart]
    # Includes `qty_changes`.
    sold_quantities: Mapping[UUID, Decimal]
    qty_changes: Mapping[UUID, Decimal]


def lock_returns(session: Session, correction_ids: Sequence[UUID]) -> Sequence[StockDocument]:
    """Return the PZ documents of `correction_ids`, the newest first."""
    return session.scalars(
        select(StockDocument)
        .where(StockDocument.invoice_id.in_(correction_ids))
        .options(selectinload(StockDocument.lines))
        .order_by(StockDocument.created_at.desc())
        .with_for_update(key_share=True)
    ).all()


def calculate_returnable_quantities(
    change: SaleChange, returns: Sequence[StockDocument]
) -> dict[UUID, Decimal]:
    """Return delivered - sold - returned, by product id. It is negative if `returns` exceed it."""
    quantities = {
        product_id: part.qty - change.sold_quantities.get(product_id, ZERO)
        for product_id, part in change.delivered_parts.items()
    }
    for document in returns:
        for line in document.lines:
            if line.product_id in quantities:
                quantities[line.product_id] -= line.qty
    return quantities


def reduce_drafts(
    session: Session, drafts: Sequence[StockDocument], quantities: Mapping[UUID, Decimal]
) -> None:
    """Take `quantities`, by product id, off `drafts` in turn. An emptied draft is deleted."""
    remaining_quantities = dict(quantities)
    for draft in drafts:
        if not any(remaining_quantities.get(line.product_id) for line in draft.lines):
            continue
        lines = []
        for line in draft.lines:
            remaining_qty = remaining_quantities.get(line.product_id, ZERO)
            remaining_quantities[line.product_id] = max(remaining_qty - line.qty, ZERO)
            if line.qty > remaining_qty:
                lines.append(DraftLine(line.product_id, line.qty - remaining_qty, line.unit_cost))
        if lines:
            replace_lines(session, draft, lines)
        else:
            session.delete(draft)


def update_returns(session: Session, change: SaleChange) -> None:
    """Draft a PZ for the decreases of `change`, and take its increases off earlier drafts."""
    returns = lock_returns(session, change.correction_ids)
    lines, resold_quantities = [], {}
    for product_id, returnable_qty in calculate_returnable_quantities(change, returns).items():
        qty_change = change.qty_changes.get(product_id, ZERO)
        if qty_change < 0 < returnable_qty:
            unit_cost = change.delivered_parts[product_id].unit_cost
            lines.append(DraftLine(product_id, min(-qty_change, returnable_qty), unit_cost))
        elif returnable_qty < 0 < qty_change:
            resold_quantities[product_id] = min(qty_change, -returnable_qty)

    drafts = [document for document in returns if document.status is StockDocumentStatus.DRAFT]
    reduce_drafts(session, drafts, resold_quantities)
    if lines:
        document = StockDocument(
            type=StockDocumentType.PZ,
            warehouse_id=change.delivered_parts[lines[0].product_id].warehouse_id,
            invoice_id=change.invoice_id,
            reference_number=change.invoice_number,
        )
        add_draft(session, document, lines)
