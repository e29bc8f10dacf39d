from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key


class InvoiceReminder(TenantModel):
    """An invoice that a reminder message covers."""

    __tablename__ = "invoice_reminders"
    __table_args__ = (
        create_tenant_foreign_key("message_id", "messages"),
        create_tenant_foreign_key("invoice_id", "invoices"),
        UniqueConstraint("message_id", "invoice_id"),
    )

    message_id: Mapped[UUID]
    invoice_id: Mapped[UUID] = mapped_column(index=True)
