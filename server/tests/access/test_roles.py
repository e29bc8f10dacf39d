import pytest

from serwo.sync.operations import ENDPOINTS_BY_TYPE
from tests.access.policy import ALLOWED_PRINCIPALS, ORDER_EDITS, PRINCIPALS, PUBLIC, STAFF
from tests.factories.sync import build_mutation, read_outcomes, sync_mutations
from tests.support.api import read_refusal
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import build_sample_values, send_sample_request

ALLOWED_CALLS = [
    (operation_id, principal)
    for operation_id, principals in ALLOWED_PRINCIPALS.items()
    for principal in sorted(principals)
]
REFUSED_CALLS = [
    (operation_id, principal)
    for operation_id, principals in ALLOWED_PRINCIPALS.items()
    if principals != PUBLIC
    for principal in sorted(PRINCIPALS - principals)
]
REFUSED_MUTATION_TYPES = [
    operation_id
    for operation_id in ENDPOINTS_BY_TYPE
    if operation_id in ORDER_EDITS.split() or (operation_id, "technician") in REFUSED_CALLS
]


def test_policy_lists_every_operation(anonymous_client):
    paths = anonymous_client.app.openapi()["paths"]

    operation_ids = {item["operationId"] for path in paths.values() for item in path.values()}

    assert operation_ids == set(ALLOWED_PRINCIPALS)


@pytest.mark.parametrize(("operation_id", "principal"), ALLOWED_CALLS)
def test_allowed_principal_succeeds(select_records, operation_id, principal):
    operation = OPERATIONS[operation_id]
    records = select_records(operation)

    response = send_sample_request(operation, records, getattr(records.clients, principal))

    assert response.is_success, response.text


@pytest.mark.parametrize(("operation_id", "principal"), REFUSED_CALLS)
def test_other_principal_is_refused(shared_records, operation_id, principal):
    client = getattr(shared_records.clients, principal)
    is_authenticated = principal in STAFF and ALLOWED_PRINCIPALS[operation_id] <= STAFF

    response = send_sample_request(OPERATIONS[operation_id], shared_records, client)

    assert response.status_code == (403 if is_authenticated else 401), response.text


@pytest.mark.parametrize("operation_id", [*ORDER_EDITS.split(), "list_settlement_orders"])
def test_technician_is_refused_on_order_of_colleague(shared_records, operation_id):
    client = shared_records.clients.other_technician

    response = send_sample_request(OPERATIONS[operation_id], shared_records, client)

    assert response.status_code == 403, response.text


@pytest.mark.parametrize("operation_id", REFUSED_MUTATION_TYPES)
def test_sync_refuses_mutation_like_its_route(shared_records, operation_id):
    operation, client = OPERATIONS[operation_id], shared_records.clients.other_technician
    values = build_sample_values(operation, shared_records)

    [outcome] = read_outcomes(sync_mutations(client, build_mutation(operation_id, **values)))

    assert read_refusal(operation.send_request(client, values)) == (403, outcome)
