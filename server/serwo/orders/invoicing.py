"""What has been invoiced of an order."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_quantity
from serwo.core.money import ZERO, Amounts, VatRate, calculate_line_amounts
from serwo.orders.models import Order, OrderLine
from serwo.orders.transitions import OrderStatus


def require_paid_order(order: Order) -> None:
    if order.is_covered:
        raise ConflictError(
            "order_is_covered",
            f"Order {order.id} has {order.coverage} coverage, so its lines are not chargeable.",
            {"coverage": order.coverage},
        )


def require_uncancelled_order(order: Order) -> None:
    if order.status is OrderStatus.CANCELLED:
        raise ConflictError("order_cancelled", f"Order {order.id} is cancelled.")


def get_uninvoiced_qty(line: OrderLine) -> Decimal:
    """A correction can raise the invoiced quantity above the ordered one, hence the floor of 0."""
    return max(line.qty - line.invoiced_qty, ZERO)


def get_uninvoiced_lines(order: Order) -> list[OrderLine]:
    """Return the lines that an invoice or an advance can take. A covered order is refused."""
    require_paid_order(order)
    return [line for line in order.lines if get_uninvoiced_qty(line)]


def calculate_uninvoiced_amounts(order: Order) -> list[tuple[VatRate, Amounts]]:
    """Return the VAT rate and the amounts left to invoice of each line of `order`."""
    return [
        (
            line.vat_rate,
            calculate_line_amounts(
                qty=get_uninvoiced_qty(line),
                unit_price=line.unit_price,
                vat_rate=line.vat_rate,
                price_mode=order.price_mode,
            ),
        )
        for line in get_uninvoiced_lines(order)
    ]


def calculate_uninvoiced_gross(order: Order) -> Decimal:
    return sum((amounts.gross for _, amounts in calculate_uninvoiced_amounts(order)), ZERO)


def check_uninvoiced_qty(order: Order, *, line_id: UUID, name: str, qty: Decimal) -> None:
    """Refuse to invoice more of an order line than is left. A deleted line has nothing left."""
    require_paid_order(order)
    available_qty = sum(
        (get_uninvoiced_qty(line) for line in order.lines if line.id == line_id), ZERO
    )
    if qty > available_qty:
        raise ConflictError(
            "qty_exceeds_order",
            f"Order line {line_id} has {available_qty} left to invoice, less than {qty}.",
            {"name": name, "availableQty": serialize_quantity(available_qty)},
        )


def store_invoicing_state(order: Order) -> None:
    order.has_uninvoiced_lines = any(
        line.gross and get_uninvoiced_qty(line) for line in order.lines
    )


def add_invoiced_quantities(order: Order, quantities: Mapping[UUID, Decimal]) -> None:
    """Add signed `quantities`, keyed by order line id, to the lines of a locked `order`."""
    for line in order.lines:
        line.invoiced_qty += quantities.get(line.id, ZERO)
