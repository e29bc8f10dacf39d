from tests.factories.contracts import create_contract
from tests.factories.counters import build_counter_price
from tests.support.api import read_json


def create_metered_contract(client, device, **fields):
    """By default 300.00 a month with 1,000 units included, then 0.035 each."""
    terms = {"monthlyNet": "300.00", "counterPrices": [build_counter_price(device)]}
    return create_contract(client, {"id": device["customerId"]}, **terms | fields)


def run_billing(client, month, **fields):
    return read_json(client.post("/billing-runs", json={"month": month, **fields}))


def bill_month(client, month, **fields):
    """Return the only invoice of a run."""
    [invoice] = run_billing(client, month, **fields)["invoices"]
    return invoice


def read_skip_codes(billing_run):
    return [contract["code"] for contract in billing_run["skippedContracts"]]
