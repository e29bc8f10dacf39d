"""Routers whose endpoints commit the request's session before the response is sent."""

from collections.abc import Callable
from functools import wraps
from inspect import iscoroutinefunction, signature
from typing import Any

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from serwo.core.database import commit_session

Endpoint = Callable[..., Any]


def call_and_commit(endpoint: Endpoint, arguments: dict[str, Any]) -> Any:
    response = endpoint(**arguments)
    for argument in arguments.values():
        if isinstance(argument, Session):
            commit_session(argument)
    return response


class CommittingRouter(APIRouter):
    """Runs an endpoint and the commit of its session in one call to the thread pool.

    FastAPI would make three calls: the endpoint, the response's validation and the commit.
    """

    def add_api_route(self, path: str, endpoint: Endpoint, **options: Any) -> None:
        @wraps(endpoint)
        async def run_endpoint(**arguments: Any) -> Any:
            return await run_in_threadpool(call_and_commit, endpoint, arguments)

        is_async = iscoroutinefunction(endpoint)
        if is_async and "session" in signature(endpoint).parameters:
            raise TypeError(f"The endpoint of {path} takes `session`, so it must not be async.")
        super().add_api_route(path, endpoint if is_async else run_endpoint, **options)
