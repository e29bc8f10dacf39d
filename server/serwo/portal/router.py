from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form, Response
from fastapi.responses import RedirectResponse

from serwo.core.clock import OccurredAt
from serwo.core.database import SessionDependency
from serwo.core.errors import ConflictError, RateLimitError
from serwo.core.rate_limits import ClientAddress, enforce_rate_limit
from serwo.core.records import lock_record
from serwo.core.routing import CommittingRouter
from serwo.orders.estimate_schemas import EstimateAnswer
from serwo.orders.estimates import answer_estimate
from serwo.orders.models import Order
from serwo.orders.status_links import STATUS_PAGE_PREFIX, authenticate_status_link
from serwo.portal.pages import PAGE_HEADERS, render_page, render_status_page

ADDRESS_RATE_LIMIT = "120/minute"

router = CommittingRouter(prefix=STATUS_PAGE_PREFIX, include_in_schema=False)


class EstimateAnswerForm(EstimateAnswer):
    # The estimate that the page showed.
    estimate_id: UUID


def resolve_token(
    session: SessionDependency, client_address: ClientAddress, token: str
) -> Order | Response:
    """Return the order of `token`, or the page that refuses the request."""
    try:
        enforce_rate_limit(ADDRESS_RATE_LIMIT, "status-page", client_address)
    except RateLimitError:
        return render_page("rate_limited.html", 429)
    return authenticate_status_link(session, token=token) or render_page("invalid_link.html", 404)


OrderOrRefusal = Annotated[Order | Response, Depends(resolve_token)]


@router.get("/{token}")
def get_status_page(session: SessionDependency, order: OrderOrRefusal) -> Response:
    return render_status_page(session, order) if isinstance(order, Order) else order


@router.post("/{token}")
def submit_estimate_answer(
    session: SessionDependency,
    order: OrderOrRefusal,
    token: str,
    form: Annotated[EstimateAnswerForm, Form()],
    occurred_at: OccurredAt,
) -> Response:
    if not isinstance(order, Order):
        return order
    lock_record(session, Order, order.id)
    try:
        answer_estimate(session, order, **form.get_fields(), answered_at=occurred_at)
    except ConflictError as error:
        return render_status_page(session, order, refusal_code=error.code)
    # A relative location also works behind a proxy that adds a path prefix.
    return RedirectResponse(token, 303, PAGE_HEADERS)
