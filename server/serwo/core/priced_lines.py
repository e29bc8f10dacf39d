"""What order lines and invoice lines share: a quantity, a net or gross price and a VAT rate."""

from decimal import Decimal

from sqlalchemy.orm import Mapped

from serwo.core.errors import InvalidFieldsError
from serwo.core.fields import (
    Code,
    Money,
    Name,
    PositiveQuantityInput,
    Quantity,
    UnitPrice,
    UnitPriceInput,
)
from serwo.core.models import MoneyColumn, QuantityColumn, UnitPriceColumn
from serwo.core.money import ZERO, Amounts, PriceMode, VatRate, calculate_line_amounts
from serwo.core.schemas import ApiModel, RequestModel

DEFAULT_UNIT = "szt."
MAX_LINE_COUNT = 500


class PricedLineInput(RequestModel):
    name: Name
    unit: Code = DEFAULT_UNIT
    qty: PositiveQuantityInput
    unit_net: UnitPriceInput | None = None
    unit_gross: UnitPriceInput | None = None
    vat_rate: VatRate


class PricedLineResponse(ApiModel):
    name: str
    unit: str
    qty: Quantity
    unit_net: UnitPrice | None
    unit_gross: UnitPrice | None
    vat_rate: VatRate
    net: Money
    vat: Money
    gross: Money


class PricedLine:
    """Columns of a line. The document's price mode decides which unit price is not null."""

    position: Mapped[int]
    name: Mapped[str]
    unit: Mapped[str]
    qty: Mapped[QuantityColumn]
    unit_net: Mapped[UnitPriceColumn | None]
    unit_gross: Mapped[UnitPriceColumn | None]
    vat_rate: Mapped[VatRate]
    net: Mapped[MoneyColumn]
    vat: Mapped[MoneyColumn]
    gross: Mapped[MoneyColumn]

    @property
    def unit_price(self) -> Decimal:
        return self.unit_net or self.unit_gross or ZERO

    @property
    def amounts(self) -> Amounts:
        return Amounts(self.net, self.vat)


def update_line_amounts(line: PricedLine, price_mode: PriceMode, *, path_prefix: str = "") -> None:
    """Check that `line` has the unit price of `price_mode`, and store its net, VAT and gross."""
    unit_prices = {"unitNet": line.unit_net, "unitGross": line.unit_gross}
    expected_field = "unitNet" if price_mode is PriceMode.NET else "unitGross"
    if unit_prices.pop(expected_field) is None:
        raise InvalidFieldsError({path_prefix + expected_field: "required"})
    other_field, other_price = unit_prices.popitem()
    if other_price is not None:
        raise InvalidFieldsError({path_prefix + other_field: "wrong_price_mode"})

    amounts = calculate_line_amounts(
        qty=line.qty, unit_price=line.unit_price, vat_rate=line.vat_rate, price_mode=price_mode
    )
    line.net, line.vat, line.gross = amounts.net, amounts.vat, amounts.gross
