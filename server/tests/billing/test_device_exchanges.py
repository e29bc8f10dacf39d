import pytest

from tests.factories.billing import bill_month, create_metered_contract
from tests.factories.contracts import update_contract
from tests.factories.counters import build_counter_price, create_reading
from tests.factories.customers import create_device


@pytest.fixture
def new_device(client, device):
    return create_device(client, {"id": device["customerId"]})


def exchange_device(client, contract, device, new_device, day):
    create_reading(client, device, 12_000, day)
    create_reading(client, new_device, 0, day)
    prices = [build_counter_price(new_device)]
    update_contract(client, contract, counterPrices=prices, pricesFrom=f"{day[:7]}-01")


def return_device(client, contract, device, substitute, day):
    create_reading(client, substitute, 600, day)
    prices = [build_counter_price(device)]
    update_contract(client, contract, counterPrices=prices, pricesFrom=f"{day[:7]}-01")


def bill_allowances(client, month):
    return [usage["allowance"] for usage in bill_month(client, month)["usages"]]


def test_exchanged_devices_share_included_units(client, contract, device, new_device):
    create_reading(client, device, 11_000, "2026-01-31")
    exchange_device(client, contract, device, new_device, "2026-02-14")
    create_reading(client, new_device, 900, "2026-02-28")

    assert bill_allowances(client, "2026-02") == [500, 500]


def test_exchange_in_first_month_shares_included_units(client, contract, device, new_device):
    exchange_device(client, contract, device, new_device, "2026-01-14")
    create_reading(client, new_device, 900, "2026-01-31")

    assert bill_allowances(client, "2026-01") == [452, 548]


def test_month_after_exchange_has_all_included_units(client, contract, device, new_device):
    exchange_device(client, contract, device, new_device, "2026-01-14")
    create_reading(client, new_device, 900, "2026-01-31")
    create_reading(client, new_device, 2_000, "2026-02-28")

    assert bill_allowances(client, "2026-02") == [1000]


def test_late_usage_keeps_included_units_of_exchange(client, contract, device, new_device):
    exchange_device(client, contract, device, new_device, "2026-01-14")
    create_reading(client, new_device, 500, "2026-01-28")
    bill_month(client, "2026-01")
    update_contract(client, contract, end="2026-01-31")
    create_reading(client, new_device, 900, "2026-01-31")

    assert bill_allowances(client, "2026-01") == [548 - 500]


def test_device_in_use_before_removal_keeps_included_units(client, device, new_device):
    prices = [build_counter_price(device), build_counter_price(new_device)]
    contract = create_metered_contract(client, device, counterPrices=prices)
    create_reading(client, new_device, 0, "2026-01-03")
    create_reading(client, device, 12_000, "2026-01-14")
    update_contract(client, contract, counterPrices=prices[1:], pricesFrom="2026-01-01")
    create_reading(client, new_device, 900, "2026-01-31")

    assert bill_allowances(client, "2026-01") == [452, 1000]


def test_price_change_of_other_device_is_not_exchange(client, device, new_device):
    prices = [build_counter_price(device), build_counter_price(new_device)]
    contract = create_metered_contract(client, device, counterPrices=prices)
    prices[0]["unitNet"] = "0.05"
    update_contract(client, contract, counterPrices=prices, pricesFrom="2026-02-01")
    create_reading(client, new_device, 0, "2026-01-31")
    create_reading(client, new_device, 900, "2026-02-28")
    create_reading(client, device, 12_000, "2026-02-28")

    assert bill_allowances(client, "2026-02") == [2000, 1032]


def test_substitute_shares_included_units_with_returned_device(
    client, contract, device, new_device
):
    create_reading(client, device, 11_000, "2026-01-31")
    exchange_device(client, contract, device, new_device, "2026-02-07")
    return_device(client, contract, device, new_device, "2026-02-14")
    create_reading(client, device, 12_500, "2026-02-28")

    usages = bill_month(client, "2026-02")["usages"]

    assert [(item["unitCount"], item["allowance"]) for item in usages] == [(1500, 750), (600, 250)]


@pytest.mark.parametrize(
    ("exchange_day", "return_day", "month_end", "expected"),
    [
        ("2026-01-10", "2026-01-20", "2026-01-31", [677, 323]),
        ("2026-01-31", "2026-02-14", "2026-02-28", [500, 500]),
        ("2026-01-28", "2026-02-14", "2026-02-28", [500, 97 + 500]),
    ],
    ids=["first_month", "from_month_start", "from_previous_month"],
)
def test_returned_device_has_no_included_units_on_days_of_substitute(
    client, contract, device, new_device, exchange_day, return_day, month_end, expected
):
    exchange_device(client, contract, device, new_device, exchange_day)
    return_device(client, contract, device, new_device, return_day)
    create_reading(client, device, 12_500, month_end)

    assert bill_allowances(client, month_end[:7]) == expected


def test_month_after_return_has_all_included_units(client, contract, device, new_device):
    exchange_device(client, contract, device, new_device, "2026-01-10")
    return_device(client, contract, device, new_device, "2026-01-20")
    create_reading(client, device, 12_500, "2026-01-31")
    create_reading(client, device, 14_000, "2026-02-28")

    assert bill_allowances(client, "2026-02") == [1000]


def test_second_substitution_keeps_days_of_first(client, contract, device, new_device):
    other_substitute = create_device(client, {"id": device["customerId"]})
    exchange_device(client, contract, device, new_device, "2026-01-05")
    return_device(client, contract, device, new_device, "2026-01-10")
    exchange_device(client, contract, device, other_substitute, "2026-01-15")
    return_device(client, contract, device, other_substitute, "2026-01-25")
    create_reading(client, device, 12_500, "2026-01-31")

    assert bill_allowances(client, "2026-01") == [516, 161, 323]


def test_former_device_in_use_before_removal_is_addition(client, contract, device, new_device):
    exchange_device(client, contract, device, new_device, "2026-01-14")
    create_reading(client, new_device, 500, "2026-03-31")
    create_reading(client, device, 12_000, "2026-04-03")
    return_device(client, contract, device, new_device, "2026-04-15")
    create_reading(client, device, 12_500, "2026-04-30")

    assert bill_allowances(client, "2026-04") == [1000, 500]
