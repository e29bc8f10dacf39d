from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import OFFICE_ROLES, CurrentActor
from serwo.auth.snapshot_session import SnapshotSession
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.payments import balances, open_documents, payable_queries, payables, schemas, service
from serwo.payments.schemas import PayableResponse, PaymentNote, PaymentResponse

router = CommittingRouter(tags=["payments"], dependencies=OFFICE_ROLES)

PaymentId = Annotated[UUID, Path(alias="paymentId")]
PayableId = Annotated[UUID, Path(alias="payableId")]


@router.get("/payments")
def list_payments(
    session: SessionDependency, query: Annotated[schemas.PaymentQuery, Query()]
) -> Page[PaymentResponse]:
    return service.list_payments(session, query=query)


@router.post("/payments", status_code=201)
def create_payment(
    session: SessionDependency, actor: CurrentActor, request: schemas.PaymentCreate
) -> PaymentResponse:
    payment = service.create_payment(session, actor=actor, request=request)
    return service.get_payment(session, payment_id=payment.id)


@router.get("/payments/{paymentId}")
def get_payment(session: SessionDependency, payment_id: PaymentId) -> PaymentResponse:
    return service.get_payment(session, payment_id=payment_id)


@router.patch("/payments/{paymentId}")
def update_payment(
    session: SessionDependency, payment_id: PaymentId, request: PaymentNote
) -> PaymentResponse:
    """Only the note can change. Reverse a payment to correct anything else."""
    service.update_payment(session, payment_id=payment_id, request=request)
    return service.get_payment(session, payment_id=payment_id)


@router.post("/payments/{paymentId}/reverse")
def reverse_payment(
    session: SessionDependency,
    actor: CurrentActor,
    payment_id: PaymentId,
    request: PaymentNote | None = None,
) -> PaymentResponse:
    note = request.note if request else None
    service.reverse_payment(session, actor=actor, payment_id=payment_id, note=note)
    return service.get_payment(session, payment_id=payment_id)


@router.get("/payables")
def list_payables(
    session: SessionDependency, query: Annotated[schemas.PayableQuery, Query()]
) -> Page[schemas.PayableSummary]:
    return payable_queries.list_payables(session, query=query)


@router.post("/payables", status_code=201)
def create_payable(session: SessionDependency, request: schemas.PayableCreate) -> PayableResponse:
    payable = payables.create_payable(session, request=request)
    return payable_queries.get_payable(session, payable_id=payable.id)


@router.get("/payables/{payableId}")
def get_payable(session: SessionDependency, payable_id: PayableId) -> PayableResponse:
    return payable_queries.get_payable(session, payable_id=payable_id)


@router.patch("/payables/{payableId}")
def update_payable(
    session: SessionDependency, payable_id: PayableId, request: schemas.PayableUpdate
) -> PayableResponse:
    payables.update_payable(session, payable_id=payable_id, request=request)
    return payable_queries.get_payable(session, payable_id=payable_id)


@router.delete("/payables/{payableId}", status_code=204)
def delete_payable(session: SessionDependency, payable_id: PayableId) -> None:
    payables.delete_payable(session, payable_id=payable_id)


@router.get("/payable-categories")
def list_payable_categories(session: SessionDependency) -> schemas.PayableCategories:
    return schemas.PayableCategories(categories=payable_queries.list_payable_categories(session))


@router.get("/receivables")
def list_receivables(
    session: SnapshotSession, query: Annotated[schemas.CustomerBalanceQuery, Query()]
) -> schemas.CustomerBalancePage:
    return balances.list_receivables(session, query=query)


@router.get("/receivables/documents")
def list_open_invoices(
    session: SessionDependency, query: Annotated[schemas.OpenInvoiceQuery, Query()]
) -> Page[schemas.OpenInvoice]:
    return open_documents.list_open_invoices(session, query=query)


@router.get("/supplier-balances")
def list_supplier_balances(
    session: SnapshotSession, query: Annotated[schemas.SupplierBalanceQuery, Query()]
) -> schemas.SupplierBalancePage:
    return balances.list_supplier_balances(session, query=query)


@router.get("/supplier-balances/documents")
def list_open_payables(
    session: SessionDependency, query: Annotated[schemas.OpenPayableQuery, Query()]
) -> Page[schemas.OpenDocument]:
    return open_documents.list_open_payables(session, query=query)
