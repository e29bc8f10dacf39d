"""Half a year of closed orders, then the current ones. `workspace.orders` is oldest first."""

from datetime import timedelta
from random import Random

from seed.clock import HISTORY_DAY_COUNT, get_relative_date, get_relative_instant, set_clock
from seed.workspace import Record, Workspace, read_rows

REPAIRS = {row["code"]: row for row in read_rows("repairs.csv")}
TECHNICIAN_LOGINS = ["technician", "secondTechnician", "thirdTechnician"]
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


def build_line(kind: str, name: str, qty: str, unit: str, unit_net: str) -> Record:
    return {
        "kind": kind,
        "name": name,
        "qty": qty,
        "unit": unit,
        "unitNet": unit_net,
        "vatRate": "23",
    }


def build_lines(repair: Record) -> list[Record]:
    lines = [build_line("labour", "Roboczogodzina serwisowa", repair["hours"], "godz.", "140.00")]
    if repair["location"] == "mobile":
        lines.append(build_line("labour", "Dojazd do klienta", "1", "usł.", "60.00"))
    if "part" in repair:
        lines.append(build_line("part", repair["part"], "1", "szt.", repair["partNet"]))
    return lines


def build_order(workspace: Workspace, row: Record) -> Record:
    device = workspace.devices[row["serial"]]
    repair = REPAIRS[row["repair"]]
    due_day_offset = int(row["dueDayOffset"])
    order = {
        "customerId": device["customerId"],
        "deviceId": device["id"],
        "location": repair["location"],
        "fault": repair["fault"],
        "priority": row.get("priority", "normal"),
        "dueDate": get_relative_date(due_day_offset).isoformat(),
    }
    if "technician" in row:
        order["technicianId"] = workspace.clients[row["technician"]].user["id"]
    if "visitHour" in row:
        visit = get_relative_instant(due_day_offset, float(row["visitHour"]))
        order["scheduledAt"] = visit.isoformat()
    if "in_progress" in TRANSITIONS_BY_STATUS[row["status"]]:
        order["lines"] = build_lines(repair)
    if "done" in TRANSITIONS_BY_STATUS[row["status"]]:
        order["workPerformed"] = repair["workPerformed"]
    return order


def change_status(workspace: Workspace, order: Record, *, status: str, login: str) -> Record:
    reason = CANCELLATION_REASON if status == "cancelled" else None
    client = workspace.office if reason else workspace.clients[login]
    return client.post(f"/orders/{order['id']}/status", {"status": status, "reason": reason})


def create_order(workspace: Workspace, row: Record) -> None:
    """Create the order that `row` describes, in the columns of `current_orders.csv`."""
    login = row.get("technician", "office")
    instant = get_relative_instant(int(row["dayOffset"]), float(row["hour"]))
    with set_clock(instant):
        order = workspace.office.post("/orders", build_order(workspace, row))
    for status in TRANSITIONS_BY_STATUS[row["status"]]:
        instant += TRANSITION_INTERVAL
        with set_clock(instant):
            order = change_status(workspace, order, status=status, login=login)
    if "note" in row:
        note = {"customerId": order["customerId"], "orderId": order["id"], "text": row["note"]}
        with set_clock(instant):
            workspace.clients[login].post("/notes", note)
    workspace.orders.append(order)


def generate_history_rows(workspace: Workspace) -> list[Record]:
    """Return one closed order for each past working day."""
    random = Random(1)
    rows = []
    for day_offset in range(-HISTORY_DAY_COUNT, FIRST_CURRENT_DAY_OFFSET):
        if get_relative_date(day_offset).weekday() >= SATURDAY:
            continue
        device = random.choice(list(workspace.devices.values()))
        repairs = [code for code, repair in REPAIRS.items() if repair["kind"] == device["kind"]]
        rows.append(
            {
                "dayOffset": day_offset,
                "hour": random.uniform(8, 13),
                "serial": device["serial"],
                "repair": random.choice(repairs),
                "status": "cancelled" if random.random() < 0.04 else "handed_over",
                "technician": random.choice(TECHNICIAN_LOGINS),
                "dueDayOffset": day_offset + 2,
            }
        )
    return rows


def seed_orders(workspace: Workspace) -> None:
    for row in generate_history_rows(workspace) + read_rows("current_orders.csv"):
        create_order(workspace, row)
