"""Costs: issued parts at cost, and payables without the VAT that is deducted."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from serwo.core.money import ZERO
from serwo.core.periods import Period
from serwo.payments.models import Payable
from serwo.payments.payable_queries import CATEGORY_KEY, CATEGORY_NAME
from serwo.reports.aggregation import (
    build_period_index,
    build_report_fields,
    match_periods,
    sum_fields,
)
from serwo.reports.periods import ReportPeriods
from serwo.reports.schemas import CostKind, CostRow, CostsReport, CostTotals
from serwo.stock.models import StockDocument, StockDocumentType, StockMovement

PAYABLES_COST = func.sum(Payable.gross - Payable.deductible_vat)


def match_cost_payables(periods: Sequence[Period]) -> ColumnElement[bool]:
    """Leave out the payable of a PZ, whose goods count when they are issued."""
    return Payable.stock_document_id.is_(None) & match_periods(Payable.issue_date, periods)


def sum_payables_by_period(session: Session, periods: Sequence[Period]) -> dict[Period, Decimal]:
    period_index = build_period_index(Payable.issue_date, periods)
    statement = (
        select(PAYABLES_COST, period_index)
        .select_from(Payable)
        .where(match_cost_payables(periods))
        .group_by(period_index)
    )
    return {periods[index]: cost for cost, index in session.execute(statement)}


def sum_parts_by_period(session: Session, periods: Sequence[Period]) -> dict[Period, Decimal]:
    invoice_return_ids = select(StockDocument.id).where(
        StockDocument.type == StockDocumentType.PZ, StockDocument.invoice_id.is_not(None)
    )
    is_issue_or_return = or_(
        StockMovement.document_type == StockDocumentType.WZ,
        StockMovement.order_id.is_not(None),
        StockMovement.document_id.in_(invoice_return_ids),
    )
    period_index = build_period_index(StockMovement.date, periods)
    statement = (
        select(func.sum(StockMovement.value), period_index)
        .where(is_issue_or_return, match_periods(StockMovement.date, periods))
        .group_by(period_index)
    )
    return {periods[index]: -value for value, index in session.execute(statement)}


def sum_costs_by_period(session: Session, periods: Sequence[Period]) -> dict[Period, CostTotals]:
    zero_costs = dict.fromkeys(periods, ZERO)
    parts = zero_costs | sum_parts_by_period(session, periods)
    payables = zero_costs | sum_payables_by_period(session, periods)
    return {
        period: CostTotals(
            parts_cost=parts[period],
            payables_cost=payables[period],
            total_cost=parts[period] + payables[period],
        )
        for period in periods
    }


def list_category_costs(session: Session, period: Period) -> list[CostRow]:
    statement = (
        select(CATEGORY_NAME, PAYABLES_COST)
        .where(match_cost_payables([period]))
        .group_by(CATEGORY_KEY)
        .order_by(PAYABLES_COST.desc(), CATEGORY_KEY)
    )
    return [
        CostRow(kind=CostKind.PAYABLES, category=category, total_cost=cost)
        for category, cost in session.execute(statement)
    ]


def build_costs_report(session: Session, *, periods: ReportPeriods) -> CostsReport:
    costs = sum_costs_by_period(session, periods.compared)
    totals = sum_fields(CostTotals, (costs[period] for period in periods.subperiods))
    rows = list_category_costs(session, periods.current)
    if totals.parts_cost:
        rows.insert(0, CostRow(kind=CostKind.PARTS, category=None, total_cost=totals.parts_cost))
    return CostsReport(
        **build_report_fields(periods, {period: costs[period].total_cost for period in costs}),
        rows=rows,
        totals=totals,
    )
