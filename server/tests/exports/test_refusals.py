import pytest

from serwo.exports.models import ExportFormat
from tests.exports.months import SOLE_TRADER_FIELDS, create_purchase
from tests.factories.exports import FEBRUARY, create_export, request_export, run_export_task
from tests.factories.invoices import create_invoice, create_issued_advance, create_issued_invoice
from tests.factories.orders import build_order_line, create_order
from tests.factories.stock import get_main_warehouse
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_field_errors, read_refusal


def read_company_errors(response):
    assert read_refusal(response) == (409, "company_data_incomplete")
    return {field["path"]: field["code"] for field in response.json()["details"]["fields"]}


@pytest.mark.parametrize("export_format", list(ExportFormat))
def test_draft_blocks_export_and_is_named(owner_client, export_format):
    draft = create_invoice(owner_client)

    response = request_export(owner_client, export_format)

    assert read_refusal(response) == (409, "draft_invoices_in_period")
    assert response.json()["details"]["invoices"] == [
        {
            "id": draft["id"],
            "type": "invoice",
            "customerName": "Piekarnia Kłos",
            "issueDate": "2027-03-20",
            "totalGross": "246.00",
        }
    ]


@pytest.mark.parametrize("export_format", ["JPK_FA", "JPK_V7", "JPK_MAG"])
def test_draft_check_precedes_other_checks(other_company_client, export_format):
    create_invoice(other_company_client, issueDate="2099-03-10")

    response = request_export(other_company_client, export_format, periodTo="2099-03-15")

    assert read_refusal(response) == (409, "draft_invoices_in_period")


def test_draft_blocks_period_of_its_sale_date(owner_client):
    create_invoice(owner_client, saleDate="2027-02-28")

    response = request_export(owner_client, "csv_generic", **FEBRUARY)

    assert read_refusal(response) == (409, "draft_invoices_in_period")


@pytest.mark.parametrize("fields", [{"type": "proforma"}, {"issueDate": "2027-04-01"}])
def test_unrelated_draft_does_not_block(owner_client, fields):
    create_invoice(owner_client, **fields)

    assert request_export(owner_client, "csv_generic").status_code == 201


def test_draft_in_quarter_blocks_quarterly_declaration(owner_client):
    complete_company_details(owner_client, vatFiling="quarterly")
    create_invoice(owner_client, issueDate="2027-01-15")

    assert read_refusal(request_export(owner_client, "JPK_V7")) == (409, "draft_invoices_in_period")


def test_draft_created_after_request_fails_job(owner_client):
    job = create_export(owner_client)
    draft = create_invoice(owner_client)

    job = run_export_task(owner_client, job)

    assert (job["status"], job["error"]["code"]) == ("failed", "draft_invoices_in_period")
    assert job["error"]["details"]["invoices"][0]["id"] == draft["id"]


@pytest.mark.parametrize(
    ("export_format", "fields", "expected"),
    [
        ("JPK_FA", {"nip": None, "county": None}, {"nip": "required", "county": "required"}),
        ("JPK_MAG", {"taxOfficeCode": "3024"}, {"taxOfficeCode": "unknown_tax_office"}),
        ("JPK_MAG", {"buildingNumber": "12 bud. C/4"}, {"buildingNumber": "too_long"}),
        ("JPK_V7", {"email": None, "county": None}, {"email": "required"}),
        ("JPK_V7", {**SOLE_TRADER_FIELDS, "ownerLastName": None}, {"ownerLastName": "required"}),
        (
            "JPK_V7",
            {**SOLE_TRADER_FIELDS, "ownerBirthDate": "2080-05-17"},
            {"ownerBirthDate": "too_large"},
        ),
    ],
)
def test_unusable_company_fields_are_named(owner_client, export_format, fields, expected):
    complete_company_details(owner_client, **fields)

    assert read_company_errors(request_export(owner_client, export_format)) == expected


@pytest.mark.parametrize(
    "export_format", ["csv_generic", "insert_epp", "comarch_optima", "symfonia"]
)
def test_accounting_format_needs_no_company_data(other_company_client, export_format):
    job = create_export(other_company_client, export_format)

    assert run_export_task(other_company_client, job)["status"] == "ready"


@pytest.mark.parametrize(
    ("export_format", "period_from", "period_to", "expected_code"),
    [
        ("JPK_FA", "2027-03-01", "2027-03-31", "no_invoices_in_period"),
        ("ksef_zip", "2027-03-01", "2027-03-31", "no_invoices_in_period"),
        ("JPK_FA", "2027-03-01", "2030-01-02", "period_out_of_range"),
        ("JPK_MAG", "2027-03-01", "2051-01-01", "period_out_of_range"),
        ("JPK_V7", "2026-01-01", "2026-01-31", "period_out_of_range"),
        ("JPK_V7", "2027-03-01", "2027-03-30", "period_not_calendar_month"),
        ("JPK_V7", "2027-01-01", "2027-03-31", "period_not_calendar_month"),
    ],
)
def test_unusable_period_is_refused(
    owner_client, export_format, period_from, period_to, expected_code
):
    response = request_export(
        owner_client, export_format, periodFrom=period_from, periodTo=period_to
    )

    assert read_refusal(response) == (409, expected_code)


def test_reversed_period_is_refused(owner_client):
    response = request_export(owner_client, "csv_generic", periodTo="2027-02-28")

    assert read_field_errors(response) == {"periodTo": "too_small"}


def test_jpk_fa_refuses_period_with_only_advances(owner_client):
    order = create_order(owner_client, lines=[build_order_line()])
    create_issued_advance(owner_client, order, "95.00")

    response = request_export(owner_client, "JPK_FA")

    assert read_refusal(response) == (409, "no_invoice_lines_in_period")


def test_jpk_fa_names_invoice_with_sale_date_outside_schema(owner_client):
    invoice = create_issued_invoice(owner_client, saleDate="2037-03-20")

    response = request_export(owner_client, "JPK_FA")

    assert read_refusal(response) == (409, "document_date_out_of_range")
    assert response.json()["details"]["id"] == invoice["id"]


def test_jpk_v7_names_purchase_with_date_outside_schema(owner_client):
    payable = create_purchase(owner_client, issueDate="2002-03-01", receivedDate="2027-03-01")

    response = request_export(owner_client, "JPK_V7")

    assert read_refusal(response) == (409, "document_date_out_of_range")
    assert response.json()["details"]["id"] == payable["id"]


def test_exempt_company_has_no_jpk_v7(owner_client):
    complete_company_details(owner_client, vatFiling="exempt")

    assert read_refusal(request_export(owner_client, "JPK_V7")) == (409, "company_vat_exempt")


def test_warehouse_of_other_company_is_not_found(owner_client, other_company_client):
    warehouse = get_main_warehouse(other_company_client)

    response = request_export(owner_client, "JPK_MAG", warehouseId=warehouse["id"])

    assert read_refusal(response) == (404, "not_found")
