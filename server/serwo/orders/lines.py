"""Labour and part lines of an order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.catalog.models import Product, ProductKind
from serwo.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from serwo.core.money import ZERO
from serwo.core.priced_lines import MAX_LINE_COUNT, update_line_amounts
from serwo.core.records import update_record
from serwo.orders.access import find_created_child, lock_editable_order, require_open_order
from serwo.orders.invoicing import calculate_uninvoiced_gross
from serwo.orders.models import Order, OrderLine, OrderSignature
from serwo.orders.schemas import OrderLineCreate, OrderLineUpdate
from serwo.orders.stock_documents import rebuild_stock_drafts
from serwo.orders.transitions import OrderStatus

PRICE_FIELDS = {"unit_net", "unit_gross", "vat_rate"}


class LineInvoicedError(ConflictError):
    def __init__(self, line: OrderLine) -> None:
        super().__init__(
            "line_already_invoiced",
            f"Line {line.id} has an invoiced quantity of {line.invoiced_qty}.",
            {"name": line.name},
        )


def require_editable_lines(order: Order) -> None:
    require_open_order(order)
    if order.status is OrderStatus.DONE:
        raise ConflictError("order_lines_locked", f"Order {order.id} is done; reopen it first.")


def fetch_product_kinds(
    session: Session, requests: Sequence[OrderLineCreate]
) -> dict[UUID, ProductKind]:
    """Return the kind of each product that `requests` name, in at most one query."""
    product_ids = {request.product_id for request in requests if request.product_id}
    if not product_ids:
        return {}
    products = session.execute(select(Product.id, Product.kind).where(Product.id.in_(product_ids)))
    product_kinds = {product.id: product.kind for product in products}
    if unknown_ids := product_ids - product_kinds.keys():
        raise NotFoundError("Product", min(unknown_ids))
    return product_kinds


def append_line(
    order: Order,
    request: OrderLineCreate,
    product_kinds: dict[UUID, ProductKind],
    *,
    path_prefix: str = "",
) -> OrderLine:
    if len(order.lines) >= MAX_LINE_COUNT:
        raise ConflictError("too_many_lines", f"An order has at most {MAX_LINE_COUNT} lines.")
    if request.product_id and product_kinds[request.product_id] is not request.kind:
        raise InvalidFieldsError({f"{path_prefix}kind": "invalid"})

    position = order.lines[-1].position + 1 if order.lines else 1
    line = OrderLine(**request.get_fields(), position=position, invoiced_qty=ZERO)
    update_line_amounts(line, order.price_mode, path_prefix=path_prefix)
    order.lines.append(line)
    return line


def complete_line_change(session: Session, order: Order, changed_line: OrderLine) -> None:
    """Apply the rules that depend on all lines of `order`."""
    if order.advance_gross and calculate_uninvoiced_gross(order) < order.advance_gross:
        raise ConflictError(
            "order_total_below_advances",
            f"The uninvoiced total of order {order.id} is below its advances.",
        )
    session.execute(
        update(OrderSignature).where(OrderSignature.order_id == order.id).values(is_outdated=True)
    )
    if changed_line.stock_product_id:
        rebuild_stock_drafts(session, order)


def create_order_line(
    session: Session, *, actor: Actor, order_id: UUID, request: OrderLineCreate
) -> OrderLine:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if line := find_created_child(session, order, OrderLine, request):
        return line
    require_editable_lines(order)
    line = append_line(order, request, fetch_product_kinds(session, [request]))
    complete_line_change(session, order, line)
    return line


def find_line(order: Order, line_id: UUID) -> OrderLine | None:
    return next((line for line in order.lines if line.id == line_id), None)


def update_order_line(
    session: Session, *, actor: Actor, order_id: UUID, line_id: UUID, request: OrderLineUpdate
) -> OrderLine:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    require_editable_lines(order)
    line = find_line(order, line_id)
    if line is None:
        raise NotFoundError("OrderLine", line_id)

    changes = {
        name: value
        for name, value in request.get_sent_fields().items()
        if value != getattr(line, name)
    }
    if not changes:
        return line
    update_record(line, changes)
    if line.invoiced_qty and (line.qty < line.invoiced_qty or PRICE_FIELDS & changes.keys()):
        raise LineInvoicedError(line)
    update_line_amounts(line, order.price_mode)
    complete_line_change(session, order, line)
    return line


def delete_order_line(session: Session, *, actor: Actor, order_id: UUID, line_id: UUID) -> None:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    line = find_line(order, line_id)
    if line is None:
        return
    require_editable_lines(order)
    if line.invoiced_qty:
        raise LineInvoicedError(line)
    order.lines.remove(line)
    complete_line_change(session, order, line)
