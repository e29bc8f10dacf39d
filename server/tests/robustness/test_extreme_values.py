"""Each input of a valid request is replaced in turn by the extreme values of its type."""

import base64
import json

import pytest

from serwo.core.fields import DecimalSchema
from serwo.core.pagination import encode_cursor
from tests.factories.sync import build_mutation, read_outcomes
from tests.support.api import read_field_errors, read_json
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import (
    build_sample_values,
    get_privileged_client,
    send_sample_request,
)

INVALID_VALUES = {
    "text": ["a\x00b"],
    "password": ["ż" * 257],
    "decimal": ["NaN", "-Infinity", "1e400", "9" * 20],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    "integer": [-1, 2**63],
}
BOUNDARY_VALUES = {
    "text": ["\x01\x0b\ufffe<&>{0}%_\\'\"\r\n\U0001f527"],
    "password": ["\x00" * 8, "\U0001f527" * 256],
    "decimal": ["0", "9999999.999", "9999999999.99"],
    "date": ["1900-01-01", "2199-12-31"],
    "date-time": ["1900-01-01T00:00:00Z", "2199-12-31T23:59:59Z"],
    "integer": [0, 2_000_000_000],
}
MALFORMED_CURSORS = ["!x", "żółć", "\x00a", encode_cursor([]), encode_cursor([None] * 9), "e30="]
CURSOR_VALUES = [None, "\x00", "NaN", 10**30, "1e999999", "9999-12-31T23:59:59-23:59", {}]
MALFORMED_BODIES = {
    "truncated": b'{"name": "A',
    "not UTF-8": b'{"name": "\xff"}',
    "surrogate value": b'{"name": "\\ud800"}',
    "surrogate key": b'{"name": "A", "\\ud800": 1}',
    "NUL key": b'{"name": "A", "\\u0000": 1}',
    "non-finite number": b'{"name": NaN}',
    "long integer": b'{"name": ' + b"9" * 5000 + b"}",
    "deep nesting": b'{"name": ' + b"[" * 100_000 + b"]" * 100_000 + b"}",
}
PAGED_OPERATION_IDS = [
    operation.id
    for operation in OPERATIONS.values()
    if any(field.path == "cursor" for field in operation.fields)
]


def get_value_type(field):
    schema = field.schema
    if field.path.lower().endswith("password"):
        return "password"
    if schema.get("pattern") == DecimalSchema.json_schema["pattern"]:
        return "decimal"
    if schema["type"] == "string" and "enum" not in schema:
        return schema.get("format", "text")
    return schema["type"]


def select_fields(operation):
    return [field for field in operation.fields if get_value_type(field) in INVALID_VALUES]


def send_substitutions(operation, records, values_by_type):
    """Yield the field path, the value and the response of each substitution."""
    client = get_privileged_client(operation, records)
    for field in select_fields(operation):
        for value in values_by_type[get_value_type(field)]:
            values = build_sample_values(operation, records)
            field.set_value(values, value)
            yield field.path, value, operation.send_request(client, values)


OPERATION_IDS = [operation.id for operation in OPERATIONS.values() if select_fields(operation)]


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_invalid_value_is_refused_with_its_field_path(shared_records, operation_id):
    results = send_substitutions(OPERATIONS[operation_id], shared_records, INVALID_VALUES)

    unreported_values = [
        (path, value, response.status_code)
        for path, value, response in results
        if response.status_code != 422 or path not in read_field_errors(response)
    ]

    assert unreported_values == []


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_boundary_value_causes_no_server_error(select_records, operation_id):
    operation = OPERATIONS[operation_id]

    results = send_substitutions(operation, select_records(operation), BOUNDARY_VALUES)

    assert [(path, value) for path, value, response in results if response.is_server_error] == []


@pytest.mark.parametrize("operation_id", PAGED_OPERATION_IDS)
def test_malformed_cursor_is_refused(shared_records, operation_id):
    for cursor in MALFORMED_CURSORS:
        response = send_sample_request(OPERATIONS[operation_id], shared_records, cursor=cursor)

        assert read_field_errors(response) == {"cursor": "invalid"}


@pytest.mark.parametrize("operation_id", PAGED_OPERATION_IDS)
def test_cursor_with_replaced_value_causes_no_server_error(large_records, operation_id):
    operation = OPERATIONS[operation_id]
    cursor = read_json(send_sample_request(operation, large_records, limit=1))["nextCursor"]
    content = json.loads(base64.urlsafe_b64decode(cursor))

    for key in content if isinstance(content, dict) else range(len(content)):
        for value in CURSOR_VALUES:
            changed_content = content.copy()
            changed_content[key] = value
            cursor = base64.urlsafe_b64encode(json.dumps(changed_content).encode()).decode()
            response = send_sample_request(operation, large_records, cursor=cursor, limit=1)

            assert not response.is_server_error, changed_content


def post_json_bytes(client, path, content):
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_refused(owner_client, body):
    response = post_json_bytes(owner_client, "/customers", body)

    assert response.json()["code"] in {"bad_request", "validation_failed"}


@pytest.mark.parametrize("payload", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_sync_payload_is_refused(owner_client, payload):
    body = json.dumps({"mutations": [build_mutation("create_customer")]}).encode()

    response = post_json_bytes(owner_client, "/sync", body.replace(b"{}", payload))

    assert response.is_client_error or read_outcomes(response.json()) == ["validation_failed"]
