from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from serwo.catalog.models import ProductKind
from serwo.core.fields import (
    BlankAsNone,
    Code,
    Name,
    OptionalCode,
    Quantity,
    QuantityInput,
    UnitPrice,
    UnitPriceInput,
)
from serwo.core.money import ZERO, VatRate
from serwo.core.pagination import PageQuery
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel

PARTITION_COUNT = 64

GtuCode = Annotated[str, StringConstraints(pattern=r"^(0[1-9]|1[0-3])$")]


class ProductFields(RequestModel):
    barcode: OptionalCode = None
    cost_net: UnitPriceInput = ZERO
    min_stock: QuantityInput = ZERO
    gtu_code: Annotated[GtuCode | None, BlankAsNone] = None
    is_split_payment: bool = False


class ProductCreate(ProductFields, CreateRequest):
    kind: ProductKind = ProductKind.PART
    sku: Code
    name: Name
    unit: Code
    price_net: UnitPriceInput
    vat_rate: VatRate


class ProductUpdate(ProductFields):
    sku: Code = OMITTED
    name: Name = OMITTED
    unit: Code = OMITTED
    price_net: UnitPriceInput = OMITTED
    vat_rate: VatRate = OMITTED
    is_archived: bool = OMITTED


class ProductQuery(PageQuery):
    kind: ProductKind | None = None
    is_archived: bool = False


class CatalogProduct(ApiModel):
    """What scanning and adding a line need."""

    id: UUID
    kind: ProductKind
    sku: str
    barcode: str | None
    name: str
    unit: str
    price_net: UnitPrice
    vat_rate: VatRate


class ProductResponse(CatalogProduct):
    cost_net: UnitPrice | None = RESTRICTED
    min_stock: Quantity
    gtu_code: str | None
    is_split_payment: bool
    is_archived: bool
    created_at: datetime


class ProductUnits(ApiModel):
    units: list[str]


class CatalogQuery(ApiModel):
    digest: list[Code] = Field(
        default_factory=list,
        max_length=PARTITION_COUNT,
        description="The digest of each partition that the client has stored.",
    )


class CatalogPartition(ApiModel):
    digest: str
    products: list[CatalogProduct]


class CatalogResponse(ApiModel):
    """The catalogue is the stored partitions in `unchangedDigests` plus `changedPartitions`."""

    unchanged_digests: list[str]
    changed_partitions: list[CatalogPartition]
