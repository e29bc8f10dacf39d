from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.devices import service
from serwo.devices.schemas import (
    DeviceCreate,
    DeviceKinds,
    DeviceQuery,
    DeviceResponse,
    DeviceUpdate,
)

router = APIRouter(tags=["devices"], dependencies=ANY_ROLE)

DeviceId = Annotated[UUID, Path(alias="deviceId")]


@router.get("/devices")
def list_devices(
    session: SessionDependency, query: Annotated[DeviceQuery, Query()]
) -> Page[DeviceResponse]:
    return service.list_devices(session, query=query)


@router.get("/device-kinds")
def list_device_kinds(session: SessionDependency) -> DeviceKinds:
    return DeviceKinds(kinds=service.list_device_kinds(session))


@router.post("/devices", status_code=201)
def create_device(session: SessionDependency, request: DeviceCreate) -> DeviceResponse:
    device = service.create_device(session, request=request)
    return service.get_device(session, device_id=device.id)


@router.get("/devices/{deviceId}")
def get_device(session: SessionDependency, device_id: DeviceId) -> DeviceResponse:
    return service.get_device(session, device_id=device_id)


@router.patch("/devices/{deviceId}")
def update_device(
    session: SessionDependency, actor: CurrentActor, device_id: DeviceId, request: DeviceUpdate
) -> DeviceResponse:
    service.update_device(session, actor=actor, device_id=device_id, request=request)
    return service.get_device(session, device_id=device_id)
