from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.core.fields import Money
from serwo.core.schemas import ApiModel, RequestModel
from serwo.messages.models import MessageChannel
from serwo.messages.schemas import MessageResponse, MessageText

MAX_CUSTOMER_COUNT = 20_000


class ReminderSkipCode(StrEnum):
    NOT_OVERDUE = "not_overdue"
    REMINDED_RECENTLY = "reminded_recently"
    MISSING_CONTACT = "missing_contact"
    SMS_TOO_LONG = "sms_too_long"
    DAILY_MESSAGE_LIMIT_EXCEEDED = "daily_message_limit_exceeded"


class ReminderRequest(RequestModel):
    """Selects either the customers in `customerIds` or, with `allOverdue`, every overdue one."""

    channel: MessageChannel
    customer_ids: Annotated[list[UUID], Field(default_factory=list, max_length=MAX_CUSTOMER_COUNT)]
    all_overdue: bool = False


class ReminderRecipient(MessageText):
    customer_id: UUID
    customer_name: str
    recipient: str
    invoice_ids: list[UUID]
    overdue_total: Money


class SkippedCustomer(ApiModel):
    customer_id: UUID
    customer_name: str
    code: ReminderSkipCode
    next_reminder_date: date | None


class ReminderPreview(ApiModel):
    recipients: list[ReminderRecipient]
    skipped_customers: list[SkippedCustomer]


class ReminderResult(ApiModel):
    messages: list[MessageResponse]
    skipped_customers: list[SkippedCustomer]


class ReminderStatus(ApiModel):
    customer_id: UUID
    can_remind: bool
    next_reminder_date: date


class TemplateRenderQuery(ApiModel):
    customer_id: UUID | None = None
    order_id: UUID | None = None
    device_id: UUID | None = Field(default=None, description="Defaults to the order's device.")


class RenderedTemplate(MessageText):
    customer_id: UUID
    customer_name: str
    email: str | None
    phone: str | None
    sms_part_count: int
