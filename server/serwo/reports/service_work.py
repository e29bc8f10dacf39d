"""Service work: orders opened and closed, and the turnaround and value of the closed ones."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from serwo.catalog.models import ProductKind
from serwo.orders.models import Order, OrderLine, OrderLocation
from serwo.reports import aggregation
from serwo.reports.closed_orders import get_user_names, sum_line_net
from serwo.reports.periods import Period, ReportPeriods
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
    opened_orders = select_groups(Order.created_at, [periods.current], func.count())
    for technician_id, location, order_count in session.execute(opened_orders):
        groups[technician_id, location].opened_count = order_count

    line_sums = (sum_line_net(ProductKind.LABOUR), sum_line_net(ProductKind.PART))
    lines = select_groups(Order.closed_at, [periods.current], *line_sums).join_from(
        Order, OrderLine, OrderLine.order_id == Order.id
    )
    for technician_id, location, labour_net, parts_net in session.execute(lines):
        groups[technician_id, location].labour_net = labour_net
        groups[technician_id, location].parts_net = parts_net

    compared_periods = periods.compared
    period_index = aggregation.build_period_index(Order.closed_at, compared_periods)
    turnaround = func.extract("epoch", func.sum(Order.closed_at - Order.created_at))
    closed_orders = select_groups(
        Order.closed_at, compared_periods, period_index, func.count(), turnaround
    ).group_by(period_index)
    closed_counts: Counter[Period] = Counter()
    for technician_id, location, index, order_count, seconds in session.execute(closed_orders):
        closed_counts[compared_periods[index]] += order_count
        if compared_periods[index] != periods.previous:
            groups[technician_id, location].closed_count += order_count
            groups[technician_id, location].turnaround_seconds += seconds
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
        for user_id, name in [*get_user_names(session).items(), (None, None)]
        for location in OrderLocation
        if (user_id, location) in groups
    ]
    return ServiceWorkReport(
        **aggregation.build_report_fields(periods, closed_counts, ReportUnit.COUNT),
        rows=rows,
        totals=calculate_work_totals(groups.values()),
        location_totals=[calculate_location_work(groups, location) for location in OrderLocation],
    )
