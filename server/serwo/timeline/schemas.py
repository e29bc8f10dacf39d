import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict

from serwo.core.fields import Money, Quantity
from serwo.core.pagination import PageQuery
from serwo.core.schemas import RESTRICTED, ApiModel
from serwo.invoices.models import InvoiceType
from serwo.messages.models import MessageChannel


class TimelineKind(StrEnum):
    ORDER = "order"
    SALE = "sale"
    DELIVERY = "delivery"
    DEVICE = "device"
    CONTRACT = "contract"
    NOTE = "note"
    MESSAGE = "message"


class TimelineQuery(PageQuery):
    model_config = ConfigDict(frozen=True)

    kind: TimelineKind | None = None


class TimelineEntry(ApiModel):
    """`id` is the id of the record that `kind` names. A field that the kind lacks is null."""

    kind: TimelineKind
    id: UUID
    date: datetime.date
    occurred_at: datetime.datetime
    title: str
    description: str | None
    status: str | None
    amount: Money | None = RESTRICTED
    invoice_type: InvoiceType | None
    channel: MessageChannel | None
    is_simulated: bool | None
    first_line_qty: Quantity | None
    line_count: int | None
    order_id: UUID | None
    author_name: str | None
