"""The monthly fee and the VAT rate that a contract has in each month."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.contracts.models import Contract, ContractPastFee
from serwo.core.periods import ONE_DAY
from serwo.core.records import update_record

FEE_FIELDS = {"monthly_net", "vat_rate"}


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


def store_fee_values(
    session: Session, contract: Contract, values: Mapping[str, Any], *, date_from: date | None
) -> None:
    """Apply `values`, some of the `FEE_FIELDS`, from `date_from` or else from the start."""
    past_fees = fetch_past_fees(session, [contract.id])[contract.id]
    if date_from and all(fee.date_to + ONE_DAY != date_from for fee in past_fees):
        previous_fee = get_fee(contract, past_fees, date_from - ONE_DAY)
        session.add(
            ContractPastFee(
                contract_id=contract.id,
                date_to=date_from - ONE_DAY,
                monthly_net=previous_fee.monthly_net,
                vat_rate=previous_fee.vat_rate,
            )
        )
    for fee in past_fees:
        if date_from is None or fee.date_to >= date_from:
            update_record(fee, values)
    update_record(contract, values)
