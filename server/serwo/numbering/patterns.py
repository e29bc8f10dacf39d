"""Number patterns, such as `FV/{n}/{yyyy}`."""

import re
from datetime import date

from serwo.core.fields import create_field_error
from serwo.numbering.models import DocumentType

VALID_PATTERN = re.compile(r"(?:\{(?:n|mm|yyyy)\}|[A-Za-z0-9ĄĆĘŁŃÓŚŹŻąćęłńóśźż/._-]| (?! ))+")
DIGIT_RUN = re.compile(r"((?:\{(?:n|mm|yyyy)\}|[0-9])+)")

DEFAULT_PATTERNS = {
    DocumentType.ORDER: "ZS/{n}/{yyyy}",
    DocumentType.INVOICE: "FV/{n}/{yyyy}",
    DocumentType.CORRECTION: "KOR/{n}/{yyyy}",
    DocumentType.ADVANCE: "ZAL/{n}/{yyyy}",
    DocumentType.PROFORMA: "PRO/{n}/{yyyy}",
    DocumentType.RECEIPT: "PAR/{n}/{yyyy}",
    DocumentType.PZ: "PZ/{n}/{yyyy}",
    DocumentType.WZ: "WZ/{n}/{yyyy}",
    DocumentType.MM: "MM/{n}/{yyyy}",
    DocumentType.INW: "INW/{n}/{yyyy}",
}


def format_number(pattern: str, *, sequence_number: int, issue_date: date) -> str:
    return (
        pattern.replace("{n}", str(sequence_number))
        .replace("{mm}", f"{issue_date.month:02}")
        .replace("{yyyy}", str(issue_date.year))
    )


def validate_pattern(pattern: str) -> str:
    """Require `{n}` and, because the counter restarts each year, `{yyyy}`."""
    if not VALID_PATTERN.fullmatch(pattern):
        raise create_field_error("invalid_pattern")
    if "{n}" not in pattern:
        raise create_field_error("pattern_lacks_number")
    if "{yyyy}" not in pattern:
        raise create_field_error("pattern_lacks_year")
    return pattern


def can_patterns_collide(first_pattern: str, second_pattern: str) -> bool:
    """Whether the patterns might produce the same number, ignoring case.

    They cannot if they differ in the text between digits, or in a run of constant digits.
    """
    first_parts = DIGIT_RUN.split(first_pattern.lower())
    second_parts = DIGIT_RUN.split(second_pattern.lower())
    return len(first_parts) == len(second_parts) and all(
        first == second or "{" in first + second
        for first, second in zip(first_parts, second_parts, strict=True)
    )
