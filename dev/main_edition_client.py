"""An example client of the main edition link. Set SERWO_API_URL and SERWO_API_KEY first."""

import argparse
import json
import os
import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any

import httpx2

BATCH_SIZE = 500
SCHEMA = """
    CREATE TABLE IF NOT EXISTS records (entity TEXT, id TEXT, data TEXT, PRIMARY KEY (entity, id));
    CREATE TABLE IF NOT EXISTS feed AS SELECT '' AS cursor;
"""


def read_json(response: httpx2.Response) -> Any:
    if not response.is_success:
        raise SystemExit(f"HTTP {response.status_code}: {response.text}")
    return response.json()


def push_records(client: httpx2.Client, records_by_entity: dict[str, list[Any]]) -> None:
    for entity in ("customers", "devices", "products"):
        records = records_by_entity.get(entity, [])
        for start_index in range(0, len(records), BATCH_SIZE):
            items = records[start_index : start_index + BATCH_SIZE]
            read_json(client.put(f"/integration/{entity}", json={"items": items}))


def apply_change(database: sqlite3.Connection, change: dict[str, Any]) -> None:
    key = (change["entity"], change["id"])
    if change["isDeleted"]:
        database.execute("DELETE FROM records WHERE entity = ? AND id = ?", key)
    else:
        database.execute(
            "REPLACE INTO records VALUES (?, ?, ?)", (*key, json.dumps(change["data"]))
        )


def pull_changes(client: httpx2.Client, database: sqlite3.Connection) -> None:
    has_more = True
    while has_more:
        [cursor] = database.execute("SELECT cursor FROM feed").fetchone()
        response = client.get(
            "/integration/changes", params={"cursor": cursor, "limit": BATCH_SIZE}
        )
        if response.status_code == 409 and response.json()["code"] == "cursor_expired":
            database.executescript("DELETE FROM records; UPDATE feed SET cursor = '';")
            continue
        page = read_json(response)
        with database:  # A page and its cursor are stored in one transaction.
            for change in page["items"]:
                apply_change(database, change)
            database.execute("UPDATE feed SET cursor = ?", [page["nextCursor"]])
        has_more = page["hasMore"]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("database_path", help="SQLite file that receives the workspace's records")
    parser.add_argument("--push", type=Path, help="JSON file of customers, devices and products")
    arguments = parser.parse_args()
    api_url, api_key = os.environ.get("SERWO_API_URL"), os.environ.get("SERWO_API_KEY")
    if not api_url or not api_key:
        parser.error("SERWO_API_URL and SERWO_API_KEY are required.")

    with (
        httpx2.Client(base_url=api_url, headers={"X-API-Key": api_key}, timeout=60) as client,
        closing(sqlite3.connect(arguments.database_path)) as database,
    ):
        database.executescript(SCHEMA)
        if arguments.push:
            push_records(client, json.loads(arguments.push.read_bytes()))
        pull_changes(client, database)


if __name__ == "__main__":
    main()
