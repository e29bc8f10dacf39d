import pytest

from tests.factories.exports import FEBRUARY, export_xml, request_export
from tests.factories.invoices import create_issued_invoice
from tests.support.api import read_field_errors, read_json, read_refusal

DECEMBER = {"periodFrom": "2026-12-01", "periodTo": "2026-12-31"}
QUARTERLY_FROM_JANUARY = {"vatFiling": "quarterly", "vatSettingsFrom": "2027-01-01"}


def update_company(client, **fields):
    read_json(client.patch("/company", json=fields))


def export_form_code(client, **period):
    return export_xml(client, "JPK_V7", **period).find("Naglowek/KodFormularza").get("kodSystemowy")


def test_month_before_switch_to_quarterly_declares_only_itself(owner_client):
    for issue_date in ("2026-11-30", "2026-12-31"):
        create_issued_invoice(owner_client, issueDate=issue_date)
    update_company(owner_client, **QUARTERLY_FROM_JANUARY)

    assert export_xml(owner_client, "JPK_V7", **DECEMBER).findtext(".//P_38") == "46"


def test_month_after_switch_has_new_filing(owner_client):
    update_company(owner_client, **QUARTERLY_FROM_JANUARY)

    assert export_form_code(owner_client) == "JPK_V7K (3)"


def test_exemption_refuses_only_its_own_months(owner_client):
    update_company(owner_client, vatFiling="exempt", vatSettingsFrom="2027-03-01")

    assert export_form_code(owner_client, **FEBRUARY) == "JPK_V7M (3)"
    assert read_refusal(request_export(owner_client, "JPK_V7")) == (409, "company_vat_exempt")


def test_receipts_before_cash_register_stay_internal(owner_client):
    create_issued_invoice(owner_client, type="receipt", issueDate="2027-02-10")
    update_company(owner_client, hasCashRegister=True, vatSettingsFrom="2027-03-01")

    assert export_xml(owner_client, "JPK_V7", **FEBRUARY).findtext(".//TypDokumentu") == "WEW"


@pytest.mark.parametrize("fields", [QUARTERLY_FROM_JANUARY, {"vatFiling": "quarterly"}])
def test_repeated_filing_keeps_earlier_months(owner_client, fields):
    update_company(owner_client, **QUARTERLY_FROM_JANUARY)

    update_company(owner_client, **fields)

    assert export_form_code(owner_client, **DECEMBER) == "JPK_V7M (3)"


def test_change_without_month_corrects_every_month(owner_client):
    update_company(owner_client, vatFiling="exempt", vatSettingsFrom="2027-03-01")

    update_company(owner_client, vatFiling="quarterly")

    assert export_form_code(owner_client, **DECEMBER) == "JPK_V7K (3)"


def test_earlier_change_replaces_later_one(owner_client):
    update_company(owner_client, vatFiling="exempt", vatSettingsFrom="2027-03-01")

    update_company(owner_client, **QUARTERLY_FROM_JANUARY)

    form_codes = [export_form_code(owner_client, **period) for period in (DECEMBER, FEBRUARY)]
    assert form_codes == ["JPK_V7M (3)", "JPK_V7K (3)"]


@pytest.mark.parametrize(
    ("date_from", "expected_code"),
    [("2027-01-02", "invalid"), ("2027-02-01", "not_quarter_start"), ("2027-04-01", "future_date")],
)
def test_impossible_switch_date_is_refused(owner_client, date_from, expected_code):
    fields = {"vatFiling": "quarterly", "vatSettingsFrom": date_from}

    response = owner_client.patch("/company", json=fields)

    assert read_field_errors(response) == {"vatSettingsFrom": expected_code}
