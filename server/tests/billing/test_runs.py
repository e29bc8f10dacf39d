import pytest

from tests.factories.billing import bill_month, read_skip_codes, run_billing
from tests.factories.contracts import create_contract
from tests.factories.counters import create_reading
from tests.factories.customers import create_customer
from tests.factories.invoices import get_invoice
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    record_queries,
    run_concurrently,
)


def issue_drafts(client, month):
    return read_json(client.post("/billing-runs/issue", json={"month": month}))


def count_preview_queries(client):
    with record_queries() as statements:
        run_billing(client, "2026-01", dryRun=True)
    return len(statements)


@pytest.mark.usefixtures("contract")
def test_readings_to_issued_invoice(client, technician_client, device):
    create_reading(technician_client, device, 15_321, "2026-01-31")

    draft = bill_month(client, "2026-01")
    issue_drafts(client, "2026-01")

    invoice = get_invoice(client, draft)
    assert [(line["qty"], line["net"]) for line in invoice["lines"]] == [
        ("1", "300.00"),
        ("4321", "151.24"),
    ]
    assert (invoice["status"], invoice["totalNet"]) == ("issued", "451.24")
    assert invoice["saleDate"] == "2026-01-31"


def test_dry_run_previews_without_storing(client):
    create_contract(client)

    preview = bill_month(client, "2026-01", dryRun=True)

    assert read_items(client.get("/invoices"), "id") == []
    assert {**bill_month(client, "2026-01"), "id": None} == preview


@pytest.mark.parametrize(
    ("fields", "expected"), [({"start": "2026-02-15"}, "250.00"), ({"end": "2026-02-10"}, "178.57")]
)
def test_fee_is_prorated_by_days(client, fields, expected):
    create_contract(client, **fields)

    assert bill_month(client, "2026-02")["totalNet"] == expected


def test_contract_rate_replaces_default_rate(client):
    create_contract(client, vatRate="8")

    assert bill_month(client, "2026-01")["totalGross"] == "540.00"


def test_long_title_leaves_period_readable(client):
    create_contract(client, title="x" * 240)

    [line] = bill_month(client, "2026-01")["lines"]

    assert line["name"].endswith("(abonament 01.01.2026–31.01.2026)")


def test_run_omits_contract_outside_month(client):
    create_contract(client, end="2026-01-31")

    assert run_billing(client, "2026-02") == {"invoices": [], "skippedContracts": []}


@pytest.mark.parametrize(
    ("fee", "expected"), [("0", "nothing_to_bill"), ("100000000", "amount_too_large")]
)
def test_unbillable_fee_is_skipped(client, fee, expected):
    create_contract(client, monthlyNet=fee)

    assert read_skip_codes(run_billing(client, "2026-01")) == [expected]


def test_second_run_names_existing_invoice(client):
    create_contract(client)
    draft = bill_month(client, "2026-01")

    [skipped] = run_billing(client, "2026-01")["skippedContracts"]

    assert (skipped["code"], skipped["invoice"]["id"]) == ("already_billed", draft["id"])


def test_concurrent_runs_draft_one_invoice(client):
    create_contract(client)

    run_concurrently(lambda month: run_billing(client, month), ["2026-01"] * 4)

    assert len(read_items(client.get("/invoices"), "id")) == 1


@pytest.mark.parametrize(
    ("month", "expected"), [("2199-01", "future_month"), ("2026-13", "invalid")]
)
def test_invalid_month_is_refused(client, month, expected):
    assert read_field_errors(client.post("/billing-runs", json={"month": month})) == {
        "month": expected
    }


def test_refused_draft_does_not_stop_others(client):
    create_contract(client, create_customer(client, name="Apteka", address=None))
    create_contract(client)
    run_billing(client, "2026-01")

    result = issue_drafts(client, "2026-01")

    [refused], [issued] = result["refusedDrafts"], result["invoices"]
    assert (refused["customerName"], refused["error"]["code"]) == ("Apteka", "missing_invoice_data")
    assert get_invoice(client, issued)["number"].startswith("FV/1/")


@pytest.mark.usefixtures("contract")
def test_preview_query_count_does_not_grow(client):
    expected_count = count_preview_queries(client)
    create_contract(client)

    assert count_preview_queries(client) == expected_count


def test_run_omits_other_company(client, other_company_client):
    create_contract(client)

    assert run_billing(other_company_client, "2026-01")["invoices"] == []


def test_run_can_be_limited_to_one_contract(client):
    create_contract(client)
    contract = create_contract(client)

    assert bill_month(client, "2026-01", contractId=contract["id"])["contractId"] == contract["id"]


def test_contract_lists_only_its_invoices(client):
    create_contract(client)
    create_contract(client)
    draft, _ = run_billing(client, "2026-01")["invoices"]

    response = client.get(f"/contracts/{draft['contractId']}/invoices")

    assert read_items(response, "id") == [draft["id"]]
