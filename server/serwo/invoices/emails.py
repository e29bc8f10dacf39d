"""E-mailing an issued document as a PDF."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import ConflictError
from serwo.core.records import find_created_record, get_record
from serwo.invoices import printout
from serwo.invoices.locks import require_issued
from serwo.invoices.models import Invoice
from serwo.invoices.print_tables import describe_reference
from serwo.invoices.schemas import InvoiceEmailCreate
from serwo.messages.attachments import PdfAttachment
from serwo.messages.models import Message, MessageChannel, MessageKind
from serwo.messages.outbox import MessageDraft, queue_message
from serwo.messages.template_definitions import GREETING
from serwo.printing.pdf import render_pdf


def build_default_body(invoice: Invoice) -> str:
    fields = printout.build_totals_block(invoice).fields
    is_settled = invoice.receipt_id or (invoice.is_receivable and invoice.balance <= 0)
    if not is_settled and (payment_block := printout.build_payment_block(invoice)):
        fields += payment_block.fields
    lines = [
        GREETING,
        "w załączniku przesyłamy dokument:",
        f"{printout.get_title(invoice)} {describe_reference(invoice)}",
        "",
        *(f"{field.label}: {field.value}" for field in fields),
        "",
        invoice.seller_name,
    ]
    return "\n".join(lines)


def email_invoice(
    session: Session, *, actor: Actor, invoice_id: UUID, request: InvoiceEmailCreate
) -> Message:
    if message := find_created_record(session, Message, request):
        return message
    invoice = get_record(session, Invoice, invoice_id)
    require_issued(invoice)
    if invoice.customer is None:
        raise ConflictError("invoice_has_no_customer", f"Invoice {invoice_id} has no customer.")

    document = printout.build_print_document(session, invoice)
    draft = MessageDraft(
        id=request.id,
        customer=invoice.customer,
        channel=MessageChannel.EMAIL,
        kind=MessageKind.INVOICE,
        invoice_id=invoice.id,
        recipient=request.recipient,
        subject=request.subject or f"{document.title} {invoice.number} – {invoice.seller_name}",
        body=request.body or build_default_body(invoice),
        attachment=PdfAttachment(f"{document.file_stem}.pdf", render_pdf(document)),
    )
    return queue_message(session, actor=actor, draft=draft)
