from tests.factories.customers import create_customer
from tests.support.api import read_json


def post_contract(client, customer=None, **fields):
    customer = customer or create_customer(client)
    contract = {
        "customerId": customer["id"],
        "title": "Obsługa kopiarek",
        "start": "2026-01-01",
        "monthlyNet": "500.00",
    }
    return client.post("/contracts", json={**contract, **fields})


def create_contract(client, customer=None, **fields):
    return read_json(post_contract(client, customer, **fields))


def update_contract(client, contract, **fields):
    return read_json(client.patch(f"/contracts/{contract['id']}", json=fields))
