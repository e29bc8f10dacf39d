from uuid import uuid4

import pytest
from sqlalchemy import text

from serwo.core.database import open_session
from tests.factories.integration import create_api_key
from tests.support.api import read_items, read_json, read_refusal


def test_list_api_keys_shows_only_last_characters(owner_client):
    secret = create_api_key(owner_client)["secret"]

    response = owner_client.get("/api-keys")

    assert read_items(response, "lastCharacters") == [secret[-4:]]
    assert secret not in response.text


def test_create_api_key_does_not_store_secret(owner_client):
    api_key = create_api_key(owner_client)

    with open_session() as session:
        row_text = session.scalar(
            text("SELECT api_keys::text FROM api_keys WHERE id = :id"), api_key
        )

    assert api_key["secret"].removeprefix("serwo_") not in row_text


def test_repeated_create_api_key_returns_no_secret(owner_client):
    api_key = create_api_key(owner_client, id=str(uuid4()))

    assert create_api_key(owner_client, id=api_key["id"]) == {**api_key, "secret": None}


def test_successful_request_sets_last_synced_at(owner_client, main_edition):
    main_edition.pull_changes()

    assert read_items(owner_client.get("/api-keys"), "lastSyncedAt") != [None]


def test_refused_request_keeps_last_synced_at(owner_client, main_edition):
    main_edition.get_changes(cursor="invalid")

    assert read_items(owner_client.get("/api-keys"), "lastSyncedAt") == [None]


def test_revoked_api_key_is_refused(owner_client, main_edition):
    read_json(owner_client.post(f"/api-keys/{main_edition.api_key['id']}/revoke"))

    assert read_refusal(main_edition.get_changes()) == (401, "invalid_api_key")


def test_other_company_cannot_revoke_api_key(other_company_client, main_edition):
    response = other_company_client.post(f"/api-keys/{main_edition.api_key['id']}/revoke")

    assert read_refusal(response) == (404, "not_found")


def test_access_token_is_not_an_api_key(owner_client):
    assert read_refusal(owner_client.get("/integration/changes")) == (401, "invalid_api_key")


def test_api_key_is_not_an_access_token(anonymous_client, main_edition):
    response = anonymous_client.get("/customers", headers=main_edition.headers)

    assert read_refusal(response) == (401, "invalid_token")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_api_keys_require_owner(office_client, method):
    assert read_refusal(office_client.request(method, "/api-keys")) == (403, "forbidden")
