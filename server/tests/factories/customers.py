from tests.support.api import read_json


def create_customer(client, **fields):
    customer = {
        "name": "Piekarnia Kłos",
        "address": "ul. Zielona 5",
        "postalCode": "90-601",
        "city": "Łódź",
    }
    return read_json(client.post("/customers", json={**customer, **fields}))


def create_device(client, customer, **fields):
    device = {"customerId": customer["id"], "kind": "Kopiarka"}
    return read_json(client.post("/devices", json={**device, **fields}))
