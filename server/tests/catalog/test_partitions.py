from tests.factories.stock import build_product, create_product, insert_products, receive_stock
from tests.support.api import read_json


def get_catalog(client, digests=()):
    return read_json(client.get("/catalog", params={"digest": list(digests)}))


def get_digests(client):
    return [partition["digest"] for partition in get_catalog(client)["changedPartitions"]]


def list_sent_products(catalog):
    return [item for partition in catalog["changedPartitions"] for item in partition["products"]]


def test_first_request_returns_every_product_of_company(owner_client, other_company_client):
    product_ids = insert_products(owner_client, 300)
    create_product(other_company_client)

    products = list_sent_products(get_catalog(owner_client))

    assert sorted(product["id"] for product in products) == sorted(map(str, product_ids))


def test_catalog_holds_no_costs(office_client, technician_client):
    fields = build_product(barcode="5901234123457")
    product = create_product(office_client, **fields, costNet="20.00")

    products = list_sent_products(get_catalog(technician_client))

    assert products == [{**fields, "id": product["id"], "kind": "part"}]


def test_receipt_changes_no_partition(office_client):
    product = create_product(office_client)
    digests = get_digests(office_client)

    receive_stock(office_client, product, 1)

    assert get_catalog(office_client, digests) == {
        "unchangedDigests": digests,
        "changedPartitions": [],
    }


def test_edit_resends_only_partition_of_product(office_client):
    product_id, *_ = insert_products(office_client, 300)
    digests = get_digests(office_client)

    read_json(office_client.patch(f"/products/{product_id}", json={"priceNet": "1.23"}))

    catalog = get_catalog(office_client, digests)
    assert len(catalog["changedPartitions"]) == 1
    assert len(catalog["unchangedDigests"]) == len(digests) - 1
    assert "1.23" in [product["priceNet"] for product in list_sent_products(catalog)]


def test_archiving_last_product_drops_its_partition(office_client):
    product = create_product(office_client)
    digests = get_digests(office_client)

    read_json(office_client.patch(f"/products/{product['id']}", json={"isArchived": True}))

    assert get_catalog(office_client, digests) == {"unchangedDigests": [], "changedPartitions": []}
