"""Product edits. They are in this layer because stock on hand restricts them."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.catalog.schemas import ProductUpdate
from serwo.catalog.service import require_unused_sku
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import lock_record, update_record


def update_product(session: Session, *, product_id: UUID, request: ProductUpdate) -> None:
    product = lock_record(session, Product, product_id)
    values = request.get_sent_fields()
    if values.get("sku", product.sku) != product.sku:
        require_unused_sku(session, request.sku)
    is_cost_changed = values.get("cost_net", product.cost_net) != product.cost_net
    if is_cost_changed and product.has_stock_value:
        raise InvalidFieldsError({"costNet": "product_in_stock"})
    update_record(product, values)
