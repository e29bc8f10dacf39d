from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.contracts.models import ContractStatus, VisitPeriod
from serwo.core.fields import (
    CountInput,
    DateInput,
    Money,
    MoneyInput,
    Name,
    OptionalCode,
    UnitPrice,
    UnitPriceInput,
)
from serwo.core.money import VatRate
from serwo.core.pagination import PageQuery
from serwo.core.priced_lines import MAX_LINE_COUNT
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel

MAX_DEVICE_COUNT = 500
# The invoice has one line for the fee and one for each counter.
MAX_PRICE_COUNT = MAX_LINE_COUNT - 1


class CounterPriceInput(RequestModel):
    device_id: UUID
    counter_name: OptionalCode = Field(
        default=None, description="Null selects the first counter. A new name adds a counter."
    )
    included_units: CountInput = Field(default=0, description="Included in each month's fee.")
    unit_net: UnitPriceInput


class ContractFields(RequestModel):
    end: DateInput | None = None
    included_visits: CountInput | None = None
    visit_period: VisitPeriod = VisitPeriod.MONTH
    device_ids: Annotated[list[UUID], Field(default_factory=list, max_length=MAX_DEVICE_COUNT)]
    vat_rate: VatRate | None = Field(default=None, description="Null selects the company's rate.")
    counter_prices: list[CounterPriceInput] = Field(
        default_factory=list, max_length=MAX_PRICE_COUNT
    )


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
    prices_from: DateInput | None = Field(
        default=None,
        description=(
            "The first day of the month from which the prices that the request changes apply. "
            "Null applies them to every unbilled month. If omitted, a change applies from the "
            "current month, or from the stored `pricesFrom` if that is later. "
            "Sent without prices, it makes all current prices apply from that month."
        ),
    )


class ContractQuery(PageQuery):
    customer_id: UUID | None = None
    device_id: UUID | None = None
    is_active: bool | None = None
    is_archived: bool = False


class CoveredDevice(ApiModel):
    id: UUID
    name: str
    serial: str | None


class CounterPriceResponse(ApiModel):
    contract_id: UUID
    counter_id: UUID
    counter_name: str
    device_id: UUID
    device_name: str
    device_serial: str | None
    included_units: int
    unit_net: UnitPrice


class DatedCounterPrice(CounterPriceResponse):
    """A price with the days of its contract on which it applies."""

    contract_title: str
    date_from: date
    date_to: date


class ContractResponse(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    title: str
    start: date
    end: date | None
    status: ContractStatus
    monthly_net: Money | None = RESTRICTED
    counter_prices: list[CounterPriceResponse] | None = RESTRICTED
    vat_rate: VatRate | None = None
    prices_from: date | None = None
    included_visits: int | None
    visit_period: VisitPeriod
    devices: list[CoveredDevice] = Field(default_factory=list)
    is_archived: bool
    created_at: datetime
