from typing import Annotated

from fastapi import Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.customers.router import CustomerId
from serwo.timeline import service
from serwo.timeline.schemas import TimelineEntry, TimelineQuery

router = CommittingRouter(tags=["timeline"], dependencies=ANY_ROLE)


@router.get("/customers/{customerId}/timeline")
def list_timeline_entries(
    session: SessionDependency,
    actor: CurrentActor,
    customer_id: CustomerId,
    query: Annotated[TimelineQuery, Query()],
) -> Page[TimelineEntry]:
    return service.list_timeline_entries(session, actor=actor, customer_id=customer_id, query=query)
