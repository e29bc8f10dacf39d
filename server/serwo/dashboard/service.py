from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.dashboard.schemas import DashboardResponse
from serwo.orders.models import Order
from serwo.orders.queries import match_today
from serwo.orders.transitions import OPEN_STATUSES, OrderStatus


def count_today_orders(session: Session) -> dict[OrderStatus, int]:
    statement = select(Order.status, func.count()).where(match_today()).group_by(Order.status)
    return dict.fromkeys(OrderStatus, 0) | dict(session.execute(statement).all())


def count_open_orders(session: Session, *, technician_id: UUID) -> int:
    statement = select(func.count(Order.id)).where(
        Order.technician_id == technician_id, Order.status.in_(OPEN_STATUSES)
    )
    return session.scalars(statement).one()


def get_dashboard(session: Session, *, actor: Actor) -> DashboardResponse:
    return DashboardResponse(
        today_order_counts=count_today_orders(session),
        my_open_order_count=count_open_orders(session, technician_id=actor.user_id),
    )
