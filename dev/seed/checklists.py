"""Checklist templates, and their answers on orders."""

from seed.clock import WORKSPACE_CREATED_AT, set_clock
from seed.workspace import ApiClient, Record, Workspace, read_rows

ITEM_ROWS = read_rows("checklists.csv")
ITEM_COLUMNS = {"label", "type", "unit"}
ANSWER_COLUMNS = ITEM_COLUMNS | {"numberValue", "textValue"}


def select_items(device_kind: str, columns: set[str]) -> list[Record]:
    return [
        {column: row[column] for column in columns & row.keys()}
        for row in ITEM_ROWS
        if row["deviceKind"] == device_kind
    ]


def answer_checklist(client: ApiClient, order: Record, device_kind: str) -> None:
    """Answer all items of finished work, and otherwise the first half."""
    answers = [
        item | {"position": position, "isChecked": item["type"] == "tick"}
        for position, item in enumerate(select_items(device_kind, ANSWER_COLUMNS), start=1)
    ]
    if not order["workPerformed"]:
        answers = answers[: len(answers) // 2]
    if answers:
        client.patch(f"/orders/{order['id']}/checklist", {"answers": answers})


def seed_checklists(workspace: Workspace) -> None:
    with set_clock(WORKSPACE_CREATED_AT):
        for device_kind in sorted({row["deviceKind"] for row in ITEM_ROWS}):
            template = {"deviceKind": device_kind, "items": select_items(device_kind, ITEM_COLUMNS)}
            workspace.clients["owner"].post("/checklist-templates", template)
