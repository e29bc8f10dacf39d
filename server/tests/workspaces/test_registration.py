from tests.factories.workspaces import generate_credentials, register_workspace
from tests.support.api import read_items, read_json, read_refusal, run_concurrently


def test_concurrent_registrations_get_distinct_codes(anonymous_client):
    clients = run_concurrently(
        lambda _: register_workspace(anonymous_client, companyName="Żółw & Syn"), range(4)
    )

    codes = {client.company["workspaceCode"] for client in clients}
    assert len(codes) == 4
    assert min(codes) == "zolw-syn"


def test_registration_can_be_disabled(anonymous_client, override_settings):
    override_settings(registration_enabled=False)
    body = {"companyName": "Serwis", "name": "Ewa Żuk", **generate_credentials()}

    response = anonymous_client.post("/auth/register", json=body)

    assert read_refusal(response) == (403, "registration_disabled")
    assert read_json(anonymous_client.get("/auth/options"))["registrationEnabled"] is False


def test_demo_starts_empty(demo_client):
    assert demo_client.company["isDemo"] is True
    assert read_items(demo_client.get("/customers"), "id") == []


def test_demo_creation_is_rate_limited(anonymous_client, override_settings):
    override_settings(workspace_creation_rate_limit="1/hour")

    assert [anonymous_client.post("/auth/demo").status_code for _ in range(2)] == [201, 429]
