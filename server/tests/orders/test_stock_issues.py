import pytest

from serwo.core.database import open_session
from serwo.orders.stock_queries import list_pending_stock_issues
from tests.factories.orders import (
    add_order_line,
    build_order_line,
    change_order_status,
    create_order,
    get_line_path,
    get_order,
)
from tests.factories.stock import (
    build_part_line,
    build_stock_line,
    create_product,
    create_stock_document,
    create_stocked_product,
    create_van,
    get_stock_document,
    get_stock_qty,
    post_stock_document,
    receive_stock,
)
from tests.factories.sync import build_mutation, sync_mutations
from tests.support.api import read_items, read_json, read_refusal, record_queries, run_concurrently


def start_order(client, *lines):
    return change_order_status(client, create_order(client, lines=lines), "in_progress")


def send_stock_issue(client, order):
    return client.post(f"/orders/{order['id']}/stock-issue")


def list_drafts(client, order):
    response = client.get("/stock-docs", params={"orderId": order["id"], "status": "draft"})
    return [get_stock_document(client, document_id) for document_id in read_items(response, "id")]


@pytest.fixture
def product(office_client):
    return create_stocked_product(office_client, 5, name="Bęben")


@pytest.fixture
def issued_order(office_client, product):
    """In progress, with 2 of the 5 issued."""
    order = start_order(office_client, build_part_line(product, 2))
    read_json(send_stock_issue(office_client, order))
    return order


@pytest.fixture
def short_order(office_client, product):
    """Done, with 6 on its line and 5 in stock."""
    order = start_order(office_client, build_part_line(product, 6))
    return change_order_status(office_client, order, "done")


def test_done_issues_from_van_of_order_technician(owner_client, technician_client, product):
    van = create_van(owner_client, technician_client)
    receive_stock(owner_client, product, 3, van)
    order = start_order(technician_client, build_part_line(product, 2))

    order = change_order_status(owner_client, order, "done")

    assert (order["lines"][0]["issuedQty"], order["pendingStockIssue"]) == ("2", None)
    assert get_stock_qty(owner_client, product, van) == "1"
    assert get_stock_qty(owner_client, product) == "5"


def test_done_issues_from_main_warehouse_without_van(technician_client, product):
    order = start_order(technician_client, build_part_line(product, 2))

    change_order_status(technician_client, order, "done")

    assert get_stock_qty(technician_client, product) == "3"


def test_labour_and_free_text_parts_move_no_stock(office_client):
    labour = create_product(office_client, kind="labour")
    order = start_order(
        office_client, build_order_line(productId=labour["id"]), build_order_line(kind="part")
    )

    change_order_status(office_client, order, "done")

    assert read_items(office_client.get("/stock-docs"), "id") == []
    assert read_refusal(send_stock_issue(office_client, order)) == (409, "no_parts_to_issue")


def test_order_without_stock_lines_needs_no_stock_statement(office_client):
    order = create_order(office_client, lines=[build_order_line()])

    with record_queries() as statements:
        get_order(office_client, order)

    assert len(statements) == 2  # The signed-in user and the order.


def test_stock_issue_posts_document_that_names_order(technician_client, product):
    order = start_order(technician_client, build_part_line(product, 2))

    issue = read_json(send_stock_issue(technician_client, order))

    assert (issue["type"], issue["status"]) == ("WZ", "posted")
    assert (issue["customerId"], issue["referenceNumber"]) == (order["customerId"], order["number"])


def test_technician_gets_posted_issue_without_costs(technician_client, product):
    order = start_order(technician_client, build_part_line(product, 2))

    issue = read_json(send_stock_issue(technician_client, order))

    assert "totalValue" not in issue
    assert "unitCost" not in issue["lines"][0]


def test_technician_cannot_issue_for_other_order(technician_client, issued_order):
    response = send_stock_issue(technician_client, issued_order)

    assert read_refusal(response) == (403, "order_not_assigned")


def test_concurrent_stock_issues_post_one_document(office_client, product):
    order = start_order(office_client, build_part_line(product, 2))

    responses = run_concurrently(lambda _: send_stock_issue(office_client, order), range(4))

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert get_stock_qty(office_client, product) == "3"


def test_refused_stock_issue_leaves_no_draft(office_client, product):
    order = start_order(office_client, build_part_line(product, 3), build_part_line(product, 3))

    assert read_refusal(send_stock_issue(office_client, order)) == (409, "insufficient_stock")
    assert list_drafts(office_client, order) == []


def test_part_is_deducted_once_across_done_and_reopening(office_client, product, issued_order):
    change_order_status(office_client, issued_order, "done", "in_progress", "done", "handed_over")

    assert get_stock_qty(office_client, product) == "3"


def test_done_issues_only_added_quantity(office_client, product, issued_order):
    line = read_json(office_client.patch(get_line_path(issued_order), json={"qty": "3"}))

    change_order_status(office_client, issued_order, "done")

    assert line["issuedQty"] == "2"
    assert get_stock_qty(office_client, product) == "2"


def test_second_line_of_issued_product_is_not_issued(office_client, product, issued_order):
    add_order_line(office_client, issued_order, **build_part_line(product, 1))

    lines = get_order(office_client, issued_order)["lines"]

    assert [line["issuedQty"] for line in lines] == ["2", "0"]


