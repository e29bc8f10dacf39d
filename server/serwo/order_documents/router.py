from enum import StrEnum
from typing import Annotated

from fastapi import Path, Response

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.messages.schemas import MessageResponse
from serwo.messages.service import get_message
from serwo.order_documents import emails
from serwo.order_documents.emails import ServiceReportEmailCreate
from serwo.order_documents.intake import build_device_label, build_intake_receipt
from serwo.order_documents.service_report import build_service_report
from serwo.order_documents.source import load_document_source
from serwo.orders.router import OrderId
from serwo.printing.responses import PDF_RESPONSES, create_pdf_response
from serwo.printing.schemas import PrintDocument

router = CommittingRouter(tags=["orders"], dependencies=ANY_ROLE)


class OrderDocumentKind(StrEnum):
    INTAKE_RECEIPT = "intake-receipt"
    DEVICE_LABEL = "device-label"
    SERVICE_REPORT = "service-report"


DocumentKind = Annotated[OrderDocumentKind, Path(alias="documentKind")]


@router.get("/orders/{orderId}/documents/{documentKind}/print-document")
def get_order_print_document(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, kind: DocumentKind
) -> PrintDocument:
    source = load_document_source(session, actor=actor, order_id=order_id)
    match kind:
        case OrderDocumentKind.INTAKE_RECEIPT:
            return build_intake_receipt(session, source)
        case OrderDocumentKind.DEVICE_LABEL:
            return build_device_label(source)
        case OrderDocumentKind.SERVICE_REPORT:
            return build_service_report(session, source)


@router.get(
    "/orders/{orderId}/documents/{documentKind}/pdf",
    response_class=Response,
    responses=PDF_RESPONSES,
)
def get_order_pdf(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, kind: DocumentKind
) -> Response:
    return create_pdf_response(get_order_print_document(session, actor, order_id, kind))


@router.post("/orders/{orderId}/documents/service-report/email", status_code=201)
def email_service_report(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: ServiceReportEmailCreate,
) -> MessageResponse:
    message = emails.email_service_report(session, actor=actor, order_id=order_id, request=request)
    return get_message(session, actor=actor, message_id=message.id)
