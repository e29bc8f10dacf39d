from tests.factories.accounts import create_user, generate_password, refresh_access, update_user
from tests.factories.stock import create_van, get_main_warehouse
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


def test_new_user_gets_van(owner_client):
    van = create_van(owner_client)

    user = create_user(owner_client, password=generate_password(), vanId=van["id"])

    assert (user["vanId"], user["vanName"]) == (van["id"], van["name"])


def test_sign_in_response_names_van(owner_client, technician_client):
    van = create_van(owner_client, technician_client)

    assert read_json(refresh_access(technician_client))["user"]["vanId"] == van["id"]


def test_van_moves_from_previous_user(owner_client, technician_client):
    van = create_van(owner_client, owner_client)
    create_van(owner_client, technician_client, name="Bus 2")

    update_user(owner_client, technician_client.user, vanId=van["id"])

    assert read_items(owner_client.get("/users"), "vanId") == [None, van["id"]]


def test_null_releases_van(owner_client, technician_client):
    create_van(owner_client, technician_client)

    assert update_user(owner_client, technician_client.user, vanId=None)["vanId"] is None


def test_update_of_other_field_keeps_van(owner_client, technician_client):
    van = create_van(owner_client, technician_client)

    assert update_user(owner_client, technician_client.user, name="Jan Lis")["vanId"] == van["id"]


def test_main_warehouse_is_refused(owner_client):
    body = {"vanId": get_main_warehouse(owner_client)["id"]}

    response = owner_client.patch(f"/users/{owner_client.user['id']}", json=body)

    assert read_field_errors(response) == {"vanId": "invalid"}


def test_van_of_other_company_is_not_found(owner_client, other_company_client):
    body = {"vanId": create_van(other_company_client)["id"]}

    response = owner_client.patch(f"/users/{owner_client.user['id']}", json=body)

    assert read_refusal(response) == (404, "not_found")
