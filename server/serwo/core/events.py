"""Live events: after a commit, the ids of the changed records go to the company's channel."""

from collections import defaultdict
from functools import partial
from itertools import chain
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction, UOWTransaction

from serwo.core.config import get_settings
from serwo.core.database import run_after_commit
from serwo.core.redis_client import get_redis
from serwo.core.tenancy import get_company_id

MAX_IDS_PER_ENTITY = 50

ChangedIds = defaultdict[str, set[UUID | None]]


def get_event_channel(company_id: UUID) -> str:
    return f"{get_settings().redis_key_prefix}events:{company_id}"


def publish_changes(company_id: UUID, changed_ids: ChangedIds) -> None:
    changes = [
        {"entity": entity, "id": record_id}
        for entity, record_ids in changed_ids.items()
        for record_id in (record_ids if len(record_ids) <= MAX_IDS_PER_ENTITY else {None})
    ]
    get_redis().publish(get_event_channel(company_id), to_json({"changes": changes}))


def record_change(session: Session, entity: str, record_id: UUID | None = None) -> None:
    """Publish a change after the commit. A `record_id` of `None` means any record of `entity`.

    Flushed ORM objects are recorded automatically. Call this after a bulk statement.
    """
    if "changed_ids" not in session.info:
        session.info["changed_ids"] = defaultdict(set)
        publish = partial(publish_changes, get_company_id(session), session.info["changed_ids"])
        run_after_commit(session, publish)
    session.info["changed_ids"][entity].add(record_id)


@event.listens_for(Session, "after_flush")
def record_flushed_changes(session: Session, _flush: UOWTransaction) -> None:
    for record in chain(session.new, session.dirty, session.deleted):
        if record.event_entity:
            record_change(session, record.event_entity, getattr(record, record.event_id_attribute))


@event.listens_for(Session, "after_transaction_end")
def clear_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("changed_ids", None)
