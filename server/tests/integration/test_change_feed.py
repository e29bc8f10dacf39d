from uuid import uuid4

import pytest
from sqlalchemy import delete, select, text, update

from serwo.companies.models import Company
from serwo.core.database import open_session, roll_back_session
from serwo.core.records import add_record
from serwo.core.tenancy import set_company_id
from serwo.customers.models import Customer
from serwo.integration.models import record_changes
from tests.factories.customers import create_customer
from tests.factories.integration import create_main_edition_client
from tests.factories.orders import build_order_line, create_order
from tests.support.api import read_field_errors, read_json, read_refusal


def read_names(changes):
    return sorted(change["data"]["name"] for change in changes)


def test_feed_starts_with_records_older_than_api_key(owner_client):
    customer = create_customer(owner_client)

    changes = create_main_edition_client(owner_client).pull_changes("customers")

    assert changes == [
        {"entity": "customers", "id": customer["id"], "isDeleted": False, "data": customer}
    ]


def test_feed_returns_only_changes_after_cursor(owner_client, main_edition):
    customer = create_customer(owner_client, name="Lis")
    create_customer(owner_client, name="Zając")
    main_edition.pull_changes()

    read_json(owner_client.patch(f"/customers/{customer['id']}", json={"name": "Łoś"}))

    assert read_names(main_edition.pull_changes()) == ["Łoś"]
    assert main_edition.pull_changes() == []


def test_feed_returns_company_changes(owner_client, main_edition):
    main_edition.pull_changes()

    read_json(owner_client.patch("/company", json={"name": "Nowy Serwis"}))

    assert read_names(main_edition.pull_changes("companies")) == ["Nowy Serwis"]


def test_feed_serializes_decimals_as_strings(owner_client, main_edition):
    create_order(owner_client, lines=[build_order_line()])

    [change] = main_edition.pull_changes("orderLines")

    assert (change["data"]["gross"], change["data"]["vatRate"]) == ("246.00", "23")


def test_feed_returns_deletions(owner_client, main_edition):
    order = create_order(owner_client, lines=[build_order_line()])
    line_id = order["lines"][0]["id"]
    main_edition.pull_changes()

    owner_client.delete(f"/orders/{order['id']}/lines/{line_id}")

    assert main_edition.pull_changes("orderLines") == [
        {"entity": "orderLines", "id": line_id, "isDeleted": True, "data": None}
    ]


def test_feed_returns_bulk_statements(owner_client, main_edition, company_id):
    create_customer(owner_client, name="Lis")
    create_customer(owner_client, name="Kos")
    main_edition.pull_changes()

    with open_session() as session:
        statement = text("UPDATE customers SET name = upper(name) WHERE company_id = :company_id")
        session.execute(statement, {"company_id": company_id})

    assert read_names(main_edition.pull_changes()) == ["KOS", "LIS"]


def test_feed_returns_transactions_that_commit_out_of_order(owner_client, main_edition, company_id):
    main_edition.pull_changes()

    with open_session(company_id) as session:
        add_record(session, Customer(name="Started first"))
        create_customer(owner_client, name="Committed first")
        changes_before_commit = main_edition.pull_changes()

    assert read_names(changes_before_commit) == ["Committed first"]
    assert read_names(main_edition.pull_changes()) == ["Started first"]


def test_feed_returns_transaction_that_commits_between_pages(
    owner_client, main_edition, company_id
):
    main_edition.pull_changes()
    with open_session(company_id) as session:
        add_record(session, Customer(name="A"))
        create_customer(owner_client, name="B")
        create_customer(owner_client, name="C")
        first_page = main_edition.pull_page(limit=1)

    first_scan = first_page["items"] + main_edition.pull_changes(limit=1)
    second_scan = main_edition.pull_changes(limit=1)

    assert read_names(first_scan + second_scan) == ["A", "B", "C"]


def test_feed_pages_within_one_transaction(main_edition, company_id):
    with open_session(company_id) as session:
        session.add_all(Customer(name=name) for name in "ABCDE")

    assert read_names(main_edition.pull_changes("customers", limit=2)) == list("ABCDE")


def test_feed_omits_rolled_back_changes(main_edition, company_id):
    with open_session(company_id) as session:
        add_record(session, Customer(name="Lis"))
        roll_back_session(session)

    assert main_edition.pull_changes("customers") == []


def test_feed_omits_other_companies(other_company_client, main_edition):
    create_customer(other_company_client)

    assert main_edition.pull_changes("customers") == []


def test_feed_omits_password_hashes(main_edition):
    [change] = main_edition.pull_changes("users")

    assert "passwordHash" not in change["data"]


def test_feed_returns_rows_restored_from_other_server_once(owner_client, main_edition, company_id):
    create_customer(owner_client, name="Lis")
    with open_session() as session:
        restored_rows = update(record_changes).filter_by(company_id=company_id)
        session.execute(restored_rows.values(transaction_id=2**62))

    assert read_names(main_edition.pull_changes("customers")) == ["Lis"]
    assert main_edition.pull_changes() == []


def test_feed_refuses_cursor_of_other_source(other_company_client, main_edition):
    cursor = create_main_edition_client(other_company_client).pull_page()["nextCursor"]

    assert read_refusal(main_edition.get_changes(cursor=cursor)) == (409, "cursor_expired")


@pytest.mark.parametrize("cursor", ["invalid", "żółć", "e30=", "W10="])
def test_feed_refuses_malformed_cursor(main_edition, cursor):
    assert read_field_errors(main_edition.get_changes(cursor=cursor)) == {"cursor": "invalid"}


def test_deleting_company_deletes_its_changes(server_environment):
    with open_session() as session:
        company = add_record(session, Company(name="Serwis", workspace_code=str(uuid4())))
        set_company_id(session, company.id)
        add_record(session, Customer(name="Lis"))

        session.execute(delete(Customer))
        session.execute(delete(Company).filter_by(id=company.id))

        assert session.execute(select(record_changes).filter_by(company_id=company.id)).all() == []
