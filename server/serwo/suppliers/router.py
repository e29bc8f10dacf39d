from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.records import get_record
from serwo.core.routing import CommittingRouter
from serwo.suppliers import service
from serwo.suppliers.models import Supplier
from serwo.suppliers.schemas import SupplierCreate, SupplierQuery, SupplierResponse, SupplierUpdate

router = CommittingRouter(tags=["suppliers"], dependencies=ANY_ROLE)

SupplierId = Annotated[UUID, Path(alias="supplierId")]


@router.get("/suppliers")
def list_suppliers(
    session: SessionDependency, query: Annotated[SupplierQuery, Query()]
) -> Page[SupplierResponse]:
    return service.list_suppliers(session, query=query)


@router.post("/suppliers", status_code=201, dependencies=OFFICE_ROLES)
def create_supplier(session: SessionDependency, request: SupplierCreate) -> SupplierResponse:
    return SupplierResponse.model_validate(service.create_supplier(session, request=request))


@router.get("/suppliers/{supplierId}")
def get_supplier(session: SessionDependency, supplier_id: SupplierId) -> SupplierResponse:
    return SupplierResponse.model_validate(get_record(session, Supplier, supplier_id))


@router.patch("/suppliers/{supplierId}", dependencies=OFFICE_ROLES)
def update_supplier(
    session: SessionDependency, supplier_id: SupplierId, request: SupplierUpdate
) -> SupplierResponse:
    supplier = service.update_supplier(session, supplier_id=supplier_id, request=request)
    return SupplierResponse.model_validate(supplier)
