from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query
from fastapi.responses import FileResponse

from serwo.auth.actor import OWNER_ROLE
from serwo.core.database import SessionDependency
from serwo.core.files import describe_file_response
from serwo.core.pagination import Page, PageQuery
from serwo.core.records import get_record
from serwo.core.routing import CommittingRouter
from serwo.integration import api_keys, archives, feed, upserts
from serwo.integration.models import WorkspaceArchive
from serwo.integration.schemas import (
    ApiKeyCreate,
    ApiKeyResponse,
    ChangePage,
    ChangeQuery,
    CreatedApiKey,
    WorkspaceArchiveCreate,
    WorkspaceArchiveResponse,
)
from serwo.integration.upsert_schemas import (
    CustomerUpsert,
    DeviceUpsert,
    ProductUpsert,
    UpsertRequest,
    UpsertResponse,
)

ZIP_MEDIA_TYPE = "application/zip"

owner_router = CommittingRouter(dependencies=OWNER_ROLE)
main_edition_router = CommittingRouter(
    prefix="/integration", dependencies=[Depends(api_keys.authenticate_api_key)]
)

ApiKeyId = Annotated[UUID, Path(alias="apiKeyId")]
ArchiveId = Annotated[UUID, Path(alias="workspaceArchiveId")]


@owner_router.get("/api-keys")
def list_api_keys(
    session: SessionDependency, query: Annotated[PageQuery, Query()]
) -> Page[ApiKeyResponse]:
    return api_keys.list_api_keys(session, query=query)


@owner_router.post("/api-keys", status_code=201)
def create_api_key(session: SessionDependency, request: ApiKeyCreate) -> CreatedApiKey:
    return api_keys.create_api_key(session, request=request)


@owner_router.post("/api-keys/{apiKeyId}/revoke")
def revoke_api_key(session: SessionDependency, api_key_id: ApiKeyId) -> ApiKeyResponse:
    return ApiKeyResponse.model_validate(api_keys.revoke_api_key(session, api_key_id=api_key_id))


@owner_router.get("/workspace-archives")
def list_workspace_archives(
    session: SessionDependency, query: Annotated[PageQuery, Query()]
) -> Page[WorkspaceArchiveResponse]:
    return archives.list_archives(session, query=query)


@owner_router.post("/workspace-archives", status_code=201)
def create_workspace_archive(
    session: SessionDependency, request: WorkspaceArchiveCreate
) -> WorkspaceArchiveResponse:
    archive = archives.create_archive(session, request=request)
    return WorkspaceArchiveResponse.model_validate(archive)


@owner_router.get("/workspace-archives/{workspaceArchiveId}")
def get_workspace_archive(
    session: SessionDependency, archive_id: ArchiveId
) -> WorkspaceArchiveResponse:
    archive = get_record(session, WorkspaceArchive, archive_id)
    return WorkspaceArchiveResponse.model_validate(archive)


@owner_router.get(
    "/workspace-archives/{workspaceArchiveId}/file",
    response_class=FileResponse,
    responses=describe_file_response(ZIP_MEDIA_TYPE),
)
def download_workspace_archive(session: SessionDependency, archive_id: ArchiveId) -> FileResponse:
    archive = archives.get_ready_archive(session, archive_id=archive_id)
    return FileResponse(
        archives.get_archive_path(archive),
        headers={"Cache-Control": "no-store"},
        media_type=ZIP_MEDIA_TYPE,
        filename=archive.file_name,
    )


@main_edition_router.get("/changes")
def list_changes(session: SessionDependency, query: Annotated[ChangeQuery, Query()]) -> ChangePage:
    return feed.list_changes(session, query=query)


@main_edition_router.put("/customers")
def upsert_customers(
    session: SessionDependency, request: UpsertRequest[CustomerUpsert]
) -> UpsertResponse:
    return upserts.upsert_customers(session, items=request.items)


@main_edition_router.put("/devices")
def upsert_devices(
    session: SessionDependency, request: UpsertRequest[DeviceUpsert]
) -> UpsertResponse:
    return upserts.upsert_devices(session, items=request.items)


@main_edition_router.put("/products")
def upsert_products(
    session: SessionDependency, request: UpsertRequest[ProductUpsert]
) -> UpsertResponse:
    return upserts.upsert_products(session, items=request.items)


router = CommittingRouter(tags=["integration"])
router.include_router(owner_router)
router.include_router(main_edition_router)
