"""Stock document lists and details."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, or_, select
from sqlalchemy.orm import Session, aliased

from serwo.auth.actor import Actor
from serwo.catalog.costs import filter_cost_columns
from serwo.catalog.models import Product
from serwo.core.errors import NotFoundError
from serwo.core.joined_search import JoinedSearch
from serwo.core.list_filters import build_list_filter
from serwo.core.pagination import Page, fetch_items, fetch_page, get_item_columns
from serwo.core.search_sources import SearchSource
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
IS_LINE_OF_DOCUMENT = StockDocumentLine.document_id == StockDocument.id
LINE_COUNT = select(func.count(StockDocumentLine.id)).where(IS_LINE_OF_DOCUMENT)
TOTAL_VALUE = (
    select(func.coalesce(func.sum(LINE_VALUE), 0))
    .join_from(StockDocumentLine, Product, Product.id == StockDocumentLine.product_id)
    .where(IS_LINE_OF_DOCUMENT)
    .label("total_value")
)
SELECT_DOCUMENTS = (
    select(
        *get_item_columns(StockDocument, StockDocumentSummary),
        Warehouse.name.label("warehouse_name"),
        TargetWarehouse.name.label("target_warehouse_name"),
        Supplier.name.label("supplier_name"),
        Customer.name.label("customer_name"),
        LINE_COUNT.label("line_count"),
    )
    .join_from(StockDocument, Warehouse, Warehouse.id == StockDocument.warehouse_id)
    .outerjoin(TargetWarehouse, TargetWarehouse.id == StockDocument.target_warehouse_id)
    .outerjoin(Supplier, Supplier.id == StockDocument.supplier_id)
    .outerjoin(Customer, Customer.id == StockDocument.customer_id)
)
DOCUMENT_SEARCH = JoinedSearch(
    SearchSource(StockDocument.customer_id, select(Customer.id), Customer.search_text),
    SearchSource(StockDocument.supplier_id, select(Supplier.id), Supplier.search_text),
    SearchSource(StockDocument.id, select(StockDocument.id), StockDocument.search_text),
    splits_words=False,
)
CONDITIONS_BY_FIELD = {
    "type": StockDocument.type == bindparam("type"),
    "status": StockDocument.status == bindparam("status"),
    "supplier_id": StockDocument.supplier_id == bindparam("supplier_id"),
    "customer_id": StockDocument.customer_id == bindparam("customer_id"),
    "order_id": StockDocument.order_id == bindparam("order_id"),
    "warehouse_id": or_(
        StockDocument.warehouse_id == bindparam("warehouse_id"),
        StockDocument.target_warehouse_id == bindparam("warehouse_id"),
    ),
    "date_from": StockDocument.date >= bindparam("date_from"),
    "date_to": StockDocument.date <= bindparam("date_to"),
}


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


@cache
def add_document_columns(*columns: Any) -> Select[*tuple[Any, ...]]:
    return SELECT_DOCUMENTS.add_columns(*columns)


def select_documents(actor: Actor) -> Select[*tuple[Any, ...]]:
    return add_document_columns(*filter_cost_columns(actor, TOTAL_VALUE))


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


def list_stock_documents(
    session: Session, *, actor: Actor, query: StockDocumentQuery
) -> Page[StockDocumentSummary]:
    list_filter = build_list_filter(session, query, CONDITIONS_BY_FIELD, DOCUMENT_SEARCH)
    return fetch_page(
        session,
        select_documents(actor),
        *list_filter.conditions,
        parameters=list_filter.parameters,
        item_model=StockDocumentSummary,
        query=query,
        sort_key=(StockDocument.created_at, StockDocument.id),
        descending=True,
    )
