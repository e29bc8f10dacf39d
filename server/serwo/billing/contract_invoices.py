"""The invoices that billing runs made for one contract, and their corrections."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.billing.models import BilledMonth
from serwo.contracts.models import Contract
from serwo.core.pagination import Page
from serwo.core.records import get_record
from serwo.invoices.models import Invoice
from serwo.invoices.queries import list_invoices
from serwo.invoices.schemas import InvoiceQuery, InvoiceSummary


def list_contract_invoices(
    session: Session, *, contract_id: UUID, query: InvoiceQuery
) -> Page[InvoiceSummary]:
    get_record(session, Contract, contract_id)
    invoice_ids = select(BilledMonth.invoice_id).filter_by(contract_id=contract_id)
    correction_ids = select(Invoice.id).where(Invoice.corrects_id.in_(invoice_ids))
    return list_invoices(session, Invoice.id.in_(invoice_ids.union(correction_ids)), query=query)
