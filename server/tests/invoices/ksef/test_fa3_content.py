import pytest

from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_correction,
    create_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    issue_invoice,
)
from tests.factories.ksef import download_ksef_file, record_ksef_number
from tests.factories.orders import add_order_line, build_order_line, create_order
from tests.factories.stock import create_product
from tests.support.api import read_refusal
from tests.support.xml import parse_xml, read_rows, read_texts

BUYER_NIP = "1234563218"


def read_body(client, invoice):
    return parse_xml(download_ksef_file(client, invoice)).find("Fa")


def create_numbered_invoice(client, **fields):
    invoice = create_issued_invoice(client, **fields)
    record_ksef_number(client, invoice)
    return invoice


@pytest.fixture
def order(seller_client):
    return create_order(seller_client, lines=[build_order_line()])


@pytest.fixture
def advance(seller_client, order):
    advance = create_issued_advance(seller_client, order, "95.00")
    return {**advance, "ksefNumber": record_ksef_number(seller_client, advance)}


def test_vat_total_is_sum_of_line_vat(seller_client):
    lines = [build_invoice_line(qty="1", unitNet="10.50")] * 3

    body = read_body(seller_client, create_issued_invoice(seller_client, lines=lines))

    assert read_texts(body, "P_13_1", "P_14_1", "P_15") == ("31.50", "7.26", "38.76")
    assert read_rows(body, "FaWiersz", "P_11Vat") == [("2.42",)] * 3


@pytest.mark.parametrize(("nip", "expected"), [(BUYER_NIP, (BUYER_NIP, None)), (None, (None, "1"))])
def test_buyer_has_nip_or_no_identifier(seller_client, nip, expected):
    invoice = create_issued_invoice(seller_client, create_customer(seller_client, nip=nip))

    root = parse_xml(download_ksef_file(seller_client, invoice))

    assert read_texts(root, "Podmiot2//NIP", "Podmiot2//BrakID") == expected


def test_zero_rate_and_exemption_are_distinct(seller_client):
    lines = [build_invoice_line(vatRate="0"), build_invoice_line(qty="1", vatRate="zw")]

    body = read_body(seller_client, create_issued_invoice(seller_client, lines=lines))

    assert read_rows(body, "FaWiersz", "P_12") == [("0 KR",), ("zw",)]
    assert read_texts(body, "P_13_6_1", "P_13_7") == ("200.00", "100.00")
    assert body.findtext(".//P_19A") == "art. 43 ust. 1 pkt 29 ustawy o VAT"


def test_gross_priced_line_has_gross_fields(seller_client):
    lines = [build_invoice_line(qty="1", unitGross="95.00")]
    invoice = create_issued_invoice(seller_client, priceMode="gross", lines=lines)

    rows = read_rows(read_body(seller_client, invoice), "FaWiersz", "P_9A", "P_9B", "P_11A")

    assert rows == [(None, "95.00", "95.00")]


def test_split_payment_invoice_marks_its_line(seller_client):
    product = create_product(seller_client, gtuCode="06", isSplitPayment=True)
    lines = [build_invoice_line(productId=product["id"], unitNet="9000")]
    customer = create_customer(seller_client, nip=BUYER_NIP)

    body = read_body(seller_client, create_issued_invoice(seller_client, customer, lines=lines))

    assert read_texts(body, ".//P_18A", ".//P_12_Zal_15", ".//GTU") == ("1", "1", "GTU_06")


def test_invoice_to_receipt_is_marked(seller_client):
    receipt = create_issued_invoice(seller_client, type="receipt")

    invoice = issue_invoice(seller_client, convert_invoice(seller_client, receipt))

    assert read_body(seller_client, invoice).findtext("FP") == "1"


def test_advance_lists_order_instead_of_lines(seller_client, advance):
    body = read_body(seller_client, advance)

    assert read_texts(body, "RodzajFaktury", "P_13_1", "P_14_1") == ("ZAL", "77.24", "17.76")
    assert read_texts(body, "Zamowienie/WartoscZamowienia", "FaWiersz") == ("246.00", None)


