"""Issues all contract drafts of a month."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.billing.models import BilledMonth
from serwo.billing.schemas import BillingIssueResult, RefusedDraft
from serwo.core.error_handlers import Refusal
from serwo.core.errors import DomainError
from serwo.invoices.issuing import issue_invoice
from serwo.invoices.models import Invoice, InvoiceStatus
from serwo.invoices.schemas import InvoiceReference


def issue_billing_drafts(session: Session, *, month_start: date) -> BillingIssueResult:
    """A draft that is refused stays a draft, takes no number and does not stop the others."""
    # All drafts are locked first, because the first issue keeps the number series locked.
    drafts = session.execute(
        select(Invoice.id, Invoice.buyer_name)
        .join_from(Invoice, BilledMonth)
        .where(BilledMonth.month_start == month_start, Invoice.status == InvoiceStatus.DRAFT)
        .order_by(Invoice.created_at, Invoice.id)
        .with_for_update(key_share=True, of=Invoice)
    ).all()
    result = BillingIssueResult(invoices=[], refused_drafts=[])
    for invoice_id, customer_name in drafts:
        try:
            with session.begin_nested():
                invoice = issue_invoice(session, invoice_id=invoice_id)
        except DomainError as error:
            refusal = Refusal.model_validate(error)
            result.refused_drafts.append(
                RefusedDraft(id=invoice_id, customer_name=customer_name, error=refusal)
            )
        else:
            result.invoices.append(InvoiceReference.model_validate(invoice))
    return result
