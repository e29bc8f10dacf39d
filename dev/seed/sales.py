"""Sales without an order. `sales.csv` covers each ageing bucket; today's row stays a draft."""

from seed.catalog import build_line
from seed.clock import get_relative_instant
from seed.invoices import issue_draft, pay_invoice
from seed.messages import record_delivery
from seed.stock import post_document
from seed.workspace import Record, Workspace, read_rows

FIRST_EMAIL_DAY_OFFSET = -3


def pay_sale(workspace: Workspace, invoice: Record, row: Record) -> None:
    balance = workspace.office.get(f"/invoices/{invoice['id']}")["balance"]
    pay_invoice(workspace, invoice, row.get("paidAmount", balance))


def correct_first_line(workspace: Workspace, invoice: Record, row: Record) -> None:
    line = build_lines(workspace, row)[0]
    line |= {"qty": row["correctedQty"], "correctsLineId": invoice["lines"][0]["id"]}
    correction = {"reason": row["correctionReason"], "lines": [line]}
    draft = workspace.office.post(f"/invoices/{invoice['id']}/corrections", correction)
    issue_draft(workspace, draft)


def complete_sale(workspace: Workspace, invoice: Record, row: Record) -> None:
    """Issue the goods of `invoice`, and schedule the payment and the correction in `row`."""
    post_document(workspace, workspace.office.post(f"/invoices/{invoice['id']}/stock-issue"))
    if invoice["customerEmail"] and int(row["dayOffset"]) >= FIRST_EMAIL_DAY_OFFSET:
        record_delivery(workspace, workspace.office.post(f"/invoices/{invoice['id']}/email", {}))
    actions = {"paymentDayOffset": pay_sale, "correctionDayOffset": correct_first_line}
    for column, action in actions.items():
        if column in row:
            instant = get_relative_instant(int(row[column]), hour=14)
            workspace.schedule_action(instant, action, invoice, row)


def convert_document(workspace: Workspace, document: Record, row: Record) -> None:
    invoice = issue_draft(workspace, workspace.office.post(f"/invoices/{document['id']}/convert"))
    if document["type"] == "proforma":
        complete_sale(workspace, invoice, row)


def build_lines(workspace: Workspace, row: Record) -> list[Record]:
    items = (item.split("=") for item in row["items"].split())
    return [build_line(workspace.products[sku], qty) for sku, qty in items]


def create_sale(workspace: Workspace, row: Record) -> None:
    fields = {
        "type": row["type"],
        "customerId": workspace.customers[row["customer"]]["id"] if "customer" in row else None,
        "paymentMethod": row["paymentMethod"],
        "lines": build_lines(workspace, row),
    }
    draft = workspace.office.post("/invoices", fields)
    if int(row["dayOffset"]) == 0:
        return
    document = issue_draft(workspace, draft)
    if document["type"] != "proforma":
        complete_sale(workspace, document, row)
    if "conversionDayOffset" in row:
        instant = get_relative_instant(int(row["conversionDayOffset"]), hour=12)
        workspace.schedule_action(instant, convert_document, document, row)


def seed_sales(workspace: Workspace) -> None:
    for row in read_rows("sales.csv"):
        instant = get_relative_instant(int(row["dayOffset"]), hour=11.7)
        workspace.schedule_action(instant, create_sale, row)
