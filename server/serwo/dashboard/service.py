from uuid import UUID

from sqlalchemy import exists, func, select, union_all
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role, User
from serwo.companies.service import get_company
from serwo.customers.models import Customer
from serwo.dashboard.schemas import DashboardResponse, FirstSteps
from serwo.inspections.service import count_devices_awaiting_order
from serwo.orders.models import Order
from serwo.orders.queries import match_dated_today, match_today
from serwo.orders.stock_queries import list_pending_stock_issues
from serwo.orders.transitions import OPEN_STATUSES, UNFINISHED_STATUSES, OrderStatus
from serwo.payments.balances import get_receivable_amounts
from serwo.stock.levels import count_low_stock_products


def count_today_orders(session: Session) -> dict[OrderStatus, int]:
    counts = select(Order.status, func.count()).group_by(Order.status)
    # Overdue orders are the bulk, and an index covers them, so they are counted separately.
    statement = union_all(
        counts.where(
            match_today(), Order.status.in_(UNFINISHED_STATUSES), Order.finished_at.is_(None)
        ),
        counts.where(match_dated_today(), Order.status.not_in(UNFINISHED_STATUSES)),
    )
    return dict.fromkeys(OrderStatus, 0) | dict(session.execute(statement).all())


def count_open_orders(session: Session, *, technician_id: UUID) -> int:
    statement = select(func.count(Order.id)).where(
        Order.technician_id == technician_id, Order.status.in_(OPEN_STATUSES)
    )
    return session.scalars(statement).one()


def find_first_steps(session: Session, *, owner_id: UUID) -> FirstSteps | None:
    """Return `None` once every step is complete."""
    company = get_company(session)
    has_staff, has_customer, has_order = session.execute(
        select(exists(User.id).where(User.id != owner_id), exists(Customer.id), exists(Order.id))
    ).one()
    steps = FirstSteps(
        has_company_data=all([company.nip, company.address, company.postal_code, company.city]),
        has_staff=has_staff,
        has_customer=has_customer,
        has_order=has_order,
    )
    return None if all(steps.model_dump().values()) else steps


def get_dashboard(session: Session, *, actor: Actor) -> DashboardResponse:
    dashboard = DashboardResponse(
        today_order_counts=count_today_orders(session),
        my_open_order_count=count_open_orders(session, technician_id=actor.user_id),
        low_stock_count=count_low_stock_products(session),
        due_device_count=count_devices_awaiting_order(session),
    )
    if not actor.is_technician:
        receivables = get_receivable_amounts(session)
        dashboard.overdue_total = receivables.overdue_total
        dashboard.overdue_count = receivables.overdue_count
        dashboard.pending_stock_issues = list_pending_stock_issues(session)
    if actor.role is Role.OWNER:
        dashboard.first_steps = find_first_steps(session, owner_id=actor.user_id)
    return dashboard
