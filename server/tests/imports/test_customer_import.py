import pytest

from tests.factories.customers import create_customer
from tests.factories.imports import (
    build_workbook,
    import_lines,
    import_workbook,
    read_outcomes,
    read_problems,
)
from tests.support.api import read_items, read_json, record_queries, run_concurrently

HEADER = "Nazwa;NIP;E-mail;Telefon;Adres"
DISTINCT_CUSTOMERS = [
    "Jan Lis",
    "Jan Lis;;;600100200",
    "Jan Lis;;;600100201",
    "Jan Lis;;jan@example.com",
    "Jan Lis;;;600100202;Polna 1",
    "Jan Lis;;;600100203;Polna 1",
    "Szkoła nr 1;1234563218",
    "Szkoła nr 2;1234563218",
]


def import_customers(client, *lines, dry_run=False):
    return import_lines(client, "customers", HEADER, *lines, dry_run=dry_run)


def test_import_reads_numeric_cells(owner_client):
    workbook = build_workbook(
        ["Nazwa", "NIP", "Telefon", "Kod pocztowy"], ["Lis", 1234563218.0, 48600100200, 950]
    )
    workbook.active["D2"].number_format = r"00\-000"

    import_workbook(owner_client, "customers", workbook)

    [customer] = read_json(owner_client.get("/customers"))["items"]
    values = [customer[name] for name in ("nip", "phone", "postalCode")]
    assert values == ["1234563218", "+48600100200", "00-950"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [("Polna;5a;12;Łódź", "Polna 5a/12"), (";7;;Wola", "Wola 7"), ("Polna 5;;12;", "Polna 5/12")],
)
def test_import_joins_address_columns(owner_client, cells, expected):
    import_lines(owner_client, "customers", "Nazwa;Ulica;Nr domu;Nr lokalu;Miasto", f"Lis;{cells}")

    assert read_items(owner_client.get("/customers"), "address") == [expected]


@pytest.mark.parametrize(("line", "expected"), [(";Jan;Lis", "Jan Lis"), ("Kłos;Jan;Lis", "Kłos")])
def test_import_joins_name_columns(owner_client, line, expected):
    import_lines(owner_client, "customers", "Firma;Imię;Nazwisko", line)

    assert read_items(owner_client.get("/customers"), "name") == [expected]


def test_import_accepts_customer_named_total(owner_client):
    assert read_outcomes(import_customers(owner_client, "Total;;;;Polna 1")) == ["created"]


def test_import_reports_each_invalid_cell(owner_client):
    result = import_customers(owner_client, "Lis;1,23456E+09;lis@;12", ";1234563218", "K\0os")

    assert read_problems(result["errors"]) == [
        (2, "NIP", "scientific_notation"),
        (2, "E-mail", "invalid_email"),
        (2, "Telefon", "invalid_phone"),
        (3, "Nazwa", "required"),
        (4, "Nazwa", "invalid"),
    ]


def test_import_stores_valid_rows_beside_refused_ones(owner_client):
    import_customers(owner_client, "Lis;123", "Kos")

    assert read_items(owner_client.get("/customers"), "name") == ["Kos"]


def test_dry_run_returns_result_of_import_without_storing(owner_client):
    lines = [*DISTINCT_CUSTOMERS, "Kos;123"]

    preview = import_customers(owner_client, *lines, dry_run=True)

    assert read_items(owner_client.get("/customers"), "id") == []
    assert import_customers(owner_client, *lines) == preview


def test_repeated_import_changes_nothing(owner_client):
    first_result = import_customers(owner_client, *DISTINCT_CUSTOMERS)
    second_result = import_customers(owner_client, *reversed(DISTINCT_CUSTOMERS))

    assert set(read_outcomes(first_result)) == {"created"}
    assert set(read_outcomes(second_result)) == {"unchanged"}


