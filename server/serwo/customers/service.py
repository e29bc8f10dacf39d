from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record, update_record
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.customers.schemas import CustomerCreate, CustomerQuery, CustomerResponse, CustomerUpdate

SELECT_CUSTOMERS = select(*get_item_columns(Customer, CustomerResponse))


def list_customers(session: Session, *, query: CustomerQuery) -> Page[CustomerResponse]:
    statement = SELECT_CUSTOMERS.where(Customer.is_archived == query.is_archived)
    if query.q:
        statement = statement.where(match_search_text(Customer.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=CustomerResponse,
        query=query,
        sort_key=(Customer.name, Customer.id),
    )


def create_customer(session: Session, *, request: CustomerCreate) -> Customer:
    if customer := find_created_record(session, Customer, request):
        return customer
    return add_record(session, Customer(**request.get_fields()))


def update_customer(
    session: Session, *, actor: Actor, customer_id: UUID, request: CustomerUpdate
) -> Customer:
    require_role(actor, Role.OWNER, Role.OFFICE)
    customer = get_record(session, Customer, customer_id)
    update_record(customer, request.get_sent_fields())
    return customer
