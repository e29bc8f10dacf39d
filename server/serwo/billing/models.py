"""What has been billed. Deleting a draft invoice cascades to these rows and frees its month."""

from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key


class BilledMonth(TenantModel):
    __tablename__ = "billed_months"
    __table_args__ = (
        create_tenant_foreign_key("contract_id", "contracts"),
        create_tenant_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),
        Index(None, "contract_id", "date_from", unique=True, postgresql_where=text("has_fee")),
        Index(None, "company_id", "month_start"),
    )

    contract_id: Mapped[UUID]
    month_start: Mapped[date]
    # The days whose fee the invoice holds. They can start in the previous month.
    date_from: Mapped[date]
    date_to: Mapped[date]
    # False on an invoice for usage that was read after the counter's last invoice.
    has_fee: Mapped[bool] = mapped_column(default=True)
    invoice_id: Mapped[UUID] = mapped_column(unique=True)


class BilledUsage(TenantModel):
    """The usage of one counter that one invoice accounts for, included units too."""

    __tablename__ = "billed_usages"
    __table_args__ = (
        create_tenant_foreign_key("counter_id", "device_counters"),
        create_tenant_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    counter_id: Mapped[UUID] = mapped_column(index=True)
    # The period includes the directly preceding months that lacked a reading.
    date_from: Mapped[date]
    date_to: Mapped[date]
    # Readings before this date precede the contract.
    opening_date: Mapped[date]
    # Null if the invoice leaves the usage to a later one.
    unit_count: Mapped[int | None] = mapped_column(BigInteger)
