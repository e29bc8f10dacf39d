"""Maps the main edition's ids to records."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from serwo.core.errors import InvalidFieldsError
from serwo.integration.models import ExternalId
from serwo.integration.upsert_schemas import UpsertItem


class InvalidItemError(InvalidFieldsError):
    def __init__(self, index: int, field_name: str, code: str) -> None:
        super().__init__({f"items.{index}.{field_name}": code})


def refuse_duplicate_values(values: Sequence[object], *, field_name: str) -> None:
    first_indexes: dict[object, int] = {}
    for index, value in enumerate(values):
        if first_indexes.setdefault(value, index) != index:
            raise InvalidItemError(index, field_name, "duplicate")


def fetch_links(
    session: Session,
    *,
    entity: str,
    external_ids: Collection[str],
    record_ids: Collection[UUID] = (),
) -> dict[str, UUID]:
    """Return record ids by external id, for the links of `external_ids` and of `record_ids`."""
    statement = select(ExternalId.external_id, ExternalId.record_id).where(
        ExternalId.entity == entity,
        or_(ExternalId.external_id.in_(external_ids), ExternalId.record_id.in_(record_ids)),
    )
    return dict(session.execute(statement).all())


def link_items(
    session: Session, items: Sequence[UpsertItem], *, entity: str, default_ids: Mapping[str, UUID]
) -> list[UUID]:
    """Return the record id of each item, and store the links that are new.

    An unknown external id links to the `id` sent, else to its entry in `default_ids`, else to a
    generated id.
    """
    external_ids = [item.external_id for item in items]
    refuse_duplicate_values(external_ids, field_name="externalId")
    sent_ids = {item.external_id: item.id for item in items if "id" in item.model_fields_set}
    proposed_ids = {**{item.external_id: item.id for item in items}, **default_ids, **sent_ids}
    links = fetch_links(
        session, entity=entity, external_ids=external_ids, record_ids=proposed_ids.values()
    )
    linked_ids = set(links.values())

    for index, external_id in enumerate(external_ids):
        record_id = proposed_ids[external_id]
        if external_id not in links:
            if record_id in linked_ids:
                raise InvalidItemError(index, "externalId", "already_linked")
            links[external_id] = record_id
            linked_ids.add(record_id)
            session.add(ExternalId(entity=entity, external_id=external_id, record_id=record_id))
        elif external_id in sent_ids and record_id != links[external_id]:
            raise InvalidItemError(index, "id", "already_linked")
    return [links[external_id] for external_id in external_ids]
