from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema

from serwo.catalog.models import ProductKind
from serwo.contracts.models import VisitPeriod
from serwo.core.fields import (
    Code,
    DateInput,
    InstantInput,
    LongText,
    Money,
    MoneyInput,
    Name,
    OptionalLongText,
    OptionalName,
    PositiveQuantityInput,
    Quantity,
    UnitPriceInput,
)
from serwo.core.money import ZERO, PriceMode, VatRate
from serwo.core.pagination import PageQuery
from serwo.core.priced_lines import MAX_LINE_COUNT, PricedLineInput, PricedLineResponse
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel
from serwo.orders.checklist_schemas import ChecklistAnswerResponse
from serwo.orders.estimate_schemas import EstimateResponse
from serwo.orders.models import (
    EstimateStatus,
    OrderCoverage,
    OrderLocation,
    OrderPriority,
    PhotoStage,
)
from serwo.orders.transitions import OrderStatus
from serwo.stock.schemas import Shortage

DurationMinutes = Annotated[int, Field(ge=5, le=24 * 60)]
SignaturePath = Annotated[
    str,
    StringConstraints(
        max_length=100_000, pattern=r"^(M[0-9]{1,3} [0-9]{1,3}(L[0-9]{1,3} [0-9]{1,3})*)+$"
    ),
]


class OrderLineCreate(PricedLineInput, CreateRequest):
    kind: ProductKind
    product_id: UUID | None = None


class OrderLineUpdate(RequestModel):
    name: Name = OMITTED
    unit: Code = OMITTED
    qty: PositiveQuantityInput = OMITTED
    unit_net: UnitPriceInput = OMITTED
    unit_gross: UnitPriceInput = OMITTED
    vat_rate: VatRate = OMITTED


class OrderFields(RequestModel):
    device_id: UUID | None = None
    technician_id: UUID | None = None
    priority: OrderPriority = OrderPriority.NORMAL
    due_date: DateInput | None = None
    scheduled_at: InstantInput | None = None
    duration_minutes: DurationMinutes = 60
    site_address: OptionalName = None
    work_performed: OptionalLongText = None
    price_mode: PriceMode = PriceMode.NET
    accessories: OptionalLongText = None
    device_condition: OptionalLongText = None
    cost_limit_gross: MoneyInput | None = None
    is_inspection: bool = Field(
        default=False, description="The handover sets the device's next service date."
    )
    coverage: OrderCoverage = OrderCoverage.PAID
    contract_id: UUID | None = Field(default=None, description="Required for contract coverage.")


class OrderCreate(OrderFields, CreateRequest):
    customer_id: UUID
    location: OrderLocation
    fault: LongText
    lines: list[OrderLineCreate] = Field(default_factory=list, max_length=MAX_LINE_COUNT)


class OrderUpdate(OrderFields):
    location: OrderLocation = OMITTED
    fault: LongText = OMITTED


class OrderStatusRequest(RequestModel):
    status: OrderStatus
    from_status: OrderStatus | None = None
    reason: OptionalName = None


class OrderSignatureCreate(CreateRequest):
    signer_name: Name
    note: OptionalLongText = None
    path: SignaturePath | None = Field(
        default=None, description="SVG path data in a 600 x 300 view box; null when typed."
    )
    total_gross: MoneyInput | None = Field(
        default=None, description="The total that the signer saw. Defaults to the current total."
    )


class OrderSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    DUE_DATE = "due_date"
    SCHEDULED_AT = "scheduled_at"


class OrderQuery(PageQuery):
    status: list[OrderStatus] = Field(default_factory=list, max_length=len(OrderStatus))
    technician_id: UUID | None = None
    customer_id: UUID | None = None
    device_id: UUID | None = None
    contract_id: UUID | None = None
    location: OrderLocation | None = None
    date_from: DateInput | None = Field(
        default=None,
        description="Matches the visit or due date, or the creation date if neither is set.",
    )
    date_to: DateInput | None = None
    scheduled_from: DateInput | None = Field(default=None, description="The earliest visit date.")
    scheduled_to: DateInput | None = Field(default=None, description="The latest visit date.")
    is_scheduled: bool | None = None
    is_inspection: bool | None = None
    is_today: bool = Field(default=False, description="Only the dashboard's orders of today.")
    is_uninvoiced: bool = Field(default=False, description="Only finished, unbilled work.")
    # Written inline, because `QueryParser` adds no component to the OpenAPI file.
    sort: Annotated[OrderSort, WithJsonSchema({"type": "string", "enum": [*OrderSort]})] = (
        OrderSort.NEWEST
    )


class OrderSummary(ApiModel):
    id: UUID
    number: str
    status: OrderStatus
    location: OrderLocation
    priority: OrderPriority
    fault: str
    customer_id: UUID
    customer_name: str
    device_id: UUID | None
    device_name: str | None
    device_serial: str | None
    technician_id: UUID | None
    technician_name: str | None
    due_date: date | None
    scheduled_at: datetime | None
    duration_minutes: int
    created_at: datetime
    finished_at: datetime | None
    closed_at: datetime | None
    visit_address: str | None = Field(
        default=None, description="On site only: `siteAddress`, or else the customer's address."
    )
    coverage: OrderCoverage = OrderCoverage.PAID
    contract_id: UUID | None = None
    is_inspection: bool = False
    estimate_status: EstimateStatus | None = None


class OrderLineResponse(PricedLineResponse):
    id: UUID
    order_id: UUID
    kind: ProductKind
    product_id: UUID | None
    invoiced_qty: Quantity
    issued_qty: Quantity = ZERO


class OrderStatusChangeResponse(ApiModel):
    id: UUID
    status: OrderStatus
    reason: str | None
    user_name: str
    occurred_at: datetime


class OrderPhotoResponse(ApiModel):
    id: UUID
    stage: PhotoStage
    created_at: datetime


class OrderSignatureResponse(ApiModel):
    id: UUID
    signer_name: str
    note: str | None
    path: str | None
    total_gross: Money
    signed_at: datetime
    is_outdated: bool


class PendingStockIssue(ApiModel):
    """An order's draft WZ. With no `shortItems` left, it can be posted."""

    document_id: UUID
    order_id: UUID
    order_number: str
    customer_name: str
    warehouse_id: UUID
    warehouse_name: str
    short_items: list[Shortage]


class ContractVisit(ApiModel):
    """`visitNumber` can exceed `includedVisits`. A cancelled order has none."""

    contract_id: UUID
    contract_title: str
    visit_number: int | None
    included_visits: int | None
    visit_period: VisitPeriod


class OrderResponse(OrderSummary):
    can_edit: bool
    site_address: str | None
    work_performed: str | None
    price_mode: PriceMode
    accessories: str | None = None
    device_condition: str | None = None
    cost_limit_gross: Money | None = None
    is_returned_unrepaired: bool = False
    contract_visit: ContractVisit | None = None
    estimate: EstimateResponse | None = None
    checklist_answers: list[ChecklistAnswerResponse] = Field(default_factory=list)
    lines: list[OrderLineResponse]
    status_history: list[OrderStatusChangeResponse]
    photos: list[OrderPhotoResponse]
    signature: OrderSignatureResponse | None
    pending_stock_issue: PendingStockIssue | None = None
    total_net: Money
    total_vat: Money
    total_gross: Money


class StatusLinkResponse(ApiModel):
    url: str
    expires_at: datetime | None = Field(description="Null while the order is open.")