def test_import_matches_name_stored_with_double_space(owner_client):
    create_customer(owner_client, name="Jan  Lis", phone="600100200")

    result = import_customers(owner_client, "Jan  Lis;;;600100200")

    assert result["createdCount"] == 0


def test_concurrent_imports_create_no_duplicates(owner_client):
    run_concurrently(lambda line: import_customers(owner_client, line), ["Lis"] * 4)

    assert read_items(owner_client.get("/customers"), "name") == ["Lis"]


@pytest.mark.parametrize(
    ("stored_line", "line", "expected"),
    [
        ("Kłos;1234563218", "Kłos sp. z o.o.;PL 123-456-32-18", "updated"),
        ("Kłos;1234563218;a@example.com", "Kłos;7251801126;a@example.com", "created"),
        ("Jan Lis;;a@example.com;600100200", "JAN LIS;;a@example.com;600100201", "updated"),
        ("Jan Lis;;;;Polna 1", "Jan Lis;;;600100200;Polna 1", "updated"),
        ("PPHU „Kłos” – O’Lis;;;600100200", 'PPHU "Kłos" - O\'Lis;;;600100200', "updated"),
        ("Jan Lis;;;600100200", "Jan Lis;;;600100201", "created"),
        ("Jan Lis;;;;Polna 1", "Jan Lis;;;;Leśna 2", "created"),
        ("Jan Lis;;;600100200", "Ewa Lis;;;600100200", "created"),
        ("Jan Lis;;;600100200", "Jan Lis", "unchanged"),
        ("Jan Lis;;;600100200", "Jan Lis;;a@example.com", "refused"),
        ("Jan Lis;;;600100200;Polna 1", "Jan Lis;;;600100201;Polna 1", "refused"),
    ],
)
def test_import_matches_stored_customer(owner_client, stored_line, line, expected):
    import_customers(owner_client, stored_line)

    assert read_outcomes(import_customers(owner_client, line)) == [expected]


def test_import_refuses_row_that_matches_two_customers(owner_client):
    import_customers(owner_client, *DISTINCT_CUSTOMERS)

    result = import_customers(owner_client, "Gmina;1234563218")

    assert read_problems(result["errors"]) == [(2, None, "ambiguous_match")]


def test_import_names_first_row_of_duplicate(owner_client):
    result = import_customers(owner_client, "Lis;;;600100200", "Lis;;;600 100 200;Polna 1")

    [error] = result["errors"]
    assert (error["rowNumber"], error["code"], error["otherRowNumber"]) == (3, "duplicate_row", 2)


def test_import_refuses_second_row_of_one_stored_customer(owner_client):
    import_customers(owner_client, "Lis;;a@example.com;600100200")

    result = import_customers(owner_client, "Lis;;a@example.com", "Lis;;;600100200")

    assert read_outcomes(result) == ["unchanged", "refused"]


def test_blank_cell_keeps_stored_value(owner_client):
    customer = create_customer(owner_client, nip="1234563218", phone="600100200")

    import_customers(owner_client, ";1234563218;a@example.com;brak; ")

    expected = {**customer, "email": "a@example.com"}
    assert read_json(owner_client.get("/customers"))["items"] == [expected]


def test_import_lists_changed_fields(owner_client):
    import_customers(owner_client, "Kłos;1234563218;;;Polna 1")

    [row] = import_customers(owner_client, "Kłos;1234563218;;;Leśna 2")["rows"]

    assert row["changes"] == [{"field": "address", "oldValue": "Polna 1", "newValue": "Leśna 2"}]


def test_import_ignores_customers_of_other_company(owner_client, other_company_client):
    import_customers(other_company_client, "Kłos;1234563218")

    assert read_outcomes(import_customers(owner_client, "Lis;1234563218")) == ["created"]


def test_import_query_count_is_independent_of_row_count(owner_client):
    def count_queries(names):
        with record_queries() as statements:
            import_customers(owner_client, *names)
        return len(statements)

    assert count_queries("A") == count_queries("BCDEFG")
