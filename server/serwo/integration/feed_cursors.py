"""The position of a client in the change feed.

Transactions commit in any order, so no single number marks what a client has read. A cursor
holds a PostgreSQL snapshot instead, which also lists the transactions that were still running.
"""

import base64
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import text
from sqlalchemy.orm import Session

from serwo.core.fields import Code
from serwo.core.pagination import InvalidCursorError
from serwo.core.tenancy import get_company_id

TransactionId = Annotated[int, Field(ge=0, lt=2**63)]

SELECT_SNAPSHOT = text("""
    SELECT
        encode(sha256(concat_ws(
            ' ', :company_id, system_identifier, timeline_id, 'record_changes'::regclass::oid
        )::bytea), 'hex') AS source_id,
        pg_snapshot_xmax(snapshot)::text::bigint AS next_transaction_id,
        ARRAY(SELECT pg_snapshot_xip(snapshot)::text::bigint) AS running_transaction_ids
    FROM pg_current_snapshot() AS snapshot, pg_control_system(), pg_control_checkpoint()
""")


class Snapshot(BaseModel):
    # Identifies the company and the database. It changes on a restore, as transaction ids do.
    source_id: str
    next_transaction_id: TransactionId
    running_transaction_ids: list[TransactionId]


class FeedCursor(BaseModel):
    # The client has every change that was committed at this snapshot.
    completed_snapshot: Snapshot
    # Set between the pages of one scan: the snapshot at its start, and the last row returned.
    scan_snapshot: Snapshot | None = None
    last_sort_key: tuple[TransactionId, Code, UUID] | None = None


def fetch_snapshot(session: Session) -> Snapshot:
    row = session.execute(SELECT_SNAPSHOT, {"company_id": get_company_id(session)}).one()
    return Snapshot.model_validate(row, from_attributes=True)


def encode_feed_cursor(cursor: FeedCursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json(exclude_none=True).encode()).decode()


def decode_feed_cursor(encoded_cursor: str) -> FeedCursor:
    try:
        return FeedCursor.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError:
        raise InvalidCursorError from None
