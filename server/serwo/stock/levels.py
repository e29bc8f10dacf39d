"""Stock levels, low stock and the movements of a product."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, or_, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import User
from serwo.catalog.costs import filter_cost_columns
from serwo.catalog.models import Product
from serwo.core.pagination import Page, PageQuery, SortKey, fetch_items, fetch_page
from serwo.core.records import get_record
from serwo.core.search import match_search_text
from serwo.stock.models import StockDocument, StockLevel, StockMovement, Warehouse
from serwo.stock.schemas import (
    StockLevelQuery,
    StockLevelResponse,
    StockMovementResponse,
    StockQuantities,
    StockQuantitiesQuery,
    WarehouseBalance,
    WarehouseBalances,
)
from serwo.stock.warehouses import get_issuing_warehouse


def get_warehouse_balances(session: Session, *, actor: Actor) -> WarehouseBalances:
    stock_value = func.sum(func.round(StockLevel.qty * Product.cost_net, 2))
    statement = (
        select(
            StockLevel.warehouse_id,
            func.count().label("product_count"),
            *filter_cost_columns(actor, stock_value.label("stock_value")),
        )
        .join_from(StockLevel, Product, Product.id == StockLevel.product_id)
        .where(StockLevel.qty > 0)
        .group_by(StockLevel.warehouse_id)
        .order_by(StockLevel.warehouse_id)
    )
    return WarehouseBalances(items=fetch_items(session, statement, WarehouseBalance))


def select_product_stock(actor: Actor, qty: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    return select(
        Product.id.label("product_id"),
        Product.sku,
        Product.name,
        Product.unit,
        Product.min_stock,
        qty.label("qty"),
        Product.total_qty,
        Product.is_low_stock.label("is_low"),
        *filter_cost_columns(actor, (Product.cost_net * qty).label("stock_value")),
    ).select_from(Product)


def select_stock_levels(actor: Actor, query: StockLevelQuery) -> Select[*tuple[Any, ...]]:
    """Select rows of one product in one warehouse."""
    statement = select_product_stock(actor, func.coalesce(StockLevel.qty, 0)).add_columns(
        Warehouse.id.label("warehouse_id"), Warehouse.name.label("warehouse_name")
    )
    is_of_product = StockLevel.product_id == Product.id
    is_in_warehouse = StockLevel.warehouse_id == Warehouse.id
    if query.is_low:
        return statement.join(Warehouse, Warehouse.id == query.warehouse_id).outerjoin(
            StockLevel, is_of_product & is_in_warehouse
        )
    if query.warehouse_id:
        statement = statement.where(Warehouse.id == query.warehouse_id)
    return (
        statement.join(StockLevel, is_of_product)
        .join(Warehouse, is_in_warehouse)
        .where(or_(StockLevel.qty > 0, ~Product.is_archived & ~Warehouse.is_archived))
    )


def list_stock_levels(
    session: Session, *, actor: Actor, query: StockLevelQuery
) -> Page[StockLevelResponse]:
    sort_key: SortKey = (Product.name, Product.id)
    if query.is_low and not query.warehouse_id:
        statement = select_product_stock(actor, Product.total_qty)
    else:
        statement = select_stock_levels(actor, query)
        sort_key += (Warehouse.name, Warehouse.id)
    if query.is_low:
        statement = statement.where(Product.is_low_stock)
    if query.product_id:
        statement = statement.where(Product.id == query.product_id)
    if query.q:
        statement = statement.where(match_search_text(Product.search_text, query.q))
    return fetch_page(
        session, statement, item_model=StockLevelResponse, query=query, sort_key=sort_key
    )


def get_stock_quantities(
    session: Session, *, actor: Actor, query: StockQuantitiesQuery
) -> StockQuantities:
    if query.warehouse_id:
        warehouse = get_record(session, Warehouse, query.warehouse_id)
    else:
        technician = get_record(session, User, query.technician_id or actor.user_id)
        warehouse = get_issuing_warehouse(session, technician_id=technician.id)
    levels = session.execute(
        select(StockLevel.product_id, StockLevel.qty).where(
            StockLevel.warehouse_id == warehouse.id, StockLevel.qty > 0
        )
    )
    return StockQuantities(
        warehouse_id=warehouse.id,
        warehouse_name=warehouse.name,
        quantities={level.product_id: level.qty for level in levels},
    )


def list_stock_movements(
    session: Session, *, actor: Actor, product_id: UUID, query: PageQuery
) -> Page[StockMovementResponse]:
    get_record(session, Product, product_id)
    statement = (
        select(
            StockMovement.id,
            StockMovement.date,
            StockMovement.document_id,
            StockMovement.document_type,
            StockMovement.order_id,
            StockMovement.warehouse_id,
            StockMovement.qty,
            StockDocument.number.label("document_number"),
            StockDocument.reference_number,
            Warehouse.name.label("warehouse_name"),
            *filter_cost_columns(actor, StockMovement.unit_cost, StockMovement.value),
        )
        .join_from(StockMovement, StockDocument, StockDocument.id == StockMovement.document_id)
        .join(Warehouse, Warehouse.id == StockMovement.warehouse_id)
        .where(StockMovement.product_id == product_id)
    )
    if query.q:
        statement = statement.where(match_search_text(StockDocument.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=StockMovementResponse,
        query=query,
        sort_key=(StockMovement.created_at, StockMovement.id),
        descending=True,
    )
