from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from serwo.imports.sheets import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES
from tests.factories.imports import (
    build_workbook,
    import_lines,
    import_workbook,
    post_import,
    read_problems,
    serialize_workbook,
)
from tests.support.api import read_items, read_json, read_refusal

PRODUCT_CSV = 'SKU;Nazwa;Cena netto\nT1;"Toner; żółty";129,90\n'
PRODUCT_FILES = {
    "utf-8": PRODUCT_CSV.encode(),
    "utf-8 with BOM": PRODUCT_CSV.encode("utf-8-sig"),
    "utf-16": PRODUCT_CSV.encode("utf-16"),
    "windows-1250": PRODUCT_CSV.encode("cp1250"),
    "carriage returns": PRODUCT_CSV.replace("\n", "\r").encode(),
    "empty rows": PRODUCT_CSV.replace("\n", "\r\n;;\r\n\r\n").encode(),
    "title": f"sep=;\nCennik, styczeń\n\n{PRODUCT_CSV}".encode(),
    "separator row": f"{PRODUCT_CSV}-----;=====".encode(),
    "repeated header": f"{PRODUCT_CSV}SKU;Nazwa;Cena netto".encode(),
    "English headers": "Net price (PLN), NAME ,sku\n129.90,Toner; żółty,T1".encode(),
    "tabs": "Symbol\tNazwa towaru\tCena netto\nT1\tToner; żółty\t129,90 zł".encode(),
    "xlsx": serialize_workbook(
        build_workbook(["Cennik"], [], ["SKU", "Nazwa", "Netto"], ["T1", "Toner; żółty", 129.9])
    ),
}


def compress_worksheet(sheet_xml):
    output_file = BytesIO()
    with ZipFile(output_file, "w", ZIP_DEFLATED) as zip_file:
        zip_file.writestr("xl/worksheets/sheet1.xml", sheet_xml)
    return output_file.getvalue()


def replace_member(workbook_content, member_name, member_content):
    output_file = BytesIO()
    with ZipFile(BytesIO(workbook_content)) as source, ZipFile(output_file, "w") as target:
        members = {name: source.read(name) for name in source.namelist()}
        for name, content in (members | {member_name: member_content}).items():
            target.writestr(name, content)
    return output_file.getvalue()


@pytest.mark.parametrize("file_format", PRODUCT_FILES)
def test_import_reads_file_format(owner_client, file_format):
    result = read_json(post_import(owner_client, "products", PRODUCT_FILES[file_format]))

    [product] = read_json(owner_client.get("/products"))["items"]
    values = [product[name] for name in ("sku", "name", "priceNet")]
    assert values == ["T1", "Toner; żółty", "129.90"]
    assert result["errors"] == []


@pytest.mark.parametrize("name", ["Łoś", "Żółć & Gęś <Łódź>", "Śliwa", "Bąk", "Źdźbło „Ślęża”"])
@pytest.mark.parametrize("encoding", ["cp1250", "utf-8"])
def test_import_decodes_short_file(owner_client, name, encoding):
    read_json(post_import(owner_client, "customers", f"Nazwa\n{name}".encode(encoding)))

    assert read_items(owner_client.get("/customers"), "name") == [name]


def test_import_decodes_table_of_mostly_digits(owner_client):
    lines = [f"Firma Żółć {index};{600100000 + index};90-601;Łódź" for index in range(100)]
    content = "\n".join(["Żółć", "Nazwa;Telefon;Kod pocztowy;Miasto", *lines]).encode("cp1250")

    read_json(post_import(owner_client, "customers", content))

    assert set(read_items(owner_client.get("/customers"), "city")) == {"Łódź"}


def test_import_reports_columns(owner_client):
    result = import_lines(owner_client, "customers", "Lp.;Nazwa;Kod pocztowy;Uwagi")

    assert result["ignoredColumns"] == ["Lp.", "Uwagi"]
    assert result["recognizedColumns"] == [
        {"columnName": "Nazwa", "field": "name"},
        {"columnName": "Kod pocztowy", "field": "postalCode"},
    ]


