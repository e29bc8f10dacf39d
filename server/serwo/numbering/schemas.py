from typing import Annotated

from pydantic import AfterValidator, Field

from serwo.core.fields import constrain_text
from serwo.core.schemas import OMITTED, ApiModel, RequestModel
from serwo.numbering.models import DocumentType
from serwo.numbering.patterns import validate_pattern


class NumberSeriesUpdate(RequestModel):
    pattern: Annotated[str, constrain_text(30), AfterValidator(validate_pattern)] = OMITTED
    next_number: Annotated[int, Field(ge=1, le=9_999_999)] = OMITTED


class NumberSeriesResponse(ApiModel):
    document_type: DocumentType
    pattern: str
    next_number: int = Field(description="The next value of {n} in the current year.")
    example: str = Field(description="The number that a document issued today gets.")
    is_used: bool = Field(description="Once true, nextNumber cannot be set.")


class NumberSeriesList(ApiModel):
    items: list[NumberSeriesResponse]
