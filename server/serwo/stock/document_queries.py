"""Stock document lists and details."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import Session, aliased

from serwo.auth.actor import Actor
from serwo.catalog.costs import filter_cost_columns
from serwo.catalog.models import Product
from serwo.core.clock import match_date_period
from serwo.core.errors import NotFoundError
from serwo.core.joined_search import JoinedSearch, SearchSource
from serwo.core.pagination import Page, fetch_items, fetch_page, get_item_columns
from serwo.customers.models import Customer
from serwo.stock.document_schemas import (
    StockDocumentQuery,
    StockDocumentResponse,
    StockDocumentSummary,
    StockLineResponse,
)
from serwo.stock.models import StockDocument, StockDocumentLine, StockLevel, Warehouse
from serwo.suppliers.models import Supplier

TargetWarehouse = aliased(Warehouse)

AVAILABLE_QTY = func.coalesce(StockLevel.qty, 0).label("available_qty")
# A draft line that has no cost of its own follows the product's average cost.
LINE_UNIT_COST = func.coalesce(StockDocumentLine.unit_cost, Product.cost_net)
LINE_VALUE = func.round(
    (StockDocumentLine.qty - func.coalesce(StockDocumentLine.book_qty, 0)) * LINE_UNIT_COST, 2
)
DOCUMENT_SEARCH = JoinedSearch(
    SearchSource(StockDocument.supplier_id, select(Supplier.id), Supplier.search_text),
    SearchSource(StockDocument.customer_id, select(Customer.id), Customer.search_text),
    SearchSource(StockDocument.id, select(StockDocument.id), StockDocument.search_text),
)


def select_from_lines(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns` of lines, their document, product and level in the document's warehouse."""
    return (
        select(*columns)
        .select_from(StockDocumentLine)
        .join(StockDocument, StockDocument.id == StockDocumentLine.document_id)
        .join(Product, Product.id == StockDocumentLine.product_id)
        .outerjoin(
            StockLevel,
            and_(
                StockLevel.product_id == StockDocumentLine.product_id,
                StockLevel.warehouse_id == StockDocument.warehouse_id,
            ),
        )
    )


def select_documents(actor: Actor) -> Select[*tuple[Any, ...]]:
    is_of_document = StockDocumentLine.document_id == StockDocument.id
    line_count = select(func.count(StockDocumentLine.id)).where(is_of_document)
    total_value = (
        select(func.coalesce(func.sum(LINE_VALUE), 0))
        .join_from(StockDocumentLine, Product, Product.id == StockDocumentLine.product_id)
        .where(is_of_document)
    )
    return (
        select(
            *get_item_columns(StockDocument, StockDocumentSummary),
            Warehouse.name.label("warehouse_name"),
            TargetWarehouse.name.label("target_warehouse_name"),
            Supplier.name.label("supplier_name"),
            Customer.name.label("customer_name"),
            line_count.label("line_count"),
            *filter_cost_columns(actor, total_value.label("total_value")),
        )
        .join_from(StockDocument, Warehouse, Warehouse.id == StockDocument.warehouse_id)
        .outerjoin(TargetWarehouse, TargetWarehouse.id == StockDocument.target_warehouse_id)
        .outerjoin(Supplier, Supplier.id == StockDocument.supplier_id)
        .outerjoin(Customer, Customer.id == StockDocument.customer_id)
    )


def select_lines(actor: Actor) -> Select[*tuple[Any, ...]]:
    return select_from_lines(
        StockDocumentLine.id,
        StockDocumentLine.product_id,
        StockDocumentLine.sku,
        StockDocumentLine.name,
        StockDocumentLine.unit,
        StockDocumentLine.qty,
        StockDocumentLine.book_qty,
        (StockDocumentLine.qty - StockDocumentLine.book_qty).label("difference_qty"),
        Product.vat_rate,
        AVAILABLE_QTY,
        *filter_cost_columns(actor, LINE_UNIT_COST.label("unit_cost"), LINE_VALUE.label("value")),
    ).order_by(StockDocumentLine.position)


def get_stock_document(
    session: Session, *, actor: Actor, document_id: UUID
) -> StockDocumentResponse:
    row = session.execute(select_documents(actor).where(StockDocument.id == document_id)).first()
    if row is None:
        raise NotFoundError("StockDocument", document_id)
    lines = select_lines(actor).where(StockDocumentLine.document_id == document_id)
    return StockDocumentResponse(
        **row._asdict(), lines=fetch_items(session, lines, StockLineResponse)
    )


def build_document_conditions(query: StockDocumentQuery) -> list[ColumnElement[bool]]:
    conditions = [match_date_period(StockDocument.date, query.date_from, query.date_to)]
    for name in ("type", "status", "supplier_id", "customer_id", "order_id"):
        if value := getattr(query, name):
            conditions.append(getattr(StockDocument, name) == value)
    if query.warehouse_id:
        conditions.append(
            or_(
                StockDocument.warehouse_id == query.warehouse_id,
                StockDocument.target_warehouse_id == query.warehouse_id,
            )
        )
    return conditions


def list_stock_documents(
    session: Session, *, actor: Actor, query: StockDocumentQuery
) -> Page[StockDocumentSummary]:
    conditions = build_document_conditions(query)
    search = DOCUMENT_SEARCH.build_filter(session, query.q)
    return fetch_page(
        session,
        select_documents(actor).where(*conditions, search.condition),
        parameters=search.parameters,
        item_model=StockDocumentSummary,
        query=query,
        sort_key=(StockDocument.created_at, StockDocument.id),
        descending=True,
    )
