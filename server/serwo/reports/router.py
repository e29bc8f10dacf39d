from typing import Annotated

from fastapi import Path, Query, Response

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, OWNER_ROLE, CurrentActor
from serwo.auth.snapshot_session import SnapshotSession
from serwo.companies.service import get_company
from serwo.core.csv_files import CSV_MEDIA_TYPE
from serwo.core.files import describe_file_response
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.customers.router import CustomerId
from serwo.printing.responses import PDF_RESPONSES, create_file_response, create_pdf_response
from serwo.printing.schemas import PrintDocument
from serwo.reports import costs, files, sales, schemas, service_result, service_work, settlement
from serwo.reports.access import get_settlement_scope, require_settlement_access

router = CommittingRouter(tags=["reports"], dependencies=ANY_ROLE)

ReportName = Annotated[schemas.ReportName, Path(alias="reportName")]
ReportQuery = Annotated[schemas.ReportQuery, Query()]


@router.get("/reports/sales", dependencies=OWNER_ROLE)
def get_sales_report(session: SnapshotSession, query: ReportQuery) -> schemas.SalesReport:
    return sales.build_sales_report(session, periods=query.periods)


@router.get("/reports/costs", dependencies=OWNER_ROLE)
def get_costs_report(session: SnapshotSession, query: ReportQuery) -> schemas.CostsReport:
    return costs.build_costs_report(session, periods=query.periods)


@router.get("/reports/customer-turnover", dependencies=OWNER_ROLE)
def get_turnover_report(
    session: SnapshotSession, query: Annotated[schemas.TurnoverQuery, Query()]
) -> schemas.TurnoverReport:
    return sales.build_turnover_report(session, periods=query.periods, limit=query.limit)


@router.get("/reports/service-work", dependencies=OWNER_ROLE)
def get_service_work_report(
    session: SnapshotSession, query: ReportQuery
) -> schemas.ServiceWorkReport:
    return service_work.build_service_work_report(session, periods=query.periods)


@router.get("/reports/service-result", dependencies=OWNER_ROLE)
def get_service_result_report(
    session: SnapshotSession, query: ReportQuery
) -> schemas.ServiceResultReport:
    return service_result.build_service_result_report(session, periods=query.periods)


@router.get("/reports/technician-settlement")
def get_settlement_report(
    session: SnapshotSession, actor: CurrentActor, query: ReportQuery
) -> schemas.SettlementReport:
    """An owner gets every technician's row, and a technician only their own."""
    scope = get_settlement_scope(actor)
    return settlement.build_settlement_report(session, periods=query.periods, technician_id=scope)


@router.get("/reports/technician-settlement/orders")
def list_settlement_orders(
    session: SnapshotSession,
    actor: CurrentActor,
    query: Annotated[schemas.SettlementOrderQuery, Query()],
) -> Page[schemas.SettlementOrder]:
    require_settlement_access(actor, query.technician_id)
    return settlement.list_settlement_orders(session, query=query)


@router.get(
    "/reports/{reportName}/csv",
    response_class=Response,
    responses=describe_file_response(CSV_MEDIA_TYPE),
)
def get_report_csv(
    session: SnapshotSession, actor: CurrentActor, name: ReportName, query: ReportQuery
) -> Response:
    layout = files.build_report_layout(
        session, actor=actor, name=name, periods=query.periods, is_complete=True
    )
    company = get_company(session)
    return create_file_response(
        files.render_report_csv(layout, company),
        media_type=CSV_MEDIA_TYPE,
        name=files.build_file_name(layout, company),
        extension="csv",
    )


@router.get("/reports/{reportName}/print-document")
def get_report_print_document(
    session: SnapshotSession, actor: CurrentActor, name: ReportName, query: ReportQuery
) -> PrintDocument:
    return files.build_report_print_document(session, actor=actor, name=name, periods=query.periods)


@router.get("/reports/{reportName}/pdf", response_class=Response, responses=PDF_RESPONSES)
def get_report_pdf(
    session: SnapshotSession, actor: CurrentActor, name: ReportName, query: ReportQuery
) -> Response:
    return create_pdf_response(get_report_print_document(session, actor, name, query))


@router.get("/customers/{customerId}/financials", dependencies=OFFICE_ROLES)
def get_customer_financials(
    session: SnapshotSession, customer_id: CustomerId
) -> schemas.CustomerFinancials:
    return sales.get_customer_financials(session, customer_id=customer_id)
