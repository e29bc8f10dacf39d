from uuid import uuid4

PRESSURE_ITEM = {"label": "Ciśnienie", "type": "number", "unit": "bar"}


def build_checklist_template():
    """The device kind is unique, because a kind has at most one template."""
    return {"deviceKind": f"Piec {uuid4().hex}", "items": [{**PRESSURE_ITEM}]}


def build_checklist_answer():
    return {**PRESSURE_ITEM, "position": 0, "numberValue": "1.5"}
