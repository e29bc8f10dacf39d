"""Who may edit an order, and in which status."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import User
from serwo.core.errors import ConflictError, ForbiddenError, InvalidFieldsError
from serwo.core.records import find_created_record, get_record, lock_record
from serwo.core.schemas import CreateRequest
from serwo.orders.models import Child, Order
from serwo.orders.transitions import OPEN_STATUSES


def can_edit_order(actor: Actor, *, technician_id: UUID | None) -> bool:
    return not actor.is_technician or actor.user_id == technician_id


def lock_editable_order(session: Session, *, actor: Actor, order_id: UUID) -> Order:
    order = lock_record(session, Order, order_id)
    if not can_edit_order(actor, technician_id=order.technician_id):
        technician = get_record(session, User, order.technician_id) if order.technician_id else None
        raise ForbiddenError(
            "order_not_assigned",
            f"Order {order_id} is not assigned to user {actor.user_id}.",
            {"technicianName": technician.name if technician else None},
        )
    return order


def find_created_child(
    session: Session, order: Order, model: type[Child], request: CreateRequest
) -> Child | None:
    """Return the row that an earlier create with `request.id` stored on `order`."""
    child = find_created_record(session, model, request)
    if child and child.order_id != order.id:
        raise InvalidFieldsError({"id": "already_exists"})
    return child


def require_open_order(order: Order) -> None:
    if order.status not in OPEN_STATUSES:
        raise ConflictError(
            "order_closed", f"Order {order.id} is {order.status}.", {"status": order.status}
        )
