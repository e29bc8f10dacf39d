import pytest

from serwo.core.clock import get_today
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    create_correction,
    create_invoice,
    create_issued_correction,
    create_issued_invoice,
    get_invoice,
    post_correction,
    post_issue,
    read_rate_totals,
    read_totals,
)
from tests.factories.payments import create_payment
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_field_errors, read_json, read_refusal, run_concurrently


@pytest.fixture
def invoice(client):
    return create_issued_invoice(client, issueDate="2026-03-10")


def change_first_line(invoice, **fields):
    return [build_corrected_line(invoice["currentLines"][0], **fields)]


def test_correction_stores_differences(client, invoice):
    correction = create_issued_correction(client, invoice)

    [line] = correction["lines"]
    assert (line["before"]["qty"], line["after"]["qty"], line["qty"]) == ("2", "1", "-1")
    assert read_totals(correction) == ("-100.00", "-23.00", "-123.00")


def test_correction_changes_only_balance_of_original(client, invoice):
    correction = create_issued_correction(client, invoice)

    original = get_invoice(client, invoice)
    assert (original["totalGross"], original["balance"]) == ("246.00", "123.00")
    assert correction["balance"] == "0.00"


def test_draft_correction_has_no_effect(client, invoice):
    create_correction(client, invoice)

    original = get_invoice(client, invoice)
    assert (original["balance"], original["currentLines"]) == ("246.00", invoice["currentLines"])


def test_correction_of_paid_invoice_leaves_refund(client, invoice):
    create_payment(client, invoice, "246.00")

    create_issued_correction(client, invoice)

    original = get_invoice(client, invoice)
    assert (original["balance"], original["isOverdue"]) == ("-123.00", False)


def test_increase_reopens_paid_invoice(client, invoice):
    create_payment(client, invoice, "246.00")

    create_issued_correction(client, invoice, lines=change_first_line(invoice, qty="3"))

    assert get_invoice(client, invoice)["status"] == "partially_paid"


def test_difference_is_rounded_after_minus_rounded_before(client):
    invoice = create_issued_invoice(client, lines=[build_invoice_line(unitNet="10.02")])

    assert create_correction(client, invoice)["totalVat"] == "-2.31"


def test_rate_change_moves_amounts_between_rates(client, invoice):
    correction = create_correction(client, invoice, lines=change_first_line(invoice, vatRate="8"))

    assert read_rate_totals(correction) == {"23": ("-200.00", "-46.00"), "8": ("200.00", "16.00")}


def test_correction_omits_unchanged_lines(client):
    lines = [build_invoice_line(unit="godz."), build_invoice_line(name="Dojazd")]
    invoice = create_issued_invoice(client, lines=lines)
    first, second = invoice["currentLines"]

    new_lines = [build_corrected_line(first), build_corrected_line(second, qty="0")]
    correction = create_correction(client, invoice, lines=new_lines)

    assert [line["name"] for line in correction["lines"]] == ["Dojazd"]


def test_second_correction_starts_from_corrected_state(client, invoice):
    create_issued_correction(client, invoice)

    correction = create_correction(client, invoice, lines=change_first_line(invoice, qty="0"))

    assert (correction["grossBeforeCorrection"], correction["totalGross"]) == ("123.00", "-123.00")


def test_added_line_joins_current_lines(client, invoice):
    create_issued_correction(client, invoice, lines=[build_invoice_line(name="Dojazd")])

    current_lines = get_invoice(client, invoice)["currentLines"]

    assert [line["name"] for line in current_lines] == ["Naprawa", "Dojazd"]


def test_buyer_correction_keeps_both_versions(client, invoice):
    correction = create_issued_correction(client, invoice, buyer={"city": "Zgierz"})

    assert (correction["previousBuyer"]["city"], correction["buyer"]["city"]) == ("Łódź", "Zgierz")
    assert (correction["totalGross"], correction["rateTotals"]) == ("0.00", [])


def test_next_correction_uses_corrected_buyer(client, invoice):
    create_issued_correction(client, invoice, buyer={"city": "Zgierz"})

    correction = create_correction(client, invoice)

    assert (correction["buyer"]["city"], correction["previousBuyer"]) == ("Zgierz", None)


