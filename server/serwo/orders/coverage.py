"""Who pays for an order: the customer, a warranty or a contract."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.contracts.coverage import (
    fetch_listed_device_ids,
    get_visit_period_start,
    is_device_covered,
)
from serwo.contracts.models import Contract
from serwo.core.clock import get_business_date
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.records import get_record
from serwo.orders.models import Order, OrderCoverage
from serwo.orders.schemas import ContractVisit
from serwo.orders.transitions import OrderStatus

MAX_VISIT_PERIOD_LENGTH = timedelta(days=366)


def check_contract(session: Session, order: Order, contract: Contract, visit_date: date) -> None:
    if contract.customer_id != order.customer_id:
        raise InvalidFieldsError({"contractId": "contract_of_other_customer"})
    if contract.is_archived or not contract.start <= visit_date <= (contract.end or date.max):
        raise InvalidFieldsError({"contractId": "contract_not_active"})
    listed_device_ids = fetch_listed_device_ids(session, contract)
    if order.device_id and not is_device_covered(order.device_id, listed_device_ids):
        raise InvalidFieldsError({"contractId": "device_not_covered"})


def get_visit_date(order: Order, occurred_at: datetime) -> date:
    """An unscheduled order keeps the date on which it came under its contract."""
    if order.scheduled_at:
        return get_business_date(order.scheduled_at)
    return order.contract_visit_date or get_business_date(order.finished_at or occurred_at)


def apply_coverage(session: Session, order: Order, *, occurred_at: datetime) -> None:
    """Validate the coverage of `order` and store its `contract_visit_date`."""
    if order.is_covered and (order.advance_gross or any(line.invoiced_qty for line in order.lines)):
        raise ConflictError(
            "order_already_invoiced", f"Order {order.id} has issued invoices, so it must stay paid."
        )
    if order.coverage is not OrderCoverage.CONTRACT:
        if order.contract_id:
            raise InvalidFieldsError({"contractId": "not_allowed"})
        order.contract_visit_date = None
        return
    if order.contract_id is None:
        raise InvalidFieldsError({"contractId": "required"})
    contract = get_record(session, Contract, order.contract_id)
    order.contract_visit_date = get_visit_date(order, occurred_at)
    check_contract(session, order, contract, order.contract_visit_date)


def fetch_visit_numbers(
    session: Session, contracts: dict[UUID, Contract], *, date_from: date
) -> dict[UUID, int]:
    """Number the orders of `contracts` within each visit period, starting at `date_from`."""
    visits = session.execute(
        select(Order.id, Order.contract_id, Order.contract_visit_date)
        .where(
            Order.contract_id.in_(contracts),
            Order.contract_visit_date >= date_from,
            Order.status != OrderStatus.CANCELLED,
        )
        .order_by(Order.contract_visit_date, Order.created_at, Order.id)
    )
    visit_counts: Counter[tuple[UUID, date]] = Counter()
    visit_numbers = {}
    for visit in visits:
        period_start = get_visit_period_start(
            contracts[visit.contract_id], visit.contract_visit_date
        )
        visit_counts[visit.contract_id, period_start] += 1
        visit_numbers[visit.id] = visit_counts[visit.contract_id, period_start]
    return visit_numbers


def fetch_contract_visits(session: Session, order_ids: Sequence[UUID]) -> dict[UUID, ContractVisit]:
    if not order_ids:
        return {}
    rows = session.execute(
        select(Order.id, Order.contract_visit_date, Contract)
        .join_from(Order, Contract)
        .where(Order.id.in_(order_ids))
    ).all()
    earliest_date = min((row.contract_visit_date for row in rows), default=date.max)
    visit_numbers = fetch_visit_numbers(
        session,
        {contract.id: contract for _, _, contract in rows},
        date_from=earliest_date - MAX_VISIT_PERIOD_LENGTH,
    )
    return {
        order_id: ContractVisit(
            contract_id=contract.id,
            contract_title=contract.title,
            visit_number=visit_numbers.get(order_id),
            included_visits=contract.included_visits,
            visit_period=contract.visit_period,
        )
        for order_id, _, contract in rows
    }
