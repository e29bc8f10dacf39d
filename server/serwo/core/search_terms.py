"""A search as terms that name their parameters, so that one statement serves many searches."""

import re
from functools import lru_cache
from itertools import chain
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, func, select

from serwo.core.search import build_pattern_groups, is_regex_search, match_pattern_groups

# A separator can be part of a trigram, as in "FV/4". "%" is the wildcard of a pattern.
TRIGRAM_PATTERN = re.compile(r"[^\W_][^%][^\W_]")


def bind_pattern(parameter_name: str) -> ColumnElement[Any]:
    return func.fold_search_text(bindparam(parameter_name, type_=Text))


@lru_cache
def bind_hidden_pattern(parameter_name: str) -> ColumnElement[Any]:
    """The subquery hides the pattern from the planner. The shared CTE folds it only once."""
    return select(select(bind_pattern(parameter_name)).cte()).scalar_subquery()


class SearchTerm(NamedTuple):
    """The part of a search that must match within one column."""

    position: int
    # The parameter name of each pattern, in the groups of `build_pattern_groups`.
    parameter_names: tuple[tuple[str, ...], ...]
    is_regex: bool
    has_trigrams: bool

    def match_column(self, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
        groups = [map(bind_pattern, names) for names in self.parameter_names]
        return match_pattern_groups(column, groups, is_regex=self.is_regex)

    def match_prepared_column(self, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
        """Like `match_column`, for a prepared statement: it has one plan for all patterns."""
        groups = [map(bind_hidden_pattern, names) for names in self.parameter_names]
        return match_pattern_groups(column, groups, is_regex=self.is_regex)


def contains_trigram(pattern: str) -> bool:
    return TRIGRAM_PATTERN.search(pattern) is not None


def split_pattern_groups(groups: list[list[str]]) -> list[list[list[str]]]:
    """Return the groups of each word, starting with the longest word that has a trigram."""
    is_separated_number = len(groups) > 1
    if is_separated_number:
        return [groups]
    words = sorted(groups[0], key=lambda word: (contains_trigram(word), len(word)), reverse=True)
    return [[[word]] for word in words]


def parse_search_terms(
    search_text: str, *, splits_words: bool = False
) -> tuple[list[SearchTerm], dict[str, str]]:
    """Return one term, or one for each word, and the values of their parameters."""
    patterns: dict[str, str] = {}

    def add_parameter(pattern: str) -> str:
        parameter_name = f"pattern_{len(patterns)}"
        patterns[parameter_name] = pattern
        return parameter_name

    all_groups = build_pattern_groups(search_text)
    term_groups = split_pattern_groups(all_groups) if splits_words else [all_groups]
    is_regex = is_regex_search(search_text)
    terms = [
        SearchTerm(
            position=position,
            parameter_names=tuple(tuple(map(add_parameter, group)) for group in groups),
            is_regex=is_regex,
            has_trigrams=not is_regex and all(map(contains_trigram, chain(*groups))),
        )
        for position, groups in enumerate(term_groups)
    ]
    return terms, patterns
