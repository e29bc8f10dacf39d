"""Checklist answers. A closed order accepts them too, because they can sync after the handover."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import update_record
from serwo.orders.access import lock_editable_order
from serwo.orders.checklist_schemas import MAX_ANSWER_COUNT, OrderChecklistUpdate
from serwo.orders.models import OrderChecklistAnswer


def update_order_checklist(
    session: Session, *, actor: Actor, order_id: UUID, request: OrderChecklistUpdate
) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    statement = select(OrderChecklistAnswer).filter_by(order_id=order_id)
    stored_answers = {answer.label: answer for answer in session.scalars(statement)}
    if len(stored_answers.keys() | {answer.label for answer in request.answers}) > MAX_ANSWER_COUNT:
        raise InvalidFieldsError({"answers": "too_long"})

    for answer in request.answers:
        if answer.label in stored_answers:
            update_record(stored_answers[answer.label], answer.get_fields())
        else:
            session.add(OrderChecklistAnswer(**answer.get_fields(), order_id=order_id))
    order.has_checklist = True
