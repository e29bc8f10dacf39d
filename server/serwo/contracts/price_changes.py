"""A change of a price applies from a month on. Earlier months and other prices stay as they are."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.contracts.counter_changes import store_counter_changes
from serwo.contracts.counter_prices import build_counter_terms, fetch_counter_prices
from serwo.contracts.coverage import fetch_listed_device_ids, is_device_covered
from serwo.contracts.models import Contract
from serwo.contracts.past_fees import FEE_FIELDS, store_fee_values
from serwo.contracts.price_history import (
    PriceHistory,
    Prices,
    fetch_price_history,
    find_change_months,
    get_current_prices,
    get_differing_prices,
    get_prices,
)
from serwo.contracts.schemas import ContractUpdate
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError
from serwo.core.events import record_change
from serwo.core.periods import ONE_DAY, get_month_start

PRICE_FIELDS = FEE_FIELDS | {"counter_prices", "prices_from"}


def get_prices_from(contract: Contract, request: ContractUpdate) -> date | None:
    prices_from = request.prices_from
    if "prices_from" not in request.model_fields_set:
        prices_from = max(get_today().replace(day=1), contract.prices_from or date.min)
    if prices_from and prices_from.day != 1:
        raise InvalidFieldsError({"pricesFrom": "invalid"})
    return prices_from if prices_from and prices_from > contract.start else None


def build_requested_prices(session: Session, contract: Contract, request: ContractUpdate) -> Prices:
    """Return the prices that `request` sends, and None for each counter that it removes."""
    sent_fields = request.model_fields_set
    prices: Prices = {name: getattr(request, name) for name in sent_fields & FEE_FIELDS}
    listed_ids = fetch_listed_device_ids(session, contract)
    for price in fetch_counter_prices(session, [contract.id])[contract.id]:
        if "counter_prices" in sent_fields or not is_device_covered(price.device_id, listed_ids):
            prices[price.counter_id] = None
    prices.update(build_counter_terms(session, contract, request.counter_prices).items())
    return prices


def store_prices(
    session: Session,
    contract: Contract,
    prices: Prices,
    *,
    date_from: date | None,
    is_correction: bool = False,
) -> None:
    if fee_values := {key: value for key, value in prices.items() if isinstance(key, str)}:
        store_fee_values(session, contract, fee_values, date_from=date_from)
    if terms := {key: value for key, value in prices.items() if isinstance(key, UUID)}:
        store_counter_changes(
            session, contract, terms, date_from=date_from, is_correction=is_correction
        )
    months = find_change_months(fetch_price_history(session, contract))
    contract.prices_from = max(months.values(), default=None)
    record_change(session, "contract", contract.id)


def postpone_latest_change(
    session: Session, history: PriceHistory, *, latest_month: date, date_from: date
) -> None:
    previous_prices = get_prices(history, latest_month - ONE_DAY)
    current_prices = get_current_prices(history)
    replaced_prices = get_differing_prices(previous_prices, current_prices)
    store_prices(
        session, history.contract, replaced_prices, date_from=latest_month, is_correction=True
    )
    moved_prices = get_differing_prices(current_prices, previous_prices)
    store_prices(session, history.contract, moved_prices, date_from=date_from)


def move_current_prices(session: Session, history: PriceHistory, date_from: date | None) -> None:
    """Make all current prices apply from `date_from`. A past month's change is not postponed."""
    months = find_change_months(history)
    current_prices = get_current_prices(history)
    later_prices = {
        key: current_prices[key] for key, month in months.items() if month > (date_from or date.min)
    }
    latest_month = max(months.values(), default=date.min)
    if later_prices:
        store_prices(session, history.contract, later_prices, date_from=date_from)
    elif date_from and get_month_start(get_today()) <= latest_month < date_from:
        postpone_latest_change(session, history, latest_month=latest_month, date_from=date_from)


def apply_price_change(session: Session, contract: Contract, request: ContractUpdate) -> None:
    """Store the prices that `request` changes, and end those of devices that left `contract`."""
    date_from = get_prices_from(contract, request)
    history = fetch_price_history(session, contract)
    prices = build_requested_prices(session, contract, request)
    sent_fields = request.model_fields_set
    sets_month_of_fee = sent_fields in ({name, "prices_from"} for name in FEE_FIELDS)
    if not sets_month_of_fee:
        # A form repeats the prices that it leaves alone.
        prices = get_differing_prices(prices, get_current_prices(history))
    if prices:
        is_correction = "prices_from" in sent_fields and request.prices_from is None
        store_prices(session, contract, prices, date_from=date_from, is_correction=is_correction)
    elif sent_fields & PRICE_FIELDS == {"prices_from"}:
        move_current_prices(session, history, date_from)
