"""A WebSocket client of a live server."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.support.processes import TIMEOUT_SECONDS


def connect_events(live_client, path="/events"):
    return connect(str(live_client.base_url.copy_with(scheme="ws").join(path)), proxy=None)


def receive_changes(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["changes"]


@contextmanager
def subscribe_user(live_client, client):
    with connect_events(live_client) as websocket:
        websocket.send(client.access_token)
        assert receive_changes(websocket) == []
        yield websocket
