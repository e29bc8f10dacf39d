from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key
from serwo.core.search import create_search_column, create_search_index


class Device(TenantModel):
    __tablename__ = "devices"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "customer_id", "created_at", "id"),
        Index(None, "company_id", "next_service_date", "id"),
        create_search_index("devices"),
    )
    event_entity = "device"

    customer_id: Mapped[UUID]
    kind: Mapped[str]
    make: Mapped[str | None]
    model: Mapped[str | None]
    name: Mapped[str] = mapped_column(
        Computed("coalesce(make || ' ' || model, model, kind || ' ' || make, kind)", persisted=True)
    )
    serial: Mapped[str | None]
    # The last value of the first counter.
    counter: Mapped[int | None]
    warranty_end: Mapped[date | None]
    service_interval_months: Mapped[int | None]
    next_service_date: Mapped[date | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("kind", "make", "model", "serial")


class DeviceCounter(TenantModel):
    __tablename__ = "device_counters"
    __table_args__ = (
        create_tenant_foreign_key("device_id", "devices"),
        UniqueConstraint("device_id", "position"),
    )
    event_entity = "device"
    event_id_attribute = "device_id"

    device_id: Mapped[UUID]
    position: Mapped[int]
    name: Mapped[str]
    # Copied from the last reading.
    value: Mapped[int | None]
    read_at: Mapped[datetime | None]


class CounterReading(TenantModel):
    __tablename__ = "counter_readings"
    __table_args__ = (
        create_tenant_foreign_key("counter_id", "device_counters"),
        Index(None, "counter_id", "read_at", "created_at"),
    )

    counter_id: Mapped[UUID]
    value: Mapped[int]
    read_at: Mapped[datetime]
    is_counter_replaced: Mapped[bool] = mapped_column(default=False)
    # The value at which the replacement counter started, if it is known.
    initial_value: Mapped[int | None]
    # Null for a value from an import or from the main edition.
    author_name: Mapped[str | None]
