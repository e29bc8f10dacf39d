"""What orders show about stock: issued quantities and unposted WZ drafts."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from serwo.customers.models import Customer
from serwo.orders.models import OrderLine
from serwo.orders.schemas import PendingStockIssue
from serwo.stock.models import (
    StockDocument,
    StockDocumentStatus,
    StockDocumentType,
    StockMovement,
    Warehouse,
)
from serwo.stock.shortages import find_shortages

MAX_PENDING_ISSUE_COUNT = 20

SELECT_PENDING_ISSUES = (
    select(
        StockDocument.id.label("document_id"),
        StockDocument.order_id,
        StockDocument.reference_number.label("order_number"),
        StockDocument.warehouse_id,
        Warehouse.name.label("warehouse_name"),
        Customer.name.label("customer_name"),
    )
    .join_from(StockDocument, Warehouse, Warehouse.id == StockDocument.warehouse_id)
    .join(Customer, Customer.id == StockDocument.customer_id)
    .where(
        StockDocument.type == StockDocumentType.WZ,
        StockDocument.status == StockDocumentStatus.DRAFT,
        StockDocument.order_id.is_not(None),
    )
)


def fetch_issued_quantities(session: Session, lines: Iterable[OrderLine]) -> dict[UUID, Decimal]:
    """Return the issued quantity of each stock line, by line id.

    `lines` holds all lines of its orders, by position. Lines of one product are filled in turn.
    """
    stock_lines = [line for line in lines if line.stock_product_id]
    if not stock_lines:
        return {}
    rows = session.execute(
        select(StockMovement.order_id, StockMovement.product_id, -func.sum(StockMovement.qty))
        .where(StockMovement.order_id.in_({line.order_id for line in stock_lines}))
        .group_by(StockMovement.order_id, StockMovement.product_id)
    )
    unallocated: defaultdict[tuple[UUID | None, UUID | None], Decimal] = defaultdict(Decimal)
    for order_id, product_id, qty in rows:
        unallocated[order_id, product_id] = qty

    issued_quantities = {}
    for line in stock_lines:
        issued_quantities[line.id] = min(line.qty, unallocated[line.order_id, line.product_id])
        unallocated[line.order_id, line.product_id] -= issued_quantities[line.id]
    return issued_quantities


def fetch_pending_issues(
    session: Session, statement: Select[*tuple[Any, ...]]
) -> list[PendingStockIssue]:
    rows = session.execute(statement).all()
    if not rows:
        return []
    shortages = find_shortages(session, [row.document_id for row in rows])
    return [
        PendingStockIssue(**row._asdict(), short_items=shortages[row.document_id]) for row in rows
    ]


def fetch_pending_issues_by_order_id(
    session: Session, order_ids: Collection[UUID]
) -> dict[UUID, PendingStockIssue]:
    if not order_ids:
        return {}
    statement = SELECT_PENDING_ISSUES.where(StockDocument.order_id.in_(order_ids))
    return {issue.order_id: issue for issue in fetch_pending_issues(session, statement)}


def list_pending_stock_issues(session: Session) -> list[PendingStockIssue]:
    """Return the oldest orders whose WZ could not be posted, for the dashboard."""
    statement = SELECT_PENDING_ISSUES.order_by(StockDocument.created_at)
    return fetch_pending_issues(session, statement.limit(MAX_PENDING_ISSUE_COUNT))
