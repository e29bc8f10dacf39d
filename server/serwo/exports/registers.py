"""The sales and purchase registers of a period: the rows of JPK_V7 and the accounting formats."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session, selectinload

from serwo.core.money import Amounts, VatRate, sum_amounts
from serwo.core.periods import Period
from serwo.exports.context import BATCH_SIZE, ExportContext, ExportSummary, match_period
from serwo.exports.invoice_queries import (
    count_invoices,
    match_receipt_invoices,
    select_invoices,
)
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType, PaymentMethod
from serwo.invoices.values import Party
from serwo.payments.models import KsefMarker, Payable
from serwo.reports.sales import match_period_sales
from serwo.suppliers.models import Supplier

RETAIL_PARTY = Party("Sprzedaż detaliczna", nip=None, address=None, postal_code=None, city=None)
RETAIL_PARTY_CODE = "DETAL"


@dataclass(frozen=True, kw_only=True)
class RegisterEntry:
    id: UUID
    is_sale: bool
    is_correction: bool
    number: str
    issue_date: date
    # The date that assigns the document to a period.
    vat_date: date
    due_date: date
    party: Party
    party_code: str
    totals: Amounts
    # Empty on a correction of the buyer's data, and on a cost with no VAT amounts.
    rate_amounts: Mapping[VatRate, Amounts]
    ksef_number: str | None

    # Sales only.
    base_type: InvoiceType = InvoiceType.INVOICE
    original: Invoice | None = None
    payment_method: PaymentMethod = PaymentMethod.TRANSFER
    is_split_payment: bool = False
    gtu_codes: Sequence[str] = ()

    # Purchases only.
    received_date: date | None = None
    deductible_amounts: Mapping[VatRate, Amounts] = field(default_factory=dict)
    ksef_marker: KsefMarker | None = None
    is_fixed_asset: bool = False
    category: str | None = None

    @property
    def deductible_totals(self) -> Amounts:
        return sum_amounts(self.deductible_amounts.values())

    @property
    def vat_table(self) -> Mapping[VatRate, Amounts]:
        """`rate_amounts` for a format that needs at least one rate on each document."""
        return self.rate_amounts or {VatRate.EXEMPT: self.totals}


def build_party_code(party: Party, party_id: UUID | None) -> str:
    """Return a counterparty code that is the same in every export."""
    if party is RETAIL_PARTY or party_id is None:
        return RETAIL_PARTY_CODE
    return party.nip or f"K{party_id.hex[-16:].upper()}"


def build_supplier_party(supplier: Supplier) -> Party:
    return Party(supplier.name, supplier.nip, supplier.address, supplier.postal_code, supplier.city)


def build_sales_entry(invoice: Invoice, gtu_codes: Sequence[str]) -> RegisterEntry:
    party = invoice.buyer or RETAIL_PARTY
    return RegisterEntry(
        id=invoice.id,
        is_sale=True,
        is_correction=invoice.type is InvoiceType.CORRECTION,
        number=str(invoice.number),
        issue_date=invoice.issue_date,
        vat_date=invoice.sale_date,
        due_date=invoice.due_date,
        party=party,
        party_code=build_party_code(party, invoice.customer_id),
        totals=Amounts(invoice.total_net, invoice.total_vat),
        rate_amounts=invoice.rate_amounts,
        ksef_number=invoice.ksef_number,
        base_type=invoice.base_type,
        original=invoice.original,
        payment_method=invoice.payment_method,
        is_split_payment=invoice.is_split_payment,
        gtu_codes=[f"GTU_{code}" for code in sorted(set(gtu_codes))],
    )


def build_purchase_entry(payable: Payable, supplier: Supplier) -> RegisterEntry:
    rows = payable.vat_amounts
    rate_amounts = {row.vat_rate: Amounts(row.net, row.vat) for row in rows}
    vat = sum_amounts(rate_amounts.values()).vat
    party = build_supplier_party(supplier)
    return RegisterEntry(
        id=payable.id,
        is_sale=False,
        is_correction=payable.gross < 0,
        number=payable.doc_number,
        issue_date=payable.issue_date,
        vat_date=payable.deduction_date or payable.issue_date,
        due_date=payable.due_date,
        party=party,
        party_code=build_party_code(party, supplier.id),
        totals=Amounts(payable.gross - vat, vat),
        rate_amounts=rate_amounts,
        ksef_number=payable.ksef_number,
        received_date=payable.received_date,
        deductible_amounts={
            row.vat_rate: Amounts(row.deductible_net, row.deductible_vat)
            for row in rows
            if row.deductible_net or row.deductible_vat
        },
        ksef_marker=payable.ksef_marker,
        is_fixed_asset=payable.is_fixed_asset,
        category=payable.category,
    )


def stream_invoice_entries(
    session: Session, *conditions: ColumnElement[bool]
) -> Iterator[RegisterEntry]:
    # A correction of an advance has no lines. It concerns the goods of the advance.
    lines_invoice_id = case(
        (Invoice.base_type == InvoiceType.ADVANCE, func.coalesce(Invoice.corrects_id, Invoice.id)),
        else_=Invoice.id,
    )
    select_gtu_codes = select(func.array_agg(InvoiceLine.gtu_code)).where(
        InvoiceLine.invoice_id == lines_invoice_id, InvoiceLine.gtu_code.is_not(None)
    )
    statement = (
        select_invoices(*conditions)
        .add_columns(select_gtu_codes.scalar_subquery())
        .options(selectinload(Invoice.rate_totals), selectinload(Invoice.original))
    )
    for invoice, gtu_codes in session.execute(statement):
        yield build_sales_entry(invoice, gtu_codes or [])


def stream_payable_entries(
    session: Session, condition: ColumnElement[bool]
) -> Iterator[RegisterEntry]:
    statement = (
        select(Payable, Supplier)
        .join(Supplier, Supplier.id == Payable.supplier_id)
        .where(condition)
        .order_by(Payable.issue_date, Payable.created_at, Payable.id)
        .options(selectinload(Payable.vat_amounts))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for payable, supplier in session.execute(statement):
        yield build_purchase_entry(payable, supplier)


def match_period_purchases(period: Period) -> ColumnElement[bool]:
    is_cancelled = (Payable.gross == 0) & Payable.deduction_date.is_(None)
    vat_date = func.coalesce(Payable.deduction_date, Payable.issue_date)
    return match_period(vat_date, period) & ~is_cancelled


def stream_sales(context: ExportContext) -> Iterator[RegisterEntry]:
    return stream_invoice_entries(context.session, match_period_sales([context.period]))


def stream_purchases(context: ExportContext) -> Iterator[RegisterEntry]:
    return stream_payable_entries(context.session, match_period_purchases(context.period))


def stream_entries(context: ExportContext) -> Iterator[RegisterEntry]:
    yield from stream_sales(context)
    yield from stream_purchases(context)


def stream_buyers(context: ExportContext) -> Iterator[tuple[str, Party]]:
    """Yield each version of a buyer's data, the most recently used first."""
    columns = (
        Invoice.customer_id,
        Invoice.buyer_name,
        Invoice.buyer_nip,
        Invoice.buyer_address,
        Invoice.buyer_postal_code,
        Invoice.buyer_city,
    )
    statement = (
        select(*columns)
        .where(match_period_sales([context.period]))
        .group_by(*columns)
        .order_by(func.max(Invoice.issued_at).desc())
        .execution_options(yield_per=BATCH_SIZE)
    )
    for customer_id, name, nip, *address in context.session.execute(statement):
        party = Party(name, nip, *address) if name else RETAIL_PARTY
        yield build_party_code(party, customer_id), party


