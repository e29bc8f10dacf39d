"""Search over several tables of a list's statement.

No index serves an OR across tables, so the ids of the matching records are fetched first. If there
are many, a scan in the list's order that compares the texts fills a page sooner.
"""

from functools import lru_cache
from itertools import chain
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, any_, bindparam, false, func, or_
from sqlalchemy.orm import Session

from serwo.core.records import IdArrayText
from serwo.core.search_sources import (
    MAX_MATCH_COUNT,
    SearchSource,
    SourceMatch,
    fetch_matches,
    is_common_term,
)
from serwo.core.search_terms import SearchTerm, parse_search_terms

MAX_SELECTIVE_MATCH_COUNT = 100
# Further terms only filter the rows that these find.
MAX_FETCHED_TERM_COUNT = 2


class SearchFilter(NamedTuple):
    conditions: list[ColumnElement[bool]]
    parameters: dict[str, Any]
    # Whether too many records match for a prepared statement's plan for a few ids.
    is_broad: bool


class JoinedSearch:
    """List first the source that most rows refer to.

    With `splits_words`, each typed word may match in a different source.
    """

    def __init__(self, *sources: SearchSource, splits_words: bool) -> None:
        self.sources = sources
        self.splits_words = splits_words

    def build_filter(self, session: Session, search_text: str | None) -> SearchFilter:
        """Return the filter for a statement that joins all sources."""
        if not search_text:
            return SearchFilter([], {}, is_broad=False)
        terms, parameters = parse_search_terms(search_text, splits_words=self.splits_words)
        matches_by_term = self.fetch_term_matches(session, terms, parameters)
        conditions = [
            match_sources(self.sources, term, text_indexes=tuple(range(len(self.sources))))
            for term in terms
            if term not in matches_by_term
        ]
        for term, matches in matches_by_term.items():
            ids_by_index = {match.source_index: match.ids for match in matches if match.ids}
            text_indexes = tuple(match.source_index for match in matches if not match.ids)
            conditions.append(match_sources(self.sources, term, text_indexes, tuple(ids_by_index)))
            for index, ids in ids_by_index.items():
                parameters[get_id_parameter_name(term, index)] = ids
        is_broad = not any(map(is_selective, matches_by_term.values()))
        return SearchFilter(conditions, parameters, is_broad)

    def fetch_term_matches(
        self, session: Session, terms: list[SearchTerm], patterns: dict[str, str]
    ) -> dict[SearchTerm, list[SourceMatch]]:
        """Return the matches of those `terms` that are worth looking up before the list's rows."""
        indexed_terms = [term for term in terms[:MAX_FETCHED_TERM_COUNT] if term.has_trigrams]
        if not indexed_terms and is_common_term(session, self.sources[0], terms[0], patterns):
            return {}

        fetched_terms = indexed_terms or terms[:1]
        # A scan for two common words reads further than for one, so more ids are worth fetching.
        max_count = MAX_MATCH_COUNT * len(fetched_terms)
        matches_by_term = {}
        for term in fetched_terms:
            matches = fetch_matches(session, self.sources, term, patterns, max_count=max_count)
            if is_selective(matches):
                return {term: matches}
            matches_by_term[term] = matches

        source_indexes = {match.source_index for match in chain(*matches_by_term.values())}
        if len(matches_by_term) > 1 and len(source_indexes) == 1:
            # Compared as text, the terms share one scan of that source's index.
            return {term: [match._replace(ids=None)] for term, [match] in matches_by_term.items()}
        return matches_by_term


def is_selective(matches: list[SourceMatch]) -> bool:
    return sum(match.record_count for match in matches) <= MAX_SELECTIVE_MATCH_COUNT


def get_id_parameter_name(term: SearchTerm, source_index: int) -> str:
    return f"ids_{term.position}_{source_index}"


@lru_cache(maxsize=256)
def match_sources(
    sources: tuple[SearchSource, ...],
    term: SearchTerm,
    text_indexes: tuple[int, ...],
    id_indexes: tuple[int, ...] = (),
) -> ColumnElement[bool]:
    """Match `term` by text in the sources at `text_indexes`, and by id in those at `id_indexes`."""
    id_conditions = [
        sources[index].key_column
        == any_(bindparam(get_id_parameter_name(term, index), type_=IdArrayText()))
        for index in id_indexes
    ]
    text_conditions = [term.match_column(sources[index].text_column) for index in text_indexes]
    condition = or_(false(), *id_conditions, *text_conditions)
    needs_scan = text_indexes and len(text_indexes + id_indexes) > 1
    # The planner expects COALESCE to pass half of the rows. With too low an estimate of its own,
    # it would join the whole tables instead of stopping at the end of the page.
    return func.coalesce(condition, false()) if needs_scan else condition
