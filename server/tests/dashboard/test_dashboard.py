from serwo.core.clock import get_today
from tests.factories.accounts import create_login
from tests.factories.customers import create_customer
from tests.factories.invoices import create_issued_invoice
from tests.factories.orders import change_order_status, create_order
from tests.factories.payments import create_payment
from tests.factories.reminders import create_overdue_invoice
from tests.factories.stock import build_part_line, create_stocked_product
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_json


def get_dashboard(client):
    return read_json(client.get("/dashboard"))


def list_completed_steps(client):
    return [
        name for name, is_complete in get_dashboard(client)["firstSteps"].items() if is_complete
    ]


def test_today_orders_are_counted_by_status(office_client, technician_client):
    create_order(office_client)
    create_order(office_client)
    create_order(office_client, technicianId=technician_client.user["id"])

    counts = get_dashboard(office_client)["todayOrderCounts"]

    assert (counts["new"], counts["assigned"], counts["done"]) == (2, 1, 0)


def test_open_order_count_covers_own_open_orders(office_client, technician_client):
    technician_id = technician_client.user["id"]
    create_order(office_client)
    create_order(office_client, technicianId=technician_id)
    cancelled_order = create_order(office_client, technicianId=technician_id)
    change_order_status(office_client, cancelled_order, "cancelled")

    assert get_dashboard(technician_client)["myOpenOrderCount"] == 1


def test_overdue_total_is_balance_of_overdue_invoices(owner_client, office_client):
    complete_company_details(owner_client)
    invoice = create_overdue_invoice(office_client, create_customer(office_client))
    create_payment(office_client, invoice, "46.00")
    create_issued_invoice(office_client, dueDate=get_today().isoformat())

    dashboard = get_dashboard(office_client)

    assert (dashboard["overdueTotal"], dashboard["overdueCount"]) == ("200.00", 1)


def test_low_stock_count_excludes_product_at_minimum(office_client):
    create_stocked_product(office_client, 1, minStock="2")
    create_stocked_product(office_client, 2, minStock="2")

    assert get_dashboard(office_client)["lowStockCount"] == 1


def test_office_gets_orders_with_short_items(office_client):
    lines = [build_part_line(create_stocked_product(office_client, 1), 3)]
    order = create_order(office_client, lines=lines)
    order = change_order_status(office_client, order, "in_progress", "done")

    assert get_dashboard(office_client)["pendingStockIssues"] == [order["pendingStockIssue"]]


def test_technician_gets_no_office_fields(technician_client):
    expected_fields = {"todayOrderCounts", "myOpenOrderCount", "lowStockCount", "dueDeviceCount"}

    assert set(get_dashboard(technician_client)) == expected_fields


def test_other_company_does_not_change_dashboard(owner_client, other_company_client):
    expected_dashboard = get_dashboard(owner_client)

    create_login(other_company_client)
    create_order(other_company_client)
    complete_company_details(other_company_client)
    create_overdue_invoice(other_company_client, create_customer(other_company_client))
    create_stocked_product(other_company_client, 1, minStock="2")

    assert get_dashboard(owner_client) == expected_dashboard


def test_new_workspace_has_no_completed_step(owner_client):
    assert list_completed_steps(owner_client) == []


def test_first_steps_follow_records(owner_client):
    complete_company_details(owner_client)
    create_login(owner_client)
    create_customer(owner_client)

    assert list_completed_steps(owner_client) == ["hasCompanyData", "hasStaff", "hasCustomer"]


def test_first_steps_are_absent_when_complete(owner_client):
    complete_company_details(owner_client)
    create_login(owner_client)
    create_order(owner_client)

    assert "firstSteps" not in get_dashboard(owner_client)


def test_office_gets_no_first_steps(office_client):
    assert "firstSteps" not in get_dashboard(office_client)
