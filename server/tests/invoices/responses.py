"""Requests whose refusals tests inspect, and readers of invoice responses."""

from io import BytesIO

from pypdf import PdfReader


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


def read_pdf_text(content):
    """Return the text of all pages, with each run of whitespace as one space."""
    pages = PdfReader(BytesIO(content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
