from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.records import get_record
from serwo.core.routing import CommittingRouter
from serwo.customers import service
from serwo.customers.models import Customer
from serwo.customers.schemas import CustomerCreate, CustomerQuery, CustomerResponse, CustomerUpdate

router = CommittingRouter(tags=["customers"], dependencies=ANY_ROLE)

CustomerId = Annotated[UUID, Path(alias="customerId")]


@router.get("/customers")
def list_customers(
    session: SessionDependency, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerResponse]:
    return service.list_customers(session, query=query)


@router.post("/customers", status_code=201)
def create_customer(session: SessionDependency, request: CustomerCreate) -> CustomerResponse:
    return CustomerResponse.model_validate(service.create_customer(session, request=request))


@router.get("/customers/{customerId}")
def get_customer(session: SessionDependency, customer_id: CustomerId) -> CustomerResponse:
    return CustomerResponse.model_validate(get_record(session, Customer, customer_id))


@router.patch("/customers/{customerId}")
def update_customer(
    session: SessionDependency,
    actor: CurrentActor,
    customer_id: CustomerId,
    request: CustomerUpdate,
) -> CustomerResponse:
    customer = service.update_customer(
        session, actor=actor, customer_id=customer_id, request=request
    )
    return CustomerResponse.model_validate(customer)
