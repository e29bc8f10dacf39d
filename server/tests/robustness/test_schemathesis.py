"""Generated requests, valid and invalid. SCHEMATHESIS_EXAMPLE_COUNT lengthens the run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import build_sample_values

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema(anonymous_client):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_asgi("/openapi.json", anonymous_client.app, config=config)


def substitute_record_ids(case, values):
    """Replace generated ids with those in `values`, so that a request gets past its 404."""
    for part in (case.path_parameters, case.query, case.body):
        if isinstance(part, dict):
            names = [name for name in part.keys() & values.keys() if name.endswith(("Id", "Ids"))]
            part.update({name: values[name] for name in names})


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_conforms_to_schema(api_schema, select_records, operation_id):
    operation = OPERATIONS[operation_id]
    records = select_records(operation)
    values = build_sample_values(operation, records)
    headers = records.owner.headers | records.clients.main_edition.headers
    build_strategy = api_schema[operation.path][operation.method].as_strategy

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=build_strategy(GenerationMode.POSITIVE) | build_strategy(GenerationMode.NEGATIVE))
    def check_case(case):
        substitute_record_ids(case, values)
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()
