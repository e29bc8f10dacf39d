"""Search over several tables of a list's statement.

No index serves an OR across tables, so the ids of the matching records are fetched first. If there
are many, a scan in the list's order fills a page sooner.
"""

import re
from collections import ChainMap
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from serwo.core.records import IdArrayText
from serwo.core.search import build_pattern_groups, is_regex_search, match_pattern_groups

MAX_MATCH_COUNT = 1_000
MAX_SELECTIVE_MATCH_COUNT = 100
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")

# The parameter name of each pattern, in the groups of `build_pattern_groups`.
ParameterNames = tuple[tuple[str, ...], ...]


class SearchSource(NamedTuple):
    """`key_column` of the listed table refers to the ids that `id_statement` selects."""

    key_column: SQLColumnExpression[Any]
    id_statement: Select[UUID]
    text_column: SQLColumnExpression[str]


class SearchFilter(NamedTuple):
    condition: ColumnElement[bool]
    parameters: dict[str, str]
    match_count: int

    @property
    def is_broad(self) -> bool:
        """Whether `match_count` is too high for a prepared statement's plan for a few ids."""
        return self.match_count > MAX_SELECTIVE_MATCH_COUNT


class JoinedSearch:
    """List the largest table last: it is not read if the earlier ones have many matches."""

    def __init__(self, *sources: SearchSource) -> None:
        self.sources = sources

    def build_filter(self, session: Session, search_text: str | None) -> SearchFilter:
        """Return the filter for rows that match in any source. The statement must join them all."""
        if not search_text:
            return SearchFilter(true(), {}, match_count=0)
        groups = build_pattern_groups(search_text)
        named_groups = [
            {f"pattern_{group_index}_{index}": pattern for index, pattern in enumerate(group)}
            for group_index, group in enumerate(groups)
        ]
        parameter_names = tuple(map(tuple, named_groups))
        patterns = dict(ChainMap(*named_groups))
        has_trigram = TRIGRAM_PATTERN.search(search_text) is not None
        is_regex = is_regex_search(search_text)
        statement = select_matching_ids(
            self, parameter_names, is_regex=is_regex, has_trigram=has_trigram
        )
        matches = session.execute(statement, patterns).all()
        match_count = sum(match.id_count for match in matches)
        if match_count >= MAX_MATCH_COUNT:
            condition = match_source_texts(self, parameter_names, is_regex=is_regex)
            return SearchFilter(condition, patterns, match_count)
        return SearchFilter(
            match_source_ids(self, *sorted(match.source_index for match in matches)),
            {f"ids_{match.source_index}": match.ids for match in matches},
            match_count,
        )


def bind_pattern_groups(parameter_names: ParameterNames) -> list[list[Any]]:
    return [
        [func.fold_search_text(bindparam(name, type_=Text)) for name in names]
        for names in parameter_names
    ]


@lru_cache
def match_source_texts(
    search: JoinedSearch, parameter_names: ParameterNames, *, is_regex: bool
) -> ColumnElement[bool]:
    groups = bind_pattern_groups(parameter_names)
    return or_(
        *(
            match_pattern_groups(source.text_column, groups, is_regex=is_regex)
            for source in search.sources
        )
    )


@lru_cache
def match_source_ids(search: JoinedSearch, *source_indexes: int) -> ColumnElement[bool]:
    conditions = [
        search.sources[index].key_column == any_(bindparam(f"ids_{index}", type_=IdArrayText()))
        for index in source_indexes
    ]
    return or_(false(), *conditions)


@lru_cache
def select_matching_ids(
    search: JoinedSearch, parameter_names: ParameterNames, *, is_regex: bool, has_trigram: bool
) -> Select[*tuple[Any, ...]]:
    """Select the index and the ids of each source that matches the named groups of patterns."""
    groups = bind_pattern_groups(parameter_names)
    if has_trigram:
        # A subquery hides its pattern from the planner, so one plan with the indexes is reused.
        # The CTE folds the pattern once for all sources.
        groups = [
            [select(select(pattern).cte()).scalar_subquery() for pattern in group]
            for group in groups
        ]
    statements = [
        source.id_statement.add_columns(literal_column(str(index)).label("source_index")).where(
            match_pattern_groups(source.text_column, groups, is_regex=is_regex)
        )
        for index, source in enumerate(search.sources)
    ]
    record_id, source_index = union_all(*statements).limit(MAX_MATCH_COUNT).subquery().columns
    ids = cast(func.array_agg(record_id), Text)
    return (
        select(source_index, func.count().label("id_count"), ids.label("ids"))
        .group_by(source_index)
        .execution_options(prepare=has_trigram)
    )
