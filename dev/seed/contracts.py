"""Contracts with month-end counter readings. The previous month is not billed yet."""

from datetime import timedelta
from random import Random

from seed.clock import (
    HISTORY_DAY_COUNT,
    WORKSPACE_CREATED_AT,
    convert_day_offsets,
    get_relative_date,
    get_relative_instant,
    set_clock,
)
from seed.invoices import issue_draft, schedule_transfer
from seed.workspace import Record, Workspace, read_rows
from serwo.core.clock import get_today

COUNTERS = read_rows("counters.csv")
PRICE_COLUMNS = ("counterName", "includedUnits", "unitNet")
MONTH_START_OFFSETS = [
    offset for offset in range(-HISTORY_DAY_COUNT, 1) if get_relative_date(offset).day == 1
]


def create_contract(workspace: Workspace, row: Record) -> None:
    devices = {serial: workspace.devices[serial] for serial in row.pop("serials").split()}
    [row["customerId"]] = {device["customerId"] for device in devices.values()}
    row["deviceIds"] = [device["id"] for device in devices.values()]
    row["counterPrices"] = [
        {"deviceId": devices[counter["serial"]]["id"]}
        | {column: counter[column] for column in PRICE_COLUMNS}
        for counter in COUNTERS
        if counter["serial"] in devices
    ]
    convert_day_offsets(row, startDayOffset="start", endDayOffset="end")
    workspace.contracts |= dict.fromkeys(devices, workspace.office.post("/contracts", row))


def record_reading(workspace: Workspace, counter: Record, fields: Record) -> None:
    path = f"/devices/{workspace.devices[counter['serial']]['id']}/readings"
    workspace.clients["technician"].post(path, {"counterName": counter["counterName"]} | fields)


def schedule_readings(workspace: Workspace, counter: Record) -> None:
    """The opening reading is dated at the end of the month before the first billed one."""
    value = int(counter["openingValue"])
    random = Random(value)
    month_end_offsets = [offset - 1 for offset in MONTH_START_OFFSETS]
    opening_offset = month_end_offsets[0] - get_relative_date(month_end_offsets[0]).day
    opening = {"value": value, "readAt": get_relative_instant(opening_offset).isoformat()}
    workspace.schedule_action(WORKSPACE_CREATED_AT, record_reading, counter, opening)
    if "isLastReadingMissing" in counter:
        month_end_offsets.pop()
    for day_offset in month_end_offsets:
        value += round(int(counter["monthlyUnits"]) * random.uniform(0.8, 1.2))
        instant = get_relative_instant(day_offset, hour=14)
        workspace.schedule_action(instant, record_reading, counter, {"value": value})


def bill_previous_month(workspace: Workspace) -> None:
    month = f"{get_today() - timedelta(days=1):%Y-%m}"
    for draft in workspace.office.post("/billing-runs", {"month": month})["invoices"]:
        schedule_transfer(workspace, issue_draft(workspace, draft))


def seed_contracts(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for row in read_rows("contracts.csv"):
            create_contract(workspace, row)
    for counter in COUNTERS:
        schedule_readings(workspace, counter)
    for day_offset in MONTH_START_OFFSETS[:-1]:
        workspace.schedule_action(get_relative_instant(day_offset, hour=9), bill_previous_month)
