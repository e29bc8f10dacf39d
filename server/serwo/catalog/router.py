"""`PATCH /products/{productId}` is in `serwo.stock.router`, because it depends on stock levels."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, CurrentActor
from serwo.catalog import partitions, service
from serwo.catalog.schemas import (
    CatalogQuery,
    CatalogResponse,
    ProductCreate,
    ProductQuery,
    ProductResponse,
    ProductUnits,
)
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter

router = CommittingRouter(tags=["catalog"], dependencies=ANY_ROLE)

ProductId = Annotated[UUID, Path(alias="productId")]


@router.get("/products")
def list_products(
    session: SessionDependency, actor: CurrentActor, query: Annotated[ProductQuery, Query()]
) -> Page[ProductResponse]:
    return service.list_products(session, actor=actor, query=query)


@router.post("/products", status_code=201, dependencies=OFFICE_ROLES)
def create_product(
    session: SessionDependency, actor: CurrentActor, request: ProductCreate
) -> ProductResponse:
    product = service.create_product(session, request=request)
    return service.get_product(session, actor=actor, product_id=product.id)


@router.get("/products/{productId}")
def get_product(
    session: SessionDependency, actor: CurrentActor, product_id: ProductId
) -> ProductResponse:
    return service.get_product(session, actor=actor, product_id=product_id)


@router.get("/product-units")
def list_product_units(session: SessionDependency) -> ProductUnits:
    return ProductUnits(units=service.list_product_units(session))


@router.get("/catalog")
def get_catalog(
    session: SessionDependency, query: Annotated[CatalogQuery, Query()]
) -> CatalogResponse:
    return partitions.get_catalog(session, stored_digests=query.digest)
