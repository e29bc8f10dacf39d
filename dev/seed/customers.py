"""Customers with their devices and notes."""

from seed.clock import WORKSPACE_CREATED_AT, convert_day_offsets, set_clock
from seed.workspace import Record, Workspace, read_rows


def create_customer(workspace: Workspace, row: Record) -> None:
    note = row.pop("note", None)
    customer = workspace.office.post("/customers", row)
    workspace.customers[customer["name"]] = customer
    if note:
        workspace.office.post("/notes", {"customerId": customer["id"], "text": note})


def create_device(workspace: Workspace, row: Record) -> None:
    row["customerId"] = workspace.customers[row.pop("customer")]["id"]
    convert_day_offsets(row, warrantyDayOffset="warrantyEnd", serviceDayOffset="nextServiceDate")
    workspace.devices[row["serial"]] = workspace.office.post("/devices", row)


def seed_customers(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for row in read_rows("customers.csv"):
            create_customer(workspace, row)
        for row in read_rows("devices.csv"):
            create_device(workspace, row)
