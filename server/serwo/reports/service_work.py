"""Service work: orders opened and closed, and the turnaround and value of the closed ones."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from serwo.core.periods import Period
from serwo.orders.models import Order, OrderLocation
from serwo.reports import aggregation
from serwo.reports.periods import ReportPeriods
from serwo.reports.schemas import (
    LocationWork,
    ReportUnit,
    ServiceWorkReport,
    WorkAmounts,
    WorkRow,
    WorkTotals,
)

SECONDS_PER_DAY = 24 * 60 * 60


class WorkSums(WorkAmounts):
    turnaround_seconds: Decimal = Decimal(0)


WorkGroups = defaultdict[tuple[UUID | None, OrderLocation], WorkSums]


def select_groups(
    date_column: InstrumentedAttribute[Any], periods: list[Period], *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Select the technician, the location and `columns` of orders dated within `periods`."""
    return (
        select(Order.technician_id, Order.location, *columns)
        .where(aggregation.match_periods(date_column, periods))
        .group_by(Order.technician_id, Order.location)
    )


def sum_work(session: Session, periods: ReportPeriods) -> tuple[WorkGroups, Counter[Period]]:
    """Return the sums per technician and location, and the closed orders per compared period."""
    groups: WorkGroups = defaultdict(WorkSums)
    opened_orders = select_groups(Order.opened_at, [periods.current], func.count())
    for technician_id, location, order_count in session.execute(opened_orders):
        groups[technician_id, location].opened_count = order_count

    compared_periods = periods.compared
    period_index = aggregation.build_period_index(Order.closed_at, compared_periods)
    closed_orders = select_groups(
        Order.closed_at,
        compared_periods,
        period_index,
        func.count().label("order_count"),
        func.extract("epoch", func.sum(Order.closed_at - Order.opened_at)).label("seconds"),
        func.sum(Order.labour_net).label("labour_net"),
        func.sum(Order.parts_net).label("parts_net"),
    ).group_by(period_index)
    closed_counts: Counter[Period] = Counter()
    for row in session.execute(closed_orders):
        period = compared_periods[row.period_index]
        closed_counts[period] += row.order_count
        if period != periods.previous:
            sums = groups[row.technician_id, row.location]
            sums.closed_count += row.order_count
            sums.turnaround_seconds += row.seconds
            sums.labour_net += row.labour_net
            sums.parts_net += row.parts_net
    return groups, closed_counts


def calculate_work_totals(groups: Iterable[WorkSums]) -> WorkTotals:
    sums = aggregation.sum_fields(WorkSums, groups)
    total_days = sums.turnaround_seconds / SECONDS_PER_DAY
    return WorkTotals(
        **dict(sums),
        average_turnaround_days=aggregation.calculate_ratio(total_days, sums.closed_count),
    )


def calculate_location_work(groups: WorkGroups, location: OrderLocation) -> LocationWork:
    sums = [sums for (_, group_location), sums in groups.items() if group_location is location]
    return LocationWork(location=location, **dict(calculate_work_totals(sums)))


def build_service_work_report(session: Session, *, periods: ReportPeriods) -> ServiceWorkReport:
    groups, closed_counts = sum_work(session, periods)
    rows = [
        WorkRow(
            technician_id=user_id,
            technician_name=name,
            location=location,
            **dict(calculate_work_totals([groups[user_id, location]])),
        )
        for user_id, name in [*aggregation.get_user_names(session).items(), (None, None)]
        for location in OrderLocation
        if (user_id, location) in groups
    ]
    return ServiceWorkReport(
        **aggregation.build_report_fields(periods, closed_counts, ReportUnit.COUNT),
        rows=rows,
        totals=calculate_work_totals(groups.values()),
        location_totals=[calculate_location_work(groups, location) for location in OrderLocation],
    )
