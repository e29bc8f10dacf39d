"""Sends many rows as one JSON parameter, which is faster than binding each value."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from serwo.core.models import TenantModel

Rows = Sequence[Mapping[str, Any]]


def build_record_set(model: type[TenantModel], rows: Rows) -> TableValuedAlias:
    """Return `rows` as a derived table that has the columns of `model` that they name."""
    names = set().union(*rows)
    columns = [column(item.name, item.type) for item in model.__table__.c if item.name in names]
    document = cast(literal(to_json(rows).decode()), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def build_bulk_insert(model: type[TenantModel], company_id: UUID, rows: Rows) -> Insert:
    """Return one INSERT for non-empty `rows`. It generates their ids."""
    record_set = build_record_set(model, rows)
    source = select(func.gen_random_uuid(), literal(company_id), record_set)
    return insert(model).from_select(["id", "company_id", *record_set.c.keys()], source)