def test_short_order_is_done_and_lists_short_items(office_client, product, short_order):
    [item] = short_order["pendingStockIssue"]["shortItems"]

    assert short_order["status"] == "done"
    assert (item["name"], item["requiredQty"], item["availableQty"]) == ("Bęben", "6", "5")
    assert get_stock_qty(office_client, product) == "5"


def test_pending_issues_are_only_drafts_of_orders(office_client, product, short_order):
    lines = [build_stock_line(product, 9)]
    create_stock_document(office_client, "WZ", lines, customerId=short_order["customerId"])

    with open_session(office_client.company_id) as session:
        [issue] = list_pending_stock_issues(session)

    assert issue.model_dump(mode="json") == short_order["pendingStockIssue"]


def test_draft_can_be_posted_after_queued_done_and_handover(
    office_client, technician_client, product
):
    order = start_order(technician_client, build_part_line(product, 6))
    mutations = [
        build_mutation("change_order_status", orderId=order["id"], status=status)
        for status in ("done", "handed_over")
    ]
    sync_mutations(technician_client, *mutations)
    receive_stock(office_client, product, 1)

    [draft] = list_drafts(office_client, order)
    post_stock_document(office_client, draft)

    order = get_order(office_client, order)
    assert (order["status"], order["pendingStockIssue"]) == ("handed_over", None)
    assert order["lines"][0]["issuedQty"] == "6"


def test_line_change_rebuilds_draft(office_client, short_order):
    change_order_status(office_client, short_order, "in_progress")

    read_json(office_client.patch(get_line_path(short_order), json={"qty": "7"}))

    [draft] = list_drafts(office_client, short_order)
    assert draft["id"] == short_order["pendingStockIssue"]["documentId"]
    assert [line["qty"] for line in draft["lines"]] == ["7"]


def test_cancel_deletes_draft(office_client, short_order):
    change_order_status(office_client, short_order, "cancelled")

    assert list_drafts(office_client, short_order) == []


def test_posting_draft_during_stock_issue_deducts_once(office_client, product, short_order):
    receive_stock(office_client, product, 10)
    draft_id = short_order["pendingStockIssue"]["documentId"]
    paths = [f"/stock-docs/{draft_id}/post", f"/orders/{short_order['id']}/stock-issue"] * 2

    responses = run_concurrently(office_client.post, paths)

    assert {read_json(response)["id"] for response in responses} == {draft_id}
    assert get_stock_qty(office_client, product) == "9"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_draft_of_order_refuses_manual_change(office_client, short_order, method):
    path = f"/stock-docs/{short_order['pendingStockIssue']['documentId']}"

    response = office_client.request(method, path, json={"lines": []})

    assert read_refusal(response) == (409, "document_managed_by_order")


def test_draft_of_order_can_be_posted_from_other_warehouse(owner_client, product, short_order):
    van = create_van(owner_client)
    receive_stock(owner_client, product, 7, van)
    [draft] = list_drafts(owner_client, short_order)

    read_json(owner_client.patch(f"/stock-docs/{draft['id']}", json={"warehouseId": van["id"]}))
    post_stock_document(owner_client, draft)

    assert get_stock_qty(owner_client, product, van) == "1"


def test_removing_issued_part_drafts_return_at_issued_cost(office_client, product, issued_order):
    receive_stock(office_client, product, 3, unit_cost="80.00")

    office_client.delete(get_line_path(issued_order))

    [draft] = list_drafts(office_client, issued_order)
    assert draft["type"] == "PZ"
    assert [(line["qty"], line["unitCost"]) for line in draft["lines"]] == [("2", "20.00")]


def test_posted_return_restores_surplus(office_client, product, issued_order):
    read_json(office_client.patch(get_line_path(issued_order), json={"qty": "0.5"}))

    [draft] = list_drafts(office_client, issued_order)
    post_stock_document(office_client, draft)

    assert get_stock_qty(office_client, product) == "4.5"


def test_return_keeps_warehouse_chosen_by_office(owner_client, issued_order):
    van = create_van(owner_client)
    read_json(owner_client.patch(get_line_path(issued_order), json={"qty": "1"}))
    [draft] = list_drafts(owner_client, issued_order)
    read_json(owner_client.patch(f"/stock-docs/{draft['id']}", json={"warehouseId": van["id"]}))

    change_order_status(owner_client, issued_order, "done")

    [rebuilt_draft] = list_drafts(owner_client, issued_order)
    assert rebuilt_draft["warehouseId"] == van["id"]


def test_adding_removed_part_again_deletes_return(office_client, product, issued_order):
    office_client.delete(get_line_path(issued_order))

    line = add_order_line(office_client, issued_order, **build_part_line(product, 2))

    assert line["issuedQty"] == "2"
    assert list_drafts(office_client, issued_order) == []


def test_cancel_returns_each_part_to_its_warehouse(owner_client, office_client, issued_order):
    toner = create_stocked_product(
        owner_client, 1, create_van(owner_client, office_client), name="Toner"
    )
    add_order_line(office_client, issued_order, **build_part_line(toner, 1))

    change_order_status(office_client, issued_order, "done", "cancelled")

    drafts = list_drafts(office_client, issued_order)
    assert {
        line["name"]: draft["warehouseName"] for draft in drafts for line in draft["lines"]
    } == {
        "Bęben": "Magazyn główny",
        "Toner": "Bus 1",
    }
