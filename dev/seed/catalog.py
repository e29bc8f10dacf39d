"""The catalogue of parts and labour."""

from seed.clock import WORKSPACE_CREATED_AT, set_clock
from seed.workspace import Record, Workspace, read_rows

VAT_RATE = "23"


def build_line(product: Record, qty: str) -> Record:
    """Return an order or invoice line for `qty` of `product` at its list price."""
    return {
        "productId": product["id"],
        "name": product["name"],
        "unit": product["unit"],
        "qty": qty,
        "unitNet": product["priceNet"],
        "vatRate": product["vatRate"],
    }


def seed_catalog(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for row in read_rows("products.csv"):
            product = workspace.office.post("/products", row | {"vatRate": VAT_RATE})
            workspace.products[product["sku"]] = product
