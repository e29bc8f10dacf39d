"""What a technician's responses never hold."""

import pytest

from tests.access.policy import ALLOWED_PRINCIPALS
from tests.support.openapi import OPERATIONS, READ_OPERATION_IDS
from tests.support.sample_requests import send_sample_request

RESTRICTED_FIELDS = {
    "overdueTotal",
    "costNet",
    "unitCost",
    "stockValue",
    "totalValue",
    "monthlyNet",
    "commissionPct",
}
TECHNICIAN_OPERATION_IDS = [
    operation_id
    for operation_id, principals in ALLOWED_PRINCIPALS.items()
    if "technician" in principals
]
TECHNICIAN_READ_IDS = [name for name in TECHNICIAN_OPERATION_IDS if name in READ_OPERATION_IDS]


def find_restricted_fields(response, reader):
    """Return the restricted fields at any depth of `response`, except the reader's commission."""
    assert response.is_success, response.text
    field_names = set()

    def collect_field_names(item):
        if reader.user["id"] in (item.get("id"), item.get("technicianId")):
            item.pop("commissionPct", None)
        field_names.update(item)

    if response.content and response.headers["Content-Type"] == "application/json":
        response.json(object_hook=collect_field_names)
    return field_names & RESTRICTED_FIELDS


@pytest.mark.parametrize("operation_id", TECHNICIAN_OPERATION_IDS)
def test_technician_receives_no_restricted_field(select_records, operation_id):
    operation = OPERATIONS[operation_id]
    records = select_records(operation)
    technician = records.clients.technician

    response = send_sample_request(operation, records, technician)

    # Each settlement order is the technician's own, and has their rate.
    expected_fields = {"commissionPct"} if operation_id == "list_settlement_orders" else set()
    assert find_restricted_fields(response, technician) == expected_fields


def test_owner_receives_every_restricted_field_from_same_routes(shared_records):
    field_names = set()

    for operation_id in TECHNICIAN_READ_IDS:
        response = send_sample_request(OPERATIONS[operation_id], shared_records)
        field_names |= find_restricted_fields(response, shared_records.owner)

    assert field_names == RESTRICTED_FIELDS


@pytest.mark.parametrize("operation_id", TECHNICIAN_READ_IDS)
def test_technician_receives_no_financial_record(shared_records, operation_id):
    records = shared_records
    financial_records = [records.invoice, records.payment, records.reminder, records.invoice_email]
    identifiers = [records.invoice["number"], *(record["id"] for record in financial_records)]

    response = send_sample_request(OPERATIONS[operation_id], records, records.clients.technician)

    assert [identifier for identifier in identifiers if identifier in response.text] == []
