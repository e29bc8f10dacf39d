import pytest

from tests.factories.invoices import (
    create_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
)
from tests.factories.ksef import download_ksef_file, record_ksef_number, request_ksef_file
from tests.factories.orders import build_order_line, create_order
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_json, read_refusal
from tests.support.tax_schemas import find_schema_errors, requires_tax_schemas
from tests.support.xml import parse_xml


def rebuild_ksef_file(client, invoice):
    return client.post(f"/invoices/{invoice['id']}/ksef-xml/rebuild")


def read_element(client, invoice, name):
    return parse_xml(download_ksef_file(client, invoice)).findtext(f".//{name}")


@pytest.fixture
def invoice(seller_client):
    return create_issued_invoice(seller_client)


@pytest.fixture
def correction(seller_client, invoice):
    return create_issued_correction(seller_client, invoice)


@pytest.fixture
def final_invoice(seller_client):
    order = create_order(seller_client, lines=[build_order_line()])
    create_issued_advance(seller_client, order, "95.00")
    return create_issued_order_invoice(seller_client, order)


@pytest.fixture
def shared_content(seller_client, invoice, correction):
    """The file of `correction`, shared while its original has a KSeF number."""
    record_ksef_number(seller_client, invoice)
    return download_ksef_file(seller_client, correction)


def test_file_keeps_data_from_day_of_issue(owner_client, invoice):
    complete_company_details(owner_client, name="Nowa Nazwa")

    assert read_element(owner_client, invoice, "Nazwa") == "Serwis Testowy"


@pytest.mark.parametrize("invoice_type", ["receipt", "proforma"])
def test_non_tax_document_has_no_file(seller_client, invoice_type):
    document = create_issued_invoice(seller_client, type=invoice_type)

    assert read_refusal(request_ksef_file(seller_client, document)) == (409, "no_ksef_file")


def test_draft_has_no_file(seller_client):
    draft = create_invoice(seller_client)

    assert read_refusal(request_ksef_file(seller_client, draft)) == (409, "no_ksef_file")


@pytest.mark.parametrize(
    ("client_name", "expected_status"), [("technician_client", 403), ("other_company_client", 404)]
)
def test_file_is_limited_to_own_office(request, invoice, client_name, expected_status):
    response = request_ksef_file(request.getfixturevalue(client_name), invoice)

    assert response.status_code == expected_status


def test_demo_file_is_marked_in_name_and_content(demo_client):
    response = request_ksef_file(demo_client, create_issued_invoice(demo_client))

    assert 'filename="TEST-FV-1-' in response.headers["Content-Disposition"]
    assert "<!-- PLIK TESTOWY" in response.text


def test_correction_waits_for_ksef_number_of_original(seller_client, invoice, correction):
    response = request_ksef_file(seller_client, correction)

    assert read_refusal(response) == (409, "ksef_reference_missing")
    assert [item["id"] for item in response.json()["details"]["invoices"]] == [invoice["id"]]


def test_final_invoice_waits_for_ksef_number_of_advance(seller_client, final_invoice):
    response = request_ksef_file(seller_client, final_invoice)

    assert read_refusal(response) == (409, "ksef_reference_missing")


def test_unshared_correction_quotes_latest_number(seller_client, invoice, correction):
    record_ksef_number(seller_client, invoice)
    ksef_number = record_ksef_number(seller_client, invoice)

    assert read_element(seller_client, correction, "NrKSeFFaKorygowanej") == ksef_number


def test_rebuild_confirms_original_as_issued_outside_ksef(seller_client, correction):
    read_json(rebuild_ksef_file(seller_client, correction))

    assert read_element(seller_client, correction, "NrKSeFN") == "1"


@requires_tax_schemas
@pytest.mark.parametrize("fixture_name", ["correction", "final_invoice"])
def test_reference_outside_ksef_is_valid(request, seller_client, fixture_name):
    document = request.getfixturevalue(fixture_name)
    read_json(rebuild_ksef_file(seller_client, document))

    assert find_schema_errors(download_ksef_file(seller_client, document)) == []


@pytest.mark.usefixtures("shared_content")
def test_shared_file_with_replaced_number_is_not_shared_again(seller_client, invoice, correction):
    record_ksef_number(seller_client, invoice)

    assert read_refusal(request_ksef_file(seller_client, correction)) == (409, "ksef_file_outdated")


def test_submitted_file_keeps_its_bytes(seller_client, invoice, correction, shared_content):
    record_ksef_number(seller_client, invoice)
    record_ksef_number(seller_client, correction)

    assert download_ksef_file(seller_client, correction) == shared_content


@pytest.mark.usefixtures("shared_content")
def test_rebuild_updates_outdated_file(seller_client, invoice, correction):
    ksef_number = record_ksef_number(seller_client, invoice)

    read_json(rebuild_ksef_file(seller_client, correction))

    assert read_element(seller_client, correction, "NrKSeFFaKorygowanej") == ksef_number


def test_accepted_file_cannot_be_rebuilt(seller_client, correction):
    record_ksef_number(seller_client, correction)

    assert read_refusal(rebuild_ksef_file(seller_client, correction)) == (409, "ksef_file_accepted")
