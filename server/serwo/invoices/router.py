from typing import Annotated
from uuid import UUID

from fastapi import Path, Query, Response

from serwo.auth.actor import OFFICE_ROLES, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.records import get_record
from serwo.core.routing import CommittingRouter
from serwo.invoices import (
    conversions,
    corrections,
    drafts,
    emails,
    issuing,
    order_billing,
    queries,
    stock_issues,
)
from serwo.invoices.details import build_invoice_response
from serwo.invoices.models import Invoice
from serwo.invoices.printout import build_print_document
from serwo.invoices.schemas import (
    CorrectionCreate,
    CorrectionFields,
    InvoiceConversion,
    InvoiceCreate,
    InvoiceEmailCreate,
    InvoiceQuery,
    InvoiceResponse,
    InvoiceSummary,
    InvoiceUpdate,
    OrderBillingResponse,
)
from serwo.messages.schemas import MessageResponse
from serwo.messages.service import get_message
from serwo.printing.responses import PDF_RESPONSES, create_pdf_response
from serwo.printing.schemas import PrintDocument
from serwo.stock.document_queries import get_stock_document
from serwo.stock.document_schemas import StockDocumentResponse

router = CommittingRouter(tags=["invoices"], dependencies=OFFICE_ROLES)

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


@router.get("/invoices")
def list_invoices(
    session: SessionDependency, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceSummary]:
    return queries.list_invoices(session, query=query)


@router.post("/invoices", status_code=201)
def create_invoice(session: SessionDependency, request: InvoiceCreate) -> InvoiceResponse:
    return build_invoice_response(session, drafts.create_invoice(session, request=request))


@router.get("/invoices/{invoiceId}")
def get_invoice(session: SessionDependency, invoice_id: InvoiceId) -> InvoiceResponse:
    return build_invoice_response(session, get_record(session, Invoice, invoice_id))


@router.patch("/invoices/{invoiceId}")
def update_invoice(
    session: SessionDependency, invoice_id: InvoiceId, request: InvoiceUpdate
) -> InvoiceResponse:
    invoice = drafts.update_invoice(session, invoice_id=invoice_id, request=request)
    return build_invoice_response(session, invoice)


@router.delete("/invoices/{invoiceId}", status_code=204)
def delete_invoice(session: SessionDependency, invoice_id: InvoiceId) -> None:
    drafts.delete_invoice(session, invoice_id=invoice_id)


@router.post("/invoices/{invoiceId}/issue")
def issue_invoice(session: SessionDependency, invoice_id: InvoiceId) -> InvoiceResponse:
    return build_invoice_response(session, issuing.issue_invoice(session, invoice_id=invoice_id))


@router.post("/invoices/{invoiceId}/convert")
def convert_invoice(
    session: SessionDependency, invoice_id: InvoiceId, request: InvoiceConversion | None = None
) -> InvoiceResponse:
    """Draft the invoice of an issued pro forma or receipt, or return the existing one."""
    invoice = conversions.convert_invoice(
        session, invoice_id=invoice_id, customer_id=request.customer_id if request else None
    )
    return build_invoice_response(session, invoice)


@router.post("/invoices/{invoiceId}/corrections", status_code=201)
def create_correction(
    session: SessionDependency, invoice_id: InvoiceId, request: CorrectionCreate
) -> InvoiceResponse:
    correction = corrections.create_correction(session, invoice_id=invoice_id, request=request)
    return build_invoice_response(session, correction)


@router.put("/invoices/{invoiceId}/correction")
def replace_correction(
    session: SessionDependency, invoice_id: InvoiceId, request: CorrectionFields
) -> InvoiceResponse:
    """Replace the content of the draft correction `invoiceId`."""
    correction = corrections.replace_correction(session, invoice_id=invoice_id, request=request)
    return build_invoice_response(session, correction)


@router.get("/invoices/{invoiceId}/print-document")
def get_invoice_print_document(session: SessionDependency, invoice_id: InvoiceId) -> PrintDocument:
    return build_print_document(session, get_record(session, Invoice, invoice_id))


@router.get("/invoices/{invoiceId}/pdf", response_class=Response, responses=PDF_RESPONSES)
def get_invoice_pdf(session: SessionDependency, invoice_id: InvoiceId) -> Response:
    return create_pdf_response(get_invoice_print_document(session, invoice_id))


@router.post("/invoices/{invoiceId}/email", status_code=201)
def email_invoice(
    session: SessionDependency,
    actor: CurrentActor,
    invoice_id: InvoiceId,
    request: InvoiceEmailCreate,
) -> MessageResponse:
    message = emails.email_invoice(session, actor=actor, invoice_id=invoice_id, request=request)
    return get_message(session, actor=actor, message_id=message.id)


@router.post("/invoices/{invoiceId}/stock-issue")
def create_invoice_stock_issue(
    session: SessionDependency, actor: CurrentActor, invoice_id: InvoiceId
) -> StockDocumentResponse:
    """Draft the WZ of a sale without an order, or return the existing one."""
    document = stock_issues.create_stock_issue(session, invoice_id=invoice_id)
    return get_stock_document(session, actor=actor, document_id=document.id)


@router.get("/orders/{orderId}/billing")
def get_order_billing(
    session: SessionDependency, order_id: Annotated[UUID, Path(alias="orderId")]
) -> OrderBillingResponse:
    return order_billing.get_order_billing(session, order_id=order_id)
