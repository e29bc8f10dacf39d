from datetime import UTC, datetime
from uuid import uuid4

import time_machine

from serwo.core.clock import get_today
from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    create_stocked_product,
    create_van,
    get_main_warehouse,
    get_product,
    get_stock_document,
    get_stock_qty,
    issue_stock,
    post_stock_document,
    receive_stock,
    send_posting,
)
from tests.support.api import read_items, read_json, read_refusal, run_concurrently


def test_draft_has_no_number_and_moves_no_stock(office_client):
    product = create_product(office_client)

    draft = create_stock_document(office_client, "PZ", [build_stock_line(product, 5)])

    assert (draft["status"], draft["number"]) == ("draft", None)
    assert get_stock_qty(office_client, product) == "0"


def test_receipt_adds_stock_and_takes_number(office_client):
    product = create_product(office_client)

    receipt = receive_stock(office_client, product, "2,5", unit_cost="10.01")

    assert (receipt["status"], receipt["number"]) == ("posted", f"PZ/1/{get_today().year}")
    assert receipt["totalValue"] == "25.03"
    assert get_stock_qty(office_client, product) == "2.5"


def test_posting_dates_and_numbers_document_in_warsaw_time(office_client):
    lines = [build_stock_line(create_product(office_client), 1)]
    draft = create_stock_document(office_client, "PZ", lines)
    year = get_today().year

    with time_machine.travel(datetime(year, 12, 31, 23, 30, tzinfo=UTC)):
        receipt = post_stock_document(office_client, draft)

    assert (receipt["date"], receipt["number"]) == (f"{year + 1}-01-01", f"PZ/1/{year + 1}")


def test_shortage_lists_every_short_item_and_other_warehouses(owner_client):
    van = create_van(owner_client)
    drum = create_stocked_product(owner_client, 1, name="Bęben")
    receive_stock(owner_client, drum, 3, van)
    toner = create_stocked_product(owner_client, 12, name="Toner")
    belt = create_product(owner_client, name="Pas")
    lines = [build_stock_line(product, 2) for product in (drum, toner, belt)]
    draft = create_stock_document(owner_client, "WZ", lines)

    response = send_posting(owner_client, draft)

    assert read_refusal(response) == (409, "insufficient_stock")
    drum_item, belt_item = response.json()["details"]["items"]
    assert drum_item == {
        "productId": drum["id"],
        "name": "Bęben",
        "unit": "szt.",
        "requiredQty": "2",
        "availableQty": "1",
        "otherWarehouses": [{"warehouseId": van["id"], "warehouseName": "Bus 1", "qty": "3"}],
    }
    assert (belt_item["name"], belt_item["availableQty"]) == ("Pas", "0")
    assert get_stock_document(owner_client, draft["id"]) == draft


def test_shortage_check_sums_repeated_lines(office_client):
    product = create_stocked_product(office_client, 3)
    draft = create_stock_document(office_client, "WZ", [build_stock_line(product, 2)] * 2)

    response = send_posting(office_client, draft)

    assert [item["requiredQty"] for item in response.json()["details"]["items"]] == ["4"]


def test_transfer_refuses_shortage(owner_client):
    lines = [build_stock_line(create_stocked_product(owner_client, 1), 2)]
    van = create_van(owner_client)
    draft = create_stock_document(owner_client, "MM", lines, targetWarehouseId=van["id"])

    assert read_refusal(send_posting(owner_client, draft)) == (409, "insufficient_stock")


def test_concurrent_issues_of_last_stock_post_one_and_use_one_number(office_client):
    product = create_stocked_product(office_client, 5)
    lines = [build_stock_line(product, 5)]
    drafts = [create_stock_document(office_client, "WZ", lines) for _ in range(2)]

    responses = run_concurrently(lambda draft: send_posting(office_client, draft), drafts)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_stock_qty(office_client, product) == "0"
    receive_stock(office_client, product, 1)
    assert issue_stock(office_client, product, 1)["number"].startswith("WZ/2/")


