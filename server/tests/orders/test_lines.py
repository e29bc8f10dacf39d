from uuid import uuid4

import pytest

from serwo.core.priced_lines import MAX_LINE_COUNT
from tests.factories.orders import (
    add_order_line,
    build_order_line,
    change_order_status,
    create_order,
    get_line_path,
    get_order,
)
from tests.factories.stock import build_part_line, create_product, create_stocked_product
from tests.support.api import (
    read_field_errors,
    read_json,
    read_refusal,
    record_queries,
    run_concurrently,
)


def send_line(client, order, **fields):
    return client.post(f"/orders/{order['id']}/lines", json=build_order_line(**fields))


def get_totals(client, order):
    order = get_order(client, order)
    return order["totalNet"], order["totalVat"], order["totalGross"]


@pytest.fixture
def order(office_client):
    return create_order(office_client, lines=[build_order_line()])


def test_totals_sum_rounded_lines(office_client, order):
    for _ in range(2):
        add_order_line(office_client, order, qty="1", unitNet="0,50")

    assert get_totals(office_client, order) == ("201.00", "46.24", "247.24")


def test_gross_price_mode_derives_net(office_client):
    lines = [build_order_line(qty="1", unitGross="95.00")]

    order = create_order(office_client, priceMode="gross", lines=lines)

    assert get_totals(office_client, order) == ("77.24", "17.76", "95.00")


def test_update_recalculates_line(office_client, order):
    read_json(office_client.patch(get_line_path(order), json={"qty": "1", "vatRate": "8"}))

    assert get_totals(office_client, order) == ("100.00", "8.00", "108.00")


def test_repeated_create_stores_one_line(office_client, order):
    line_id = str(uuid4())

    run_concurrently(lambda _: add_order_line(office_client, order, id=line_id), range(4))

    assert [line["id"] for line in get_order(office_client, order)["lines"][1:]] == [line_id]


def test_create_refuses_line_id_of_other_order(office_client, order):
    response = send_line(office_client, create_order(office_client), id=order["lines"][0]["id"])

    assert read_field_errors(response) == {"id": "already_exists"}


def test_repeated_delete_succeeds(office_client, order):
    responses = [office_client.delete(get_line_path(order)) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_order(office_client, order)["lines"] == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"qty": "0"}, {"qty": "too_small"}),
        ({"qty": "1.0001"}, {"qty": "too_many_decimals"}),
        ({"unitNet": "NaN"}, {"unitNet": "invalid_decimal"}),
        ({"unitNet": "1", "unitGross": "1.23"}, {"unitGross": "wrong_price_mode"}),
    ],
)
def test_create_refuses_invalid_line(office_client, order, fields, expected):
    assert read_field_errors(send_line(office_client, order, **fields)) == expected


def test_line_kind_must_match_product(office_client, order):
    part = create_product(office_client)

    response = send_line(office_client, order, kind="labour", productId=part["id"])

    assert read_field_errors(response) == {"kind": "invalid"}


def test_product_of_other_company_is_not_found(office_client, other_company_client, order):
    line = build_part_line(create_product(other_company_client), 1)

    assert send_line(office_client, order, **line).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_code"), [("done", "order_lines_locked"), ("cancelled", "order_closed")]
)
def test_lines_are_locked_once_work_ends(office_client, order, status, expected_code):
    change_order_status(office_client, order, "in_progress", status)

    responses = [
        send_line(office_client, order),
        office_client.patch(get_line_path(order), json={"qty": "1"}),
        office_client.delete(get_line_path(order)),
    ]

    assert [read_refusal(response) for response in responses] == [(409, expected_code)] * 3


def test_line_count_is_limited(office_client):
    order = create_order(office_client, lines=[build_order_line()] * MAX_LINE_COUNT)

    assert read_refusal(send_line(office_client, order)) == (409, "too_many_lines")


def count_order_queries(client, part_count):
    lines = [build_part_line(create_stocked_product(client, 1), 1) for _ in range(part_count)]
    with record_queries() as statements:
        change_order_status(client, create_order(client, lines=lines), "in_progress", "done")
    return len(statements)


def test_query_count_does_not_depend_on_part_count(owner_client, other_company_client):
    assert count_order_queries(owner_client, 8) == count_order_queries(other_company_client, 2)
