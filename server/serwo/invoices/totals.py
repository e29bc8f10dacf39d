"""Amounts per VAT rate."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal

from serwo.core.money import Amounts, VatRate, round_money, split_gross, sum_amounts
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceRateTotal

RateAmounts = dict[VatRate, Amounts]


def sum_by_rate(items: Iterable[tuple[VatRate, Amounts]]) -> RateAmounts:
    """Sum `items` per rate, from the highest rate to the exemption."""
    sums: defaultdict[VatRate, Amounts] = defaultdict(Amounts)
    for vat_rate, amounts in items:
        sums[vat_rate] += amounts
    return {vat_rate: sums[vat_rate] for vat_rate in VatRate if vat_rate in sums}


def subtract_by_rate(minuend: RateAmounts, subtrahend: RateAmounts) -> RateAmounts:
    negated_items = [(vat_rate, Amounts() - amounts) for vat_rate, amounts in subtrahend.items()]
    return sum_by_rate([*minuend.items(), *negated_items])


def sum_gross(rate_amounts: RateAmounts) -> Decimal:
    return sum_amounts(rate_amounts.values()).gross


def sum_lines(lines: list[InvoiceLine]) -> RateAmounts:
    """Sum `lines` per rate. A corrected line leaves its old rate and enters its new one."""
    after = sum_by_rate((line.vat_rate, line.after.amounts) for line in lines)
    before = sum_by_rate(
        (values.vat_rate, values.amounts) for line in lines if (values := line.before)
    )
    return subtract_by_rate(after, before)


def sum_documents(invoices: Iterable[Invoice]) -> RateAmounts:
    return sum_by_rate(
        (total.vat_rate, total.amounts) for invoice in invoices for total in invoice.rate_totals
    )


def split_advance(gross: Decimal, available: RateAmounts) -> RateAmounts:
    """Split `gross` in proportion to the `available` gross per rate, whose sum must cover it.

    Each share is taken from what the previous ones left, so the shares add up to `gross` exactly
    and none exceeds its rate's available gross.
    """
    weights = {rate: amounts.gross for rate, amounts in available.items() if amounts.gross > 0}
    remaining_gross, remaining_weight = gross, sum(weights.values())
    shares = {}
    for vat_rate, weight in weights.items():
        share = round_money(remaining_gross * weight / remaining_weight)
        if share:
            shares[vat_rate] = split_gross(share, vat_rate)
        remaining_gross -= share
        remaining_weight -= weight
    return shares


def get_amount_columns(amounts: Amounts) -> dict[str, Decimal]:
    return {"net": amounts.net, "vat": amounts.vat, "gross": amounts.gross}


def store_totals(invoice: Invoice, rate_amounts: RateAmounts) -> None:
    if invoice.rate_amounts != rate_amounts:
        invoice.rate_totals = [
            InvoiceRateTotal(position=position, vat_rate=vat_rate, **get_amount_columns(amounts))
            for position, (vat_rate, amounts) in enumerate(rate_amounts.items(), start=1)
        ]
    total = sum_amounts(rate_amounts.values())
    invoice.total_net, invoice.total_vat, invoice.total_gross = total.net, total.vat, total.gross
