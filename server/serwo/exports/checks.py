"""Refusals that several formats share. They run on the request and again in the job's snapshot."""

from datetime import date
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_money
from serwo.exports.context import ExportContext, Period
from serwo.exports.invoice_queries import count_invoices, count_out_of_scope, match_invoice_scope
from serwo.invoices.models import Invoice, InvoiceStatus, InvoiceType

MAX_LISTED_DRAFT_COUNT = 50


def require_no_drafts(session: Session, period: Period) -> None:
    is_blocking = and_(
        Invoice.status == InvoiceStatus.DRAFT,
        Invoice.type != InvoiceType.PROFORMA,
        or_(period.match_date(Invoice.issue_date), period.match_date(Invoice.sale_date)),
    )
    statement = select(Invoice).where(is_blocking).order_by(Invoice.issue_date, Invoice.created_at)
    drafts = [
        {
            "id": draft.id,
            "type": draft.type,
            "customerName": draft.buyer_name,
            "issueDate": draft.issue_date,
            "totalGross": serialize_money(draft.total_gross),
        }
        for draft in session.scalars(statement.limit(MAX_LISTED_DRAFT_COUNT))
    ]
    if drafts:
        raise ConflictError(
            "draft_invoices_in_period",
            f"The period {period.start} to {period.end} has draft invoices.",
            {"invoices": drafts, "draftCount": count_invoices(session, is_blocking)},
        )


def require_period_within(period: Period, limits: Period) -> None:
    if period.start < limits.start or period.end > limits.end:
        raise ConflictError(
            "period_out_of_range",
            f"The schema accepts periods from {limits.start} to {limits.end}.",
            {"minDate": limits.start, "maxDate": limits.end},
        )


def require_dates_within(
    session: Session,
    documents: Select[UUID, str | None, date | None],
    limits: Period,
    *,
    entity: str,
) -> None:
    """Refuse the first of `documents`, rows of id, number and date, that is outside `limits`."""
    date_column = documents.selected_columns[2]
    document = session.execute(documents.where(~limits.match_date(date_column)).limit(1)).first()
    if document is not None:
        document_id, number, document_date = document
        raise ConflictError(
            "document_date_out_of_range",
            f"Date {document_date} of {number} is outside {limits.start} to {limits.end}.",
            {"entity": entity, "id": document_id, "number": number, "date": document_date},
        )


def require_invoices_in_scope(context: ExportContext) -> None:
    if count_invoices(context.session, match_invoice_scope(context)) == 0:
        raise ConflictError(
            "no_invoices_in_period",
            f"The period has no invoices in scope {context.options.invoice_scope}.",
            {"omittedCount": count_out_of_scope(context)},
        )
