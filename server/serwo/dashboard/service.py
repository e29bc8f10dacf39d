"""Every phone reloads the dashboard after most changes, so its statements are built once."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, union_all
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role, User
from serwo.catalog.models import Product
from serwo.companies.service import get_company
from serwo.core.money import ZERO
from serwo.customers.models import Customer
from serwo.dashboard.schemas import DashboardResponse, FirstSteps
from serwo.inspections.service import select_due_device_count
from serwo.invoices.models import Invoice
from serwo.orders.models import Order
from serwo.orders.queries import IS_DATED_TODAY, IS_OVERDUE
from serwo.orders.stock_queries import list_pending_stock_issues
from serwo.orders.transitions import OPEN_STATUSES, OrderStatus
from serwo.payments.ageing import match_overdue_document

SELECT_STATUS_COUNTS = select(Order.status, func.count()).group_by(Order.status)
# Overdue orders are the bulk, and an index covers them, so they are counted separately.
SELECT_TODAY_ORDER_COUNTS = union_all(
    SELECT_STATUS_COUNTS.where(IS_OVERDUE, Order.finished_at.is_(None)),
    SELECT_STATUS_COUNTS.where(IS_DATED_TODAY, IS_OVERDUE.is_not(True)),
).execution_options(prepare=True)
SELECT_COUNTS = select(
    select(func.count(Order.id))
    .where(Order.technician_id == bindparam("user_id"), Order.status.in_(OPEN_STATUSES))
    .label("my_open_order_count"),
    select(func.count(Product.id)).where(Product.is_low_stock).label("low_stock_count"),
    select_due_device_count().label("due_device_count"),
).execution_options(prepare=True)
SELECT_OVERDUE_AMOUNTS = (
    select(func.coalesce(func.sum(Invoice.balance), ZERO), func.count())
    # The first condition selects the index of open invoices.
    .where(Invoice.balance != 0, match_overdue_document(Invoice))
    .execution_options(prepare=True)
)
SELECT_FIRST_RECORDS = select(
    exists(User.id).where(User.id != bindparam("owner_id")), exists(Customer.id), exists(Order.id)
).execution_options(prepare=True)


def count_today_orders(session: Session) -> dict[OrderStatus, int]:
    counts = dict.fromkeys(OrderStatus, 0)
    for status, order_count in session.execute(SELECT_TODAY_ORDER_COUNTS):
        counts[status] += order_count
    return counts


def find_first_steps(session: Session, *, owner_id: UUID) -> FirstSteps | None:
    """Return `None` once every step is complete."""
    company = get_company(session)
    first_records = session.execute(SELECT_FIRST_RECORDS, {"owner_id": owner_id})
    has_staff, has_customer, has_order = first_records.one()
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
        **session.execute(SELECT_COUNTS, {"user_id": actor.user_id}).one()._asdict(),
    )
    if not actor.is_technician:
        overdue_amounts = session.execute(SELECT_OVERDUE_AMOUNTS).one()
        dashboard.overdue_total, dashboard.overdue_count = overdue_amounts
        dashboard.pending_stock_issues = list_pending_stock_issues(session)
    if actor.role is Role.OWNER:
        dashboard.first_steps = find_first_steps(session, owner_id=actor.user_id)
    return dashboard
