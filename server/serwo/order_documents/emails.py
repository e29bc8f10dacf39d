"""E-mailing the service report as a PDF."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.records import find_created_record
from serwo.invoices.schemas import InvoiceEmailCreate
from serwo.messages.attachments import PdfAttachment
from serwo.messages.models import Message, MessageChannel
from serwo.messages.outbox import MessageDraft, queue_message
from serwo.messages.placeholders import build_common_values, render_template
from serwo.messages.schemas import MessageText
from serwo.messages.template_definitions import build_body
from serwo.order_documents.service_report import build_service_report
from serwo.order_documents.source import load_document_source
from serwo.printing.pdf import render_pdf

DEFAULT_TEMPLATE = MessageText(
    subject="Protokół serwisowy {orderNumber} – {companyName}",
    body=build_body("w załączniku przesyłamy protokół serwisowy do zlecenia {orderNumber}."),
)


class ServiceReportEmailCreate(InvoiceEmailCreate):
    pass


def email_service_report(
    session: Session, *, actor: Actor, order_id: UUID, request: ServiceReportEmailCreate
) -> Message:
    if message := find_created_record(session, Message, request):
        return message
    source = load_document_source(session, actor=actor, order_id=order_id)
    document = build_service_report(session, source)
    values = build_common_values(source.company, source.customer)
    default_text = render_template(DEFAULT_TEMPLATE, {**values, "orderNumber": source.order.number})
    draft = MessageDraft(
        id=request.id,
        customer=source.customer,
        channel=MessageChannel.EMAIL,
        order_id=order_id,
        recipient=request.recipient,
        subject=request.subject or default_text.subject,
        body=request.body or default_text.body,
        attachment=PdfAttachment(f"{document.file_stem}.pdf", render_pdf(document)),
    )
    return queue_message(session, actor=actor, draft=draft)
