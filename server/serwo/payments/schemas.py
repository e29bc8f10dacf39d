import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from serwo.core.fields import (
    DateInput,
    DecimalSchema,
    DecimalText,
    Money,
    Name,
    OptionalLongText,
    OptionalName,
    Percent,
    PercentInput,
    PositiveMoneyInput,
)
from serwo.core.money import VatRate
from serwo.core.pagination import Page, PageQuery
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel
from serwo.invoices.ksef.number import OptionalKsefNumber
from serwo.invoices.models import InvoiceType, PaymentMethod
from serwo.payments.ageing import AgeingBucket
from serwo.payments.models import KsefMarker, PaymentKind

SignedMoneyInput = Annotated[
    Decimal, Field(gt=-(10**10), lt=10**10, decimal_places=2), DecimalText, DecimalSchema
]


class PaymentCreate(CreateRequest):
    invoice_id: UUID | None = None
    payable_id: UUID | None = None
    kind: Literal[PaymentKind.PAYMENT, PaymentKind.REFUND] = PaymentKind.PAYMENT
    amount: PositiveMoneyInput
    method: PaymentMethod
    date: DateInput | None = Field(default=None, description="Defaults to today.")
    note: OptionalName = None


class PaymentNote(RequestModel):
    note: OptionalName = None


class PaymentQuery(PageQuery):
    invoice_id: UUID | None = None
    payable_id: UUID | None = None
    date_from: DateInput | None = None
    date_to: DateInput | None = None


class PaymentResponse(ApiModel):
    id: UUID
    invoice_id: UUID | None
    payable_id: UUID | None
    document_number: str
    party_name: str | None
    kind: PaymentKind
    amount: Money = Field(description="Negative on a refund and on the reversal of a payment.")
    method: PaymentMethod
    date: datetime.date
    note: str | None
    reverses_id: UUID | None
    is_reversed: bool
    user_name: str
    created_at: datetime.datetime


class PayableVatAmountInput(RequestModel):
    vat_rate: VatRate
    net: SignedMoneyInput
    vat: SignedMoneyInput


VatAmountsInput = Annotated[list[PayableVatAmountInput], Field(max_length=len(VatRate))]


class OptionalPayableFields(RequestModel):
    stock_document_id: UUID | None = None
    note: OptionalLongText = None
    received_date: DateInput | None = None
    requested_deduction_date: DateInput | None = None
    is_fixed_asset: bool = False
    ksef_number: OptionalKsefNumber = None
    ksef_marker: KsefMarker | None = None


class PayableCreate(OptionalPayableFields, CreateRequest):
    supplier_id: UUID
    doc_number: Name
    category: Name
    due_date: DateInput
    gross: SignedMoneyInput = Field(description="Negative on a supplier's decreasing correction.")
    issue_date: DateInput | None = Field(
        default=None,
        description="Required with vatAmounts. Defaults to the earlier of today and dueDate.",
    )
    vat_amounts: VatAmountsInput = Field(default_factory=list)
    deduction_pct: PercentInput | None = Field(
        default=None, description="Defaults to 100, or to 0 in a VAT-exempt company."
    )


class PayableUpdate(OptionalPayableFields):
    supplier_id: UUID = OMITTED
    doc_number: Name = OMITTED
    category: Name = OMITTED
    due_date: DateInput = OMITTED
    gross: SignedMoneyInput = OMITTED
    issue_date: DateInput = OMITTED
    vat_amounts: VatAmountsInput = OMITTED
    deduction_pct: PercentInput = OMITTED


class PayableStatus(StrEnum):
    UNPAID = "unpaid"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    TO_REFUND = "to_refund"


class PayableQuery(PageQuery):
    supplier_id: UUID | None = None
    stock_document_id: UUID | None = None
    category: OptionalName = None
    is_open: bool | None = Field(default=None, description="Whether the balance differs from 0.")
    is_overdue: bool | None = None
    date_from: DateInput | None = None
    date_to: DateInput | None = None


class PayableSummary(ApiModel):
    id: UUID
    supplier_id: UUID
    supplier_name: str
    stock_document_id: UUID | None
    doc_number: str
    category: str
    issue_date: datetime.date
    due_date: datetime.date
    gross: Money
    paid: Money
    balance: Money
    status: PayableStatus
    days_overdue: int


class PayableVatAmountResponse(ApiModel):
    vat_rate: VatRate
    net: Money
    vat: Money


class PayableResponse(PayableSummary):
    supplier_nip: str | None
    stock_document_number: str | None
    note: str | None
    received_date: datetime.date | None
    vat_amounts: list[PayableVatAmountResponse]
    deduction_pct: Percent
    deduction_date: datetime.date | None
    requested_deduction_date: datetime.date | None
    deductible_vat: Money
    is_fixed_asset: bool
    ksef_number: str | None
    ksef_marker: KsefMarker | None


class PayableCategories(ApiModel):
    categories: list[str]


class BalanceQuery(PageQuery):
    is_overdue: bool | None = None


class CustomerBalanceQuery(BalanceQuery):
    customer_id: UUID | None = None
    has_customer: bool | None = None


class SupplierBalanceQuery(BalanceQuery):
    supplier_id: UUID | None = None


class BucketTotal(ApiModel):
    bucket: AgeingBucket
    amount: Money


class BalanceAmounts(ApiModel):
    outstanding_total: Money = Field(description="The sum of the positive balances.")
    overdue_total: Money
    refund_total: Money = Field(description="The sum of the negative balances, without the sign.")
    document_count: int
    overdue_count: int


class BalanceTotals(BalanceAmounts):
    party_count: int
    overdue_party_count: int
    buckets: list[BucketTotal]


class PartyBalance(BalanceAmounts):
    is_overdue: bool
    days_overdue: int = Field(description="Of the oldest unpaid document; 0 if none is overdue.")
    earliest_due_date: datetime.date | None


class CustomerBalance(PartyBalance):
    customer_id: UUID | None = Field(description="Null for receipts that have no customer.")
    customer_name: str | None
    has_email: bool
    has_phone: bool


class SupplierBalance(PartyBalance):
    supplier_id: UUID
    supplier_name: str


class CustomerBalancePage(Page[CustomerBalance]):
    totals: BalanceTotals


class SupplierBalancePage(Page[SupplierBalance]):
    totals: BalanceTotals


class OpenDocumentQuery(PageQuery):
    bucket: AgeingBucket | None = None


class OpenInvoiceQuery(OpenDocumentQuery):
    customer_id: UUID | None = None
    has_customer: bool | None = None


class OpenPayableQuery(OpenDocumentQuery):
    supplier_id: UUID | None = None


class OpenDocument(ApiModel):
    id: UUID
    number: str
    party_name: str | None
    issue_date: datetime.date
    due_date: datetime.date
    gross: Money = Field(description="With the document's issued corrections.")
    paid: Money
    balance: Money
    days_overdue: int
    bucket: AgeingBucket


class OpenInvoice(OpenDocument):
    type: InvoiceType
