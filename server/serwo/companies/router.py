from serwo.auth.actor import ANY_ROLE, OWNER_ROLE, CurrentActor
from serwo.companies import service
from serwo.companies.schemas import CompanyResponse, CompanyUpdate
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter

router = CommittingRouter(tags=["company"], dependencies=ANY_ROLE)


@router.get("/company")
def get_company(session: SessionDependency, actor: CurrentActor) -> CompanyResponse:
    return service.build_company_response(service.get_company(session), reader_role=actor.role)


@router.patch("/company", dependencies=OWNER_ROLE)
def update_company(
    session: SessionDependency, actor: CurrentActor, request: CompanyUpdate
) -> CompanyResponse:
    company = service.update_company(session, request=request)
    return service.build_company_response(company, reader_role=actor.role)
