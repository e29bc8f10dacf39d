import pytest

from tests.factories.billing import bill_month, read_skip_codes, run_billing
from tests.factories.contracts import create_contract, update_contract
from tests.factories.counters import build_counter_price, create_reading
from tests.support.api import read_field_errors


def bill_totals(client, *months):
    return [bill_month(client, month)["totalNet"] for month in months]


def test_new_fee_leaves_past_months_by_default(client):
    update_contract(client, create_contract(client), monthlyNet="600.00", vatRate="8")

    assert bill_month(client, "2026-01")["totalGross"] == "615.00"


def test_each_month_takes_its_own_fee(client):
    contract = create_contract(client)
    update_contract(client, contract, monthlyNet="600.00", pricesFrom="2026-02-01")
    update_contract(client, contract, monthlyNet="700.00", pricesFrom="2026-03-01")

    assert bill_totals(client, "2026-01", "2026-02", "2026-03") == ["500.00", "600.00", "700.00"]


@pytest.mark.parametrize(("prices_from", "expected"), [("2026-02-01", "500.00"), (None, "700.00")])
def test_change_replaces_later_changes(client, prices_from, expected):
    contract = create_contract(client)
    update_contract(client, contract, monthlyNet="600.00", pricesFrom="2026-03-01")
    update_contract(client, contract, monthlyNet="700.00", pricesFrom=prices_from)

    assert bill_totals(client, "2026-01", "2026-02", "2026-03") == [expected, "700.00", "700.00"]


def test_prices_change_only_on_first_day_of_month(client, contract):
    response = client.patch(f"/contracts/{contract['id']}", json={"pricesFrom": "2026-02-10"})

    assert read_field_errors(response) == {"pricesFrom": "invalid"}


def test_each_month_takes_its_own_unit_price(client, device, contract):
    create_reading(client, device, 12_000, "2026-01-20")
    create_reading(client, device, 14_000, "2026-02-28")
    price = build_counter_price(device, unitNet="0.05")

    update_contract(client, contract, counterPrices=[price], pricesFrom="2026-02-01")

    assert bill_totals(client, "2026-02", "2026-01") == ["350.00", "335.00"]


def test_new_fee_keeps_counter_prices(client, contract):
    updated_contract = update_contract(client, contract, monthlyNet="600.00")

    assert updated_contract["counterPrices"] == contract["counterPrices"]


def test_removed_counter_is_billed_up_to_last_reading(client, device, contract):
    create_reading(client, device, 12_000, "2026-01-31")
    create_reading(client, device, 13_500, "2026-02-14")

    update_contract(client, contract, counterPrices=[], pricesFrom="2026-02-01")

    assert bill_totals(client, "2026-02", "2026-03") == ["335.00", "300.00"]


@pytest.mark.parametrize(("prices_from", "expected"), [("2026-01-01", "335.00"), (None, "300.00")])
def test_counter_removed_in_first_month_is_billed_unless_corrected(
    client, device, contract, prices_from, expected
):
    create_reading(client, device, 12_000, "2026-01-31")

    update_contract(client, contract, counterPrices=[], pricesFrom=prices_from)

    assert bill_totals(client, "2026-01") == [expected]


def test_fee_correction_keeps_usage_of_removed_counter(client, device, contract):
    create_reading(client, device, 12_000, "2026-01-31")
    update_contract(client, contract, counterPrices=[], pricesFrom="2026-02-01")

    update_contract(client, contract, monthlyNet="400.00", pricesFrom=None)

    assert bill_totals(client, "2026-01") == ["435.00"]


def test_added_counter_bills_no_earlier_usage(client, device):
    contract = create_contract(client, {"id": device["customerId"]})
    create_reading(client, device, 50_000, "2026-03-31")

    update_contract(
        client, contract, counterPrices=[build_counter_price(device)], pricesFrom="2026-03-01"
    )

    assert read_skip_codes(run_billing(client, "2026-03")) == ["missing_readings"]


def test_price_correction_bills_no_usage_from_before_counter_was_added(client, device):
    contract = create_contract(client, {"id": device["customerId"]})
    create_reading(client, device, 50_000, "2026-04-01")
    create_reading(client, device, 52_000, "2026-04-30")
    price = build_counter_price(device)
    update_contract(client, contract, counterPrices=[price], pricesFrom="2026-04-01")

    update_contract(client, contract, counterPrices=[price | {"unitNet": "0.04"}], pricesFrom=None)

    assert bill_totals(client, "2026-04") == ["540.00"]


def test_extension_adds_rest_of_billed_month_to_next_invoice(client):
    contract = create_contract(client, end="2026-02-14")
    bill_month(client, "2026-02")
    update_contract(client, contract, end=None)

    invoice = bill_month(client, "2026-03")

    assert [line["net"] for line in invoice["lines"]] == ["250.00", "500.00"]
    assert run_billing(client, "2026-02")["invoices"] == []


def test_extension_within_billed_month_bills_only_added_days(client):
    contract = create_contract(client, end="2026-02-14")
    bill_month(client, "2026-02")

    update_contract(client, contract, end="2026-02-21")

    assert bill_totals(client, "2026-02") == ["125.00"]


def test_unbilled_archived_contract_is_listed(client):
    update_contract(client, create_contract(client), isArchived=True)

    assert read_skip_codes(run_billing(client, "2026-01")) == ["archived"]


def test_draft_stays_listed_after_contract_leaves_its_month(client):
    contract = create_contract(client)
    bill_month(client, "2026-01")

    update_contract(client, contract, start="2026-02-01")

    assert read_skip_codes(run_billing(client, "2026-01")) == ["already_billed"]
