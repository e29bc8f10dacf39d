from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from serwo.checklists.models import ChecklistTemplate, ChecklistTemplateItem
from serwo.checklists.schemas import (
    ChecklistItemInput,
    ChecklistTemplateCreate,
    ChecklistTemplateResponse,
    ChecklistTemplateUpdate,
)
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    lock_record,
)
from serwo.core.tenancy import get_company_id

MAX_TEMPLATE_COUNT = 100


def list_checklist_templates(session: Session) -> list[ChecklistTemplateResponse]:
    templates = session.scalars(
        select(ChecklistTemplate)
        .options(selectinload(ChecklistTemplate.items))
        .order_by(ChecklistTemplate.device_kind)
    )
    return [ChecklistTemplateResponse.model_validate(template) for template in templates]


def list_template_items(session: Session, *, device_kind: str) -> list[ChecklistTemplateItem]:
    """Return the items of the template for `device_kind`, or none if it has no template."""
    for template in session.scalars(select(ChecklistTemplate)).all():
        if template.device_kind.lower() == device_kind.lower():
            return template.items
    return []


def reserve_device_kind(session: Session, *, device_kind: str, template_id: UUID) -> None:
    """Check, under a lock, that the company can have a template for `device_kind`."""
    acquire_transaction_lock(session, f"checklist-templates:{get_company_id(session)}")
    statement = select(ChecklistTemplate.device_kind).where(ChecklistTemplate.id != template_id)
    other_kinds = {kind.lower() for kind in session.scalars(statement)}
    if device_kind.lower() in other_kinds:
        raise InvalidFieldsError({"deviceKind": "already_exists"})
    if len(other_kinds) >= MAX_TEMPLATE_COUNT:
        raise ConflictError(
            "too_many_checklists", f"A company has at most {MAX_TEMPLATE_COUNT} checklists."
        )


def build_items(inputs: Sequence[ChecklistItemInput]) -> list[ChecklistTemplateItem]:
    return [
        ChecklistTemplateItem(**item.get_fields(), position=position)
        for position, item in enumerate(inputs, start=1)
    ]


def create_checklist_template(
    session: Session, *, request: ChecklistTemplateCreate
) -> ChecklistTemplate:
    if template := find_created_record(session, ChecklistTemplate, request):
        return template
    reserve_device_kind(session, device_kind=request.device_kind, template_id=request.id)
    fields = request.get_fields(exclude={"items"})
    return add_record(session, ChecklistTemplate(**fields, items=build_items(request.items)))


def update_checklist_template(
    session: Session, *, template_id: UUID, request: ChecklistTemplateUpdate
) -> ChecklistTemplate:
    template = lock_record(session, ChecklistTemplate, template_id)
    if request.device_kind:
        reserve_device_kind(session, device_kind=request.device_kind, template_id=template_id)
        template.device_kind = request.device_kind
    if request.items:
        template.items = build_items(request.items)
    return template


def delete_checklist_template(session: Session, *, template_id: UUID) -> None:
    session.delete(lock_record(session, ChecklistTemplate, template_id))
