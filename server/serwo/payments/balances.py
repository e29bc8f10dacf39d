"""Balances per customer and per supplier. A negative balance never offsets a positive one."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Label, Select, Subquery, func, select
from sqlalchemy.orm import Session

from serwo.core.money import ZERO
from serwo.core.pagination import Page, fetch_page
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.invoices.models import Invoice
from serwo.payments.ageing import (
    OUTSTANDING_BUCKETS,
    DocumentModel,
    build_bucket,
    build_days_overdue,
    get_due_date_column,
    match_overdue_document,
)
from serwo.payments.models import Payable
from serwo.payments.schemas import (
    BalanceAmounts,
    BalanceQuery,
    BalanceTotals,
    CustomerBalance,
    CustomerBalancePage,
    CustomerBalanceQuery,
    PartyBalance,
    SupplierBalance,
    SupplierBalancePage,
    SupplierBalanceQuery,
)
from serwo.suppliers.models import Supplier

Item = TypeVar("Item", bound=PartyBalance)

# The sort key of the row for receipts that have no customer.
NO_PARTY_ID = UUID(int=0)


def sum_balance(model: DocumentModel, condition: ColumnElement[bool]) -> ColumnElement[Any]:
    return func.coalesce(func.sum(model.balance).filter(condition), ZERO)


def build_amount_columns(model: DocumentModel) -> list[Label[Any]]:
    """Return the aggregates for the fields of `BalanceAmounts`."""
    is_overdue = match_overdue_document(model)
    return [
        sum_balance(model, model.balance > 0).label("outstanding_total"),
        sum_balance(model, is_overdue).label("overdue_total"),
        (-sum_balance(model, model.balance < 0)).label("refund_total"),
        func.count().label("document_count"),
        func.count().filter(is_overdue).label("overdue_count"),
    ]


def get_receivable_amounts(session: Session, *, customer_id: UUID) -> BalanceAmounts:
    statement = select(*build_amount_columns(Invoice)).where(
        Invoice.balance != 0, Invoice.customer_id == customer_id
    )
    return BalanceAmounts.model_validate(session.execute(statement.select_from(Invoice)).one())


def group_by_party(model: DocumentModel, party_id: Label[Any]) -> Subquery:
    bucket_name = build_bucket(model)
    statement = select(
        party_id,
        *build_amount_columns(model),
        func.bool_or(match_overdue_document(model)).label("is_overdue"),
        func.max(build_days_overdue(model)).label("days_overdue"),
        func.min(get_due_date_column(model)).filter(model.balance > 0).label("earliest_due_date"),
        *(
            sum_balance(model, bucket_name == bucket.value).label(bucket.value)
            for bucket in OUTSTANDING_BUCKETS
        ),
    )
    return statement.where(model.balance != 0).group_by(party_id).subquery()


def fetch_balances(
    session: Session,
    parties: Select[*tuple[Any, ...]],
    balances: Subquery,
    *,
    item_model: type[Item],
    query: BalanceQuery,
) -> tuple[Page[Item], BalanceTotals]:
    """Return one page of `parties`, which joins `balances`, and the totals of all its pages."""
    columns = balances.c
    if query.is_overdue is not None:
        parties = parties.where(columns.is_overdue == query.is_overdue)
    page = fetch_page(
        session,
        parties.add_columns(*(columns[name] for name in PartyBalance.model_fields)),
        item_model=item_model,
        query=query,
        sort_key=(
            columns.overdue_total,
            columns.outstanding_total,
            func.coalesce(columns.party_id, NO_PARTY_ID),
        ),
        descending=True,
    )

    summed_names = [*BalanceAmounts.model_fields, *(bucket.value for bucket in OUTSTANDING_BUCKETS)]
    statement = parties.with_only_columns(
        *(func.coalesce(func.sum(columns[name]), 0).label(name) for name in summed_names),
        func.count().label("party_count"),
        func.count().filter(columns.is_overdue).label("overdue_party_count"),
    )
    sums = dict(session.execute(statement).mappings().one())
    buckets = [{"bucket": bucket, "amount": sums[bucket]} for bucket in OUTSTANDING_BUCKETS]
    return page, BalanceTotals.model_validate({**sums, "buckets": buckets})


def list_receivables(session: Session, *, query: CustomerBalanceQuery) -> CustomerBalancePage:
    balances = group_by_party(Invoice, Invoice.customer_id.label("party_id"))
    parties = select(
        Customer.id.label("customer_id"),
        Customer.name.label("customer_name"),
        Customer.email.is_not(None).label("has_email"),
        Customer.phone.is_not(None).label("has_phone"),
    ).outerjoin_from(balances, Customer, Customer.id == balances.c.party_id)
    if query.customer_id:
        parties = parties.where(balances.c.party_id == query.customer_id)
    if query.has_customer is not None:
        parties = parties.where(balances.c.party_id.is_not(None) == query.has_customer)
    if query.q:
        parties = parties.where(match_search_text(Customer.search_text, query.q))
    page, totals = fetch_balances(
        session, parties, balances, item_model=CustomerBalance, query=query
    )
    return CustomerBalancePage(items=page.items, next_cursor=page.next_cursor, totals=totals)


def list_supplier_balances(session: Session, *, query: SupplierBalanceQuery) -> SupplierBalancePage:
    balances = group_by_party(Payable, Payable.supplier_id.label("party_id"))
    parties = select(
        Supplier.id.label("supplier_id"), Supplier.name.label("supplier_name")
    ).join_from(balances, Supplier, Supplier.id == balances.c.party_id)
    if query.supplier_id:
        parties = parties.where(balances.c.party_id == query.supplier_id)
    if query.q:
        parties = parties.where(match_search_text(Supplier.search_text, query.q))
    page, totals = fetch_balances(
        session, parties, balances, item_model=SupplierBalance, query=query
    )
    return SupplierBalancePage(items=page.items, next_cursor=page.next_cursor, totals=totals)
