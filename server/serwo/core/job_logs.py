"""Logs each job under the id of the request that enqueued it, or else under its own id."""

import logging
from typing import Any

from celery import Task, signals

from serwo.core.logs import configure_logging, request_id_context

logger = logging.getLogger(__name__)


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: Any) -> None:
    configure_logging()


@signals.task_prerun.connect
def restore_request_id(task_id: str, task: "Task[Any, Any]", **_arguments: Any) -> None:
    request_id_context.set(task.request.get("request_id") or task_id)


@signals.task_failure.connect
def log_job_failure(sender: "Task[Any, Any]", exception: Exception, **_arguments: Any) -> None:
    logger.error("Job failed.", exc_info=exception, extra={"fields": {"task": sender.name}})


@signals.task_postrun.connect
def log_job_result(task: "Task[Any, Any]", state: str, **_arguments: Any) -> None:
    logger.info("Job finished.", extra={"fields": {"task": task.name, "state": state}})
    request_id_context.set(None)
