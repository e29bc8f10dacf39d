"""The link to an order's status page. Its token is the page's only credential."""

import re
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.clock import get_now
from serwo.core.config import get_settings
from serwo.core.records import add_record, get_record, lock_record
from serwo.core.tenancy import set_company_id
from serwo.orders.access import lock_editable_order
from serwo.orders.models import Order, OrderStatusChange, StatusLink
from serwo.orders.schemas import StatusLinkResponse
from serwo.orders.transitions import OPEN_STATUSES

# Short, because the link is sent by SMS.
STATUS_PAGE_PREFIX = "/s"
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(r"[0-9a-f]{32}")
CLOSED_ORDER_LINK_LIFETIME = timedelta(days=14)


def build_status_url(token: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}{STATUS_PAGE_PREFIX}/{token}"


def parse_status_token(url: str) -> str | None:
    """Ignore the host of `url`, so that printed codes outlive a change of PUBLIC_URL."""
    _, separator, token = url.partition("#")[0].rpartition(f"{STATUS_PAGE_PREFIX}/")
    return token if separator else None


def get_link_expiry(session: Session, order: Order) -> datetime | None:
    if order.status in OPEN_STATUSES:
        return None
    statement = select(func.max(OrderStatusChange.occurred_at)).filter_by(order_id=order.id)
    return session.scalars(statement).one() + CLOSED_ORDER_LINK_LIFETIME


def is_expired(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at <= get_now()


def get_or_create_status_link(session: Session, *, order_id: UUID) -> StatusLinkResponse | None:
    """Return `None` once the links of the order have expired."""
    expires_at = get_link_expiry(session, lock_record(session, Order, order_id))
    if is_expired(expires_at):
        return None
    link = session.scalar(select(StatusLink).filter_by(order_id=order_id, revoked_at=None))
    if link is None:
        token = secrets.token_hex(TOKEN_BYTE_COUNT)
        link = add_record(session, StatusLink(order_id=order_id, token=token))
    return StatusLinkResponse(url=build_status_url(link.token), expires_at=expires_at)


def revoke_status_link(session: Session, *, actor: Actor, order_id: UUID) -> None:
    lock_editable_order(session, actor=actor, order_id=order_id)
    statement = update(StatusLink).filter_by(order_id=order_id, revoked_at=None)
    session.execute(statement.values(revoked_at=get_now()))


def authenticate_status_link(session: Session, *, token: str) -> Order | None:
    """Return the order of a valid `token`, and restrict `session` to its company."""
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    statement = select(StatusLink).filter_by(token=token, revoked_at=None)
    link = session.scalar(statement.execution_options(all_companies=True))
    if link is None:
        return None
    set_company_id(session, link.company_id)
    order = get_record(session, Order, link.order_id)
    return None if is_expired(get_link_expiry(session, order)) else order
