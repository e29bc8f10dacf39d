"""Service contracts, invoiced in arrears. The previous month is not invoiced yet."""

from datetime import timedelta

from seed.catalog import VAT_RATE
from seed.clock import (
    HISTORY_DAY_COUNT,
    WORKSPACE_CREATED_AT,
    get_relative_date,
    get_relative_instant,
    set_clock,
)
from seed.invoices import issue_document, schedule_transfer
from seed.workspace import Record, Workspace, read_rows
from serwo.core.clock import get_today


def create_contract(workspace: Workspace, row: Record) -> None:
    devices = [workspace.devices[serial] for serial in row.pop("serials").split()]
    row["customerId"] = devices[0]["customerId"]
    row["deviceIds"] = [device["id"] for device in devices]
    row["includedVisits"] = int(row["includedVisits"])
    row["start"] = get_relative_date(int(row.pop("startDayOffset"))).isoformat()
    if "endDayOffset" in row:
        row["end"] = get_relative_date(int(row.pop("endDayOffset"))).isoformat()
    workspace.office.post("/contracts", row)


def invoice_contracts(workspace: Workspace) -> None:
    name = f"Abonament serwisowy za {get_today() - timedelta(days=1):%m/%Y}"
    for contract in workspace.office.get("/contracts", params={"isActive": True})["items"]:
        line = {"name": name, "unit": "mies.", "qty": "1", "vatRate": VAT_RATE}
        lines = [line | {"unitNet": contract["monthlyNet"]}]
        fields = {"type": "invoice", "customerId": contract["customerId"], "lines": lines}
        schedule_transfer(workspace, issue_document(workspace, fields))


def seed_contracts(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for row in read_rows("contracts.csv"):
            create_contract(workspace, row)
    month_start_offsets = [
        offset for offset in range(-HISTORY_DAY_COUNT, 1) if get_relative_date(offset).day == 1
    ]
    for day_offset in month_start_offsets[:-1]:
        workspace.schedule_action(get_relative_instant(day_offset, hour=9), invoice_contracts)
