import pytest

from serwo.core.clock import get_now
from tests.support.api import read_json, read_refusal


@pytest.fixture
def limited_client(technician_client, override_settings, time_machine):
    """A user who has sent all requests of the current minute."""
    time_machine.move_to(get_now(), tick=False)
    override_settings(user_requests_per_minute=3)
    for _ in range(3):
        read_json(technician_client.get("/profile"))
    return technician_client


def test_request_above_limit_is_refused(limited_client):
    assert read_refusal(limited_client.get("/profile")) == (429, "rate_limited")


@pytest.mark.usefixtures("limited_client")
def test_limit_does_not_affect_other_user(owner_client):
    assert owner_client.get("/profile").status_code == 200


def test_limit_resets_in_next_minute(limited_client, time_machine):
    time_machine.shift(60)

    assert limited_client.get("/profile").status_code == 200
