from datetime import datetime
from uuid import UUID

from serwo.core.fields import LongText, Name, OptionalName
from serwo.core.pagination import PageQuery
from serwo.core.schemas import ApiModel, CreateRequest, RequestModel
from serwo.messages.models import (
    MessageChannel,
    MessageFailureCode,
    MessageKind,
    MessageStatus,
    MessageTemplateKey,
)


class MessageCreate(CreateRequest):
    customer_id: UUID
    order_id: UUID | None = None
    channel: MessageChannel
    subject: OptionalName = None
    body: LongText


class MessageQuery(PageQuery):
    customer_id: UUID | None = None
    order_id: UUID | None = None
    invoice_id: UUID | None = None
    kind: MessageKind | None = None
    channel: MessageChannel | None = None
    status: MessageStatus | None = None


class MessageResponse(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    order_id: UUID | None
    invoice_id: UUID | None
    kind: MessageKind
    channel: MessageChannel
    recipient: str
    subject: str | None
    body: str
    attachment_name: str | None
    author_name: str
    status: MessageStatus
    is_simulated: bool
    failure_code: MessageFailureCode | None
    next_attempt_at: datetime | None
    provider_id: str | None
    sent_at: datetime | None
    created_at: datetime


class MessageChannelsResponse(ApiModel):
    available_channels: list[MessageChannel]
    is_simulated: bool
    daily_limit: int
    remaining_count: int
    max_sms_part_count: int


class MessageTemplateUpdate(RequestModel):
    subject: Name
    body: LongText


class MessageText(ApiModel):
    subject: str
    body: str


class MessageTemplateResponse(MessageText):
    key: MessageTemplateKey
    kind: MessageKind
    placeholders: list[str]
    required_placeholders: list[str]
    is_customized: bool
