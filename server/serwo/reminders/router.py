from typing import Annotated
from uuid import UUID

from fastapi import Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.messages import service as messages
from serwo.messages.router import MessageId, TemplateKey
from serwo.messages.schemas import MessageCreate, MessageResponse
from serwo.reminders import eligibility, service
from serwo.reminders.composer import get_message_order, render_composer_template
from serwo.reminders.planning import plan_reminders
from serwo.reminders.schemas import (
    ReminderPreview,
    ReminderRequest,
    ReminderResult,
    ReminderStatus,
    RenderedTemplate,
    TemplateRenderQuery,
)

router = CommittingRouter(tags=["messages"], dependencies=ANY_ROLE)


@router.post("/reminders", dependencies=OFFICE_ROLES)
def send_reminders(
    session: SessionDependency, actor: CurrentActor, request: ReminderRequest
) -> ReminderResult:
    return service.send_reminders(session, actor=actor, request=request)


@router.post("/reminders/preview", dependencies=OFFICE_ROLES)
def preview_reminders(session: SessionDependency, request: ReminderRequest) -> ReminderPreview:
    return plan_reminders(session, request=request)


@router.get("/reminders/statuses", dependencies=OFFICE_ROLES)
def list_reminder_statuses(
    session: SessionDependency,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
) -> list[ReminderStatus]:
    return eligibility.list_reminder_statuses(session, customer_id=customer_id)


@router.post("/messages", status_code=201)
def create_message(
    session: SessionDependency, actor: CurrentActor, request: MessageCreate
) -> MessageResponse:
    get_message_order(session, order_id=request.order_id, customer_id=request.customer_id)
    message = messages.create_message(session, actor=actor, request=request)
    return messages.get_message(session, actor=actor, message_id=message.id)


@router.post("/messages/{messageId}/resend")
def resend_message(
    session: SessionDependency, actor: CurrentActor, message_id: MessageId
) -> MessageResponse:
    service.resend_message(session, actor=actor, message_id=message_id)
    return messages.get_message(session, actor=actor, message_id=message_id)


@router.get("/message-templates/{templateKey}/render")
def render_message_template(
    session: SessionDependency, key: TemplateKey, query: Annotated[TemplateRenderQuery, Query()]
) -> RenderedTemplate:
    return render_composer_template(session, key=key, query=query)
