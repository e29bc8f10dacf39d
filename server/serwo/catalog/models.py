from enum import StrEnum

from sqlalchemy import Computed, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import QuantityColumn, SortedTextColumn, TenantModel, UnitPriceColumn
from serwo.core.money import ZERO, VatRate
from serwo.core.search import create_search_column, create_search_index


class ProductKind(StrEnum):
    PART = "part"
    LABOUR = "labour"


class Product(TenantModel):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("company_id", "sku"),
        Index(None, "company_id", "name", "id"),
        Index(None, "company_id", "barcode"),
        Index(
            "ix_products_low_stock",
            "company_id",
            "name",
            "id",
            postgresql_where=text("is_low_stock"),
        ),
        create_search_index("products"),
    )
    event_entity = "product"

    kind: Mapped[ProductKind] = mapped_column(default=ProductKind.PART)
    sku: Mapped[str]
    barcode: Mapped[str | None]
    name: Mapped[SortedTextColumn]
    unit: Mapped[str]
    price_net: Mapped[UnitPriceColumn]
    cost_net: Mapped[UnitPriceColumn] = mapped_column(default=ZERO)
    vat_rate: Mapped[VatRate]
    min_stock: Mapped[QuantityColumn] = mapped_column(default=ZERO)
    # The sum of the stock levels in all warehouses. Posting a stock document updates it.
    total_qty: Mapped[QuantityColumn] = mapped_column(server_default="0")
    is_low_stock: Mapped[bool] = mapped_column(
        Computed("kind = 'part' AND NOT is_archived AND total_qty < min_stock", persisted=True)
    )
    # The JPK_V7 goods and services group, "01" to "13".
    gtu_code: Mapped[str | None]
    # Listed in Annex 15 of the VAT Act, so a large invoice needs the split payment note.
    is_split_payment: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("name", "sku", "barcode")

    @property
    def has_stock_value(self) -> bool:
        return self.cost_net > 0 and self.total_qty > 0
