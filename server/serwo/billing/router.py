from fastapi import APIRouter

from serwo.auth.actor import OFFICE_ROLES
from serwo.billing import issuing, runs
from serwo.billing.schemas import (
    BillingIssueResult,
    BillingMonthRequest,
    BillingRun,
    BillingRunRequest,
)
from serwo.core.database import SessionDependency

router = APIRouter(tags=["billing"], dependencies=OFFICE_ROLES)


@router.post("/billing-runs")
def create_billing_run(session: SessionDependency, request: BillingRunRequest) -> BillingRun:
    """Draft an invoice for each contract that is not billed for the month yet."""
    return runs.create_billing_run(session, request=request)


@router.post("/billing-runs/issue")
def issue_billing_drafts(
    session: SessionDependency, request: BillingMonthRequest
) -> BillingIssueResult:
    return issuing.issue_billing_drafts(session, month_start=request.month_start)
