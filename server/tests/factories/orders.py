from io import BytesIO

from PIL import Image

from tests.factories.customers import create_customer
from tests.support.api import read_json


def build_order_line(**fields):
    """By default 2 x 100.00 of labour at 23%."""
    line = {"kind": "labour", "name": "Robocizna", "qty": "2", "vatRate": "23"}
    if "unitGross" not in fields:
        line["unitNet"] = "100.00"
    return {**line, **fields}


def create_order(client, customer=None, **fields):
    customer = customer or create_customer(client)
    order = {"customerId": customer["id"], "location": "workshop", "fault": "Nie drukuje"}
    return read_json(client.post("/orders", json={**order, **fields}))


def get_order(client, order):
    return read_json(client.get(f"/orders/{order['id']}"))


def patch_order(client, order, **fields):
    return client.patch(f"/orders/{order['id']}", json=fields)


def add_order_line(client, order, **fields):
    return read_json(client.post(f"/orders/{order['id']}/lines", json=build_order_line(**fields)))


def change_order_status(client, order, *statuses):
    """Move `order` through `statuses` and return it."""
    for status in statuses:
        order = read_json(client.post(f"/orders/{order['id']}/status", json={"status": status}))
    return order


def get_line_path(order):
    """Return the URL path of the first line of `order`."""
    return f"/orders/{order['id']}/lines/{order['lines'][0]['id']}"


def encode_photo():
    output_file = BytesIO()
    Image.new("RGB", (60, 40)).save(output_file, "JPEG")
    return output_file.getvalue()


def create_photo(client, order, **fields):
    path = f"/orders/{order['id']}/photos"
    return read_json(client.post(path, files={"file": encode_photo()}, data=fields))


def list_faults(client, **query):
    """Follow the cursor through pages of two, and return each order's fault."""
    page = read_json(client.get("/orders", params={**query, "limit": 2}))
    faults = [order["fault"] for order in page["items"]]
    if page["nextCursor"]:
        faults += list_faults(client, **{**query, "cursor": page["nextCursor"]})
    return faults
