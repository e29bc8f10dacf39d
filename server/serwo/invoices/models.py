"""Sales documents.

`rate_totals` are the amounts of a document: its totals, reports and registers sum them.
`lines` add up to the same amounts, except where this table says otherwise.

| Document                    | lines                      | rate_totals                  |
|-----------------------------|----------------------------|------------------------------|
| invoice, receipt, pro forma | what is sold               | the sum of the lines         |
| advance                     | the order, for information | the amount received          |
| final invoice               | the order, in full         | the lines minus the advances |
| correction                  | the changed lines only     | after minus before           |
| correction of an advance    | none                       | after minus before           |
"""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serwo.core.models import (
    MoneyColumn,
    QuantityColumn,
    TenantModel,
    UnitPriceColumn,
    create_tenant_foreign_key,
)
from serwo.core.money import ZERO, Amounts, PriceMode, VatRate
from serwo.core.priced_lines import PricedLine
from serwo.core.search import create_search_column, create_search_index
from serwo.customers.models import Customer
from serwo.invoices.values import LineValues, Party


class InvoiceType(StrEnum):
    INVOICE = "invoice"
    CORRECTION = "correction"
    ADVANCE = "advance"
    PROFORMA = "proforma"
    RECEIPT = "receipt"


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    CARD = "card"


# Documents with one of these base types are invoices under the VAT Act.
TAX_INVOICE_TYPES = (InvoiceType.INVOICE, InvoiceType.ADVANCE)


def create_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    return Index(
        f"ix_invoices_{name}", "company_id", *columns, unique=unique, postgresql_where=text(where)
    )


def create_reference_index(column: str, *, unique: bool = False) -> Index:
    return create_partial_index(column, column, where=f"{column} IS NOT NULL", unique=unique)


