from datetime import datetime
from uuid import UUID

from serwo.core.fields import LongText
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel


class NoteCreate(CreateRequest):
    customer_id: UUID
    order_id: UUID | None = None
    text: LongText


class NoteUpdate(RequestModel):
    text: LongText = OMITTED


class NoteQuery(PageQuery):
    customer_id: UUID | None = None
    order_id: UUID | None = None


class NoteResponse(ApiModel):
    id: UUID
    customer_id: UUID
    order_id: UUID | None
    text: str
    author_id: UUID
    author_name: str
    created_at: datetime
