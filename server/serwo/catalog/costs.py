"""Purchase costs: their precision, and who may read them."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from serwo.auth.actor import Actor

UNIT_COST_PRECISION = Decimal("0.0001")


def calculate_unit_cost(*, value: Decimal, qty: Decimal) -> Decimal:
    return (value / qty).quantize(UNIT_COST_PRECISION, ROUND_HALF_UP)


def filter_cost_columns(actor: Actor, *cost_columns: Any) -> tuple[Any, ...]:
    """Return the `cost_columns` to select for `actor`: none for a technician."""
    return () if actor.is_technician else cost_columns
