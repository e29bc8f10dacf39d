"""Requests whose refusals tests inspect, and readers of invoice responses."""


def post_issue(client, invoice):
    return client.post(f"/invoices/{invoice['id']}/issue")


def post_order_invoice(client, order, **fields):
    return client.post("/invoices", json={"type": "invoice", "orderId": order["id"], **fields})


def post_correction(client, invoice, **fields):
    return client.post(f"/invoices/{invoice['id']}/corrections", json={"reason": "Błąd", **fields})


def read_totals(invoice):
    return invoice["totalNet"], invoice["totalVat"], invoice["totalGross"]


def read_rate_totals(invoice):
    return {total["vatRate"]: (total["net"], total["vat"]) for total in invoice["rateTotals"]}
