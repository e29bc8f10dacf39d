import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serwo.core.models import (
    MoneyColumn,
    QuantityColumn,
    SortedTextColumn,
    TenantModel,
    UnitPriceColumn,
    create_tenant_foreign_key,
)
from serwo.core.search import create_search_column, create_search_index


class StockDocumentType(StrEnum):
    PZ = "PZ"  # Goods received.
    WZ = "WZ"  # Goods issued.
    MM = "MM"  # Transfer between warehouses.
    INW = "INW"  # Stocktake.


class StockDocumentStatus(StrEnum):
    DRAFT = "draft"
    POSTED = "posted"


class Warehouse(TenantModel):
    __tablename__ = "warehouses"
    __table_args__ = (
        create_tenant_foreign_key("technician_id", "users"),
        UniqueConstraint("company_id", "technician_id"),
        Index(None, "company_id", unique=True, postgresql_where=text("is_main")),
    )
    event_entity = "warehouse"

    name: Mapped[SortedTextColumn]
    is_main: Mapped[bool] = mapped_column(default=False)
    is_van: Mapped[bool] = mapped_column(default=False)
    technician_id: Mapped[UUID | None]
    is_archived: Mapped[bool] = mapped_column(default=False)

    @property
    def is_active_van(self) -> bool:
        return self.is_van and not self.is_archived


class StockLevel(TenantModel):
    """The sum of a product's movements in one warehouse. A missing row means 0."""

    __tablename__ = "stock_levels"
    __table_args__ = (
        create_tenant_foreign_key("product_id", "products"),
        create_tenant_foreign_key("warehouse_id", "warehouses"),
        UniqueConstraint("company_id", "product_id", "warehouse_id"),
        Index(None, "company_id", "warehouse_id"),
        CheckConstraint("qty >= 0", name="qty_not_negative"),
    )
    event_entity = "stockLevel"

    product_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    qty: Mapped[QuantityColumn]


class StockDocument(TenantModel):
    __tablename__ = "stock_documents"
    __table_args__ = (
        create_tenant_foreign_key("warehouse_id", "warehouses"),
        create_tenant_foreign_key("target_warehouse_id", "warehouses"),
        create_tenant_foreign_key("supplier_id", "suppliers"),
        create_tenant_foreign_key("customer_id", "customers"),
        create_tenant_foreign_key("order_id", "orders"),
        UniqueConstraint("company_id", "type", "number"),
        UniqueConstraint("company_id", "invoice_id"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "type", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "company_id", "customer_id", "posted_at", "id"),
        Index(None, "company_id", "supplier_id"),
        Index(None, "company_id", "order_id"),
        Index(None, "company_id", "date"),
        create_search_index("stock_documents"),
    )
    event_entity = "stockDocument"

    type: Mapped[StockDocumentType]
    status: Mapped[StockDocumentStatus] = mapped_column(default=StockDocumentStatus.DRAFT)
    number: Mapped[str | None]
    # The day of posting. A draft has the day of its creation.
    date: Mapped[datetime.date]
    posted_at: Mapped[datetime.datetime | None]
    warehouse_id: Mapped[UUID]
    target_warehouse_id: Mapped[UUID | None]
    supplier_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]
    # Set on the WZ that issues an order's parts and on the PZ that returns them.
    order_id: Mapped[UUID | None]
    # The invoice of a WZ, or the correction of a PZ. No foreign key: invoices are a higher layer.
    invoice_id: Mapped[UUID | None]
    # The number of the order, the invoice or the supplier's document.
    reference_number: Mapped[str | None]
    note: Mapped[str | None]
    # Copied on posting, so that a search of the timeline reads no lines.
    first_line_name: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("number", "reference_number")

    lines: Mapped[list["StockDocumentLine"]] = relationship(
        foreign_keys="StockDocumentLine.document_id",
        order_by="StockDocumentLine.position",
        cascade="all, delete-orphan",
    )


class StockDocumentLine(TenantModel):
    __tablename__ = "stock_document_lines"
    __table_args__ = (
        create_tenant_foreign_key("document_id", "stock_documents"),
        create_tenant_foreign_key("product_id", "products"),
    )
    event_entity = "stockDocument"
    event_id_attribute = "document_id"

    document_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    product_id: Mapped[UUID]
    # Copies of the product's fields, so that a posted document never changes.
    sku: Mapped[str]
    name: Mapped[str]
    unit: Mapped[str]
    # On an INW, the counted quantity.
    qty: Mapped[QuantityColumn]
    # Never null once posted.
    unit_cost: Mapped[UnitPriceColumn | None]
    # On an INW, the stock level that the count is compared with.
    book_qty: Mapped[QuantityColumn | None]


class StockMovement(TenantModel):
    """One change of one stock level. Rows are only inserted, when a document is posted.

    `qty` and `value` are negative when stock leaves the warehouse. An MM line has two rows. An INW
    line has one for its difference, or none if the count matches.
    """

    __tablename__ = "stock_movements"
    __table_args__ = (
        create_tenant_foreign_key("document_id", "stock_documents"),
        create_tenant_foreign_key("product_id", "products"),
        create_tenant_foreign_key("warehouse_id", "warehouses"),
        create_tenant_foreign_key("order_id", "orders"),
        Index(None, "company_id", "date"),
        Index(None, "company_id", "product_id", "created_at", "id"),
        Index(None, "company_id", "order_id", postgresql_where=text("order_id IS NOT NULL")),
    )

    document_id: Mapped[UUID] = mapped_column(index=True)
    document_type: Mapped[StockDocumentType]
    date: Mapped[datetime.date]
    product_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    qty: Mapped[QuantityColumn]
    unit_cost: Mapped[UnitPriceColumn]
    value: Mapped[MoneyColumn]
    order_id: Mapped[UUID | None]
