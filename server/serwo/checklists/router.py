from typing import Annotated
from uuid import UUID

from fastapi import Path

from serwo.auth.actor import ANY_ROLE, OWNER_ROLE
from serwo.checklists import service
from serwo.checklists.schemas import (
    ChecklistTemplateCreate,
    ChecklistTemplateResponse,
    ChecklistTemplateUpdate,
)
from serwo.core.database import SessionDependency
from serwo.core.routing import CommittingRouter

router = CommittingRouter(tags=["checklists"], dependencies=ANY_ROLE)

TemplateId = Annotated[UUID, Path(alias="checklistTemplateId")]


@router.get("/checklist-templates")
def list_checklist_templates(session: SessionDependency) -> list[ChecklistTemplateResponse]:
    return service.list_checklist_templates(session)


@router.post("/checklist-templates", status_code=201, dependencies=OWNER_ROLE)
def create_checklist_template(
    session: SessionDependency, request: ChecklistTemplateCreate
) -> ChecklistTemplateResponse:
    template = service.create_checklist_template(session, request=request)
    return ChecklistTemplateResponse.model_validate(template)


@router.patch("/checklist-templates/{checklistTemplateId}", dependencies=OWNER_ROLE)
def update_checklist_template(
    session: SessionDependency, template_id: TemplateId, request: ChecklistTemplateUpdate
) -> ChecklistTemplateResponse:
    template = service.update_checklist_template(session, template_id=template_id, request=request)
    return ChecklistTemplateResponse.model_validate(template)


@router.delete(
    "/checklist-templates/{checklistTemplateId}", status_code=204, dependencies=OWNER_ROLE
)
def delete_checklist_template(session: SessionDependency, template_id: TemplateId) -> None:
    service.delete_checklist_template(session, template_id=template_id)
