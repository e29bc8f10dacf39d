import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serwo.core.models import (
    MoneyColumn,
    PercentColumn,
    SortedTextColumn,
    TenantModel,
    create_tenant_foreign_key,
)
from serwo.core.money import ZERO, VatRate
from serwo.core.search import create_search_column, create_search_index
from serwo.invoices.models import PaymentMethod


class KsefMarker(StrEnum):
    """What JPK_V7 states for a purchase that has no KSeF number."""

    OFF = "OFF"  # Issued during an announced KSeF failure.
    BFK = "BFK"  # An invoice issued outside KSeF.
    DI = "DI"  # Another document, or an offline invoice that has no number yet.


class Payable(TenantModel):
    """A supplier's document. Without `vat_amounts` it is a cost with no VAT deduction."""

    __tablename__ = "payables"
    __table_args__ = (
        create_tenant_foreign_key("supplier_id", "suppliers"),
        create_tenant_foreign_key("stock_document_id", "stock_documents"),
        UniqueConstraint("company_id", "stock_document_id"),
        UniqueConstraint("company_id", "ksef_number"),
        Index(None, "company_id", "issue_date", "created_at", "id"),
        Index(None, "company_id", "supplier_id", "issue_date"),
        Index(None, "company_id", "deduction_date"),
        Index(None, "company_id", "due_date", postgresql_where=text("balance <> 0")),
        create_search_index("payables"),
    )
    event_entity = "payable"

    supplier_id: Mapped[UUID]
    # The PZ that this document pays for. Its goods become a cost when they are issued.
    stock_document_id: Mapped[UUID | None]
    doc_number: Mapped[str]
    category: Mapped[SortedTextColumn]
    note: Mapped[str | None]
    issue_date: Mapped[datetime.date]
    received_date: Mapped[datetime.date | None]
    due_date: Mapped[datetime.date]
    gross: Mapped[MoneyColumn]
    paid: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    balance: Mapped[MoneyColumn] = mapped_column(Computed("gross - paid", persisted=True))

    # A day in the month whose JPK_V7 lists the document. Null if nothing is deducted.
    deduction_date: Mapped[datetime.date | None]
    # The date that the user chose for it. Null selects the day of receipt.
    requested_deduction_date: Mapped[datetime.date | None]
    deduction_pct: Mapped[PercentColumn]
    # Sums over `vat_amounts`: K_42 and K_43 of JPK_V7, or K_40 and K_41 for a fixed asset.
    deductible_net: Mapped[MoneyColumn]
    deductible_vat: Mapped[MoneyColumn]
    is_fixed_asset: Mapped[bool]
    # A payable with `vat_amounts` has exactly one of these two.
    ksef_number: Mapped[str | None]
    ksef_marker: Mapped[KsefMarker | None]
    search_text: Mapped[str] = create_search_column("doc_number", "category", "ksef_number")

    vat_amounts: Mapped[list["PayableVatAmount"]] = relationship(
        foreign_keys="PayableVatAmount.payable_id",
        order_by="PayableVatAmount.position",
        cascade="all, delete-orphan",
    )


class PayableVatAmount(TenantModel):
    """The net and VAT of one rate, as printed on the supplier's document."""

    __tablename__ = "payable_vat_amounts"
    __table_args__ = (create_tenant_foreign_key("payable_id", "payables"),)
    event_entity = "payable"
    event_id_attribute = "payable_id"

    payable_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    vat_rate: Mapped[VatRate]
    net: Mapped[MoneyColumn]
    vat: Mapped[MoneyColumn]
    deductible_net: Mapped[MoneyColumn]
    deductible_vat: Mapped[MoneyColumn]


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    REVERSAL = "reversal"


class Payment(TenantModel):
    """One entry of a document's ledger. The document's `paid` is the sum of its entries."""

    __tablename__ = "payments"
    __table_args__ = (
        create_tenant_foreign_key("invoice_id", "invoices"),
        create_tenant_foreign_key("payable_id", "payables"),
        create_tenant_foreign_key("reverses_id", "payments"),
        create_tenant_foreign_key("user_id", "users"),
        CheckConstraint("num_nonnulls(invoice_id, payable_id) = 1", name="one_document"),
        UniqueConstraint("company_id", "reverses_id"),
        Index(None, "company_id", "date", "created_at", "id"),
        Index(None, "company_id", "invoice_id"),
        Index(None, "company_id", "payable_id"),
    )
    event_entity = "payment"

    invoice_id: Mapped[UUID | None]
    payable_id: Mapped[UUID | None]
    kind: Mapped[PaymentKind]
    # Negative on a refund and on the reversal of a payment.
    amount: Mapped[MoneyColumn]
    method: Mapped[PaymentMethod]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    reverses_id: Mapped[UUID | None]
    is_reversed: Mapped[bool] = mapped_column(default=False)
    user_id: Mapped[UUID]
    user_name: Mapped[str]
