from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key
from serwo.core.search import create_search_column, create_search_index


class MessageChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class MessageKind(StrEnum):
    """A technician reads only GENERAL messages; the other kinds are financial."""

    GENERAL = "general"
    INVOICE = "invoice"
    REMINDER = "reminder"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class MessageFailureCode(StrEnum):
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    RECIPIENT_UNAVAILABLE = "recipient_unavailable"
    RECIPIENT_REJECTED = "recipient_rejected"
    MESSAGE_REJECTED = "message_rejected"
    AUTHENTICATION_FAILED = "authentication_failed"
    TLS_FAILED = "tls_failed"
    DELIVERY_UNCONFIRMED = "delivery_unconfirmed"
    CHANNEL_NOT_CONFIGURED = "channel_not_configured"
    ATTACHMENT_MISSING = "attachment_missing"
    INTERNAL_ERROR = "internal_error"


class MessageTemplateKey(StrEnum):
    RECEIVED = "received"
    ON_MY_WAY = "on_my_way"
    WAITING_PARTS = "waiting_parts"
    READY_FOR_PICKUP = "ready_for_pickup"
    ESTIMATE = "estimate"
    STATUS_LINK = "status_link"
    SERVICE_DUE = "service_due"
    PAYMENT_REMINDER = "payment_reminder"


class Message(TenantModel):
    __tablename__ = "messages"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "company_id", "customer_id", "created_at", "id"),
        Index(None, "company_id", "order_id", postgresql_where=text("order_id IS NOT NULL")),
        Index(None, "company_id", "invoice_id", postgresql_where=text("invoice_id IS NOT NULL")),
        Index(None, "company_id", "queued_at"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        create_search_index("messages"),
    )
    event_entity = "message"

    customer_id: Mapped[UUID]
    # Opaque ids: orders and invoices belong to higher layers.
    order_id: Mapped[UUID | None]
    invoice_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    channel: Mapped[MessageChannel]
    recipient: Mapped[str]
    has_custom_recipient: Mapped[bool]
    subject: Mapped[str | None]
    body: Mapped[str]
    attachment_name: Mapped[str | None]
    author_name: Mapped[str]

    status: Mapped[MessageStatus]
    is_simulated: Mapped[bool] = mapped_column(default=False)
    queued_at: Mapped[datetime]
    attempt_count: Mapped[int]
    # Set while the status is queued, and null otherwise.
    next_attempt_at: Mapped[datetime | None]
    # The reason why the last attempt failed. A queued message has one while it waits for a retry.
    failure_code: Mapped[MessageFailureCode | None]
    provider_id: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    search_text: Mapped[str] = create_search_column("recipient", "subject", "body")


class MessageTemplate(TenantModel):
    """The owner's text for one template. A template with no row uses its default text."""

    __tablename__ = "message_templates"
    __table_args__ = (UniqueConstraint("company_id", "key"),)
    event_entity = "messageTemplate"

    key: Mapped[MessageTemplateKey]
    subject: Mapped[str]
    body: Mapped[str]
