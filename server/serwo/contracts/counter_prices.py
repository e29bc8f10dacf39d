"""What a contract charges for the usage of each counter."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.contracts.coverage import (
    fetch_listed_device_ids,
    is_device_covered,
    match_contracts_in_period,
)
from serwo.contracts.models import Contract, ContractCounterPrice
from serwo.contracts.schemas import CounterPriceInput, CounterPriceResponse
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.events import record_change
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


def fetch_counter_prices(
    session: Session, contract_ids: Iterable[UUID]
) -> defaultdict[UUID, list[CounterPriceResponse]]:
    prices_by_contract_id = defaultdict(list)
    statement = SELECT_COUNTER_PRICES.where(ContractCounterPrice.contract_id.in_(contract_ids))
    for price in fetch_items(session, statement, CounterPriceResponse):
        prices_by_contract_id[price.contract_id].append(price)
    return prices_by_contract_id


def replace_counter_prices(
    session: Session, contract: Contract, prices: Sequence[CounterPriceInput]
) -> None:
    session.execute(delete(ContractCounterPrice).filter_by(contract_id=contract.id))
    listed_device_ids = fetch_listed_device_ids(session, contract)
    counter_ids = set()
    for index, price in enumerate(prices):
        device = lock_record(session, Device, price.device_id)
        if device.customer_id != contract.customer_id or not is_device_covered(
            device.id, listed_device_ids
        ):
            raise InvalidFieldsError({f"counterPrices.{index}.deviceId": "device_not_covered"})
        counter = get_or_create_counter(session, device, price.counter_name)
        if counter.id in counter_ids:
            raise InvalidFieldsError({f"counterPrices.{index}.counterName": "already_exists"})
        counter_ids.add(counter.id)
        fields = price.get_fields(exclude={"device_id", "counter_name"})
        session.add(ContractCounterPrice(**fields, contract_id=contract.id, counter_id=counter.id))
    record_change(session, "contract", contract.id)


def delete_uncovered_prices(session: Session, contract: Contract) -> None:
    listed_device_ids = fetch_listed_device_ids(session, contract)
    counter_ids = [
        price.counter_id
        for price in fetch_counter_prices(session, [contract.id])[contract.id]
        if not is_device_covered(price.device_id, listed_device_ids)
    ]
    statement = delete(ContractCounterPrice).filter_by(contract_id=contract.id)
    session.execute(statement.where(ContractCounterPrice.counter_id.in_(counter_ids)))


def check_price_overlap(session: Session, contract: Contract) -> None:
    """Refuse a counter that another contract prices on any day of `contract`."""
    if contract.is_archived:
        return
    counter_ids = select(ContractCounterPrice.counter_id).filter_by(contract_id=contract.id)
    overlap = session.execute(
        SELECT_COUNTER_PRICES.add_columns(Contract.title)
        .join_from(ContractCounterPrice, Contract)
        .where(
            ContractCounterPrice.counter_id.in_(counter_ids),
            Contract.id != contract.id,
            match_contracts_in_period(contract.start, contract.end or date.max),
        )
    ).first()
    if overlap:
        raise ConflictError(
            "counter_already_priced",
            f"Contract {overlap.contract_id} prices counter {overlap.counter_id} in this period.",
            {
                "contractTitle": overlap.title,
                "deviceName": overlap.device_name,
                "counterName": overlap.counter_name,
            },
        )
