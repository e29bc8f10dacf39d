from uuid import uuid4

from serwo.core.clock import get_now
from tests.support.api import read_json


def build_mutation(mutation_type, *, occurred_at=None, **payload):
    return {
        "id": str(uuid4()),
        "type": mutation_type,
        "payload": payload,
        "occurredAt": (occurred_at or get_now()).isoformat(),
    }


def build_note_mutation(order, **fields):
    note = {"customerId": order["customerId"], "orderId": order["id"], "text": "Wymieniono wałek"}
    return build_mutation("create_note", **{**note, **fields})


def sync_mutations(client, *mutations):
    return read_json(client.post("/sync", json={"mutations": mutations}))


def read_outcomes(sync_response):
    """Return each mutation's refusal code, or its status if it has none."""
    return [
        result["error"]["code"] if result["error"] else result["status"]
        for result in sync_response["results"]
    ]
