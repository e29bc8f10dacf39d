"""The engine, and the two scopes that commit: a request and a task."""

import logging
import sys
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, Any
from uuid import UUID

import anyio
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from psycopg import Cursor
from sqlalchemy import Engine, ExecutionContext, create_engine, event
from sqlalchemy.orm import Session

from serwo.core.config import get_settings
from serwo.core.connection_checks import register_connection_checks
from serwo.core.tenancy import NO_COMPANY_ID, set_company_id

logger = logging.getLogger(__name__)

POOL_SIZE = 10
CONNECTION_SETTINGS = (
    "timezone=UTC",
    # JIT compilation takes longer than any of these queries.
    "jit=off",
    # A Memoize node allocates its cache for the whole table, even under LIMIT.
    "enable_memoize=off",
    # The default describes a rotating disk.
    "random_page_cost=1.1",
    # Starting parallel workers takes longer than reading one page of a list.
    "parallel_setup_cost=10000",
)


def execute_prepared(
    cursor: Cursor[Any], statement: Any, parameters: Any, context: ExecutionContext
) -> bool:
    """Prepare a statement that has the execution option `prepare`, so that its plan is reused.

    Use the option only where one plan suits all parameters: not for a search or a date range.
    """
    if not context.execution_options.get("prepare"):
        return False
    cursor.execute(statement, parameters, prepare=True, binary=True)
    return True


@cache
def get_engine() -> Engine:
    engine = create_engine(
        get_settings().database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=5,
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={
            # Never prepares automatically. `None` would also disable `execute_prepared`.
            "prepare_threshold": sys.maxsize,
            "options": " ".join(f"-c {setting}" for setting in CONNECTION_SETTINGS),
            "connect_timeout": 5,
        },
    )
    event.listen(engine, "do_execute", execute_prepared)
    register_connection_checks(engine)
    return engine


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction has committed, and never if it rolls back."""
    session.info.setdefault("commit_callbacks", []).append(callback)


def commit_session(session: Session) -> None:
    """Commit, then publish. A failed callback ends the publishing and does not fail the write."""
    session.commit()
    callbacks = session.info.pop("commit_callbacks", [])
    try:
        for callback in callbacks:
            callback()
    except Exception:
        logger.exception("A callback failed after the commit.")


def roll_back_session(session: Session) -> None:
    session.rollback()
    session.info.pop("commit_callbacks", None)


@contextmanager
def open_session(company_id: UUID = NO_COMPANY_ID) -> Iterator[Session]:
    """Run one transaction of `company_id` outside a request."""
    with create_session() as session:
        set_company_id(session, company_id)
        yield session
        commit_session(session)


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield the request's session, and roll back what `CommittingRouter` has not committed.

    The semaphore admits POOL_SIZE requests. Without it, requests that wait for a connection
    occupy every thread, and those that hold a connection cannot finish.
    """
    async with connection.app.state.session_semaphore:
        session = create_session()
        try:
            yield session
        finally:
            if session.in_transaction():
                with anyio.CancelScope(shield=True):
                    await run_in_threadpool(session.close)


SessionDependency = Annotated[Session, Depends(get_session, scope="function")]
