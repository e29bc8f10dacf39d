from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from serwo.core.error_handlers import Refusal
from serwo.core.fields import (
    BlankAsNone,
    DateInput,
    DecimalSchema,
    DecimalText,
    Money,
    OptionalCode,
)
from serwo.core.pagination import PageQuery
from serwo.core.schemas import ApiModel, CreateRequest, RequestModel
from serwo.exports.models import ExportFormat, ExportStatus

WholeZlotyInput = Annotated[
    Decimal, Field(ge=0, lt=10**10, decimal_places=0), DecimalText, DecimalSchema
]


class InvoiceScope(StrEnum):
    ALL = "all"
    WITHOUT_KSEF_NUMBER = "without_ksef_number"


class ExportOptions(RequestModel):
    """A format ignores the options of the other formats."""

    invoice_scope: InvoiceScope = Field(InvoiceScope.ALL, description="JPK_FA and ksef_zip.")
    is_replacement: bool = Field(False, description="JPK_V7: the file replaces an earlier filing.")
    carried_forward_vat: Annotated[WholeZlotyInput | None, BlankAsNone] = Field(
        None, description="JPK_V7: the surplus of the previous declaration (P_39), in whole złoty."
    )
    target_database_id: OptionalCode = Field(None, description="comarch_optima: BAZA_DOC_ID.")
    receivables_account: OptionalCode = Field(None, description="symfonia.")
    revenue_account: OptionalCode = Field(None, description="symfonia.")
    output_vat_account: OptionalCode = Field(None, description="symfonia.")
    payables_account: OptionalCode = Field(None, description="symfonia.")
    cost_account: OptionalCode = Field(None, description="symfonia.")
    input_vat_account: OptionalCode = Field(None, description="symfonia.")


class ExportCreate(CreateRequest):
    format: ExportFormat
    period_from: DateInput
    period_to: DateInput
    warehouse_id: UUID | None = Field(None, description="JPK_MAG. By default the main warehouse.")
    options: ExportOptions = Field(default_factory=ExportOptions)


class ExportQuery(PageQuery):
    format: ExportFormat | None = None


class ExportResponse(ApiModel):
    id: UUID
    format: ExportFormat
    period_from: date
    period_to: date
    warehouse_id: UUID | None
    warehouse_name: str | None
    options: ExportOptions
    status: ExportStatus
    created_at: datetime
    finished_at: datetime | None
    error: Refusal | None
    file_name: str | None
    file_size: int | None
    document_count: int | None
    omitted_count: int | None = Field(
        description="Invoices of the period that the file leaves out."
    )
    missing_ksef_number_count: int | None = Field(description="JPK_V7: invoices marked DI.")
    vat_surplus: Money | None = Field(description="JPK_V7: P_62, the next declaration's P_39.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def file_url(self) -> str | None:
        return f"/exports/{self.id}/file" if self.status is ExportStatus.READY else None
