from uuid import uuid4

from tests.factories.stock import create_supplier
from tests.support.api import read_field_errors, read_items, read_json


def test_create_normalizes_nip(office_client):
    supplier = create_supplier(office_client, nip="PL 123-456-32-18")

    assert read_json(office_client.get(f"/suppliers/{supplier['id']}"))["nip"] == "1234563218"


def test_create_refuses_invalid_nip(office_client):
    response = office_client.post("/suppliers", json={"name": "Hurt", "nip": "1234563219"})

    assert read_field_errors(response) == {"nip": "invalid_nip"}


def test_repeated_create_stores_one_supplier(office_client):
    supplier_id = str(uuid4())

    for _ in range(2):
        create_supplier(office_client, id=supplier_id)

    assert read_items(office_client.get("/suppliers"), "id") == [supplier_id]


def test_list_searches_without_diacritics(office_client):
    for name in ("Części Łódź", "Toner"):
        create_supplier(office_client, name=name)

    assert read_items(office_client.get("/suppliers?q=czesci"), "name") == ["Części Łódź"]


def test_archived_supplier_is_listed_separately(office_client):
    supplier = create_supplier(office_client)

    read_json(office_client.patch(f"/suppliers/{supplier['id']}", json={"isArchived": True}))

    assert read_items(office_client.get("/suppliers"), "id") == []
    assert read_items(office_client.get("/suppliers?isArchived=true"), "id") == [supplier["id"]]
