from typing import Annotated

from fastapi import Path

from serwo.auth.actor import OWNER_ROLE
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter
from serwo.numbering import settings
from serwo.numbering.models import DocumentType
from serwo.numbering.schemas import NumberSeriesList, NumberSeriesResponse, NumberSeriesUpdate

router = CommittingRouter(tags=["numbering"], dependencies=OWNER_ROLE)


@router.get("/number-series")
def list_number_series(session: SessionDependency) -> NumberSeriesList:
    return NumberSeriesList(items=settings.list_series(session))


@router.patch("/number-series/{documentType}")
def update_number_series(
    session: SessionDependency,
    document_type: Annotated[DocumentType, Path(alias="documentType")],
    request: NumberSeriesUpdate,
) -> NumberSeriesResponse:
    return settings.update_series(session, document_type=document_type, request=request)
