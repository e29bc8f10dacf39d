from datetime import date
from uuid import UUID

from sqlalchemy import Computed, Index
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key
from serwo.core.search import create_search_column, create_search_index


class Device(TenantModel):
    __tablename__ = "devices"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "customer_id", "created_at", "id"),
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
    counter: Mapped[int | None]
    warranty_end: Mapped[date | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("kind", "make", "model", "serial")
