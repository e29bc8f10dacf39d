"""Creating, changing and deleting payables."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from serwo.companies.models import VatFiling
from serwo.companies.service import get_company
from serwo.core.clock import get_today
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    get_record,
    lock_record,
    update_record,
)
from serwo.core.tenancy import get_company_id
from serwo.payments.deductions import (
    check_deduction_deadline,
    fill_received_date,
    find_vat_data_errors,
    get_receipt_date,
    update_deduction,
)
from serwo.payments.models import Payable, PayableVatAmount, Payment
from serwo.payments.schemas import PayableCreate, PayableUpdate
from serwo.stock.models import StockDocument, StockDocumentStatus, StockDocumentType
from serwo.suppliers.models import Supplier


def check_stock_document(session: Session, payable: Payable) -> None:
    if payable.stock_document_id is None:
        return
    document = get_record(session, StockDocument, payable.stock_document_id)
    is_return = document.order_id or document.invoice_id
    is_purchase = document.type is StockDocumentType.PZ and not is_return
    if not is_purchase or document.status is not StockDocumentStatus.POSTED:
        raise InvalidFieldsError({"stockDocumentId": "not_posted_purchase"})
    if document.supplier_id not in (None, payable.supplier_id):
        raise InvalidFieldsError({"supplierId": "supplier_mismatch"})


def check_duplicates(session: Session, payable: Payable) -> None:
    """Refuse a second payable for one document, which would be paid and deducted twice."""
    is_same_document: ColumnElement[bool] = and_(
        Payable.supplier_id == payable.supplier_id,
        Payable.issue_date == payable.issue_date,
        func.lower(Payable.doc_number) == func.lower(payable.doc_number),
    )
    if payable.ksef_number:
        is_same_document |= Payable.ksef_number == payable.ksef_number
    conditions = {"duplicate_payable": is_same_document}
    if payable.stock_document_id:
        conditions["stock_document_has_payable"] = (
            Payable.stock_document_id == payable.stock_document_id
        )

    acquire_transaction_lock(session, f"payables:{get_company_id(session)}")
    for code, condition in conditions.items():
        statement = select(Payable).where(condition, Payable.id != payable.id)
        if duplicate := session.scalars(statement).first():
            details = {"payableId": duplicate.id, "docNumber": duplicate.doc_number}
            raise ConflictError(code, f"Payable {duplicate.id} has the same document.", details)


def resolve_deduction_pct(session: Session, requested_pct: Decimal | None) -> Decimal:
    if get_company(session).vat_filing is not VatFiling.EXEMPT:
        return Decimal(100) if requested_pct is None else requested_pct
    if requested_pct:
        raise InvalidFieldsError({"deductionPct": "company_vat_exempt"})
    return Decimal(0)


def apply_payable_values(session: Session, payable: Payable, values: dict[str, Any]) -> None:
    """Set `values` on `payable`, check the result as a whole and derive its deduction."""
    if "deduction_pct" in values:
        values["deduction_pct"] = resolve_deduction_pct(session, values["deduction_pct"])
    if "vat_amounts" in values:
        values["vat_amounts"] = [
            PayableVatAmount(**amount.get_fields(), position=position)
            for position, amount in enumerate(values["vat_amounts"])
        ]
    stored_dates = (get_receipt_date(payable), payable.requested_deduction_date)
    stored_receipt_values = (payable.ksef_number, payable.received_date)
    with session.no_autoflush:
        update_record(payable, values)
        if payable.ksef_number:
            payable.ksef_marker = None
        # An edit of other fields must not move a deduction out of a submitted return.
        if (payable.ksef_number, payable.received_date) != stored_receipt_values:
            fill_received_date(payable)
        supplier = get_record(session, Supplier, payable.supplier_id)
        if field_codes := find_vat_data_errors(payable, supplier_nip=supplier.nip):
            raise InvalidFieldsError(field_codes)
        # Stored dates can be in a submitted return, under the company's earlier `vat_filing`.
        if (get_receipt_date(payable), payable.requested_deduction_date) != stored_dates:
            check_deduction_deadline(payable, get_company(session).vat_filing)
        check_stock_document(session, payable)
        check_duplicates(session, payable)
        update_deduction(payable)


def create_payable(session: Session, *, request: PayableCreate) -> Payable:
    if payable := find_created_record(session, Payable, request):
        return payable
    if request.vat_amounts and request.issue_date is None:
        raise InvalidFieldsError({"issueDate": "required"})
    if not request.gross and not request.vat_amounts:
        raise InvalidFieldsError({"gross": "too_small"})

    payable = Payable()
    issue_date = request.issue_date or min(get_today(), request.due_date)
    apply_payable_values(session, payable, request.get_fields() | {"issue_date": issue_date})
    return add_record(session, payable)


def update_payable(session: Session, *, payable_id: UUID, request: PayableUpdate) -> None:
    payable = lock_record(session, Payable, payable_id)
    apply_payable_values(session, payable, request.get_sent_fields())


def delete_payable(session: Session, *, payable_id: UUID) -> None:
    payable = lock_record(session, Payable, payable_id)
    if session.scalar(select(Payment.id).where(Payment.payable_id == payable_id).limit(1)):
        raise ConflictError(
            "payable_has_payments",
            f"Payable {payable_id} has payments. Set its gross to 0 to cancel it.",
        )
    session.delete(payable)
