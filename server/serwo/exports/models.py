from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import MoneyColumn, TenantModel, create_tenant_foreign_key


class ExportFormat(StrEnum):
    JPK_FA = "JPK_FA"
    JPK_V7 = "JPK_V7"
    JPK_MAG = "JPK_MAG"
    KSEF_ZIP = "ksef_zip"
    CSV_GENERIC = "csv_generic"
    INSERT_EPP = "insert_epp"
    COMARCH_OPTIMA = "comarch_optima"
    SYMFONIA = "symfonia"


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class ExportJob(TenantModel):
    __tablename__ = "export_jobs"
    __table_args__ = (
        create_tenant_foreign_key("warehouse_id", "warehouses"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
    )
    event_entity = "exportJob"

    format: Mapped[ExportFormat]
    period_from: Mapped[date]
    period_to: Mapped[date]
    warehouse_id: Mapped[UUID | None]
    # A serialized `ExportOptions`.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    finished_at: Mapped[datetime | None]
    # The serialized `Refusal` of a failed job.
    error: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

    # The rest is set on a ready job. `ExportSummary` describes the counts.
    file_name: Mapped[str | None]
    file_size: Mapped[int | None] = mapped_column(BigInteger)
    document_count: Mapped[int | None]
    omitted_count: Mapped[int | None]
    missing_ksef_number_count: Mapped[int | None]
    vat_surplus: Mapped[MoneyColumn | None]
