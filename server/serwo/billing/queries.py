"""What a billing run reads, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, func, or_, select
from sqlalchemy.orm import Session

from serwo.billing.models import BilledMonth, BilledUsage
from serwo.billing.usage import CounterHistory, PricePeriod
from serwo.contracts.counter_prices import PRICE_END, PRICE_START, SELECT_DATED_PRICES
from serwo.contracts.models import Contract, ContractCounterPrice
from serwo.contracts.schemas import DatedCounterPrice
from serwo.core.pagination import fetch_items
from serwo.core.periods import Period, get_month_start
from serwo.customers.models import Customer
from serwo.devices.models import CounterReading
from serwo.devices.readings import READING_SORT_KEY
from serwo.invoices.models import Invoice


def fetch_contracts(
    session: Session, month: Period, contract_id: UUID | None
) -> Sequence[Row[Contract, str]]:
    """Return each contract that is in force or billed in `month`, with its customer's name."""
    last_day = func.least(Contract.end, Contract.archive_date, date.max)
    is_in_force = (Contract.start <= month.date_to) & (last_day >= month.date_from)
    billed_ids = select(BilledMonth.contract_id).filter_by(month_start=month.date_from)
    statement = (
        select(Contract, Customer.name)
        .join_from(Contract, Customer)
        .where(or_(is_in_force, Contract.id.in_(billed_ids)))
        .order_by(Customer.name, Contract.start, Contract.id)
    )
    if contract_id:
        statement = statement.where(Contract.id == contract_id)
    return session.execute(statement).all()


def fetch_billed_periods(
    session: Session, month_start: date
) -> defaultdict[UUID, dict[Invoice, Period]]:
    """Return the period of each invoice of a month and the two adjacent ones, by contract id."""
    first_month, last_month = get_month_start(month_start, -1), get_month_start(month_start, 1)
    rows = session.execute(
        select(BilledMonth, Invoice)
        .join_from(BilledMonth, Invoice)
        .where(BilledMonth.month_start.between(first_month, last_month))
        .order_by(BilledMonth.date_from)
    )
    periods: defaultdict[UUID, dict[Invoice, Period]] = defaultdict(dict)
    for billed, invoice in rows:
        periods[billed.contract_id][invoice] = Period(billed.date_from, billed.date_to)
    return periods


def fetch_dated_prices(
    session: Session, contract_ids: Sequence[UUID]
) -> defaultdict[UUID, list[DatedCounterPrice]]:
    """Return the current and the past counter prices, by contract id."""
    statement = SELECT_DATED_PRICES.where(Contract.id.in_(contract_ids))
    prices_by_contract_id = defaultdict(list)
    for price in fetch_items(session, statement, DatedCounterPrice):
        prices_by_contract_id[price.contract_id].append(price)
    return prices_by_contract_id


def fetch_counter_histories(
    session: Session, contract_ids: Sequence[UUID]
) -> defaultdict[UUID, CounterHistory]:
    """Return the history of each counter that one of `contract_ids` prices, by counter id."""
    counter_ids = select(ContractCounterPrice.counter_id).where(
        ContractCounterPrice.contract_id.in_(contract_ids)
    )
    readings = select(CounterReading).where(CounterReading.counter_id.in_(counter_ids))
    usages = select(BilledUsage).where(BilledUsage.counter_id.in_(counter_ids))
    price_end = func.least(PRICE_END, Contract.archive_date)
    prices = (
        select(ContractCounterPrice, PRICE_START, price_end)
        .join_from(ContractCounterPrice, Contract)
        .where(ContractCounterPrice.counter_id.in_(counter_ids), price_end >= PRICE_START)
        .order_by(Contract.is_archived)
    )

    histories: defaultdict[UUID, CounterHistory] = defaultdict(CounterHistory)
    for reading in session.scalars(readings.order_by(*READING_SORT_KEY)):
        histories[reading.counter_id].readings.append(reading)
    for usage in session.scalars(usages):
        histories[usage.counter_id].billed_usages.append(usage)
    for price, date_from, date_to in session.execute(prices):
        price_period = PricePeriod(date_from, date_to, price.included_units)
        histories[price.counter_id].price_periods.append(price_period)
    return histories
