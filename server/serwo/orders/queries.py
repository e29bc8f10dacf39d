"""Order lists: filters, search and sorting."""

from datetime import UTC, date, datetime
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
from serwo.core.clock import get_today, match_date_period, match_instant_period
from serwo.core.joined_search import JoinedSearch, SearchSource
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.schemas import ApiModel
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.orders.models import Order, OrderCoverage, OrderLocation
from serwo.orders.schemas import OrderQuery, OrderSort, OrderSummary
from serwo.orders.transitions import UNFINISHED_STATUSES, OrderStatus

ORDER_SEARCH = JoinedSearch(
    SearchSource(Order.customer_id, select(Customer.id), Customer.search_text),
    SearchSource(Order.device_id, select(Device.id), Device.search_text),
    SearchSource(Order.id, select(Order.id), Order.search_text),
)
EQUALITY_FILTERS = {
    "technician_id",
    "customer_id",
    "device_id",
    "contract_id",
    "location",
    "is_inspection",
}
PERIOD_FILTERS = ("date_from", "date_to", "scheduled_from", "scheduled_to", "is_today")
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


def match_dated_today() -> ColumnElement[bool]:
    """Match orders created, scheduled, due or finished today."""
    today = get_today()
    return or_(
        match_instant_period(Order.created_at, today, today),
        match_instant_period(Order.scheduled_at, today, today),
        match_instant_period(Order.finished_at, today, today),
        match_instant_period(Order.closed_at, today, today),
        Order.due_date == today,
    )


def match_today() -> ColumnElement[bool]:
    is_overdue = and_(Order.due_date < get_today(), Order.status.in_(UNFINISHED_STATUSES))
    return or_(is_overdue, match_dated_today())


def match_uninvoiced() -> ColumnElement[bool]:
    return and_(
        Order.status.in_([OrderStatus.DONE, OrderStatus.HANDED_OVER]),
        Order.coverage == OrderCoverage.PAID,
        Order.has_uninvoiced_lines,
    )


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


def build_order_conditions(query: OrderQuery) -> list[ColumnElement[bool]]:
    values = query.model_dump(include=EQUALITY_FILTERS, exclude_none=True, by_alias=False)
    conditions = [getattr(Order, name) == value for name, value in values.items()]
    if query.status:
        conditions.append(Order.status.in_(bindparam(None, query.status, literal_execute=True)))
    if query.date_from or query.date_to:
        conditions.append(match_order_period(query.date_from, query.date_to))
    if query.scheduled_from or query.scheduled_to:
        conditions.append(
            match_instant_period(Order.scheduled_at, query.scheduled_from, query.scheduled_to)
        )
    if query.is_scheduled is not None:
        is_scheduled = Order.scheduled_at.is_not(None)
        conditions.append(is_scheduled if query.is_scheduled else ~is_scheduled)
    if query.is_today:
        conditions.append(match_today())
    if query.is_uninvoiced:
        conditions.append(match_uninvoiced())
    return conditions


def list_orders(session: Session, *, query: OrderQuery) -> Page[OrderSummary]:
    conditions = build_order_conditions(query)
    if query.q:
        conditions.append(ORDER_SEARCH.match_text(session, query.q))
    has_period = any(getattr(query, name) for name in PERIOD_FILTERS)
    return fetch_page(
        session,
        SELECT_ORDER_SUMMARIES.where(*conditions).execution_options(prepare=not has_period),
        item_model=OrderSummary,
        query=query,
        sort_key=(SORT_COLUMNS[query.sort], Order.id),
        descending=query.sort is OrderSort.NEWEST,
    )
