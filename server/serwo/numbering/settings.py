"""The owner's numbering settings."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.errors import ConflictError
from serwo.core.events import record_change
from serwo.core.records import acquire_transaction_lock
from serwo.core.tenancy import get_company_id
from serwo.numbering.models import DocumentType, NumberCounter, NumberSeries
from serwo.numbering.patterns import can_patterns_collide, format_number
from serwo.numbering.schemas import NumberSeriesResponse, NumberSeriesUpdate
from serwo.numbering.service import lock_series


def get_next_numbers(session: Session) -> dict[DocumentType, int]:
    counters = session.scalars(select(NumberCounter).where(NumberCounter.year == get_today().year))
    next_numbers = {counter.document_type: counter.last_number + 1 for counter in counters}
    return dict.fromkeys(DocumentType, 1) | next_numbers


def build_series_response(series: NumberSeries, next_number: int) -> NumberSeriesResponse:
    return NumberSeriesResponse(
        document_type=series.document_type,
        pattern=series.pattern,
        next_number=next_number,
        example=format_number(series.pattern, sequence_number=next_number, issue_date=get_today()),
        is_used=bool(series.used_patterns),
    )


def list_series(session: Session) -> list[NumberSeriesResponse]:
    series_by_type = {row.document_type: row for row in session.scalars(select(NumberSeries))}
    return [
        build_series_response(series_by_type[document_type], next_number)
        for document_type, next_number in get_next_numbers(session).items()
    ]


def set_pattern(session: Session, series: NumberSeries, pattern: str) -> None:
    """Refuse a `pattern` that could repeat a past or future number of any series."""
    for other_series in session.scalars(select(NumberSeries)):
        if other_series is series:
            # The counter keeps the numbers of one pattern in one series distinct.
            reserved_patterns = set(series.used_patterns) - {pattern}
        else:
            reserved_patterns = {other_series.pattern, *other_series.used_patterns}
        for reserved_pattern in sorted(reserved_patterns):
            if can_patterns_collide(pattern, reserved_pattern):
                raise ConflictError(
                    "pattern_conflict",
                    f"Pattern {pattern} could repeat a number of pattern {reserved_pattern}.",
                    {"documentType": other_series.document_type, "pattern": reserved_pattern},
                )
    series.pattern = pattern


def set_next_number(session: Session, series: NumberSeries, next_number: int) -> None:
    document_type = series.document_type
    if series.used_patterns:
        raise ConflictError("series_already_used", f"Series {document_type} has issued numbers.")
    session.execute(delete(NumberCounter).where(NumberCounter.document_type == document_type))
    year = get_today().year
    session.add(NumberCounter(document_type=document_type, year=year, last_number=next_number - 1))
    record_change(session, "numberSeries", series.id)


def update_series(
    session: Session, *, document_type: DocumentType, request: NumberSeriesUpdate
) -> NumberSeriesResponse:
    acquire_transaction_lock(session, f"numbering:{get_company_id(session)}")
    series = lock_series(session, document_type)
    next_number = get_next_numbers(session)[document_type]
    if request.pattern:
        set_pattern(session, series, request.pattern)
    if request.next_number and request.next_number != next_number:
        next_number = request.next_number
        set_next_number(session, series, next_number)
    return build_series_response(series, next_number)
