from datetime import date

from serwo.numbering.models import DocumentType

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
