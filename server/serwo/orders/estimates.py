"""Estimates: a snapshot of an order's lines, and the customer's answer to that snapshot."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.auth.actor import Actor
from serwo.core.errors import ConflictError
from serwo.core.priced_lines import PricedLineResponse
from serwo.core.records import add_record
from serwo.orders.access import find_created_child, lock_editable_order, require_open_order
from serwo.orders.estimate_schemas import EstimateCreate
from serwo.orders.invoicing import require_paid_order
from serwo.orders.models import (
    AnswerChannel,
    EstimateStatus,
    Order,
    OrderEstimate,
    OrderEstimateLine,
)
from serwo.orders.schemas import OrderStatusRequest
from serwo.orders.status import change_order_status, require_lines
from serwo.orders.transitions import OrderStatus

RETURNED_UNREPAIRED_REASON = "Zwrot bez naprawy"


def fetch_current_estimates(
    session: Session, order_ids: Sequence[UUID]
) -> dict[UUID, OrderEstimate]:
    """Return the highest revision of each order that has an estimate, by order id."""
    if not order_ids:
        return {}
    estimates = session.scalars(
        select(OrderEstimate)
        .where(OrderEstimate.order_id.in_(order_ids))
        .options(selectinload(OrderEstimate.lines))
        .order_by(OrderEstimate.revision)
    )
    return {estimate.order_id: estimate for estimate in estimates}


def find_current_estimate(session: Session, order: Order) -> OrderEstimate | None:
    return fetch_current_estimates(session, [order.id]).get(order.id)


def create_estimate(
    session: Session, *, actor: Actor, order_id: UUID, request: EstimateCreate
) -> OrderEstimate:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if estimate := find_created_child(session, order, OrderEstimate, request):
        return estimate
    require_open_order(order)
    require_paid_order(order)
    require_lines(order)

    previous_estimate = find_current_estimate(session, order)
    order.estimate_status = EstimateStatus.PENDING
    estimate = OrderEstimate(
        id=request.id,
        order_id=order_id,
        revision=previous_estimate.revision + 1 if previous_estimate else 1,
        status=order.estimate_status,
        total_net=order.totals.net,
        total_vat=order.totals.vat,
        total_gross=order.totals.gross,
        lines=[
            OrderEstimateLine(
                **dict(PricedLineResponse.model_validate(line)), position=line.position
            )
            for line in order.lines
        ],
    )
    return add_record(session, estimate)


def answer_estimate(
    session: Session,
    order: Order,
    *,
    estimate_id: UUID,
    is_accepted: bool,
    answered_at: datetime,
    recorded_by: Actor | None = None,
) -> None:
    """Answer the current estimate of a locked `order`. Repeating an answer has no effect."""
    estimate = find_current_estimate(session, order)
    if estimate is None or estimate.id != estimate_id:
        raise ConflictError(
            "estimate_superseded", f"Estimate {estimate_id} is not current on order {order.id}."
        )
    status = EstimateStatus.ACCEPTED if is_accepted else EstimateStatus.DECLINED
    if estimate.status is status:
        return
    if estimate.status is not EstimateStatus.PENDING:
        raise ConflictError(
            "estimate_already_answered", f"Estimate {estimate_id} is {estimate.status}."
        )
    require_open_order(order)
    require_paid_order(order)

    estimate.status = order.estimate_status = status
    estimate.answered_at = max(answered_at, estimate.created_at)
    estimate.answer_channel = AnswerChannel.PHONE if recorded_by else AnswerChannel.STATUS_PAGE
    estimate.recorded_by_name = recorded_by.name if recorded_by else None


def return_unrepaired(
    session: Session, *, actor: Actor, order_id: UUID, occurred_at: datetime
) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if order.estimate_status is not EstimateStatus.DECLINED:
        raise ConflictError(
            "estimate_not_declined", f"The current estimate of order {order_id} is not declined."
        )
    request = OrderStatusRequest(status=OrderStatus.CANCELLED, reason=RETURNED_UNREPAIRED_REASON)
    change_order_status(
        session, actor=actor, order_id=order_id, request=request, occurred_at=occurred_at
    )
    order.is_returned_unrepaired = True
