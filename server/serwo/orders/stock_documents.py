"""The WZ that issues an order's parts, and the PZ that returns them.

Both follow from one comparison per product: the quantity on the order's lines against the net
quantity of its posted movements. A part that is removed and added again is not issued again.
"""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.catalog.costs import calculate_unit_cost
from serwo.core.errors import ConflictError
from serwo.core.money import ZERO
from serwo.orders.access import lock_editable_order
from serwo.orders.models import Order
from serwo.orders.transitions import OrderStatus
from serwo.stock.drafts import DraftLine, add_draft, replace_lines
from serwo.stock.invoice_returns import DeliveredPart
from serwo.stock.models import StockDocument, StockDocumentStatus, StockDocumentType, StockMovement
from serwo.stock.posting import post_stock_document
from serwo.stock.shortages import InsufficientStockError
from serwo.stock.warehouses import get_issuing_warehouse


@dataclass
class IssuedPart:
    """What an order has taken of one product, net of posted returns."""

    return_warehouse_id: UUID
    qty: Decimal = ZERO
    value: Decimal = ZERO

    @property
    def unit_cost(self) -> Decimal | None:
        return calculate_unit_cost(value=max(self.value, ZERO), qty=self.qty) if self.qty else None


@dataclass(frozen=True)
class StockDifference:
    issue_lines: list[DraftLine]
    return_lines_by_warehouse_id: dict[UUID, list[DraftLine]]


def fetch_issued_parts(session: Session, order: Order) -> dict[UUID, IssuedPart]:
    movements = session.scalars(
        select(StockMovement).filter_by(order_id=order.id).order_by(StockMovement.created_at)
    )
    parts: dict[UUID, IssuedPart] = {}
    for movement in movements:
        part = parts.setdefault(movement.product_id, IssuedPart(movement.warehouse_id))
        part.qty -= movement.qty
        part.value -= movement.value
        if movement.document_type is StockDocumentType.WZ:
            part.return_warehouse_id = movement.warehouse_id
    return parts


def sum_required_quantities(order: Order) -> defaultdict[UUID, Decimal]:
    """Return what the lines of `order` take from stock, by product id."""
    quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    if order.status is not OrderStatus.CANCELLED:
        for line in order.lines:
            if line.stock_product_id:
                quantities[line.stock_product_id] += line.qty
    return quantities


def fetch_delivered_parts(session: Session, order: Order) -> dict[UUID, DeliveredPart]:
    """Return the parts of a handed-over `order` by product id, with those on its draft WZ."""
    issued_parts = fetch_issued_parts(session, order)
    warehouse = get_issuing_warehouse(session, technician_id=order.technician_id)
    parts = {}
    for product_id, qty in sum_required_quantities(order).items():
        part = issued_parts.get(product_id, IssuedPart(warehouse.id))
        parts[product_id] = DeliveredPart(part.return_warehouse_id, qty, part.unit_cost)
    return parts


def apply_drafted_warehouses(
    issued_parts: dict[UUID, IssuedPart], drafts: Sequence[StockDocument]
) -> None:
    """Keep each part in the warehouse of its draft PZ, which the office can change."""
    for draft in drafts:
        if draft.type is StockDocumentType.PZ:
            for line in draft.lines:
                issued_parts[line.product_id].return_warehouse_id = draft.warehouse_id


def calculate_stock_difference(
    order: Order, issued_parts: dict[UUID, IssuedPart]
) -> StockDifference:
    missing_quantities = sum_required_quantities(order)
    return_lines = defaultdict(list)
    for product_id, part in issued_parts.items():
        missing_quantities[product_id] -= part.qty
        surplus_qty = -missing_quantities[product_id]
        if surplus_qty > 0:
            return_line = DraftLine(product_id, surplus_qty, part.unit_cost)
            return_lines[part.return_warehouse_id].append(return_line)
    issue_lines = [
        DraftLine(product_id, qty) for product_id, qty in missing_quantities.items() if qty > 0
    ]
    return StockDifference(issue_lines, return_lines)


def add_order_draft(
    session: Session,
    order: Order,
    document_type: StockDocumentType,
    warehouse_id: UUID,
    lines: list[DraftLine],
) -> StockDocument:
    document = StockDocument(
        type=document_type,
        warehouse_id=warehouse_id,
        customer_id=order.customer_id,
        order_id=order.id,
        reference_number=order.number,
    )
    return add_draft(session, document, lines)


def rebuild_stock_drafts(session: Session, order: Order) -> list[DraftLine]:
    """Align the drafts of a locked `order` with its lines, and return what is left to issue."""
    # The lock waits for a draft that is being posted, so its movements are read below.
    drafts = session.scalars(
        select(StockDocument)
        .filter_by(order_id=order.id, status=StockDocumentStatus.DRAFT)
        .with_for_update(key_share=True)
    ).all()
    issued_parts = fetch_issued_parts(session, order)
    apply_drafted_warehouses(issued_parts, drafts)
    difference = calculate_stock_difference(order, issued_parts)

    undrafted_returns = dict(difference.return_lines_by_warehouse_id)
    for draft in drafts:
        is_issue = draft.type is StockDocumentType.WZ
        lines = (
            difference.issue_lines if is_issue else undrafted_returns.pop(draft.warehouse_id, [])
        )
        if lines:
            replace_lines(session, draft, lines)
        else:
            session.delete(draft)
    for warehouse_id, lines in undrafted_returns.items():
        add_order_draft(session, order, StockDocumentType.PZ, warehouse_id, lines)
    return difference.issue_lines


def find_newest_issue(
    session: Session, order: Order, status: StockDocumentStatus
) -> StockDocument | None:
    return session.scalar(
        select(StockDocument)
        .filter_by(order_id=order.id, type=StockDocumentType.WZ, status=status)
        .order_by(StockDocument.posted_at.desc())
    )


def issue_missing_parts(session: Session, order: Order) -> StockDocument | None:
    """Post a WZ for the parts of a locked `order` that are not issued yet, if there are any."""
    lines = rebuild_stock_drafts(session, order)
    if not lines:
        return None
    warehouse = get_issuing_warehouse(session, technician_id=order.technician_id)
    if draft := find_newest_issue(session, order, StockDocumentStatus.DRAFT):
        draft.warehouse_id = warehouse.id
    else:
        draft = add_order_draft(session, order, StockDocumentType.WZ, warehouse.id, lines)
    return post_stock_document(session, document_id=draft.id)


def issue_fitted_parts(session: Session, order: Order) -> None:
    """Issue the parts of a done `order`. On a shortage the WZ stays a draft."""
    with suppress(InsufficientStockError):
        issue_missing_parts(session, order)


def post_order_stock_issue(session: Session, *, actor: Actor, order_id: UUID) -> StockDocument:
    """With nothing left to issue, return the newest posted WZ, so that a retry is safe."""
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    document = issue_missing_parts(session, order) or find_newest_issue(
        session, order, StockDocumentStatus.POSTED
    )
    if document is None or order.status is OrderStatus.CANCELLED:
        raise ConflictError("no_parts_to_issue", f"Order {order_id} has no parts to issue.")
    return document