def test_buyer_nip_cannot_be_corrected(client, invoice):
    response = post_correction(client, invoice, buyer={"nip": "1234563218"})

    assert read_field_errors(response) == {"buyer.nip": "unknown_field"}


@pytest.mark.parametrize(("qty", "is_error"), [("1", False), ("1", True), ("3", False)])
def test_correction_belongs_to_period_of_issue(client, invoice, qty, is_error):
    lines = change_first_line(invoice, qty=qty)

    correction = create_issued_correction(client, invoice, lines=lines, isErrorCorrection=is_error)

    assert correction["saleDate"] == get_today().isoformat()


def test_increase_that_fixes_error_belongs_to_original_period(client, invoice):
    lines = change_first_line(invoice, qty="3")

    correction = create_issued_correction(client, invoice, lines=lines, isErrorCorrection=True)

    assert correction["saleDate"] == "2026-03-10"


def test_correction_does_not_take_effect_before_sale(client):
    invoice = create_issued_invoice(client, issueDate="2026-03-25", saleDate="2026-04-05")

    correction = create_issued_correction(client, invoice, issueDate="2026-03-30")

    assert correction["saleDate"] == "2026-04-05"


def test_correction_cannot_precede_original(client, invoice):
    response = post_correction(client, invoice, buyer={"city": "Zgierz"}, issueDate="2026-03-09")

    assert read_field_errors(response) == {"issueDate": "before_original"}


def test_correction_without_changes_is_refused(client, invoice):
    response = post_correction(client, invoice, lines=change_first_line(invoice))

    assert read_refusal(response) == (409, "correction_has_no_changes")


def test_line_cannot_be_corrected_twice_in_one_request(client, invoice):
    response = post_correction(client, invoice, lines=change_first_line(invoice, qty="0") * 2)

    assert read_field_errors(response) == {"lines.1.correctsLineId": "invalid"}


def test_invoice_has_at_most_one_draft_correction(client, invoice):
    lines = change_first_line(invoice, qty="1")

    responses = run_concurrently(lambda _: post_correction(client, invoice, lines=lines), range(2))

    assert sorted(map(read_refusal, responses)) == [(201, None), (409, "draft_correction_exists")]


def test_correction_of_correction_names_original(client, invoice):
    response = post_correction(client, create_issued_correction(client, invoice))

    assert read_refusal(response) == (409, "invoice_not_correctable")
    assert response.json()["details"] == {"originalId": invoice["id"]}


def test_draft_cannot_be_corrected(client):
    response = post_correction(client, create_invoice(client))

    assert read_refusal(response) == (409, "invoice_not_issued")


def test_replace_correction_discards_previous_content(client, invoice):
    draft = create_correction(client, invoice, buyer={"city": "Zgierz"})
    body = {"reason": "Rabat", "lines": change_first_line(invoice, unitNet="90")}

    draft = read_json(client.put(f"/invoices/{draft['id']}/correction", json=body))

    assert (draft["totalNet"], draft["previousBuyer"]) == ("-20.00", None)


def test_original_and_correction_list_each_other(client, invoice):
    correction = create_issued_correction(client, invoice)

    original = get_invoice(client, invoice)
    assert [item["id"] for item in original["relatedDocuments"]] == [correction["id"]]
    assert [item["id"] for item in correction["relatedDocuments"]] == [invoice["id"]]


def test_exempt_company_cannot_add_vat_by_correction(client):
    complete_company_details(client, vatFiling="exempt")
    invoice = create_issued_invoice(client, lines=[build_invoice_line(vatRate="zw")])

    response = post_issue(client, create_correction(client, invoice, lines=[build_invoice_line()]))

    assert read_refusal(response) == (409, "seller_is_vat_exempt")


def test_exempt_company_corrects_its_earlier_taxed_sale(client, invoice):
    complete_company_details(client, vatFiling="exempt")

    assert create_issued_correction(client, invoice)["totalVat"] == "-23.00"
