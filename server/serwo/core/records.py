"""Loading, locking and updating rows by id."""

from collections.abc import Iterable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, literal, text
from sqlalchemy.orm import Session
from sqlalchemy.types import UserDefinedType

from serwo.core.errors import NotFoundError
from serwo.core.models import Base, TenantModel
from serwo.core.schemas import CreateRequest
from serwo.core.tenancy import get_company_id

Record = TypeVar("Record", bound=TenantModel)


class IdArrayText(UserDefinedType[str]):
    """A UUID array in its text form, "{id,id}". The driver converts a list far more slowly."""

    cache_ok = True
    render_bind_cast = True

    def get_col_spec(self, **_options: Any) -> str:
        return "UUID[]"


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array. `in_` binds each value, which is slow for thousands."""
    array_text = "{" + ",".join([record_id.hex for record_id in ids]) + "}"
    return column == any_(literal(array_text, IdArrayText()))


def get_record(session: Session, model: type[Record], record_id: UUID) -> Record:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_record(session: Session, model: type[Record], record_id: UUID) -> Record:
    """Reload the row FOR NO KEY UPDATE: other writers wait, foreign key checks do not."""
    session.flush()
    record = session.get(
        model, record_id, with_for_update={"key_share": True, "of": model}, populate_existing=True
    )
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def acquire_transaction_lock(session: Session, key: str) -> None:
    """Wait for the advisory lock named `key` and hold it until the transaction ends."""
    session.execute(text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))"), {"key": key})


def find_created_record(
    session: Session, model: type[Record], request: CreateRequest
) -> Record | None:
    """Return the row that an earlier or concurrent create with `request.id` stored."""
    if "id" not in request.model_fields_set:
        return None
    acquire_transaction_lock(session, str(request.id))
    record = session.get(model, request.id, execution_options={"all_companies": True})
    if record is not None and record.company_id != get_company_id(session):
        session.expunge(record)
        raise NotFoundError(model.__name__, request.id)
    return record


def add_record(session: Session, record: Record) -> Record:
    session.add(record)
    session.flush()
    return record


def update_record(record: Base, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
