"""A workspace with one record of each kind, each created on first use."""

from functools import cached_property
from uuid import UUID, uuid4

from serwo.integration.tasks import build_workspace_archive
from tests.factories import accounts, invoices, messages, payments, stock, workspaces
from tests.factories.checklists import build_checklist_answer, build_checklist_template
from tests.factories.contracts import create_contract
from tests.factories.counters import build_counter_price, create_reading
from tests.factories.customers import create_device
from tests.factories.estimates import create_estimate, post_phone_answer
from tests.factories.exports import create_ready_export
from tests.factories.integration import create_api_key, create_main_edition_client
from tests.factories.notes import create_note
from tests.factories.orders import build_order_line, change_order_status, create_order, create_photo
from tests.factories.reminders import create_overdue_invoice, send_reminders
from tests.support.api import read_json

# No draft is dated in this period, so none blocks its export.
EXPORT_PERIOD = {"periodFrom": "2026-02-01", "periodTo": "2026-02-28"}
BILLED_MONTHS = ["2026-04", "2026-05"]
BARCODE = "5901234123457"


class SampleClients:
    """A client for each principal of a new workspace. All users have the owner's password."""

    def __init__(self, anonymous_client):
        self.anonymous = anonymous_client
        self.credentials = workspaces.generate_credentials()
        self.owner = workspaces.register_workspace(anonymous_client, **self.credentials)
        workspaces.complete_company_details(self.owner)

    def create_user_client(self, **fields):
        password = self.credentials["password"]
        return workspaces.create_user_client(self.owner, password=password, **fields)

    @cached_property
    def office(self):
        return self.create_user_client(role="office")

    @cached_property
    def technician(self):
        return self.create_user_client(role="technician", commissionPct="10")

    @cached_property
    def other_technician(self):
        return self.create_user_client(role="technician", commissionPct="20")

    @cached_property
    def main_edition(self):
        return create_main_edition_client(self.owner)


