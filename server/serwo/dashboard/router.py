from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.dashboard import service
from serwo.dashboard.schemas import DashboardResponse

router = CommittingRouter(tags=["dashboard"], dependencies=ANY_ROLE)


@router.get("/dashboard")
def get_dashboard(session: SessionDependency, actor: CurrentActor) -> DashboardResponse:
    return service.get_dashboard(session, actor=actor)