def test_import_selects_sheet_with_most_recognized_columns(owner_client):
    workbook = build_workbook(["SKU", "Nazwa"], ["T1", "Toner"])
    workbook.create_sheet("Klienci").append(["Nazwa", "NIP"])

    assert import_workbook(owner_client, "customers", workbook)["sheetName"] == "Klienci"


def test_import_numbers_rows_as_spreadsheet_does(owner_client):
    lines = ["Klienci", "Nazwa;NIP", '"Lis\nJan";', "", "Kos;123"]

    result = import_lines(owner_client, "customers", *lines)

    assert read_problems(result["errors"]) == [(5, "NIP", "invalid_nip")]


@pytest.mark.parametrize(
    ("line", "expected_code"), [("T1,Toner,129,90", "too_many_cells"), ("Razem:,,5", "summary_row")]
)
def test_import_refuses_row_that_is_not_a_record(owner_client, line, expected_code):
    result = import_lines(owner_client, "products", "SKU,Nazwa,Cena netto", line)

    assert read_problems(result["errors"]) == [(2, None, expected_code)]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "header_not_found"),
        (b"Lis;600100200", "header_not_found"),
        (b"Nazwa;Name\nLis;Kos", "duplicate_columns"),
        (b'Nazwa;Miasto\n"Lis;Opole\nKos;Opole', "malformed_csv"),
        (PRODUCT_FILES["xlsx"][:500], "unreadable_file"),
        (compress_worksheet(b"<worksheet/>"), "unreadable_file"),
    ],
    ids=["empty", "no header", "duplicate column", "open quote", "truncated XLSX", "other ZIP"],
)
def test_import_refuses_file(owner_client, content, expected_code):
    assert read_refusal(post_import(owner_client, "customers", content)) == (422, expected_code)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_import_refuses_worksheet_with_xml_entity(owner_client, encoding):
    sheet_xml = (
        '<!DOCTYPE worksheet [<!ENTITY header "Nazwa">]>'
        '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><sheetData>'
        '<row><c t="inlineStr"><is><t>&header;</t></is></c></row></sheetData></worksheet>'
    ).encode(encoding)
    content = replace_member(PRODUCT_FILES["xlsx"], "xl/worksheets/sheet1.xml", sheet_xml)

    assert read_refusal(post_import(owner_client, "products", content)) == (422, "unreadable_file")


def test_import_reads_workbook_whose_picture_has_document_type(owner_client):
    content = replace_member(PRODUCT_FILES["xlsx"], "xl/media/logo.svg", b"<!DOCTYPE svg><svg/>")

    assert read_json(post_import(owner_client, "products", content))["createdCount"] == 1


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"x" * (MAX_FILE_BYTES + 1), "file_too_large"),
        (lambda: b"Nazwa" + b"\nLis" * (MAX_ROW_COUNT + 1), "too_many_rows"),
        (lambda: b"Nazwa" + b";Uwagi" * 200, "too_many_columns"),
        (lambda: compress_worksheet(b"<row><c><v>1</v></c></row>" * 60_000), "too_many_rows"),
        (lambda: compress_worksheet(b" " * (MAX_UNCOMPRESSED_BYTES + 1)), "workbook_too_large"),
    ],
)
def test_import_refuses_file_past_limit(owner_client, build_content, expected_code):
    response = post_import(owner_client, "customers", build_content())

    assert read_refusal(response) == (413, expected_code)


def test_import_counts_rows_past_listing_limit(owner_client):
    names = [f"Klient {number}" for number in range(1001)]

    result = import_lines(owner_client, "customers", "Nazwa;NIP", *names, "Lis;1", dry_run=True)

    assert (result["createdCount"], len(result["rows"]), len(result["errors"])) == (1001, 1001, 1)


def test_import_requires_owner(office_client):
    assert read_refusal(post_import(office_client, "customers", b"Nazwa")) == (403, "forbidden")
