from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OFFICE_ROLES, CurrentActor
from serwo.contracts import queries, service
from serwo.contracts.schemas import ContractCreate, ContractQuery, ContractResponse, ContractUpdate
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter

router = CommittingRouter(tags=["contracts"], dependencies=ANY_ROLE)

ContractId = Annotated[UUID, Path(alias="contractId")]


@router.get("/contracts")
def list_contracts(
    session: SessionDependency, actor: CurrentActor, query: Annotated[ContractQuery, Query()]
) -> Page[ContractResponse]:
    return queries.list_contracts(session, actor=actor, query=query)


@router.post("/contracts", status_code=201, dependencies=OFFICE_ROLES)
def create_contract(
    session: SessionDependency, actor: CurrentActor, request: ContractCreate
) -> ContractResponse:
    contract = service.create_contract(session, request=request)
    return queries.get_contract(session, actor=actor, contract_id=contract.id)


@router.get("/contracts/{contractId}")
def get_contract(
    session: SessionDependency, actor: CurrentActor, contract_id: ContractId
) -> ContractResponse:
    return queries.get_contract(session, actor=actor, contract_id=contract_id)


@router.patch("/contracts/{contractId}", dependencies=OFFICE_ROLES)
def update_contract(
    session: SessionDependency,
    actor: CurrentActor,
    contract_id: ContractId,
    request: ContractUpdate,
) -> ContractResponse:
    service.update_contract(session, contract_id=contract_id, request=request)
    return queries.get_contract(session, actor=actor, contract_id=contract_id)
