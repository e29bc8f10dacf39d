from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from serwo.checklists.models import ChecklistItemType
from serwo.core.fields import Code, Name, OptionalCode, create_field_error
from serwo.core.schemas import OMITTED, ApiModel, CreateRequest, RequestModel

MAX_ITEM_COUNT = 100


class ChecklistItemInput(RequestModel):
    label: Name
    type: ChecklistItemType
    unit: OptionalCode = None


ItemInput = TypeVar("ItemInput", bound=ChecklistItemInput)


def check_unique_labels(items: list[ItemInput]) -> list[ItemInput]:
    if len({item.label for item in items}) < len(items):
        raise create_field_error("duplicate_label")
    return items


ChecklistItemInputs = Annotated[
    list[ChecklistItemInput],
    Field(min_length=1, max_length=MAX_ITEM_COUNT),
    AfterValidator(check_unique_labels),
]


class ChecklistTemplateCreate(CreateRequest):
    device_kind: Code
    items: ChecklistItemInputs


class ChecklistTemplateUpdate(RequestModel):
    device_kind: Code = OMITTED
    items: ChecklistItemInputs = OMITTED


class ChecklistItemResponse(ApiModel):
    position: int
    label: str
    type: ChecklistItemType
    unit: str | None


class ChecklistTemplateResponse(ApiModel):
    id: UUID
    device_kind: str = Field(description="Matches a device's kind, ignoring case.")
    items: list[ChecklistItemResponse]
