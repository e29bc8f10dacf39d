"""Advances, and their deduction on the final invoice. Callers hold the order's lock."""

from collections.abc import Iterable
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_money
from serwo.core.money import ZERO, Amounts, sum_amounts
from serwo.invoices.conditions import match_issued
from serwo.invoices.lines import build_order_lines
from serwo.invoices.models import Invoice, InvoiceAdvance, InvoiceType
from serwo.invoices.totals import (
    RateAmounts,
    get_amount_columns,
    split_advance,
    store_totals,
    subtract_by_rate,
    sum_by_rate,
    sum_documents,
    sum_gross,
    sum_lines,
)
from serwo.orders.invoicing import calculate_uninvoiced_amounts, require_uncancelled_order
from serwo.orders.models import Order

AdvanceAmounts = dict[Invoice, RateAmounts]


def find_open_advances(session: Session, order: Order) -> AdvanceAmounts:
    """Return the issued advances that are not deducted yet, with their corrected amounts."""
    documents = session.scalars(
        select(Invoice)
        .where(Invoice.order_id == order.id, Invoice.base_type == InvoiceType.ADVANCE)
        .where(match_issued())
        .options(selectinload(Invoice.rate_totals))
        .order_by(Invoice.issued_at, Invoice.number)
    ).all()
    advances = {}
    for advance in documents:
        if advance.type is InvoiceType.ADVANCE and not advance.is_deducted:
            corrections = [item for item in documents if item.corrects_id == advance.id]
            totals = sum_documents([advance, *corrections])
            if sum_gross(totals):
                advances[advance] = {
                    rate: item for rate, item in totals.items() if item != Amounts()
                }
    return advances


def sum_advances(advances: Iterable[RateAmounts]) -> RateAmounts:
    return sum_by_rate(item for rate_amounts in advances for item in rate_amounts.items())


def link_advances(invoice: Invoice, advances: AdvanceAmounts) -> None:
    invoice.advances = [
        InvoiceAdvance(
            position=position,
            advance=advance,
            **get_amount_columns(sum_amounts(rate_amounts.values())),
        )
        for position, (advance, rate_amounts) in enumerate(advances.items(), start=1)
    ]


def calculate_available_amounts(order: Order, advances: AdvanceAmounts) -> RateAmounts:
    """Return the part of `order` that is neither invoiced nor covered by `advances`."""
    uninvoiced = sum_by_rate(calculate_uninvoiced_amounts(order))
    return subtract_by_rate(uninvoiced, sum_advances(advances.values()))


def allocate_advance(gross: Decimal, available: RateAmounts) -> RateAmounts:
    available_gross = max(sum_gross(available), ZERO)
    if gross > available_gross:
        raise ConflictError(
            "advance_exceeds_order",
            f"advanceGross {gross} exceeds the order's remaining {available_gross}.",
            {"availableGross": serialize_money(available_gross)},
        )
    return split_advance(gross, available)


def calculate_advance(session: Session, advance: Invoice, order: Order) -> None:
    """Split the `total_gross` of a draft `advance` over the current lines of `order`."""
    earlier_advances = find_open_advances(session, order)
    available = calculate_available_amounts(order, earlier_advances)
    store_totals(advance, allocate_advance(advance.total_gross, available))
    advance.lines = build_order_lines(order)
    is_last_advance = advance.total_gross == sum_gross(available)
    link_advances(advance, earlier_advances if is_last_advance else {})


def calculate_available_increase(
    advance: Invoice, order: Order, advances: AdvanceAmounts
) -> RateAmounts:
    """Return what is left of `order`, both as it is now and as `advance` lists it.

    A correction's FA(3) file confirms the listed order as unchanged, so it cannot cover lines that
    were added since. Those need another advance, which lists the larger order.
    """
    listed = sum_lines(advance.lines)
    covered = sum_advances(
        rate_amounts
        for item, rate_amounts in advances.items()
        if sum_gross(sum_lines(item.lines)) <= sum_gross(listed)
    )
    remainder = subtract_by_rate(listed, covered)
    return {
        rate: min(amounts, remainder.get(rate, Amounts()), key=lambda item: item.gross)
        for rate, amounts in calculate_available_amounts(order, advances).items()
    }


def calculate_advance_difference(
    session: Session, advance: Invoice, order: Order, *, new_gross: Decimal
) -> RateAmounts:
    """Return the amounts of a correction that changes `advance` to `new_gross`.

    A decrease is taken from the advance's own rates, and an increase from the order's remainder.
    """
    if advance.is_deducted:
        raise ConflictError(
            "advance_already_deducted",
            f"Advance {advance.id} is deducted; correct the final invoice instead.",
        )
    advances = find_open_advances(session, order)
    before = advances.get(advance, {})
    increase = new_gross - sum_gross(before)
    if increase > 0:
        require_uncancelled_order(order)
        shares = allocate_advance(increase, calculate_available_increase(advance, order, advances))
        weights = sum_advances([before, shares])
    else:
        weights = before
    return subtract_by_rate(split_advance(new_gross, weights), before)


def deduct_advances(session: Session, invoice: Invoice, order: Order) -> None:
    """Set the totals of `invoice` to its lines minus the open advances of `order`."""
    advances = find_open_advances(session, order)
    if advances and invoice.type is InvoiceType.RECEIPT:
        raise ConflictError(
            "order_has_advances", f"Order {order.id} has advances, so it needs a final invoice."
        )
    remainder = subtract_by_rate(sum_lines(invoice.lines), sum_advances(advances.values()))
    for vat_rate, amounts in remainder.items():
        if amounts.gross < 0:
            raise ConflictError(
                "advances_exceed_invoice",
                f"The advances exceed the lines at VAT rate {vat_rate} by {-amounts.gross}.",
                {"vatRate": vat_rate, "excessGross": serialize_money(-amounts.gross)},
            )
    store_totals(invoice, remainder)
    link_advances(invoice, advances)
    invoice.is_final = bool(advances) and invoice.type is InvoiceType.INVOICE
