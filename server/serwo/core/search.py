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
# Folding turns the Polish opening quotation mark into commas.
WORD_SEPARATORS = ' ",-'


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


def build_pattern_groups(search_text: str) -> list[list[str]]:
    """Return alternative groups of LIKE patterns. A row must match all patterns of one group."""
    if INITIAL_LETTERS_PATTERN.fullmatch(search_text):
        # Within a word, so few letters match most rows, and no trigram index finds them.
        return [[f"{search_text}%"], *([f"%{item}{search_text}%"] for item in WORD_SEPARATORS)]
    groups = [[build_like_pattern(term) for term in search_text.split() or [""]]]
    if SEPARATED_NUMBER_PATTERN.fullmatch(search_text):
        groups.append([build_like_pattern(re.sub(r"[^0-9]", "", search_text))])
    return groups


def match_pattern_groups(
    column: SQLColumnExpression[Any], folded_groups: Iterable[Iterable[ColumnElement[Any]]]
) -> ColumnElement[bool]:
    return or_(*(and_(*map(column.like, group)) for group in folded_groups))


def match_search_text(column: SQLColumnExpression[Any], search_text: str) -> ColumnElement[bool]:
    """Match rows whose search `column` contains every word of `search_text`."""
    groups = build_pattern_groups(search_text)
    return match_pattern_groups(column, (map(func.fold_search_text, group) for group in groups))
