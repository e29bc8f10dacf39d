from typing import Annotated

from fastapi import Query

from serwo.auth.actor import ANY_ROLE
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.inspections import service
from serwo.inspections.schemas import DueDevice, DueDeviceQuery

router = CommittingRouter(tags=["devices"], dependencies=ANY_ROLE)


@router.get("/due-devices")
def list_due_devices(
    session: SessionDependency, query: Annotated[DueDeviceQuery, Query()]
) -> Page[DueDevice]:
    """List the devices that are due for service, the most overdue first."""
    return service.list_due_devices(session, query=query)
