from datetime import datetime
from uuid import UUID

from serwo.core.fields import Name, OptionalCode, OptionalName, OptionalNip
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel


class SupplierFields(RequestModel):
    nip: OptionalNip = None
    address: OptionalName = None
    postal_code: OptionalCode = None
    city: OptionalCode = None


class SupplierCreate(SupplierFields, CreateRequest):
    name: Name


class SupplierUpdate(SupplierFields):
    name: Name = OMITTED
    is_archived: bool = OMITTED


class SupplierQuery(PageQuery):
    is_archived: bool = False


class SupplierResponse(ApiModel):
    id: UUID
    name: str
    nip: str | None
    address: str | None
    postal_code: str | None
    city: str | None
    is_archived: bool
    created_at: datetime
