from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record, update_record
from serwo.core.search import match_search_text
from serwo.suppliers.models import Supplier
from serwo.suppliers.schemas import SupplierCreate, SupplierQuery, SupplierResponse, SupplierUpdate


def list_suppliers(session: Session, *, query: SupplierQuery) -> Page[SupplierResponse]:
    statement = select(*get_item_columns(Supplier, SupplierResponse)).where(
        Supplier.is_archived == query.is_archived
    )
    if query.q:
        statement = statement.where(match_search_text(Supplier.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=SupplierResponse,
        query=query,
        sort_key=(Supplier.name, Supplier.id),
    )


def create_supplier(session: Session, *, request: SupplierCreate) -> Supplier:
    if supplier := find_created_record(session, Supplier, request):
        return supplier
    return add_record(session, Supplier(**request.get_fields()))


def update_supplier(session: Session, *, supplier_id: UUID, request: SupplierUpdate) -> Supplier:
    supplier = get_record(session, Supplier, supplier_id)
    update_record(supplier, request.get_sent_fields())
    return supplier
