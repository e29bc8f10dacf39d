from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select
from sqlalchemy.orm import Session

from serwo.core.clock import match_date_period
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.records import get_record
from serwo.core.search import match_search_text
from serwo.payments.ageing import build_days_overdue, match_overdue_document
from serwo.payments.models import Payable
from serwo.payments.schemas import PayableQuery, PayableResponse, PayableStatus, PayableSummary
from serwo.stock.models import StockDocument
from serwo.suppliers.models import Supplier

MAX_CATEGORY_COUNT = 50
# Categories that differ only in letter case are one category.
CATEGORY_KEY = func.lower(Payable.category)
CATEGORY_NAME = func.max(Payable.category)
PAYABLE_SEARCH_TEXT = Payable.search_text + " " + Supplier.search_text


def match_payable_search(search_text: str) -> ColumnElement[bool]:
    """The statement must join `Supplier`."""
    return match_search_text(PAYABLE_SEARCH_TEXT, search_text)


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


def list_payables(session: Session, *, query: PayableQuery) -> Page[PayableSummary]:
    conditions = [match_date_period(Payable.issue_date, query.date_from, query.date_to)]
    if query.supplier_id:
        conditions.append(Payable.supplier_id == query.supplier_id)
    if query.stock_document_id:
        conditions.append(Payable.stock_document_id == query.stock_document_id)
    if query.category:
        conditions.append(func.lower(Payable.category) == query.category.lower())
    if query.is_open is not None:
        conditions.append((Payable.balance != 0) == query.is_open)
    if query.is_overdue is not None:
        conditions.append(match_overdue_document(Payable) == query.is_overdue)
    if query.q:
        conditions.append(match_payable_search(query.q))
    return fetch_page(
        session,
        select_payables(PayableSummary).where(*conditions),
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
    statement = (
        select(CATEGORY_NAME).group_by(CATEGORY_KEY).order_by(func.count().desc(), CATEGORY_KEY)
    )
    return list(session.scalars(statement.limit(MAX_CATEGORY_COUNT)))
