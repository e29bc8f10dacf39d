from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Index, Table, Text, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import Base, TenantModel


class ApiKey(TenantModel):
    __tablename__ = "api_keys"
    event_entity = "apiKey"

    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    last_characters: Mapped[str]
    last_synced_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]


class ExternalId(TenantModel):
    """Links the main edition's id to a row of the table `entity`."""

    __tablename__ = "external_ids"
    __table_args__ = (
        UniqueConstraint("company_id", "entity", "external_id"),
        UniqueConstraint("company_id", "entity", "record_id"),
    )

    entity: Mapped[str]
    external_id: Mapped[str]
    record_id: Mapped[UUID]


class ArchiveStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class WorkspaceArchive(TenantModel):
    __tablename__ = "workspace_archives"
    event_entity = "workspaceArchive"

    status: Mapped[ArchiveStatus] = mapped_column(default=ArchiveStatus.PENDING)
    file_name: Mapped[str]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    missing_photo_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


# The last transaction that inserted, updated or deleted each business record. Triggers write it.
# A foreign key would slow every write, so the trigger on `companies` deletes a company's rows.
record_changes = Table(
    "record_changes",
    Base.metadata,
    Column("company_id", Uuid, primary_key=True),
    Column("record_id", Uuid, primary_key=True),
    Column("table_name", Text(collation="C"), primary_key=True),
    Column("transaction_id", BigInteger, nullable=False),
    Index("ix_record_changes_feed", "company_id", "transaction_id", "table_name", "record_id"),
)
