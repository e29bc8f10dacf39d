"""Clients that write concurrently and repeat a request, as the app does, until it is answered."""

from collections import defaultdict
from contextlib import suppress
from decimal import Decimal
from itertools import cycle
from uuid import uuid4

import httpx2

from tests.factories import invoices, messages, stock
from tests.factories.exports import create_export
from tests.factories.payments import create_payment
from tests.factories.sync import build_mutation, read_outcomes, sync_mutations
from tests.factories.workspaces import complete_company_details, register_workspace
from tests.robustness.cluster import RECOVERY_TIMEOUT_SECONDS
from tests.support.processes import LOOPBACK_HOST, wait_until
from tests.support.sample_records import EXPORT_PERIOD

OPENING_QTY = 1000
PAYMENT_AMOUNT = Decimal("1.23")


def generate_id():
    return str(uuid4())


class RetryingClient:
    """Alternates between the API processes, and retries a lost connection or a 503."""

    def __init__(self, http_client, ports):
        self.http_client = http_client
        self.ports = cycle(ports)
        self.response_count = 0
        self.retry_count = 0

    def attempt_request(self, method, path, options):
        url = f"http://{LOOPBACK_HOST}:{next(self.ports)}{path}"
        with suppress(httpx2.TransportError):
            response = self.http_client.request(method, url, **options)
            if response.status_code != 503:
                self.response_count += 1
                return response
        self.retry_count += 1
        return None

    def request(self, method, path, **options):
        return wait_until(
            lambda: self.attempt_request(method, path, options), RECOVERY_TIMEOUT_SECONDS
        )

    def post(self, path, **options):
        return self.request("POST", path, **options)


class Workload:
    """All scenarios contend for one product, one invoice and the number series."""

    def __init__(self, anonymous_client):
        self.acknowledged_records = defaultdict(list)
        self.client = register_workspace(anonymous_client)
        complete_company_details(self.client)
        self.customer = messages.create_customer_with_contacts(self.client)
        self.main_warehouse = stock.get_main_warehouse(self.client)
        self.van = stock.create_van(self.client)
        self.product = stock.create_product(self.client)
        delivery = stock.receive_stock(self.client, self.product, OPENING_QTY)
        self.record_write("stock_documents", delivery)
        self.shared_invoice = self.issue_invoice()

    def record_write(self, table_name, record):
        self.acknowledged_records[table_name].append(record)
        return record

    def issue_invoice(self):
        invoice = invoices.create_issued_invoice(self.client, self.customer, id=generate_id())
        return self.record_write("invoices", invoice)

    def issue_and_pay_invoice(self):
        for invoice in (self.issue_invoice(), self.shared_invoice):
            payment = create_payment(self.client, invoice, str(PAYMENT_AMOUNT), id=generate_id())
            self.record_write("payments", payment)

    def sync_finished_order(self):
        """The order takes one unit of the product from the main warehouse."""
        order_id, line_id, note_id = generate_id(), generate_id(), generate_id()
        order = {"customerId": self.customer["id"], "location": "mobile", "fault": "Nie drukuje"}
        line = stock.build_part_line(self.product, 1)
        note = {"customerId": self.customer["id"], "text": "Wymieniono rolkę"}
        mutations = [
            build_mutation("create_order", id=order_id, **order),
            build_mutation("change_order_status", orderId=order_id, status="in_progress"),
            build_mutation("create_order_line", id=line_id, orderId=order_id, **line),
            build_mutation("create_note", id=note_id, orderId=order_id, **note),
            build_mutation("change_order_status", orderId=order_id, status="done"),
        ]
        response = sync_mutations(self.client, *mutations)
        assert read_outcomes(response) == ["applied"] * len(mutations)
        self.record_write("orders", response["records"]["orders"][0])
        self.record_write("order_lines", {"id": line_id})
        self.record_write("notes", {"id": note_id})

    def transfer_stock(self):
        """Move one unit of the product from the main warehouse to the van."""
        lines = [stock.build_stock_line(self.product, 1)]
        fields = {"id": generate_id(), "targetWarehouseId": self.van["id"]}
        draft = stock.create_stock_document(self.client, "MM", lines, self.main_warehouse, **fields)
        self.record_write("stock_documents", stock.post_stock_document(self.client, draft))

    def send_message(self):
        message = messages.create_message(self.client, self.customer, id=generate_id())
        self.record_write("messages", message)

    def request_export(self):
        job = create_export(self.client, id=generate_id(), **EXPORT_PERIOD)
        self.record_write("export_jobs", job)
