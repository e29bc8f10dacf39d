"""Issuing: the last validation of a draft, its number, and its effects on other records."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.clock import get_now, get_today
from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.invoices.balances import add_to_balance, update_balance_due_date
from serwo.invoices.conditions import match_issued
from serwo.invoices.corrected_state import CorrectedState, removes_all_lines
from serwo.invoices.corrections import lock_corrected_state, refresh_correction
from serwo.invoices.drafts import refresh_draft
from serwo.invoices.ksef.files import store_ksef_file
from serwo.invoices.legal_checks import check_exempt_seller, check_issue_date, check_required_fields
from serwo.invoices.lines import sum_order_line_quantities
from serwo.invoices.locks import lock_order
from serwo.invoices.models import Invoice, InvoiceStatus, InvoiceType
from serwo.invoices.order_returns import update_order_returns
from serwo.invoices.stock_issues import update_stock_drafts
from serwo.numbering.models import DocumentType
from serwo.numbering.service import allocate_number
from serwo.orders.invoicing import add_invoiced_quantities, store_invoicing_state
from serwo.orders.models import Order


def update_order(order: Order, invoice: Invoice, state: CorrectedState | None) -> None:
    if invoice.type is InvoiceType.PROFORMA or invoice.receipt_id:
        return
    if invoice.base_type is InvoiceType.ADVANCE:
        order.advance_gross += invoice.total_gross
        return
    add_invoiced_quantities(order, sum_order_line_quantities(invoice.lines))
    # A partial return is not unbilled work. A document corrected to zero is usually issued again.
    if order.has_uninvoiced_lines or (state and removes_all_lines(invoice, state)):
        store_invoicing_state(order)
    for deduction in invoice.advances:
        deduction.advance.is_deducted = True
        order.advance_gross -= deduction.gross


def lock_receivable(session: Session, original: Invoice) -> Invoice:
    """Return the holder of a locked `original`'s balance: itself, or the receipt it repeats."""
    return lock_record(session, Invoice, original.receipt_id) if original.receipt_id else original


def assign_receipt_customer(session: Session, invoice: Invoice) -> None:
    """Count the anonymous receipt of `invoice` in its customer's turnover and balance.

    The receipt's buyer snapshot stays empty, so the document itself does not change.
    """
    is_of_receipt = or_(Invoice.id == invoice.receipt_id, Invoice.corrects_id == invoice.receipt_id)
    for document in session.scalars(select(Invoice).where(is_of_receipt, match_issued())):
        document.customer_id = invoice.customer_id


def update_stock_documents(
    session: Session, invoice: Invoice, order: Order | None, state: CorrectedState | None
) -> None:
    if order:
        update_order_returns(session, order, invoice)
    elif state:
        update_stock_drafts(session, invoice, state)


def issue_invoice(session: Session, *, invoice_id: UUID) -> Invoice:
    """Issue the draft `invoice_id`. An issued document is returned unchanged."""
    invoice = lock_record(session, Invoice, invoice_id)
    if not invoice.is_draft:
        return invoice

    company = get_company(session)
    order = lock_order(session, invoice.order_id)
    if invoice.requested_issue_date and invoice.requested_issue_date > get_today():
        invoice.requested_issue_date = None
    state = lock_corrected_state(session, invoice.corrects_id) if invoice.corrects_id else None
    if state:
        refresh_correction(session, invoice, state, company=company, order=order)
        receivable = lock_receivable(session, state.original)
    else:
        refresh_draft(session, invoice, company=company, order=order)
        if not invoice.lines:
            raise ConflictError("invoice_has_no_lines", f"Invoice {invoice_id} has no lines.")
    check_issue_date(session, invoice)
    check_exempt_seller(invoice, company)
    check_required_fields(invoice, company)
    if order:
        update_order(order, invoice, state)
    if invoice.receipt_id:
        assign_receipt_customer(session, invoice)

    invoice.number = allocate_number(
        session, document_type=DocumentType(invoice.type), issue_date=invoice.issue_date
    )
    invoice.status = InvoiceStatus.ISSUED
    invoice.issued_at = get_now()
    invoice.first_line_name = invoice.lines[0].name if invoice.lines else None
    if invoice.is_receivable:
        add_to_balance(invoice, invoice.total_gross)
    if state:
        add_to_balance(receivable, invoice.total_gross)
        update_balance_due_date(session, receivable)
    update_stock_documents(session, invoice, order, state)
    store_ksef_file(session, invoice, is_demo=company.is_demo)
    session.flush()
    return invoice
