"""Tenant isolation: a session reads and writes the rows of one company.

A session with no company sees no tenant rows. A statement opts out with
`execution_options(all_companies=True)`. The filter does not reach `text()`, Core `Table`
statements, INSERT ... SELECT or a bulk update by primary key: these need their own condition.
"""

from collections.abc import Callable, Mapping
from typing import Any, cast
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import ColumnElement, Executable, bindparam, event, literal
from sqlalchemy.orm import LoaderCriteriaOption, ORMExecuteState, Session, with_loader_criteria

from serwo.core.models import TenantModel

NO_COMPANY_ID = UUID(int=0)


def set_company_id(session: Session, company_id: UUID) -> None:
    session.info["company_id"] = company_id


def get_company_id(session: Session) -> UUID:
    company_id: UUID = session.info.get("company_id", NO_COMPANY_ID)
    return company_id


def build_company_filter(
    match_company: Callable[[Any], ColumnElement[bool]],
) -> LoaderCriteriaOption:
    return with_loader_criteria(
        TenantModel, match_company, include_aliases=True, propagate_to_loaders=True
    )


# Each lambda creates its parameter. One from a closure would be resolved on every execution.
SELECT_FILTER = build_company_filter(lambda model: model.company_id == bindparam("tenant_id"))
# A prepared statement has the id in its text, so that its plan suits that company's size.
PREPARED_SELECT_FILTER = build_company_filter(
    lambda model: model.company_id == bindparam("prepared_tenant_id", literal_execute=True)
)
# Reusing the filtered copy of a module-level statement also reuses its cache key.
filtered_selects: WeakKeyDictionary[Executable, Executable] = WeakKeyDictionary()


def get_filtered_select(statement: Executable) -> Executable:
    if statement not in filtered_selects:
        is_prepared = statement.get_execution_options().get("prepare")
        filtered_selects[statement] = statement.options(
            PREPARED_SELECT_FILTER if is_prepared else SELECT_FILTER
        )
    return filtered_selects[statement]


@event.listens_for(Session, "do_orm_execute")
def apply_company_filter(state: ORMExecuteState) -> None:
    company_id = get_company_id(state.session)
    if state.is_select:
        parameters = cast("Mapping[str, Any]", state.parameters or {})
        state.parameters = {**parameters, "tenant_id": company_id, "prepared_tenant_id": company_id}
    if state.is_column_load or state.execution_options.get("all_companies"):
        return
    if state.is_select:
        state.statement = get_filtered_select(state.statement)
    elif state.is_update or state.is_delete:
        parameter = literal(company_id)
        company_filter = build_company_filter(lambda model: model.company_id == parameter)
        state.statement = state.statement.options(company_filter)


@event.listens_for(Session, "transient_to_pending")
def assign_company_id(session: Session, record: object) -> None:
    if isinstance(record, TenantModel):
        record.company_id = get_company_id(session)
