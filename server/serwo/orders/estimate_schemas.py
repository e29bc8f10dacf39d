from datetime import datetime
from uuid import UUID

from serwo.core.fields import Money
from serwo.core.priced_lines import PricedLineResponse
from serwo.core.schemas import ApiModel, CreateRequest, RequestModel
from serwo.orders.models import AnswerChannel, EstimateStatus


class EstimateCreate(CreateRequest):
    pass


class EstimateAnswer(RequestModel):
    is_accepted: bool


class EstimateResponse(ApiModel):
    id: UUID
    revision: int
    status: EstimateStatus
    lines: list[PricedLineResponse]
    total_net: Money
    total_vat: Money
    total_gross: Money
    created_at: datetime
    answered_at: datetime | None
    answer_channel: AnswerChannel | None
    recorded_by_name: str | None
