from typing import Annotated
from uuid import UUID

from fastapi import Path, Query
from fastapi.responses import FileResponse

from serwo.auth.actor import OWNER_ROLE
from serwo.core.database import SessionDependency
from serwo.core.files import describe_file_response
from serwo.core.pagination import Page
from serwo.core.routing import CommittingRouter
from serwo.exports import service
from serwo.exports.exporters import EXPORTERS, MEDIA_TYPES
from serwo.exports.generation import get_export_path
from serwo.exports.schemas import ExportCreate, ExportQuery, ExportResponse

router = CommittingRouter(tags=["exports"], dependencies=OWNER_ROLE)

ExportId = Annotated[UUID, Path(alias="exportId")]


@router.get("/exports")
def list_exports(
    session: SessionDependency, query: Annotated[ExportQuery, Query()]
) -> Page[ExportResponse]:
    return service.list_exports(session, query=query)


@router.post("/exports", status_code=201)
def create_export(session: SessionDependency, request: ExportCreate) -> ExportResponse:
    job = service.create_export(session, request=request)
    return service.get_export(session, job_id=job.id)


@router.get("/exports/{exportId}")
def get_export(session: SessionDependency, job_id: ExportId) -> ExportResponse:
    return service.get_export(session, job_id=job_id)


@router.get(
    "/exports/{exportId}/file",
    response_class=FileResponse,
    responses=describe_file_response(*MEDIA_TYPES.values()),
)
def get_export_file(session: SessionDependency, job_id: ExportId) -> FileResponse:
    job = service.get_downloadable_job(session, job_id=job_id)
    return FileResponse(
        get_export_path(job),
        filename=job.file_name,
        media_type=MEDIA_TYPES[EXPORTERS[job.format].extension],
        headers={"Cache-Control": "private"},
    )
