"""The invoice list: filters and search."""

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from serwo.core.clock import match_date_period
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.invoices.conditions import match_missing_ksef_number, match_overdue
from serwo.invoices.models import Invoice, InvoiceStatus
from serwo.invoices.schemas import InvoiceQuery, InvoiceSummary, PaymentStatus

SELECT_INVOICE_SUMMARIES = select(
    *get_item_columns(Invoice, InvoiceSummary), Customer.name.label("customer_name")
).outerjoin_from(Invoice, Customer, Customer.id == Invoice.customer_id)


def match_payment_status(payment_status: PaymentStatus) -> ColumnElement[bool]:
    match payment_status:
        case PaymentStatus.UNPAID:
            return Invoice.balance > 0
        case PaymentStatus.OVERDUE:
            return match_overdue()
        case PaymentStatus.PAID:
            return and_(Invoice.status == InvoiceStatus.PAID, Invoice.balance == 0)
        case PaymentStatus.TO_REFUND:
            return Invoice.balance < 0


def build_invoice_conditions(query: InvoiceQuery) -> list[ColumnElement[bool]]:
    conditions = [match_date_period(Invoice.issue_date, query.date_from, query.date_to)]
    if query.type:
        conditions.append(Invoice.type.in_(query.type))
    if query.status:
        conditions.append(Invoice.status.in_(query.status))
    if query.payment_status:
        conditions.append(match_payment_status(query.payment_status))
    if query.customer_id:
        conditions.append(Invoice.customer_id == query.customer_id)
    if query.order_id:
        conditions.append(Invoice.order_id == query.order_id)
    if query.is_ksef_number_missing:
        conditions.append(match_missing_ksef_number())
    if query.q:
        conditions.append(match_search_text(Invoice.search_text, query.q))
    return conditions


def list_invoices(
    session: Session, *conditions: ColumnElement[bool], query: InvoiceQuery
) -> Page[InvoiceSummary]:
    statement = SELECT_INVOICE_SUMMARIES.add_columns(match_overdue().label("is_overdue"))
    return fetch_page(
        session,
        statement.where(*conditions, *build_invoice_conditions(query)),
        item_model=InvoiceSummary,
        query=query,
        sort_key=(Invoice.issue_date, Invoice.created_at, Invoice.id),
        descending=True,
    )
