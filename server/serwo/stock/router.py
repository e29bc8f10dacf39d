from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, OWNER_ROLE, CurrentActor
from serwo.catalog.router import ProductId
from serwo.catalog.schemas import ProductResponse, ProductUpdate
from serwo.catalog.service import get_product
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page, PageQuery
from serwo.core.routing import CommittingRouter
from serwo.stock import document_queries, documents, levels, posting, products, warehouses
from serwo.stock.document_schemas import (
    StockDocumentCreate,
    StockDocumentQuery,
    StockDocumentResponse,
    StockDocumentSummary,
    StockDocumentUpdate,
    StockPostingRequest,
)
from serwo.stock.schemas import (
    StockLevelQuery,
    StockLevelResponse,
    StockMovementResponse,
    StockQuantities,
    StockQuantitiesQuery,
    WarehouseBalances,
    WarehouseCreate,
    WarehouseQuery,
    WarehouseResponse,
    WarehouseUpdate,
)

router = CommittingRouter(tags=["stock"], dependencies=ANY_ROLE)

WarehouseId = Annotated[UUID, Path(alias="warehouseId")]
DocumentId = Annotated[UUID, Path(alias="stockDocumentId")]


@router.get("/warehouses")
def list_warehouses(
    session: SessionDependency, query: Annotated[WarehouseQuery, Query()]
) -> Page[WarehouseResponse]:
    return warehouses.list_warehouses(session, query=query)


@router.post("/warehouses", status_code=201, dependencies=OWNER_ROLE)
def create_warehouse(session: SessionDependency, request: WarehouseCreate) -> WarehouseResponse:
    warehouse = warehouses.create_warehouse(session, request=request)
    return warehouses.get_warehouse(session, warehouse_id=warehouse.id)


@router.get("/warehouses/{warehouseId}")
def get_warehouse(session: SessionDependency, warehouse_id: WarehouseId) -> WarehouseResponse:
    return warehouses.get_warehouse(session, warehouse_id=warehouse_id)


@router.patch("/warehouses/{warehouseId}", dependencies=OWNER_ROLE)
def update_warehouse(
    session: SessionDependency, warehouse_id: WarehouseId, request: WarehouseUpdate
) -> WarehouseResponse:
    warehouses.update_warehouse(session, warehouse_id=warehouse_id, request=request)
    return warehouses.get_warehouse(session, warehouse_id=warehouse_id)


@router.get("/warehouse-balances")
def get_warehouse_balances(session: SessionDependency, actor: CurrentActor) -> WarehouseBalances:
    return levels.get_warehouse_balances(session, actor=actor)


@router.get("/stock-levels")
def list_stock_levels(
    session: SessionDependency, actor: CurrentActor, query: Annotated[StockLevelQuery, Query()]
) -> Page[StockLevelResponse]:
    return levels.list_stock_levels(session, actor=actor, query=query)


@router.get("/stock-quantities")
def get_stock_quantities(
    session: SessionDependency, actor: CurrentActor, query: Annotated[StockQuantitiesQuery, Query()]
) -> StockQuantities:
    return levels.get_stock_quantities(session, actor=actor, query=query)


@router.patch("/products/{productId}", dependencies=OFFICE_ROLES)
def update_product(
    session: SessionDependency, actor: CurrentActor, product_id: ProductId, request: ProductUpdate
) -> ProductResponse:
    products.update_product(session, product_id=product_id, request=request)
    return get_product(session, actor=actor, product_id=product_id)


@router.get("/products/{productId}/movements")
def list_stock_movements(
    session: SessionDependency,
    actor: CurrentActor,
    product_id: ProductId,
    query: Annotated[PageQuery, Query()],
) -> Page[StockMovementResponse]:
    return levels.list_stock_movements(session, actor=actor, product_id=product_id, query=query)


@router.get("/stock-docs")
def list_stock_documents(
    session: SessionDependency, actor: CurrentActor, query: Annotated[StockDocumentQuery, Query()]
) -> Page[StockDocumentSummary]:
    return document_queries.list_stock_documents(session, actor=actor, query=query)


@router.post("/stock-docs", status_code=201, dependencies=OFFICE_ROLES)
def create_stock_document(
    session: SessionDependency, actor: CurrentActor, request: StockDocumentCreate
) -> StockDocumentResponse:
    document = documents.create_stock_document(session, request=request)
    return document_queries.get_stock_document(session, actor=actor, document_id=document.id)


@router.get("/stock-docs/{stockDocumentId}")
def get_stock_document(
    session: SessionDependency, actor: CurrentActor, document_id: DocumentId
) -> StockDocumentResponse:
    return document_queries.get_stock_document(session, actor=actor, document_id=document_id)


@router.patch("/stock-docs/{stockDocumentId}", dependencies=OFFICE_ROLES)
def update_stock_document(
    session: SessionDependency,
    actor: CurrentActor,
    document_id: DocumentId,
    request: StockDocumentUpdate,
) -> StockDocumentResponse:
    documents.update_stock_document(session, document_id=document_id, request=request)
    return document_queries.get_stock_document(session, actor=actor, document_id=document_id)


@router.delete("/stock-docs/{stockDocumentId}", status_code=204, dependencies=OFFICE_ROLES)
def delete_stock_document(session: SessionDependency, document_id: DocumentId) -> None:
    documents.delete_stock_document(session, document_id=document_id)


@router.post("/stock-docs/{stockDocumentId}/post", dependencies=OFFICE_ROLES)
def post_stock_document(
    session: SessionDependency,
    actor: CurrentActor,
    document_id: DocumentId,
    request: StockPostingRequest | None = None,
) -> StockDocumentResponse:
    confirmed_levels = request.confirmed_levels if request else []
    posting.post_stock_document(session, document_id=document_id, confirmed_levels=confirmed_levels)
    return document_queries.get_stock_document(session, actor=actor, document_id=document_id)
