"""Order lists: filters, search and sorting."""

from datetime import UTC, date, datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    literal,
    or_,
    select,
    text,
)
from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.core.clock import (
    TODAY,
    get_day_start,
    match_date_period,
    match_instant_period,
    match_today_instant,
)
from serwo.core.joined_search import JoinedSearch
from serwo.core.list_filters import build_list_filter
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.schemas import ApiModel
from serwo.core.search_sources import SearchSource
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.orders.models import Order, OrderCoverage, OrderLocation
from serwo.orders.schemas import OrderQuery, OrderSort, OrderSummary
from serwo.orders.transitions import UNFINISHED_STATUSES, OrderStatus

ORDER_SEARCH = JoinedSearch(
    SearchSource(Order.customer_id, select(Customer.id), Customer.search_text),
    SearchSource(Order.device_id, select(Device.id), Device.search_text),
    SearchSource(Order.id, select(Order.id), Order.search_text),
    splits_words=True,
)
# A null date sorts last.
SORT_COLUMNS: dict[OrderSort, SQLColumnExpression[Any]] = {
    OrderSort.NEWEST: Order.created_at,
    OrderSort.OLDEST: Order.created_at,
    OrderSort.DUE_DATE: func.coalesce(Order.due_date, literal(date.max, literal_execute=True)),
    OrderSort.SCHEDULED_AT: func.coalesce(Order.scheduled_at, datetime.max.replace(tzinfo=UTC)),
}


def build_visit_address_column() -> ColumnElement[str]:
    # Constants in the text need no binding on each request.
    space, comma, empty = (text(f"'{value}'") for value in (" ", ", ", ""))
    locality = func.nullif(func.concat_ws(space, Customer.postal_code, Customer.city), empty)
    customer_address = func.nullif(func.concat_ws(comma, Customer.address, locality), empty)
    is_on_site = Order.location == OrderLocation.MOBILE
    return case((is_on_site, func.coalesce(Order.site_address, customer_address)))


def select_orders(item_model: type[ApiModel]) -> Select[*tuple[Any, ...]]:
    """Select the order columns of `item_model`, with the names of the related records."""
    return (
        select(
            *get_item_columns(Order, item_model),
            Customer.name.label("customer_name"),
            Device.name.label("device_name"),
            Device.serial.label("device_serial"),
            User.name.label("technician_name"),
            build_visit_address_column().label("visit_address"),
        )
        .join_from(Order, Customer, Customer.id == Order.customer_id)
        .outerjoin(Device, Device.id == Order.device_id)
        .outerjoin(User, User.id == Order.technician_id)
    )


SELECT_ORDER_SUMMARIES = select_orders(OrderSummary)
PREPARED_ORDER_SUMMARIES = SELECT_ORDER_SUMMARIES.execution_options(prepare=True)

IS_DATED_TODAY = or_(
    match_today_instant(Order.created_at),
    match_today_instant(Order.scheduled_at),
    match_today_instant(Order.finished_at),
    match_today_instant(Order.closed_at),
    Order.due_date == TODAY,
)
IS_OVERDUE = and_(Order.due_date < TODAY, Order.status.in_(UNFINISHED_STATUSES))

CONDITIONS_BY_FIELD: dict[str, ColumnElement[bool]] = {
    "status": Order.status.in_(bindparam("status", literal_execute=True)),
    "technician_id": Order.technician_id == bindparam("technician_id"),
    "customer_id": Order.customer_id == bindparam("customer_id"),
    "device_id": Order.device_id == bindparam("device_id"),
    "contract_id": Order.contract_id == bindparam("contract_id"),
    "location": Order.location == bindparam("location"),
    "is_inspection": Order.is_inspection == bindparam("is_inspection", literal_execute=True),
    "is_scheduled": (
        Order.scheduled_at.is_not(None) == bindparam("is_scheduled", literal_execute=True)
    ),
    "is_today": or_(IS_OVERDUE, IS_DATED_TODAY),
    "is_uninvoiced": and_(
        Order.status.in_([OrderStatus.DONE, OrderStatus.HANDED_OVER]),
        Order.coverage == OrderCoverage.PAID,
        Order.has_uninvoiced_lines,
    ),
}


def match_order_period(date_from: date | None, date_to: date | None) -> ColumnElement[bool]:
    return or_(
        match_instant_period(Order.scheduled_at, date_from, date_to),
        match_date_period(Order.due_date, date_from, date_to),
        and_(
            Order.scheduled_at.is_(None),
            Order.due_date.is_(None),
            match_instant_period(Order.created_at, date_from, date_to),
        ),
    )


def build_created_at_bound(condition: ColumnElement[bool], date_to: date) -> ColumnElement[bool]:
    """Implied by `condition`. It spares a list of a past period from reading every newer order."""
    period_end = get_day_start(date_to + timedelta(days=1))
    later_matches = select(Order.created_at).where(condition, Order.created_at > period_end)
    # OFFSET 0 keeps PostgreSQL from finding the maximum by that same scan.
    last_created_at = select(func.max(later_matches.offset(0).subquery().c.created_at))
    return Order.created_at <= func.coalesce(last_created_at.scalar_subquery(), period_end)


def build_period_conditions(query: OrderQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.date_from or query.date_to:
        is_in_period = match_order_period(query.date_from, query.date_to)
        conditions.append(is_in_period)
        if query.date_to:
            conditions.append(build_created_at_bound(is_in_period, query.date_to))
    if query.scheduled_from or query.scheduled_to:
        conditions.append(
            match_instant_period(Order.scheduled_at, query.scheduled_from, query.scheduled_to)
        )
    return conditions


def list_orders(session: Session, *, query: OrderQuery) -> Page[OrderSummary]:
    list_filter = build_list_filter(session, query, CONDITIONS_BY_FIELD, ORDER_SEARCH)
    period_conditions = build_period_conditions(query)
    needs_own_plan = period_conditions or query.is_today or list_filter.is_broad
    return fetch_page(
        session,
        SELECT_ORDER_SUMMARIES if needs_own_plan else PREPARED_ORDER_SUMMARIES,
        *period_conditions,
        *list_filter.conditions,
        parameters=list_filter.parameters,
        item_model=OrderSummary,
        query=query,
        sort_key=(SORT_COLUMNS[query.sort], Order.id),
        descending=query.sort is OrderSort.NEWEST,
    )
