from uuid import UUID

from sqlalchemy import ColumnElement, select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.jobs import celery_app
from serwo.integration.archives import BUILD_TASK_NAME, build_archive, delete_archive
from serwo.integration.models import ArchiveStatus, WorkspaceArchive

ENQUEUE_TASK_NAME = "integration.enqueue_pending_archives"
ENQUEUE_INTERVAL_SECONDS = 60
DELETE_TASK_NAME = "integration.delete_expired_archives"
DELETE_INTERVAL_SECONDS = 3600


def find_archive_keys(condition: ColumnElement[bool]) -> list[tuple[UUID, UUID]]:
    """Return the company id and the id of each company's archives that match `condition`."""
    statement = select(WorkspaceArchive.company_id, WorkspaceArchive.id).where(condition)
    with open_session() as session:
        return list(session.execute(statement.execution_options(all_companies=True)))


@celery_app.task(name=BUILD_TASK_NAME)
def build_workspace_archive(company_id: UUID, archive_id: UUID) -> None:
    with open_session(company_id) as session:
        build_archive(session, archive_id=archive_id)


@celery_app.task(name=ENQUEUE_TASK_NAME)
def enqueue_pending_archives() -> None:
    """Enqueue the archives whose task Redis or a worker may have lost."""
    is_pending = WorkspaceArchive.status == ArchiveStatus.PENDING
    for company_id, archive_id in find_archive_keys(is_pending):
        celery_app.send_task(
            BUILD_TASK_NAME, (company_id, archive_id), expires=ENQUEUE_INTERVAL_SECONDS
        )


@celery_app.task(name=DELETE_TASK_NAME)
def delete_expired_archives() -> None:
    for company_id, archive_id in find_archive_keys(WorkspaceArchive.expires_at <= get_now()):
        with open_session(company_id) as session:
            delete_archive(session, archive_id=archive_id)


celery_app.add_periodic_task(
    ENQUEUE_INTERVAL_SECONDS,
    celery_app.signature(ENQUEUE_TASK_NAME),
    name=ENQUEUE_TASK_NAME,
    expires=ENQUEUE_INTERVAL_SECONDS,
)
celery_app.add_periodic_task(
    DELETE_INTERVAL_SECONDS,
    celery_app.signature(DELETE_TASK_NAME),
    name=DELETE_TASK_NAME,
    expires=DELETE_INTERVAL_SECONDS,
)
