"""What orders show about stock: issued quantities and unposted WZ drafts."""

from collections.abc import Collection
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, case, func, select
from sqlalchemy.orm import Session, aliased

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
SELECT_OLDEST_PENDING_ISSUES = (
    SELECT_PENDING_ISSUES.order_by(StockDocument.created_at)
    .limit(MAX_PENDING_ISSUE_COUNT)
    .execution_options(prepare=True)
)


def build_issued_qty_column() -> Label[Decimal]:
    """The issued quantity of the enclosing statement's line. Lines of one product fill in turn."""
    earlier_line = aliased(OrderLine)
    product_qty = select(-func.sum(StockMovement.qty)).where(
        StockMovement.order_id == OrderLine.order_id,
        StockMovement.product_id == OrderLine.product_id,
    )
    earlier_qty = select(func.coalesce(func.sum(earlier_line.qty), 0)).where(
        earlier_line.order_id == OrderLine.order_id,
        earlier_line.product_id == OrderLine.product_id,
        earlier_line.position < OrderLine.position,
    )
    remaining_qty = func.greatest(product_qty.scalar_subquery() - earlier_qty.scalar_subquery(), 0)
    issued_qty = func.least(OrderLine.qty, remaining_qty, type_=OrderLine.qty.type)
    return case((OrderLine.product_id.is_not(None), issued_qty), else_=0).label("issued_qty")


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
    return fetch_pending_issues(session, SELECT_OLDEST_PENDING_ISSUES)
