from typing import Annotated

from fastapi import Query

from serwo.auth.actor import OFFICE_ROLES
from serwo.billing import contract_invoices, issuing, runs
from serwo.billing.schemas import (
    BillingIssueResult,
    BillingMonthRequest,
    BillingRun,
    BillingRunRequest,
)
from serwo.contracts.router import ContractId
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.invoices.schemas import InvoiceQuery, InvoiceSummary

router = CommittingRouter(tags=["billing"], dependencies=OFFICE_ROLES)


@router.post("/billing-runs")
def create_billing_run(session: SessionDependency, request: BillingRunRequest) -> BillingRun:
    """Draft an invoice for each contract that is not billed for the month yet."""
    return runs.create_billing_run(session, request=request)


@router.post("/billing-runs/issue")
def issue_billing_drafts(
    session: SessionDependency, request: BillingMonthRequest
) -> BillingIssueResult:
    return issuing.issue_billing_drafts(session, month_start=request.month_start)


@router.get("/contracts/{contractId}/invoices")
def list_contract_invoices(
    session: SessionDependency, contract_id: ContractId, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceSummary]:
    return contract_invoices.list_contract_invoices(session, contract_id=contract_id, query=query)
