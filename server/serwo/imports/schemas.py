from enum import StrEnum

from fastapi import UploadFile
from pydantic import Field

from serwo.core.schemas import ApiModel, RequestModel


class ImportEntityType(StrEnum):
    CUSTOMERS = "customers"
    DEVICES = "devices"
    PRODUCTS = "products"


class ImportOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportRequest(RequestModel):
    file: UploadFile
    entity_type: ImportEntityType
    dry_run: bool = False


class ImportColumn(ApiModel):
    column_name: str
    field: str


class ImportProblem(ApiModel):
    row_number: int
    code: str
    column_name: str | None = Field(description="Null if no column of the file is the cause.")
    field: str | None
    value: str | None
    other_row_number: int | None = Field(description="The row that a `duplicate_row` repeats.")


class ImportChange(ApiModel):
    field: str
    old_value: str | None
    new_value: str | None


class ImportRowResult(ApiModel):
    row_number: int
    outcome: ImportOutcome
    label: str
    changes: list[ImportChange] = Field(description="Empty unless the outcome is `updated`.")


class ImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    refused_count: int
    warning_count: int
    opening_stock_count: int = Field(description="Products that receive opening stock.")
    sheet_name: str | None
    header_row_number: int
    recognized_columns: list[ImportColumn]
    ignored_columns: list[str]
    rows: list[ImportRowResult] = Field(description="The first 1,000 rows of each outcome.")
    errors: list[ImportProblem] = Field(description="Why the listed rows are refused.")
    warnings: list[ImportProblem] = Field(description="The first 1,000 cells that are skipped.")
