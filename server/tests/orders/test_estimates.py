from uuid import uuid4

import pytest

from tests.factories.estimates import create_estimate, post_estimate, post_phone_answer
from tests.factories.orders import add_order_line, build_order_line, create_order, get_order
from tests.factories.reports import get_report
from tests.factories.stock import build_part_line, create_stocked_product, get_stock_qty
from tests.factories.sync import build_mutation, sync_mutations
from tests.support.api import read_json, read_refusal


@pytest.fixture
def order(owner_client):
    return create_order(owner_client, lines=[build_order_line()])


@pytest.fixture
def estimate(owner_client, order):
    return create_estimate(owner_client, order, id=str(uuid4()))


def test_line_change_leaves_snapshot_unchanged(owner_client, order, estimate):
    add_order_line(owner_client, order)

    assert get_order(owner_client, order)["estimate"] == estimate


def test_repeated_create_returns_first_estimate(owner_client, order, estimate):
    assert create_estimate(owner_client, order, id=estimate["id"]) == estimate


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "order_has_no_lines"), ({"coverage": "warranty"}, "order_is_covered")],
)
def test_estimate_requires_chargeable_lines(owner_client, fields, expected_code):
    response = post_estimate(owner_client, create_order(owner_client, **fields))

    assert read_refusal(response) == (409, expected_code)


def test_phone_answer_names_its_recorder(owner_client, order, estimate):
    answered = read_json(post_phone_answer(owner_client, order, estimate, is_accepted=True))[
        "estimate"
    ]

    assert (answered["status"], answered["answerChannel"], answered["recordedByName"]) == (
        "accepted",
        "phone",
        "Anna Nowak",
    )


def test_answer_is_final(owner_client, order, estimate):
    read_json(post_phone_answer(owner_client, order, estimate, is_accepted=False))

    response = post_phone_answer(owner_client, order, estimate, is_accepted=True)

    assert read_refusal(response) == (409, "estimate_already_answered")


def test_unassigned_technician_cannot_answer(technician_client, order, estimate):
    response = post_phone_answer(technician_client, order, estimate, is_accepted=True)

    assert read_refusal(response) == (403, "order_not_assigned")


@pytest.mark.usefixtures("estimate")
def test_return_unrepaired_requires_declined_estimate(owner_client, order):
    response = owner_client.post(f"/orders/{order['id']}/return-unrepaired")

    assert read_refusal(response) == (409, "estimate_not_declined")


def test_return_unrepaired_moves_no_stock_or_commission(owner_client, technician_client):
    product = create_stocked_product(owner_client, 3)
    order = create_order(technician_client, lines=[build_order_line(), build_part_line(product, 1)])
    estimate_id = create_estimate(technician_client, order)["id"]

    response = sync_mutations(
        technician_client,
        build_mutation(
            "answer_order_estimate", orderId=order["id"], estimateId=estimate_id, isAccepted=False
        ),
        build_mutation("return_order_unrepaired", orderId=order["id"]),
    )

    [order] = response["records"]["orders"]
    assert (order["status"], order["isReturnedUnrepaired"]) == ("cancelled", True)
    assert get_stock_qty(owner_client, product) == "3"
    assert get_report(owner_client, "technician-settlement")["rows"] == []
