"""Immutable views of an invoice's columns."""

from dataclasses import dataclass
from decimal import Decimal

from serwo.core.money import Amounts, VatRate


@dataclass(frozen=True)
class Party:
    name: str
    nip: str | None
    address: str | None
    postal_code: str | None
    city: str | None

    @property
    def locality(self) -> str:
        return " ".join(filter(None, [self.postal_code, self.city]))

    @property
    def address_lines(self) -> list[str]:
        return list(filter(None, [self.address, self.locality]))


@dataclass(frozen=True)
class LineValues:
    """The absolute values of a line. `unit_price` is net or gross, by the price mode."""

    name: str
    unit: str
    qty: Decimal
    unit_price: Decimal
    vat_rate: VatRate
    amounts: Amounts
