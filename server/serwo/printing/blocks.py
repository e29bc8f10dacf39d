"""Builders of the blocks that several documents print."""

from collections.abc import Mapping
from decimal import Decimal

from serwo.printing.formatting import format_money
from serwo.printing.schemas import PrintField, TotalsBlock


def build_fields(values: Mapping[str, str | None]) -> list[PrintField]:
    return [PrintField(label=label, value=value) for label, value in values.items() if value]


def build_amounts_block(amounts: Mapping[str, Decimal]) -> TotalsBlock:
    """List `amounts` by label. The last one is the result."""
    fields = build_fields({label: format_money(amount) for label, amount in amounts.items()})
    fields[-1].is_emphasized = True
    return TotalsBlock(fields=fields)
