"""Loads orders with their lines, history, photos and signature in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import NotFoundError
from serwo.core.money import ZERO, sum_amounts
from serwo.core.records import get_record
from serwo.orders.access import can_edit_order
from serwo.orders.coverage import fetch_contract_visits
from serwo.orders.estimates import fetch_current_estimates
from serwo.orders.models import (
    Child,
    Order,
    OrderChecklistAnswer,
    OrderLine,
    OrderPhoto,
    OrderSignature,
    OrderStatusChange,
)
from serwo.orders.queries import select_orders
from serwo.orders.schemas import OrderLineResponse, OrderResponse
from serwo.orders.stock_queries import fetch_issued_quantities, fetch_pending_issues_by_order_id
from serwo.orders.transitions import OrderStatus

SELECT_ORDERS = select_orders(OrderResponse).add_columns(Order.has_checklist)


def fetch_children(
    session: Session,
    model: type[Child],
    order_ids: Sequence[UUID],
    *sort_columns: SQLColumnExpression[Any],
) -> defaultdict[UUID, list[Child]]:
    children_by_order_id: defaultdict[UUID, list[Child]] = defaultdict(list)
    if not order_ids:
        return children_by_order_id
    statement = select(model).where(model.order_id.in_(order_ids)).order_by(*sort_columns)
    for child in session.scalars(statement):
        children_by_order_id[child.order_id].append(child)
    return children_by_order_id


def build_line_response(
    line: OrderLine, issued_quantities: dict[UUID, Decimal]
) -> OrderLineResponse:
    response = OrderLineResponse.model_validate(line)
    response.issued_qty = issued_quantities.get(line.id, ZERO)
    return response


def get_order_line(session: Session, line: OrderLine) -> OrderLineResponse:
    order_lines = get_record(session, Order, line.order_id).lines if line.stock_product_id else []
    return build_line_response(line, fetch_issued_quantities(session, order_lines))


def fetch_orders(
    session: Session, *, actor: Actor, order_ids: Sequence[UUID]
) -> list[OrderResponse]:
    rows = session.execute(SELECT_ORDERS.where(Order.id.in_(order_ids))).all()
    lines = fetch_children(session, OrderLine, order_ids, OrderLine.position)
    history = fetch_children(session, OrderStatusChange, order_ids, OrderStatusChange.created_at)
    photos = fetch_children(session, OrderPhoto, order_ids, OrderPhoto.created_at)
    signatures = fetch_children(session, OrderSignature, order_ids, OrderSignature.created_at)
    issued_quantities = fetch_issued_quantities(session, chain.from_iterable(lines.values()))
    # Only an order that has stock lines and has been done can have a draft WZ.
    candidate_ids = [
        row.id
        for row in rows
        if any(line.stock_product_id for line in lines[row.id])
        and any(change.status is OrderStatus.DONE for change in history[row.id])
    ]
    pending_issues = fetch_pending_issues_by_order_id(session, candidate_ids)
    estimates = fetch_current_estimates(session, [row.id for row in rows if row.estimate_status])
    contract_visits = fetch_contract_visits(session, [row.id for row in rows if row.contract_id])
    checklist_answers = fetch_children(
        session,
        OrderChecklistAnswer,
        [row.id for row in rows if row.has_checklist],
        OrderChecklistAnswer.position,
        OrderChecklistAnswer.label,
    )

    orders = []
    for row in rows:
        totals = sum_amounts(line.amounts for line in lines[row.id])
        fields = {
            **row._asdict(),
            "can_edit": can_edit_order(actor, technician_id=row.technician_id),
            "lines": [build_line_response(line, issued_quantities) for line in lines[row.id]],
            "pending_stock_issue": pending_issues.get(row.id),
            "estimate": estimates.get(row.id),
            "contract_visit": contract_visits.get(row.id),
            "checklist_answers": checklist_answers[row.id],
            "status_history": history[row.id],
            "photos": photos[row.id],
            "signature": signatures[row.id][-1] if signatures[row.id] else None,
            "total_net": totals.net,
            "total_vat": totals.vat,
            "total_gross": totals.gross,
        }
        orders.append(OrderResponse.model_validate(fields))
    return orders


def get_order(session: Session, *, actor: Actor, order_id: UUID) -> OrderResponse:
    orders = fetch_orders(session, actor=actor, order_ids=[order_id])
    if not orders:
        raise NotFoundError("Order", order_id)
    return orders[0]
