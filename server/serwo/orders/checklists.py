"""Checklist answers. A closed order accepts them too, because they can sync after the handover."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.checklists.schemas import ChecklistItemResponse
from serwo.checklists.service import list_template_items
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import get_record, update_record
from serwo.devices.models import Device
from serwo.orders.access import lock_editable_order
from serwo.orders.checklist_schemas import MAX_ANSWER_COUNT, OrderChecklistUpdate
from serwo.orders.models import Order, OrderChecklistAnswer


def is_blank_answer(answer: OrderChecklistAnswer) -> bool:
    return not answer.is_checked and answer.number_value is None and answer.text_value is None


def fetch_answers(session: Session, order: Order) -> dict[str, OrderChecklistAnswer]:
    """Return the answers of `order` by label."""
    statement = select(OrderChecklistAnswer).filter_by(order_id=order.id)
    return {answer.label: answer for answer in session.scalars(statement)}


def copy_unanswered_items(session: Session, order: Order, *, device_kind: str) -> None:
    """Store the template's other items as blank answers, so the report shows what was skipped."""
    items = list_template_items(session, device_kind=device_kind)
    if not items:
        return
    answers = fetch_answers(session, order)
    for item in items:
        fields = ChecklistItemResponse.model_validate(item).model_dump(by_alias=False)
        answer = answers.pop(item.label, None)
        if answer is None:
            session.add(OrderChecklistAnswer(**fields, is_checked=False, order_id=order.id))
        elif is_blank_answer(answer):
            update_record(answer, fields)
        else:
            answer.position = item.position
    for answer in filter(is_blank_answer, answers.values()):
        session.delete(answer)


def update_order_checklist(
    session: Session, *, actor: Actor, order_id: UUID, request: OrderChecklistUpdate
) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    stored_answers = fetch_answers(session, order)
    if len(stored_answers.keys() | {answer.label for answer in request.answers}) > MAX_ANSWER_COUNT:
        raise InvalidFieldsError({"answers": "too_long"})

    for answer in request.answers:
        if answer.label in stored_answers:
            update_record(stored_answers[answer.label], answer.get_fields())
        else:
            session.add(OrderChecklistAnswer(**answer.get_fields(), order_id=order_id))
    order.has_checklist = True
    if order.device_id:
        device = get_record(session, Device, order.device_id)
        copy_unanswered_items(session, order, device_kind=device.kind)
