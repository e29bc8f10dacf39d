from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

from serwo.checklists.schemas import (
    MAX_ITEM_COUNT,
    ChecklistItemInput,
    ChecklistItemResponse,
    check_unique_labels,
)
from serwo.core.fields import (
    BlankAsNone,
    CountInput,
    DecimalSchema,
    DecimalText,
    OptionalLongText,
    Quantity,
)
from serwo.core.schemas import RequestModel

# An order keeps its answers to items that were since renamed or removed.
MAX_ANSWER_COUNT = 3 * MAX_ITEM_COUNT

MeasurementInput = Annotated[
    Decimal, Field(gt=-(10**12), lt=10**12, decimal_places=3), DecimalText, DecimalSchema
]


class ChecklistAnswerInput(ChecklistItemInput):
    position: CountInput
    is_checked: bool = False
    number_value: Annotated[MeasurementInput | None, BlankAsNone] = None
    text_value: OptionalLongText = None


class OrderChecklistUpdate(RequestModel):
    """Each answer replaces the one with the same label. Other answers stay."""

    answers: Annotated[
        list[ChecklistAnswerInput],
        Field(min_length=1, max_length=MAX_ANSWER_COUNT),
        AfterValidator(check_unique_labels),
    ]


class ChecklistAnswerResponse(ChecklistItemResponse):
    is_checked: bool
    number_value: Quantity | None
    text_value: str | None
