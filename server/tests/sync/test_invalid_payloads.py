"""The app retries a 5xx forever, so no payload may cause one."""

import json

import pytest

from serwo.sync.operations import ENDPOINTS_BY_TYPE, get_parameter_types
from tests.factories.customers import create_device
from tests.factories.orders import build_order_line
from tests.factories.sync import build_mutation, read_outcomes, sync_mutations
from tests.support.api import read_json

# A text field that cuts an emoji in half produces a lone surrogate.
LONE_SURROGATE = "\ud83d"
EDGE_VALUES = [
    None,
    -1,
    10**30,
    float("nan"),
    "",
    "a\x00b",
    LONE_SURROGATE,
    "ż" * 20_000,
    "9999999.999",
    "0001-01-01T00:00:00+14:00",
    "00000000-0000-0000-0000-000000000000",
    [{LONE_SURROGATE: None}],
]


@pytest.fixture
def valid_payloads(owner_client, order):
    customer_key, order_key = {"customerId": order["customerId"]}, {"orderId": order["id"]}
    line_key = {**order_key, "lineId": order["lines"][0]["id"]}
    device = create_device(owner_client, {"id": order["customerId"]})
    return {
        "create_customer": {"name": "Jan Lis"},
        "update_customer": customer_key,
        "create_device": {**customer_key, "kind": "Piec"},
        "update_device": {"deviceId": device["id"]},
        "create_note": {**customer_key, "text": "Uwaga"},
        "create_order": {**customer_key, "location": "workshop", "fault": "Nie grzeje"},
        "update_order": order_key,
        "change_order_status": {**order_key, "status": "in_progress"},
        "create_order_line": {**order_key, **build_order_line()},
        "update_order_line": line_key,
        "delete_order_line": line_key,
        "create_order_signature": {**order_key, "signerName": "Jan Lis"},
        "delete_order_photo": {**order_key, "photoId": order["id"]},
    }


def list_body_fields(mutation_type):
    request_model = get_parameter_types(ENDPOINTS_BY_TYPE[mutation_type]).get("request")
    return [field.alias for field in request_model.model_fields.values()] if request_model else []


def sync_payload(client, mutation_type, payload):
    """The client's own JSON encoder refuses NaN and lone surrogates."""
    content = json.dumps({"mutations": [{**build_mutation(mutation_type), "payload": payload}]})
    response = client.post("/sync", content=content, headers={"Content-Type": "application/json"})
    return read_outcomes(read_json(response))[0]


@pytest.mark.parametrize("mutation_type", ENDPOINTS_BY_TYPE)
def test_valid_payload_is_applied(owner_client, valid_payloads, mutation_type):
    mutation = build_mutation(mutation_type, **valid_payloads[mutation_type])

    assert read_outcomes(sync_mutations(owner_client, mutation)) == ["applied"]


@pytest.mark.parametrize("mutation_type", ENDPOINTS_BY_TYPE)
def test_edge_value_causes_no_server_error(owner_client, valid_payloads, mutation_type):
    payload = valid_payloads[mutation_type]

    failures = [
        (name, value)
        for name in sorted({*payload, *list_body_fields(mutation_type), LONE_SURROGATE})
        for value in EDGE_VALUES
        if sync_payload(owner_client, mutation_type, {**payload, name: value}) == "internal_error"
    ]

    assert failures == []
