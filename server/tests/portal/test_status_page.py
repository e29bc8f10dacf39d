from datetime import timedelta

import pytest
import time_machine
from lxml import html

from serwo.core.clock import get_now
from tests.factories.estimates import create_estimate, get_status_url
from tests.factories.notes import create_note
from tests.factories.orders import (
    add_order_line,
    build_order_line,
    change_order_status,
    create_order,
    get_order,
)
from tests.factories.reports import close_order
from tests.support.api import read_json, read_refusal
from tests.support.events import receive_changes, subscribe_user
from tests.support.processes import read_log_entries, wait_until


@pytest.fixture
def order(owner_client):
    return create_order(owner_client, lines=[build_order_line()])


@pytest.fixture
def url(owner_client, order):
    return get_status_url(owner_client, order)


def submit_answer(anonymous_client, page, button_text="Akceptuję"):
    """Submit the form of `page` as a browser does."""
    [form] = html.fromstring(page.text).forms
    [button] = form.xpath(".//button[contains(., $text)]", text=button_text)
    fields = {**dict(form.form_values()), button.get("name"): button.get("value")}
    return anonymous_client.post(page.url, data=fields)


def test_intake_to_accepted_estimate_to_handover(anonymous_client, owner_client, order):
    create_estimate(owner_client, order)
    message = read_json(
        owner_client.get(f"/message-templates/estimate/render?orderId={order['id']}")
    )
    [url] = [word for word in message["body"].split() if word.startswith("http")]

    page = submit_answer(anonymous_client, anonymous_client.get(url))
    estimate = close_order(owner_client, order)["estimate"]

    assert "Zaakceptowano kwotę 246,00" in page.text
    assert (estimate["status"], estimate["answerChannel"]) == ("accepted", "status_page")
    assert "Zlecenie zakończone" in anonymous_client.get(url).text


def test_customer_declines_estimate(anonymous_client, owner_client, order, url):
    create_estimate(owner_client, order)

    submit_answer(anonymous_client, anonymous_client.get(url), "odrzucam")

    assert get_order(owner_client, order)["estimateStatus"] == "declined"


def test_answer_publishes_live_event(live_client, anonymous_client, owner_client, order, url):
    create_estimate(owner_client, order)
    with subscribe_user(live_client, owner_client) as websocket:
        submit_answer(anonymous_client, anonymous_client.get(url))

        assert receive_changes(websocket) == [{"entity": "order", "id": order["id"]}]


def test_get_request_never_answers(anonymous_client, owner_client, order, url):
    estimate = create_estimate(owner_client, order)

    anonymous_client.get(url, params={"estimateId": estimate["id"], "isAccepted": "true"})

    assert get_order(owner_client, order)["estimate"] == estimate


def test_stale_page_cannot_accept_newer_amount(anonymous_client, owner_client, order, url):
    create_estimate(owner_client, order)
    stale_page = anonymous_client.get(url)
    add_order_line(owner_client, order)
    create_estimate(owner_client, order)

    page = submit_answer(anonymous_client, stale_page)

    assert "Kosztorys się zmienił" in page.text
    assert get_order(owner_client, order)["estimateStatus"] == "pending"


def test_cancelled_order_accepts_no_answer(anonymous_client, owner_client, order, url):
    create_estimate(owner_client, order)
    page = anonymous_client.get(url)
    change_order_status(owner_client, order, "cancelled")

    assert submit_answer(anonymous_client, page).status_code == 409


def test_page_shows_no_internal_or_personal_data(anonymous_client, owner_client, order, url):
    note = create_note(owner_client, {"id": order["customerId"]}, orderId=order["id"])

    page_text = anonymous_client.get(url).text

    private_texts = (note["text"], order["customerName"], order["fault"], "246,00")
    assert order["number"] in page_text
    assert [text for text in private_texts if text in page_text] == []


def test_line_name_stays_text(anonymous_client, owner_client, order, url):
    add_order_line(owner_client, order, name="<b>Wałek</b>")
    create_estimate(owner_client, order)

    assert "&lt;b&gt;Wałek&lt;/b&gt;" in anonymous_client.get(url).text


def test_page_is_not_cached_indexed_or_referred(anonymous_client, url):
    headers = anonymous_client.get(url).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_order_keeps_one_link(owner_client, order, url):
    assert get_status_url(owner_client, order) == url


def test_revoked_link_is_replaced(anonymous_client, owner_client, order, url):
    owner_client.delete(f"/orders/{order['id']}/status-link")

    assert anonymous_client.get(get_status_url(owner_client, order)).status_code == 200
    assert anonymous_client.get(url).status_code == 404


@pytest.mark.parametrize("statuses", [["cancelled"], ["in_progress", "done", "handed_over"]])
def test_link_expires_14_days_after_closing(anonymous_client, owner_client, order, url, statuses):
    change_order_status(owner_client, order, *statuses)

    with time_machine.travel(get_now() + timedelta(days=13)):
        assert anonymous_client.get(url).status_code == 200
    with time_machine.travel(get_now() + timedelta(days=14)):
        assert anonymous_client.get(url).status_code == 404
        response = owner_client.post(f"/orders/{order['id']}/status-link")
    assert read_refusal(response) == (409, "status_link_expired")


@pytest.mark.parametrize("token", ["0" * 32, "%00"])
def test_unknown_token_shows_explanation(anonymous_client, token):
    assert "Ten link jest nieaktywny" in anonymous_client.get(f"/s/{token}").text


def test_page_is_rate_limited(anonymous_client, url, monkeypatch):
    monkeypatch.setattr("serwo.portal.router.ADDRESS_RATE_LIMIT", "2/hour")

    assert [anonymous_client.get(url).status_code for _ in range(3)] == [200, 200, 429]


def test_log_holds_no_token(live_client, live_log_path, url):
    token = url.rpartition("/")[2]

    response = live_client.get(f"/s/{token}")

    [entry] = wait_until(lambda: read_log_entries(live_log_path, response))
    assert entry["status"] == 200
    assert token not in live_log_path.read_text()
