"""Runs an export job. A job stays pending until it ends, so a killed worker loses nothing."""

import logging
import shutil
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import exc, func, select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.error_handlers import Refusal
from serwo.core.errors import DomainError
from serwo.core.files import get_company_directory, open_atomic_file
from serwo.core.records import update_record
from serwo.exports.context import create_context
from serwo.exports.exporters import EXPORTERS, check_export
from serwo.exports.models import ExportJob, ExportStatus
from serwo.invoices.ksef.tax_xml import build_file_stem

logger = logging.getLogger(__name__)

EXPORT_TASK_NAME = "exports.generate_export"
MAX_ATTEMPT_COUNT = 3
SNAPSHOT_OPTIONS = {"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}


def get_export_path(job: ExportJob) -> Path:
    return get_company_directory(job.company_id) / "exports" / str(job.id) / "content"


def build_failure_values(error: DomainError) -> dict[str, Any]:
    refusal = Refusal.model_validate(error).model_dump(mode="json")
    return {"status": ExportStatus.FAILED, "error": refusal}


def write_export_file(job: ExportJob) -> dict[str, Any]:
    """Write the file from one snapshot of the database, and return the ready job's values."""
    exporter = EXPORTERS[job.format]
    path = get_export_path(job)
    with open_session(job.company_id) as session:
        session.connection(execution_options=SNAPSHOT_OPTIONS)
        context = create_context(session, job)
        check_export(context)
        with open_atomic_file(path) as output_file:
            summary = exporter.write_export(context, output_file)
    stem = build_file_stem(summary.title, is_test=context.company.is_demo)
    return {
        "status": ExportStatus.READY,
        "file_name": f"{stem}_{job.period_from}_{job.period_to}.{exporter.extension}",
        "file_size": path.stat().st_size,
        "document_count": summary.document_count,
        "omitted_count": summary.omitted_count,
        "missing_ksef_number_count": summary.missing_ksef_number_count,
        "vat_surplus": summary.vat_surplus,
    }


def attempt_export(job: ExportJob) -> dict[str, Any]:
    """Return the values that end `job`. A database outage propagates and leaves it pending."""
    # A killed worker leaves its temporary file here.
    shutil.rmtree(get_export_path(job).parent, ignore_errors=True)
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        message = f"The job was interrupted {MAX_ATTEMPT_COUNT} times."
        return build_failure_values(DomainError("export_interrupted", message))
    try:
        return write_export_file(job)
    except DomainError as error:
        return build_failure_values(error)
    except exc.OperationalError:
        raise
    except Exception:
        logger.exception("Export job %s failed.", job.id)
        return build_failure_values(DomainError("internal_error", "Internal server error."))


def start_attempt(company_id: UUID, job_id: UUID) -> ExportJob | None:
    """Commit one more attempt, so that it counts even if the worker is killed."""
    with open_session(company_id) as session:
        job = session.get(ExportJob, job_id)
        if job is None or job.status is not ExportStatus.PENDING:
            return None
        job.attempt_count += 1
    return job


def run_export_job(company_id: UUID, job_id: UUID) -> None:
    """Run the job, unless it has ended or another worker holds its lock."""
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(f"export:{job_id}", 0)))
    with open_session(company_id) as session:
        if session.scalar(try_lock) and (job := start_attempt(company_id, job_id)):
            values = attempt_export(job)
            update_record(session.get_one(ExportJob, job_id), {**values, "finished_at": get_now()})
