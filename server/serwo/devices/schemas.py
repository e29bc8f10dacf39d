from datetime import date, datetime
from uuid import UUID

from serwo.core.fields import Code, CountInput, DateInput, OptionalCode
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel


class DeviceFields(RequestModel):
    make: OptionalCode = None
    model: OptionalCode = None
    serial: OptionalCode = None
    counter: CountInput | None = None
    warranty_end: DateInput | None = None


class DeviceCreate(DeviceFields, CreateRequest):
    customer_id: UUID
    kind: Code


class DeviceUpdate(DeviceFields):
    kind: Code = OMITTED
    is_archived: bool = OMITTED


class DeviceQuery(PageQuery):
    customer_id: UUID | None = None
    is_archived: bool = False


class DeviceResponse(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    name: str
    kind: str
    make: str | None
    model: str | None
    serial: str | None
    counter: int | None
    warranty_end: date | None
    is_archived: bool
    created_at: datetime


class DeviceKinds(ApiModel):
    kinds: list[str]
