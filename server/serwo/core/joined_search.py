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
    bindparam,
    false,
    func,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from serwo.core.records import match_ids
from serwo.core.search import build_pattern_groups, match_pattern_groups, match_search_text

MAX_MATCH_COUNT = 500
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")


class SearchSource(NamedTuple):
    """`key_column` of the listed table refers to the ids that `id_statement` selects."""

    key_column: SQLColumnExpression[Any]
    id_statement: Select[UUID]
    text_column: SQLColumnExpression[str]


class JoinedSearch:
    """List the largest table last: it is not read if the earlier ones have many matches."""

    def __init__(self, *sources: SearchSource) -> None:
        self.sources = sources

    def match_text(self, session: Session, search_text: str) -> ColumnElement[bool]:
        """Match rows for which any source matches. The statement must join all sources."""
        groups = build_pattern_groups(search_text)
        named_groups = [
            {f"pattern_{group_index}_{index}": pattern for index, pattern in enumerate(group)}
            for group_index, group in enumerate(groups)
        ]
        has_trigram = TRIGRAM_PATTERN.search(search_text) is not None
        statement = select_matching_ids(
            self, tuple(map(tuple, named_groups)), has_trigram=has_trigram
        )
        matches = session.execute(statement, dict(ChainMap(*named_groups))).all()
        if sum(len(ids) for _, ids in matches) >= MAX_MATCH_COUNT:
            return or_(
                *(match_search_text(source.text_column, search_text) for source in self.sources)
            )
        conditions = [match_ids(self.sources[index].key_column, ids) for index, ids in matches]
        return or_(false(), *conditions)


@lru_cache
def select_matching_ids(
    search: JoinedSearch, parameter_names: tuple[tuple[str, ...], ...], *, has_trigram: bool
) -> Select[*tuple[Any, ...]]:
    """Select the index and the ids of each source that matches the named groups of patterns."""
    groups: list[list[Any]] = [
        [func.fold_search_text(bindparam(name, type_=Text)) for name in names]
        for names in parameter_names
    ]
    if has_trigram:
        # A subquery hides its pattern from the planner, so one plan with the indexes is reused.
        groups = [[select(pattern).scalar_subquery() for pattern in group] for group in groups]
    statements = [
        source.id_statement.add_columns(literal_column(str(index)).label("source_index")).where(
            match_pattern_groups(source.text_column, groups)
        )
        for index, source in enumerate(search.sources)
    ]
    record_id, source_index = union_all(*statements).limit(MAX_MATCH_COUNT).subquery().columns
    return (
        select(source_index, func.array_agg(record_id))
        .group_by(source_index)
        .execution_options(prepare=has_trigram)
    )
