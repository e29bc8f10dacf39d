from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.core.fields import Code, CountInput, DateInput, InstantInput, OptionalCode
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel


class DeviceFields(RequestModel):
    make: OptionalCode = None
    model: OptionalCode = None
    serial: OptionalCode = None
    counter: CountInput | None = None
    warranty_end: DateInput | None = None
    service_interval_months: Annotated[int, Field(ge=1, le=120)] | None = None
    next_service_date: DateInput | None = Field(
        default=None, description="With an interval, defaults to one interval from today."
    )


class DeviceCreate(DeviceFields, CreateRequest):
    customer_id: UUID
    kind: Code


class DeviceUpdate(DeviceFields):
    kind: Code = OMITTED
    is_archived: bool = OMITTED


class DeviceQuery(PageQuery):
    customer_id: UUID | None = None
    is_archived: bool = False


class DeviceCounterResponse(ApiModel):
    id: UUID
    name: str
    value: int | None
    read_at: datetime | None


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
    counters: list[DeviceCounterResponse]
    warranty_end: date | None
    service_interval_months: int | None = None
    next_service_date: date | None = None
    is_archived: bool
    created_at: datetime


class DeviceKinds(ApiModel):
    kinds: list[str]


class DeviceCounterUpdate(RequestModel):
    name: Code


class CounterReadingCreate(CreateRequest):
    counter_id: UUID | None = Field(default=None, description="Overrides `counterName`.")
    counter_name: OptionalCode = Field(
        default=None, description="Null selects the first counter. A new name adds a counter."
    )
    value: CountInput
    is_counter_replaced: bool = False
    initial_value: CountInput | None = Field(
        default=None, description="The start of a replacement counter that did not start at 0."
    )
    read_at: InstantInput | None = Field(default=None, description="Defaults to the current time.")


class CounterReadingQuery(PageQuery):
    counter_id: UUID | None = None


class CounterReadingResponse(ApiModel):
    id: UUID
    device_id: UUID
    counter_id: UUID
    counter_name: str
    value: int
    read_at: datetime
    is_counter_replaced: bool
    initial_value: int | None
    author_name: str | None
