"""A change of prices applies from a month on. Earlier months keep the earlier prices."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.contracts.counter_prices import (
    fetch_counter_prices,
    list_covered_prices,
    replace_counter_prices,
)
from serwo.contracts.models import Contract, ContractPastFee
from serwo.contracts.schemas import ContractUpdate
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import update_record

FEE_FIELDS = {"monthly_net", "vat_rate"}
PRICE_FIELDS = FEE_FIELDS | {"counter_prices", "prices_from"}


def fetch_past_fees(
    session: Session, contract_ids: Iterable[UUID]
) -> defaultdict[UUID, list[ContractPastFee]]:
    """Return the past fees in chronological order, by contract id."""
    statement = select(ContractPastFee).where(ContractPastFee.contract_id.in_(contract_ids))
    fees_by_contract_id = defaultdict(list)
    for fee in session.scalars(statement.order_by(ContractPastFee.date_to)):
        fees_by_contract_id[fee.contract_id].append(fee)
    return fees_by_contract_id


def get_fee(
    contract: Contract, past_fees: Sequence[ContractPastFee], day: date
) -> Contract | ContractPastFee:
    """Return the record whose `monthly_net` and `vat_rate` apply on `day`."""
    return next((fee for fee in past_fees if day <= fee.date_to), contract)


def end_stored_fees(session: Session, contract: Contract) -> None:
    """Keep the fees of the days before `contract.prices_from`, and delete later ones."""
    delete_fees = delete(ContractPastFee).filter_by(contract_id=contract.id)
    if contract.prices_from is None:
        session.execute(delete_fees)
        return
    last_day = contract.prices_from - timedelta(days=1)
    fee = get_fee(contract, fetch_past_fees(session, [contract.id])[contract.id], last_day)
    last_fee = ContractPastFee(
        contract_id=contract.id,
        date_to=last_day,
        monthly_net=fee.monthly_net,
        vat_rate=fee.vat_rate,
    )
    session.execute(delete_fees.where(ContractPastFee.date_to >= last_day))
    session.add(last_fee)


def get_prices_from(contract: Contract, request: ContractUpdate) -> date | None:
    prices_from = request.prices_from
    if "prices_from" not in request.model_fields_set:
        prices_from = max(get_today().replace(day=1), contract.prices_from or date.min)
    if prices_from and prices_from.day != 1:
        raise InvalidFieldsError({"pricesFrom": "invalid"})
    return prices_from if prices_from and prices_from > contract.start else None


def apply_price_change(session: Session, contract: Contract, request: ContractUpdate) -> None:
    """Store the `PRICE_FIELDS` of `request`, and end the prices of devices that left `contract`."""
    sent_fields = request.model_fields_set & PRICE_FIELDS
    prices = request.counter_prices
    current_prices = fetch_counter_prices(session, [contract.id])[contract.id]
    if "counter_prices" not in sent_fields:
        prices = list_covered_prices(session, contract, current_prices)
        if not sent_fields and len(prices) == len(current_prices):
            return
    contract.prices_from = get_prices_from(contract, request)
    end_stored_fees(session, contract)
    update_record(contract, {name: getattr(request, name) for name in sent_fields & FEE_FIELDS})
    is_correction = "prices_from" in sent_fields and request.prices_from is None
    corrected_ids = [price.counter_id for price in current_prices] if is_correction else []
    replace_counter_prices(session, contract, prices, corrected_counter_ids=corrected_ids)
