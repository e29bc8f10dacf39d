from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from serwo.core.fields import (
    BlankAsNone,
    DateInput,
    Money,
    MoneyInput,
    Name,
    OptionalCode,
    OptionalEmail,
    OptionalLongText,
    OptionalName,
    PositiveMoneyInput,
    QuantityInput,
    constrain_text,
)
from serwo.core.money import PriceMode, VatRate
from serwo.core.pagination import PageQuery
from serwo.core.priced_lines import MAX_LINE_COUNT, PricedLineInput, PricedLineResponse
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel
from serwo.invoices.models import InvoiceStatus, InvoiceType, PaymentMethod

InvoiceNotes = Annotated[Annotated[str, constrain_text(2000)] | None, BlankAsNone]


class InvoiceLineInput(PricedLineInput):
    product_id: UUID | None = None
    order_line_id: UUID | None = Field(
        None, description="Counts the line as invoiced on the order."
    )


InvoiceLineInputs = Annotated[list[InvoiceLineInput], Field(max_length=MAX_LINE_COUNT)]


class InvoiceFields(RequestModel):
    customer_id: UUID | None = None
    issue_date: DateInput | None = Field(None, description="Null selects the day of issue.")
    sale_date: DateInput | None = Field(
        None, description="Null selects the day the order was finished, or the issue date."
    )
    due_date: DateInput | None = Field(None, description="Null selects the payment term.")
    notes: InvoiceNotes = None


class InvoiceCreate(InvoiceFields, CreateRequest):
    type: InvoiceType
    order_id: UUID | None = None
    payment_method: PaymentMethod = PaymentMethod.TRANSFER
    price_mode: PriceMode | None = Field(None, description="Defaults to the order's, or to net.")
    lines: InvoiceLineInputs | None = None
    advance_gross: PositiveMoneyInput | None = None


class InvoiceUpdate(InvoiceFields):
    payment_method: PaymentMethod = OMITTED
    price_mode: PriceMode = OMITTED
    lines: InvoiceLineInputs = OMITTED
    advance_gross: PositiveMoneyInput = OMITTED


class InvoiceConversion(RequestModel):
    customer_id: UUID | None = Field(None, description="Required for a receipt with no customer.")


class CorrectionLineInput(PricedLineInput):
    """The new values of a line. Without `correctsLineId`, the line is added."""

    corrects_line_id: UUID | None = None
    product_id: UUID | None = None
    qty: QuantityInput


class BuyerCorrection(RequestModel):
    """Fields that are left out stay unchanged."""

    name: Name = OMITTED
    address: OptionalName = None
    postal_code: OptionalCode = None
    city: OptionalCode = None


class CorrectionFields(RequestModel):
    reason: Name
    lines: list[CorrectionLineInput] = Field([], max_length=MAX_LINE_COUNT)
    advance_gross: MoneyInput | None = Field(None, description="The new amount of an advance.")
    buyer: BuyerCorrection | None = None
    is_error_correction: bool = Field(
        False, description="The original was wrong, so an increase belongs to its period."
    )
    issue_date: DateInput | None = None
    notes: InvoiceNotes = None


class CorrectionCreate(CorrectionFields, CreateRequest):
    pass


class InvoiceEmailCreate(CreateRequest):
    recipient: OptionalEmail = Field(None, description="Defaults to the customer's address.")
    subject: OptionalName = None
    body: OptionalLongText = None


class PaymentStatus(StrEnum):
    UNPAID = "unpaid"
    OVERDUE = "overdue"
    PAID = "paid"
    TO_REFUND = "to_refund"


class InvoiceQuery(PageQuery):
    type: list[InvoiceType] = Field([], max_length=len(InvoiceType))
    status: list[InvoiceStatus] = Field([], max_length=len(InvoiceStatus))
    payment_status: PaymentStatus | None = None
    customer_id: UUID | None = None
    order_id: UUID | None = None
    date_from: DateInput | None = Field(None, description="The earliest issue date.")
    date_to: DateInput | None = Field(None, description="The latest issue date.")
    is_ksef_number_missing: bool = False


class InvoiceReference(ApiModel):
    id: UUID
    type: InvoiceType
    is_final: bool
    status: InvoiceStatus
    number: str | None
    issue_date: date
    total_gross: Money
    corrects_id: UUID | None
    proforma_id: UUID | None
    receipt_id: UUID | None


class InvoiceSummary(InvoiceReference):
    base_type: InvoiceType
    is_deducted: bool = Field(description="A final invoice has deducted this advance.")
    customer_id: UUID | None
    customer_name: str | None
    order_id: UUID | None
    sale_date: date
    due_date: date
    payment_method: PaymentMethod
    total_net: Money
    total_vat: Money
    paid: Money
    balance: Money
    balance_due_date: date = Field(description="The due date of the oldest unpaid amount.")
    is_overdue: bool
    ksef_number: str | None


class PartyResponse(ApiModel):
    name: str
    nip: str | None
    address: str | None
    postal_code: str | None
    city: str | None


class InvoiceLineResponse(PricedLineResponse):
    """On a correction, `qty` and the amounts are the differences between `after` and `before`."""

    id: UUID
    product_id: UUID | None
    order_line_id: UUID | None
    corrects_line_id: UUID | None
    gtu_code: str | None
    before: PricedLineResponse | None
    after: PricedLineResponse | None


class CurrentLineResponse(PricedLineResponse):
    id: UUID = Field(description="The `correctsLineId` with which to correct this line.")


class AmountsResponse(ApiModel):
    net: Money
    vat: Money
    gross: Money


class RateTotalResponse(AmountsResponse):
    vat_rate: VatRate


class InvoiceAdvanceResponse(AmountsResponse):
    advance: InvoiceReference


class InvoiceResponse(InvoiceSummary):
    issued_at: datetime | None
    customer_email: str | None
    order_number: str | None
    requested_issue_date: date | None
    requested_sale_date: date | None
    requested_due_date: date | None
    price_mode: PriceMode
    seller: PartyResponse
    buyer: PartyResponse | None
    bank_account: str | None
    vat_exemption_basis: str | None
    is_split_payment: bool
    notes: str | None
    lines: list[InvoiceLineResponse]
    rate_totals: list[RateTotalResponse]
    advances: list[InvoiceAdvanceResponse]

    correction_reason: str | None
    is_error_correction: bool
    gross_before_correction: Money | None
    previous_buyer: PartyResponse | None
    current_lines: list[CurrentLineResponse] = Field(
        description="The original's lines after all issued corrections."
    )
    current_buyer: PartyResponse | None
    current_gross: Money

    related_documents: list[InvoiceReference]
    ksef_shared_at: datetime | None
    is_tax_invoice: bool = Field(description="The document has an FA(3) file once it is issued.")
    is_receivable: bool = Field(description="The document accepts payments.")
    can_correct: bool
    can_convert: bool
    can_create_stock_issue: bool
    stock_document_id: UUID | None


class UninvoicedLineResponse(PricedLineResponse):
    product_id: UUID | None
    order_line_id: UUID


class OrderBillingResponse(ApiModel):
    order_id: UUID
    order_number: str
    customer_id: UUID
    customer_name: str
    price_mode: PriceMode
    finished_at: datetime | None
    lines: list[UninvoicedLineResponse]
    advances: list[InvoiceAdvanceResponse] = Field(description="Those not deducted yet.")
    available_gross: Money = Field(description="The gross of `lines` minus `advances`.")
