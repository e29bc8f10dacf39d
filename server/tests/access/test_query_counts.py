import pytest

from tests.access.policy import ALLOWED_PRINCIPALS
from tests.support.api import record_queries
from tests.support.openapi import OPERATIONS, READ_OPERATION_IDS
from tests.support.sample_requests import build_sample_values

READ_CALLS = [
    (operation_id, principal)
    for operation_id, principals in ALLOWED_PRINCIPALS.items()
    if operation_id in READ_OPERATION_IDS
    for principal in sorted(principals - {"office"})
]


def count_queries(operation, records, principal):
    client, values = getattr(records.clients, principal), build_sample_values(operation, records)
    with record_queries() as statements:
        response = operation.send_request(client, values)
    assert response.is_success, response.text
    return len(statements)


@pytest.mark.parametrize(("operation_id", "principal"), READ_CALLS)
def test_query_count_is_independent_of_row_count(
    shared_records, large_records, operation_id, principal
):
    operation = OPERATIONS[operation_id]

    baseline_count = count_queries(operation, shared_records, principal)

    assert count_queries(operation, large_records, principal) <= baseline_count
