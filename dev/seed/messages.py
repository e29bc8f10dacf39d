"""Messages to customers, and a payment reminder."""

from uuid import UUID

from seed.clock import get_relative_instant
from seed.workspace import Record, Workspace, read_rows
from serwo.core.database import open_session
from serwo.core.records import get_record
from serwo.messages.delivery import mark_sent, record_failure
from serwo.messages.models import Message, MessageFailureCode

REMINDER_DAY_OFFSETS = {"Klub Fitness Forma": -60, "Studio Grafit": -3}


def record_delivery(workspace: Workspace, message: Record, failure_code: str | None = None) -> None:
    """Store the result of delivering `message`, because no worker runs during the seed."""
    with open_session(UUID(workspace.office.company["id"])) as session:
        stored_message = get_record(session, Message, UUID(message["id"]))
        if failure_code:
            record_failure(stored_message, MessageFailureCode(failure_code))
        else:
            mark_sent(stored_message)


def send_order_message(workspace: Workspace, order: Record, template_key: str) -> None:
    references = {"customerId": order["customerId"], "orderId": order["id"]}
    text = workspace.office.get(f"/message-templates/{template_key}/render", params=references)
    message = references | {"channel": "sms", "body": text["body"]}
    record_delivery(workspace, workspace.office.post("/messages", message))


def send_message(workspace: Workspace, row: Record) -> None:
    message = {
        "customerId": workspace.customers[row["customer"]]["id"],
        "channel": row["channel"],
        "subject": row.get("subject"),
        "body": row["body"],
    }
    record_delivery(workspace, workspace.office.post("/messages", message), row.get("failureCode"))


def send_reminder(workspace: Workspace, customer: Record) -> None:
    request = {"channel": "email", "customerIds": [customer["id"]]}
    [message] = workspace.office.post("/reminders", request)["messages"]
    record_delivery(workspace, message)


def seed_messages(workspace: Workspace) -> None:
    for row in read_rows("messages.csv"):
        instant = get_relative_instant(int(row["dayOffset"]), hour=10.4)
        workspace.schedule_action(instant, send_message, row)
    for name, day_offset in REMINDER_DAY_OFFSETS.items():
        instant = get_relative_instant(day_offset, hour=9.3)
        workspace.schedule_action(instant, send_reminder, workspace.customers[name])
