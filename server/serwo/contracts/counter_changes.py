"""The days on which a changed counter price applies, where they differ from its month's."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.contracts.counter_prices import CounterTerms, store_counter_terms
from serwo.contracts.models import Contract
from serwo.contracts.price_history import PriceHistory, fetch_price_history, get_current_prices
from serwo.core.periods import ONE_DAY, Period, get_month_start
from serwo.core.records import update_record


def get_last_priced_day(history: PriceHistory, *counter_ids: UUID) -> date:
    prices = (price for price in history.counter_prices if price.counter_id in counter_ids)
    return max((price.date_to or date.max for price in prices), default=date.min)


def find_substitution_period(
    *, removal_date: date, substitute_end: date, date_from: date
) -> Period | None:
    """Return a substitute's days from `date_from`, if the original left at most a month before."""
    if not get_month_start(date_from, -1) <= removal_date < substitute_end:
        return None
    period = Period(max(removal_date + ONE_DAY, date_from), substitute_end)
    return period if period.day_count > 0 else None


def store_returned_counter(
    session: Session, contract: Contract, counter_id: UUID, terms: CounterTerms, absence: Period
) -> None:
    """During `absence` the counter has no included units. It has a price, so no usage is lost."""
    absence_terms = replace(terms, included_units=0)
    store_counter_terms(session, contract, {counter_id: absence_terms}, date_from=absence.date_from)
    store_counter_terms(session, contract, {counter_id: terms}, date_from=absence.date_to + ONE_DAY)


def correct_counter_terms(history: PriceHistory, counter_id: UUID, terms: CounterTerms) -> None:
    """Keep the priced days, or the usage from before the counter was added would be billed."""
    for price in history.counter_prices:
        if price.counter_id == counter_id:
            update_record(price, vars(terms))


def store_counter_changes(
    session: Session,
    contract: Contract,
    changes: Mapping[UUID, CounterTerms | None],
    *,
    date_from: date | None,
    is_correction: bool,
) -> None:
    """Apply `changes`, by counter id. A removed counter is the substitute of one that returns."""
    removals = {counter_id: None for counter_id, terms in changes.items() if terms is None}
    new_terms = {counter_id: terms for counter_id, terms in changes.items() if terms}
    store_counter_terms(
        session, contract, removals, date_from=date_from, is_correction=is_correction
    )
    history = fetch_price_history(session, contract)
    current_prices = get_current_prices(history)
    substitute_end = get_last_priced_day(history, *removals)

    remaining_terms = {}
    for counter_id, terms in new_terms.items():
        absence = find_substitution_period(
            removal_date=get_last_priced_day(history, counter_id),
            substitute_end=substitute_end,
            date_from=date_from or contract.start,
        )
        if absence:
            store_returned_counter(session, contract, counter_id, terms, absence)
        elif is_correction and date_from is None and current_prices.get(counter_id):
            correct_counter_terms(history, counter_id, terms)
        else:
            remaining_terms[counter_id] = terms
    store_counter_terms(session, contract, remaining_terms, date_from=date_from)
