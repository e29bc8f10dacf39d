"""Issuing and paying the documents of orders, contracts and counter sales."""

from datetime import timedelta
from random import Random

from seed.clock import get_relative_date
from seed.ksef import generate_ksef_number
from seed.workspace import Record, Workspace
from serwo.core.clock import get_now, get_today

LAST_KSEF_SUBMISSION_DATE = get_relative_date(-2)
PAYMENT_DELAY_RANGE_DAYS = (6, 16)


def issue_draft(workspace: Workspace, draft: Record) -> Record:
    invoice = workspace.office.post(f"/invoices/{draft['id']}/issue")
    if invoice["isTaxInvoice"] and get_today() <= LAST_KSEF_SUBMISSION_DATE:
        ksef_number = generate_ksef_number(invoice["seller"]["nip"])
        workspace.office.put(f"/invoices/{invoice['id']}/ksef-number", {"ksefNumber": ksef_number})
    return invoice


def issue_document(workspace: Workspace, fields: Record) -> Record:
    return issue_draft(workspace, workspace.office.post("/invoices", fields))


def pay_invoice(workspace: Workspace, invoice: Record, amount: str) -> None:
    payment = {"invoiceId": invoice["id"], "amount": amount, "method": invoice["paymentMethod"]}
    workspace.office.post("/payments", payment)


def schedule_transfer(workspace: Workspace, invoice: Record) -> None:
    delay = timedelta(days=Random(invoice["number"]).randint(*PAYMENT_DELAY_RANGE_DAYS))
    workspace.schedule_action(get_now() + delay, pay_invoice, invoice, invoice["totalGross"])


def issue_advance(workspace: Workspace, order: Record, *, gross: str) -> None:
    fields = {"type": "advance", "orderId": order["id"], "advanceGross": gross}
    pay_invoice(workspace, issue_document(workspace, fields), gross)


def invoice_order(workspace: Workspace, order: Record) -> None:
    """A business pays an invoice by transfer, and a consumer pays a receipt by card."""
    if workspace.customers[order["customerName"]]["nip"]:
        invoice = issue_document(workspace, {"type": "invoice", "orderId": order["id"]})
        schedule_transfer(workspace, invoice)
    else:
        fields = {"type": "receipt", "orderId": order["id"], "paymentMethod": "card"}
        receipt = issue_document(workspace, fields)
        pay_invoice(workspace, receipt, receipt["totalGross"])
