"""An issued document with its issued corrections applied."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice, InvoiceLine
from serwo.invoices.values import Party


@dataclass(frozen=True)
class CorrectedState:
    original: Invoice
    # The newest version of each line, keyed by the id of the line that introduced it.
    lines: dict[UUID, InvoiceLine]
    buyer: Party | None
    gross: Decimal
    correction_count: int


def apply_corrections(original: Invoice, corrections: list[Invoice]) -> CorrectedState:
    documents = [original, *corrections]
    return CorrectedState(
        original=original,
        lines={
            line.corrects_line_id or line.id: line
            for document in documents
            for line in document.lines
        },
        buyer=documents[-1].buyer,
        gross=sum((correction.total_gross for correction in corrections), original.total_gross),
        correction_count=len(corrections),
    )


def load_corrected_state(session: Session, original: Invoice) -> CorrectedState:
    corrections = session.scalars(
        select(Invoice)
        .where(Invoice.corrects_id == original.id, match_issued())
        .options(selectinload(Invoice.lines))
        .order_by(Invoice.correction_index)
    )
    return apply_corrections(original, list(corrections))


def removes_all_lines(correction: Invoice, state: CorrectedState) -> bool:
    """Return whether `correction`, applied to `state`, leaves every quantity at 0."""
    current_qty = sum(line.after.qty for line in state.lines.values())
    return current_qty + sum(line.qty for line in correction.lines) == 0
