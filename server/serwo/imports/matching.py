"""Decides which stored record, if any, each row describes."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache
from itertools import product
from typing import Any
from uuid import UUID

from serwo.imports.rows import Problem, Row, Values, list_accepted_rows

# A phone keyboard or a word processor replaces the ASCII character with one of these.
ASCII_PUNCTUATION = {"„": '"', "“": '"', "”": '"', "‘": "'", "’": "'", "–": "-", "—": "-"}
TYPOGRAPHIC_PUNCTUATION_PATTERN = re.compile(f"[{''.join(ASCII_PUNCTUATION)}]")


class Confidence(Enum):
    # All `equal_fields` are equal, blank ones included. Otherwise the same as CERTAIN.
    IDENTICAL = auto()
    # The row updates the record, and two such rows in one file are duplicates.
    CERTAIN = auto()
    # The row updates the record, unless another row has matched it.
    PROBABLE = auto()
    # The row is refused if it would change the record.
    POSSIBLE = auto()


@dataclass(frozen=True)
class MatchRule:
    confidence: Confidence
    equal_fields: tuple[str, ...]
    # Each of these is equal, or blank on either side.
    compatible_fields: tuple[str, ...] = ()

    @property
    def is_conclusive(self) -> bool:
        return self.confidence in (Confidence.IDENTICAL, Confidence.CERTAIN)


# Each rule folds the same values of a row again.
@lru_cache
def fold_text(text: str) -> str:
    return TYPOGRAPHIC_PUNCTUATION_PATTERN.sub(
        lambda match: ASCII_PUNCTUATION[match[0]], " ".join(text.casefold().split())
    )


def build_key(values: Values, field_names: Iterable[str]) -> tuple[Any, ...]:
    key = map(values.get, field_names)
    return tuple([fold_text(value) if isinstance(value, str) else value for value in key])


class RecordIndex:
    """Looks records up by any combination of fields, ignoring case and quote style."""

    def __init__(self, records: Iterable[Values] = ()) -> None:
        self.records = list(records)
        self.indexes: dict[tuple[str, ...], dict[tuple[Any, ...], list[Values]]] = {}

    def add_record(self, record: Values) -> None:
        self.records.append(record)
        for field_names, index in self.indexes.items():
            index.setdefault(build_key(record, field_names), []).append(record)

    def get_index(self, field_names: tuple[str, ...]) -> dict[tuple[Any, ...], list[Values]]:
        if field_names not in self.indexes:
            index = self.indexes[field_names] = {}
            for record in self.records:
                index.setdefault(build_key(record, field_names), []).append(record)
        return self.indexes[field_names]

    def find_records(self, values: Values, rule: MatchRule) -> list[Values]:
        if not self.records:
            return []
        equal_key = build_key(values, rule.equal_fields)
        if None in equal_key and rule.confidence is not Confidence.IDENTICAL:
            return []
        if equal_key not in self.get_index(rule.equal_fields):
            return []
        filled_fields = tuple(name for name in rule.compatible_fields if name in values)
        index = self.get_index(rule.equal_fields + filled_fields)
        compatible_keys = product(*((value, None) for value in build_key(values, filled_fields)))
        return [record for key in compatible_keys for record in index.get(equal_key + key, [])]

    def find_first_match(self, values: Values, rules: Iterable[MatchRule]) -> list[Values]:
        """Return the records of the first of `rules` that finds any."""
        for rule in rules:
            if records := self.find_records(values, rule):
                return records
        return []


def refuse_duplicate_rows(rows: Sequence[Row], rules: Sequence[MatchRule]) -> None:
    conclusive_rules = [rule for rule in rules if rule.is_conclusive]
    earlier_rows = RecordIndex()
    for row in list_accepted_rows(rows):
        if matches := earlier_rows.find_first_match(row.values, conclusive_rules):
            row.errors.append(Problem("duplicate_row", other_row_number=matches[0]["row_number"]))
        else:
            earlier_rows.add_record({**row.values, "row_number": row.number})


def apply_match_rule(
    rows: Sequence[Row], rule: MatchRule, index: RecordIndex, matched_rows: dict[UUID, int]
) -> None:
    """Match `rows` by `rule`. `matched_rows` holds the row number of each matched record's id."""
    proposals = []
    for row in rows:
        records = index.find_records(row.values, rule)
        candidates = [record for record in records if record["id"] not in matched_rows]
        if len(candidates) == 1:
            proposals.append((row, candidates[0]))
        elif candidates:
            row.errors.append(Problem("ambiguous_match"))
        elif records and rule.is_conclusive:
            other_row_number = matched_rows[records[0]["id"]]
            row.errors.append(Problem("duplicate_row", other_row_number=other_row_number))

    proposal_counts = Counter(record["id"] for _, record in proposals)
    for row, record in proposals:
        row.stored_record = record
        is_unsafe_update = rule.confidence is Confidence.POSSIBLE and row.changes
        if is_unsafe_update or proposal_counts[record["id"]] > 1:
            row.errors.append(Problem("ambiguous_match"))
        else:
            matched_rows[record["id"]] = row.number


def match_rows(rows: Sequence[Row], records: Iterable[Values], rules: Sequence[MatchRule]) -> None:
    """Set `stored_record` of the rows. Earlier `rules` go first, and a record matches one row."""
    refuse_duplicate_rows(rows, rules)
    index = RecordIndex(records)
    matched_rows: dict[UUID, int] = {}
    for rule in rules:
        unmatched_rows = [row for row in list_accepted_rows(rows) if row.stored_record is None]
        apply_match_rule(unmatched_rows, rule, index, matched_rows)
