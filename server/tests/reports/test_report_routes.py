"""What every report shares: access, isolation and files."""

from io import BytesIO

import pytest
from pypdf import PdfReader

from serwo.reports.schemas import ReportName
from tests.factories.customers import create_customer
from tests.factories.invoices import create_issued_invoice
from tests.factories.payments import create_payable
from tests.factories.reports import create_closed_order, get_report, request_report
from tests.factories.stock import build_part_line, create_product, receive_stock

PATH_SUFFIXES = ["", "/csv", "/print-document", "/pdf"]
EXPECTED_TOTAL_ROWS = {
    "sales": "Razem;1;200,00;46,00;246,00",
    "costs": "Razem;;143,00",
    "customer-turnover": "Razem;1;200,00;46,00;246,00;",
    "service-work": "Razem;;1;1;0;900,00;48,00",
    "technician-settlement": "Razem;1;900,00;;90,00",
    "service-result": "Razem;200,00;20,00;123,00;90,00;-33,00",
}


def create_report_data(owner_client, technician_client):
    product = create_product(owner_client)
    receive_stock(owner_client, product, 5)
    create_closed_order(technician_client, "900.00", build_part_line(product, 1))
    create_issued_invoice(owner_client)
    create_payable(owner_client)


def get_status_codes(client, name, *period):
    return {request_report(client, name + suffix, *period).status_code for suffix in PATH_SUFFIXES}


@pytest.mark.parametrize("name", ReportName)
def test_access_follows_role(owner_client, office_client, technician_client, name):
    is_settlement = name is ReportName.TECHNICIAN_SETTLEMENT

    assert get_status_codes(owner_client, name) == {200}
    assert get_status_codes(office_client, name) == {403}
    assert get_status_codes(technician_client, name) == {200 if is_settlement else 403}


@pytest.mark.parametrize("name", ReportName)
def test_longest_period_has_one_point_per_year(owner_client, name):
    assert len(get_report(owner_client, name, "1900-01-01", "2199-12-31")["series"]) == 300


def test_other_company_data_is_left_out(owner_client, technician_client, other_company_client):
    empty_reports = [get_report(other_company_client, name) for name in ReportName]

    create_report_data(owner_client, technician_client)

    assert [get_report(other_company_client, name) for name in ReportName] == empty_reports


@pytest.mark.parametrize(("name", "expected_row"), EXPECTED_TOTAL_ROWS.items())
def test_csv_and_pdf_have_same_totals(owner_client, technician_client, name, expected_row):
    create_report_data(owner_client, technician_client)

    csv_text = request_report(owner_client, f"{name}/csv").text
    [page] = PdfReader(BytesIO(request_report(owner_client, f"{name}/pdf").content)).pages

    assert csv_text.splitlines()[-1] == expected_row
    assert " ".join(filter(None, expected_row.split(";"))) in " ".join(page.extract_text().split())


def test_customer_name_stays_text_in_csv(owner_client):
    create_issued_invoice(owner_client, create_customer(owner_client, name='=Żółć; "A"'))

    csv_text = request_report(owner_client, "customer-turnover/csv").text

    assert csv_text.splitlines()[1] == '"\'=Żółć; ""A""";1;200,00;46,00;246,00;100'


def test_demo_files_are_marked(demo_client):
    response = request_report(demo_client, "sales/csv")

    assert 'filename="TEST-Raport-sprzedazy-' in response.headers["content-disposition"]
    assert "PLIK TESTOWY" in response.text
    assert get_report(demo_client, "sales/print-document")["watermark"] == "DEMO"