def test_repeated_create_and_post_make_one_transfer(owner_client):
    van = create_van(owner_client)
    product = create_stocked_product(owner_client, 5)
    lines = [build_stock_line(product, 2)]

    def create_and_post(document_id):
        draft = create_stock_document(
            owner_client, "MM", lines, id=document_id, targetWarehouseId=van["id"]
        )
        return post_stock_document(owner_client, draft)

    first, second = run_concurrently(create_and_post, [str(uuid4())] * 2)

    assert first == second
    assert read_items(owner_client.get("/stock-docs?type=MM"), "id") == [first["id"]]
    assert get_stock_qty(owner_client, product) == "3"
    assert get_stock_qty(owner_client, product, van) == "2"


def test_opposite_transfers_do_not_deadlock(owner_client):
    main, van = get_main_warehouse(owner_client), create_van(owner_client)
    products = [create_product(owner_client) for _ in range(10)]
    opening_lines = [build_stock_line(product, 8) for product in products]
    for warehouse in (main, van):
        receipt = create_stock_document(owner_client, "PZ", opening_lines, warehouse)
        post_stock_document(owner_client, receipt)
    lines = [build_stock_line(product, 1) for product in products]
    drafts = [
        create_stock_document(
            owner_client, "MM", draft_lines, source, targetWarehouseId=target["id"]
        )
        for draft_lines, source, target in [(lines, main, van), (lines[::-1], van, main)] * 8
    ]

    transfers = run_concurrently(lambda draft: post_stock_document(owner_client, draft), drafts)

    assert {int(transfer["number"].split("/")[1]) for transfer in transfers} == set(range(1, 17))
    assert read_items(owner_client.get("/stock-levels"), "qty") == ["8"] * 20


def test_receipt_averages_cost_over_all_warehouses(owner_client):
    product = create_product(owner_client, costNet="99.00")
    receive_stock(owner_client, product, 2, create_van(owner_client), unit_cost="10.00")

    receive_stock(owner_client, product, 1, unit_cost="12.00")

    assert get_product(owner_client, product)["costNet"] == "10.6667"


def test_concurrent_receipts_all_count_in_average_cost(office_client):
    product = create_product(office_client)

    run_concurrently(
        lambda unit_cost: receive_stock(office_client, product, 1, unit_cost=unit_cost),
        ["12", "24", "36", "48"],
    )

    assert get_product(office_client, product)["costNet"] == "30.00"
    assert get_stock_qty(office_client, product) == "4"


def test_receipt_without_cost_uses_product_cost(office_client):
    product = create_product(office_client, costNet="7.50")

    receipt = receive_stock(office_client, product, 2, unit_cost=None)

    assert receipt["totalValue"] == "15.00"


def test_issue_takes_average_cost_at_posting(office_client):
    product = create_stocked_product(office_client, 1)
    draft = create_stock_document(office_client, "WZ", [build_stock_line(product, 1, unitCost="1")])
    receive_stock(office_client, product, 1, unit_cost="30.00")

    issue = post_stock_document(office_client, draft)

    assert issue["lines"][0]["unitCost"] == "25.00"


def test_posted_line_keeps_name_and_cost(office_client):
    product = create_stocked_product(office_client, 2, name="Toner")
    issue = issue_stock(office_client, product, 1)

    receive_stock(office_client, product, 1, unit_cost="90.00")
    read_json(office_client.patch(f"/products/{product['id']}", json={"name": "Tusz"}))

    [line] = get_stock_document(office_client, issue["id"])["lines"]
    assert (line["name"], line["unitCost"]) == ("Toner", "20.00")


def test_posting_refuses_empty_document(office_client):
    draft = create_stock_document(office_client, "PZ", [])

    assert read_refusal(send_posting(office_client, draft)) == (409, "document_has_no_lines")


def test_posting_refuses_archived_warehouse(owner_client):
    van = create_van(owner_client)
    lines = [build_stock_line(create_product(owner_client), 1)]
    draft = create_stock_document(owner_client, "PZ", lines, van)
    read_json(owner_client.patch(f"/warehouses/{van['id']}", json={"isArchived": True}))

    assert read_refusal(send_posting(owner_client, draft)) == (409, "warehouse_archived")
