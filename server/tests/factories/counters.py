from tests.support.api import read_json


def post_reading(client, device, value, day=None, **fields):
    """With `day`, the reading is dated at 10:00 UTC on that day."""
    reading = {"value": value, "readAt": day and f"{day}T10:00:00Z", **fields}
    return client.post(f"/devices/{device['id']}/readings", json=reading)


def create_reading(client, device, value, day=None, **fields):
    return read_json(post_reading(client, device, value, day, **fields))


def get_device(client, device):
    return read_json(client.get(f"/devices/{device['id']}"))


def build_counter_price(device, **fields):
    return {"deviceId": device["id"], "includedUnits": 1000, "unitNet": "0.035", **fields}
