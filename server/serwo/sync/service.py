"""Applies a batch of queued mutations in order, each in its own transaction."""

import logging
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.clock import get_now
from serwo.core.database import commit_session, roll_back_session
from serwo.core.error_handlers import TRANSIENT_DATABASE_ERRORS, Refusal, convert_numeric_overflow
from serwo.core.errors import DomainError, InternalError
from serwo.sync.models import AppliedMutation
from serwo.sync.operations import run_mutation
from serwo.sync.record_sets import fetch_record_set
from serwo.sync.schemas import Mutation, MutationResult, MutationStatus, SyncRequest, SyncResponse

logger = logging.getLogger(__name__)

REFERENCE_FIELDS = ("orderId", "customerId", "deviceId")
MAX_MUTATION_AGE = timedelta(days=90)


def get_clock_offset(sent_at: datetime | None) -> timedelta:
    """Return how far the client's clock is behind. Rounding to minutes excludes the latency."""
    if sent_at is None:
        return timedelta()
    return timedelta(minutes=round((get_now() - sent_at) / timedelta(minutes=1)))


def correct_occurred_at(occurred_at: datetime, *, clock_offset: timedelta) -> datetime:
    """Return the server's time if the corrected time is in the future or implausibly old."""
    now, corrected_time = get_now(), occurred_at + clock_offset
    return corrected_time if now - MAX_MUTATION_AGE <= corrected_time <= now else now


def get_payload_ids(mutation: Mutation, *field_names: str) -> set[UUID]:
    """Return the valid UUIDs among the payload's `field_names`."""
    record_ids = set()
    for field_name in field_names:
        with suppress(ValueError):
            record_ids.add(UUID(str(mutation.payload.get(field_name))))
    return record_ids


def claim_mutation(session: Session, *, actor: Actor, mutation_id: UUID) -> bool:
    """Store `mutation_id`. Return False if an earlier or concurrent request applied it."""
    statement = (
        insert(AppliedMutation)
        .values(company_id=actor.company_id, mutation_id=mutation_id)
        .on_conflict_do_nothing()
        .returning(AppliedMutation.id)
    )
    return session.scalar(statement) is not None


def build_refusal(error: Exception, *, mutation: Mutation) -> Refusal:
    """An unexpected `error` is a refusal too: the app retries a 5xx and sends nothing after it."""
    domain_error = error if isinstance(error, DomainError) else convert_numeric_overflow(error)
    if domain_error is None:
        logger.error("Mutation %s failed.", mutation.id, exc_info=error)
    return Refusal.model_validate(domain_error or InternalError())


def apply_mutation(
    session: Session, *, actor: Actor, mutation: Mutation, occurred_at: datetime, is_blocked: bool
) -> MutationResult:
    try:
        if claim_mutation(session, actor=actor, mutation_id=mutation.id):
            if is_blocked:
                roll_back_session(session)
                return MutationResult(id=mutation.id, status=MutationStatus.BLOCKED)
            run_mutation(session, actor=actor, mutation=mutation, occurred_at=occurred_at)
        commit_session(session)
    except TRANSIENT_DATABASE_ERRORS:
        raise
    except Exception as error:
        roll_back_session(session)
        refusal = build_refusal(error, mutation=mutation)
        return MutationResult(id=mutation.id, status=MutationStatus.REJECTED, error=refusal)
    finally:
        session.expunge_all()  # The next transaction reads current rows.
    return MutationResult(id=mutation.id, status=MutationStatus.APPLIED)


def apply_mutations(session: Session, *, actor: Actor, request: SyncRequest) -> SyncResponse:
    """A mutation that is not applied blocks later ones of its order or of the record it creates."""
    results = []
    blocking_ids: set[UUID] = set()
    record_ids: set[UUID] = set()
    clock_offset = get_clock_offset(request.sent_at)
    for mutation in request.mutations:
        occurred_at = correct_occurred_at(mutation.occurred_at, clock_offset=clock_offset)
        is_blocked = bool(blocking_ids & get_payload_ids(mutation, *REFERENCE_FIELDS))
        result = apply_mutation(
            session, actor=actor, mutation=mutation, occurred_at=occurred_at, is_blocked=is_blocked
        )
        if result.status is not MutationStatus.APPLIED:
            blocking_ids |= get_payload_ids(mutation, "id", "orderId")
        record_ids |= get_payload_ids(mutation, "id", *REFERENCE_FIELDS)
        results.append(result)
    records = fetch_record_set(session, actor=actor, record_ids=list(record_ids))
    return SyncResponse(results=results, records=records)
