"""The conditions that a list's query selects: those of its filter fields and of its search."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from serwo.core.joined_search import JoinedSearch, SearchFilter
from serwo.core.pagination import PageQuery


def build_list_filter(
    session: Session,
    query: PageQuery,
    conditions_by_field: Mapping[str, ColumnElement[bool]],
    search: JoinedSearch,
) -> SearchFilter:
    """A condition applies if the `query` field of its name differs from its default."""
    values = query.model_dump(include={*conditions_by_field}, exclude_defaults=True, by_alias=False)
    search_filter = search.build_filter(session, query.q)
    return SearchFilter(
        conditions=[conditions_by_field[name] for name in values] + search_filter.conditions,
        parameters=values | search_filter.parameters,
        is_broad=search_filter.is_broad,
    )
