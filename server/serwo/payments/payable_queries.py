from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select
from sqlalchemy.orm import Session

from serwo.core.joined_search import JoinedSearch
from serwo.core.list_filters import build_list_filter
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.records import get_record
from serwo.core.search_sources import SearchSource
from serwo.payments.ageing import build_days_overdue, match_overdue_document
from serwo.payments.models import Payable
from serwo.payments.schemas import PayableQuery, PayableResponse, PayableStatus, PayableSummary
from serwo.stock.models import StockDocument
from serwo.suppliers.models import Supplier

MAX_CATEGORY_COUNT = 50
# Categories that differ only in letter case are one category.
CATEGORY_KEY = func.lower(Payable.category)
CATEGORY_NAME = func.max(Payable.category)


def select_payables(item_model: type[PayableSummary]) -> Select[*tuple[Any, ...]]:
    status = case(
        (Payable.balance < 0, PayableStatus.TO_REFUND.value),
        (Payable.balance == 0, PayableStatus.PAID.value),
        (Payable.paid > 0, PayableStatus.PARTIALLY_PAID.value),
        else_=PayableStatus.UNPAID.value,
    )
    return select(
        *get_item_columns(Payable, item_model),
        Supplier.name.label("supplier_name"),
        status.label("status"),
        build_days_overdue(Payable).label("days_overdue"),
    ).join_from(Payable, Supplier)


SELECT_PAYABLE_SUMMARIES = select_payables(PayableSummary)
PAYABLE_SEARCH = JoinedSearch(
    SearchSource(Payable.supplier_id, select(Supplier.id), Supplier.search_text),
    SearchSource(Payable.id, select(Payable.id), Payable.search_text),
    splits_words=True,
)
CONDITIONS_BY_FIELD = {
    "supplier_id": Payable.supplier_id == bindparam("supplier_id"),
    "stock_document_id": Payable.stock_document_id == bindparam("stock_document_id"),
    "category": func.lower(bindparam("category", type_=Payable.category.type)) == CATEGORY_KEY,
    "is_open": (Payable.balance != 0) == bindparam("is_open", literal_execute=True),
    "is_overdue": match_overdue_document(Payable) == bindparam("is_overdue", literal_execute=True),
    "date_from": Payable.issue_date >= bindparam("date_from"),
    "date_to": Payable.issue_date <= bindparam("date_to"),
}


def list_payables(session: Session, *, query: PayableQuery) -> Page[PayableSummary]:
    list_filter = build_list_filter(session, query, CONDITIONS_BY_FIELD, PAYABLE_SEARCH)
    return fetch_page(
        session,
        SELECT_PAYABLE_SUMMARIES,
        *list_filter.conditions,
        parameters=list_filter.parameters,
        item_model=PayableSummary,
        query=query,
        sort_key=(Payable.issue_date, Payable.created_at, Payable.id),
        descending=True,
    )


def get_payable(session: Session, *, payable_id: UUID) -> PayableResponse:
    payable = get_record(session, Payable, payable_id)
    statement = (
        select_payables(PayableResponse)
        .add_columns(
            Supplier.nip.label("supplier_nip"), StockDocument.number.label("stock_document_number")
        )
        .outerjoin(StockDocument, StockDocument.id == Payable.stock_document_id)
        .where(Payable.id == payable_id)
    )
    row = session.execute(statement).mappings().one()
    return PayableResponse.model_validate({**row, "vat_amounts": payable.vat_amounts})


def list_payable_categories(session: Session) -> list[str]:
    """Return the categories that the company has used, the most frequent first."""
    # Grouping by spelling first converts the case of each spelling, not of each payable.
    spellings = select(CATEGORY_KEY, Payable.category, func.count()).group_by(Payable.category)
    key, name, payable_count = spellings.subquery().columns
    statement = select(func.max(name)).group_by(key).order_by(func.sum(payable_count).desc(), key)
    return list(session.scalars(statement.limit(MAX_CATEGORY_COUNT)))
