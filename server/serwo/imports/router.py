from typing import Annotated

from fastapi import Form

from serwo.auth.actor import OWNER_ROLE
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.imports import service
from serwo.imports.schemas import ImportRequest, ImportResult

router = CommittingRouter(tags=["imports"], dependencies=OWNER_ROLE)


@router.post("/imports")
def import_file(
    session: SessionDependency,
    request: Annotated[ImportRequest, Form(media_type="multipart/form-data")],
) -> ImportResult:
    return service.import_file(session, request=request)
