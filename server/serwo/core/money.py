"""Rounding and line totals. `test-vectors/rules.json` keeps the app's copy in agreement."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

ZERO = Decimal("0.00")
GROSZ = Decimal("0.01")


class VatRate(StrEnum):
    RATE_23 = "23"
    RATE_8 = "8"
    RATE_5 = "5"
    RATE_0 = "0"
    EXEMPT = "zw"

    @property
    def percent(self) -> Decimal:
        return Decimal(0) if self is VatRate.EXEMPT else Decimal(self.value)


class PriceMode(StrEnum):
    NET = "net"
    GROSS = "gross"


@dataclass(frozen=True)
class Amounts:
    net: Decimal = ZERO
    vat: Decimal = ZERO

    @property
    def gross(self) -> Decimal:
        return self.net + self.vat

    def __add__(self, other: "Amounts") -> "Amounts":
        return Amounts(self.net + other.net, self.vat + other.vat)

    def __sub__(self, other: "Amounts") -> "Amounts":
        return Amounts(self.net - other.net, self.vat - other.vat)


def round_money(value: Decimal) -> Decimal:
    """Round `value` to 0.01, half away from zero. Adding ZERO turns -0.00 into 0.00."""
    return value.quantize(GROSZ, ROUND_HALF_UP) + ZERO


def split_gross(gross: Decimal, vat_rate: VatRate) -> Amounts:
    vat = round_money(gross * vat_rate.percent / (100 + vat_rate.percent))
    return Amounts(gross - vat, vat)


def calculate_line_amounts(
    *, qty: Decimal, unit_price: Decimal, vat_rate: VatRate, price_mode: PriceMode
) -> Amounts:
    value = round_money(qty * unit_price)
    if price_mode is PriceMode.GROSS:
        return split_gross(value, vat_rate)
    return Amounts(value, round_money(value * vat_rate.percent / 100))


def sum_amounts(amounts: Iterable[Amounts]) -> Amounts:
    return sum(amounts, Amounts())
