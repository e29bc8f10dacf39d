"""Issuing in a real workspace needs `complete_company_details` first. A demo is ready."""

from tests.factories.customers import create_customer
from tests.factories.stock import post_stock_document, receive_stock
from tests.support.api import read_json


def build_invoice_line(**fields):
    """By default 2 x 100.00 at 23%, which is 246.00 gross."""
    price = {} if "unitGross" in fields else {"unitNet": "100.00"}
    return {"name": "Naprawa", "qty": "2", "vatRate": "23", **price, **fields}


def build_corrected_line(line, **fields):
    """Return the correction of `line`, an item of an invoice's `currentLines`."""
    values = {name: line[name] for name in ("name", "qty", "unitNet", "unitGross", "vatRate")}
    return {"correctsLineId": line["id"], **values, **fields}


def create_invoice(client, customer=None, **fields):
    """Create a draft. Pass `customerId=None` for a receipt with no customer."""
    if "customerId" not in fields:
        fields["customerId"] = (customer or create_customer(client))["id"]
    invoice = {"type": "invoice", "lines": [build_invoice_line()]}
    return read_json(client.post("/invoices", json={**invoice, **fields}))


def post_order_invoice(client, order, **fields):
    return client.post("/invoices", json={"type": "invoice", "orderId": order["id"], **fields})


def create_order_invoice(client, order, **fields):
    """Create a draft from the uninvoiced lines of `order`."""
    return read_json(post_order_invoice(client, order, **fields))


def post_correction(client, invoice, **fields):
    return client.post(f"/invoices/{invoice['id']}/corrections", json={"reason": "Zwrot", **fields})


def create_correction(client, invoice, **fields):
    """Create a draft correction. By default it sets the first line's qty to 1."""
    if not fields.keys() & {"lines", "advanceGross", "buyer"}:
        fields["lines"] = [build_corrected_line(invoice["currentLines"][0], qty="1")]
    return read_json(post_correction(client, invoice, **fields))


def get_invoice(client, invoice):
    return read_json(client.get(f"/invoices/{invoice['id']}"))


def post_issue(client, invoice):
    return client.post(f"/invoices/{invoice['id']}/issue")


def issue_invoice(client, invoice):
    return read_json(post_issue(client, invoice))


def convert_invoice(client, source, **fields):
    """Create the draft invoice of an issued pro forma or receipt."""
    return read_json(client.post(f"/invoices/{source['id']}/convert", json=fields))


def create_issued_invoice(client, customer=None, **fields):
    return issue_invoice(client, create_invoice(client, customer, **fields))


def create_issued_order_invoice(client, order, **fields):
    return issue_invoice(client, create_order_invoice(client, order, **fields))


def create_issued_advance(client, order, gross, **fields):
    return create_issued_order_invoice(client, order, type="advance", advanceGross=gross, **fields)


def create_issued_correction(client, invoice, **fields):
    return issue_invoice(client, create_correction(client, invoice, **fields))


def create_delivered_sale(client, product, **fields):
    """Receive 2 of `product` at 20.00, sell them without an order and post the sale's WZ."""
    receive_stock(client, product, 2)
    lines = [build_invoice_line(productId=product["id"])]
    invoice = create_issued_invoice(client, lines=lines, **fields)
    post_stock_document(client, read_json(client.post(f"/invoices/{invoice['id']}/stock-issue")))
    return invoice


def return_sold_part(client, invoice):
    """Correct a delivered sale from 2 parts to 1 and post the correction's PZ."""
    correction = create_issued_correction(client, invoice)
    return post_stock_document(client, {"id": correction["stockDocumentId"]})


def read_totals(invoice):
    return invoice["totalNet"], invoice["totalVat"], invoice["totalGross"]


def read_rate_totals(invoice):
    return {total["vatRate"]: (total["net"], total["vat"]) for total in invoice["rateTotals"]}
