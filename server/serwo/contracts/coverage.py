"""Which days and devices a contract covers."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.contracts.models import Contract, ContractDevice, VisitPeriod
from serwo.core.periods import add_months


def fetch_listed_device_ids(session: Session, contract: Contract) -> set[UUID]:
    return set(session.scalars(select(ContractDevice.device_id).filter_by(contract_id=contract.id)))


def is_device_covered(device_id: UUID, listed_device_ids: set[UUID]) -> bool:
    """A contract that lists no device covers every device of its customer."""
    return not listed_device_ids or device_id in listed_device_ids


def get_visit_period_start(contract: Contract, day: date) -> date:
    """Return the start of the calendar month or the contract year that contains `day`."""
    if contract.visit_period is VisitPeriod.MONTH:
        return day.replace(day=1)
    month_count = 12 * (day.year - contract.start.year)
    anniversary = add_months(contract.start, month_count)
    return anniversary if anniversary <= day else add_months(contract.start, month_count - 12)
