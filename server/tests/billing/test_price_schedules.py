"""Each price of a contract keeps its own months when another one changes."""

from datetime import UTC, datetime

import pytest

from tests.factories.billing import bill_month
from tests.factories.contracts import update_contract
from tests.factories.counters import build_counter_price, create_reading
from tests.factories.customers import create_device


@pytest.fixture(autouse=True)
def readings(client, device):
    """February and June each use 1,000 units more than the fee includes."""
    for value, day in [(11_000, "01-31"), (13_000, "02-28"), (14_000, "05-31"), (16_000, "06-30")]:
        create_reading(client, device, value, f"2026-{day}")


@pytest.fixture
def june_fee(client, contract):
    update_contract(client, contract, monthlyNet="400.00", pricesFrom="2026-06-01")


@pytest.fixture
def april_price(client, device, contract):
    """The price of a second device, added from April. It has no readings."""
    price = build_counter_price(create_device(client, {"id": device["customerId"]}))
    prices = [build_counter_price(device), price]
    update_contract(client, contract, counterPrices=prices, pricesFrom="2026-04-01")
    return price


@pytest.fixture
def raised_price(device):
    return build_counter_price(device, unitNet="0.05")


def bill_line_amounts(client, month):
    return [line["net"] for line in bill_month(client, month)["lines"]]


@pytest.mark.parametrize("unchanged_fields", [{}, {"monthlyNet": "400", "vatRate": None}])
@pytest.mark.usefixtures("june_fee")
def test_counter_change_keeps_scheduled_fee(client, contract, raised_price, unchanged_fields):
    update_contract(
        client, contract, counterPrices=[raised_price], pricesFrom="2026-02-01", **unchanged_fields
    )

    assert bill_line_amounts(client, "2026-02") == ["300.00", "50.00"]
    assert bill_line_amounts(client, "2026-06") == ["400.00", "50.00"]


@pytest.mark.parametrize("prices_from", ["2026-02-01", None])
@pytest.mark.usefixtures("june_fee")
def test_rate_change_keeps_scheduled_fee(client, contract, prices_from):
    update_contract(client, contract, vatRate="8", pricesFrom=prices_from)

    assert bill_month(client, "2026-02")["totalGross"] == "361.80"
    assert bill_month(client, "2026-06")["totalGross"] == "469.80"


def test_fee_change_keeps_scheduled_counter_price(client, contract, raised_price):
    update_contract(client, contract, counterPrices=[raised_price], pricesFrom="2026-06-01")

    update_contract(client, contract, monthlyNet="400.00", pricesFrom="2026-02-01")

    assert bill_line_amounts(client, "2026-02") == ["400.00", "35.00"]
    assert bill_line_amounts(client, "2026-06") == ["400.00", "50.00"]


@pytest.mark.parametrize("prices_from", ["2026-02-01", None])
@pytest.mark.usefixtures("april_price")
def test_fee_change_keeps_start_of_later_counter(client, contract, prices_from):
    update_contract(client, contract, monthlyNet="400.00", pricesFrom=prices_from)

    assert bill_line_amounts(client, "2026-02") == ["400.00", "35.00"]


@pytest.mark.parametrize("request_count", [1, 2])
def test_counter_change_keeps_start_of_other_listed_counter(
    client, contract, raised_price, april_price, request_count
):
    for _ in range(request_count):
        update_contract(
            client, contract, counterPrices=[raised_price, april_price], pricesFrom="2026-02-01"
        )

    assert bill_line_amounts(client, "2026-02") == ["300.00", "50.00"]


@pytest.mark.usefixtures("june_fee")
def test_contract_shows_month_of_latest_change(client, contract, raised_price):
    updated_contract = update_contract(
        client, contract, counterPrices=[raised_price], pricesFrom="2026-02-01"
    )

    assert updated_contract["pricesFrom"] == "2026-06-01"


@pytest.mark.usefixtures("april_price", "june_fee")
def test_fee_with_earlier_month_moves_only_that_fee(client, contract):
    update_contract(client, contract, monthlyNet="400.00", pricesFrom="2026-02-01")

    assert bill_line_amounts(client, "2026-02") == ["400.00", "35.00"]


@pytest.mark.parametrize("request_count", [1, 2])
@pytest.mark.usefixtures("june_fee")
def test_earlier_month_alone_moves_all_later_prices(client, contract, raised_price, request_count):
    update_contract(client, contract, counterPrices=[raised_price], pricesFrom="2026-04-01")

    for _ in range(request_count):
        update_contract(client, contract, pricesFrom="2026-02-01")

    assert bill_line_amounts(client, "2026-02") == ["400.00", "50.00"]


def test_repeated_removal_keeps_start_of_other_counter(client, contract, april_price):
    removal = {"counterPrices": [april_price], "pricesFrom": None}
    update_contract(client, contract, **removal)

    assert update_contract(client, contract, **removal)["pricesFrom"] == "2026-04-01"


@pytest.mark.parametrize(
    ("current_month", "expected"), [(2, ["300.00", "35.00"]), (3, ["400.00", "50.00"])]
)
def test_later_month_postpones_change_unless_its_month_has_ended(
    client, contract, raised_price, time_machine, current_month, expected
):
    time_machine.move_to(datetime(2026, current_month, 28, 12, tzinfo=UTC))
    update_contract(
        client, contract, monthlyNet="400.00", counterPrices=[raised_price], pricesFrom="2026-02-01"
    )

    update_contract(client, contract, pricesFrom="2026-03-01")

    assert bill_line_amounts(client, "2026-02") == expected
