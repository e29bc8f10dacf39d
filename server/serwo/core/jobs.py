"""The Celery application. A job carries ids; its database row is the record of pending work."""

from functools import partial
from typing import Any
from uuid import UUID

from celery import Celery, signals
from sqlalchemy.orm import Session

from serwo.core.config import get_settings
from serwo.core.database import run_after_commit
from serwo.core.logs import request_id_context
from serwo.core.redis_client import REDIS_TIMEOUT_OPTIONS
from serwo.core.tenancy import get_company_id


def build_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            # With it, a worker that loses Redis while it holds a prefetched job exits in Kombu's
            # `restore_unacked`. The scheduler enqueues a lost job again, so it is not needed.
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("serwo")
celery_app.add_defaults(build_celery_configuration)


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, Any], **_arguments: Any) -> None:
    headers["request_id"] = request_id_context.get()


def enqueue_job(session: Session, task_name: str, record_id: UUID) -> None:
    """After the commit, run the task `task_name` with the company's id and `record_id`."""
    arguments = (get_company_id(session), record_id)
    run_after_commit(session, partial(celery_app.send_task, task_name, arguments))
