from tests.factories.invoices import (
    build_corrected_line,
    create_correction,
    create_issued_advance,
    create_issued_correction,
    create_issued_order_invoice,
    create_order_invoice,
    get_invoice,
    issue_invoice,
    post_correction,
    post_issue,
    post_order_invoice,
    read_rate_totals,
    read_totals,
)
from tests.factories.orders import add_order_line, change_order_status, get_line_path
from tests.factories.payments import create_payment
from tests.support.api import read_field_errors, read_json, read_refusal, run_concurrently


def read_advances(invoice):
    return [(item["advance"]["number"], item["gross"]) for item in invoice["advances"]]


def test_advance_takes_vat_from_gross(client, order):
    advance = create_issued_advance(client, order, "95.00")

    assert read_totals(advance) == ("77.24", "17.76", "95.00")
    assert advance["balance"] == "95.00"


def test_advance_is_split_in_proportion_to_gross(client, order):
    add_order_line(client, order, qty="1", vatRate="8")

    advance = create_issued_advance(client, order, "177.00")

    assert read_rate_totals(advance) == {"23": ("100.00", "23.00"), "8": ("50.00", "4.00")}


def test_advance_requires_order_and_amount(client):
    response = client.post("/invoices", json={"type": "advance"})

    assert read_field_errors(response) == {"orderId": "required", "advanceGross": "required"}


def test_update_advance_changes_amount(client, order):
    draft = create_order_invoice(client, order, type="advance", advanceGross="95.00")

    draft = read_json(client.patch(f"/invoices/{draft['id']}", json={"advanceGross": "123"}))

    assert read_totals(draft) == ("100.00", "23.00", "123.00")


def test_advances_cannot_exceed_order(client, order):
    create_issued_advance(client, order, "200.00")

    response = post_order_invoice(client, order, type="advance", advanceGross="46.01")

    assert read_refusal(response) == (409, "advance_exceeds_order")
    assert response.json()["details"] == {"availableGross": "46.00"}


def test_concurrent_advances_cannot_exceed_order(client, order):
    drafts = [
        create_order_invoice(client, order, type="advance", advanceGross="200.00") for _ in range(2)
    ]

    responses = run_concurrently(lambda draft: post_issue(client, draft), drafts)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_invoiced_order_accepts_no_advance(client, order):
    create_issued_order_invoice(client, order)

    response = post_order_invoice(client, order, type="advance", advanceGross="0.01")

    assert read_refusal(response) == (409, "advance_exceeds_order")


def test_advance_that_completes_order_names_earlier_advances(client, order):
    first_advance = create_issued_advance(client, order, "46.00")

    last_advance = create_issued_advance(client, order, "200.00")

    assert read_advances(last_advance) == [(first_advance["number"], "46.00")]


def test_final_invoice_deducts_net_and_vat(client, order):
    advance = create_issued_advance(client, order, "95.00")

    final_invoice = create_issued_order_invoice(client, order)

    assert final_invoice["isFinal"]
    assert read_totals(final_invoice) == ("122.76", "28.24", "151.00")
    assert [line["gross"] for line in final_invoice["lines"]] == ["246.00"]
    assert read_advances(final_invoice) == [(advance["number"], "95.00")]


def test_issue_deducts_advance_issued_after_draft(client, order):
    draft = create_order_invoice(client, order)
    create_issued_advance(client, order, "95.00")

    assert issue_invoice(client, draft)["totalGross"] == "151.00"


def test_advance_is_deducted_once(client, order):
    create_issued_advance(client, order, "95.00")
    create_issued_order_invoice(client, order)
    add_order_line(client, order, qty="1")

    next_invoice = create_issued_order_invoice(client, order)

    assert (next_invoice["isFinal"], next_invoice["totalGross"]) == (False, "123.00")


def test_final_invoice_of_prepaid_order_is_paid(client, order):
    create_issued_advance(client, order, "246.00")

    final_invoice = create_issued_order_invoice(client, order)

    assert (final_invoice["totalGross"], final_invoice["status"]) == ("0.00", "paid")


def test_final_invoice_refuses_advance_at_rate_that_order_lost(client, order):
    create_issued_advance(client, order, "95.00")
    read_json(client.patch(get_line_path(order), json={"vatRate": "8"}))

    response = post_order_invoice(client, order)

    assert read_refusal(response) == (409, "advances_exceed_invoice")
    assert response.json()["details"] == {"vatRate": "23", "excessGross": "95.00"}


def test_order_with_advance_accepts_no_receipt(client, order):
    create_issued_advance(client, order, "95.00")

    response = post_order_invoice(client, order, type="receipt")

    assert read_refusal(response) == (409, "order_has_advances")


def test_order_total_cannot_fall_below_advances(client, order):
    create_issued_advance(client, order, "200.00")

    response = client.patch(get_line_path(order), json={"qty": "1"})

    assert read_refusal(response) == (409, "order_total_below_advances")


