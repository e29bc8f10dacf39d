from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OWNER_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.messages import service, templates
from serwo.messages.models import MessageTemplateKey
from serwo.messages.schemas import (
    MessageChannelsResponse,
    MessageQuery,
    MessageResponse,
    MessageTemplateResponse,
    MessageTemplateUpdate,
)

router = CommittingRouter(tags=["messages"], dependencies=ANY_ROLE)

MessageId = Annotated[UUID, Path(alias="messageId")]
TemplateKey = Annotated[MessageTemplateKey, Path(alias="templateKey")]


@router.get("/messages")
def list_messages(
    session: SessionDependency, actor: CurrentActor, query: Annotated[MessageQuery, Query()]
) -> Page[MessageResponse]:
    return service.list_messages(session, actor=actor, query=query)


@router.get("/messages/{messageId}")
def get_message(
    session: SessionDependency, actor: CurrentActor, message_id: MessageId
) -> MessageResponse:
    return service.get_message(session, actor=actor, message_id=message_id)


@router.get("/message-channels")
def get_message_channels(session: SessionDependency) -> MessageChannelsResponse:
    return service.get_message_channels(session)


@router.get("/message-templates")
def list_message_templates(
    session: SessionDependency, actor: CurrentActor
) -> list[MessageTemplateResponse]:
    return templates.list_templates(session, actor=actor)


@router.put("/message-templates/{templateKey}", dependencies=OWNER_ROLE)
def update_message_template(
    session: SessionDependency, key: TemplateKey, request: MessageTemplateUpdate
) -> MessageTemplateResponse:
    templates.update_template(session, key=key, request=request)
    return templates.get_template(session, key=key)


@router.post("/message-templates/{templateKey}/reset", dependencies=OWNER_ROLE)
def reset_message_template(session: SessionDependency, key: TemplateKey) -> MessageTemplateResponse:
    templates.reset_template(session, key=key)
    return templates.get_template(session, key=key)
