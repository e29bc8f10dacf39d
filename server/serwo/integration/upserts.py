"""Creates or updates records by the main edition's ids. One refused item rolls back its batch."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.core.clock import get_today
from serwo.core.errors import NotFoundError
from serwo.core.periods import add_months
from serwo.core.records import Record, update_record
from serwo.core.tenancy import get_company_id
from serwo.customers.models import Customer
from serwo.devices.bulk_readings import find_counter_skip_codes, record_bulk_readings
from serwo.devices.models import Device
from serwo.imports.storage import serialize_bulk_write
from serwo.integration.external_ids import (
    InvalidItemError,
    fetch_links,
    link_items,
    refuse_duplicate_values,
)
from serwo.integration.upsert_schemas import (
    CustomerUpsert,
    DeviceUpsert,
    ProductUpsert,
    UpsertItem,
    UpsertResponse,
    UpsertResult,
    UpsertWarning,
)

LINK_FIELDS = {"id", "external_id", "customer_external_id"}


@dataclass(frozen=True)
class Upsert(Generic[Record]):
    external_id: str
    record_id: UUID
    stored_record: Record | None
    # Every field of a new record, or the changed fields of a stored one.
    values: dict[str, Any]
    warnings: list[UpsertWarning] = field(default_factory=list)

    def get_value(self, name: str) -> Any:
        """Return the value that the field `name` has after the upsert."""
        return self.values[name] if name in self.values else getattr(self.stored_record, name)


def build_values(item: UpsertItem, stored_record: object | None) -> dict[str, Any]:
    if stored_record is None:
        return item.get_fields(exclude=LINK_FIELDS)
    return {
        name: value
        for name, value in item.get_sent_fields().items()
        if name not in LINK_FIELDS and value != getattr(stored_record, name)
    }


def refuse_foreign_ids(session: Session, model: type[Record], record_ids: Sequence[UUID]) -> None:
    statement = select(model.id).where(
        model.id.in_(record_ids), model.company_id != get_company_id(session)
    )
    if record_id := session.scalar(statement.execution_options(all_companies=True)):
        raise NotFoundError(model.__name__, record_id)


def prepare_upserts(
    session: Session,
    model: type[Record],
    items: Sequence[UpsertItem],
    *,
    default_ids: Mapping[str, UUID] | None = None,
) -> list[Upsert[Record]]:
    record_ids = link_items(
        session, items, entity=model.__tablename__, default_ids=default_ids or {}
    )
    refuse_foreign_ids(session, model, record_ids)
    statement = select(model).where(model.id.in_(record_ids)).order_by(model.id)
    records = {
        record.id: record for record in session.scalars(statement.with_for_update(key_share=True))
    }
    upserts = []
    for item, record_id in zip(items, record_ids, strict=True):
        record = records.get(record_id)
        upserts.append(Upsert(item.external_id, record_id, record, build_values(item, record)))
    return upserts


def apply_upserts(
    session: Session, model: type[Record], upserts: Sequence[Upsert[Record]]
) -> UpsertResponse:
    results = []
    for upsert in upserts:
        if upsert.stored_record is None:
            session.add(model(id=upsert.record_id, **upsert.values))
        else:
            update_record(upsert.stored_record, upsert.values)
        results.append(
            UpsertResult(
                external_id=upsert.external_id,
                id=upsert.record_id,
                is_created=upsert.stored_record is None,
                warnings=upsert.warnings,
            )
        )
    return UpsertResponse(items=results)


def upsert_customers(session: Session, *, items: Sequence[CustomerUpsert]) -> UpsertResponse:
    with serialize_bulk_write(session):
        return apply_upserts(session, Customer, prepare_upserts(session, Customer, items))


def resolve_customer_ids(session: Session, items: Sequence[DeviceUpsert]) -> list[UUID]:
    external_ids = {item.customer_external_id for item in items}
    links = fetch_links(session, entity=Customer.__tablename__, external_ids=external_ids)
    sent_ids = {item.customer_id for item in items}
    stored_ids = set(session.scalars(select(Customer.id).where(Customer.id.in_(sent_ids))))

    for index, item in enumerate(items):
        if item.customer_id and item.customer_external_id:
            raise InvalidItemError(index, "customerId", "invalid")
        if item.customer_id and item.customer_id not in stored_ids:
            raise InvalidItemError(index, "customerId", "not_found")
        if not item.customer_id and item.customer_external_id not in links:
            code = "not_found" if item.customer_external_id else "required"
            raise InvalidItemError(index, "customerExternalId", code)
    return [item.customer_id or links[item.customer_external_id] for item in items]


def set_default_service_date(upsert: Upsert[Device]) -> None:
    interval = upsert.get_value("service_interval_months")
    if interval and upsert.get_value("next_service_date") is None:
        upsert.values["next_service_date"] = add_months(get_today(), interval)


def skip_outdated_counters(session: Session, upserts: Sequence[Upsert[Device]]) -> None:
    values = {
        upsert.record_id: upsert.values["counter"]
        for upsert in upserts
        if upsert.values.get("counter") is not None
    }
    skip_codes = find_counter_skip_codes(session, values)
    for upsert in upserts:
        if code := skip_codes.get(upsert.record_id):
            del upsert.values["counter"]
            upsert.warnings.append(UpsertWarning(field="counter", code=code))


def upsert_devices(session: Session, *, items: Sequence[DeviceUpsert]) -> UpsertResponse:
    with serialize_bulk_write(session):
        customer_ids = resolve_customer_ids(session, items)
        upserts = prepare_upserts(session, Device, items)
        for index, (upsert, customer_id) in enumerate(zip(upserts, customer_ids, strict=True)):
            if upsert.stored_record is None:
                upsert.values["customer_id"] = customer_id
            elif upsert.stored_record.customer_id != customer_id:
                raise InvalidItemError(index, "customerId", "immutable")
            set_default_service_date(upsert)
        skip_outdated_counters(session, upserts)
        response = apply_upserts(session, Device, upserts)
        record_bulk_readings(session)
        return response


def upsert_products(session: Session, *, items: Sequence[ProductUpsert]) -> UpsertResponse:
    """A new external id links to the stored product with the same SKU, if there is one."""
    skus = [item.sku for item in items]
    refuse_duplicate_values(skus, field_name="sku")
    with serialize_bulk_write(session):
        statement = select(Product.sku, Product.id).where(Product.sku.in_(skus))
        ids_by_sku = dict(session.execute(statement).all())
        default_ids = {item.external_id: ids_by_sku.get(item.sku, item.id) for item in items}
        upserts = prepare_upserts(session, Product, items, default_ids=default_ids)

        for index, upsert in enumerate(upserts):
            product = upsert.stored_record
            if upsert.values.get("sku") in ids_by_sku:
                raise InvalidItemError(index, "sku", "already_exists")
            if product and "kind" in upsert.values:
                raise InvalidItemError(index, "kind", "immutable")
            if product and product.has_stock_value and "cost_net" in upsert.values:
                raise InvalidItemError(index, "costNet", "product_in_stock")
        return apply_upserts(session, Product, upserts)
