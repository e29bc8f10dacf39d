from serwo.messages.sms_encoding import MAX_SMS_PART_COUNT, count_sms_parts
from tests.factories.invoices import convert_invoice, create_issued_invoice, issue_invoice
from tests.factories.ksef import record_ksef_number
from tests.factories.messages import create_customer_with_contacts, run_delivery_task
from tests.factories.payments import create_payment
from tests.factories.reminders import (
    create_overdue_invoice,
    preview_reminders,
    read_skip_codes,
    send_reminders,
)
from tests.support.api import read_json


def preview_body(client, customer, **fields):
    [recipient] = preview_reminders(client, customer, **fields)["recipients"]
    return recipient["body"]


def test_reminder_lists_overdue_balances_and_bank_account(owner_client, customer):
    later_invoice = create_overdue_invoice(owner_client, customer, dueDate="2026-03-20")
    earlier_invoice = create_overdue_invoice(owner_client, customer, dueDate="2026-03-10")
    create_payment(owner_client, earlier_invoice, "200.00")
    create_issued_invoice(owner_client, customer)

    assert preview_body(owner_client, customer).splitlines() == [
        "Dzień dobry,",
        "przypominamy, że minął termin płatności:",
        f"{earlier_invoice['number']}: 46,00\u00a0zł, termin 10.03.2026",
        f"{later_invoice['number']}: 246,00\u00a0zł, termin 20.03.2026",
        "Razem do zapłaty: 292,00\u00a0zł",
        "Numer rachunku: PL61 1090 1014 0000 0712 1981 2874",
        "Jeśli należność jest już uregulowana, prosimy pominąć tę wiadomość.",
        "Serwis Testowy",
    ]


def test_reminder_quotes_ksef_number(owner_client, customer, overdue_invoice):
    ksef_number = record_ksef_number(owner_client, overdue_invoice)

    assert f"nr KSeF {ksef_number}" in preview_body(owner_client, customer)


def test_reminder_names_receipt_by_its_invoice(owner_client, customer):
    receipt = create_overdue_invoice(owner_client, customer, type="receipt", dueDate="2026-03-10")
    invoice = issue_invoice(owner_client, convert_invoice(owner_client, receipt))
    ksef_number = record_ksef_number(owner_client, invoice)

    expected = f"{invoice['number']}: 246,00\u00a0zł, termin 10.03.2026, nr KSeF {ksef_number}"
    assert expected in preview_body(owner_client, customer).splitlines()


def test_reminder_ignores_draft_invoice_to_receipt(owner_client, customer):
    receipt = create_overdue_invoice(owner_client, customer, type="receipt")
    convert_invoice(owner_client, receipt)

    assert receipt["number"] in preview_body(owner_client, customer)


def test_sms_sums_invoices_that_do_not_fit(owner_client, customer):
    for _ in range(12):
        create_overdue_invoice(owner_client, customer)
    template = {"subject": "Zaległość", "body": "ż" * 500 + "\n{invoiceList}"}
    read_json(owner_client.put("/message-templates/payment_reminder", json=template))

    body = preview_body(owner_client, customer, channel="sms")

    assert count_sms_parts(body) == MAX_SMS_PART_COUNT
    assert body.endswith("Pozostałe dokumenty (9): 2\u00a0214,00\u00a0zł")


def test_template_too_long_for_sms_skips_customer(owner_client, overdue_customer):
    template = {"subject": "Zaległość", "body": "ż" * 670 + "{invoiceList}"}
    read_json(owner_client.put("/message-templates/payment_reminder", json=template))

    preview = preview_reminders(owner_client, overdue_customer, channel="sms")

    assert read_skip_codes(preview) == ["sms_too_long"]


def test_demo_reminder_is_simulated(demo_client, smtp_server):
    customer = create_customer_with_contacts(demo_client)
    create_overdue_invoice(demo_client, customer)

    [message] = send_reminders(demo_client, customer)["messages"]

    assert run_delivery_task(demo_client, message)["isSimulated"]
    assert smtp_server.emails == []
