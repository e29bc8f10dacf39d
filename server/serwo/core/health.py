from typing import Literal

from redis import RedisError
from sqlalchemy import text

from serwo.core.database import SessionDependency
from serwo.core.redis_client import get_redis
from serwo.core.routing import CommittingRouter
from serwo.core.schemas import ApiModel

router = CommittingRouter(tags=["health"])


class HealthResponse(ApiModel):
    database: Literal["ok"]
    redis: Literal["ok", "unavailable"]


@router.get("/health")
def get_health(session: SessionDependency) -> HealthResponse:
    session.execute(text("SELECT 1"))
    try:
        get_redis().ping()
    except RedisError:
        return HealthResponse(database="ok", redis="unavailable")
    return HealthResponse(database="ok", redis="ok")
