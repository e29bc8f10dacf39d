"""The contract ends on 31 January, which becomes known only after January was billed."""

import pytest

from tests.factories.billing import bill_month, read_skip_codes, run_billing
from tests.factories.contracts import update_contract
from tests.factories.counters import create_reading


@pytest.fixture(autouse=True)
def ended_contract(client, device, contract):
    """The invoice accounts for 600 of the 1,000 included units."""
    create_reading(client, device, 10_600, "2026-01-25")
    bill_month(client, "2026-01")
    return update_contract(client, contract, end="2026-01-31")


def test_run_asks_for_closing_reading(client):
    _billed, unread = run_billing(client, "2026-01")["skippedContracts"]

    assert [reading["kind"] for reading in unread["missingReadings"]] == ["closing"]


def test_usage_above_remaining_allowance_is_billed_without_fee(client, device):
    create_reading(client, device, 12_000, "2026-01-31")

    assert bill_month(client, "2026-01")["totalNet"] == "35.00"


def test_usage_within_remaining_allowance_is_not_billed(client, device):
    create_reading(client, device, 11_000, "2026-01-31")

    billing_run = run_billing(client, "2026-01")

    assert (billing_run["invoices"], read_skip_codes(billing_run)) == ([], ["already_billed"])


def test_late_usage_is_billed_once(client, device):
    create_reading(client, device, 12_000, "2026-01-31")
    bill_month(client, "2026-01")

    billing_run = run_billing(client, "2026-01")

    assert (billing_run["invoices"], read_skip_codes(billing_run)) == ([], ["already_billed"] * 2)


def test_second_late_reading_bills_only_its_difference(client, device):
    create_reading(client, device, 12_000, "2026-01-31")
    bill_month(client, "2026-01")
    create_reading(client, device, 12_200, "2026-01-31")

    assert bill_month(client, "2026-01")["totalNet"] == "7.00"
