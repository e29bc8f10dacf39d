from enum import StrEnum

from sqlalchemy import ARRAY, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel


class DocumentType(StrEnum):
    ORDER = "order"
    INVOICE = "invoice"
    CORRECTION = "correction"
    ADVANCE = "advance"
    PROFORMA = "proforma"
    RECEIPT = "receipt"
    PZ = "PZ"
    WZ = "WZ"
    MM = "MM"
    INW = "INW"


class NumberSeries(TenantModel):
    __tablename__ = "number_series"
    __table_args__ = (UniqueConstraint("company_id", "document_type"),)
    event_entity = "numberSeries"

    document_type: Mapped[DocumentType]
    pattern: Mapped[str]
    # Every pattern that has produced a number. Empty until the series' first use.
    used_patterns: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class NumberCounter(TenantModel):
    __tablename__ = "number_counters"
    __table_args__ = (UniqueConstraint("company_id", "document_type", "year"),)

    document_type: Mapped[DocumentType]
    year: Mapped[int]
    last_number: Mapped[int]
