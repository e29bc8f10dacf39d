from datetime import date

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from serwo.core.tenancy import get_company_id
from serwo.numbering.models import DocumentType, NumberCounter, NumberSeries
from serwo.numbering.patterns import DEFAULT_PATTERNS, format_number

INCREMENT_COUNTER = (
    insert(NumberCounter)
    .values(last_number=1)
    .on_conflict_do_update(
        index_elements=["company_id", "document_type", "year"],
        set_={"last_number": NumberCounter.last_number + 1},
    )
    .returning(NumberCounter.last_number)
)


def create_default_series(session: Session) -> None:
    for document_type, pattern in DEFAULT_PATTERNS.items():
        session.add(NumberSeries(document_type=document_type, pattern=pattern))


def lock_series(session: Session, document_type: DocumentType) -> NumberSeries:
    return session.scalars(
        select(NumberSeries)
        .where(NumberSeries.document_type == document_type)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one()


def allocate_number(session: Session, *, document_type: DocumentType, issue_date: date) -> str:
    """Take the next number of the year of `issue_date`.

    The series stays locked until the transaction ends, so a rollback leaves no gap.
    Take this lock last.
    """
    series = lock_series(session, document_type)
    if series.pattern not in series.used_patterns:
        series.used_patterns = [*series.used_patterns, series.pattern]
    counter_key = {
        "company_id": get_company_id(session),
        "document_type": document_type,
        "year": issue_date.year,
    }
    sequence_number = session.connection().execute(INCREMENT_COUNTER, counter_key).scalar_one()
    return format_number(series.pattern, sequence_number=sequence_number, issue_date=issue_date)
