"""Refusals that several formats share. They run on the request and again in the job's snapshot."""

from datetime import date
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_money
from serwo.core.periods import Period
from serwo.exports.context import ExportContext, match_period
from serwo.exports.invoice_queries import count_invoices, count_out_of_scope, match_invoice_scope
from serwo.invoices.models import Invoice, InvoiceStatus, InvoiceType

MAX_LISTED_DRAFT_COUNT = 50


def require_no_drafts(session: Session, period: Period) -> None:
    is_blocking = and_(
        Invoice.status == InvoiceStatus.DRAFT,
        Invoice.type != InvoiceType.PROFORMA,
        or_(match_period(Invoice.issue_date, period), match_period(Invoice.sale_date, period)),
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
            f"The period {period.date_from} to {period.date_to} has draft invoices.",
            {"invoices": drafts, "draftCount": count_invoices(session, is_blocking)},
        )


def require_period_within(period: Period, limits: Period) -> None:
    if period.date_from < limits.date_from or period.date_to > limits.date_to:
        raise ConflictError(
            "period_out_of_range",
            f"The schema accepts periods from {limits.date_from} to {limits.date_to}.",
            {"minDate": limits.date_from, "maxDate": limits.date_to},
        )


def require_dates_within(
    session: Session,
    documents: Select[UUID, str | None, date | None],
    limits: Period,
    *,
    entity: str,
) -> None:
    """Refuse the first of `documents`, rows of id, number and date, that is outside `limits`."""
    is_outside = ~match_period(documents.selected_columns[2], limits)
    document = session.execute(documents.where(is_outside).limit(1)).first()
    if document is not None:
        document_id, number, document_date = document
        raise ConflictError(
            "document_date_out_of_range",
            f"Date {document_date} of {number} is outside {limits.date_from} to {limits.date_to}.",
            {"entity": entity, "id": document_id, "number": number, "date": document_date},
        )


def require_invoices_in_scope(context: ExportContext) -> None:
    if count_invoices(context.session, match_invoice_scope(context)) == 0:
        raise ConflictError(
            "no_invoices_in_period",
            f"The period has no invoices in scope {context.options.invoice_scope}.",
            {"omittedCount": count_out_of_scope(context)},
        )
