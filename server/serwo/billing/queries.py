"""What a billing run reads, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from serwo.billing.models import BilledMonth, BilledUsage
from serwo.billing.usage import CounterHistory
from serwo.contracts.coverage import match_contracts_in_period
from serwo.contracts.models import Contract, ContractCounterPrice
from serwo.customers.models import Customer
from serwo.devices.models import CounterReading
from serwo.devices.readings import READING_SORT_KEY
from serwo.invoices.models import Invoice
from serwo.reports.periods import Period


def fetch_contracts(session: Session, month: Period) -> Sequence[Row[Contract, str]]:
    """Return each contract that is in force in `month`, with its customer's name."""
    return session.execute(
        select(Contract, Customer.name)
        .join_from(Contract, Customer)
        .where(match_contracts_in_period(month.date_from, month.date_to))
        .order_by(Customer.name, Contract.start, Contract.id)
    ).all()


def fetch_invoices_by_contract_id(session: Session, month_start: date) -> dict[UUID, Invoice]:
    statement = (
        select(BilledMonth.contract_id, Invoice)
        .join_from(BilledMonth, Invoice)
        .where(BilledMonth.month_start == month_start)
    )
    return dict(session.execute(statement).all())


def fetch_counter_histories(session: Session, month: Period) -> defaultdict[UUID, CounterHistory]:
    """Return the history of each counter that has a price in `month`, by counter id."""
    prices = select(ContractCounterPrice.counter_id).join_from(ContractCounterPrice, Contract)
    counter_ids = prices.where(match_contracts_in_period(month.date_from, month.date_to))
    readings = select(CounterReading).where(CounterReading.counter_id.in_(counter_ids))
    usages = select(BilledUsage).where(BilledUsage.counter_id.in_(counter_ids))

    histories: defaultdict[UUID, CounterHistory] = defaultdict(CounterHistory)
    for reading in session.scalars(readings.order_by(*READING_SORT_KEY)):
        histories[reading.counter_id].readings.append(reading)
    for usage in session.scalars(usages):
        histories[usage.counter_id].billed_usages.append(usage)
    for price in session.execute(prices.add_columns(Contract.start, Contract.end)):
        histories[price.counter_id].contract_starts_by_end[price.end] = price.start
    return histories
