from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.messages import service
from serwo.messages.schemas import (
    MessageChannelsResponse,
    MessageCreate,
    MessageQuery,
    MessageResponse,
)

router = APIRouter(tags=["messages"], dependencies=ANY_ROLE)

MessageId = Annotated[UUID, Path(alias="messageId")]


@router.get("/messages")
def list_messages(
    session: SessionDependency, actor: CurrentActor, query: Annotated[MessageQuery, Query()]
) -> Page[MessageResponse]:
    return service.list_messages(session, actor=actor, query=query)


@router.post("/messages", status_code=201)
def create_message(
    session: SessionDependency, actor: CurrentActor, request: MessageCreate
) -> MessageResponse:
    message = service.create_message(session, actor=actor, request=request)
    return service.get_message(session, actor=actor, message_id=message.id)


@router.get("/messages/{messageId}")
def get_message(
    session: SessionDependency, actor: CurrentActor, message_id: MessageId
) -> MessageResponse:
    return service.get_message(session, actor=actor, message_id=message_id)


@router.get("/message-channels")
def get_message_channels(session: SessionDependency) -> MessageChannelsResponse:
    return service.get_message_channels(session)
