"""Finds the records that contain a search term, in the tables that a list joins."""

from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    literal,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from serwo.core.search_terms import SearchTerm

MAX_MATCH_COUNT = 1_000
# Ids are random, so the records with an id below SAMPLE_END_ID are a random sample.
SAMPLE_FRACTION = 0.01
SAMPLE_END_ID = UUID(int=int(2**128 * SAMPLE_FRACTION))


class SearchSource(NamedTuple):
    """`key_column` of the listed table refers to the ids that `id_statement` selects."""

    key_column: SQLColumnExpression[Any]
    id_statement: Select[UUID]
    text_column: SQLColumnExpression[str]


class SourceMatch(NamedTuple):
    source_index: int
    record_count: int
    # An `IdArrayText`, or None if `record_count` has reached the `max_count` of `fetch_matches`.
    ids: str | None


def build_constant(value: int) -> ColumnElement[int]:
    """A prepared statement's plan takes account of a constant, but not of a parameter."""
    return literal_column(str(value))


@lru_cache
def select_matches(
    sources: tuple[SearchSource, ...], term: SearchTerm, max_count: int
) -> Select[*tuple[Any, ...]]:
    match_column = term.match_prepared_column if term.has_trigrams else term.match_column
    limit = build_constant(max_count)
    statements = [
        source.id_statement.add_columns(build_constant(index).label("source_index"))
        .where(match_column(source.text_column))
        .limit(limit)
        for index, source in enumerate(sources)
    ]
    record_id, source_index = union_all(*statements).subquery().columns
    ids = case((func.count() < limit, cast(func.array_agg(record_id), Text)))
    return (
        select(source_index, func.count(), ids)
        .group_by(source_index)
        .execution_options(prepare=term.has_trigrams)
    )


def fetch_matches(
    session: Session,
    sources: tuple[SearchSource, ...],
    term: SearchTerm,
    patterns: dict[str, str],
    *,
    max_count: int,
) -> list[SourceMatch]:
    """Return one match for each of `sources` that contains `term`."""
    rows = session.execute(select_matches(sources, term, max_count), patterns)
    return sorted(SourceMatch(*row) for row in rows)


@lru_cache
def select_sample_overflow(source: SearchSource, term: SearchTerm) -> Select[bool]:
    is_in_sample = source.id_statement.selected_columns.id < literal(
        SAMPLE_END_ID, literal_execute=True
    )
    # OFFSET 0 keeps PostgreSQL from reading every match in the trigram index instead.
    sample = source.id_statement.add_columns(source.text_column).where(is_in_sample).offset(0)
    _, text_column = sample.subquery().columns
    matches = select(text_column).where(term.match_prepared_column(text_column))
    excess_matches = matches.offset(build_constant(int(MAX_MATCH_COUNT * SAMPLE_FRACTION)))
    return select(excess_matches.exists()).execution_options(prepare=True)


def is_common_term(
    session: Session, source: SearchSource, term: SearchTerm, patterns: dict[str, str]
) -> bool:
    """Estimate from a sample whether over MAX_MATCH_COUNT records of `source` contain `term`."""
    return session.scalars(select_sample_overflow(source, term), patterns).one()
