from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from serwo.core.models import TenantModel


def build_bulk_insert(
    model: type[TenantModel], company_id: UUID, rows: Sequence[Mapping[str, Any]]
) -> Insert:
    """Return one INSERT for non-empty `rows`, which all have the same keys.

    The rows travel as one JSON parameter, which is several times faster than binding each value.
    """
    names = list(rows[0])
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(
        ["id", "company_id", *names], select(func.gen_random_uuid(), literal(company_id), records)
    )
