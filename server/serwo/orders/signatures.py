from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.records import add_record
from serwo.orders.access import find_created_child, lock_editable_order
from serwo.orders.models import OrderSignature
from serwo.orders.schemas import OrderSignatureCreate


def create_order_signature(
    session: Session,
    *,
    actor: Actor,
    order_id: UUID,
    request: OrderSignatureCreate,
    occurred_at: datetime,
) -> OrderSignature:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if signature := find_created_child(session, order, OrderSignature, request):
        return signature

    # The totals differ when someone changed the lines while the signer's phone was offline.
    signed_total = order.totals.gross if request.total_gross is None else request.total_gross
    signature = OrderSignature(
        **request.get_fields(exclude={"total_gross"}),
        order_id=order_id,
        total_gross=signed_total,
        signed_at=occurred_at,
        is_outdated=signed_total != order.totals.gross,
    )
    return add_record(session, signature)
