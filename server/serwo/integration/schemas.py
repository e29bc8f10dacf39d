from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, computed_field

from serwo.core.fields import Name
from serwo.core.schemas import ApiModel, CreateRequest
from serwo.integration.models import ArchiveStatus


class ApiKeyCreate(CreateRequest):
    name: Name


class ApiKeyResponse(ApiModel):
    id: UUID
    name: str
    last_characters: str
    last_synced_at: datetime | None
    revoked_at: datetime | None
    created_at: datetime


class CreatedApiKey(ApiKeyResponse):
    secret: str | None = Field(
        default=None, description="Returned once. Null when a create repeats an `id`."
    )


class ChangeQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=20_000)] | None = None
    limit: Annotated[int, Field(ge=1, le=1000)] = 200


class RecordChange(ApiModel):
    entity: str
    id: UUID
    is_deleted: bool
    data: dict[str, Any] | None = Field(description="The record's current state, unless deleted.")


class ChangePage(ApiModel):
    items: list[RecordChange]
    next_cursor: str
    has_more: bool


class WorkspaceArchiveCreate(CreateRequest):
    pass


class WorkspaceArchiveResponse(ApiModel):
    id: UUID
    status: ArchiveStatus
    file_name: str
    size_bytes: int | None
    missing_photo_count: int
    expires_at: datetime
    created_at: datetime

    @computed_field
    def file_url(self) -> str | None:
        return f"/workspace-archives/{self.id}/file" if self.status is ArchiveStatus.READY else None
