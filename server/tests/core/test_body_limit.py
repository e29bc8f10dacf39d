import pytest

from serwo.core.middleware import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.factories.orders import create_order
from tests.support.api import read_refusal


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=a"])
def test_json_route_refuses_large_body(owner_client, content_type):
    content = bytes(MAX_JSON_BODY_BYTES + 1)

    response = owner_client.post("/sync", content=content, headers={"Content-Type": content_type})

    assert read_refusal(response) == (413, "payload_too_large")


def test_limit_applies_without_content_length(live_client):
    chunks = iter([bytes(MAX_JSON_BODY_BYTES), b" "])

    response = live_client.post("/auth/login", content=chunks)

    assert read_refusal(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(MAX_JSON_BODY_BYTES + 1, "validation_failed"), (MAX_UPLOAD_BODY_BYTES, "payload_too_large")],
)
def test_upload_route_has_larger_limit(owner_client, byte_count, expected_code):
    path = f"/orders/{create_order(owner_client)['id']}/photos"

    response = owner_client.post(path, files={"file": bytes(byte_count)})

    assert response.json()["code"] == expected_code
