"""The dates, parties and legal notes that a document copies from the company and the customer."""

from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal

from serwo.companies.models import Company
from serwo.core.clock import get_business_date, get_today
from serwo.core.money import VatRate
from serwo.customers.models import Customer
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType, PaymentMethod
from serwo.invoices.values import Party
from serwo.orders.models import Order

SPLIT_PAYMENT_THRESHOLD = Decimal(15_000)


def get_default_sale_date(invoice: Invoice, order: Order | None) -> date:
    """An advance is dated by its payment, and a receipt by the day a cash register records it."""
    is_dated_by_issue = invoice.type in (InvoiceType.ADVANCE, InvoiceType.RECEIPT)
    if order and order.finished_at and not is_dated_by_issue:
        return get_business_date(order.finished_at)
    return invoice.issue_date


def get_default_due_date(invoice: Invoice, company: Company) -> date:
    is_transfer = invoice.payment_method is PaymentMethod.TRANSFER
    return invoice.issue_date + timedelta(days=company.payment_term_days if is_transfer else 0)


def resolve_dates(invoice: Invoice, company: Company, order: Order | None) -> None:
    invoice.issue_date = invoice.requested_issue_date or get_today()
    invoice.sale_date = invoice.requested_sale_date or get_default_sale_date(invoice, order)
    invoice.due_date = invoice.requested_due_date or get_default_due_date(invoice, company)
    invoice.balance_due_date = invoice.due_date


def store_seller(invoice: Invoice, company: Company) -> None:
    invoice.seller_name = company.name
    invoice.seller_nip = company.nip
    invoice.seller_address = company.address
    invoice.seller_postal_code = company.postal_code
    invoice.seller_city = company.city
    invoice.bank_account = company.bank_account


def store_buyer(invoice: Invoice, buyer: Customer | Party | None) -> None:
    invoice.buyer_name = buyer.name if buyer else None
    invoice.buyer_nip = buyer.nip if buyer else None
    invoice.buyer_address = buyer.address if buyer else None
    invoice.buyer_postal_code = buyer.postal_code if buyer else None
    invoice.buyer_city = buyer.city if buyer else None


def store_previous_buyer(correction: Invoice, buyer: Party | None) -> None:
    correction.previous_buyer_name = buyer.name if buyer else None
    correction.previous_buyer_address = buyer.address if buyer else None
    correction.previous_buyer_postal_code = buyer.postal_code if buyer else None
    correction.previous_buyer_city = buyer.city if buyer else None


def get_vat_rates(invoice: Invoice) -> set[VatRate]:
    line_rates = {line.vat_rate for line in invoice.lines}
    return line_rates | {total.vat_rate for total in invoice.rate_totals}


def store_exemption_basis(invoice: Invoice, basis: str | None) -> None:
    invoice.vat_exemption_basis = basis if VatRate.EXEMPT in get_vat_rates(invoice) else None


def store_split_payment(invoice: Invoice, *, gross: Decimal, lines: Iterable[InvoiceLine]) -> None:
    """Mark a sale to a business of over 15,000 PLN `gross` with an Annex 15 item in `lines`."""
    invoice.is_split_payment = (
        invoice.is_tax_invoice
        and invoice.buyer_nip is not None
        and gross > SPLIT_PAYMENT_THRESHOLD
        and any(line.is_split_payment and line.after.qty for line in lines)
    )
