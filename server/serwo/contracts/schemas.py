from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.contracts.models import ContractStatus, VisitPeriod
from serwo.core.fields import CountInput, DateInput, Money, MoneyInput, Name
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel

MAX_DEVICE_COUNT = 500


class ContractFields(RequestModel):
    end: DateInput | None = None
    included_visits: CountInput | None = None
    visit_period: VisitPeriod = VisitPeriod.MONTH
    device_ids: Annotated[list[UUID], Field(default_factory=list, max_length=MAX_DEVICE_COUNT)]


class ContractCreate(ContractFields, CreateRequest):
    customer_id: UUID
    title: Name
    start: DateInput
    monthly_net: MoneyInput


class ContractUpdate(ContractFields):
    title: Name = OMITTED
    start: DateInput = OMITTED
    monthly_net: MoneyInput = OMITTED
    is_archived: bool = OMITTED


class ContractQuery(PageQuery):
    customer_id: UUID | None = None
    device_id: UUID | None = None
    is_active: bool | None = None
    is_archived: bool = False


class CoveredDevice(ApiModel):
    id: UUID
    name: str
    serial: str | None


class ContractResponse(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    title: str
    start: date
    end: date | None
    status: ContractStatus
    monthly_net: Money | None = RESTRICTED
    included_visits: int | None
    visit_period: VisitPeriod
    devices: list[CoveredDevice] = Field(default_factory=list)
    is_archived: bool
    created_at: datetime