class Invoice(TenantModel):
    __tablename__ = "invoices"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("corrects_id", "invoices"),
        create_tenant_foreign_key("proforma_id", "invoices"),
        create_tenant_foreign_key("receipt_id", "invoices"),
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "issue_date", "created_at", "id"),
        Index(None, "company_id", "type", "issue_date"),
        Index(None, "company_id", "customer_id", "issue_date"),
        Index(None, "company_id", "sale_date"),
        create_reference_index("order_id"),
        create_reference_index("corrects_id"),
        create_reference_index("proforma_id", unique=True),
        create_reference_index("receipt_id", unique=True),
        create_reference_index("ksef_number", unique=True),
        create_partial_index(
            "open_balance", "customer_id", "balance_due_date", where="balance <> 0"
        ),
        create_partial_index(
            "open_due_date", "balance_due_date", "created_at", "id", "balance", where="balance <> 0"
        ),
        create_partial_index("draft", "issue_date", where="status = 'draft'"),
        create_search_index("invoices"),
        # A search of payments looks up thousands of invoices. This is faster than the primary key.
        Index(None, "id", postgresql_using="hash"),
    )
    event_entity = "invoice"

    type: Mapped[InvoiceType]
    # On a correction, the type of the original. On any other document, the same as `type`.
    base_type: Mapped[InvoiceType]
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.DRAFT)
    # Both are null on a draft.
    number: Mapped[str | None]
    issued_at: Mapped[datetime | None]
    # Null only on a receipt and its corrections.
    customer_id: Mapped[UUID | None]
    order_id: Mapped[UUID | None]
    # The pro forma that this invoice was converted from.
    proforma_id: Mapped[UUID | None]
    # Set on an invoice to a receipt (FP). The receipt remains the sale and holds the balance.
    # A correction of such an invoice is an ordinary correction, and this is null on it.
    receipt_id: Mapped[UUID | None]
    # True on an invoice that deducts `advances`, and on its corrections.
    is_final: Mapped[bool] = mapped_column(default=False)
    # True on an advance once an issued final invoice has deducted it.
    is_deducted: Mapped[bool] = mapped_column(default=False)

    issue_date: Mapped[date]
    # The date that assigns the document to a period, in reports and in the VAT register: the day
    # of the sale, the day an advance was received, or the day a correction takes effect.
    # The sale date that a correction prints is `original.sale_date`.
    sale_date: Mapped[date]
    due_date: Mapped[date]
    # The dates that the user chose. Null selects the default, which follows the day of issue.
    requested_issue_date: Mapped[date | None]
    requested_sale_date: Mapped[date | None]
    requested_due_date: Mapped[date | None]

    payment_method: Mapped[PaymentMethod]
    price_mode: Mapped[PriceMode]
    total_net: Mapped[MoneyColumn]
    total_vat: Mapped[MoneyColumn]
    total_gross: Mapped[MoneyColumn]
    # balance = total_gross + issued corrections - paid. A negative balance is to be refunded.
    # Both stay 0 unless `is_receivable`. Only `serwo.invoices.balances` writes them.
    paid: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    balance: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # `due_date`, or a correction's due date when only increases by corrections are unpaid.
    balance_due_date: Mapped[date]

    # Snapshots, taken on each save of a draft and for the last time on issue.
    seller_name: Mapped[str]
    seller_nip: Mapped[str | None]
    seller_address: Mapped[str | None]
    seller_postal_code: Mapped[str | None]
    seller_city: Mapped[str | None]
    bank_account: Mapped[str | None]
    buyer_name: Mapped[str | None]
    buyer_nip: Mapped[str | None]
    buyer_address: Mapped[str | None]
    buyer_postal_code: Mapped[str | None]
    buyer_city: Mapped[str | None]
    # Null unless the document has a "zw" line or amount.
    vat_exemption_basis: Mapped[str | None]
    # The document carries the note "mechanizm podzielonej płatności".
    is_split_payment: Mapped[bool] = mapped_column(default=False)
    notes: Mapped[str | None]

    corrects_id: Mapped[UUID | None]
    # 0 for the original's first correction. Corrections apply in this order.
    correction_index: Mapped[int | None]
    correction_reason: Mapped[str | None]
    # The original was wrong when it was issued, so an increase belongs to the original's period.
    is_error_correction: Mapped[bool] = mapped_column(default=False)
    # The original's total_gross plus its earlier corrections (P_15ZK in FA(3)).
    gross_before_correction: Mapped[MoneyColumn | None]
    # Set only on a correction that changes the buyer's data. The NIP cannot change.
    previous_buyer_name: Mapped[str | None]
    previous_buyer_address: Mapped[str | None]
    previous_buyer_postal_code: Mapped[str | None]
    previous_buyer_city: Mapped[str | None]

    ksef_number: Mapped[str | None]
    # When the FA(3) file was last shared.
    ksef_shared_at: Mapped[datetime | None]
    # Copied on issue, so that a search of the timeline reads no lines.
    first_line_name: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("number", "buyer_name", "buyer_nip")

    lines: Mapped[list["InvoiceLine"]] = relationship(
        foreign_keys="InvoiceLine.invoice_id",
        order_by="InvoiceLine.position",
        cascade="all, delete-orphan",
    )
    rate_totals: Mapped[list["InvoiceRateTotal"]] = relationship(
        foreign_keys="InvoiceRateTotal.invoice_id",
        order_by="InvoiceRateTotal.position",
        cascade="all, delete-orphan",
    )
    advances: Mapped[list["InvoiceAdvance"]] = relationship(
        foreign_keys="InvoiceAdvance.invoice_id",
        order_by="InvoiceAdvance.position",
        cascade="all, delete-orphan",
    )
    customer: Mapped[Customer | None] = relationship(
        primaryjoin="foreign(Invoice.customer_id) == Customer.id", viewonly=True
    )
    original: Mapped["Invoice | None"] = relationship(
        primaryjoin="foreign(Invoice.corrects_id) == remote(Invoice.id)", viewonly=True
    )

    @property
    def is_draft(self) -> bool:
        return self.number is None

    @property
    def is_tax_invoice(self) -> bool:
        """Whether the document belongs in KSeF and JPK_FA once it is issued."""
        return self.base_type in TAX_INVOICE_TYPES

    @property
    def is_receivable(self) -> bool:
        """Whether the document holds a balance and accepts payments."""
        is_sale = self.type not in (InvoiceType.CORRECTION, InvoiceType.PROFORMA)
        return is_sale and not self.is_draft and self.receipt_id is None

    @property
    def rate_amounts(self) -> dict[VatRate, Amounts]:
        return {total.vat_rate: total.amounts for total in self.rate_totals}

    @property
    def seller(self) -> Party:
        address = (self.seller_address, self.seller_postal_code, self.seller_city)
        return Party(self.seller_name, self.seller_nip, *address)

    @property
    def buyer(self) -> Party | None:
        address = (self.buyer_address, self.buyer_postal_code, self.buyer_city)
        return Party(self.buyer_name, self.buyer_nip, *address) if self.buyer_name else None

    @property
    def previous_buyer(self) -> Party | None:
        if self.previous_buyer_name is None:
            return None
        return Party(
            self.previous_buyer_name,
            self.buyer_nip,
            self.previous_buyer_address,
            self.previous_buyer_postal_code,
            self.previous_buyer_city,
        )


