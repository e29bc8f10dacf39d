"""The documents behind a balance, the earliest due date first."""

from typing import Any, TypeVar

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from serwo.core.pagination import Page, fetch_page
from serwo.core.search import match_search_text
from serwo.invoices.models import Invoice
from serwo.payments.ageing import (
    DocumentModel,
    build_bucket,
    build_days_overdue,
    get_due_date_column,
)
from serwo.payments.models import Payable
from serwo.payments.payable_queries import PAYABLE_SEARCH
from serwo.payments.schemas import (
    OpenDocument,
    OpenDocumentQuery,
    OpenInvoice,
    OpenInvoiceQuery,
    OpenPayableQuery,
)
from serwo.suppliers.models import Supplier

Item = TypeVar("Item", bound=OpenDocument)


def fetch_open_documents(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    model: DocumentModel,
    *,
    item_model: type[Item],
    query: OpenDocumentQuery,
) -> Page[Item]:
    statement = statement.where(model.balance != 0).add_columns(
        model.id,
        model.issue_date,
        get_due_date_column(model).label("due_date"),
        model.paid,
        model.balance,
        (model.paid + model.balance).label("gross"),
        build_days_overdue(model).label("days_overdue"),
        build_bucket(model).label("bucket"),
    )
    if query.bucket:
        statement = statement.where(build_bucket(model) == query.bucket.value)
    sort_key = (get_due_date_column(model), model.created_at, model.id)
    return fetch_page(session, statement, item_model=item_model, query=query, sort_key=sort_key)


def list_open_invoices(session: Session, *, query: OpenInvoiceQuery) -> Page[OpenInvoice]:
    statement = select(Invoice.number, Invoice.type, Invoice.buyer_name.label("party_name"))
    if query.customer_id:
        statement = statement.where(Invoice.customer_id == query.customer_id)
    if query.has_customer is not None:
        statement = statement.where(Invoice.customer_id.is_not(None) == query.has_customer)
    if query.q:
        statement = statement.where(match_search_text(Invoice.search_text, query.q))
    return fetch_open_documents(session, statement, Invoice, item_model=OpenInvoice, query=query)


def list_open_payables(session: Session, *, query: OpenPayableQuery) -> Page[OpenDocument]:
    statement = select(
        Payable.doc_number.label("number"), Supplier.name.label("party_name")
    ).join_from(Payable, Supplier)
    if query.supplier_id:
        statement = statement.where(Payable.supplier_id == query.supplier_id)
    search_filter = PAYABLE_SEARCH.build_filter(session, query.q)
    statement = statement.where(*search_filter.conditions).params(search_filter.parameters)
    return fetch_open_documents(session, statement, Payable, item_model=OpenDocument, query=query)
