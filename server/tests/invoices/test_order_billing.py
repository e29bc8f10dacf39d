from tests.factories.invoices import (
    build_invoice_line,
    create_issued_advance,
    create_issued_correction,
    create_issued_order_invoice,
)
from tests.support.api import read_json


def get_order_billing(client, order):
    return read_json(client.get(f"/orders/{order['id']}/billing"))


def test_billing_lists_the_uninvoiced_quantity(client, order):
    line_id = get_order_billing(client, order)["lines"][0]["orderLineId"]
    invoiced_line = build_invoice_line(qty="0.5", orderLineId=line_id)
    create_issued_order_invoice(client, order, lines=[invoiced_line])

    [line] = get_order_billing(client, order)["lines"]

    assert (line["orderLineId"], line["qty"], line["gross"]) == (line_id, "1.5", "184.50")


def test_billing_deducts_advances_net_of_their_corrections(client, order):
    advance = create_issued_advance(client, order, "200.00")
    create_issued_correction(client, advance, advanceGross="95.00")

    billing = get_order_billing(client, order)

    assert [(item["net"], item["vat"]) for item in billing["advances"]] == [("77.24", "17.76")]
    assert billing["availableGross"] == "151.00"


def test_billing_is_empty_after_the_final_invoice(client, order):
    create_issued_advance(client, order, "95.00")
    create_issued_order_invoice(client, order)

    billing = get_order_billing(client, order)

    assert (billing["lines"], billing["advances"], billing["availableGross"]) == ([], [], "0.00")
