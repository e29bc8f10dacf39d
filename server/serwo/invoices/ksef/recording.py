"""Records the number that the user received from KSeF."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.records import acquire_transaction_lock, lock_record
from serwo.core.schemas import RequestModel
from serwo.invoices.ksef.files import describe_invoices, get_ksef_file, update_unshared_file
from serwo.invoices.ksef.number import OptionalKsefNumber, get_acceptance_date, get_seller_nip
from serwo.invoices.models import Invoice


class KsefNumberUpdate(RequestModel):
    """A null `ksefNumber` removes a number that was recorded on the wrong invoice."""

    ksef_number: OptionalKsefNumber


def require_matching_number(session: Session, invoice: Invoice, ksef_number: str) -> None:
    if get_seller_nip(ksef_number) != invoice.seller_nip:
        raise InvalidFieldsError({"ksefNumber": "ksef_nip_mismatch"})
    # KSeF rejects an invoice with a future issue date.
    if get_acceptance_date(ksef_number) < invoice.issue_date:
        raise InvalidFieldsError({"ksefNumber": "ksef_number_before_issue"})
    acquire_transaction_lock(session, ksef_number)
    holder = session.scalar(select(Invoice).where(Invoice.ksef_number == ksef_number))
    if holder is not None and holder is not invoice:
        message = f"KSeF number {ksef_number} is recorded on invoice {holder.number}."
        raise ConflictError("ksef_number_in_use", message, describe_invoices([holder]))


def record_ksef_number(session: Session, *, invoice_id: UUID, ksef_number: str | None) -> Invoice:
    invoice = lock_record(session, Invoice, invoice_id)
    update_unshared_file(session, get_ksef_file(session, invoice), invoice)
    if ksef_number is not None:
        require_matching_number(session, invoice, ksef_number)
    invoice.ksef_number = ksef_number
    return invoice
