"""Parts that come back after the handover, when the order's own lines can no longer change.

The PZ belongs to the correction and not to the order, which would issue the parts again.
"""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.invoices.conditions import match_sales
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType
from serwo.orders.models import Order
from serwo.orders.stock_documents import fetch_delivered_parts
from serwo.orders.transitions import OrderStatus
from serwo.stock.invoice_returns import SaleChange, update_returns


def fetch_sold_lines(session: Session, order: Order) -> list[InvoiceLine]:
    """Return the lines of the order's sales and their corrections. An advance sells no line."""
    statement = (
        select(InvoiceLine)
        .join(Invoice, Invoice.id == InvoiceLine.invoice_id)
        .where(Invoice.order_id == order.id, match_sales())
        .where(Invoice.base_type != InvoiceType.ADVANCE)
    )
    return list(session.scalars(statement))


def sum_quantities_by_product(order: Order, lines: Iterable[InvoiceLine]) -> dict[UUID, Decimal]:
    """A line that invoices an order line counts for that line's product."""
    product_ids: dict[UUID | None, UUID | None] = {line.id: line.product_id for line in order.lines}
    quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        if product_id := product_ids.get(line.order_line_id, line.product_id):
            quantities[product_id] += line.qty
    return quantities


def update_order_returns(session: Session, order: Order, invoice: Invoice) -> None:
    """Apply a newly issued `invoice` of any type to the returns of its locked `order`."""
    has_stock_parts = any(line.stock_product_id for line in order.lines)
    if order.status is not OrderStatus.HANDED_OVER or not has_stock_parts:
        return
    correction_ids = session.scalars(
        select(Invoice.id).filter_by(order_id=order.id, type=InvoiceType.CORRECTION)
    ).all()
    if not correction_ids:
        return
    sold_lines = fetch_sold_lines(session, order)
    new_lines = [line for line in sold_lines if line.invoice_id == invoice.id]
    change = SaleChange(
        invoice_id=invoice.id,
        invoice_number=invoice.number,
        correction_ids=correction_ids,
        delivered_parts=fetch_delivered_parts(session, order),
        sold_quantities=sum_quantities_by_product(order, sold_lines),
        qty_changes=sum_quantities_by_product(order, new_lines),
    )
    update_returns(session, change)
