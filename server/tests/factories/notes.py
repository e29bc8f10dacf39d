from tests.support.api import read_json


def create_note(client, customer, **fields):
    note = {"customerId": customer["id"], "text": "Dzwonić po 15:00"}
    return read_json(client.post("/notes", json={**note, **fields}))