def test_final_invoice_has_full_lines_and_remaining_totals(seller_client, order, advance):
    body = read_body(seller_client, create_issued_order_invoice(seller_client, order))

    assert read_texts(body, "RodzajFaktury", "P_13_1", "P_14_1") == ("ROZ", "122.76", "28.24")
    assert body.findtext("FaWiersz/P_11") == "200.00"
    assert body.findtext("FakturaZaliczkowa/NrKSeFFaZaliczkowej") == advance["ksefNumber"]


def test_rate_correction_has_before_and_after_rows(seller_client):
    invoice = create_numbered_invoice(seller_client)
    lines = [build_corrected_line(invoice["currentLines"][0], vatRate="8")]

    body = read_body(seller_client, create_issued_correction(seller_client, invoice, lines=lines))

    assert read_texts(body, "P_14_1", "P_14_2", "P_15") == ("-46.00", "16.00", "-30.00")
    assert read_rows(body, "FaWiersz", "P_11", "P_12", "StanPrzed") == [
        ("200.00", "23", "1"),
        ("200.00", "8", None),
    ]


def test_advance_correction_states_amount_before(seller_client, advance):
    correction = create_issued_correction(seller_client, advance, advanceGross="80.00")

    values = read_texts(read_body(seller_client, correction), "RodzajFaktury", "P_15", "P_15ZK")

    assert values == ("KOR_ZAL", "-15.00", "95.00")


@pytest.mark.usefixtures("advance")
def test_advance_after_added_lines_lists_larger_order(seller_client, order):
    add_order_line(seller_client, order, qty="10")

    body = read_body(seller_client, create_issued_advance(seller_client, order, "600.00"))

    assert read_texts(body, "P_15", "Zamowienie/WartoscZamowienia") == ("600.00", "1476.00")


@pytest.mark.usefixtures("advance")
def test_final_invoice_correction_states_remainder_before(seller_client, order):
    final_invoice = create_issued_order_invoice(seller_client, order)
    record_ksef_number(seller_client, final_invoice)

    body = read_body(seller_client, create_issued_correction(seller_client, final_invoice))

    assert read_texts(body, "RodzajFaktury", "P_15", "P_15ZK") == ("KOR_ROZ", "-123.00", "151.00")


def test_buyer_correction_links_previous_and_new_buyer(seller_client):
    invoice = create_numbered_invoice(seller_client)
    correction = create_issued_correction(seller_client, invoice, buyer={"name": "Kłos s.c."})

    root = parse_xml(download_ksef_file(seller_client, correction))

    assert read_rows(root, "Podmiot2", ".//Nazwa", "IDNabywcy") == [("Kłos s.c.", "1")]
    assert read_rows(root, "Fa/Podmiot2K", ".//Nazwa", "IDNabywcy") == [("Piekarnia Kłos", "1")]
    assert read_texts(root, "Fa/P_15", "Fa/FaWiersz") == ("0.00", None)


def test_characters_that_ksef_refuses_are_replaced(seller_client):
    lines = [build_invoice_line(name="a\x7fb\x9fc\U0001ffff")]

    body = read_body(seller_client, create_issued_invoice(seller_client, lines=lines))

    assert body.findtext("FaWiersz/P_7") == "a\ufffdb\ufffdc\ufffd"


def test_sale_date_outside_schema_is_refused_without_using_number(seller_client):
    draft = create_invoice(seller_client, saleDate="1927-01-05")

    response = seller_client.post(f"/invoices/{draft['id']}/issue")

    assert read_refusal(response) == (409, "invoice_date_out_of_range")
    assert create_issued_invoice(seller_client)["number"].startswith("FV/1/")


def test_correction_over_file_size_limit_is_refused(seller_client):
    invoice = create_issued_invoice(seller_client, lines=[build_invoice_line(name="&" * 240)] * 400)
    lines = [build_corrected_line(line, qty="1") for line in invoice["currentLines"]]
    draft = create_correction(seller_client, invoice, lines=lines)

    response = seller_client.post(f"/invoices/{draft['id']}/issue")

    assert read_refusal(response) == (409, "ksef_file_too_large")
