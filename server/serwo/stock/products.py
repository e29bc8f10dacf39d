"""Product edits. They are in this layer because stock on hand restricts them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.catalog.schemas import ProductUpdate
from serwo.catalog.service import require_unused_sku
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import lock_record, update_record
from serwo.stock.models import StockLevel


def has_stock_value(session: Session, product: Product) -> bool:
    levels = select(StockLevel.id).where(StockLevel.product_id == product.id, StockLevel.qty > 0)
    return product.cost_net > 0 and session.scalar(levels.limit(1)) is not None


def update_product(session: Session, *, product_id: UUID, request: ProductUpdate) -> None:
    product = lock_record(session, Product, product_id)
    values = request.get_sent_fields()
    if values.get("sku", product.sku) != product.sku:
        require_unused_sku(session, request.sku)
    is_cost_changed = values.get("cost_net", product.cost_net) != product.cost_net
    if is_cost_changed and has_stock_value(session, product):
        raise InvalidFieldsError({"costNet": "product_in_stock"})
    update_record(product, values)
