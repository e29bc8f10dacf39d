from fastapi import Response

from serwo.auth.actor import OFFICE_ROLES
from serwo.companies.service import get_company
from serwo.core.database import SessionDependency
from serwo.core.files import describe_file_response
from serwo.core.records import lock_record
from serwo.core.routing import CommittingRouter
from serwo.invoices.details import build_invoice_response
from serwo.invoices.ksef import files, recording
from serwo.invoices.ksef.recording import KsefNumberUpdate
from serwo.invoices.ksef.tax_xml import XML_MEDIA_TYPE, build_file_stem
from serwo.invoices.models import Invoice
from serwo.invoices.router import InvoiceId
from serwo.invoices.schemas import InvoiceResponse
from serwo.printing.responses import create_file_response

router = CommittingRouter(tags=["invoices"], dependencies=OFFICE_ROLES)


@router.get(
    "/invoices/{invoiceId}/ksef-xml",
    response_class=Response,
    responses=describe_file_response(XML_MEDIA_TYPE),
)
def get_ksef_file(session: SessionDependency, invoice_id: InvoiceId) -> Response:
    invoice = lock_record(session, Invoice, invoice_id)
    content = files.share_ksef_file(session, files.get_ksef_file(session, invoice), invoice)
    name = build_file_stem(str(invoice.number), is_test=get_company(session).is_demo)
    return create_file_response(content, media_type=XML_MEDIA_TYPE, name=name, extension="xml")


@router.post("/invoices/{invoiceId}/ksef-xml/rebuild")
def rebuild_ksef_file(session: SessionDependency, invoice_id: InvoiceId) -> InvoiceResponse:
    """Resolve `ksef_reference_missing` or `ksef_file_outdated` after the user's confirmation."""
    invoice = files.rebuild_ksef_file(session, invoice_id=invoice_id)
    return build_invoice_response(session, invoice)


@router.put("/invoices/{invoiceId}/ksef-number")
def record_ksef_number(
    session: SessionDependency, invoice_id: InvoiceId, request: KsefNumberUpdate
) -> InvoiceResponse:
    invoice = recording.record_ksef_number(
        session, invoice_id=invoice_id, ksef_number=request.ksef_number
    )
    return build_invoice_response(session, invoice)
