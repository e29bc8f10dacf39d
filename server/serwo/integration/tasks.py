from uuid import UUID

from sqlalchemy import select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.jobs import celery_app
from serwo.core.periodic_tasks import enqueue_records, fetch_record_keys, schedule_task
from serwo.integration.archives import BUILD_TASK_NAME, build_archive, delete_archive
from serwo.integration.models import ArchiveStatus, WorkspaceArchive

ENQUEUE_TASK_NAME = "integration.enqueue_pending_archives"
ENQUEUE_INTERVAL_SECONDS = 60
DELETE_TASK_NAME = "integration.delete_expired_archives"
DELETE_INTERVAL_SECONDS = 3600
SELECT_ARCHIVE_KEYS = select(WorkspaceArchive.company_id, WorkspaceArchive.id)


@celery_app.task(name=BUILD_TASK_NAME)
def build_workspace_archive(company_id: UUID, archive_id: UUID) -> None:
    with open_session(company_id) as session:
        build_archive(session, archive_id=archive_id)


@celery_app.task(name=ENQUEUE_TASK_NAME)
def enqueue_pending_archives() -> None:
    statement = SELECT_ARCHIVE_KEYS.where(WorkspaceArchive.status == ArchiveStatus.PENDING)
    enqueue_records(BUILD_TASK_NAME, statement, expiry_seconds=ENQUEUE_INTERVAL_SECONDS)


@celery_app.task(name=DELETE_TASK_NAME)
def delete_expired_archives() -> None:
    statement = SELECT_ARCHIVE_KEYS.where(WorkspaceArchive.expires_at <= get_now())
    for company_id, archive_id in fetch_record_keys(statement):
        with open_session(company_id) as session:
            delete_archive(session, archive_id=archive_id)


schedule_task(ENQUEUE_TASK_NAME, interval_seconds=ENQUEUE_INTERVAL_SECONDS)
schedule_task(DELETE_TASK_NAME, interval_seconds=DELETE_INTERVAL_SECONDS)
