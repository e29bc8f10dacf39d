from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.contracts.counter_prices import (
    build_counter_terms,
    check_price_overlap,
    store_counter_terms,
)
from serwo.contracts.models import Contract, ContractDevice
from serwo.contracts.price_changes import PRICE_FIELDS, apply_price_change
from serwo.contracts.schemas import ContractCreate, ContractUpdate
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError, NotFoundError
from serwo.core.events import record_change
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    get_record,
    update_record,
)
from serwo.core.tenancy import get_company_id
from serwo.customers.models import Customer
from serwo.devices.models import Device


def validate_period(contract: Contract) -> None:
    if contract.end and contract.end < contract.start:
        raise InvalidFieldsError({"end": "end_before_start"})


def replace_covered_devices(session: Session, contract: Contract, device_ids: set[UUID]) -> None:
    devices = session.scalars(select(Device).where(Device.id.in_(device_ids))).all()
    if missing_ids := device_ids - {device.id for device in devices}:
        raise NotFoundError(Device.__name__, min(missing_ids))
    if any(device.customer_id != contract.customer_id for device in devices):
        raise InvalidFieldsError({"deviceIds": "device_of_other_customer"})
    session.execute(delete(ContractDevice).where(ContractDevice.contract_id == contract.id))
    session.add_all(
        ContractDevice(contract_id=contract.id, device_id=device.id) for device in devices
    )
    record_change(session, "contract", contract.id)


def lock_contracts(session: Session) -> None:
    """Serialize the company's contract edits and billing runs."""
    acquire_transaction_lock(session, f"contracts:{get_company_id(session)}")


def create_contract(session: Session, *, request: ContractCreate) -> Contract:
    lock_contracts(session)
    if contract := find_created_record(session, Contract, request):
        return contract
    get_record(session, Customer, request.customer_id)
    contract = Contract(**request.get_fields(exclude={"device_ids", "counter_prices"}))
    validate_period(contract)
    add_record(session, contract)
    replace_covered_devices(session, contract, set(request.device_ids))
    terms = build_counter_terms(session, contract, request.counter_prices)
    store_counter_terms(session, contract, terms, date_from=None)
    check_price_overlap(session, contract)
    return contract


def update_contract(session: Session, *, contract_id: UUID, request: ContractUpdate) -> Contract:
    lock_contracts(session)
    contract = get_record(session, Contract, contract_id)
    values = {name: getattr(request, name) for name in request.model_fields_set - PRICE_FIELDS}
    if "device_ids" in values:
        replace_covered_devices(session, contract, set(values.pop("device_ids")))
    if values.get("is_archived", contract.is_archived) != contract.is_archived:
        contract.archive_date = get_today() if request.is_archived else None
    update_record(contract, values)
    validate_period(contract)
    apply_price_change(session, contract, request)
    check_price_overlap(session, contract)
    return contract
