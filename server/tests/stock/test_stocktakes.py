from decimal import Decimal

import pytest

from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    create_stocked_product,
    create_van,
    get_stock_qty,
    insert_products,
    issue_stock,
    post_stock_document,
    send_posting,
    store_opening_stock,
)
from tests.support.api import read_field_errors, read_json, read_refusal, record_queries


def create_stocktake(client, product, counted_qty, **line_fields):
    return create_stock_document(
        client, "INW", [build_stock_line(product, counted_qty, **line_fields)]
    )


def send_confirmation(client, stocktake, product, confirmed_qty):
    body = {"confirmedLevels": [build_stock_line(product, confirmed_qty)]}
    return client.post(f"/stock-docs/{stocktake['id']}/post", json=body)


@pytest.fixture
def product(office_client):
    return create_stocked_product(office_client, 10, name="Toner")


@pytest.fixture
def stale_stocktake(office_client, product):
    """Counted 9 of 10, after which 2 were issued."""
    stocktake = create_stocktake(office_client, product, 9)
    issue_stock(office_client, product, 2)
    return stocktake


@pytest.mark.parametrize(
    ("counted_qty", "expected_difference", "expected_value"),
    [("9", "-1", "-20.00"), ("0", "-10", "-200.00"), ("10", "0", "0.00"), ("12", "2", "40.00")],
)
def test_stocktake_sets_level_and_keeps_difference(
    office_client, product, counted_qty, expected_difference, expected_value
):
    draft = create_stocktake(office_client, product, counted_qty)

    [line] = post_stock_document(office_client, draft)["lines"]

    assert line["bookQty"] == "10"
    assert (line["differenceQty"], line["value"]) == (expected_difference, expected_value)
    assert get_stock_qty(office_client, product) == counted_qty


def test_stocktake_changes_only_listed_products(office_client, product):
    found_product = create_product(office_client)

    post_stock_document(office_client, create_stocktake(office_client, found_product, 3))

    assert get_stock_qty(office_client, found_product) == "3"
    assert get_stock_qty(office_client, product) == "10"


def test_stale_count_is_named_for_confirmation(office_client, product, stale_stocktake):
    response = send_posting(office_client, stale_stocktake)

    assert read_refusal(response) == (409, "stock_changed_since_count")
    [item] = response.json()["details"]["items"]
    assert (item["productId"], item["name"]) == (product["id"], "Toner")
    assert (item["countedQty"], item["bookQty"], item["currentQty"]) == ("9", "10", "8")
    assert get_stock_qty(office_client, product) == "8"


def test_confirmed_count_is_posted_against_current_level(office_client, product, stale_stocktake):
    [line] = read_json(send_confirmation(office_client, stale_stocktake, product, 8))["lines"]

    assert (line["bookQty"], line["differenceQty"]) == ("8", "1")
    assert get_stock_qty(office_client, product) == "9"


def test_confirmation_does_not_cover_later_movement(office_client, product, stale_stocktake):
    issue_stock(office_client, product, 1)

    response = send_confirmation(office_client, stale_stocktake, product, 8)

    assert read_refusal(response) == (409, "stock_changed_since_count")


def test_saving_draft_again_keeps_book_quantity(office_client, product, stale_stocktake):
    body = {"lines": [build_stock_line(product, 9)]}

    draft = read_json(office_client.patch(f"/stock-docs/{stale_stocktake['id']}", json=body))

    assert draft["lines"][0]["bookQty"] == "10"


def test_sent_book_quantity_reveals_movement_before_first_save(office_client, product):
    issue_stock(office_client, product, 2)
    draft = create_stocktake(office_client, product, 9, bookQty="10")

    assert read_refusal(send_posting(office_client, draft)) == (409, "stock_changed_since_count")


def test_stocktake_refuses_repeated_product(office_client, product):
    draft = create_stocktake(office_client, product, 1)
    body = {"lines": [build_stock_line(product, 1)] * 2}

    response = office_client.patch(f"/stock-docs/{draft['id']}", json=body)

    assert read_field_errors(response) == {"lines.1.productId": "already_exists"}


def test_counted_stocktake_refuses_other_warehouse(owner_client, product):
    draft = create_stocktake(owner_client, product, 1)
    body = {"warehouseId": create_van(owner_client)["id"]}

    response = owner_client.patch(f"/stock-docs/{draft['id']}", json=body)

    assert read_field_errors(response) == {"warehouseId": "stocktake_started"}


def count_stocktake_queries(client, line_count):
    product_ids = insert_products(client, line_count)
    store_opening_stock(client, dict.fromkeys(product_ids, Decimal(1)))
    lines = [
        {"productId": str(product_id), "qty": str(index % 3)}
        for index, product_id in enumerate(product_ids)
    ]
    with record_queries() as statements:
        draft = create_stock_document(client, "INW", lines)
        read_json(client.patch(f"/stock-docs/{draft['id']}", json={"lines": lines}))
        assert post_stock_document(client, draft)["lineCount"] == line_count
    return len(statements)


def test_stocktake_query_count_does_not_depend_on_line_count(owner_client, other_company_client):
    expected_count = count_stocktake_queries(other_company_client, 3)

    assert count_stocktake_queries(owner_client, 500) == expected_count
