from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.contracts.counter_prices import fetch_counter_prices
from serwo.contracts.models import Contract, ContractDevice, ContractStatus
from serwo.contracts.schemas import ContractQuery, ContractResponse, CoveredDevice
from serwo.core.clock import TODAY
from serwo.core.pagination import Page, fetch_item, fetch_items, fetch_page, get_item_columns
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.devices.models import Device


def build_status_column() -> ColumnElement[str]:
    return case(
        (Contract.is_archived, ContractStatus.ARCHIVED.value),
        (Contract.start > TODAY, ContractStatus.UPCOMING.value),
        (Contract.end < TODAY, ContractStatus.ENDED.value),
        else_=ContractStatus.ACTIVE.value,
    )


def select_contracts(*, has_fees: bool) -> Select[*tuple[Any, ...]]:
    columns = get_item_columns(Contract, ContractResponse)
    if not has_fees:
        columns = [column for column in columns if column is not Contract.monthly_net]
    return select(
        *columns, Customer.name.label("customer_name"), build_status_column().label("status")
    ).join_from(Contract, Customer)


def load_covered_devices(session: Session, contracts: Sequence[ContractResponse]) -> None:
    contracts_by_id = {contract.id: contract for contract in contracts}
    rows = session.execute(
        select(ContractDevice.contract_id, *get_item_columns(Device, CoveredDevice))
        .join_from(ContractDevice, Device)
        .where(ContractDevice.contract_id.in_(contracts_by_id))
        .order_by(Device.created_at, Device.id)
    )
    for row in rows:
        contracts_by_id[row.contract_id].devices.append(CoveredDevice.model_validate(row))


def load_counter_prices(
    session: Session, contracts: Sequence[ContractResponse], *, actor: Actor
) -> None:
    if actor.is_technician:
        return
    prices = fetch_counter_prices(session, [contract.id for contract in contracts])
    for contract in contracts:
        contract.counter_prices = prices[contract.id]


def list_active_coverage(session: Session, *, customer_ids: set[UUID]) -> list[ContractResponse]:
    """Return the active contracts of `customer_ids`, without fees or prices."""
    statement = select_contracts(has_fees=False).where(
        Contract.customer_id.in_(customer_ids), build_status_column() == ContractStatus.ACTIVE.value
    )
    contracts = fetch_items(
        session, statement.order_by(Contract.start, Contract.id), ContractResponse
    )
    load_covered_devices(session, contracts)
    return contracts


def get_contract(session: Session, *, actor: Actor, contract_id: UUID) -> ContractResponse:
    statement = select_contracts(has_fees=not actor.is_technician)
    contract = fetch_item(
        session, statement, ContractResponse, model=Contract, record_id=contract_id
    )
    load_covered_devices(session, [contract])
    load_counter_prices(session, [contract], actor=actor)
    return contract


def list_contracts(
    session: Session, *, actor: Actor, query: ContractQuery
) -> Page[ContractResponse]:
    statement = select_contracts(has_fees=not actor.is_technician).where(
        Contract.is_archived == query.is_archived
    )
    if query.customer_id:
        statement = statement.where(Contract.customer_id == query.customer_id)
    if query.device_id:
        statement = statement.join_from(Contract, ContractDevice).where(
            ContractDevice.device_id == query.device_id
        )
    if query.is_active is not None:
        is_active = build_status_column() == ContractStatus.ACTIVE.value
        statement = statement.where(is_active if query.is_active else ~is_active)
    if query.q:
        search_column = Contract.search_text + " " + Customer.search_text
        statement = statement.where(match_search_text(search_column, query.q))
    page = fetch_page(
        session,
        statement,
        item_model=ContractResponse,
        query=query,
        sort_key=(Contract.start, Contract.id),
        descending=True,
    )
    load_covered_devices(session, page.items)
    load_counter_prices(session, page.items, actor=actor)
    return page
