from typing import Annotated

from fastapi import Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.barcodes import service
from serwo.barcodes.schemas import BarcodeMatches, BarcodeQuery
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter

router = CommittingRouter(tags=["barcodes"], dependencies=ANY_ROLE)


@router.get("/barcodes")
def find_barcode_matches(
    session: SessionDependency, actor: CurrentActor, query: Annotated[BarcodeQuery, Query()]
) -> BarcodeMatches:
    return service.find_barcode_matches(session, actor=actor, code=query.code)
