"""Routes that run an endpoint and its commit in one call to the thread pool."""

from collections.abc import Callable
from functools import partial, wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from serwo.core.database import commit_session

Endpoint = Callable[..., Any]


def call_and_commit(endpoint: Endpoint, arguments: dict[str, Any]) -> Any:
    response = endpoint(**arguments)
    if session := arguments.get("session"):
        commit_session(session)
    return response


class CommittingRoute(APIRoute):
    """FastAPI would make three calls: the endpoint, the response's validation and the commit."""

    def __init__(self, path: str, endpoint: Endpoint, **options: Any) -> None:
        @wraps(endpoint)
        async def run_endpoint(**arguments: Any) -> Any:
            return await run_in_threadpool(call_and_commit, endpoint, arguments)

        is_async = iscoroutinefunction(endpoint)
        super().__init__(path, endpoint if is_async else run_endpoint, **options)


create_router = partial(APIRouter, route_class=CommittingRoute)
