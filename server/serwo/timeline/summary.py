"""The totals at the top of a customer's card."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, text
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.invoices.conditions import match_overdue, match_sales
from serwo.invoices.models import Invoice
from serwo.timeline.schemas import CustomerSummary


def sum_column(
    column: SQLColumnExpression[Decimal], *conditions: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(column).filter(*conditions), 0)


def get_customer_summary(session: Session, *, customer_id: UUID) -> CustomerSummary:
    get_record(session, Customer, customer_id)
    today = get_today()
    sales_net = sum_column(
        Invoice.total_net,
        match_sales(),
        Invoice.sale_date <= today,
        Invoice.sale_date + text("interval '12 months'") > today,
    )
    statement = select(
        sum_column(Invoice.balance, Invoice.balance > 0).label("receivable_total"),
        sum_column(Invoice.balance, match_overdue()).label("overdue_total"),
        sum_column(-Invoice.balance, Invoice.balance < 0).label("refund_total"),
        sales_net.label("twelve_month_sales_net"),
    ).where(Invoice.customer_id == customer_id)
    return CustomerSummary.model_validate(session.execute(statement).one())
