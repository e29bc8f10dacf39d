from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field

from serwo.catalog.schemas import ProductCreate
from serwo.core.fields import Code
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel
from serwo.customers.schemas import CustomerCreate
from serwo.devices.schemas import DeviceCreate

MAX_BATCH_SIZE = 500


class UpsertItem(CreateRequest):
    """An `id` links `externalId` to a record that was created in the app."""

    external_id: Code
    is_archived: bool = False


class CustomerUpsert(UpsertItem, CustomerCreate):
    pass


class DeviceUpsert(UpsertItem, DeviceCreate):
    """Names its customer by either `customerId` or `customerExternalId`."""

    customer_id: UUID = OMITTED
    customer_external_id: Code = OMITTED


class ProductUpsert(UpsertItem, ProductCreate):
    pass


Item = TypeVar("Item", bound=UpsertItem)


class UpsertRequest(RequestModel, Generic[Item]):
    items: list[Item] = Field(max_length=MAX_BATCH_SIZE)


class UpsertWarning(ApiModel):
    """A field whose value was skipped. The rest of the item is stored."""

    field: str
    code: str


class UpsertResult(ApiModel):
    external_id: str
    id: UUID
    is_created: bool
    warnings: list[UpsertWarning]


class UpsertResponse(ApiModel):
    items: list[UpsertResult]
