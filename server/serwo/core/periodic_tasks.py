"""Scheduling, and the recovery of jobs whose task Redis or a worker lost."""

from collections.abc import Sequence
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import Select

from serwo.core.database import open_session
from serwo.core.jobs import celery_app


def schedule_task(task_name: str, *, interval_seconds: int) -> None:
    """A run expires when the next one is due, so a busy worker has no backlog of them."""
    signature = celery_app.signature(task_name)
    celery_app.add_periodic_task(
        interval_seconds, signature, name=task_name, expires=interval_seconds
    )


def schedule_hourly_task(task_name: str, *, minute: int) -> None:
    signature = celery_app.signature(task_name)
    celery_app.add_periodic_task(crontab(minute=minute), signature, name=task_name)


def fetch_record_keys(statement: Select[UUID, UUID]) -> Sequence[tuple[UUID, UUID]]:
    """Run `statement`, which selects a company id and a record id, over all companies."""
    with open_session() as session:
        return session.execute(statement.execution_options(all_companies=True)).all()


def enqueue_records(task_name: str, statement: Select[UUID, UUID], *, expiry_seconds: int) -> None:
    """Enqueue `task_name` for each company id and record id that `statement` selects."""
    for company_id, record_id in fetch_record_keys(statement):
        celery_app.send_task(task_name, (company_id, record_id), expires=expiry_seconds)
