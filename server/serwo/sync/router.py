from serwo.auth.actor import CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.sync import record_sets, service
from serwo.sync.live_updates import serve_live_updates
from serwo.sync.schemas import SyncRequest, SyncResponse, WorkingSet

router = CommittingRouter(tags=["sync"])
router.add_api_websocket_route("/events", serve_live_updates)


@router.post("/sync")
def sync_mutations(
    session: SessionDependency, actor: CurrentActor, request: SyncRequest
) -> SyncResponse:
    return service.apply_mutations(session, actor=actor, request=request)


@router.get("/working-set")
def get_working_set(session: SessionDependency, actor: CurrentActor) -> WorkingSet:
    return record_sets.get_working_set(session, actor=actor)
