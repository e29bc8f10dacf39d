"""Suppliers, their invoices for overheads, and the payments to them."""

from datetime import timedelta
from decimal import Decimal

from seed.catalog import VAT_RATE
from seed.clock import HISTORY_DAY_COUNT, WORKSPACE_CREATED_AT, get_relative_instant, set_clock
from seed.ksef import generate_ksef_number
from seed.workspace import Record, Workspace, read_rows
from serwo.core.clock import get_now, get_today
from serwo.core.money import round_money

OVERHEAD_INTERVAL_DAYS = 30


def pay_payable(workspace: Workspace, payable: Record) -> None:
    payment = {"payableId": payable["id"], "amount": payable["gross"], "method": "transfer"}
    workspace.office.post("/payments", payment)


def create_payable(workspace: Workspace, supplier: Record, net: str, fields: Record) -> None:
    today = get_today()
    vat = round_money(Decimal(net) * Decimal(VAT_RATE) / 100)
    document = {
        "supplierId": supplier["id"],
        "docNumber": f"FS {today:%j/%m/%Y}",
        "issueDate": today.isoformat(),
        "dueDate": (today + supplier["paymentTerm"]).isoformat(),
        "gross": str(Decimal(net) + vat),
        "vatAmounts": [{"vatRate": VAT_RATE, "net": net, "vat": str(vat)}],
        "ksefNumber": generate_ksef_number(supplier["nip"]),
    }
    payable = workspace.office.post("/payables", document | fields)
    workspace.schedule_action(get_now() + supplier["paymentDelay"], pay_payable, payable)


def create_supplier(workspace: Workspace, row: Record) -> None:
    code = row.pop("code")
    periods = {
        "paymentTerm": timedelta(days=int(row.pop("paymentTermDays"))),
        "paymentDelay": timedelta(days=int(row.pop("paymentDelayDays"))),
    }
    workspace.suppliers[code] = workspace.office.post("/suppliers", row) | periods


def seed_payables(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for row in read_rows("suppliers.csv"):
            create_supplier(workspace, row)
    for row in read_rows("overheads.csv"):
        supplier = workspace.suppliers[row["supplier"]]
        fields = {"category": row["category"], "deductionPct": row["deductionPct"]}
        last_day_offset = int(row["lastDayOffset"])
        for day_offset in range(last_day_offset, -HISTORY_DAY_COUNT, -OVERHEAD_INTERVAL_DAYS):
            instant = get_relative_instant(day_offset, hour=9)
            workspace.schedule_action(instant, create_payable, supplier, row["net"], fields)
