import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.core.fields import (
    DateInput,
    Money,
    OptionalLongText,
    OptionalName,
    Quantity,
    QuantityInput,
    UnitPrice,
    UnitPriceInput,
)
from serwo.core.money import VatRate
from serwo.core.pagination import PageQuery
from serwo.core.priced_lines import MAX_LINE_COUNT
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel
from serwo.stock.models import StockDocumentStatus, StockDocumentType


class ProductQuantityInput(RequestModel):
    product_id: UUID
    qty: QuantityInput


class StockLineInput(ProductQuantityInput):
    unit_cost: UnitPriceInput | None = Field(
        default=None, description="Read on a PZ only. Defaults to the product's average cost."
    )
    book_qty: QuantityInput | None = Field(
        default=None,
        description="Read on an INW only: the stock level at the time of the count. Defaults to "
        "the level when the product was first saved in the draft.",
    )


StockLinesInput = Annotated[list[StockLineInput], Field(max_length=MAX_LINE_COUNT)]


class StockDocumentFields(RequestModel):
    target_warehouse_id: UUID | None = None
    supplier_id: UUID | None = None
    customer_id: UUID | None = None
    reference_number: OptionalName = None
    note: OptionalLongText = None


class StockDocumentCreate(StockDocumentFields, CreateRequest):
    type: StockDocumentType
    warehouse_id: UUID
    lines: StockLinesInput


class StockDocumentUpdate(StockDocumentFields):
    warehouse_id: UUID = OMITTED
    lines: StockLinesInput = OMITTED


class StockPostingRequest(RequestModel):
    confirmed_levels: list[ProductQuantityInput] = Field(
        default_factory=list,
        max_length=MAX_LINE_COUNT,
        description="The `currentQty` of each item of a `stock_changed_since_count` refusal.",
    )


class StockDocumentQuery(PageQuery):
    type: StockDocumentType | None = None
    status: StockDocumentStatus | None = None
    warehouse_id: UUID | None = Field(default=None, description="The source or the target.")
    supplier_id: UUID | None = None
    customer_id: UUID | None = None
    order_id: UUID | None = None
    date_from: DateInput | None = None
    date_to: DateInput | None = None


class StockDocumentSummary(ApiModel):
    id: UUID
    type: StockDocumentType
    status: StockDocumentStatus
    number: str | None
    date: datetime.date
    warehouse_id: UUID
    warehouse_name: str
    target_warehouse_id: UUID | None
    target_warehouse_name: str | None
    supplier_id: UUID | None
    supplier_name: str | None
    customer_id: UUID | None
    customer_name: str | None
    order_id: UUID | None
    invoice_id: UUID | None
    reference_number: str | None
    note: str | None
    line_count: int
    total_value: Money | None = RESTRICTED
    created_at: datetime.datetime
    posted_at: datetime.datetime | None


class StockLineResponse(ApiModel):
    """On an INW, `qty` is the count and `value` is the value of `differenceQty`."""

    id: UUID
    product_id: UUID
    sku: str
    name: str
    unit: str
    vat_rate: VatRate
    qty: Quantity
    book_qty: Quantity | None
    difference_qty: Quantity | None
    available_qty: Quantity = Field(description="The current level in the document's warehouse.")
    unit_cost: UnitPrice | None = RESTRICTED
    value: Money | None = RESTRICTED


class StockDocumentResponse(StockDocumentSummary):
    lines: list[StockLineResponse]


class StaleCount(ApiModel):
    product_id: UUID
    name: str
    unit: str
    counted_qty: Quantity
    book_qty: Quantity | None
    current_qty: Quantity