def stream_suppliers(context: ExportContext) -> Iterator[tuple[str, Party]]:
    supplier_ids = select(Payable.supplier_id).where(match_period_purchases(context.period))
    statement = select(Supplier).where(Supplier.id.in_(supplier_ids)).order_by(Supplier.name)
    for supplier in context.session.scalars(statement.execution_options(yield_per=BATCH_SIZE)):
        party = build_supplier_party(supplier)
        yield build_party_code(party, supplier.id), party


def stream_parties(context: ExportContext) -> Iterator[tuple[str, Party]]:
    """Yield the code and the data of each counterparty once."""
    seen_codes = set()
    for code, party in chain(stream_buyers(context), stream_suppliers(context)):
        if code not in seen_codes:
            seen_codes.add(code)
            yield code, party


def summarize_registers(context: ExportContext, title: str) -> ExportSummary:
    """Count the entries. An invoice to a receipt is omitted, because the receipt is the sale."""
    session, period = context.session, context.period
    count_purchases = select(func.count(Payable.id)).where(match_period_purchases(period))
    sales_count = count_invoices(session, match_period_sales([period]))
    return ExportSummary(
        title,
        document_count=sales_count + session.scalars(count_purchases).one(),
        omitted_count=count_invoices(session, match_receipt_invoices(period)),
    )
