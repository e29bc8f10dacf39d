"""Applies a posted document to stock movements, levels, product totals and average costs.

The tenant filter does not reach INSERT ... SELECT. Both such statements read by the document's id.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from serwo.catalog.costs import calculate_unit_cost
from serwo.catalog.models import Product
from serwo.core.events import record_change
from serwo.stock.models import (
    StockDocument,
    StockDocumentLine,
    StockDocumentType,
    StockLevel,
    StockMovement,
)

# How a line changes the stock in its document's own warehouse.
QTY_CHANGES: dict[StockDocumentType, SQLColumnExpression[Any]] = {
    StockDocumentType.PZ: StockDocumentLine.qty,
    StockDocumentType.WZ: -StockDocumentLine.qty,
    StockDocumentType.MM: -StockDocumentLine.qty,
    StockDocumentType.INW: StockDocumentLine.qty - StockDocumentLine.book_qty,
}
# The quantity in all warehouses of the enclosing statement's product.
LEVEL_SUM = (
    select(func.coalesce(func.sum(StockLevel.qty), 0))
    .where(StockLevel.product_id == Product.id)
    .scalar_subquery()
)


def match_document_products(document_id: UUID) -> ColumnElement[bool]:
    return Product.id.in_(select(StockDocumentLine.product_id).filter_by(document_id=document_id))


def insert_movements(
    session: Session, document: StockDocument, warehouse_id: UUID, qty: SQLColumnExpression[Any]
) -> None:
    """Insert a movement for each line whose `qty`, an expression of its columns, is not zero."""
    values = {
        "id": func.gen_random_uuid(),
        "company_id": StockDocumentLine.company_id,
        "document_id": StockDocumentLine.document_id,
        "document_type": literal(document.type.value),
        "date": literal(document.date),
        "order_id": literal(document.order_id, Uuid()),
        "warehouse_id": literal(warehouse_id),
        "product_id": StockDocumentLine.product_id,
        "qty": qty,
        "unit_cost": StockDocumentLine.unit_cost,
        "value": func.round(qty * StockDocumentLine.unit_cost, 2),
    }
    source = select(*values.values()).where(StockDocumentLine.document_id == document.id, qty != 0)
    session.execute(insert(StockMovement).from_select(list(values), source))


def update_average_costs(session: Session, receipt: StockDocument) -> None:
    """Weigh the lines of `receipt` against the stock that all warehouses held before it."""
    products = session.execute(
        select(
            Product.id,
            Product.cost_net,
            LEVEL_SUM.label("total_qty"),
            func.sum(StockDocumentLine.qty).label("received_qty"),
            func.sum(StockDocumentLine.qty * StockDocumentLine.unit_cost).label("received_value"),
        )
        .join_from(StockDocumentLine, Product, Product.id == StockDocumentLine.product_id)
        .where(StockDocumentLine.document_id == receipt.id)
        .group_by(Product.id)
        .having(func.bool_or(StockDocumentLine.unit_cost != Product.cost_net))
    )
    rows = []
    for product in products:
        cost = calculate_unit_cost(
            value=product.total_qty * product.cost_net + product.received_value,
            qty=product.total_qty + product.received_qty,
        )
        rows.append({"id": product.id, "cost_net": cost})
        record_change(session, "product", product.id)
    session.execute(update(Product), rows)


def update_levels(session: Session, document: StockDocument) -> None:
    """Add the movements of `document` to their stock levels."""
    key_columns = [StockMovement.company_id, StockMovement.product_id, StockMovement.warehouse_id]
    # FILTER, not WHERE: without table statistics, PostgreSQL would choose the index on
    # `warehouse_id` and read the whole warehouse for each product.
    is_in_warehouse = StockLevel.warehouse_id == StockMovement.warehouse_id
    stored_qty = select(func.sum(StockLevel.qty).filter(is_in_warehouse)).where(
        StockLevel.company_id == StockMovement.company_id,
        StockLevel.product_id == StockMovement.product_id,
    )
    qty = func.coalesce(stored_qty.scalar_subquery(), 0) + func.sum(StockMovement.qty)
    source = (
        select(func.gen_random_uuid(), qty, *key_columns)
        .where(StockMovement.document_id == document.id)
        .group_by(*key_columns)
    )
    key_names = [column.key for column in key_columns]
    statement = insert(StockLevel).from_select(["id", "qty", *key_names], source)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=key_names, set_={"qty": statement.excluded.qty}
        )
    )
    record_change(session, "stockLevel")


def update_product_totals(session: Session, document: StockDocument) -> None:
    session.execute(
        update(Product)
        .where(match_document_products(document.id), Product.total_qty != LEVEL_SUM)
        .values(total_qty=LEVEL_SUM)
        .execution_options(synchronize_session=False)
    )


def apply_document_lines(session: Session, document: StockDocument) -> None:
    """The caller holds the locks of the products, and has given each line its cost."""
    if document.type is StockDocumentType.PZ:
        update_average_costs(session, document)
    insert_movements(session, document, document.warehouse_id, QTY_CHANGES[document.type])
    if document.target_warehouse_id:
        insert_movements(session, document, document.target_warehouse_id, StockDocumentLine.qty)
    update_levels(session, document)
    update_product_totals(session, document)
