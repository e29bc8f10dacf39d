import pytest

from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_invoice_line,
    convert_invoice,
    create_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
)
from tests.factories.payments import create_payment
from tests.factories.printing import read_pdf_text
from tests.factories.stock import create_product
from tests.support.api import read_json


def get_pdf_text(client, invoice):
    return read_pdf_text(client.get(f"/invoices/{invoice['id']}/pdf").content)


def get_watermark(client, invoice):
    return read_json(client.get(f"/invoices/{invoice['id']}/print-document"))["watermark"]


def test_invoice_prints_legally_required_content(client):
    customer = create_customer(client, name="Żółć & Gęś <Łódź>", nip="1234563218")
    lines = [build_invoice_line(qty="1", unitNet="10.50")] * 3
    invoice = create_issued_invoice(client, customer, issueDate="2026-03-10", lines=lines)

    text = get_pdf_text(client, invoice)

    assert "FV/1/2026" in text
    assert "Serwis Testowy ul. Piotrkowska 12 90-006 Łódź NIP 725-180-11-26" in text
    assert "Żółć & Gęś <Łódź> ul. Zielona 5 90-601 Łódź NIP 123-456-32-18" in text
    assert "3 Naprawa 1 szt. 10,50 23% 10,50 2,42 12,92" in text
    assert "23% 31,50 7,26 38,76" in text
    assert "PL61 1090 1014 0000 0712 1981 2874" in text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"type": "receipt", "customerId": None}, "Dokument niefiskalny"),
        ({"type": "proforma"}, "nie jest fakturą VAT"),
        ({"lines": [build_invoice_line(vatRate="zw")]}, "zwolnienia z VAT: art. 43 ust. 1 pkt 29"),
        ({"priceMode": "gross", "lines": [build_invoice_line(unitGross="95")]}, "Cena brutto"),
    ],
)
def test_document_prints_its_note(client, fields, expected):
    assert expected in get_pdf_text(client, create_issued_invoice(client, **fields))


def test_invoice_prints_split_payment_note(client):
    product = create_product(client, isSplitPayment=True)
    lines = [build_invoice_line(unitNet="9000", productId=product["id"])]
    invoice = create_issued_invoice(client, create_customer(client, nip="1234563218"), lines=lines)

    assert "mechanizm podzielonej płatności" in get_pdf_text(client, invoice)


def test_invoice_prints_current_balance(client):
    invoice = create_issued_invoice(client)
    create_payment(client, invoice, "46.00")

    assert "Pozostało do zapłaty 200,00 zł" in get_pdf_text(client, invoice)


def test_correction_prints_before_and_after(client):
    invoice = create_issued_invoice(client, issueDate="2026-03-10")

    text = get_pdf_text(client, create_issued_correction(client, invoice))

    assert "FV/1/2026 z dnia 10.03.2026" in text
    assert "Przed korektą: Naprawa 2 szt. 100,00 23% 200,00 46,00 246,00" in text
    assert "Po korekcie: Naprawa 1 szt. 100,00 23% 100,00 23,00 123,00" in text
    assert "23% -100,00 -23,00 -123,00" in text


def test_advance_prints_order_and_received_amount(client, order):
    text = get_pdf_text(client, create_issued_advance(client, order, "95.00"))

    assert "Razem 200,00 46,00 246,00" in text
    assert "Razem 77,24 17,76 95,00" in text


def test_final_invoice_prints_deducted_advance(client, order):
    create_issued_advance(client, order, "95.00", issueDate="2026-03-10")

    text = get_pdf_text(client, create_issued_order_invoice(client, order))

    assert "ZAL/1/2026 z dnia 10.03.2026 77,24 17,76 95,00" in text
    assert "Do zapłaty 151,00 zł" in text


def test_invoice_to_receipt_asks_for_no_second_payment(client):
    receipt = create_issued_invoice(client, type="receipt")

    text = get_pdf_text(client, convert_invoice(client, receipt))

    assert receipt["number"] in text
    assert "Do zapłaty" not in text


def test_watermark_marks_drafts_and_demos(client, demo_client):
    assert get_watermark(client, create_issued_invoice(client)) is None
    assert get_watermark(client, create_invoice(client)) == "SZKIC"
    assert get_watermark(demo_client, create_issued_invoice(demo_client)) == "DEMO"
