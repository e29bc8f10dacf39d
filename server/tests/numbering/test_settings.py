from datetime import UTC, datetime

import pytest

from serwo.numbering.patterns import can_patterns_collide
from tests.factories.invoices import create_issued_invoice
from tests.support.api import read_field_errors, read_json, read_refusal, run_concurrently


def patch_series(client, document_type, **fields):
    return client.patch(f"/number-series/{document_type}", json=fields)


def test_next_document_gets_example_number(demo_client, time_machine):
    time_machine.move_to(datetime(2030, 3, 5, tzinfo=UTC))
    read_json(patch_series(demo_client, "invoice", nextNumber=7))
    read_json(patch_series(demo_client, "invoice", pattern="F {n}/{mm}/{yyyy}", nextNumber=413))

    items = read_json(demo_client.get("/number-series"))["items"]

    examples = {item["documentType"]: item["example"] for item in items}
    assert (examples["invoice"], examples["order"]) == ("F 413/03/2030", "ZS/1/2030")
    assert create_issued_invoice(demo_client)["number"] == "F 413/03/2030"


@pytest.mark.parametrize(
    ("pattern", "expected_code"),
    [
        ("FV/{yyyy}", "pattern_lacks_number"),
        ("FV/{n}/{mm}", "pattern_lacks_year"),
        ("FV/{n}/{dd}/{yyyy}", "invalid_pattern"),
        ("FV\n{n}/{yyyy}", "invalid_pattern"),
    ],
)
def test_invalid_pattern_is_refused(owner_client, pattern, expected_code):
    response = patch_series(owner_client, "invoice", pattern=pattern)

    assert read_field_errors(response) == {"pattern": expected_code}


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("FV/{n}/{yyyy}", "fv/{n}/{yyyy}", True),
        ("FV/{n}/{yyyy}", "FV/1{n}/{yyyy}", True),
        ("FV/{n}/{yyyy}", "FV/{n}{mm}/{yyyy}", True),
        ("FV/{n}/{mm}/{yyyy}", "FV/{mm}/{n}/{yyyy}", True),
        ("FV/{n}/{mm}/{yyyy}", "FV/{n}/12/{yyyy}", True),
        ("FV/{n}/{yyyy}", "FV/{n}/{mm}/{yyyy}", False),
        ("FV/{n}/{yyyy}", "FV/{n}/{yyyy}/K", False),
        ("F1/{n}/{yyyy}", "F2/{n}/{yyyy}", False),
    ],
)
def test_can_patterns_collide(first, second, expected):
    assert can_patterns_collide(first, second) is expected


def test_pattern_of_other_series_is_refused(owner_client):
    response = patch_series(owner_client, "advance", pattern="FV/{n}/{yyyy}")

    assert read_refusal(response) == (409, "pattern_conflict")
    assert response.json()["details"] == {"documentType": "invoice", "pattern": "FV/{n}/{yyyy}"}


@pytest.mark.parametrize(
    ("document_type", "pattern"), [("advance", "FV/{n}/{yyyy}"), ("invoice", "FV/1{n}/{yyyy}")]
)
def test_replaced_pattern_stays_reserved(demo_client, document_type, pattern):
    create_issued_invoice(demo_client)
    read_json(patch_series(demo_client, "invoice", pattern="F/{n}/{yyyy}"))

    response = patch_series(demo_client, document_type, pattern=pattern)

    assert read_refusal(response) == (409, "pattern_conflict")


def test_counter_continues_across_pattern_changes(demo_client):
    numbers = []

    for pattern in ("FV/{n}/{yyyy}", "F/{n}/{yyyy}", "FV/{n}/{yyyy}"):
        read_json(patch_series(demo_client, "invoice", pattern=pattern))
        numbers.append(create_issued_invoice(demo_client, issueDate="2026-03-10")["number"])

    assert numbers == ["FV/1/2026", "F/2/2026", "FV/3/2026"]


def test_concurrent_changes_cannot_share_pattern(owner_client):
    responses = run_concurrently(
        lambda document_type: patch_series(owner_client, document_type, pattern="F/{n}/{yyyy}"),
        ["invoice", "advance"],
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_next_number_is_fixed_after_first_use(demo_client):
    create_issued_invoice(demo_client)

    response = patch_series(demo_client, "invoice", nextNumber=1)

    assert read_refusal(response) == (409, "series_already_used")


def test_office_cannot_change_numbering(office_client):
    assert read_refusal(patch_series(office_client, "invoice", nextNumber=5)) == (403, "forbidden")
