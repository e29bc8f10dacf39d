"""Sales and customer turnover: issued documents by sale date, with corrections netted."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.money import ZERO, VatRate
from serwo.core.pagination import fetch_items
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.invoices.conditions import match_sales
from serwo.invoices.models import Invoice, InvoiceRateTotal
from serwo.payments.balances import get_receivable_amounts
from serwo.reports.aggregation import (
    build_period_index,
    build_report_fields,
    calculate_ratio,
    match_periods,
    sum_fields,
)
from serwo.reports.periods import Period, ReportPeriods, get_trailing_year
from serwo.reports.schemas import (
    CustomerFinancials,
    SalesReport,
    SalesRow,
    SalesTotals,
    TurnoverReport,
    TurnoverRow,
    TurnoverTotals,
    VatRateSales,
)


def match_period_sales(periods: Sequence[Period]) -> ColumnElement[bool]:
    return match_sales() & match_periods(Invoice.sale_date, periods)


def select_sales_totals(periods: Sequence[Period]) -> Select[*tuple[Any, ...]]:
    return select(
        func.sum(Invoice.total_net).label("net"),
        func.sum(Invoice.total_vat).label("vat"),
        func.sum(Invoice.total_gross).label("gross"),
        func.count().label("document_count"),
    ).where(match_period_sales(periods))


def sum_sales_by_period(session: Session, periods: Sequence[Period]) -> dict[Period, SalesTotals]:
    period_index = build_period_index(Invoice.sale_date, periods)
    statement = select_sales_totals(periods).add_columns(period_index).group_by(period_index)
    return dict.fromkeys(periods, SalesTotals()) | {
        periods[row.period_index]: SalesTotals.model_validate(row)
        for row in session.execute(statement)
    }


def sum_sales_by_rate(session: Session, period: Period) -> list[VatRateSales]:
    statement = (
        select(
            InvoiceRateTotal.vat_rate,
            func.sum(InvoiceRateTotal.net).label("net"),
            func.sum(InvoiceRateTotal.vat).label("vat"),
            func.sum(InvoiceRateTotal.gross).label("gross"),
        )
        .join(Invoice, Invoice.id == InvoiceRateTotal.invoice_id)
        .where(match_period_sales([period]))
        .group_by(InvoiceRateTotal.vat_rate)
    )
    rows = fetch_items(session, statement, VatRateSales)
    return sorted(rows, key=lambda row: list(VatRate).index(row.vat_rate))


def build_sales_report(session: Session, *, periods: ReportPeriods) -> SalesReport:
    sales = sum_sales_by_period(session, periods.compared)
    rows = [SalesRow(**vars(period), **dict(sales[period])) for period in periods.subperiods]
    return SalesReport(
        **build_report_fields(periods, {period: sales[period].net for period in sales}),
        rows=rows,
        totals=sum_fields(SalesTotals, rows),
        rate_totals=sum_sales_by_rate(session, periods.current),
    )


def select_customer_sales(period: Period, limit: int | None) -> Select[*tuple[Any, ...]]:
    """Select the `limit` largest customers. The `all_` columns hold the sums over all of them."""
    totals = select_sales_totals([period])
    sales = (
        totals.add_columns(
            Invoice.customer_id,
            func.count().over().label("all_row_count"),
            *(
                func.sum(column).over().label(f"all_{name}")
                for name, column in totals.selected_columns.items()
            ),
        )
        .group_by(Invoice.customer_id)
        .order_by(totals.selected_columns.net.desc(), Invoice.customer_id)
        .limit(limit)
        .subquery()
    )
    return (
        select(sales, Customer.name.label("customer_name"))
        .outerjoin_from(sales, Customer, Customer.id == sales.c.customer_id)
        .order_by(sales.c.net.desc(), Customer.name)
    )


def build_turnover_report(
    session: Session, *, periods: ReportPeriods, limit: int | None
) -> TurnoverReport:
    """List the `limit` largest customers, or all of them if it is `None`."""
    records = session.execute(select_customer_sales(periods.current, limit)).mappings().all()
    totals = TurnoverTotals.model_validate(
        {name: records[0][f"all_{name}"] for name in TurnoverTotals.model_fields} if records else {}
    )
    rows = [
        TurnoverRow.model_validate(
            {**record, "share_pct": calculate_ratio(record["net"] * 100, totals.net)}
        )
        for record in records
    ]
    remainder = TurnoverTotals(
        row_count=totals.row_count - len(rows),
        **{name: getattr(totals, name) - value for name, value in sum_fields(SalesTotals, rows)},
    )
    sales = sum_sales_by_period(session, periods.compared)
    return TurnoverReport(
        **build_report_fields(periods, {period: sales[period].net for period in sales}),
        rows=rows,
        remainder=remainder if remainder.row_count else None,
        totals=totals,
    )


def get_customer_financials(session: Session, *, customer_id: UUID) -> CustomerFinancials:
    get_record(session, Customer, customer_id)
    statement = select(func.sum(Invoice.total_net)).where(
        match_period_sales([get_trailing_year(get_today())]), Invoice.customer_id == customer_id
    )
    return CustomerFinancials(
        **dict(get_receivable_amounts(session, customer_id=customer_id)),
        trailing_year_net=session.scalar(statement) or ZERO,
    )
