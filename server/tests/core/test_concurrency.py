from tests.factories.orders import create_order
from tests.factories.workspaces import register_workspace
from tests.support.api import read_items, run_concurrently


def test_200_concurrent_list_requests_succeed(live_client):
    owner_client = register_workspace(live_client)
    order = create_order(owner_client)

    responses = run_concurrently(lambda _: owner_client.get("/orders"), range(200))

    assert [read_items(response, "id") for response in responses] == [[order["id"]]] * 200
