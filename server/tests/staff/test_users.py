from datetime import datetime

import pytest
from sqlalchemy import select

from serwo.core.database import open_session
from serwo.orders.models import Order
from tests.factories.accounts import build_user, create_user, generate_password, update_user
from tests.factories.reports import create_closed_order
from tests.factories.workspaces import create_user_client
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)

PRIVATE_FIELDS = {"email", "commissionPct", "hasPassword"}


def update_self(client, **fields):
    return client.patch(f"/users/{client.user['id']}", json=fields)


def list_stored_commissions(client):
    with open_session(client.company_id) as session:
        return session.scalars(select(Order.commission_pct).order_by(Order.closed_at)).all()


def test_create_user_refuses_used_email(owner_client):
    user = build_user(email=owner_client.user["email"].upper(), password=generate_password())

    assert read_field_errors(owner_client.post("/users", json=user)) == {"email": "already_exists"}


def test_update_user_refuses_used_email(owner_client, office_client):
    response = update_self(owner_client, email=office_client.user["email"])

    assert read_field_errors(response) == {"email": "already_exists"}


def test_list_hides_private_fields_of_colleagues(technician_client):
    owner, technician = read_json(technician_client.get("/users"))["items"]

    assert technician.keys() - owner.keys() == PRIVATE_FIELDS


def test_get_user_hides_private_fields_of_colleague(owner_client, office_client):
    owner = read_json(office_client.get(f"/users/{owner_client.user['id']}"))

    assert owner_client.user.keys() - owner.keys() == PRIVATE_FIELDS


def test_search_finds_user_without_diacritics(technician_client):
    response = technician_client.get("/users", params={"q": "wojc"})

    assert read_items(response, "name") == ["Marek Wójcik"]


def test_user_changes_own_name(technician_client):
    response = technician_client.patch("/profile", json={"name": "Marek Żuk"})

    assert read_json(response) == {**technician_client.user, "name": "Marek Żuk"}


def test_user_cannot_change_own_role(technician_client):
    response = technician_client.patch("/profile", json={"role": "owner"})

    assert read_field_errors(response) == {"role": "unknown_field"}


def test_new_role_applies_to_next_request(owner_client):
    demoted_client = create_user_client(owner_client, role="owner")

    update_user(owner_client, demoted_client.user, role="office")

    assert read_refusal(update_self(demoted_client, role="owner")) == (403, "forbidden")


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "office"}])
def test_last_owner_is_kept(owner_client, fields):
    assert read_refusal(update_self(owner_client, **fields)) == (409, "last_owner")


@pytest.mark.usefixtures("smtp_server")
def test_invited_owner_does_not_replace_last_owner(owner_client):
    create_user(owner_client, role="owner")

    assert read_refusal(update_self(owner_client, role="office")) == (409, "last_owner")


def test_concurrent_demotions_keep_one_owner(owner_client):
    clients = [owner_client, create_user_client(owner_client, role="owner")]

    responses = run_concurrently(lambda client: update_self(client, role="office"), clients)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_new_commission_applies_to_current_warsaw_month(owner_client, time_machine):
    technician_client = create_user_client(owner_client, role="technician", commissionPct="10")
    for closed_at in ("2027-01-31T22:30Z", "2027-01-31T23:30Z"):
        time_machine.move_to(datetime.fromisoformat(closed_at))
        create_closed_order(technician_client, "100.00")

    update_user(owner_client, technician_client.user, commissionPct="15")

    assert list_stored_commissions(owner_client) == [10, 15]


def test_new_commission_skips_orders_of_other_user(owner_client, technician_client):
    create_closed_order(owner_client, "100.00")

    update_user(owner_client, technician_client.user, commissionPct="15")

    assert list_stored_commissions(owner_client) == [0]
