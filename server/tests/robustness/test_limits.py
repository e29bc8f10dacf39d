"""The input limits in `docs/limits.md`. Each package tests its own file and rate limits."""

import pytest

from tests.factories.invoices import build_invoice_line
from tests.support.api import read_field_errors, read_json, record_queries
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import (
    build_sample_values,
    get_privileged_client,
    send_sample_request,
)

BOUND_KEYWORDS = {
    "string": {"maxLength", "enum", "format", "pattern"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
}
LIST_LIMITS = [
    ("create_order", "lines", 500),
    ("create_stock_document", "lines", 500),
    ("create_invoice", "lines", 500),
    ("create_correction", "lines", 500),
    ("create_contract", "deviceIds", 500),
    ("sync_mutations", "mutations", 200),
    ("send_reminders", "customerIds", 20_000),
    ("upsert_customers", "items", 500),
]
# The operation, the field, its last accepted value, its first refused value and the error code.
VALUE_LIMITS = [
    ("create_product", "sku", "ż" * 64, "ż" * 65, "too_long"),
    ("create_customer", "name", "ż" * 240, "ż" * 241, "too_long"),
    ("create_invoice", "notes", "ż" * 2000, "ż" * 2001, "too_long"),
    ("create_note", "text", "ż" * 10_000, "ż" * 10_001, "too_long"),
    ("list_orders", "q", "a " * 119 + "ab", "a " * 120 + "a", "too_long"),
    ("list_orders", "limit", 200, 201, "too_large"),
    ("create_contract", "monthlyNet", "9999999999.99", "10000000000", "too_large"),
    ("create_contract", "monthlyNet", "0.01", "0.001", "too_many_decimals"),
    ("create_product", "priceNet", "99999999.9999", "100000000", "too_large"),
    ("create_product", "minStock", "9999999.999", "10000000", "too_large"),
    ("create_order", "dueDate", "1900-01-01", "1899-12-31", "too_small"),
    ("create_order", "dueDate", "2199-12-31", "2200-01-01", "too_large"),
]


def test_every_input_has_upper_bound():
    unbounded_fields = [
        (operation.id, field.path)
        for operation in OPERATIONS.values()
        for field in operation.fields
        if (keywords := BOUND_KEYWORDS.get(field.schema["type"]))
        and keywords.isdisjoint(field.schema)
    ]

    assert unbounded_fields == []


@pytest.mark.parametrize(("operation_id", "name", "max_count"), LIST_LIMITS)
def test_long_list_is_refused_before_any_write(create_records, operation_id, name, max_count):
    operation, records = OPERATIONS[operation_id], create_records()
    client = get_privileged_client(operation, records)
    values = build_sample_values(operation, records)
    values[name] *= max_count + 1

    with record_queries() as statements:
        response = operation.send_request(client, values)

    assert read_field_errors(response) == {name: "too_long"}
    assert [statement for statement in statements if statement.startswith("INSERT")] == []


@pytest.mark.parametrize(
    ("operation_id", "name", "accepted_value", "refused_value", "expected_code"),
    VALUE_LIMITS,
    ids=[f"{limit[0]}-{limit[1]}-{limit[4]}" for limit in VALUE_LIMITS],
)
def test_limit_is_exact(
    create_records, operation_id, name, accepted_value, refused_value, expected_code
):
    operation, records = OPERATIONS[operation_id], create_records()

    accepted_response = send_sample_request(operation, records, **{name: accepted_value})
    refused_response = send_sample_request(operation, records, **{name: refused_value})

    assert accepted_response.is_success, accepted_response.text
    assert read_field_errors(refused_response) == {name: expected_code}


def test_largest_invoice_has_exact_total(create_records):
    lines = [build_invoice_line(qty="9999999", unitNet="99999999")] * 500

    response = send_sample_request(OPERATIONS["create_invoice"], create_records(), lines=lines)

    assert read_json(response)["totalNet"] == f"{9_999_999 * 99_999_999 * 500}.00"
