"""Sales and customer turnover: issued documents by sale date, with corrections netted."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.money import ZERO, VatRate
from serwo.core.pagination import fetch_items
from serwo.core.periods import Period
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
from serwo.reports.periods import ReportPeriods, get_trailing_year
from serwo.reports.schemas import (
    CustomerFinancials,
    SalesReport,
    SalesRow,
    SalesTotals,
    TurnoverReport,
    TurnoverRow,
    VatRateSales,
)

FETCH_BATCH_SIZE = 1000


def match_period_sales(periods: Sequence[Period]) -> ColumnElement[bool]:
    return match_sales() & match_periods(Invoice.sale_date, periods)


def select_sales_totals(periods: Sequence[Period]) -> Select[*tuple[Any, ...]]:
    net, vat = func.sum(Invoice.total_net), func.sum(Invoice.total_vat)
    return select(
        net.label("net"),
        vat.label("vat"),
        (net + vat).label("gross"),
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


def iterate_turnover_rows(
    session: Session, period: Period, *, total_net: Decimal, limit: int | None = None
) -> Iterator[TurnoverRow]:
    """Yield the `limit` largest customers, or all of them if it is `None`."""
    totals = select_sales_totals([period])
    sales = (
        totals.add_columns(Invoice.customer_id)
        .group_by(Invoice.customer_id)
        .order_by(totals.selected_columns.net.desc(), Invoice.customer_id)
        .limit(limit)
        .subquery()
    )
    statement = (
        select(sales, Customer.name.label("customer_name"))
        .outerjoin_from(sales, Customer, Customer.id == sales.c.customer_id)
        .order_by(sales.c.net.desc(), Customer.name)
    )
    for row in session.execute(statement).yield_per(FETCH_BATCH_SIZE).mappings():
        share_pct = calculate_ratio(row["net"] * 100, total_net)
        yield TurnoverRow.model_validate({**row, "share_pct": share_pct})


def build_turnover_report(
    session: Session, *, periods: ReportPeriods, limit: int
) -> TurnoverReport:
    sales = sum_sales_by_period(session, periods.compared)
    totals = sum_fields(SalesTotals, (sales[period] for period in periods.subperiods))
    rows = list(iterate_turnover_rows(session, periods.current, total_net=totals.net, limit=limit))
    remainder = SalesTotals(
        **{name: getattr(totals, name) - value for name, value in sum_fields(SalesTotals, rows)}
    )
    return TurnoverReport(
        **build_report_fields(periods, {period: sales[period].net for period in sales}),
        rows=rows,
        remainder=remainder if remainder.document_count else None,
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
