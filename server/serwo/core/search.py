"""Substring search that ignores case, diacritics and separators in numbers."""

import re
from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    and_,
    func,
    or_,
)
from sqlalchemy.orm import MappedColumn, mapped_column

SEPARATED_NUMBER_PATTERN = re.compile(r"(PL)?[\s+().-]*[0-9][0-9\s().-]*", re.IGNORECASE)
INITIAL_LETTERS_PATTERN = re.compile(r"[a-ząćęłńóśźż]{1,2}", re.IGNORECASE)
# Whitespace and punctuation, as a regex class. A trigram index cannot serve a negated class.
WORD_SEPARATORS = r"\t-/:-@_\u00a0"


def create_search_column(*column_names: str) -> MappedColumn[str]:
    """Return a generated column that holds the folded text of `column_names`."""
    joined_columns = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    expression = Computed(f"fold_search_text({joined_columns})", persisted=True)
    return mapped_column(Text, expression, deferred=True)


def create_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        # In kB. Every search reads the whole pending list, which is up to 4 MB by default.
        postgresql_with={"gin_pending_list_limit": 256},
    )


def build_like_pattern(term: str) -> str:
    escaped_term = re.sub(r"([\\%_])", r"\\\1", term)
    return f"%{escaped_term}%"


def is_regex_search(search_text: str) -> bool:
    """One or two letters match only the start of a word. Inside words they match most rows."""
    return INITIAL_LETTERS_PATTERN.fullmatch(search_text) is not None


def build_pattern_groups(search_text: str) -> list[list[str]]:
    """Return alternative groups of patterns. A row must match all patterns of one group.

    They are LIKE patterns, or one regular expression if `is_regex_search(search_text)`.
    """
    if is_regex_search(search_text):
        # Two letters also start a word after a digit, as in "305XL". One would form no trigram.
        digits = "0-9" if len(search_text) > 1 else ""
        return [[f"(^|[{WORD_SEPARATORS}{digits}]){search_text}"]]
    groups = [[build_like_pattern(term) for term in search_text.split() or [""]]]
    if SEPARATED_NUMBER_PATTERN.fullmatch(search_text) and not search_text.isdigit():
        groups.append([build_like_pattern(re.sub(r"[^0-9]", "", search_text))])
    return groups


def match_pattern_groups(
    column: SQLColumnExpression[Any],
    folded_groups: Iterable[Iterable[ColumnElement[Any]]],
    *,
    is_regex: bool,
) -> ColumnElement[bool]:
    match_pattern = column.regexp_match if is_regex else column.like
    return or_(*(and_(*map(match_pattern, group)) for group in folded_groups))


def match_search_text(column: SQLColumnExpression[Any], search_text: str) -> ColumnElement[bool]:
    """Match rows whose search `column` contains every word of `search_text`."""
    groups = [map(func.fold_search_text, group) for group in build_pattern_groups(search_text)]
    return match_pattern_groups(column, groups, is_regex=is_regex_search(search_text))
