from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from serwo.contracts.schemas import ContractResponse
from serwo.core.error_handlers import Refusal
from serwo.core.fields import Code, InstantInput
from serwo.core.schemas import ApiModel, RequestModel
from serwo.customers.schemas import CustomerResponse
from serwo.devices.schemas import DeviceResponse
from serwo.notes.schemas import NoteResponse
from serwo.orders.schemas import OrderResponse, OrderSummary

MAX_BATCH_SIZE = 200


class Mutation(RequestModel):
    id: UUID
    type: Code = Field(description="The operationId of the matching route.")
    payload: dict[str, Any] = Field(description="That route's body plus its path ids.")
    occurred_at: InstantInput


class SyncRequest(RequestModel):
    mutations: list[Mutation] = Field(max_length=MAX_BATCH_SIZE)
    sent_at: InstantInput | None = Field(
        default=None, description="The client's clock now. Its error is removed from `occurredAt`."
    )


class MutationStatus(StrEnum):
    APPLIED = "applied"
    REJECTED = "rejected"
    BLOCKED = "blocked"


class MutationResult(ApiModel):
    id: UUID
    status: MutationStatus
    error: Refusal | None = None


class RecordSet(ApiModel):
    orders: list[OrderResponse]
    customers: list[CustomerResponse]
    devices: list[DeviceResponse]
    notes: list[NoteResponse]


class SyncResponse(ApiModel):
    results: list[MutationResult]
    records: RecordSet = Field(description="The current state of the records in the mutations.")


class WorkingSet(RecordSet):
    history_orders: list[OrderSummary]
    contracts: list[ContractResponse] = Field(
        default_factory=list, description="The active contracts of `customers`, without fees."
    )
