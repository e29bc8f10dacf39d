"""What an invoice's PDF shows about KSeF."""

from base64 import urlsafe_b64encode

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.invoices.ksef.models import InvoiceKsefFile
from serwo.invoices.models import Invoice, PaymentMethod

PRODUCTION_QR_HOST = "qr.ksef.mf.gov.pl"
TEST_QR_HOST = "qr-test.ksef.mf.gov.pl"


def build_verification_url(session: Session, invoice: Invoice, *, is_demo: bool) -> str | None:
    """Return the content of the QR code, or `None` while `invoice` has no KSeF number."""
    if invoice.ksef_number is None:
        return None
    digest = session.scalars(select(InvoiceKsefFile.sha256).filter_by(invoice_id=invoice.id)).one()
    file_hash = urlsafe_b64encode(digest).decode().rstrip("=")
    host = TEST_QR_HOST if is_demo else PRODUCTION_QR_HOST
    return f"https://{host}/invoice/{invoice.seller_nip}/{invoice.issue_date:%d-%m-%Y}/{file_hash}"


def get_ksef_note(invoice: Invoice) -> str | None:
    """Return the note for a business buyer, who receives the invoice itself through KSeF."""
    if invoice.is_draft or not invoice.is_tax_invoice or invoice.buyer_nip is None:
        return None
    if invoice.ksef_number is None:
        return "Numer KSeF nie został jeszcze nadany. Ten wydruk jest potwierdzeniem transakcji."
    if invoice.payment_method is not PaymentMethod.TRANSFER:
        return None
    return f"W tytule przelewu podaj numer KSeF: {invoice.ksef_number}"
