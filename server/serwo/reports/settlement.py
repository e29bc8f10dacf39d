"""Technician settlement: labour on closed orders x the rate stored on each order.

A commission is rounded once per technician and calendar month. A part of a month, such as a week
or one order, gets the change in the month's rounded running total, so parts add up to the month.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from serwo.core.money import ZERO, round_money
from serwo.core.pagination import Page, fetch_page
from serwo.core.periods import Period, get_month_start
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.orders.models import Order
from serwo.reports.aggregation import (
    build_period_index,
    build_report_fields,
    get_user_names,
    match_periods,
    sum_fields,
)
from serwo.reports.periods import Interval, ReportPeriods, split_period
from serwo.reports.schemas import (
    SettlementOrder,
    SettlementOrderQuery,
    SettlementReport,
    SettlementRow,
    SettlementTotals,
)


@dataclass(frozen=True)
class Commission:
    """One technician's orders at one rate, within one month of `period`."""

    period: Period
    technician_id: UUID
    commission_pct: Decimal
    order_count: int
    labour_net: Decimal
    commission_amount: Decimal


def match_settled_orders(
    periods: Sequence[Period], technician_id: UUID | None
) -> ColumnElement[bool]:
    """An order that was closed without a technician has no rate and is left out."""
    condition = match_periods(Order.closed_at, periods) & Order.commission_pct.is_not(None)
    return condition & (Order.technician_id == technician_id) if technician_id else condition


def select_labour(
    periods: Sequence[Period], technician_id: UUID | None
) -> Select[*tuple[Any, ...]]:
    """Select the order count and the labour per period index, technician and rate."""
    keys = (build_period_index(Order.closed_at, periods), Order.technician_id, Order.commission_pct)
    sums = (func.count().label("order_count"), func.sum(Order.labour_net).label("labour_net"))
    return (
        select(*keys, *sums)
        .where(match_settled_orders(periods, technician_id))
        .group_by(*keys)
        .order_by(*keys)
    )


def calculate_commissions(
    session: Session, periods: ReportPeriods, *, technician_id: UUID | None = None
) -> list[Commission]:
    periods_by_segment = {
        segment: period
        for period in periods.compared
        for segment in split_period(period, Interval.MONTH)
    }
    segments = list(periods_by_segment)
    running_totals: defaultdict[tuple[UUID, date, bool], Decimal] = defaultdict(Decimal)
    commissions = []
    for row in session.execute(select_labour(segments, technician_id)):
        segment = segments[row.period_index]
        period = periods_by_segment[segment]
        # The previous period is rounded separately, because it can end within the same month.
        is_previous = period == periods.previous
        month_key = (row.technician_id, get_month_start(segment.date_from), is_previous)
        previous_total = round_money(running_totals[month_key])
        running_totals[month_key] += row.labour_net * row.commission_pct / 100
        commissions.append(
            Commission(
                period=period,
                technician_id=row.technician_id,
                commission_pct=row.commission_pct,
                order_count=row.order_count,
                labour_net=row.labour_net,
                commission_amount=round_money(running_totals[month_key]) - previous_total,
            )
        )
    return commissions


def sum_commissions_by_period(commissions: list[Commission]) -> defaultdict[Period, Decimal]:
    amounts: defaultdict[Period, Decimal] = defaultdict(lambda: ZERO)
    for commission in commissions:
        amounts[commission.period] += commission.commission_amount
    return amounts


def build_settlement_row(name: str, commissions: list[Commission]) -> SettlementRow:
    rates = {commission.commission_pct for commission in commissions}
    return SettlementRow(
        technician_id=commissions[0].technician_id,
        technician_name=name,
        commission_pct=rates.pop() if len(rates) == 1 else None,
        **dict(sum_fields(SettlementTotals, commissions)),
    )


def build_settlement_report(
    session: Session, *, periods: ReportPeriods, technician_id: UUID | None
) -> SettlementReport:
    """Settle `technician_id`, or every technician if it is `None`."""
    commissions = calculate_commissions(session, periods, technician_id=technician_id)
    commissions_by_user = defaultdict(list)
    for commission in commissions:
        if commission.period != periods.previous:
            commissions_by_user[commission.technician_id].append(commission)
    rows = [
        build_settlement_row(name, commissions_by_user[user_id])
        for user_id, name in get_user_names(session).items()
        if user_id in commissions_by_user
    ]
    return SettlementReport(
        **build_report_fields(periods, sum_commissions_by_period(commissions)),
        rows=rows,
        totals=sum_fields(SettlementTotals, rows),
    )


def list_settlement_orders(
    session: Session, *, query: SettlementOrderQuery
) -> Page[SettlementOrder]:
    exact_amount = Order.labour_net * Order.commission_pct * Decimal("0.01")
    running_total = func.sum(exact_amount).over(
        partition_by=build_period_index(
            Order.closed_at, split_period(query.period, Interval.MONTH)
        ),
        order_by=(Order.closed_at, Order.id),
    )
    commission_amount = func.round(running_total, 2) - func.round(running_total - exact_amount, 2)
    orders = (
        select(
            Order.id,
            Order.number,
            Order.customer_id,
            Order.closed_at,
            Order.commission_pct,
            Order.search_text,
            Order.labour_net,
            commission_amount.label("commission_amount"),
        )
        .where(match_settled_orders([query.period], query.technician_id))
        .subquery()
    )
    statement = select(orders, Customer.name.label("customer_name")).join_from(
        orders, Customer, Customer.id == orders.c.customer_id
    )
    if query.q:
        search_text = orders.c.search_text + " " + Customer.search_text
        statement = statement.where(match_search_text(search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=SettlementOrder,
        query=query,
        sort_key=(orders.c.closed_at, orders.c.id),
        descending=True,
    )
