"""Vans, periodic deliveries and transfers up to `stock_targets.csv`, a stocktake and a draft."""

from collections import defaultdict
from decimal import Decimal

from seed.clock import HISTORY_DAY_COUNT, WORKSPACE_CREATED_AT, get_relative_instant, set_clock
from seed.payables import create_payable
from seed.workspace import Record, Workspace, read_rows
from serwo.core.clock import get_today

STOCK_TARGETS = read_rows("stock_targets.csv")
VAN_NAME_BY_LOGIN = {"technician": "Bus 1", "secondTechnician": "Bus 2"}
DELIVERY_INTERVAL_DAYS = 28
STOCKTAKE_DAY_OFFSET = -8
STOCKTAKE_DIFFERENCES = {"PAP-A4": -3, "RL-258": 1, "PS-4G": -1, "TN-324K": 0, "SSD-1T": 0}
DRAFT_DELIVERY_QUANTITIES = {"FU-8690": 3, "TN-324Y": 4, "PT-258": 1}


def get_quantities(workspace: Workspace, warehouse: Record) -> dict[str, Decimal]:
    """Return the stock level of each SKU in `warehouse`."""
    stock = workspace.office.get("/stock-quantities", params={"warehouseId": warehouse["id"]})
    return {
        sku: Decimal(stock["quantities"].get(product["id"], 0))
        for sku, product in workspace.products.items()
    }


def create_draft(workspace: Workspace, fields: Record, quantities: Record) -> Record:
    lines = [
        {
            "productId": workspace.products[sku]["id"],
            "qty": str(qty),
            "unitCost": workspace.products[sku]["costNet"],
        }
        for sku, qty in quantities.items()
    ]
    document = {"warehouseId": workspace.main_warehouse["id"], "lines": lines}
    return workspace.office.post("/stock-docs", document | fields)


def post_document(workspace: Workspace, draft: Record) -> Record:
    return workspace.office.post(f"/stock-docs/{draft['id']}/post")


def create_delivery_draft(workspace: Workspace, supplier: Record, quantities: Record) -> Record:
    reference_number = f"WZ {get_today():%j/%Y}"
    fields = {"type": "PZ", "supplierId": supplier["id"], "referenceNumber": reference_number}
    return create_draft(workspace, fields, quantities)


def receive_delivery(workspace: Workspace, supplier: Record, quantities: Record) -> None:
    document = post_document(workspace, create_delivery_draft(workspace, supplier, quantities))
    fields = {"category": "Części i towary", "stockDocumentId": document["id"]}
    create_payable(workspace, supplier, document["totalValue"], fields)


def replenish_stock(workspace: Workspace) -> None:
    main_levels = get_quantities(workspace, workspace.main_warehouse)
    van_levels = {login: get_quantities(workspace, van) for login, van in workspace.vans.items()}
    deliveries: dict[str, Record] = defaultdict(dict)
    transfers: dict[str, Record] = defaultdict(dict)
    for target in STOCK_TARGETS:
        sku, login = target["sku"], target.get("van")
        van_deficit = Decimal(target["vanQty"]) - van_levels[login][sku] if login else 0
        total_deficit = Decimal(target["mainQty"]) - main_levels[sku] + van_deficit
        if van_deficit > 0:
            transfers[login][sku] = van_deficit
        if total_deficit > 0:
            deliveries[target["supplier"]][sku] = total_deficit
    for code, quantities in deliveries.items():
        receive_delivery(workspace, workspace.suppliers[code], quantities)
    for login, quantities in transfers.items():
        fields = {"type": "MM", "targetWarehouseId": workspace.vans[login]["id"]}
        post_document(workspace, create_draft(workspace, fields, quantities))


def post_stocktake(workspace: Workspace) -> None:
    levels = get_quantities(workspace, workspace.main_warehouse)
    counts = {sku: levels[sku] + difference for sku, difference in STOCKTAKE_DIFFERENCES.items()}
    fields = {"type": "INW", "note": "Spis kontrolny regału A"}
    post_document(workspace, create_draft(workspace, fields, counts))


def seed_stock(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        [workspace.main_warehouse] = workspace.office.get("/warehouses")["items"]
        for login, name in VAN_NAME_BY_LOGIN.items():
            van = {"name": name, "isVan": True, "technicianId": workspace.clients[login].user["id"]}
            workspace.vans[login] = workspace.clients["owner"].post("/warehouses", van)
    for day_offset in range(-HISTORY_DAY_COUNT, 0, DELIVERY_INTERVAL_DAYS):
        workspace.schedule_action(get_relative_instant(day_offset, hour=7), replenish_stock)
    workspace.schedule_action(get_relative_instant(STOCKTAKE_DAY_OFFSET, hour=16), post_stocktake)
    workspace.schedule_action(
        get_relative_instant(0, hour=7),
        create_delivery_draft,
        workspace.suppliers["copier_parts"],
        DRAFT_DELIVERY_QUANTITIES,
    )
