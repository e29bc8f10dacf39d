from datetime import datetime
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Path, Response

from serwo.auth.actor import OFFICE_ROLES
from serwo.companies.service import get_company
from serwo.core.database import SessionDependency
from serwo.core.files import describe_file_response
from serwo.core.records import lock_record
from serwo.core.schemas import ApiModel
from serwo.invoices.ksef import files, recording
from serwo.invoices.ksef.recording import KsefNumberUpdate
from serwo.invoices.ksef.tax_xml import XML_MEDIA_TYPE, build_file_name
from serwo.invoices.models import Invoice

router = APIRouter(dependencies=OFFICE_ROLES)

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


class InvoiceKsefResponse(ApiModel):
    id: UUID
    ksef_number: str | None
    ksef_shared_at: datetime | None


@router.get(
    "/invoices/{invoiceId}/ksef-xml",
    response_class=Response,
    responses=describe_file_response(XML_MEDIA_TYPE),
)
def get_ksef_file(session: SessionDependency, invoice_id: InvoiceId) -> Response:
    invoice = lock_record(session, Invoice, invoice_id)
    content = files.share_ksef_file(session, files.get_ksef_file(session, invoice), invoice)
    file_name = build_file_name(str(invoice.number), "xml", is_test=get_company(session).is_demo)
    headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name)}"}
    return Response(content, media_type=XML_MEDIA_TYPE, headers=headers)


@router.post("/invoices/{invoiceId}/ksef-xml/rebuild")
def rebuild_ksef_file(session: SessionDependency, invoice_id: InvoiceId) -> InvoiceKsefResponse:
    """Resolve `ksef_reference_missing` or `ksef_file_outdated` after the user's confirmation."""
    invoice = files.rebuild_ksef_file(session, invoice_id=invoice_id)
    return InvoiceKsefResponse.model_validate(invoice)


@router.put("/invoices/{invoiceId}/ksef-number")
def record_ksef_number(
    session: SessionDependency, invoice_id: InvoiceId, request: KsefNumberUpdate
) -> InvoiceKsefResponse:
    invoice = recording.record_ksef_number(
        session, invoice_id=invoice_id, ksef_number=request.ksef_number
    )
    return InvoiceKsefResponse.model_validate(invoice)
