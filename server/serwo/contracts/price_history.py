"""The prices of one contract over time: its fee, its VAT rate and each counter's price."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.contracts.counter_prices import CounterTerms
from serwo.contracts.models import Contract, ContractCounterPrice, ContractPastFee
from serwo.contracts.past_fees import FEE_FIELDS, fetch_past_fees, get_fee
from serwo.core.periods import ONE_DAY, Period, get_month_start

# One of the `FEE_FIELDS`, or a counter id.
PriceKey = str | UUID
# A counter's value is its `CounterTerms`, or None while it has no price.
Prices = dict[PriceKey, Any]


@dataclass(frozen=True)
class PriceHistory:
    contract: Contract
    past_fees: Sequence[ContractPastFee]
    counter_prices: Sequence[ContractCounterPrice]


def fetch_price_history(session: Session, contract: Contract) -> PriceHistory:
    counter_prices = select(ContractCounterPrice).filter_by(contract_id=contract.id)
    return PriceHistory(
        contract,
        fetch_past_fees(session, [contract.id])[contract.id],
        session.scalars(counter_prices).all(),
    )


def get_prices(history: PriceHistory, day: date) -> Prices:
    fee = get_fee(history.contract, history.past_fees, day)
    prices: Prices = {name: getattr(fee, name) for name in FEE_FIELDS}
    for price in history.counter_prices:
        prices.setdefault(price.counter_id, None)
        if day in Period(price.date_from or date.min, price.date_to or date.max):
            prices[price.counter_id] = CounterTerms(price.included_units, price.unit_net)
    return prices


def get_current_prices(history: PriceHistory) -> Prices:
    """Return the prices that the contract shows: the last ones, even if they start later."""
    return get_prices(history, date.max)


def get_differing_prices(prices: Prices, other_prices: Prices) -> Prices:
    return {key: value for key, value in prices.items() if value != other_prices.get(key)}


def find_change_months(history: PriceHistory) -> dict[PriceKey, date]:
    """Return the month in which each price last changed, unless it is the contract's first."""
    last_days = {fee.date_to for fee in history.past_fees}
    last_days |= {price.date_to for price in history.counter_prices if price.date_to}
    last_days |= {price.date_from - ONE_DAY for price in history.counter_prices if price.date_from}
    current_prices = get_current_prices(history)
    months = {}
    for last_day in sorted(last_days):
        for key in get_differing_prices(get_prices(history, last_day), current_prices):
            months[key] = get_month_start(last_day + ONE_DAY)
    return {key: month for key, month in months.items() if month > history.contract.start}
