"""JSON logs, one object a line, that hold no personal data.

An exception's message can quote an SQL value, a request field or a recipient, so only its type
and stack are logged. A log call passes ids and codes, never a user's text.
"""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig
from typing import Any

import psycopg

from serwo.core.config import get_settings

request_id_context: ContextVar[str | None] = ContextVar("request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlState": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, OSError):
        description["code"] = getattr(error, "smtp_code", error.errno)
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Also writes the entries that a log call passes as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": request_id_context.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


def exclude_websocket_handshake(record: logging.LogRecord) -> bool:
    """Uvicorn logs a handshake's client address and query string outside its access log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    log_level = get_settings().log_level
    disabled_logger = {"level": "CRITICAL", "handlers": [], "propagate": False}
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "serwo": {"level": log_level},
                "celery.apps.worker": {"level": log_level},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {
                    "handlers": [],
                    "propagate": True,
                    "filters": [exclude_websocket_handshake],
                },
                # These log URLs and exception messages. `middleware` and `job_logs` replace them.
                "uvicorn.access": disabled_logger,
                "celery.app.trace": disabled_logger,
            },
        }
    )
    logging.captureWarnings(True)
