"""Loads orders with their lines, history, photos and signature in a fixed number of queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import NotFoundError
from serwo.core.json_rows import select_json_rows
from serwo.core.money import Amounts, sum_amounts
from serwo.core.pagination import fetch_items, get_item_columns
from serwo.core.schemas import ApiModel
from serwo.orders.access import can_edit_order
from serwo.orders.checklist_schemas import ChecklistAnswerResponse
from serwo.orders.coverage import fetch_contract_visits
from serwo.orders.estimates import fetch_current_estimates
from serwo.orders.models import (
    Order,
    OrderChecklistAnswer,
    OrderChild,
    OrderLine,
    OrderPhoto,
    OrderSignature,
    OrderStatusChange,
)
from serwo.orders.queries import select_orders
from serwo.orders.schemas import (
    OrderLineResponse,
    OrderPhotoResponse,
    OrderResponse,
    OrderSignatureResponse,
    OrderStatusChangeResponse,
)
from serwo.orders.stock_queries import (
    build_issued_qty_column,
    fetch_pending_issues_by_order_id,
)
from serwo.stock.models import StockDocument, StockDocumentStatus

LINE_COLUMNS = [*get_item_columns(OrderLine, OrderLineResponse), build_issued_qty_column()]


def select_children(
    model: type[OrderChild], item_model: type[ApiModel], *sort_columns: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    columns = get_item_columns(model, item_model)
    return select_json_rows(columns, model.order_id == Order.id, *sort_columns, model.created_at)


SELECT_ORDERS = (
    select_orders(OrderResponse)
    .add_columns(
        Order.has_checklist,
        select_json_rows(LINE_COLUMNS, OrderLine.order_id == Order.id, OrderLine.position).label(
            "lines"
        ),
        select_children(OrderStatusChange, OrderStatusChangeResponse).label("status_history"),
        select_children(OrderPhoto, OrderPhotoResponse).label("photos"),
        select_children(OrderSignature, OrderSignatureResponse, OrderSignature.signed_at).label(
            "signatures"
        ),
        select(StockDocument.id)
        .where(
            StockDocument.order_id == Order.id, StockDocument.status == StockDocumentStatus.DRAFT
        )
        .exists()
        .label("has_stock_draft"),
    )
    .where(Order.id.in_(bindparam("order_ids")))
)
PREPARED_SELECT_ORDERS = SELECT_ORDERS.execution_options(prepare=True)
CHECKLIST_ANSWERS = select_children(
    OrderChecklistAnswer,
    ChecklistAnswerResponse,
    OrderChecklistAnswer.position,
    OrderChecklistAnswer.label,
)


def fetch_checklist_answers(session: Session, order_ids: Sequence[UUID]) -> dict[UUID, Any]:
    if not order_ids:
        return {}
    statement = select(Order.id, CHECKLIST_ANSWERS).where(Order.id.in_(order_ids))
    return dict(session.execute(statement).all())


def get_order_line(session: Session, line: OrderLine) -> OrderLineResponse:
    statement = select(*LINE_COLUMNS).where(OrderLine.id == line.id)
    return fetch_items(session, statement, OrderLineResponse)[0]


def fetch_orders(
    session: Session, *, actor: Actor, order_ids: Sequence[UUID]
) -> list[OrderResponse]:
    # The text of the statement depends on the number of ids.
    statement = PREPARED_SELECT_ORDERS if len(order_ids) == 1 else SELECT_ORDERS
    rows = session.execute(statement, {"order_ids": order_ids}).all()
    pending_issues = fetch_pending_issues_by_order_id(
        session, [row.id for row in rows if row.has_stock_draft]
    )
    estimates = fetch_current_estimates(session, [row.id for row in rows if row.estimate_status])
    contract_visits = fetch_contract_visits(session, [row.id for row in rows if row.contract_id])
    checklist_answers = fetch_checklist_answers(
        session, [row.id for row in rows if row.has_checklist]
    )

    orders = []
    for row in rows:
        lines = [OrderLineResponse.model_validate(line) for line in row.lines]
        totals = sum_amounts(Amounts(line.net, line.vat) for line in lines)
        fields = {
            **row._asdict(),
            "can_edit": can_edit_order(actor, technician_id=row.technician_id),
            "lines": lines,
            "pending_stock_issue": pending_issues.get(row.id),
            "estimate": estimates.get(row.id),
            "contract_visit": contract_visits.get(row.id),
            "checklist_answers": checklist_answers.get(row.id, []),
            "signature": row.signatures[-1] if row.signatures else None,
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
