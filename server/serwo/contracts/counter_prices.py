"""What a contract charges for the usage of each counter."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.contracts.coverage import (
    fetch_listed_device_ids,
    is_device_covered,
)
from serwo.contracts.models import Contract, ContractCounterPrice
from serwo.contracts.schemas import CounterPriceInput, CounterPriceResponse, DatedCounterPrice
from serwo.core.clock import get_business_date
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.pagination import fetch_items, get_item_columns
from serwo.core.records import lock_record
from serwo.devices.counters import get_or_create_counter
from serwo.devices.models import Device, DeviceCounter

SELECT_COUNTER_PRICES = (
    select(
        *get_item_columns(ContractCounterPrice, CounterPriceResponse),
        DeviceCounter.name.label("counter_name"),
        DeviceCounter.device_id,
        Device.name.label("device_name"),
        Device.serial.label("device_serial"),
    )
    .join_from(ContractCounterPrice, DeviceCounter)
    .join_from(DeviceCounter, Device)
    .order_by(Device.created_at, Device.id, DeviceCounter.position)
)
# `greatest` and `least` ignore null arguments.
PRICE_START = func.greatest(Contract.start, ContractCounterPrice.date_from)
PRICE_END = func.least(Contract.end, ContractCounterPrice.date_to, date.max)
SELECT_DATED_PRICES = (
    SELECT_COUNTER_PRICES.add_columns(
        Contract.title.label("contract_title"),
        PRICE_START.label("date_from"),
        PRICE_END.label("date_to"),
    )
    .join_from(ContractCounterPrice, Contract)
    .where(PRICE_START <= PRICE_END)
)


@dataclass(frozen=True)
class CounterTerms:
    included_units: int
    unit_net: Decimal


def fetch_counter_prices(
    session: Session, contract_ids: Iterable[UUID]
) -> defaultdict[UUID, list[CounterPriceResponse]]:
    """Return the current prices, by contract id."""
    prices_by_contract_id = defaultdict(list)
    statement = SELECT_COUNTER_PRICES.where(
        ContractCounterPrice.contract_id.in_(contract_ids), ContractCounterPrice.date_to.is_(None)
    )
    for price in fetch_items(session, statement, CounterPriceResponse):
        prices_by_contract_id[price.contract_id].append(price)
    return prices_by_contract_id


def build_counter_terms(
    session: Session, contract: Contract, prices: Sequence[CounterPriceInput]
) -> dict[UUID, CounterTerms]:
    """Validate `prices` and return their terms, by counter id."""
    listed_device_ids = fetch_listed_device_ids(session, contract)
    terms_by_counter_id = {}
    for index, price in enumerate(prices):
        device = lock_record(session, Device, price.device_id)
        if device.customer_id != contract.customer_id or not is_device_covered(
            device.id, listed_device_ids
        ):
            raise InvalidFieldsError({f"counterPrices.{index}.deviceId": "device_not_covered"})
        counter = get_or_create_counter(session, device, price.counter_name)
        if counter.id in terms_by_counter_id:
            raise InvalidFieldsError({f"counterPrices.{index}.counterName": "already_exists"})
        terms_by_counter_id[counter.id] = CounterTerms(price.included_units, price.unit_net)
    return terms_by_counter_id


def store_counter_terms(
    session: Session,
    contract: Contract,
    terms_by_counter_id: Mapping[UUID, CounterTerms | None],
    *,
    date_from: date | None,
    is_correction: bool = False,
) -> None:
    """Replace the prices of the given counters from `date_from`, or else from the start.

    None removes a counter. Unless `is_correction`, it is still billed up to its last reading.
    """
    rows = session.execute(
        select(ContractCounterPrice, DeviceCounter.read_at)
        .join_from(ContractCounterPrice, DeviceCounter)
        .where(ContractCounterPrice.contract_id == contract.id)
        .where(ContractCounterPrice.counter_id.in_(terms_by_counter_id))
    ).all()
    for price, last_read_at in rows:
        last_day = (date_from or contract.start) - timedelta(days=1)
        last_reading_date = get_business_date(last_read_at) if last_read_at else date.min
        is_removed = terms_by_counter_id[price.counter_id] is None
        if is_removed and not is_correction and last_reading_date > contract.start:
            last_day = max(last_day, last_reading_date)
        price.date_to = min(last_day, price.date_to or date.max)
        if (price.date_from or contract.start) > price.date_to:
            session.delete(price)
    session.add_all(
        ContractCounterPrice(
            **vars(terms), contract_id=contract.id, counter_id=counter_id, date_from=date_from
        )
        for counter_id, terms in terms_by_counter_id.items()
        if terms
    )


def is_overlapping(first: DatedCounterPrice, second: DatedCounterPrice) -> bool:
    has_common_day = first.date_from <= second.date_to and second.date_from <= first.date_to
    return first.counter_id == second.counter_id and has_common_day


def check_price_overlap(session: Session, contract: Contract) -> None:
    """Refuse a counter that `contract` and another contract price on the same day."""
    counter_ids = select(ContractCounterPrice.counter_id).filter_by(contract_id=contract.id)
    statement = SELECT_DATED_PRICES.where(
        ContractCounterPrice.counter_id.in_(counter_ids), ~Contract.is_archived
    )
    prices = fetch_items(session, statement, DatedCounterPrice)
    own_prices = [price for price in prices if price.contract_id == contract.id]
    for price in prices:
        if price.contract_id != contract.id and any(
            is_overlapping(price, own) for own in own_prices
        ):
            raise ConflictError(
                "counter_already_priced",
                f"Contract {price.contract_id} prices counter {price.counter_id} in this period.",
                {
                    "contractTitle": price.contract_title,
                    "deviceName": price.device_name,
                    "counterName": price.counter_name,
                },
            )
