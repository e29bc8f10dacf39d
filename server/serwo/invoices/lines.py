"""Building invoice lines from a request, an order or another document."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.core.errors import NotFoundError
from serwo.core.money import PriceMode
from serwo.core.priced_lines import PricedLine, PricedLineInput, update_line_amounts
from serwo.invoices.models import InvoiceLine
from serwo.orders.invoicing import get_uninvoiced_lines, get_uninvoiced_qty
from serwo.orders.models import Order


def copy_product_markers(session: Session, lines: list[InvoiceLine]) -> None:
    """Give each of `lines` the GTU code and the split payment flag of its product."""
    product_ids = {line.product_id for line in lines if line.product_id}
    if not product_ids:
        return
    statement = select(Product).where(Product.id.in_(product_ids))
    products = {product.id: product for product in session.scalars(statement)}
    if unknown_ids := product_ids - products.keys():
        raise NotFoundError("Product", min(unknown_ids))
    for line in lines:
        if line.product_id:
            product = products[line.product_id]
            line.gtu_code, line.is_split_payment = product.gtu_code, product.is_split_payment


def copy_line_references(source: InvoiceLine, target: InvoiceLine) -> None:
    target.product_id, target.order_line_id = source.product_id, source.order_line_id
    target.gtu_code, target.is_split_payment = source.gtu_code, source.is_split_payment


def copy_priced_line(
    source: PricedLine, *, position: int, qty: Decimal, price_mode: PriceMode
) -> InvoiceLine:
    line = InvoiceLine(
        position=position,
        name=source.name,
        unit=source.unit,
        qty=qty,
        unit_net=source.unit_net,
        unit_gross=source.unit_gross,
        vat_rate=source.vat_rate,
    )
    update_line_amounts(line, price_mode)
    return line


def build_request_lines(
    inputs: Sequence[PricedLineInput], price_mode: PriceMode
) -> list[InvoiceLine]:
    lines = []
    for index, line_input in enumerate(inputs):
        line = InvoiceLine(**line_input.get_fields(), position=index + 1)
        update_line_amounts(line, price_mode, path_prefix=f"lines.{index}.")
        lines.append(line)
    return lines


def build_order_lines(order: Order) -> list[InvoiceLine]:
    """Return what is not invoiced yet of `order`."""
    lines = []
    for position, source in enumerate(get_uninvoiced_lines(order), start=1):
        line = copy_priced_line(
            source, position=position, qty=get_uninvoiced_qty(source), price_mode=order.price_mode
        )
        line.product_id, line.order_line_id = source.product_id, source.id
        lines.append(line)
    return lines


def copy_invoice_lines(sources: Iterable[InvoiceLine], price_mode: PriceMode) -> list[InvoiceLine]:
    """Copy the corrected values of `sources`, without lines that were corrected to nothing."""
    lines = []
    remaining_sources = (source for source in sources if source.after.qty)
    for position, source in enumerate(remaining_sources, start=1):
        line = copy_priced_line(
            source, position=position, qty=source.after.qty, price_mode=price_mode
        )
        copy_line_references(source, line)
        lines.append(line)
    return lines


def sum_order_line_quantities(lines: Iterable[InvoiceLine]) -> dict[UUID, Decimal]:
    quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        if line.order_line_id:
            quantities[line.order_line_id] += line.qty
    return quantities
