from uuid import uuid4

import pytest

from tests.factories.customers import create_customer
from tests.factories.notes import create_note
from tests.factories.orders import create_order
from tests.support.api import read_field_errors, read_items, read_json, read_refusal


@pytest.fixture
def customer(office_client):
    return create_customer(office_client)


def post_note(client, customer, **fields):
    return client.post("/notes", json={"customerId": customer["id"], "text": "Uwaga", **fields})


def test_note_names_its_author(technician_client, customer):
    note = create_note(technician_client, customer)

    assert (note["authorId"], note["authorName"]) == (technician_client.user["id"], "Marek Wójcik")


def test_repeated_create_returns_first_note(office_client, customer):
    note = create_note(office_client, customer, id=str(uuid4()))

    assert create_note(office_client, customer, id=note["id"], text="Inna") == note


def test_blank_note_is_refused(office_client, customer):
    response = post_note(office_client, customer, text=" ")

    assert read_field_errors(response) == {"text": "too_short"}


def test_note_refuses_order_of_other_customer(office_client, customer):
    response = post_note(office_client, customer, orderId=create_order(office_client)["id"])

    assert read_field_errors(response) == {"orderId": "order_of_other_customer"}


def test_note_refuses_customer_of_other_company(other_company_client, customer):
    assert read_refusal(post_note(other_company_client, customer)) == (404, "not_found")


def test_technician_cannot_add_note_to_unassigned_order(office_client, technician_client, customer):
    order = create_order(office_client, customer)

    response = post_note(technician_client, customer, orderId=order["id"])

    assert read_refusal(response) == (403, "order_not_assigned")


def test_office_edits_note(office_client, customer):
    note = create_note(office_client, customer)

    response = office_client.patch(f"/notes/{note['id']}", json={"text": "Dzwonić rano"})

    assert read_json(response) == {**note, "text": "Dzwonić rano"}


def test_technician_cannot_edit_note(technician_client, customer):
    note = create_note(technician_client, customer)

    response = technician_client.patch(f"/notes/{note['id']}", json={"text": "Inna"})

    assert read_refusal(response) == (403, "forbidden")


def test_list_returns_customers_notes_newest_first(office_client, customer):
    create_note(office_client, create_customer(office_client))
    for text in ("Pierwsza", "Druga"):
        create_note(office_client, customer, text=text)

    response = office_client.get("/notes", params={"customerId": customer["id"]})

    assert read_items(response, "text") == ["Druga", "Pierwsza"]


def test_list_filters_by_order(office_client, customer):
    create_note(office_client, customer)
    note = create_note(office_client, customer, orderId=create_order(office_client, customer)["id"])

    response = office_client.get("/notes", params={"orderId": note["orderId"]})

    assert read_items(response, "id") == [note["id"]]


def test_search_finds_note_without_diacritics(office_client, customer):
    create_note(office_client, customer)
    create_note(office_client, customer, text="Żółty toner")

    assert read_items(office_client.get("/notes", params={"q": "zolty"}), "text") == ["Żółty toner"]
