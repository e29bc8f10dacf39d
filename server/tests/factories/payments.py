import secrets

from serwo.core.clock import get_today
from tests.factories.stock import create_supplier
from tests.support.api import read_json


def build_payable(supplier, **fields):
    """By default 123.00 gross, due today. With `vatAmounts`, an invoice issued outside KSeF."""
    today = get_today().isoformat()
    payable = {
        "supplierId": supplier["id"],
        "docNumber": f"FZ/{secrets.token_hex(4)}",
        "category": "Materiały",
        "dueDate": today,
        "gross": "123.00",
    }
    if "vatAmounts" in fields:
        payable |= {"issueDate": today, "ksefMarker": "BFK"}
    return {**payable, **fields}


def build_vat_amount(net="100.00", vat="23.00", vat_rate="23"):
    return {"vatRate": vat_rate, "net": net, "vat": vat}


def create_payable(client, supplier=None, **fields):
    supplier = supplier or create_supplier(client)
    return read_json(client.post("/payables", json=build_payable(supplier, **fields)))


def get_payable(client, payable):
    return read_json(client.get(f"/payables/{payable['id']}"))


def build_payment(document, amount, **fields):
    """`document` is an invoice or a payable."""
    id_field = "payableId" if "docNumber" in document else "invoiceId"
    return {id_field: document["id"], "amount": amount, "method": "transfer", **fields}


def create_payment(client, document, amount, **fields):
    return read_json(client.post("/payments", json=build_payment(document, amount, **fields)))
