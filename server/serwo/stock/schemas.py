"""Warehouses, stock levels, movements and shortages."""

import datetime
from uuid import UUID

from pydantic import Field

from serwo.core.fields import Money, Name, Quantity, UnitPrice
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel
from serwo.stock.models import StockDocumentType


class WarehouseFields(RequestModel):
    is_van: bool = False
    technician_id: UUID | None = None


class WarehouseCreate(WarehouseFields, CreateRequest):
    name: Name


class WarehouseUpdate(WarehouseFields):
    name: Name = OMITTED
    is_archived: bool = OMITTED


class WarehouseQuery(PageQuery):
    is_archived: bool = False


class WarehouseResponse(ApiModel):
    id: UUID
    name: str
    is_main: bool
    is_van: bool
    technician_id: UUID | None
    technician_name: str | None
    is_archived: bool


class WarehouseBalance(ApiModel):
    warehouse_id: UUID
    product_count: int
    stock_value: Money | None = RESTRICTED


class WarehouseBalances(ApiModel):
    items: list[WarehouseBalance] = Field(description="One for each warehouse that holds stock.")


class StockLevelQuery(PageQuery):
    warehouse_id: UUID | None = None
    product_id: UUID | None = None
    is_low: bool = Field(
        default=False,
        description="One row per product below its minimum, even if it was never received. "
        "Without `warehouseId`, a row has no warehouse and `qty` is the total.",
    )


class StockLevelResponse(ApiModel):
    product_id: UUID
    sku: str
    name: str
    unit: str
    warehouse_id: UUID | None = None
    warehouse_name: str | None = None
    qty: Quantity
    total_qty: Quantity
    min_stock: Quantity
    is_low: bool
    stock_value: Money | None = RESTRICTED


class StockQuantitiesQuery(ApiModel):
    warehouse_id: UUID | None = None
    technician_id: UUID | None = Field(
        default=None,
        description="Without `warehouseId`, selects the warehouse that this user's orders draw "
        "from. Defaults to the signed-in user.",
    )


class StockQuantities(ApiModel):
    warehouse_id: UUID
    warehouse_name: str
    quantities: dict[UUID, Quantity] = Field(description="By product id. Zeros are left out.")


class StockMovementResponse(ApiModel):
    id: UUID
    date: datetime.date
    document_id: UUID
    document_type: StockDocumentType
    document_number: str
    reference_number: str | None
    order_id: UUID | None
    warehouse_id: UUID
    warehouse_name: str
    qty: Quantity
    unit_cost: UnitPrice | None = RESTRICTED
    value: Money | None = RESTRICTED


class WarehouseQuantity(ApiModel):
    warehouse_id: UUID
    warehouse_name: str
    qty: Quantity


class Shortage(ApiModel):
    product_id: UUID
    name: str
    unit: str
    required_qty: Quantity
    available_qty: Quantity
    other_warehouses: list[WarehouseQuantity]