def test_invoiced_lines_do_not_cover_later_advance(client, order):
    create_issued_order_invoice(client, order)
    line = add_order_line(client, order, qty="1")
    create_issued_advance(client, order, "100.00")

    response = client.delete(f"/orders/{order['id']}/lines/{line['id']}")

    assert read_refusal(response) == (409, "order_total_below_advances")


def test_advance_correction_stores_difference(client, order):
    advance = create_issued_advance(client, order, "95.00")

    correction = create_issued_correction(client, advance, advanceGross="61.50")

    assert read_totals(correction) == ("-27.24", "-6.26", "-33.50")
    assert get_invoice(client, advance)["balance"] == "61.50"


def test_advance_increase_is_rounded_after_minus_rounded_before(client, order):
    advance = create_issued_advance(client, order, "95.00")

    correction = create_issued_correction(client, advance, advanceGross="190.00")

    # 190.00 holds 35.53 VAT, and 95.00 holds 17.76.
    assert read_totals(correction) == ("77.23", "17.77", "95.00")


def test_advance_of_cancelled_order_cannot_increase(client, order):
    advance = create_issued_advance(client, order, "95.00")
    change_order_status(client, order, "cancelled")

    response = post_correction(client, advance, advanceGross="100.00")

    assert read_refusal(response) == (409, "order_cancelled")


def test_advance_of_cancelled_order_is_refunded_by_correction(client, order):
    advance = create_issued_advance(client, order, "95.00")
    create_payment(client, advance, "95.00")
    change_order_status(client, order, "cancelled")

    create_issued_correction(client, advance, advanceGross="0")

    assert get_invoice(client, advance)["balance"] == "-95.00"


def test_advance_correction_cannot_exceed_order(client, order):
    advance = create_issued_advance(client, order, "95.00")

    response = post_correction(client, advance, advanceGross="246.01")

    assert read_refusal(response) == (409, "advance_exceeds_order")


def test_advance_correction_cannot_exceed_order_that_advance_lists(client, order):
    advance = create_issued_advance(client, order, "200.00")
    add_order_line(client, order, qty="10")

    response = post_correction(client, advance, advanceGross="800.00")

    assert read_refusal(response) == (409, "advance_exceeds_order")
    assert response.json()["details"] == {"availableGross": "46.00"}


def test_advances_that_list_one_order_cannot_exceed_it_together(client, order):
    advance = create_issued_advance(client, order, "100.00")
    create_issued_advance(client, order, "100.00")
    add_order_line(client, order, qty="10")

    response = post_correction(client, advance, advanceGross="146.01")

    assert read_refusal(response) == (409, "advance_exceeds_order")


def test_advance_for_added_lines_does_not_block_increase(client, order):
    advance = create_issued_advance(client, order, "200.00")
    add_order_line(client, order, qty="10")
    create_issued_advance(client, order, "600.00")

    correction = create_issued_correction(client, advance, advanceGross="246.00")

    assert correction["totalGross"] == "46.00"


def test_advance_increase_takes_no_rate_of_added_line(client, order):
    advance = create_issued_advance(client, order, "123.00")
    add_order_line(client, order, vatRate="8")

    correction = create_issued_correction(client, advance, advanceGross="246.00")

    assert read_rate_totals(correction) == {"23": ("100.00", "23.00")}


def test_final_invoice_deducts_corrected_advance(client, order):
    advance = create_issued_advance(client, order, "95.00")
    create_issued_correction(client, advance, advanceGross="123.00")

    assert read_totals(create_order_invoice(client, order)) == ("100.00", "23.00", "123.00")


def test_invoice_ignores_advance_corrected_to_zero(client, order):
    advance = create_issued_advance(client, order, "95.00")
    create_issued_correction(client, advance, advanceGross="0")

    invoice = create_order_invoice(client, order)

    assert (invoice["isFinal"], invoice["totalGross"]) == (False, "246.00")


def test_deducted_advance_keeps_its_amount(client, order):
    advance = create_issued_advance(client, order, "95.00")
    correction = create_correction(client, advance, advanceGross="50.00")
    create_issued_order_invoice(client, order)

    assert read_refusal(post_issue(client, correction)) == (409, "advance_already_deducted")


def test_final_invoice_corrected_to_zero_refunds_advance(client, order):
    create_issued_advance(client, order, "95.00")
    final_invoice = create_issued_order_invoice(client, order)
    lines = [build_corrected_line(final_invoice["currentLines"][0], qty="0")]

    correction = create_issued_correction(client, final_invoice, lines=lines)

    assert (correction["grossBeforeCorrection"], correction["totalGross"]) == ("151.00", "-246.00")
    assert get_invoice(client, final_invoice)["balance"] == "-95.00"
