from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.jobs import enqueue_job
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record
from serwo.exports.context import create_context
from serwo.exports.exporters import check_export
from serwo.exports.generation import EXPORT_TASK_NAME, get_export_path
from serwo.exports.models import ExportFormat, ExportJob, ExportStatus
from serwo.exports.schemas import ExportCreate, ExportQuery, ExportResponse
from serwo.stock.models import Warehouse
from serwo.stock.warehouses import get_main_warehouse

MAX_PENDING_JOB_COUNT = 20


def select_exports() -> Select[*tuple[Any, ...]]:
    columns = get_item_columns(ExportJob, ExportResponse)
    return select(*columns, Warehouse.name.label("warehouse_name")).outerjoin(
        Warehouse, Warehouse.id == ExportJob.warehouse_id
    )


def list_exports(session: Session, *, query: ExportQuery) -> Page[ExportResponse]:
    statement = select_exports()
    if query.format:
        statement = statement.where(ExportJob.format == query.format)
    if query.q:
        statement = statement.where(ExportJob.file_name.icontains(query.q, autoescape=True))
    return fetch_page(
        session,
        statement,
        item_model=ExportResponse,
        query=query,
        sort_key=(ExportJob.created_at, ExportJob.id),
        descending=True,
    )


def get_export(session: Session, *, job_id: UUID) -> ExportResponse:
    statement = select_exports()
    return fetch_item(session, statement, ExportResponse, model=ExportJob, record_id=job_id)


def get_downloadable_job(session: Session, *, job_id: UUID) -> ExportJob:
    job = get_record(session, ExportJob, job_id)
    if job.status is not ExportStatus.READY:
        raise ConflictError("export_not_ready", f"Export job {job_id} is {job.status}.")
    if not get_export_path(job).is_file():
        raise ConflictError(
            "export_file_missing", f"The file of export job {job_id} is not stored."
        )
    return job


def resolve_warehouse(session: Session, warehouse_id: UUID | None) -> Warehouse:
    if warehouse_id is None:
        return get_main_warehouse(session)
    return get_record(session, Warehouse, warehouse_id)


def require_queue_capacity(session: Session) -> None:
    count_pending = select(func.count(ExportJob.id)).where(ExportJob.status == ExportStatus.PENDING)
    if session.scalars(count_pending).one() >= MAX_PENDING_JOB_COUNT:
        message = f"A company has at most {MAX_PENDING_JOB_COUNT} pending exports."
        raise ConflictError("too_many_pending_exports", message)


def create_export(session: Session, *, request: ExportCreate) -> ExportJob:
    if job := find_created_record(session, ExportJob, request):
        return job
    if request.period_to < request.period_from:
        raise InvalidFieldsError({"periodTo": "too_small"})
    job = ExportJob(
        **request.get_fields(exclude={"warehouse_id", "options"}),
        options=request.options.model_dump(mode="json"),
    )
    check_export(create_context(session, job))
    if job.format is ExportFormat.JPK_MAG:
        job.warehouse_id = resolve_warehouse(session, request.warehouse_id).id
    require_queue_capacity(session)
    enqueue_job(session, EXPORT_TASK_NAME, job.id)
    return add_record(session, job)
