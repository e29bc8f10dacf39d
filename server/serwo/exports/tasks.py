from uuid import UUID

from sqlalchemy import select

from serwo.core.jobs import celery_app
from serwo.core.periodic_tasks import enqueue_records, schedule_task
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
    statement = (
        select(ExportJob.company_id, ExportJob.id)
        .where(ExportJob.status == ExportStatus.PENDING)
        .order_by(ExportJob.created_at)
        .limit(ENQUEUE_BATCH_SIZE)
    )
    enqueue_records(EXPORT_TASK_NAME, statement, expiry_seconds=ENQUEUE_INTERVAL_SECONDS)


schedule_task(ENQUEUE_TASK_NAME, interval_seconds=ENQUEUE_INTERVAL_SECONDS)
