"""Creating and editing an order's own fields."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import User
from serwo.core.clock import get_today
from serwo.core.errors import ConflictError, ForbiddenError, InvalidFieldsError
from serwo.core.records import add_record, find_created_record, get_record, update_record
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.numbering.models import DocumentType
from serwo.numbering.service import allocate_number
from serwo.orders.access import can_edit_order, lock_editable_order, require_open_order
from serwo.orders.coverage import apply_coverage
from serwo.orders.lines import append_line, fetch_product_kinds
from serwo.orders.models import Order, OrderCoverage, OrderLine
from serwo.orders.schemas import OrderCreate, OrderLineCreate, OrderUpdate
from serwo.orders.status import record_status
from serwo.orders.transitions import UNSTARTED_STATUSES, OrderStatus

COVERAGE_FIELDS = {"coverage", "contract_id"}
# The fields on which the validity of an order's coverage depends.
COVERAGE_INPUT_FIELDS = COVERAGE_FIELDS | {"device_id", "scheduled_at"}


def check_device(session: Session, *, device_id: UUID | None, customer_id: UUID) -> None:
    if device_id and get_record(session, Device, device_id).customer_id != customer_id:
        raise InvalidFieldsError({"deviceId": "device_of_other_customer"})


def check_technician(session: Session, *, actor: Actor, technician_id: UUID | None) -> None:
    if not can_edit_order(actor, technician_id=technician_id):
        raise ForbiddenError("forbidden", "A technician can assign an order only to themselves.")
    if technician_id and not get_record(session, User, technician_id).active:
        raise InvalidFieldsError({"technicianId": "user_disabled"})


def check_line_ids(session: Session, lines: list[OrderLineCreate]) -> None:
    line_ids = [line.id for line in lines if "id" in line.model_fields_set]
    if not line_ids:
        return
    statement = select(OrderLine.id).where(OrderLine.id.in_(line_ids))
    is_stored = session.scalar(statement.execution_options(all_companies=True))
    if is_stored or len(set(line_ids)) < len(line_ids):
        raise InvalidFieldsError({"lines": "already_exists"})


def get_unstarted_status(technician_id: UUID | None) -> OrderStatus:
    return OrderStatus.ASSIGNED if technician_id else OrderStatus.NEW


def create_order(
    session: Session, *, actor: Actor, request: OrderCreate, occurred_at: datetime
) -> Order:
    if order := find_created_record(session, Order, request):
        return order

    order = Order(**request.get_fields(exclude={"lines"}), lines=[], opened_at=occurred_at)
    if actor.is_technician:
        order.technician_id = request.technician_id or actor.user_id
    get_record(session, Customer, order.customer_id)
    check_device(session, device_id=order.device_id, customer_id=order.customer_id)
    check_technician(session, actor=actor, technician_id=order.technician_id)
    check_line_ids(session, request.lines)
    product_kinds = fetch_product_kinds(session, request.lines)
    for index, line in enumerate(request.lines):
        append_line(order, line, product_kinds, path_prefix=f"lines.{index}.")

    apply_coverage(session, order, occurred_at=occurred_at)

    order.status = get_unstarted_status(order.technician_id)
    order.number = allocate_number(
        session, document_type=DocumentType.ORDER, issue_date=get_today()
    )
    add_record(session, order)
    record_status(session, order, actor=actor, occurred_at=occurred_at)
    return order


def assign_technician(
    session: Session,
    order: Order,
    *,
    actor: Actor,
    technician_id: UUID | None,
    occurred_at: datetime,
) -> None:
    check_technician(session, actor=actor, technician_id=technician_id)
    order.technician_id = technician_id
    if order.status not in UNSTARTED_STATUSES:
        if technician_id is None:
            raise InvalidFieldsError({"technicianId": "required"})
    elif order.status is not get_unstarted_status(technician_id):
        order.status = get_unstarted_status(technician_id)
        record_status(session, order, actor=actor, occurred_at=occurred_at)


def is_coverage_correction(order: Order, *, actor: Actor, request: OrderUpdate) -> bool:
    """The office may change who pays after the handover, which is when it invoices."""
    is_handed_over = order.status is OrderStatus.HANDED_OVER
    return (
        is_handed_over and not actor.is_technician and request.model_fields_set <= COVERAGE_FIELDS
    )


def update_order(
    session: Session, *, actor: Actor, order_id: UUID, request: OrderUpdate, occurred_at: datetime
) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if not is_coverage_correction(order, actor=actor, request=request):
        require_open_order(order)
    values = request.get_sent_fields()
    if values.get("coverage", order.coverage) is not OrderCoverage.CONTRACT:
        values.setdefault("contract_id", None)

    check_device(session, device_id=request.device_id, customer_id=order.customer_id)
    if values.get("price_mode", order.price_mode) is not order.price_mode and order.lines:
        raise ConflictError("price_mode_locked", f"Order {order_id} already has priced lines.")
    technician_id = values.pop("technician_id", order.technician_id)
    if technician_id != order.technician_id:
        assign_technician(
            session, order, actor=actor, technician_id=technician_id, occurred_at=occurred_at
        )
    changed_fields = {name for name, value in values.items() if value != getattr(order, name)}
    if "contract_id" in changed_fields:
        order.contract_visit_date = None  # The stored date belongs to the previous contract.
    # An unknown contractId must reach its validation, not the foreign key.
    with session.no_autoflush:
        update_record(order, values)
        if changed_fields & COVERAGE_INPUT_FIELDS:
            apply_coverage(session, order, occurred_at=occurred_at)
