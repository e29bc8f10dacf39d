import pytest

from tests.factories.imports import import_lines, read_outcomes, read_problems
from tests.support.api import read_items, read_json, run_concurrently

HEADER = "SKU;Nazwa;Cena netto;Cena zakupu;Stan;Rodzaj;VAT"
TONER = "T1;Toner;129,90;80;2,5"


def import_products(client, *lines, dry_run=False):
    return import_lines(client, "products", HEADER, *lines, dry_run=dry_run)


def get_stock_quantities(client):
    return read_items(client.get("/stock-levels"), "qty")


def test_import_posts_opening_stock(owner_client):
    import_products(owner_client, TONER)

    assert get_stock_quantities(owner_client) == ["2.5"]


def test_dry_run_counts_opening_stock_without_posting(owner_client):
    result = import_products(owner_client, TONER, "T2;Tusz;10;;0", dry_run=True)

    assert (result["openingStockCount"], get_stock_quantities(owner_client)) == (1, [])


def test_repeated_import_does_not_double_stock(owner_client):
    results = run_concurrently(lambda line: import_products(owner_client, line), [TONER] * 2)

    assert sorted(map(read_outcomes, results)) == [["created"], ["unchanged"]]
    assert get_stock_quantities(owner_client) == ["2.5"]


def test_import_posts_opening_stock_of_stored_product(owner_client):
    import_products(owner_client, "T1;Toner;129,90")

    result = import_products(owner_client, "T1;;;;4")

    assert (read_outcomes(result), get_stock_quantities(owner_client)) == (["updated"], ["4"])


def test_import_keeps_recorded_stock(owner_client):
    import_products(owner_client, TONER)

    result = import_products(owner_client, "T1;;;;9")

    assert read_problems(result["warnings"]) == [(2, "Stan", "stock_already_recorded")]
    assert get_stock_quantities(owner_client) == ["2.5"]


def test_import_keeps_average_cost_of_product_in_stock(owner_client):
    import_products(owner_client, TONER)

    result = import_products(owner_client, "T1;;;95")

    assert read_problems(result["warnings"]) == [(2, "Cena zakupu", "product_in_stock")]
    assert read_items(owner_client.get("/products"), "costNet") == ["80.00"]


def test_import_skips_stock_of_labour(owner_client):
    result = import_products(owner_client, "U1;Przegląd;100;;5;Usługa")

    assert read_problems(result["warnings"]) == [(2, "Stan", "not_a_part")]
    assert get_stock_quantities(owner_client) == []


def test_import_updates_different_fields_of_each_product(owner_client):
    import_products(owner_client, "T1;Toner;10;;;;8", "T2;Tusz;20;;;;8")

    import_products(owner_client, "T1;;15", "T2;;;;;;zw")

    products = read_json(owner_client.get("/products"))["items"]
    values = [(product["priceNet"], product["vatRate"]) for product in products]
    assert values == [("15.00", "8"), ("20.00", "zw")]


def test_new_product_gets_default_vat_rate_of_company(owner_client):
    read_json(owner_client.patch("/company", json={"defaultVatRate": "8"}))

    import_products(owner_client, TONER)

    assert read_items(owner_client.get("/products"), "vatRate") == ["8"]


@pytest.mark.parametrize(
    ("line", "column_name", "expected_code"),
    [
        (";Tusz;10", "SKU", "required"),
        ("T2;Tusz", "Cena netto", "required"),
        ("T2;Tusz;1.234", "Cena netto", "ambiguous_number"),
        ("T2;Tusz;10;;-1", "Stan", "too_small"),
        ("T2;Tusz;10;;;;22", "VAT", "invalid"),
        ("T1;;;;;Usługa", "Rodzaj", "immutable"),
    ],
)
def test_import_refuses_product(owner_client, line, column_name, expected_code):
    import_products(owner_client, TONER)

    result = import_products(owner_client, line)

    assert read_problems(result["errors"]) == [(2, column_name, expected_code)]


def test_opening_stock_counts_towards_minimum(owner_client):
    header = "SKU;Nazwa;Cena netto;Stan minimalny;Stan"
    import_lines(owner_client, "products", header, "T1;Toner;90;5;5", "B1;Bęben;90;5;4")

    assert read_items(owner_client.get("/stock-levels?isLow=true"), "totalQty") == ["4"]
