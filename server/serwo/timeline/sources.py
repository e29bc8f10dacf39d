"""The SELECT of each kind of timeline entry. All have the same columns, for a UNION ALL."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Integer,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.types import TypeEngine

from serwo.auth.models import Role
from serwo.contracts.models import Contract
from serwo.contracts.queries import build_status_column
from serwo.core.clock import build_business_date
from serwo.devices.models import Device
from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice, InvoiceLine
from serwo.messages.models import Message
from serwo.messages.service import match_readable_messages
from serwo.notes.models import Note
from serwo.orders.models import Order
from serwo.stock.models import (
    StockDocument,
    StockDocumentLine,
    StockDocumentStatus,
    StockDocumentType,
)
from serwo.timeline.schemas import TimelineKind

EntrySelect = Select[*tuple[Any, ...]]

CUSTOMER_ID = bindparam("customer_id", type_=Uuid())
DETAIL_COLUMN_TYPES: dict[str, type[TypeEngine[Any]]] = {
    "title": Text,
    "description": Text,
    "status": Text,
    "amount": Numeric,
    "invoice_type": Text,
    "channel": Text,
    "is_simulated": Boolean,
    "first_line_qty": Numeric,
    "line_count": Integer,
    "order_id": Uuid,
    "author_name": Text,
}


def select_entries(
    kind: TimelineKind,
    *,
    record_id: SQLColumnExpression[UUID],
    occurred_at: SQLColumnExpression[Any],
    date: SQLColumnExpression[Any] | None = None,
    **details: SQLColumnExpression[Any] | None,
) -> EntrySelect:
    """`date` defaults to the business date of `occurred_at`, and each of `details` to null."""
    if date is None:
        date = build_business_date(occurred_at)
    return select(
        literal(kind.value).label("kind"),
        record_id.label("id"),
        date.label("date"),
        occurred_at.label("occurred_at"),
        *(
            cast(details.get(name), column_type).label(name)
            for name, column_type in DETAIL_COLUMN_TYPES.items()
        ),
    )


def select_orders() -> EntrySelect:
    return select_entries(
        TimelineKind.ORDER,
        record_id=Order.id,
        occurred_at=Order.created_at,
        title=Order.number,
        description=Order.fault,
        status=Order.status,
    ).where(Order.customer_id == CUSTOMER_ID)


def select_sales() -> EntrySelect:
    line_count = select(func.count(InvoiceLine.id)).where(InvoiceLine.invoice_id == Invoice.id)
    return select_entries(
        TimelineKind.SALE,
        record_id=Invoice.id,
        occurred_at=Invoice.issued_at,
        date=Invoice.issue_date,
        title=Invoice.number,
        description=func.coalesce(Invoice.correction_reason, Invoice.first_line_name),
        status=Invoice.status,
        amount=Invoice.total_gross,
        invoice_type=Invoice.type,
        line_count=line_count.scalar_subquery(),
        order_id=Invoice.order_id,
    ).where(Invoice.customer_id == CUSTOMER_ID, match_issued())


def select_deliveries() -> EntrySelect:
    lines = select(StockDocumentLine).where(StockDocumentLine.document_id == StockDocument.id)
    first_line = lines.where(StockDocumentLine.position == 1).limit(1)
    return select_entries(
        TimelineKind.DELIVERY,
        record_id=StockDocument.id,
        occurred_at=StockDocument.posted_at,
        date=StockDocument.date,
        title=StockDocument.number,
        description=StockDocument.first_line_name,
        first_line_qty=first_line.with_only_columns(StockDocumentLine.qty).scalar_subquery(),
        line_count=lines.with_only_columns(func.count(StockDocumentLine.id)).scalar_subquery(),
        order_id=StockDocument.order_id,
    ).where(
        StockDocument.customer_id == CUSTOMER_ID,
        StockDocument.type == StockDocumentType.WZ,
        StockDocument.status == StockDocumentStatus.POSTED,
    )


def select_devices() -> EntrySelect:
    return select_entries(
        TimelineKind.DEVICE,
        record_id=Device.id,
        occurred_at=Device.created_at,
        title=Device.name,
        description=Device.serial,
    ).where(Device.customer_id == CUSTOMER_ID)


def select_contracts(role: Role) -> EntrySelect:
    return select_entries(
        TimelineKind.CONTRACT,
        record_id=Contract.id,
        occurred_at=Contract.created_at,
        title=Contract.title,
        status=build_status_column(),
        amount=None if role is Role.TECHNICIAN else Contract.monthly_net,
    ).where(Contract.customer_id == CUSTOMER_ID)


def select_notes() -> EntrySelect:
    return select_entries(
        TimelineKind.NOTE,
        record_id=Note.id,
        occurred_at=Note.created_at,
        title=Note.text,
        order_id=Note.order_id,
        author_name=Note.author_name,
    ).where(Note.customer_id == CUSTOMER_ID)


def select_messages(role: Role) -> EntrySelect:
    return select_entries(
        TimelineKind.MESSAGE,
        record_id=Message.id,
        occurred_at=Message.created_at,
        title=func.coalesce(Message.subject, Message.body),
        description=Message.recipient,
        status=Message.status,
        channel=Message.channel,
        is_simulated=Message.is_simulated,
        order_id=Message.order_id,
        author_name=Message.author_name,
    ).where(Message.customer_id == CUSTOMER_ID, match_readable_messages(role))


@cache
def build_sources(role: Role) -> dict[TimelineKind, EntrySelect]:
    """Return the SELECT of each kind that `role` may read."""
    sources = {
        TimelineKind.ORDER: select_orders(),
        TimelineKind.DELIVERY: select_deliveries(),
        TimelineKind.DEVICE: select_devices(),
        TimelineKind.CONTRACT: select_contracts(role),
        TimelineKind.NOTE: select_notes(),
        TimelineKind.MESSAGE: select_messages(role),
    }
    if role is not Role.TECHNICIAN:
        sources[TimelineKind.SALE] = select_sales()
    return sources
