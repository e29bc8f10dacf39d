from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, CurrentActor
from serwo.core.clock import OccurredAt
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.devices import counters, readings, service
from serwo.devices.schemas import (
    CounterReadingCreate,
    CounterReadingQuery,
    CounterReadingResponse,
    DeviceCounterResponse,
    DeviceCounterUpdate,
    DeviceCreate,
    DeviceKinds,
    DeviceQuery,
    DeviceResponse,
    DeviceUpdate,
)

router = CommittingRouter(tags=["devices"], dependencies=ANY_ROLE)

DeviceId = Annotated[UUID, Path(alias="deviceId")]
CounterId = Annotated[UUID, Path(alias="counterId")]
ReadingId = Annotated[UUID, Path(alias="readingId")]


@router.get("/devices")
def list_devices(
    session: SessionDependency, query: Annotated[DeviceQuery, Query()]
) -> Page[DeviceResponse]:
    return service.list_devices(session, query=query)


@router.get("/device-kinds")
def list_device_kinds(session: SessionDependency) -> DeviceKinds:
    return DeviceKinds(kinds=service.list_device_kinds(session))


@router.post("/devices", status_code=201)
def create_device(
    session: SessionDependency, actor: CurrentActor, request: DeviceCreate, occurred_at: OccurredAt
) -> DeviceResponse:
    device = service.create_device(session, actor=actor, request=request, occurred_at=occurred_at)
    return service.get_device(session, device_id=device.id)


@router.get("/devices/{deviceId}")
def get_device(session: SessionDependency, device_id: DeviceId) -> DeviceResponse:
    return service.get_device(session, device_id=device_id)


@router.patch("/devices/{deviceId}")
def update_device(
    session: SessionDependency,
    actor: CurrentActor,
    device_id: DeviceId,
    request: DeviceUpdate,
    occurred_at: OccurredAt,
) -> DeviceResponse:
    service.update_device(
        session, actor=actor, device_id=device_id, request=request, occurred_at=occurred_at
    )
    return service.get_device(session, device_id=device_id)


@router.patch("/devices/{deviceId}/counters/{counterId}", dependencies=OFFICE_ROLES)
def update_device_counter(
    session: SessionDependency,
    device_id: DeviceId,
    counter_id: CounterId,
    request: DeviceCounterUpdate,
) -> DeviceCounterResponse:
    counter = counters.rename_counter(
        session, device_id=device_id, counter_id=counter_id, name=request.name
    )
    return DeviceCounterResponse.model_validate(counter)


@router.get("/devices/{deviceId}/readings")
def list_counter_readings(
    session: SessionDependency, device_id: DeviceId, query: Annotated[CounterReadingQuery, Query()]
) -> Page[CounterReadingResponse]:
    return readings.list_readings(session, device_id=device_id, query=query)


@router.post("/devices/{deviceId}/readings", status_code=201)
def create_counter_reading(
    session: SessionDependency,
    actor: CurrentActor,
    device_id: DeviceId,
    request: CounterReadingCreate,
    occurred_at: OccurredAt,
) -> CounterReadingResponse:
    reading = readings.create_reading(
        session, actor=actor, device_id=device_id, request=request, occurred_at=occurred_at
    )
    return readings.get_reading(session, reading_id=reading.id)


@router.delete(
    "/devices/{deviceId}/readings/{readingId}", status_code=204, dependencies=OFFICE_ROLES
)
def delete_counter_reading(
    session: SessionDependency, device_id: DeviceId, reading_id: ReadingId
) -> None:
    readings.delete_reading(session, device_id=device_id, reading_id=reading_id)
