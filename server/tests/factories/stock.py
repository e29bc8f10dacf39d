import secrets

from serwo.catalog.models import Product
from serwo.catalog.schemas import ProductCreate
from serwo.core.database import open_session
from serwo.stock.opening_stock import post_opening_stock
from tests.factories.orders import build_order_line
from tests.support.api import read_items, read_json


def build_product(**fields):
    """By default a part that sells for 48.00 net at 23%."""
    product = {
        "sku": f"SKU-{secrets.token_hex(4)}",
        "name": "Rolka pobierająca",
        "unit": "szt.",
        "priceNet": "48.00",
        "vatRate": "23",
    }
    return {**product, **fields}


def create_product(client, **fields):
    return read_json(client.post("/products", json=build_product(**fields)))


def insert_products(client, product_count):
    """Store many parts without a request for each, and return their ids."""
    requests = [ProductCreate.model_validate(build_product()) for _ in range(product_count)]
    with open_session(client.company_id) as session:
        session.add_all(Product(**request.get_fields()) for request in requests)
    return [request.id for request in requests]


def store_opening_stock(client, quantities):
    with open_session(client.company_id) as session:
        post_opening_stock(session, quantities=quantities)


def get_product(client, product):
    return read_json(client.get(f"/products/{product['id']}"))


def create_supplier(client, **fields):
    return read_json(client.post("/suppliers", json={"name": "Hurtownia Toner", **fields}))


def get_main_warehouse(client):
    return next(item for item in read_json(client.get("/warehouses"))["items"] if item["isMain"])


def create_van(owner_client, technician_client=None, **fields):
    technician_id = technician_client.user["id"] if technician_client else None
    van = {"name": "Bus 1", "isVan": True, "technicianId": technician_id}
    return read_json(owner_client.post("/warehouses", json={**van, **fields}))


def build_stock_line(product, qty, **fields):
    return {"productId": product["id"], "qty": str(qty), **fields}


def build_part_line(product, qty):
    """An order line that takes `qty` of `product` from stock."""
    return build_order_line(
        kind="part",
        productId=product["id"],
        name=product["name"],
        qty=str(qty),
        unitNet=product["priceNet"],
    )


def create_stock_document(client, document_type, lines, warehouse=None, **fields):
    """Create a draft, by default in the main warehouse."""
    warehouse = warehouse or get_main_warehouse(client)
    document = {"type": document_type, "warehouseId": warehouse["id"], "lines": lines}
    return read_json(client.post("/stock-docs", json={**document, **fields}))


def send_posting(client, document):
    return client.post(f"/stock-docs/{document['id']}/post")


def post_stock_document(client, document):
    return read_json(send_posting(client, document))


def receive_stock(client, product, qty, warehouse=None, *, unit_cost="20.00", **fields):
    """Post a PZ and return it."""
    lines = [build_stock_line(product, qty, unitCost=unit_cost)]
    draft = create_stock_document(client, "PZ", lines, warehouse, **fields)
    return post_stock_document(client, draft)


def issue_stock(client, product, qty, warehouse=None, **fields):
    """Post a WZ and return it."""
    lines = [build_stock_line(product, qty)]
    draft = create_stock_document(client, "WZ", lines, warehouse, **fields)
    return post_stock_document(client, draft)


def get_stock_qty(client, product, warehouse=None):
    warehouse = warehouse or get_main_warehouse(client)
    query = {"productId": product["id"], "warehouseId": warehouse["id"]}
    quantities = read_items(client.get("/stock-levels", params=query), "qty")
    return quantities[0] if quantities else "0"


def create_stocked_product(client, qty, warehouse=None, **fields):
    """Create a part and receive `qty` of it at 20.00 each."""
    product = create_product(client, **fields)
    receive_stock(client, product, qty, warehouse)
    return product


def get_stock_document(client, document_id):
    return read_json(client.get(f"/stock-docs/{document_id}"))
