"""Status changes and their history."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import User
from serwo.catalog.models import ProductKind
from serwo.core.clock import get_business_date, get_now, get_today
from serwo.core.errors import ConflictError
from serwo.core.records import get_record, lock_record
from serwo.devices.models import Device
from serwo.devices.service import schedule_next_service
from serwo.orders.access import lock_editable_order
from serwo.orders.invoicing import store_invoicing_state
from serwo.orders.models import Order, OrderStatusChange
from serwo.orders.schemas import OrderStatusRequest
from serwo.orders.stock_documents import issue_fitted_parts, rebuild_stock_drafts
from serwo.orders.transitions import NEXT_STATUSES, OrderStatus

SETTLEMENT_GRACE_PERIOD = timedelta(days=5)


def record_status(
    session: Session,
    order: Order,
    *,
    actor: Actor,
    occurred_at: datetime,
    reason: str | None = None,
) -> None:
    """Append the current status of `order` to its history."""
    session.add(
        OrderStatusChange(
            order_id=order.id,
            status=order.status,
            reason=reason,
            user_id=actor.user_id,
            user_name=actor.name,
            occurred_at=occurred_at,
        )
    )


def require_lines(order: Order) -> None:
    if not order.lines:
        raise ConflictError("order_has_no_lines", f"Order {order.id} has no lines.")


def check_transition(order: Order, request: OrderStatusRequest) -> None:
    is_stale = request.from_status not in (None, order.status)
    if is_stale or request.status not in NEXT_STATUSES[order.status]:
        raise ConflictError(
            "invalid_transition",
            f"Order {order.id} is {order.status}; cannot change it from "
            f"{request.from_status or order.status} to {request.status}.",
            {"status": order.status},
        )
    if request.status is OrderStatus.DONE:
        require_lines(order)


def get_closing_time(occurred_at: datetime) -> datetime:
    """A handover that syncs after its month was settled counts in the current month."""
    first_unsettled_date = (get_today() - SETTLEMENT_GRACE_PERIOD).replace(day=1)
    return occurred_at if get_business_date(occurred_at) >= first_unsettled_date else get_now()


def get_commission_pct(technician: User, closed_at: datetime) -> Decimal | None:
    """Return the rate that `technician` had in the month of `closed_at`."""
    start_date = technician.commission_start_date
    if start_date and get_business_date(closed_at) < start_date:
        return technician.previous_commission_pct
    return technician.commission_pct


def hand_over_order(session: Session, order: Order, *, occurred_at: datetime) -> None:
    order.closed_at = get_closing_time(occurred_at)
    if order.technician_id:
        technician = get_record(session, User, order.technician_id)
        order.commission_pct = get_commission_pct(technician, order.closed_at)
    if order.is_inspection and order.device_id:
        device = lock_record(session, Device, order.device_id)
        schedule_next_service(device, last_service_date=get_business_date(occurred_at))


def change_order_status(
    session: Session,
    *,
    actor: Actor,
    order_id: UUID,
    request: OrderStatusRequest,
    occurred_at: datetime,
) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if order.status is request.status:
        return
    check_transition(order, request)
    occurred_at = max(occurred_at, order.opened_at)

    order.status = request.status
    if order.status is OrderStatus.IN_PROGRESS:
        order.technician_id = order.technician_id or actor.user_id
        order.finished_at = None
    elif order.status is OrderStatus.DONE:
        order.finished_at = occurred_at
        order.labour_net = order.sum_line_net(ProductKind.LABOUR)
        order.parts_net = order.sum_line_net(ProductKind.PART)
        store_invoicing_state(order)
        issue_fitted_parts(session, order)
    elif order.status is OrderStatus.CANCELLED:
        rebuild_stock_drafts(session, order)
    elif order.status is OrderStatus.HANDED_OVER:
        hand_over_order(session, order, occurred_at=occurred_at)
    record_status(session, order, actor=actor, occurred_at=occurred_at, reason=request.reason)
