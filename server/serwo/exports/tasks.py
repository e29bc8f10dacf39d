from uuid import UUID

from sqlalchemy import select

from serwo.core.database import open_session
from serwo.core.jobs import celery_app
from serwo.exports.generation import EXPORT_TASK_NAME, run_export_job
from serwo.exports.models import ExportJob, ExportStatus

ENQUEUE_TASK_NAME = "exports.enqueue_pending_exports"
ENQUEUE_INTERVAL_SECONDS = 60
ENQUEUE_BATCH_SIZE = 100


@celery_app.task(name=EXPORT_TASK_NAME)
def generate_export(company_id: UUID, job_id: UUID) -> None:
    run_export_job(company_id, job_id)


@celery_app.task(name=ENQUEUE_TASK_NAME)
def enqueue_pending_exports() -> None:
    """Enqueue each pending job again, in case Redis or a worker lost its task.

    The tasks expire at the next run, so a busy worker has no backlog of duplicates.
    """
    with open_session() as session:
        pending_jobs = session.execute(
            select(ExportJob.company_id, ExportJob.id)
            .where(ExportJob.status == ExportStatus.PENDING)
            .order_by(ExportJob.created_at)
            .limit(ENQUEUE_BATCH_SIZE)
            .execution_options(all_companies=True)
        ).all()
    for company_id, job_id in pending_jobs:
        celery_app.send_task(
            EXPORT_TASK_NAME, (company_id, job_id), expires=ENQUEUE_INTERVAL_SECONDS
        )


celery_app.add_periodic_task(
    ENQUEUE_INTERVAL_SECONDS,
    celery_app.signature(ENQUEUE_TASK_NAME),
    name=ENQUEUE_TASK_NAME,
    expires=ENQUEUE_INTERVAL_SECONDS,
)
