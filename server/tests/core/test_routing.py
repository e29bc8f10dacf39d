import pytest

from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter


def test_async_endpoint_with_session_is_refused():
    async def create_record(session: SessionDependency):
        session.flush()

    with pytest.raises(TypeError, match="must not be async"):
        CommittingRouter().add_api_route("/records", create_record)
