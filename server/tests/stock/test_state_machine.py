"""Random sequences of stock documents and order changes, checked after every step."""

from collections import Counter

from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from serwo.catalog.models import Product
from serwo.core.database import open_session
from serwo.orders.models import Order
from serwo.stock.models import StockDocument, StockLevel, StockMovement
from tests.factories.orders import add_order_line, change_order_status, create_order
from tests.factories.stock import (
    build_part_line,
    build_stock_line,
    create_stock_document,
    create_stocked_product,
    create_van,
    get_main_warehouse,
    send_posting,
)
from tests.factories.workspaces import register_workspace
from tests.support.api import read_json

INDEXES = strategies.integers(0, 1)
QUANTITIES = strategies.sampled_from(["0.5", "1", "2", "5"])
LINES = strategies.dictionaries(INDEXES, QUANTITIES, min_size=1)
EXPECTED_REFUSAL_CODES = {
    "insufficient_stock",
    "stock_changed_since_count",
    "no_parts_to_issue",
    "invalid_transition",
    "order_has_no_lines",
}


def check_response(response):
    assert response.is_success or response.json()["code"] in EXPECTED_REFUSAL_CODES, response.text


def sum_by_product(rows):
    quantities = Counter()
    for row in rows:
        quantities[row.product_id] += row.qty
    return quantities


class StockMachine(RuleBasedStateMachine):
    def __init__(self, anonymous_client):
        super().__init__()
        self.client = register_workspace(anonymous_client)
        self.warehouses = [get_main_warehouse(self.client), create_van(self.client, self.client)]
        self.products = [
            create_stocked_product(self.client, 3, self.warehouses[1]) for _ in range(2)
        ]
        self.issued_quantities = Counter()
        self.start_order()

    def start_order(self):
        order = create_order(self.client, lines=[build_part_line(self.products[0], 2)])
        self.order = change_order_status(self.client, order, "in_progress")
        self.order_path = f"/orders/{order['id']}"

    def reopen_order(self):
        return change_order_status(self.client, self.order, "in_progress")

    @rule(
        document_type=strategies.sampled_from(["PZ", "WZ", "MM", "INW"]),
        warehouse_index=INDEXES,
        quantities=LINES,
        is_posted=strategies.booleans(),
    )
    def create_document(self, document_type, warehouse_index, quantities, is_posted):
        lines = [build_stock_line(self.products[index], qty) for index, qty in quantities.items()]
        source, target = self.warehouses[warehouse_index], self.warehouses[1 - warehouse_index]
        fields = {"targetWarehouseId": target["id"]} if document_type == "MM" else {}
        draft = create_stock_document(self.client, document_type, lines, source, **fields)
        if is_posted:
            check_response(send_posting(self.client, draft))

    @rule()
    def post_drafts(self):
        for draft in read_json(self.client.get("/stock-docs?status=draft"))["items"]:
            check_response(send_posting(self.client, draft))

    @rule(product_index=INDEXES, qty=QUANTITIES)
    def add_part(self, product_index, qty):
        line = build_part_line(self.products[product_index], qty)
        add_order_line(self.client, self.reopen_order(), **line)

    @rule(qty=QUANTITIES)
    def change_first_part(self, qty):
        for line in self.reopen_order()["lines"][:1]:
            read_json(self.client.patch(f"{self.order_path}/lines/{line['id']}", json={"qty": qty}))

    @rule()
    def remove_first_part(self):
        for line in self.reopen_order()["lines"][:1]:
            assert self.client.delete(f"{self.order_path}/lines/{line['id']}").is_success

    @rule()
    def issue_parts(self):
        check_response(self.client.post(f"{self.order_path}/stock-issue"))

    @rule()
    def finish_order(self):
        response = self.client.post(f"{self.order_path}/status", json={"status": "done"})
        check_response(response)
        if response.is_success:
            order = response.json()
            is_issued = all(line["issuedQty"] == line["qty"] for line in order["lines"])
            assert is_issued == (order["pendingStockIssue"] is None)

    @rule(status=strategies.sampled_from(["handed_over", "cancelled"]))
    def close_order(self, status):
        response = self.client.post(f"{self.order_path}/status", json={"status": status})
        check_response(response)
        if response.is_success:
            self.start_order()

    def fetch_rows(self, model, *options):
        with open_session(self.client.company_id) as session:
            return session.scalars(select(model).options(*options)).all()

    @invariant()
    def check_levels_equal_movements(self):
        expected = Counter()
        for movement in self.fetch_rows(StockMovement):
            expected[movement.product_id, movement.warehouse_id] += movement.qty
        levels = {
            (row.product_id, row.warehouse_id): row.qty for row in self.fetch_rows(StockLevel)
        }

        assert levels == dict(expected)
        assert min(levels.values()) >= 0

    @invariant()
    def check_product_totals_equal_levels(self):
        expected = Counter()
        for level in self.fetch_rows(StockLevel):
            expected[level.product_id] += level.qty

        assert {row.id: row.total_qty for row in self.fetch_rows(Product)} == dict(expected)

    @invariant()
    def check_numbers_are_gapless(self):
        posted = [row for row in self.fetch_rows(StockDocument) if row.status == "posted"]
        for document_type, document_count in Counter(row.type for row in posted).items():
            numbers = [int(row.number.split("/")[1]) for row in posted if row.type == document_type]
            assert sorted(numbers) == list(range(1, document_count + 1))

    @invariant()
    def check_parts_are_deducted_once(self):
        documents = self.fetch_rows(StockDocument, selectinload(StockDocument.lines))
        movements = self.fetch_rows(StockMovement)
        for order in self.fetch_rows(Order, selectinload(Order.lines)):
            drafts = [row for row in documents if (row.order_id, row.status) == (order.id, "draft")]
            assert [draft.type for draft in drafts].count("WZ") <= 1

            ordered = sum_by_product([] if order.status == "cancelled" else order.lines)
            moved = sum_by_product(row for row in movements if row.order_id == order.id)
            returned = sum_by_product(
                line for draft in drafts if draft.type == "PZ" for line in draft.lines
            )
            for product_id, moved_qty in moved.items():
                issued_qty, previous_qty = -moved_qty, self.issued_quantities[order.id, product_id]
                # No step issues more than the lines hold, and any surplus has a drafted return.
                assert 0 <= issued_qty <= max(previous_qty, ordered[product_id])
                assert returned[product_id] == max(issued_qty - ordered[product_id], 0)
                self.issued_quantities[order.id, product_id] = issued_qty


def test_stock_invariants_hold(anonymous_client):
    @seed(20270108)
    def create_machine():
        return StockMachine(anonymous_client)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=6,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
