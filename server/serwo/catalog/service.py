from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.catalog.costs import filter_cost_columns
from serwo.catalog.models import Product
from serwo.catalog.schemas import ProductCreate, ProductQuery, ProductResponse
from serwo.core.errors import InvalidFieldsError
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.records import acquire_transaction_lock, add_record, find_created_record
from serwo.core.search import match_search_text
from serwo.core.tenancy import get_company_id

MAX_UNIT_COUNT = 30

UNRESTRICTED_COLUMNS = [
    column
    for column in get_item_columns(Product, ProductResponse)
    if column is not Product.cost_net
]


def select_products(actor: Actor) -> Select[*tuple[Any, ...]]:
    return select(*UNRESTRICTED_COLUMNS, *filter_cost_columns(actor, Product.cost_net))


def get_product(session: Session, *, actor: Actor, product_id: UUID) -> ProductResponse:
    statement = select_products(actor)
    return fetch_item(session, statement, ProductResponse, model=Product, record_id=product_id)


def list_products(session: Session, *, actor: Actor, query: ProductQuery) -> Page[ProductResponse]:
    statement = select_products(actor).where(Product.is_archived == query.is_archived)
    if query.kind:
        statement = statement.where(Product.kind == query.kind)
    if query.q:
        statement = statement.where(match_search_text(Product.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=ProductResponse,
        query=query,
        sort_key=(Product.name, Product.id),
    )


def list_product_units(session: Session) -> list[str]:
    """Return the units that the company has used, the most frequent first."""
    statement = (
        select(Product.unit).group_by(Product.unit).order_by(func.count().desc(), Product.unit)
    )
    return list(session.scalars(statement.limit(MAX_UNIT_COUNT)))


def require_unused_sku(session: Session, sku: str) -> None:
    acquire_transaction_lock(session, f"product-sku:{get_company_id(session)}:{sku}")
    if session.scalar(select(Product.id).where(Product.sku == sku)):
        raise InvalidFieldsError({"sku": "already_exists"})


def create_product(session: Session, *, request: ProductCreate) -> Product:
    if product := find_created_record(session, Product, request):
        return product
    require_unused_sku(session, request.sku)
    return add_record(session, Product(**request.get_fields()))
