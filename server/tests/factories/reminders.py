from datetime import timedelta

from serwo.core.clock import get_today
from tests.factories.invoices import create_issued_invoice
from tests.support.api import read_json


def format_relative_date(day_offset):
    return (get_today() + timedelta(days=day_offset)).isoformat()


def create_overdue_invoice(client, customer, **fields):
    """By default 246.00 gross, due yesterday."""
    return create_issued_invoice(
        client, customer, **{"dueDate": format_relative_date(-1), **fields}
    )


def build_reminder_request(*customers, **fields):
    return {"customerIds": [customer["id"] for customer in customers], "channel": "email", **fields}


def preview_reminders(client, *customers, **fields):
    request = build_reminder_request(*customers, **fields)
    return read_json(client.post("/reminders/preview", json=request))


def send_reminders(client, *customers, **fields):
    return read_json(client.post("/reminders", json=build_reminder_request(*customers, **fields)))


def read_skip_codes(result):
    return [customer["code"] for customer in result["skippedCustomers"]]
