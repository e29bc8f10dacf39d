from tests.support.api import read_json


def post_estimate(client, order, **fields):
    return client.post(f"/orders/{order['id']}/estimates", json=fields)


def create_estimate(client, order, **fields):
    return read_json(post_estimate(client, order, **fields))["estimate"]


def post_phone_answer(client, order, estimate, *, is_accepted):
    path = f"/orders/{order['id']}/estimates/{estimate['id']}/answer"
    return client.post(path, json={"isAccepted": is_accepted})


def get_status_url(client, order):
    return read_json(client.post(f"/orders/{order['id']}/status-link"))["url"]
