"""Reads the stored records of an import, and writes its rows in one statement of each kind."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager

from psycopg.errors import UniqueViolation
from sqlalchemy import exc, func, insert, literal, select, text, update
from sqlalchemy.orm import Session

from serwo.core.bulk_inserts import build_record_set
from serwo.core.errors import ConflictError
from serwo.core.events import record_change
from serwo.core.models import TenantModel
from serwo.core.records import acquire_transaction_lock
from serwo.core.tenancy import get_company_id
from serwo.imports.rows import Row, Values
from serwo.imports.schemas import ImportOutcome

MIN_ANALYZED_ROW_COUNT = 500


@contextmanager
def serialize_bulk_write(session: Session) -> Iterator[None]:
    """Wait for the company's other imports and upserts, so that none duplicates a record."""
    acquire_transaction_lock(session, f"bulk-write:{get_company_id(session)}")
    try:
        yield
        session.flush()
    except exc.IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = "Another request stored the same unique value meanwhile. Retry the request."
        raise ConflictError("concurrent_change", message) from None


def fetch_stored_records(
    session: Session, model: type[TenantModel], field_names: Iterable[str]
) -> list[Values]:
    columns = [getattr(model, name) for name in field_names if name in model.__table__.c]
    return [row._asdict() for row in session.execute(select(model.id, *columns))]


def insert_records(session: Session, model: type[TenantModel], records: Sequence[Values]) -> None:
    record_set = build_record_set(model, records)
    source = select(literal(get_company_id(session)), record_set)
    session.execute(insert(model).from_select(["company_id", *record_set.c.keys()], source))
    if len(records) >= MIN_ANALYZED_ROW_COUNT:
        # The planner otherwise expects one row for a new company, and joins in quadratic time.
        session.execute(text(f"ANALYZE (SKIP_LOCKED) {model.__tablename__} (company_id)"))


def update_records(session: Session, model: type[TenantModel], changes: Sequence[Values]) -> None:
    """Each of `changes` holds an id and the changed fields. The other fields keep their values."""
    record_set = build_record_set(model, changes)
    values = {
        name: func.coalesce(new_value, getattr(model, name))
        for name, new_value in record_set.c.items()
        if name != "id"
    }
    statement = update(model).where(model.id == record_set.c.id).values(values)
    session.execute(statement.execution_options(synchronize_session=False))


def store_rows(session: Session, rows: Sequence[Row], *, model: type[TenantModel]) -> None:
    new_records = [
        {**row.values, "id": row.record_id} for row in rows if row.outcome is ImportOutcome.CREATED
    ]
    changes = [
        {**row.changes, "id": row.record_id}
        for row in rows
        if row.outcome is ImportOutcome.UPDATED and row.changes.keys() & model.__table__.c.keys()
    ]
    if new_records:
        insert_records(session, model, new_records)
    if changes:
        update_records(session, model, changes)
    if model.event_entity and (new_records or changes):
        record_change(session, model.event_entity)
