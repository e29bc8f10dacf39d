"""Warehouses and vans."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    get_record,
    lock_record,
    update_record,
)
from serwo.core.search import match_search_text
from serwo.stock.models import StockLevel, Warehouse
from serwo.stock.schemas import WarehouseCreate, WarehouseQuery, WarehouseResponse, WarehouseUpdate

SELECT_WAREHOUSES = select(
    *get_item_columns(Warehouse, WarehouseResponse), User.name.label("technician_name")
).outerjoin_from(Warehouse, User, User.id == Warehouse.technician_id)


def get_warehouse(session: Session, *, warehouse_id: UUID) -> WarehouseResponse:
    return fetch_item(
        session, SELECT_WAREHOUSES, WarehouseResponse, model=Warehouse, record_id=warehouse_id
    )


def list_warehouses(session: Session, *, query: WarehouseQuery) -> Page[WarehouseResponse]:
    statement = SELECT_WAREHOUSES.where(Warehouse.is_archived == query.is_archived)
    if query.q:
        folded_name = func.fold_search_text(Warehouse.name).collate("default")
        statement = statement.where(match_search_text(folded_name, query.q))
    return fetch_page(
        session,
        statement,
        item_model=WarehouseResponse,
        query=query,
        sort_key=(Warehouse.is_main.is_(False), Warehouse.name, Warehouse.id),
    )


def get_main_warehouse(session: Session) -> Warehouse:
    return session.scalars(select(Warehouse).where(Warehouse.is_main)).one()


def get_issuing_warehouse(session: Session, *, technician_id: UUID | None) -> Warehouse:
    """Return the van of `technician_id`, or the main warehouse if there is none."""
    van = find_van(session, technician_id) if technician_id else None
    return van or get_main_warehouse(session)


def find_van(session: Session, technician_id: UUID) -> Warehouse | None:
    return session.scalar(select(Warehouse).where(Warehouse.technician_id == technician_id))


def lock_van_assignment(session: Session, technician_id: UUID) -> Warehouse | None:
    """Wait for other assignments of `technician_id`, and return their current van."""
    acquire_transaction_lock(session, f"van-technician:{technician_id}")
    return find_van(session, technician_id)


def assign_van(session: Session, *, user_id: UUID, warehouse_id: UUID | None) -> None:
    """Release the van of `user_id`, and take `warehouse_id` over from its technician."""
    if previous_van := lock_van_assignment(session, user_id):
        previous_van.technician_id = None
    if warehouse_id:
        van = lock_record(session, Warehouse, warehouse_id)
        if not van.is_active_van:
            raise InvalidFieldsError({"vanId": "invalid"})
        van.technician_id = user_id


def assign_technician(session: Session, warehouse: Warehouse, technician_id: UUID | None) -> None:
    if technician_id and technician_id != warehouse.technician_id:
        if not warehouse.is_active_van:
            raise InvalidFieldsError({"technicianId": "not_allowed"})
        if not get_record(session, User, technician_id).active:
            raise InvalidFieldsError({"technicianId": "user_disabled"})
        if lock_van_assignment(session, technician_id):
            raise InvalidFieldsError({"technicianId": "technician_has_van"})
    warehouse.technician_id = technician_id


def create_warehouse(session: Session, *, request: WarehouseCreate) -> Warehouse:
    if warehouse := find_created_record(session, Warehouse, request):
        return warehouse
    warehouse = Warehouse(**request.get_fields(exclude={"technician_id"}))
    assign_technician(session, warehouse, request.technician_id)
    return add_record(session, warehouse)


def require_empty_warehouse(session: Session, warehouse_id: UUID) -> None:
    levels = select(StockLevel.id).where(
        StockLevel.warehouse_id == warehouse_id, StockLevel.qty > 0
    )
    if session.scalar(levels.limit(1)):
        raise ConflictError("warehouse_not_empty", f"Warehouse {warehouse_id} holds stock.")


def update_warehouse(session: Session, *, warehouse_id: UUID, request: WarehouseUpdate) -> None:
    warehouse = lock_record(session, Warehouse, warehouse_id)
    if warehouse.is_main and (request.is_van or request.is_archived):
        raise ConflictError(
            "main_warehouse_required", "The main warehouse cannot be archived or become a van."
        )
    if request.is_archived:
        require_empty_warehouse(session, warehouse_id)

    values = request.get_sent_fields()
    technician_id = values.pop("technician_id", warehouse.technician_id)
    update_record(warehouse, values)
    assign_technician(session, warehouse, technician_id)
    if not warehouse.is_active_van:
        warehouse.technician_id = None
