"""The stored FA(3) file of an invoice.

The file of a correction or a final invoice quotes the KSeF numbers of the invoices that it refers
to, which can be recorded or replaced after its issue. It follows those numbers until it is first
shared. From then on it may be in KSeF, so only `rebuild_ksef_file` changes it.
"""

import re
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.clock import get_now
from serwo.core.errors import ConflictError
from serwo.core.records import lock_record
from serwo.invoices.ksef.fa3 import build_fa3_file, list_advance_invoices
from serwo.invoices.ksef.models import InvoiceKsefFile
from serwo.invoices.models import Invoice

# Captures a referenced KSeF number, or "" for a reference to an invoice issued outside KSeF.
REFERENCE_NUMBER_PATTERN = re.compile(r"<NrKSeFFa(?:Korygowanej|Zaliczkowej)>([^<]+)|<NrKSeFZ?N>")


def store_ksef_file(session: Session, invoice: Invoice, *, is_demo: bool) -> None:
    """Store the file of a newly issued `invoice`. A receipt or a pro forma has none."""
    if invoice.is_tax_invoice:
        ksef_file = InvoiceKsefFile(invoice_id=invoice.id)
        update_content(ksef_file, invoice, is_demo=is_demo)
        session.add(ksef_file)


def update_content(ksef_file: InvoiceKsefFile, invoice: Invoice, *, is_demo: bool) -> None:
    ksef_file.content = build_fa3_file(invoice, is_test=is_demo)
    ksef_file.sha256 = sha256(ksef_file.content).digest()


def get_ksef_file(session: Session, invoice: Invoice) -> InvoiceKsefFile:
    ksef_file = session.scalar(select(InvoiceKsefFile).filter_by(invoice_id=invoice.id))
    if ksef_file is None:
        raise ConflictError("no_ksef_file", f"Document {invoice.id} is not an issued tax invoice.")
    return ksef_file


def list_referenced_invoices(invoice: Invoice) -> list[Invoice]:
    originals = [invoice.original] if invoice.original else []
    return [*originals, *list_advance_invoices(invoice)]


def is_outdated(ksef_file: InvoiceKsefFile, invoice: Invoice) -> bool:
    """Whether `ksef_file` quotes other KSeF numbers than the referenced invoices have now."""
    quoted_numbers = REFERENCE_NUMBER_PATTERN.findall(ksef_file.content.decode())
    current_numbers = [item.ksef_number or "" for item in list_referenced_invoices(invoice)]
    return quoted_numbers != current_numbers


def update_unshared_file(session: Session, ksef_file: InvoiceKsefFile, invoice: Invoice) -> None:
    if not (invoice.ksef_shared_at or invoice.ksef_number) and is_outdated(ksef_file, invoice):
        update_content(ksef_file, invoice, is_demo=get_company(session).is_demo)


def describe_invoices(invoices: list[Invoice]) -> dict[str, object]:
    return {"invoices": [{"id": invoice.id, "number": invoice.number} for invoice in invoices]}


def require_current_references(ksef_file: InvoiceKsefFile, invoice: Invoice) -> None:
    references = list_referenced_invoices(invoice)
    if is_outdated(ksef_file, invoice):
        message = f"A KSeF number that {invoice.number} quotes changed after its file was shared."
        raise ConflictError("ksef_file_outdated", message, describe_invoices(references))
    unnumbered = [reference for reference in references if reference.ksef_number is None]
    if unnumbered and invoice.ksef_shared_at is None:
        message = f"Invoice {invoice.number} refers to invoices that have no KSeF number."
        raise ConflictError("ksef_reference_missing", message, describe_invoices(unnumbered))


def share_ksef_file(session: Session, ksef_file: InvoiceKsefFile, invoice: Invoice) -> bytes:
    """Return the bytes to submit and mark them as shared. The caller has locked `invoice`."""
    if invoice.ksef_number is None:
        update_unshared_file(session, ksef_file, invoice)
        require_current_references(ksef_file, invoice)
    invoice.ksef_shared_at = get_now()
    return ksef_file.content


def rebuild_ksef_file(session: Session, *, invoice_id: UUID) -> Invoice:
    """Rebuild the file from the current KSeF numbers and allow sharing it.

    The user confirms that KSeF has not accepted the previous file, and that each referenced
    invoice with no KSeF number was issued outside KSeF.
    """
    invoice = lock_record(session, Invoice, invoice_id)
    ksef_file = get_ksef_file(session, invoice)
    if invoice.ksef_number:
        raise ConflictError("ksef_file_accepted", f"Invoice {invoice.number} has a KSeF number.")
    if is_outdated(ksef_file, invoice):
        update_content(ksef_file, invoice, is_demo=get_company(session).is_demo)
    invoice.ksef_shared_at = get_now()
    return invoice
