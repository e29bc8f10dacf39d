"""Renders the pages. They have no scripts and load nothing else."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.records import get_record
from serwo.devices.models import Device
from serwo.orders.estimates import find_current_estimate
from serwo.orders.models import EstimateStatus, Order, OrderEstimate
from serwo.orders.transitions import OPEN_STATUSES, UNFINISHED_STATUSES
from serwo.portal.progress import STEP_NAMES, STEP_NUMBERS, get_headline
from serwo.printing.formatting import (
    format_date,
    format_instant,
    format_money,
    format_phone,
    format_quantity,
)

# The URL is a credential, so it must reach no cache, search index or other site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "X-Robots-Tag": "noindex, nofollow",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
}

environment = Environment(
    loader=PackageLoader("serwo.portal"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    date=format_date,
    instant=format_instant,
    money=format_money,
    phone=format_phone,
    quantity=format_quantity,
)


def render_page(template_name: str, status_code: int, **values: Any) -> HTMLResponse:
    content = environment.get_template(template_name).render(values)
    return HTMLResponse(content, status_code, PAGE_HEADERS)


def find_visible_estimate(session: Session, order: Order) -> OrderEstimate | None:
    """Hide the estimate of covered work, and one that can no longer be answered."""
    is_void = order.estimate_status is EstimateStatus.PENDING and order.status not in OPEN_STATUSES
    return None if order.is_covered or is_void else find_current_estimate(session, order)


def render_status_page(
    session: Session, order: Order, *, refusal_code: str | None = None
) -> HTMLResponse:
    estimate = find_visible_estimate(session, order)
    return render_page(
        "status.html",
        409 if refusal_code else 200,
        company=get_company(session),
        order=order,
        is_unfinished=order.status in UNFINISHED_STATUSES,
        device_name=get_record(session, Device, order.device_id).name if order.device_id else None,
        headline=get_headline(order, estimate.status if estimate else None),
        step_names=STEP_NAMES,
        step_number=STEP_NUMBERS.get(order.status),
        estimate=estimate,
        refusal_code=refusal_code,
    )
