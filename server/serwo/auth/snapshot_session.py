from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session

from serwo.auth.actor import CurrentActor
from serwo.core.database import SessionDependency, roll_back_session


def begin_snapshot(session: SessionDependency, _actor: CurrentActor) -> Session:
    """Replace the transaction that authenticated `_actor` with one at REPEATABLE READ."""
    roll_back_session(session)
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return session


# For a read whose rows and totals come from several queries: no commit between them is visible.
SnapshotSession = Annotated[Session, Depends(begin_snapshot)]
