"""Tenant isolation: a session reads and writes the rows of one company.

A session with no company sees no tenant rows. A statement opts out with
`execution_options(all_companies=True)`. The filter does not reach `text()`, Core `Table`
statements or a bulk update by primary key: these need their own `company_id` condition.
"""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import event, literal
from sqlalchemy.orm import LoaderCriteriaOption, ORMExecuteState, Session, with_loader_criteria

from serwo.core.models import TenantModel

NO_COMPANY_ID = UUID(int=0)


def set_company_id(session: Session, company_id: UUID) -> None:
    session.info["company_id"] = company_id


def get_company_id(session: Session) -> UUID:
    company_id: UUID = session.info.get("company_id", NO_COMPANY_ID)
    return company_id


@lru_cache(maxsize=1024)
def build_company_filter(company_id: UUID, *, is_prepared: bool) -> LoaderCriteriaOption:
    """A prepared statement has `company_id` in its text, so its plan suits that company's size."""
    parameter = literal(company_id, literal_execute=is_prepared)
    return with_loader_criteria(
        TenantModel,
        lambda model: model.company_id == parameter,
        include_aliases=True,
        propagate_to_loaders=True,
    )


@event.listens_for(Session, "do_orm_execute")
def apply_company_filter(state: ORMExecuteState) -> None:
    if state.is_column_load or state.execution_options.get("all_companies"):
        return
    if state.is_select or state.is_update or state.is_delete:
        is_prepared = state.execution_options.get("prepare", False)
        company_filter = build_company_filter(
            get_company_id(state.session), is_prepared=is_prepared
        )
        state.statement = state.statement.options(company_filter)


@event.listens_for(Session, "transient_to_pending")
def assign_company_id(session: Session, record: object) -> None:
    if isinstance(record, TenantModel):
        record.company_id = get_company_id(session)
