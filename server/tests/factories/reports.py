from serwo.core.clock import get_today
from tests.factories.orders import build_order_line, change_order_status, create_order
from tests.support.api import read_json


def request_report(client, path, date_from=None, date_to=None, **query):
    """GET `/reports/{path}`, by default for today."""
    period = {"dateFrom": str(date_from or get_today()), "dateTo": str(date_to or get_today())}
    return client.get(f"/reports/{path}", params=period | query)


def get_report(client, path, date_from=None, date_to=None, **query):
    return read_json(request_report(client, path, date_from, date_to, **query))


def read_series(report):
    return [point["value"] for point in report["series"]]


def read_columns(rows, *field_names):
    return [tuple(row[name] for name in field_names) for row in rows]


def close_order(client, order):
    return change_order_status(client, order, "in_progress", "done", "handed_over")


def create_closed_order(technician_client, labour_net, *other_lines, **fields):
    lines = [build_order_line(qty="1", unitNet=labour_net), *other_lines]
    technician_id = technician_client.user["id"]
    order = create_order(technician_client, technicianId=technician_id, lines=lines, **fields)
    return close_order(technician_client, order)
