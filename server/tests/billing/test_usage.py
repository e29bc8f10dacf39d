from datetime import UTC, datetime
from itertools import permutations

import pytest

from tests.factories.billing import bill_month, create_metered_contract, run_billing
from tests.factories.contracts import update_contract
from tests.factories.counters import build_counter_price, create_reading


def bill_usage(client, month):
    [usage] = bill_month(client, month)["usages"]
    return usage["unitCount"], usage["allowance"]


def list_missing_readings(client, month, **fields):
    [skipped] = run_billing(client, month, **fields)["skippedContracts"]
    return [(reading["kind"], reading["readingDate"]) for reading in skipped["missingReadings"]]


@pytest.mark.usefixtures("contract")
def test_usage_within_allowance_bills_only_fee(client, device):
    create_reading(client, device, 10_900, "2026-01-31")

    assert bill_month(client, "2026-01")["totalNet"] == "300.00"


def test_partial_month_counts_from_opening_reading(client, device):
    create_metered_contract(client, device, start="2026-02-15")
    create_reading(client, device, 20_000, "2026-02-13")
    create_reading(client, device, 20_700, "2026-02-28")

    assert bill_usage(client, "2026-02") == (700, 500)


@pytest.mark.usefixtures("contract")
def test_contract_without_reading_is_skipped(client, device):
    [skipped] = run_billing(client, "2026-01")["skippedContracts"]

    [missing] = skipped["missingReadings"]
    assert skipped["code"] == "missing_readings"
    assert (missing["deviceId"], missing["kind"]) == (device["id"], "monthly")


def test_usage_before_contract_is_not_billed(client, device):
    create_metered_contract(client, device, start="2026-03-01")
    create_reading(client, device, 50_000, "2026-03-31")

    assert list_missing_readings(client, "2026-03") == [("opening", "2026-03-01")]


def test_unread_counter_lacks_two_readings(client, device):
    create_metered_contract(client, device, start="2026-03-01")

    assert list_missing_readings(client, "2026-03") == [
        ("opening", "2026-03-01"),
        ("monthly", "2026-03-31"),
    ]


@pytest.mark.usefixtures("contract")
def test_reading_early_in_month_does_not_close_it(client, device):
    create_reading(client, device, 12_000, "2026-01-31")
    create_reading(client, device, 12_200, "2026-02-03")

    assert list_missing_readings(client, "2026-02") == [("monthly", "2026-02-28")]


@pytest.mark.usefixtures("contract")
def test_readings_on_same_day_of_each_month_are_billed(client, device):
    for value, day in [(11_000, "2026-01-10"), (13_000, "2026-02-10"), (16_000, "2026-03-10")]:
        create_reading(client, device, value, day)

    assert bill_usage(client, "2026-03") == (3000, 1000)


def test_last_month_always_needs_closing_reading(client, device):
    create_metered_contract(client, device, end="2026-01-31")
    create_reading(client, device, 12_000, "2026-01-25")

    missing_readings = list_missing_readings(client, "2026-01", allowMissingReadings=True)

    assert missing_readings == [("closing", "2026-01-31")]


def test_archived_contract_does_not_waive_closing_reading(client, device, contract, time_machine):
    time_machine.move_to(datetime(2026, 1, 10, tzinfo=UTC))
    update_contract(client, contract, isArchived=True)
    create_metered_contract(client, device, start="2026-02-01", end="2026-02-28")
    time_machine.move_to(datetime(2026, 3, 1, tzinfo=UTC))
    create_reading(client, device, 12_000, "2026-02-01")
    create_reading(client, device, 15_000, "2026-02-20")

    assert list_missing_readings(client, "2026-02") == [("closing", "2026-02-28")]


@pytest.mark.parametrize("months", list(permutations(["2026-01", "2026-02", "2026-03"])))
@pytest.mark.usefixtures("contract")
def test_months_can_be_billed_in_any_order(client, device, months):
    for value, day in [(12_000, "2026-01-31"), (15_000, "2026-02-28"), (19_000, "2026-03-31")]:
        create_reading(client, device, value, day)

    usages = {month: bill_usage(client, month) for month in months}

    assert usages == {"2026-01": (2000, 1000), "2026-02": (3000, 1000), "2026-03": (4000, 1000)}


@pytest.mark.usefixtures("contract")
def test_deleting_draft_frees_month_and_usage(client, device):
    create_reading(client, device, 12_000, "2026-01-31")
    create_reading(client, device, 15_000, "2026-02-28")
    draft = bill_month(client, "2026-01")
    bill_month(client, "2026-02")

    client.delete(f"/invoices/{draft['id']}")

    assert bill_usage(client, "2026-01") == (2000, 1000)


@pytest.mark.usefixtures("contract")
def test_deferred_usage_keeps_its_allowance(client, device):
    bill_month(client, "2026-01", allowMissingReadings=True)
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (5000, 2000)


def test_deferred_usage_keeps_allowance_of_its_own_month(client, device, contract):
    bill_month(client, "2026-01", allowMissingReadings=True)
    price = build_counter_price(device, includedUnits=200)
    update_contract(client, contract, counterPrices=[price], pricesFrom="2026-02-01")
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (5000, 1200)


def test_usage_is_deferred_from_month_without_invoice(client, device):
    create_metered_contract(client, device, monthlyNet="0")
    create_reading(client, device, 11_500, "2026-01-10")
    run_billing(client, "2026-01", allowMissingReadings=True)
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (5000, 2000)


