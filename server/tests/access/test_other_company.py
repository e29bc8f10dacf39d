"""Each id in a path, filter or body is replaced in turn by the id of another company's record."""

from uuid import uuid4

import pytest
import time_machine

from serwo.core.clock import get_now
from tests.support.api import read_items, read_json
from tests.support.openapi import OPERATIONS, READ_OPERATION_IDS
from tests.support.sample_requests import (
    build_sample_values,
    get_parameter_value,
    get_privileged_client,
    send_sample_request,
)

ID_FIELDS = [
    (operation, field)
    for operation in OPERATIONS.values()
    for field in operation.fields
    if field.schema.get("format") == "uuid"
]


def build_transfer(records):
    fields = {"targetWarehouseId": records.van["id"], "supplierId": None}
    draft = records.create_stock_draft("MM", **fields)
    return {"type": "MM", "stockDocumentId": draft["id"], **fields}


def build_goods_issue(records):
    draft = records.create_stock_draft("WZ")
    return {"type": "WZ", "stockDocumentId": draft["id"], "supplierId": None}


# The changes that make a field applicable to the sample request.
VARIANT_BUILDERS = {
    ("create_stock_document", "targetWarehouseId"): build_transfer,
    ("update_stock_document", "targetWarehouseId"): build_transfer,
    ("create_stock_document", "customerId"): build_goods_issue,
    ("update_stock_document", "customerId"): build_goods_issue,
    ("create_order", "contractId"): lambda _: {"coverage": "contract"},
    ("update_order", "contractId"): lambda _: {"coverage": "contract"},
    ("create_message", "customerId"): lambda _: {"orderId": None},
    ("create_payment", "payableId"): lambda _: {"invoiceId": None},
}
# Fields for which an id that exists nowhere is not a 404 either.
UNKNOWN_ID_STATUSES = {
    # Deleting an absent record succeeds, so that a retry is safe.
    ("delete_order_line", "lineId"): 204,
    ("delete_order_photo", "photoId"): 204,
    # The confirmation of a product that is not on the document is ignored.
    ("post_stock_document", "confirmedLevels.0.productId"): 200,
    # Any estimate but the order's current one counts as superseded.
    ("answer_order_estimate", "estimateId"): 409,
    # These refusals name the list item.
    ("create_invoice", "lines.0.orderLineId"): 409,
    ("update_invoice", "lines.0.orderLineId"): 409,
    ("create_correction", "lines.0.correctsLineId"): 422,
    ("replace_correction", "lines.0.correctsLineId"): 422,
    ("upsert_devices", "items.0.customerId"): 422,
}
REUSED_ID_STATUSES = {
    ("create_order", "lines.0.id"): 422,
    # Each company has its own mutation ids.
    ("sync_mutations", "mutations.0.id"): 200,
}


def parametrize_id_fields(is_selected):
    cases = [
        pytest.param(operation, field, id=f"{operation.id}-{field.path}")
        for operation, field in ID_FIELDS
        if is_selected(operation, field)
    ]
    return pytest.mark.parametrize(("operation", "field"), cases)


def is_client_generated_id(_operation, field):
    return field.keys[-1] == "id"


def is_list_filter(operation, field):
    return field.location == "query" and operation.id.startswith("list_")


def is_reference(operation, field):
    return not is_client_generated_id(operation, field) and not is_list_filter(operation, field)


def build_values_with_field(operation, field, records):
    values = build_sample_values(operation, records)
    if build_variant := VARIANT_BUILDERS.get((operation.id, field.path)):
        values |= build_variant(records)
    if field.keys[0] not in values:
        values[field.path] = get_parameter_value(records, field.path)
    return values


def send_with_id(operation, field, records, record_id):
    if is_client_generated_id(operation, field):
        values = build_sample_values(operation, records)
    else:
        values = build_values_with_field(operation, field, records)
    field.set_value(values, record_id)
    return operation.send_request(get_privileged_client(operation, records), values)


@pytest.fixture(scope="module")
def foreign_records(create_records):
    return create_records().create_all()


@parametrize_id_fields(is_reference)
def test_foreign_id_is_treated_as_unknown(shared_records, foreign_records, operation, field):
    foreign_id = field.get_value(build_values_with_field(operation, field, foreign_records))
    foreign_records.clients.main_edition.pull_changes()

    response = send_with_id(operation, field, shared_records, foreign_id)

    expected_status = UNKNOWN_ID_STATUSES.get((operation.id, field.path), 404)
    assert response.status_code == expected_status, response.text
    assert foreign_records.clients.main_edition.pull_changes() == []


@parametrize_id_fields(is_list_filter)
def test_foreign_filter_matches_nothing(shared_records, foreign_records, operation, field):
    foreign_id = get_parameter_value(foreign_records, field.path)

    response = send_with_id(operation, field, shared_records, foreign_id)

    body = response.json()
    assert response.status_code == 404 or body == [] or body["items"] == []


@parametrize_id_fields(is_client_generated_id)
def test_create_does_not_return_foreign_record(create_records, operation, field):
    record_id = str(uuid4())
    read_json(send_with_id(operation, field, create_records(), record_id))

    response = send_with_id(operation, field, create_records(), record_id)

    expected_status = REUSED_ID_STATUSES.get((operation.id, field.path), 404)
    assert response.status_code == expected_status, response.text


def read_all_responses(records):
    """Leaves out what depends on the time of the request: PDFs, feed cursors and sync times."""
    contents = {}
    # Downloading a KSeF file changes the invoice's ksefSharedAt.
    for operation_id in sorted(set(READ_OPERATION_IDS) - {"get_ksef_file"}):
        response = send_sample_request(OPERATIONS[operation_id], records)
        if operation_id in {"list_changes", "list_api_keys"}:
            contents[operation_id] = read_items(response, "id")
        elif response.headers["Content-Type"] != "application/pdf":
            contents[operation_id] = response.content
    return contents


def test_records_of_other_company_change_no_response(create_records):
    records = create_records().create_all()
    # The client's first use creates an API key.
    records.clients.main_edition.pull_changes()
    # A printed report shows the time of its request.
    frozen_clock = time_machine.travel(get_now(), tick=False)
    with frozen_clock:
        expected_responses = read_all_responses(records)

    create_records().create_all()

    with frozen_clock:
        assert read_all_responses(records) == expected_responses
