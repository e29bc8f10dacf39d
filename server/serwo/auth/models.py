from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import (
    PercentColumn,
    SortedTextColumn,
    TenantModel,
    create_tenant_foreign_key,
)
from serwo.core.money import ZERO


class Role(StrEnum):
    OWNER = "owner"
    OFFICE = "office"
    TECHNICIAN = "technician"


class User(TenantModel):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("company_id", "email"),)
    event_entity = "user"

    email: Mapped[str]
    name: Mapped[SortedTextColumn]
    role: Mapped[Role]
    commission_pct: Mapped[PercentColumn] = mapped_column(default=ZERO)
    # The first day of the month in which the rate last changed, and the rate before that month.
    commission_start_date: Mapped[date | None]
    previous_commission_pct: Mapped[PercentColumn | None]
    active: Mapped[bool] = mapped_column(default=True)
    is_invited: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]


class RefreshToken(TenantModel):
    __tablename__ = "refresh_tokens"
    __table_args__ = (
        create_tenant_foreign_key("user_id", "users"),
        Index(None, "company_id", "user_id"),
    )

    user_id: Mapped[UUID]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
