from uuid import uuid4

import pytest

from tests.factories.contracts import create_contract
from tests.factories.customers import create_customer, create_device
from tests.factories.invoices import create_issued_order_invoice, create_order_invoice
from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    get_order,
    patch_order,
)
from tests.factories.reports import close_order, get_report
from tests.factories.stock import build_part_line, create_stocked_product
from tests.support.api import read_field_errors, read_items, read_json, read_refusal, record_queries


@pytest.fixture
def customer(demo_client):
    return create_customer(demo_client)


@pytest.fixture
def order(demo_client, customer):
    return create_order(demo_client, customer, lines=[build_order_line()])


def assign_contract(client, order, contract, **fields):
    return patch_order(client, order, coverage="contract", contractId=contract["id"], **fields)


def create_visit(client, contract, day):
    customer = {"id": contract["customerId"]}
    return create_order(
        client,
        customer,
        coverage="contract",
        contractId=contract["id"],
        scheduledAt=f"{day}T09:00:00Z",
    )


def test_contract_must_belong_to_customer(demo_client, order):
    response = assign_contract(demo_client, order, create_contract(demo_client))

    assert read_field_errors(response) == {"contractId": "contract_of_other_customer"}


def test_contract_must_exist(demo_client, order):
    assert assign_contract(demo_client, order, {"id": str(uuid4())}).status_code == 404


def test_contract_must_cover_device(demo_client, customer, order):
    covered_device, other_device = (create_device(demo_client, customer) for _ in range(2))
    contract = create_contract(demo_client, customer, deviceIds=[covered_device["id"]])

    response = assign_contract(demo_client, order, contract, deviceId=other_device["id"])

    assert read_field_errors(response) == {"contractId": "device_not_covered"}


def test_visit_cannot_move_beyond_contract(demo_client):
    visit = create_visit(demo_client, create_contract(demo_client, end="2026-06-30"), "2026-06-30")

    response = patch_order(demo_client, visit, scheduledAt="2026-06-30T22:00:00Z")

    assert read_field_errors(response) == {"contractId": "contract_not_active"}


def test_unscheduled_order_moves_to_renewed_contract(demo_client, customer, order, time_machine):
    ended_contract = create_contract(demo_client, customer, end="2026-06-30")
    renewed_contract = create_contract(demo_client, customer, start="2026-07-01")
    time_machine.move_to("2026-06-29T10:00:00Z")
    read_json(assign_contract(demo_client, order, ended_contract))
    time_machine.move_to("2026-07-02T10:00:00Z")

    response = assign_contract(demo_client, order, renewed_contract)

    assert read_json(response)["contractId"] == renewed_contract["id"]


def test_unscheduled_order_stays_under_ended_contract(demo_client, customer, order, time_machine):
    contract = create_contract(demo_client, customer, end="2026-06-30")
    device = create_device(demo_client, customer)
    time_machine.move_to("2026-06-29T10:00:00Z")
    read_json(assign_contract(demo_client, order, contract))
    time_machine.move_to("2026-07-02T10:00:00Z")

    response = assign_contract(demo_client, order, contract, deviceId=device["id"])

    assert read_json(response)["contractId"] == contract["id"]


def test_paid_coverage_clears_contract(demo_client):
    visit = create_visit(demo_client, create_contract(demo_client), "2026-06-30")

    assert read_json(patch_order(demo_client, visit, coverage="paid"))["contractId"] is None


@pytest.mark.parametrize(("visit_period", "expected"), [("month", [2, 1, 1]), ("year", [1, 2, 1])])
def test_visits_are_numbered_within_period(demo_client, visit_period, expected):
    contract = create_contract(demo_client, start="2025-03-15", visitPeriod=visit_period)
    visits = [
        create_visit(demo_client, contract, day)
        for day in ("2026-03-15", "2026-03-14", "2025-04-01")
    ]

    visit_numbers = [
        get_order(demo_client, visit)["contractVisit"]["visitNumber"] for visit in visits
    ]

    assert visit_numbers == expected


def test_cancelled_order_is_no_visit(demo_client):
    contract = create_contract(demo_client)
    change_order_status(demo_client, create_visit(demo_client, contract, "2026-03-01"), "cancelled")

    assert create_visit(demo_client, contract, "2026-03-02")["contractVisit"]["visitNumber"] == 1


@pytest.mark.parametrize("fields", [{"type": "invoice"}, {"type": "advance", "advanceGross": "10"}])
def test_covered_order_cannot_be_invoiced(demo_client, order, fields):
    read_json(patch_order(demo_client, order, coverage="warranty"))

    response = demo_client.post("/invoices", json={"orderId": order["id"], **fields})

    assert read_refusal(response) == (409, "order_is_covered")


def test_earlier_draft_of_covered_order_cannot_be_issued(demo_client, order):
    draft = create_order_invoice(demo_client, order)
    read_json(patch_order(demo_client, order, coverage="warranty"))

    assert read_refusal(demo_client.post(f"/invoices/{draft['id']}/issue")) == (
        409,
        "order_is_covered",
    )


def test_invoiced_order_stays_paid(demo_client, order):
    create_issued_order_invoice(demo_client, order)

    assert read_refusal(patch_order(demo_client, order, coverage="warranty")) == (
        409,
        "order_already_invoiced",
    )


def test_covered_parts_count_as_cost(demo_client):
    lines = [build_part_line(create_stocked_product(demo_client, 3), 1)]
    close_order(demo_client, create_order(demo_client, coverage="warranty", lines=lines))

    assert get_report(demo_client, "costs")["totals"]["partsCost"] == "20.00"


def test_covered_order_is_not_listed_as_uninvoiced(demo_client):
    order = create_order(demo_client, coverage="warranty", lines=[build_order_line()])
    close_order(demo_client, order)

    assert read_items(demo_client.get("/orders?isUninvoiced=true"), "id") == []


def test_only_office_corrects_coverage_after_handover(office_client, technician_client):
    order = create_order(technician_client, coverage="warranty", lines=[build_order_line()])
    close_order(technician_client, order)

    assert read_refusal(patch_order(technician_client, order, coverage="paid")) == (
        409,
        "order_closed",
    )
    assert read_json(patch_order(office_client, order, coverage="paid"))["coverage"] == "paid"


def test_plain_order_reads_no_optional_table(demo_client, customer):
    with record_queries() as statements:
        create_order(demo_client, customer)

    table_names = ("contracts", "order_estimates", "order_checklist_answers", "status_links")
    assert [name for name in table_names if name in " ".join(statements)] == []
