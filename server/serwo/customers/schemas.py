from datetime import datetime
from uuid import UUID

from serwo.core.fields import (
    Name,
    OptionalCode,
    OptionalEmail,
    OptionalName,
    OptionalNip,
    OptionalPhone,
)
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel


class CustomerFields(RequestModel):
    nip: OptionalNip = None
    email: OptionalEmail = None
    phone: OptionalPhone = None
    address: OptionalName = None
    postal_code: OptionalCode = None
    city: OptionalCode = None


class CustomerCreate(CustomerFields, CreateRequest):
    name: Name


class CustomerUpdate(CustomerFields):
    name: Name = OMITTED
    is_archived: bool = OMITTED


class CustomerQuery(PageQuery):
    is_archived: bool = False


class CustomerResponse(ApiModel):
    id: UUID
    name: str
    nip: str | None
    email: str | None
    phone: str | None
    address: str | None
    postal_code: str | None
    city: str | None
    is_archived: bool
    created_at: datetime
