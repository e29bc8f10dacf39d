"""A 5xx holds up the phone's queue and names no cause, so no payload may cause one."""

import json

import pytest

from serwo.sync.operations import ENDPOINTS_BY_TYPE, get_parameter_types
from tests.factories.sync import build_mutation, read_outcomes, sync_mutations
from tests.support.api import read_json
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import build_sample_values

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


def list_body_fields(mutation_type):
    request_model = get_parameter_types(ENDPOINTS_BY_TYPE[mutation_type]).get("request")
    return [field.alias for field in request_model.model_fields.values()] if request_model else []


def sync_payload(client, mutation_type, payload):
    """The client's own JSON encoder refuses NaN and lone surrogates."""
    content = json.dumps({"mutations": [{**build_mutation(mutation_type), "payload": payload}]})
    response = client.post("/sync", content=content, headers={"Content-Type": "application/json"})
    return read_outcomes(read_json(response))[0]


@pytest.mark.parametrize("mutation_type", ENDPOINTS_BY_TYPE)
def test_valid_payload_is_applied(create_records, mutation_type):
    records = create_records()
    payload = build_sample_values(OPERATIONS[mutation_type], records)
    mutation = build_mutation(mutation_type, **payload)

    assert read_outcomes(sync_mutations(records.owner, mutation)) == ["applied"]


@pytest.mark.parametrize("mutation_type", ENDPOINTS_BY_TYPE)
def test_edge_value_causes_no_server_error(create_records, mutation_type):
    records = create_records()
    payload = build_sample_values(OPERATIONS[mutation_type], records)

    failures = [
        (name, value)
        for name in sorted({*payload, *list_body_fields(mutation_type), LONE_SURROGATE})
        for value in EDGE_VALUES
        if sync_payload(records.owner, mutation_type, {**payload, name: value}) == "internal_error"
    ]

    assert failures == []