class SampleRecords:
    """An attribute is named after the id field that refers to it: `order` for `orderId`.

    A document has `item_count` part lines, and a contract `item_count` devices.
    """

    def __init__(self, clients, smtp_server, *, item_count=1):
        self.clients = clients
        self.owner = clients.owner
        self.smtp_server = smtp_server
        self.item_count = item_count

    def create_all(self):
        for name, attribute in vars(SampleRecords).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)
        return self

    def post_record(self, path, **body):
        return read_json(self.owner.post(path, json=body))

    def create_assigned_order(self, technician):
        parts = [stock.build_part_line(product, 1) for product in self.products]
        fields = {"deviceId": self.device["id"], "technicianId": technician["id"]}
        return create_order(self.owner, self.customer, lines=[*parts, build_order_line()], **fields)

    def create_closed_order(self, technician):
        order = self.create_assigned_order(technician)
        return change_order_status(self.owner, order, "in_progress", "done", "handed_over")

    def create_stock_draft(self, document_type, **fields):
        lines = [stock.build_stock_line(product, 1) for product in self.products]
        return stock.create_stock_document(self.owner, document_type, lines, **fields)

    def build_invoice_lines(self):
        return [invoices.build_invoice_line(productId=product["id"]) for product in self.products]

    @cached_property
    def technician(self):
        return self.clients.technician.user

    @cached_property
    def user(self):
        return accounts.create_user(self.owner)

    @cached_property
    def invitation(self):
        account = accounts.get_account(self.owner, self.user)
        return {**account, "code": accounts.receive_codes(self.smtp_server, account)[-1]}

    @cached_property
    def customer(self):
        return messages.create_customer_with_contacts(self.owner)

    @cached_property
    def devices(self):
        fields = {"counter": 100, "serviceIntervalMonths": 12, "nextServiceDate": "2026-01-01"}
        return [create_device(self.owner, self.customer, **fields) for _ in range(self.item_count)]

    @cached_property
    def device(self):
        return self.devices[0]

    @cached_property
    def counter(self):
        return self.device["counters"][0]

    @cached_property
    def reading(self):
        return create_reading(self.owner, self.device, 200)

    @cached_property
    def checklist_template(self):
        return self.post_record("/checklist-templates", **build_checklist_template())

    @cached_property
    def contract(self):
        # Two contracts cannot price the same counter.
        prices = [build_counter_price(device, counterName=uuid4().hex) for device in self.devices]
        fields = {"deviceIds": [device["id"] for device in self.devices], "counterPrices": prices}
        return create_contract(self.owner, self.customer, **fields)

    @cached_property
    def billing_runs(self):
        fields = {"contractId": self.contract["id"], "allowMissingReadings": True}
        return [self.post_record("/billing-runs", month=month, **fields) for month in BILLED_MONTHS]

    @cached_property
    def products(self):
        return [
            stock.create_stocked_product(self.owner, 100, barcode=BARCODE, minStock="500")
            for _ in range(self.item_count)
        ]

    @cached_property
    def product(self):
        return self.products[0]

    @cached_property
    def supplier(self):
        return stock.create_supplier(self.owner)

    @cached_property
    def warehouse(self):
        return stock.get_main_warehouse(self.owner)

    @cached_property
    def van(self):
        return stock.create_van(self.owner)

    @cached_property
    def stock_document(self):
        return self.create_stock_draft("PZ", supplierId=self.supplier["id"])

    @cached_property
    def posted_delivery(self):
        draft = self.create_stock_draft("PZ", supplierId=self.supplier["id"])
        return stock.post_stock_document(self.owner, draft)

    @cached_property
    def order(self):
        return self.create_assigned_order(self.technician)

    @cached_property
    def line(self):
        return self.order["lines"][0]

    @cached_property
    def photo(self):
        return create_photo(self.owner, self.order)

    @cached_property
    def signature(self):
        return self.post_record(f"/orders/{self.order['id']}/signature", signerName="Jan Kłos")

    @cached_property
    def checklist_answers(self):
        body = {"answers": [build_checklist_answer()]}
        return read_json(self.owner.patch(f"/orders/{self.order['id']}/checklist", json=body))

    @cached_property
    def estimate(self):
        return create_estimate(self.owner, self.order)

    @cached_property
    def status_link(self):
        return self.post_record(f"/orders/{self.order['id']}/status-link")

    @cached_property
    def declined_order(self):
        order = self.create_assigned_order(self.technician)
        estimate = create_estimate(self.owner, order)
        return read_json(post_phone_answer(self.owner, order, estimate, is_accepted=False))

    @cached_property
    def note(self):
        return create_note(self.owner, self.customer, orderId=self.order["id"])

    @cached_property
    def closed_orders(self):
        technicians = [self.technician, self.clients.other_technician.user]
        return [self.create_closed_order(technician) for technician in technicians]

    @cached_property
    def order_with_shortage(self):
        lines = [stock.build_part_line(product, 1000) for product in self.products]
        fields = {"lines": lines, "technicianId": self.technician["id"]}
        order = create_order(self.owner, self.customer, **fields)
        return change_order_status(self.owner, order, "in_progress", "done")

    @cached_property
    def invoice(self):
        return create_overdue_invoice(self.owner, self.customer, lines=self.build_invoice_lines())

    @cached_property
    def draft_invoice(self):
        return invoices.create_order_invoice(self.owner, self.order)

    @cached_property
    def draft_correction(self):
        original = invoices.create_issued_invoice(self.owner, self.customer)
        return invoices.create_correction(self.owner, original)

    @cached_property
    def receipt(self):
        return invoices.create_issued_invoice(self.owner, type="receipt", customerId=None)

    @cached_property
    def payment(self):
        return payments.create_payment(self.owner, self.invoice, "10.00")

    @cached_property
    def payable(self):
        return payments.create_payable(self.owner, self.supplier)

    @cached_property
    def message(self):
        """A failed message, which can be resent."""
        self.smtp_server.recipient_reply = "550 No such user"
        message = messages.send_message(self.owner, self.customer)
        self.smtp_server.recipient_reply = None
        return message

    @cached_property
    def reminder(self):
        [message] = send_reminders(self.owner, {"id": self.invoice["customerId"]})["messages"]
        return message

    @cached_property
    def invoice_email(self):
        return self.post_record(f"/invoices/{self.invoice['id']}/email")

    @cached_property
    def export(self):
        return create_ready_export(self.owner, **EXPORT_PERIOD)

    @cached_property
    def api_key(self):
        return create_api_key(self.owner)

    @cached_property
    def workspace_archive(self):
        archive = self.post_record("/workspace-archives")
        build_workspace_archive(self.owner.company_id, UUID(archive["id"]))
        return archive
