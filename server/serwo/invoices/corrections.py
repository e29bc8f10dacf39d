"""Correction drafts. The user sends new values, and the draft stores the differences."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.clock import get_today
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.money import ZERO
from serwo.core.records import (
    add_record,
    find_created_record,
    get_record,
    lock_record,
    update_record,
)
from serwo.invoices import snapshots
from serwo.invoices.advances import calculate_advance_difference
from serwo.invoices.conversions import find_conversion
from serwo.invoices.corrected_state import CorrectedState, load_corrected_state
from serwo.invoices.lines import build_request_lines, copy_line_references, copy_product_markers
from serwo.invoices.locks import lock_draft, lock_order, require_issued
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceStatus, InvoiceType
from serwo.invoices.schemas import BuyerCorrection, CorrectionCreate, CorrectionFields
from serwo.invoices.totals import get_amount_columns, store_totals, sum_lines
from serwo.orders.models import Order

CORRECTABLE_TYPES = (InvoiceType.INVOICE, InvoiceType.ADVANCE, InvoiceType.RECEIPT)


def convert_to_difference(line: InvoiceLine, current_line: InvoiceLine) -> None:
    """Turn the absolute values of `line` into differences from `current_line`."""
    before = current_line.after
    line.before_name, line.before_unit = before.name, before.unit
    line.before_qty, line.before_unit_price = before.qty, before.unit_price
    line.before_vat_rate = before.vat_rate
    line.before_net, line.before_vat = before.amounts.net, before.amounts.vat
    line.qty -= before.qty
    update_record(line, get_amount_columns(line.amounts - before.amounts))
    copy_line_references(current_line, line)


def build_correction_lines(
    session: Session, state: CorrectedState, request: CorrectionFields
) -> list[InvoiceLine]:
    """Return the lines of `request` that change or extend `state`."""
    lines = build_request_lines(request.lines, state.original.price_mode)
    copy_product_markers(session, lines)
    unmatched_lines = dict(state.lines)
    for index, line in enumerate(lines):
        if line.corrects_line_id is None:
            if not line.qty:
                raise InvalidFieldsError({f"lines.{index}.qty": "too_small"})
            continue
        current_line = unmatched_lines.pop(line.corrects_line_id, None)
        if current_line is None:
            raise InvalidFieldsError({f"lines.{index}.correctsLineId": "invalid"})
        if "unit" not in request.lines[index].model_fields_set:
            line.unit = current_line.unit
        convert_to_difference(line, current_line)

    changed_lines = [line for line in lines if line.after != line.before]
    for position, line in enumerate(changed_lines, start=1):
        line.position = position
    return changed_lines


def correct_buyer(
    correction: Invoice, state: CorrectedState, changes: BuyerCorrection | None
) -> None:
    buyer = state.buyer
    if changes:
        if buyer is None:
            raise InvalidFieldsError({"buyer": "not_allowed"})
        buyer = replace(buyer, **changes.get_sent_fields())
    snapshots.store_buyer(correction, buyer)
    snapshots.store_previous_buyer(correction, None if buyer == state.buyer else state.buyer)


def apply_correction_request(
    session: Session, correction: Invoice, state: CorrectedState, request: CorrectionFields
) -> None:
    is_advance = correction.base_type is InvoiceType.ADVANCE
    if request.lines and is_advance:
        raise InvalidFieldsError({"lines": "not_allowed"})
    if request.advance_gross is not None and not is_advance:
        raise InvalidFieldsError({"advanceGross": "not_allowed"})

    correction.correction_reason = request.reason
    correction.is_error_correction = request.is_error_correction
    correction.requested_issue_date = request.issue_date
    correction.notes = request.notes
    correction.lines = build_correction_lines(session, state, request)
    new_gross = request.advance_gross
    correction.total_gross = ZERO if new_gross is None else new_gross - state.gross
    correct_buyer(correction, state, request.buyer)
    if not (correction.lines or correction.total_gross or correction.previous_buyer):
        raise ConflictError("correction_has_no_changes", "The new values equal the current ones.")


def check_receipt_not_invoiced(session: Session, receipt: Invoice) -> None:
    invoice = find_conversion(session, receipt.id)
    if invoice and not invoice.is_draft:
        raise ConflictError(
            "receipt_has_invoice",
            f"Receipt {receipt.id} has an invoice; correct that invoice instead.",
            {"invoiceId": invoice.id, "number": invoice.number},
        )


def resolve_correction_dates(correction: Invoice, original: Invoice, company: Company) -> None:
    correction.issue_date = correction.requested_issue_date or get_today()
    if correction.issue_date < original.issue_date:
        raise InvalidFieldsError({"issueDate": "before_original"})
    is_increase = correction.total_vat > 0 or (
        correction.total_vat == 0 and correction.total_net > 0
    )
    is_retroactive = correction.is_error_correction and is_increase
    # An invoice can precede its sale, and there is nothing to correct before the sale's period.
    effective_date = max(correction.issue_date, original.sale_date)
    correction.sale_date = original.sale_date if is_retroactive else effective_date
    due_date = original.due_date
    if correction.total_gross > 0:
        due_date = max(due_date, snapshots.get_default_due_date(correction, company))
    correction.due_date = correction.balance_due_date = due_date


def refresh_correction(
    session: Session,
    correction: Invoice,
    state: CorrectedState,
    *,
    company: Company,
    order: Order | None,
) -> None:
    """Validate `correction` and derive its other columns. Runs on each save and again on issue."""
    original = state.original
    if original.type is InvoiceType.RECEIPT:
        check_receipt_not_invoiced(session, original)
    if order and original.type is InvoiceType.ADVANCE and correction.total_gross:
        new_gross = state.gross + correction.total_gross
        difference = calculate_advance_difference(session, original, order, new_gross=new_gross)
    else:
        difference = sum_lines(correction.lines)
    store_totals(correction, difference)

    resolve_correction_dates(correction, original, company)
    snapshots.store_seller(correction, company)
    snapshots.store_exemption_basis(
        correction, original.vat_exemption_basis or company.vat_exemption_basis
    )
    corrected_ids = {line.corrects_line_id for line in correction.lines}
    unchanged_lines = [line for key, line in state.lines.items() if key not in corrected_ids]
    snapshots.store_split_payment(
        correction,
        gross=state.gross + correction.total_gross,
        lines=[*unchanged_lines, *correction.lines],
    )


def lock_corrected_state(session: Session, original_id: UUID) -> CorrectedState:
    return load_corrected_state(session, lock_record(session, Invoice, original_id))


def check_no_draft_correction(session: Session, original_id: UUID) -> None:
    draft_id = session.scalar(
        select(Invoice.id).where(
            Invoice.corrects_id == original_id, Invoice.status == InvoiceStatus.DRAFT
        )
    )
    if draft_id:
        raise ConflictError(
            "draft_correction_exists",
            f"Invoice {original_id} already has the draft correction {draft_id}.",
            {"invoiceId": draft_id},
        )


def create_correction(session: Session, *, invoice_id: UUID, request: CorrectionCreate) -> Invoice:
    if correction := find_created_record(session, Invoice, request):
        return correction
    original = get_record(session, Invoice, invoice_id)
    require_issued(original)
    if original.type not in CORRECTABLE_TYPES:
        raise ConflictError(
            "invoice_not_correctable",
            f"Invoice {invoice_id} has type {original.type}, which cannot be corrected.",
            {"originalId": original.corrects_id},
        )
    order = lock_order(session, original.order_id)
    state = lock_corrected_state(session, invoice_id)
    check_no_draft_correction(session, invoice_id)

    correction = Invoice(
        id=request.id,
        type=InvoiceType.CORRECTION,
        base_type=original.type,
        is_final=original.is_final,
        corrects_id=original.id,
        correction_index=state.correction_count,
        gross_before_correction=state.gross,
        customer_id=original.customer_id,
        order_id=original.order_id,
        payment_method=original.payment_method,
        price_mode=original.price_mode,
    )
    apply_correction_request(session, correction, state, request)
    refresh_correction(session, correction, state, company=get_company(session), order=order)
    return add_record(session, correction)


def replace_correction(session: Session, *, invoice_id: UUID, request: CorrectionFields) -> Invoice:
    correction = lock_draft(session, invoice_id)
    if correction.corrects_id is None:
        raise ConflictError("wrong_invoice_type", f"Invoice {invoice_id} is not a correction.")
    order = lock_order(session, correction.order_id)
    state = lock_corrected_state(session, correction.corrects_id)
    apply_correction_request(session, correction, state, request)
    refresh_correction(session, correction, state, company=get_company(session), order=order)
    session.flush()
    return correction