class InvoiceChild(TenantModel):
    """A row that belongs to one invoice. Its changes are published as changes of that invoice."""

    __abstract__ = True
    event_entity = "invoice"
    event_id_attribute = "invoice_id"

    invoice_id: Mapped[UUID] = mapped_column(index=True)


class InvoiceLine(PricedLine, InvoiceChild):
    """On a correction, `qty`, `net`, `vat` and `gross` are differences: read `before` and `after`.

    A correction can change a line's VAT rate, so never group lines by rate. Use the rate totals.
    """

    __tablename__ = "invoice_lines"
    __table_args__ = (
        create_tenant_foreign_key("invoice_id", "invoices"),
        create_tenant_foreign_key("product_id", "products"),
    )

    product_id: Mapped[UUID | None]
    # Not a foreign key: an order line can be deleted while a draft or a pro forma lists it.
    order_line_id: Mapped[UUID | None]
    # Copied from the product.
    gtu_code: Mapped[str | None]
    is_split_payment: Mapped[bool] = mapped_column(default=False)

    # The line that first introduced the item, on the original or on an earlier correction.
    # This and the `before_` columns are null on a line that a correction adds.
    corrects_line_id: Mapped[UUID | None]
    before_name: Mapped[str | None]
    before_unit: Mapped[str | None]
    before_qty: Mapped[QuantityColumn | None]
    before_unit_price: Mapped[UnitPriceColumn | None]
    before_vat_rate: Mapped[VatRate | None]
    before_net: Mapped[MoneyColumn | None]
    before_vat: Mapped[MoneyColumn | None]

    @property
    def before(self) -> LineValues | None:
        if not (self.before_name and self.before_unit and self.before_vat_rate):
            return None
        return LineValues(
            self.before_name,
            self.before_unit,
            self.before_qty or ZERO,
            self.before_unit_price or ZERO,
            self.before_vat_rate,
            Amounts(self.before_net or ZERO, self.before_vat or ZERO),
        )

    @property
    def after(self) -> LineValues:
        """The line's own values, or on a correction the corrected ones."""
        qty, amounts = self.qty, self.amounts
        if before := self.before:
            qty, amounts = before.qty + qty, before.amounts + amounts
        return LineValues(self.name, self.unit, qty, self.unit_price, self.vat_rate, amounts)


class InvoiceAmounts(InvoiceChild):
    __abstract__ = True

    position: Mapped[int]
    net: Mapped[MoneyColumn]
    vat: Mapped[MoneyColumn]
    gross: Mapped[MoneyColumn]

    @property
    def amounts(self) -> Amounts:
        return Amounts(self.net, self.vat)


class InvoiceRateTotal(InvoiceAmounts):
    """A document's amounts at one VAT rate. A correction of the buyer's data has no such row."""

    __tablename__ = "invoice_rate_totals"
    __table_args__ = (create_tenant_foreign_key("invoice_id", "invoices"),)

    vat_rate: Mapped[VatRate]


class InvoiceAdvance(InvoiceAmounts):
    """An earlier advance, net of its corrections.

    A final invoice deducts it. An advance that completes the order's total only names it.
    """

    __tablename__ = "invoice_advances"
    __table_args__ = (
        create_tenant_foreign_key("invoice_id", "invoices"),
        create_tenant_foreign_key("advance_id", "invoices"),
    )

    advance_id: Mapped[UUID] = mapped_column(index=True)
    advance: Mapped[Invoice] = relationship(foreign_keys=advance_id, lazy="joined")
