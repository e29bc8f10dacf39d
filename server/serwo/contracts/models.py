from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import MoneyColumn, TenantModel, UnitPriceColumn, create_tenant_foreign_key
from serwo.core.money import VatRate
from serwo.core.search import create_search_column


class VisitPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


class ContractStatus(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    ENDED = "ended"
    ARCHIVED = "archived"


class Contract(TenantModel):
    __tablename__ = "contracts"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        Index(None, "company_id", "start", "id"),
        Index(None, "company_id", "customer_id", "start", "id"),
    )
    event_entity = "contract"

    customer_id: Mapped[UUID]
    title: Mapped[str]
    # The period includes both dates. A null `end` means an indefinite contract.
    start: Mapped[date]
    end: Mapped[date | None]
    monthly_net: Mapped[MoneyColumn]
    # Null selects the company's default rate.
    vat_rate: Mapped[VatRate | None]
    # The first day of the current fee, rate and counter prices. Null if there are no earlier ones.
    prices_from: Mapped[date | None]
    # The number of visits that the fee includes in each `visit_period`.
    included_visits: Mapped[int | None]
    visit_period: Mapped[VisitPeriod]
    is_archived: Mapped[bool] = mapped_column(default=False)
    archive_date: Mapped[date | None]
    search_text: Mapped[str] = create_search_column("title")


class ContractDevice(TenantModel):
    """A device that a contract covers."""

    __tablename__ = "contract_devices"
    __table_args__ = (
        create_tenant_foreign_key("contract_id", "contracts"),
        create_tenant_foreign_key("device_id", "devices"),
        UniqueConstraint("contract_id", "device_id"),
    )

    contract_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(index=True)


class ContractPastFee(TenantModel):
    """A replaced fee. It applies from the day after the previous one's `date_to`."""

    __tablename__ = "contract_past_fees"
    __table_args__ = (
        create_tenant_foreign_key("contract_id", "contracts"),
        UniqueConstraint("contract_id", "date_to"),
    )

    contract_id: Mapped[UUID]
    date_to: Mapped[date]
    monthly_net: Mapped[MoneyColumn]
    vat_rate: Mapped[VatRate | None]


class ContractCounterPrice(TenantModel):
    __tablename__ = "contract_counter_prices"
    __table_args__ = (
        create_tenant_foreign_key("contract_id", "contracts"),
        create_tenant_foreign_key("counter_id", "device_counters"),
        Index(None, "contract_id", "counter_id"),
    )

    contract_id: Mapped[UUID]
    counter_id: Mapped[UUID] = mapped_column(index=True)
    # The usage that the fee includes in each month.
    included_units: Mapped[int]
    unit_net: Mapped[UnitPriceColumn]
    # Null stands for the contract's own start or end. A current price has no `date_to`.
    date_from: Mapped[date | None]
    date_to: Mapped[date | None]
