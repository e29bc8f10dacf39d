"""SQL conditions that lists, balances, reports and exports share, so that they agree."""

from sqlalchemy import ColumnElement, and_

from serwo.core.clock import get_today
from serwo.invoices.models import TAX_INVOICE_TYPES, Invoice, InvoiceStatus, InvoiceType


def match_issued() -> ColumnElement[bool]:
    return Invoice.status != InvoiceStatus.DRAFT


def match_sales() -> ColumnElement[bool]:
    """Match documents that count as a sale: issued, not a pro forma, not an invoice to a receipt.

    Corrections are included. Select a period with `Invoice.sale_date`.
    """
    return and_(match_issued(), Invoice.type != InvoiceType.PROFORMA, Invoice.receipt_id.is_(None))


def match_tax_invoices() -> ColumnElement[bool]:
    """Match the documents of KSeF and JPK_FA: issued invoices, advances and their corrections."""
    return and_(match_issued(), Invoice.base_type.in_(TAX_INVOICE_TYPES))


def match_missing_ksef_number() -> ColumnElement[bool]:
    """Match invoices that must have a KSeF number and lack it. A consumer's invoice needs none."""
    return and_(match_tax_invoices(), Invoice.buyer_nip.is_not(None), Invoice.ksef_number.is_(None))


def match_overdue() -> ColumnElement[bool]:
    return and_(Invoice.balance > 0, Invoice.balance_due_date < get_today())
