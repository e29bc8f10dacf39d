"""The owner's export of all workspace data, built by a background job."""

import logging
from datetime import timedelta
from pathlib import Path
from shutil import rmtree
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.core.clock import get_now, get_today
from serwo.core.errors import ConflictError
from serwo.core.files import get_company_directory, open_atomic_file
from serwo.core.jobs import enqueue_job
from serwo.core.pagination import Page, PageQuery, fetch_page, get_item_columns
from serwo.core.rate_limits import enforce_rate_limit
from serwo.core.records import acquire_transaction_lock, add_record, find_created_record, get_record
from serwo.core.tenancy import get_company_id
from serwo.integration.archive_files import get_file_name_prefix, write_archive
from serwo.integration.models import ArchiveStatus, WorkspaceArchive
from serwo.integration.schemas import WorkspaceArchiveCreate, WorkspaceArchiveResponse

logger = logging.getLogger(__name__)

BUILD_TASK_NAME = "integration.build_workspace_archive"
RETENTION_PERIOD = timedelta(days=7)
CREATION_RATE_LIMIT = "5/day"


def get_archive_path(archive: WorkspaceArchive) -> Path:
    """Each archive has a directory, which also holds the temporary file of a killed job."""
    return get_company_directory(archive.company_id) / "archives" / str(archive.id) / "archive.zip"


def list_archives(session: Session, *, query: PageQuery) -> Page[WorkspaceArchiveResponse]:
    statement = select(*get_item_columns(WorkspaceArchive, WorkspaceArchiveResponse))
    if query.q:
        statement = statement.where(WorkspaceArchive.file_name.icontains(query.q, autoescape=True))
    return fetch_page(
        session,
        statement,
        item_model=WorkspaceArchiveResponse,
        query=query,
        sort_key=(WorkspaceArchive.created_at, WorkspaceArchive.id),
        descending=True,
    )


def create_archive(session: Session, *, request: WorkspaceArchiveCreate) -> WorkspaceArchive:
    """Enqueue an archive, or return the one that is already pending."""
    if archive := find_created_record(session, WorkspaceArchive, request):
        return archive
    company_key = f"workspace-archive:{get_company_id(session)}"
    acquire_transaction_lock(session, company_key)
    if archive := session.scalar(select(WorkspaceArchive).filter_by(status=ArchiveStatus.PENDING)):
        return archive
    enforce_rate_limit(CREATION_RATE_LIMIT, company_key)

    archive = WorkspaceArchive(
        id=request.id,
        file_name=f"{get_file_name_prefix(session)}serwo-{get_today()}.zip",
        expires_at=get_now() + RETENTION_PERIOD,
    )
    enqueue_job(session, BUILD_TASK_NAME, archive.id)
    return add_record(session, archive)


def get_ready_archive(session: Session, *, archive_id: UUID) -> WorkspaceArchive:
    archive = get_record(session, WorkspaceArchive, archive_id)
    if archive.status is not ArchiveStatus.READY or not get_archive_path(archive).exists():
        message = f"Archive {archive_id} has no file. Its status is {archive.status}."
        raise ConflictError("archive_unavailable", message, {"status": archive.status})
    return archive


def claim_archive(session: Session, *, archive_id: UUID) -> WorkspaceArchive | None:
    """Lock the archive. Return None if it is deleted or another job holds it."""
    return session.get(WorkspaceArchive, archive_id, with_for_update={"skip_locked": True})


def build_archive(session: Session, *, archive_id: UUID) -> None:
    archive = claim_archive(session, archive_id=archive_id)
    if archive is None or archive.status is not ArchiveStatus.PENDING:
        return
    path = get_archive_path(archive)
    try:
        with open_atomic_file(path) as output_file:
            archive.missing_photo_count = write_archive(output_file, company_id=archive.company_id)
    except Exception:
        logger.exception("Building archive %s failed.", archive_id)
        archive.status = ArchiveStatus.FAILED
    else:
        archive.size_bytes = path.stat().st_size
        archive.status = ArchiveStatus.READY


def delete_archive(session: Session, *, archive_id: UUID) -> None:
    archive = claim_archive(session, archive_id=archive_id)
    if archive is None:
        return
    directory = get_archive_path(archive).parent
    if directory.exists():
        rmtree(directory)
    session.delete(archive)
