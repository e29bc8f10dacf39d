from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form, Path
from fastapi.responses import FileResponse

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.clock import OccurredAt
from serwo.core.database import SessionDependency
from serwo.core.errors import ConflictError
from serwo.core.files import describe_file_response
from serwo.core.pagination import Page
from serwo.core.query_parser import QueryParser
from serwo.core.routing import CommittingRouter
from serwo.orders import (
    checklists,
    details,
    estimates,
    lines,
    photos,
    queries,
    service,
    signatures,
    status,
    status_links,
    stock_documents,
)
from serwo.orders.access import lock_editable_order
from serwo.orders.checklist_schemas import OrderChecklistUpdate
from serwo.orders.estimate_schemas import EstimateAnswer, EstimateCreate
from serwo.orders.photos import OrderPhotoCreate, PhotoSize
from serwo.orders.schemas import (
    OrderCreate,
    OrderLineCreate,
    OrderLineResponse,
    OrderLineUpdate,
    OrderPhotoResponse,
    OrderQuery,
    OrderResponse,
    OrderSignatureCreate,
    OrderSignatureResponse,
    OrderStatusRequest,
    OrderSummary,
    OrderUpdate,
    StatusLinkResponse,
)
from serwo.stock.document_queries import get_stock_document
from serwo.stock.document_schemas import StockDocumentResponse

router = CommittingRouter(tags=["orders"], dependencies=ANY_ROLE)

OrderId = Annotated[UUID, Path(alias="orderId")]
LineId = Annotated[UUID, Path(alias="lineId")]
PhotoId = Annotated[UUID, Path(alias="photoId")]
EstimateId = Annotated[UUID, Path(alias="estimateId")]
ORDER_QUERY_PARSER = QueryParser(OrderQuery)


@router.get("/orders", openapi_extra=ORDER_QUERY_PARSER.openapi_extra)
def list_orders(
    session: SessionDependency, query: Annotated[OrderQuery, Depends(ORDER_QUERY_PARSER)]
) -> Page[OrderSummary]:
    return queries.list_orders(session, query=query)


@router.post("/orders", status_code=201)
def create_order(
    session: SessionDependency, actor: CurrentActor, request: OrderCreate, occurred_at: OccurredAt
) -> OrderResponse:
    order = service.create_order(session, actor=actor, request=request, occurred_at=occurred_at)
    return details.get_order(session, actor=actor, order_id=order.id)


@router.get("/orders/{orderId}")
def get_order(session: SessionDependency, actor: CurrentActor, order_id: OrderId) -> OrderResponse:
    return details.get_order(session, actor=actor, order_id=order_id)


@router.patch("/orders/{orderId}")
def update_order(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: OrderUpdate,
    occurred_at: OccurredAt,
) -> OrderResponse:
    service.update_order(
        session, actor=actor, order_id=order_id, request=request, occurred_at=occurred_at
    )
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/status")
def change_order_status(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: OrderStatusRequest,
    occurred_at: OccurredAt,
) -> OrderResponse:
    status.change_order_status(
        session, actor=actor, order_id=order_id, request=request, occurred_at=occurred_at
    )
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/lines", status_code=201)
def create_order_line(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, request: OrderLineCreate
) -> OrderLineResponse:
    line = lines.create_order_line(session, actor=actor, order_id=order_id, request=request)
    return details.get_order_line(session, line)


@router.patch("/orders/{orderId}/lines/{lineId}")
def update_order_line(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    line_id: LineId,
    request: OrderLineUpdate,
) -> OrderLineResponse:
    line = lines.update_order_line(
        session, actor=actor, order_id=order_id, line_id=line_id, request=request
    )
    return details.get_order_line(session, line)


@router.delete("/orders/{orderId}/lines/{lineId}", status_code=204)
def delete_order_line(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, line_id: LineId
) -> None:
    lines.delete_order_line(session, actor=actor, order_id=order_id, line_id=line_id)


@router.post("/orders/{orderId}/stock-issue")
def post_order_stock_issue(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId
) -> StockDocumentResponse:
    document = stock_documents.post_order_stock_issue(session, actor=actor, order_id=order_id)
    return get_stock_document(session, actor=actor, document_id=document.id)


@router.post("/orders/{orderId}/signature", status_code=201)
def create_order_signature(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: OrderSignatureCreate,
    occurred_at: OccurredAt,
) -> OrderSignatureResponse:
    signature = signatures.create_order_signature(
        session, actor=actor, order_id=order_id, request=request, occurred_at=occurred_at
    )
    return OrderSignatureResponse.model_validate(signature)


@router.post("/orders/{orderId}/photos", status_code=201)
def create_order_photo(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: Annotated[OrderPhotoCreate, Form(media_type="multipart/form-data")],
) -> OrderPhotoResponse:
    photo = photos.create_order_photo(session, actor=actor, order_id=order_id, request=request)
    return OrderPhotoResponse.model_validate(photo)


@router.get(
    "/orders/{orderId}/photos/{photoId}",
    response_class=FileResponse,
    responses=describe_file_response("image/jpeg"),
)
def get_order_photo(
    session: SessionDependency,
    order_id: OrderId,
    photo_id: PhotoId,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    photo = photos.get_order_photo(session, order_id=order_id, photo_id=photo_id)
    return FileResponse(photos.get_photo_path(photo, size), headers={"Cache-Control": "private"})


@router.delete("/orders/{orderId}/photos/{photoId}", status_code=204)
def delete_order_photo(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, photo_id: PhotoId
) -> None:
    photos.delete_order_photo(session, actor=actor, order_id=order_id, photo_id=photo_id)


@router.patch("/orders/{orderId}/checklist")
def update_order_checklist(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    request: OrderChecklistUpdate,
) -> OrderResponse:
    checklists.update_order_checklist(session, actor=actor, order_id=order_id, request=request)
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/estimates", status_code=201)
def create_order_estimate(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, request: EstimateCreate
) -> OrderResponse:
    """Store the current lines as the order's estimate, and return the order."""
    estimates.create_estimate(session, actor=actor, order_id=order_id, request=request)
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/estimates/{estimateId}/answer")
def answer_order_estimate(
    session: SessionDependency,
    actor: CurrentActor,
    order_id: OrderId,
    estimate_id: EstimateId,
    request: EstimateAnswer,
    occurred_at: OccurredAt,
) -> OrderResponse:
    """Record an answer that the customer gave by phone."""
    estimates.answer_estimate(
        session,
        lock_editable_order(session, actor=actor, order_id=order_id),
        estimate_id=estimate_id,
        is_accepted=request.is_accepted,
        answered_at=occurred_at,
        recorded_by=actor,
    )
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/return-unrepaired")
def return_order_unrepaired(
    session: SessionDependency, actor: CurrentActor, order_id: OrderId, occurred_at: OccurredAt
) -> OrderResponse:
    estimates.return_unrepaired(session, actor=actor, order_id=order_id, occurred_at=occurred_at)
    return details.get_order(session, actor=actor, order_id=order_id)


@router.post("/orders/{orderId}/status-link")
def create_status_link(session: SessionDependency, order_id: OrderId) -> StatusLinkResponse:
    """Return the order's link. If it has none that is valid, create one."""
    link = status_links.get_or_create_status_link(session, order_id=order_id)
    if link is None:
        raise ConflictError("status_link_expired", f"The links of order {order_id} have expired.")
    return link


@router.delete("/orders/{orderId}/status-link", status_code=204)
def revoke_status_link(session: SessionDependency, actor: CurrentActor, order_id: OrderId) -> None:
    status_links.revoke_status_link(session, actor=actor, order_id=order_id)
