"""Selects, counts and streams the invoices of an export."""

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import Session

from serwo.core.money import Amounts, VatRate
from serwo.core.periods import Period
from serwo.exports.context import BATCH_SIZE, ExportContext, match_period
from serwo.exports.schemas import InvoiceScope
from serwo.invoices.conditions import match_issued, match_tax_invoices
from serwo.invoices.models import Invoice, InvoiceRateTotal


def match_receipt_invoices(period: Period) -> ColumnElement[bool]:
    """Match the invoices to receipts (FP) that were issued in `period`."""
    return and_(
        match_issued(), Invoice.receipt_id.is_not(None), match_period(Invoice.issue_date, period)
    )


def match_period_tax_invoices(period: Period) -> ColumnElement[bool]:
    return and_(match_tax_invoices(), match_period(Invoice.issue_date, period))


def match_invoice_scope(context: ExportContext) -> ColumnElement[bool]:
    """Match the invoices of JPK_FA and of the FA(3) archive."""
    condition = match_period_tax_invoices(context.period)
    if context.options.invoice_scope is InvoiceScope.WITHOUT_KSEF_NUMBER:
        return and_(condition, Invoice.ksef_number.is_(None))
    return condition


def count_invoices(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count(Invoice.id)).where(*conditions)).one()


def count_out_of_scope(context: ExportContext) -> int:
    in_period = match_period_tax_invoices(context.period)
    return count_invoices(context.session, in_period, ~match_invoice_scope(context))


def select_invoices(*conditions: ColumnElement[bool]) -> Select[Invoice]:
    """Return a statement that streams invoices in the order of issue."""
    return (
        select(Invoice)
        .where(*conditions)
        .order_by(Invoice.issue_date, Invoice.issued_at, Invoice.id)
        .execution_options(yield_per=BATCH_SIZE)
    )


def sum_rate_amounts(session: Session, *conditions: ColumnElement[bool]) -> dict[VatRate, Amounts]:
    total = InvoiceRateTotal
    rows = session.execute(
        select(total.vat_rate, func.sum(total.net), func.sum(total.vat))
        .join(Invoice, Invoice.id == total.invoice_id)
        .where(*conditions)
        .group_by(total.vat_rate)
    )
    return {vat_rate: Amounts(net, vat) for vat_rate, net, vat in rows}
