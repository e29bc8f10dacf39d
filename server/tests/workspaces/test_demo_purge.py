from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.files import get_company_directory, open_atomic_file
from serwo.core.models import Base
from serwo.workspaces.tasks import purge_demo, purge_inactive_demos
from tests.factories.accounts import refresh_access
from tests.factories.contracts import create_contract
from tests.factories.customers import create_device
from tests.factories.integration import create_api_key
from tests.factories.invoices import (
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
)
from tests.factories.messages import create_customer_with_contacts, create_message
from tests.factories.orders import change_order_status, create_order
from tests.factories.payments import create_payable, create_payment
from tests.factories.stock import build_part_line, create_stocked_product, create_van
from tests.factories.sync import build_note_mutation, sync_mutations
from tests.factories.workspaces import create_demo_workspace


def get_file_path(client):
    return get_company_directory(client.company_id) / "photos" / "photo.jpg"


def populate_workspace(client):
    customer = create_customer_with_contacts(client)
    device = create_device(client, customer)
    create_contract(client, customer)
    lines = [build_part_line(create_stocked_product(client, 5), 2)]
    order = create_order(client, customer, deviceId=device["id"], lines=lines)
    sync_mutations(client, build_note_mutation(order))
    create_issued_advance(client, order, "10.00")
    change_order_status(client, order, "in_progress", "done")
    create_payment(client, create_issued_order_invoice(client, order), "10.00")
    create_issued_correction(client, create_issued_invoice(client, customer))
    create_payment(client, create_payable(client), "10.00")
    create_message(client, customer)
    create_van(client, client)
    create_api_key(client)
    with open_atomic_file(get_file_path(client)) as output_file:
        output_file.write(b"photo")


def count_rows(client):
    """Return the workspace's row count in each table that has any."""
    row_counts = {}
    with open_session() as session:
        for table in Base.metadata.sorted_tables:
            column = table.columns["company_id" if "company_id" in table.columns else "id"]
            statement = select(func.count()).where(column == client.company_id)
            if row_count := session.scalar(statement):
                row_counts[table.name] = row_count
    return row_counts


@pytest.fixture
def advance_days(time_machine):
    return lambda day_count: time_machine.move_to(get_now() + timedelta(days=day_count))


def test_purge_deletes_all_rows_and_files(demo_client, advance_days):
    populate_workspace(demo_client)
    advance_days(30)

    purge_inactive_demos()

    assert count_rows(demo_client) == {}
    assert not get_company_directory(demo_client.company_id).exists()


@pytest.mark.usefixtures("demo_client")
def test_purge_keeps_rows_and_files_of_newer_demo(anonymous_client, advance_days):
    advance_days(1)
    newer_client = create_demo_workspace(anonymous_client)
    populate_workspace(newer_client)
    expected_counts = count_rows(newer_client)
    advance_days(29)

    purge_inactive_demos()

    assert count_rows(newer_client) == expected_counts
    assert get_file_path(newer_client).exists()


def test_activity_postpones_purge(demo_client, advance_days):
    advance_days(20)
    refresh_access(demo_client)
    advance_days(20)

    purge_inactive_demos()

    assert demo_client.get("/profile").status_code == 200


def test_real_workspace_is_kept_even_if_named(owner_client, advance_days):
    create_order(owner_client)
    expected_counts = count_rows(owner_client)
    advance_days(400)

    purge_inactive_demos()
    purge_demo(owner_client.company_id)

    assert count_rows(owner_client) == expected_counts


def test_failed_file_deletion_keeps_demo_for_next_run(demo_client, advance_days):
    expected_counts = count_rows(demo_client)
    advance_days(30)

    with patch("shutil.rmtree", side_effect=PermissionError):
        purge_inactive_demos()

    assert count_rows(demo_client) == expected_counts
