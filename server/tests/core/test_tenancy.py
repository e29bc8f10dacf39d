from uuid import UUID

import pytest
from sqlalchemy import delete, exc, exists, func, select, update
from sqlalchemy.orm import aliased, joinedload, lazyload, selectinload

from serwo.core.database import open_session
from serwo.core.models import Base, TenantModel
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.orders.models import Order
from tests.factories.customers import create_customer
from tests.factories.orders import build_order_line, create_order
from tests.support.api import read_json


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client)


@pytest.mark.parametrize(
    "statement",
    [
        select(Customer),
        select(Customer.name),
        select(aliased(Customer).name),
        select(func.count(Customer.id)),
        select(func.count()).select_from(Customer),
        select(select(Customer.name).cte()),
        select(exists(select(Customer.id))),
        select(Device.id).union(select(Customer.id)),
        select(Customer.id).execution_options(prepare=True),
    ],
    ids=["entity", "column", "alias", "aggregate", "count", "cte", "exists", "union", "prepared"],
)
@pytest.mark.usefixtures("customer")
def test_select_returns_only_own_rows(owner_client, other_company_client, statement):
    with open_session(owner_client.company_id) as session:
        assert session.scalar(statement)
    with open_session(other_company_client.company_id) as session:
        assert not session.scalar(statement)


@pytest.mark.parametrize("statement", [update(Customer).values(name="Inna"), delete(Customer)])
def test_bulk_write_skips_other_company(owner_client, other_company_client, customer, statement):
    with open_session(other_company_client.company_id) as session:
        session.execute(statement)

    assert read_json(owner_client.get(f"/customers/{customer['id']}")) == customer


def test_session_without_company_reads_nothing(customer):
    with open_session() as session:
        assert session.get(Customer, UUID(customer["id"])) is None


@pytest.mark.usefixtures("server_environment")
def test_session_without_company_writes_nothing():
    with pytest.raises(exc.IntegrityError), open_session() as session:
        session.add(Customer(name="Jan Lis"))


@pytest.mark.parametrize("loader", [lazyload, selectinload, joinedload])
def test_relationship_loads_own_rows_in_each_company(owner_client, other_company_client, loader):
    for client in (owner_client, other_company_client):
        [line] = create_order(client, lines=[build_order_line()])["lines"]

        with open_session(client.company_id) as session:
            order = session.scalars(select(Order).options(loader(Order.lines))).unique().one()
            assert [str(stored_line.id) for stored_line in order.lines] == [line["id"]]


def test_lazy_load_does_not_inherit_opt_out(owner_client, other_company_client):
    order_id = UUID(create_order(owner_client, lines=[build_order_line()])["id"])

    with open_session(other_company_client.company_id) as session:
        assert session.get(Order, order_id, execution_options={"all_companies": True}).lines == []


def test_database_refuses_reference_to_other_company(other_company_client, customer):
    with (
        pytest.raises(exc.IntegrityError),
        open_session(other_company_client.company_id) as session,
    ):
        session.add(Device(customer_id=UUID(customer["id"]), kind="Piec"))


@pytest.mark.usefixtures("server_environment")
def test_every_foreign_key_includes_company():
    unscoped_keys = [
        key.name
        for table in Base.metadata.sorted_tables
        for key in table.foreign_key_constraints
        if "company_id" not in key.column_keys
    ]

    assert unscoped_keys == []


@pytest.mark.usefixtures("server_environment")
def test_only_known_models_are_outside_tenant_filter():
    models = [mapper.class_ for mapper in Base.registry.mappers]

    names = {model.__name__ for model in models if not issubclass(model, TenantModel)}

    assert names == {"Company", "AccountCode"}