def test_month_with_only_opening_reading_defers_its_allowance(client, device):
    create_metered_contract(client, device, start="2026-02-01", monthlyNet="0")
    create_reading(client, device, 20_000, "2026-02-15")
    create_reading(client, device, 23_000, "2026-03-31")

    assert bill_usage(client, "2026-03") == (3000, 1500)


@pytest.mark.usefixtures("contract")
def test_late_reading_is_billed_next_month(client, device):
    create_reading(client, device, 12_000, "2026-01-20")
    bill_month(client, "2026-01")
    create_reading(client, device, 12_500, "2026-01-30")
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (3000, 1000)


@pytest.mark.usefixtures("contract")
def test_backdated_reading_bills_no_unit_twice(client, device):
    create_reading(client, device, 15_000, "2026-02-28")
    bill_month(client, "2026-02")
    create_reading(client, device, 13_000, "2026-01-31")

    assert bill_month(client, "2026-01")["usages"] == []


@pytest.mark.usefixtures("contract")
def test_month_billed_after_its_usage_has_no_second_allowance(client, device):
    create_reading(client, device, 15_000, "2026-02-20")
    bill_month(client, "2026-02")
    for value, day in [(13_000, "2026-01-31"), (15_800, "2026-02-28"), (18_000, "2026-03-31")]:
        create_reading(client, device, value, day)

    bill_month(client, "2026-01")

    assert bill_usage(client, "2026-03") == (3000, 1000)


@pytest.mark.parametrize(("initial_value", "expected_count"), [(None, 2800), (500, 2300)])
@pytest.mark.usefixtures("contract")
def test_usage_spans_counter_replacement(client, device, initial_value, expected_count):
    create_reading(client, device, 12_000, "2026-01-15")
    create_reading(
        client, device, 800, "2026-01-31", isCounterReplaced=True, initialValue=initial_value
    )

    assert bill_usage(client, "2026-01") == (expected_count, 1000)


def test_renewal_continues_from_last_reading(client, device):
    create_metered_contract(client, device, end="2026-01-31")
    create_metered_contract(client, device, start="2026-02-01")
    create_reading(client, device, 12_000, "2026-01-20")
    create_reading(client, device, 15_000, "2026-02-28")
    bill_month(client, "2026-01")

    assert bill_usage(client, "2026-02") == (3000, 1000)


def test_renewal_keeps_deferred_allowance(client, device):
    create_metered_contract(client, device, end="2026-01-31")
    create_metered_contract(client, device, start="2026-02-01")
    bill_month(client, "2026-01", allowMissingReadings=True)
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (5000, 2000)


def test_run_with_renewal_bills_late_reading_once(client, device):
    create_metered_contract(client, device, end="2026-02-14")
    create_metered_contract(client, device, start="2026-02-15")
    create_reading(client, device, 12_000, "2026-01-20")
    bill_month(client, "2026-01")
    for value, day in [(12_500, "2026-01-30"), (14_000, "2026-02-14"), (15_000, "2026-02-28")]:
        create_reading(client, device, value, day)

    invoices = run_billing(client, "2026-02")["invoices"]

    assert [invoice["usages"][0]["unitCount"] for invoice in invoices] == [2000, 1000]


def test_deferred_days_keep_allowance_of_their_own_contract(client, device):
    create_metered_contract(client, device, end="2026-02-14")
    prices = [build_counter_price(device, includedUnits=3000)]
    create_metered_contract(client, device, start="2026-02-15", counterPrices=prices)
    create_reading(client, device, 12_000, "2026-01-31")
    create_reading(client, device, 17_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (5000, 500 + 1500)


@pytest.mark.parametrize("allow_missing_readings", [True, False])
def test_unread_days_of_renewal_defer_their_allowance(client, device, allow_missing_readings):
    create_metered_contract(client, device, end="2026-01-15")
    create_metered_contract(client, device, start="2026-01-16")
    create_reading(client, device, 12_000, "2026-01-15")
    run_billing(client, "2026-01", allowMissingReadings=allow_missing_readings)
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (3000, 1516)


def test_unread_days_of_extension_defer_their_allowance(client, device):
    contract = create_metered_contract(client, device, end="2026-01-15")
    create_reading(client, device, 12_000, "2026-01-15")
    bill_month(client, "2026-01")
    update_contract(client, contract, end=None)
    bill_month(client, "2026-01", allowMissingReadings=True)
    create_reading(client, device, 15_000, "2026-02-28")

    assert bill_usage(client, "2026-02") == (3000, 1516)


def test_extended_contract_drops_no_usage(client, device):
    contract = create_metered_contract(client, device, end="2026-01-15")
    for value, day in [(12_000, "2026-01-15"), (13_000, "2026-01-31"), (15_000, "2026-02-28")]:
        create_reading(client, device, value, day)
    bill_month(client, "2026-01")

    client.patch(f"/contracts/{contract['id']}", json={"end": None})

    assert bill_usage(client, "2026-02") == (3000, 1516)


def test_later_start_date_drops_no_usage(client, device, contract):
    create_reading(client, device, 12_000, "2026-01-20")
    create_reading(client, device, 15_000, "2026-02-28")
    bill_month(client, "2026-01")

    client.patch(f"/contracts/{contract['id']}", json={"start": "2026-02-01"})

    assert bill_usage(client, "2026-02") == (3000, 1000)
