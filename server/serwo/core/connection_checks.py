"""Like `pool_pre_ping`, but without the round trip for a connection that was just used."""

import time
from typing import Any

import psycopg
from sqlalchemy import Engine, event, exc
from sqlalchemy.pool import ConnectionPoolEntry

MAX_UNCHECKED_IDLE_SECONDS = 0.5


def register_connection_checks(engine: Engine) -> None:
    @event.listens_for(engine, "checkin")
    def record_checkin_time(_connection: Any, entry: ConnectionPoolEntry) -> None:
        entry.info["checkin_time"] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_idle_connection(connection: Any, entry: ConnectionPoolEntry, _proxy: Any) -> None:
        checkin_time = entry.info.get("checkin_time")
        if checkin_time and time.monotonic() - checkin_time > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.Error as error:
                # The pool then opens a new connection in its place.
                raise exc.DisconnectionError from error
