from uuid import uuid4

import pytest

from tests.factories.orders import build_order_line, create_order, get_line_path, get_order
from tests.support.api import read_field_errors, read_json


def send_signature(client, order, **fields):
    return client.post(f"/orders/{order['id']}/signature", json={"signerName": "Jan Lis", **fields})


@pytest.fixture
def order(office_client):
    return create_order(office_client, lines=[build_order_line()])


@pytest.mark.parametrize("path", ["M10 20L30 40M50 60", None], ids=["drawn", "typed"])
def test_signature_is_stored_with_total(office_client, order, path):
    read_json(send_signature(office_client, order, path=path))

    signature = get_order(office_client, order)["signature"]

    assert (signature["signerName"], signature["path"]) == ("Jan Lis", path)
    assert (signature["totalGross"], signature["isOutdated"]) == ("246.00", False)


def test_path_accepts_only_coordinates(office_client, order):
    response = send_signature(office_client, order, path='M1 1"/><script>')

    assert read_field_errors(response) == {"path": "invalid"}


@pytest.mark.parametrize(("qty", "expected"), [("3", True), ("2", False)])
def test_signature_is_outdated_only_by_changed_line(office_client, order, qty, expected):
    read_json(send_signature(office_client, order))

    read_json(office_client.patch(get_line_path(order), json={"qty": qty}))

    assert get_order(office_client, order)["signature"]["isOutdated"] is expected


def test_signature_for_other_total_is_outdated(office_client, order):
    signature = read_json(send_signature(office_client, order, totalGross="123.00"))

    assert (signature["totalGross"], signature["isOutdated"]) == ("123.00", True)


def test_retry_of_earlier_signature_keeps_newest(office_client, order):
    earlier_id = str(uuid4())
    read_json(send_signature(office_client, order, id=earlier_id))
    newest = read_json(send_signature(office_client, order, signerName="Ewa Lis"))

    read_json(send_signature(office_client, order, id=earlier_id))

    assert get_order(office_client, order)["signature"] == newest
