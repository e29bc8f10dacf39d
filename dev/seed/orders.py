"""Half a year of closed orders, then the current ones."""

from datetime import datetime, timedelta
from random import Random

from seed.catalog import build_line
from seed.checklists import answer_checklist
from seed.clock import HISTORY_DAY_COUNT, get_relative_date, get_relative_instant
from seed.drawings import PHOTO_RENDERERS, build_signature_path, encode_photo
from seed.invoices import invoice_order, issue_advance
from seed.messages import send_order_message
from seed.workspace import ApiClient, Record, Workspace, read_rows
from serwo.core.clock import get_now

REPAIRS = {row["code"]: row for row in read_rows("repairs.csv")}
TRANSITIONS_BY_STATUS = {
    "new": [],
    "assigned": [],
    "in_progress": ["in_progress"],
    "waiting_parts": ["in_progress", "waiting_parts"],
    "done": ["in_progress", "done"],
    "handed_over": ["in_progress", "done", "handed_over"],
    "cancelled": ["cancelled"],
}
TRANSITION_INTERVAL = timedelta(minutes=55)
CANCELLATION_REASON = "Klient zrezygnował po wycenie"
# `current_orders.csv` covers the days from this offset onwards.
FIRST_CURRENT_DAY_OFFSET = -6
SATURDAY = 5
DAILY_ORDER_PROBABILITY = 0.3
COPIED_COLUMNS = {"priority", "coverage", "costLimitGross", "accessories", "deviceCondition"}
MESSAGE_TEMPLATE_BY_STATUS = {"waiting_parts": "waiting_parts", "done": "ready_for_pickup"}


def build_lines(workspace: Workspace, repair: Record) -> list[Record]:
    quantities = {"RBH": repair["hours"]}
    if repair["location"] == "mobile":
        quantities["DOJ-M"] = "1"
    if "sku" in repair:
        quantities[repair["sku"]] = "1"
    return [
        build_line(workspace.products[sku], qty) | {"kind": workspace.products[sku]["kind"]}
        for sku, qty in quantities.items()
    ]


def build_order(workspace: Workspace, row: Record) -> Record:
    device = workspace.devices[row["serial"]]
    repair = REPAIRS[row["repair"]]
    due_day_offset = int(row["dueDayOffset"])
    order = {
        "customerId": device["customerId"],
        "deviceId": device["id"],
        "location": repair["location"],
        "fault": repair["fault"],
        "isInspection": row["repair"].endswith("_inspection"),
        "dueDate": get_relative_date(due_day_offset).isoformat(),
        **{column: row[column] for column in COPIED_COLUMNS & row.keys()},
    }
    if row.get("coverage") == "contract":
        order["contractId"] = workspace.contracts[row["serial"]]["id"]
    if "technician" in row:
        order["technicianId"] = workspace.clients[row["technician"]].user["id"]
    if "visitHour" in row:
        visit = get_relative_instant(due_day_offset, float(row["visitHour"]))
        order["scheduledAt"] = visit.isoformat()
    if "in_progress" in TRANSITIONS_BY_STATUS[row["status"]]:
        order["lines"] = build_lines(workspace, repair)
    if "done" in TRANSITIONS_BY_STATUS[row["status"]]:
        order["workPerformed"] = repair["workPerformed"]
    return order


def get_assignee(workspace: Workspace, row: Record) -> ApiClient:
    return workspace.clients[row.get("technician", "office")]


def change_status(workspace: Workspace, order: Record, row: Record, status: str) -> None:
    path = f"/orders/{order['id']}"
    reason = CANCELLATION_REASON if status == "cancelled" else None
    client = workspace.office if reason else get_assignee(workspace, row)
    if status == "done" and "signerName" in row:
        signature = {"signerName": row["signerName"], "path": build_signature_path()}
        client.post(f"{path}/signature", signature)
    client.post(f"{path}/status", {"status": status, "reason": reason})
    if status == "handed_over" and order["coverage"] == "paid":
        invoice_order(workspace, order)


def create_order(workspace: Workspace, row: Record) -> Record:
    """Create the order that `row` describes, in the columns of `current_orders.csv`."""
    order = workspace.office.post("/orders", build_order(workspace, row))
    for index, status in enumerate(TRANSITIONS_BY_STATUS[row["status"]], start=1):
        instant = get_now() + index * TRANSITION_INTERVAL
        workspace.schedule_action(instant, change_status, order, row, status)
    return order


def upload_photos(workspace: Workspace, order: Record, row: Record) -> None:
    for stage in ("before", "after"):
        image = PHOTO_RENDERERS[row["repair"]](is_faulty=stage == "before")
        get_assignee(workspace, row).post(
            f"/orders/{order['id']}/photos",
            data={"stage": stage},
            files={"file": (f"{stage}.jpg", encode_photo(image))},
        )


def create_estimate(workspace: Workspace, order: Record, status: str) -> None:
    path = f"/orders/{order['id']}/estimates"
    estimate = workspace.office.post(path, {})["estimate"]
    if status != "pending":
        answer = {"isAccepted": status == "accepted"}
        workspace.office.post(f"{path}/{estimate['id']}/answer", answer)


def create_current_order(workspace: Workspace, row: Record) -> None:
    order = create_order(workspace, row)
    if "estimateStatus" in row:
        create_estimate(workspace, order, row["estimateStatus"])
    if order["lines"]:
        answer_checklist(get_assignee(workspace, row), order, REPAIRS[row["repair"]]["kind"])
    if "advanceGross" in row:
        issue_advance(workspace, order, gross=row["advanceGross"])
    if order["lines"] and row["repair"] in PHOTO_RENDERERS:
        upload_photos(workspace, order, row)
    if "note" in row:
        note = {"customerId": order["customerId"], "orderId": order["id"], "text": row["note"]}
        get_assignee(workspace, row).post("/notes", note)
    if order["location"] == "workshop" and row["status"] in MESSAGE_TEMPLATE_BY_STATUS:
        instant = get_now() + len(TRANSITIONS_BY_STATUS[row["status"]]) * TRANSITION_INTERVAL
        template_key = MESSAGE_TEMPLATE_BY_STATUS[row["status"]]
        workspace.schedule_action(instant, send_order_message, order, template_key)


def generate_history_rows(workspace: Workspace) -> list[Record]:
    """Return at most one closed order for each past working day."""
    random = Random(1)
    rows = []
    for day_offset in range(-HISTORY_DAY_COUNT, FIRST_CURRENT_DAY_OFFSET):
        is_weekend = get_relative_date(day_offset).weekday() >= SATURDAY
        if is_weekend or random.random() > DAILY_ORDER_PROBABILITY:
            continue
        device = random.choice(list(workspace.devices.values()))
        repair = random.choice([row for row in REPAIRS.values() if row["kind"] == device["kind"]])
        rows.append(
            {
                "dayOffset": day_offset,
                "hour": random.uniform(8, 13),
                "serial": device["serial"],
                "repair": repair["code"],
                "status": "cancelled" if random.random() < 0.04 else "handed_over",
                "technician": repair["technician"],
                "dueDayOffset": day_offset + 2,
            }
        )
    return rows


def get_creation_instant(row: Record) -> datetime:
    return get_relative_instant(int(row["dayOffset"]), float(row["hour"]))


def seed_orders(workspace: Workspace) -> None:
    for row in generate_history_rows(workspace):
        workspace.schedule_action(get_creation_instant(row), create_order, row)
    for row in read_rows("current_orders.csv"):
        workspace.schedule_action(get_creation_instant(row), create_current_order, row)
