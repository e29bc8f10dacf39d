"""The change feed: the current state of each record that changed since a cursor."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import or_, select, text, tuple_
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError
from serwo.core.tenancy import get_company_id
from serwo.integration.feed_cursors import (
    FeedCursor,
    Snapshot,
    decode_feed_cursor,
    encode_feed_cursor,
    fetch_snapshot,
)
from serwo.integration.models import record_changes
from serwo.integration.schemas import ChangePage, ChangeQuery, RecordChange
from serwo.integration.tables import BUSINESS_TABLES, encode_binary_value, select_business_rows

SortKey = tuple[int, str, UUID]
SORT_COLUMNS = record_changes.c["transaction_id", "table_name", "record_id"]

# A visible row has an id from the future only if it was restored from another server's dump.
# Without this reset, every scan would return it again.
RESET_RESTORED_CHANGES = text("""
    UPDATE record_changes SET transaction_id = 0
    WHERE company_id = :company_id
        AND transaction_id >= pg_snapshot_xmax(pg_current_snapshot())::text::bigint
""")


def create_initial_cursor(session: Session, *, source_id: str) -> FeedCursor:
    session.execute(RESET_RESTORED_CHANGES, {"company_id": get_company_id(session)})
    snapshot = Snapshot(source_id=source_id, next_transaction_id=0, running_transaction_ids=[])
    return FeedCursor(completed_snapshot=snapshot)


def fetch_sort_keys(session: Session, *, cursor: FeedCursor, limit: int) -> list[SortKey]:
    next_id = cursor.completed_snapshot.next_transaction_id
    running_ids = cursor.completed_snapshot.running_transaction_ids
    transaction_id = record_changes.c.transaction_id
    statement = select(*SORT_COLUMNS).where(
        record_changes.c.company_id == get_company_id(session),
        record_changes.c.table_name.in_(BUSINESS_TABLES),
        or_(transaction_id >= next_id, transaction_id.in_(running_ids)),
        # The start of the index scan.
        tuple_(*SORT_COLUMNS) > cursor.last_sort_key
        if cursor.last_sort_key
        else transaction_id >= min(running_ids, default=next_id),
    )
    return [tuple(row) for row in session.execute(statement.order_by(*SORT_COLUMNS).limit(limit))]


def fetch_records(
    session: Session, *, table_name: str, record_ids: Sequence[UUID]
) -> dict[UUID, dict[str, Any]]:
    statement = select_business_rows(table_name, get_company_id(session))
    result = session.execute(statement.where(statement.selected_columns.id.in_(record_ids)))
    field_names = list(map(to_camel, result.keys()))
    return {
        row.id: dict(zip(field_names, map(encode_binary_value, row), strict=True)) for row in result
    }


def fetch_changes(session: Session, sort_keys: Sequence[SortKey]) -> list[RecordChange]:
    ids_by_table = defaultdict(list)
    for _, table_name, record_id in sort_keys:
        ids_by_table[table_name].append(record_id)

    changes = []
    for table_name, record_ids in ids_by_table.items():
        records = fetch_records(session, table_name=table_name, record_ids=record_ids)
        entity = to_camel(table_name)
        for record_id in record_ids:
            data = records.get(record_id)
            changes.append(
                RecordChange(entity=entity, id=record_id, is_deleted=data is None, data=data)
            )
    return changes


def list_changes(session: Session, *, query: ChangeQuery) -> ChangePage:
    """Return one page of a scan. What commits during a scan is returned by the next scan."""
    snapshot = fetch_snapshot(session)
    if query.cursor:
        cursor = decode_feed_cursor(query.cursor)
    else:
        cursor = create_initial_cursor(session, source_id=snapshot.source_id)
    if cursor.completed_snapshot.source_id != snapshot.source_id:
        message = "The cursor is of another workspace or database. Start again without a cursor."
        raise ConflictError("cursor_expired", message)

    scan_snapshot = cursor.scan_snapshot or snapshot
    sort_keys = fetch_sort_keys(session, cursor=cursor, limit=query.limit + 1)
    page_keys = sort_keys[: query.limit]
    has_more = len(sort_keys) > query.limit
    if has_more:
        next_cursor = FeedCursor(
            completed_snapshot=cursor.completed_snapshot,
            scan_snapshot=scan_snapshot,
            last_sort_key=page_keys[-1],
        )
    else:
        next_cursor = FeedCursor(completed_snapshot=scan_snapshot)
    return ChangePage(
        items=fetch_changes(session, page_keys),
        next_cursor=encode_feed_cursor(next_cursor),
        has_more=has_more,
    )
