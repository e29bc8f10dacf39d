"""What a draft WZ or MM lacks, and which other warehouses have it."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.core.errors import ConflictError
from serwo.stock.document_queries import AVAILABLE_QTY, select_from_lines
from serwo.stock.models import StockDocument, StockDocumentLine, StockLevel, Warehouse
from serwo.stock.schemas import Shortage, WarehouseQuantity


class InsufficientStockError(ConflictError):
    def __init__(self, document: StockDocument, shortages: list[Shortage]) -> None:
        super().__init__(
            "insufficient_stock",
            f"Warehouse {document.warehouse_id} is short of {len(shortages)} product(s).",
            {
                "warehouseId": document.warehouse_id,
                "items": [shortage.model_dump(mode="json") for shortage in shortages],
            },
        )


def fetch_warehouse_quantities(
    session: Session, product_ids: Collection[UUID]
) -> defaultdict[UUID, list[WarehouseQuantity]]:
    """Return the positive levels by product id, the largest first."""
    rows = session.execute(
        select(
            StockLevel.product_id,
            StockLevel.warehouse_id,
            StockLevel.qty,
            Warehouse.name.label("warehouse_name"),
        )
        .join(Warehouse, Warehouse.id == StockLevel.warehouse_id)
        .where(StockLevel.product_id.in_(product_ids), StockLevel.qty > 0)
        .order_by(StockLevel.qty.desc(), Warehouse.name)
    )
    quantities = defaultdict(list)
    for row in rows:
        quantities[row.product_id].append(WarehouseQuantity.model_validate(row))
    return quantities


def find_shortages(
    session: Session, document_ids: Collection[UUID]
) -> defaultdict[UUID, list[Shortage]]:
    """Return the shortages by document id. Repeated lines of one product are summed."""
    required_qty = func.sum(StockDocumentLine.qty)
    group_columns = (
        StockDocumentLine.document_id,
        StockDocumentLine.product_id,
        StockDocument.warehouse_id,
        Product.name,
        Product.unit,
        AVAILABLE_QTY,
    )
    rows = session.execute(
        select_from_lines(*group_columns, required_qty.label("required_qty"))
        .where(StockDocumentLine.document_id.in_(document_ids))
        .group_by(*group_columns)
        .having(required_qty > AVAILABLE_QTY)
        .order_by(func.min(StockDocumentLine.position))
    ).all()

    shortages: defaultdict[UUID, list[Shortage]] = defaultdict(list)
    if not rows:
        return shortages
    quantities = fetch_warehouse_quantities(session, {row.product_id for row in rows})
    for row in rows:
        other_warehouses = [
            level for level in quantities[row.product_id] if level.warehouse_id != row.warehouse_id
        ]
        shortages[row.document_id].append(
            Shortage(**row._asdict(), other_warehouses=other_warehouses)
        )
    return shortages
