from decimal import Decimal
from uuid import UUID

from tests.factories.stock import (
    create_product,
    get_stock_qty,
    insert_products,
    store_opening_stock,
)
from tests.support.api import read_items


def test_opening_stock_is_received_at_product_cost(office_client):
    product = create_product(office_client, costNet="12.50")

    store_opening_stock(office_client, {UUID(product["id"]): Decimal(4)})

    assert get_stock_qty(office_client, product) == "4"
    assert read_items(office_client.get("/stock-docs?status=posted"), "totalValue") == ["50.00"]


def test_repeated_opening_stock_adds_nothing(office_client):
    product = create_product(office_client)

    for _ in range(2):
        store_opening_stock(office_client, {UUID(product["id"]): Decimal(4)})

    assert get_stock_qty(office_client, product) == "4"


def test_opening_stock_skips_labour_and_zero(office_client):
    labour, part = create_product(office_client, kind="labour"), create_product(office_client)

    store_opening_stock(
        office_client, {UUID(labour["id"]): Decimal(1), UUID(part["id"]): Decimal(0)}
    )

    assert read_items(office_client.get("/stock-docs"), "id") == []


def test_opening_stock_is_split_at_line_limit(office_client):
    product_ids = insert_products(office_client, 501)

    store_opening_stock(office_client, dict.fromkeys(product_ids, Decimal(1)))

    assert read_items(office_client.get("/stock-docs"), "lineCount") == [1, 500]
