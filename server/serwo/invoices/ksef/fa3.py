"""Builds the FA(3) file of an issued invoice from its stored amounts."""

import textwrap
from datetime import date

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_quantity, serialize_unit_price
from serwo.core.money import PriceMode, VatRate, sum_amounts
from serwo.invoices.ksef.tax_xml import (
    MAX_TEXT_LENGTH,
    Elements,
    RateElementNames,
    WithAttributes,
    build_rate_elements,
    get_system_name,
    normalize_text,
    render_document_start,
    render_elements,
)
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType, PaymentMethod
from serwo.invoices.values import LineValues, Party

NAMESPACES = {"xmlns": "http://crd.gov.pl/wzor/2025/06/25/13775/"}
MAX_FILE_BYTES = 1_000_000
MAX_ADVANCE_COUNT = 100
MIN_DATE = date(2006, 1, 1)
MIN_DUE_DATE = date(2016, 7, 1)
MAX_DATE = date(2050, 1, 1)

YES = 1
NO = 2
RATE_ELEMENT_NAMES: RateElementNames = {
    VatRate.RATE_23: ("P_13_1", "P_14_1"),
    VatRate.RATE_8: ("P_13_2", "P_14_2"),
    VatRate.RATE_5: ("P_13_3", "P_14_3"),
    VatRate.RATE_0: ("P_13_6_1",),
    VatRate.EXEMPT: ("P_13_7",),
}
PAYMENT_METHOD_CODES = {PaymentMethod.CASH: 1, PaymentMethod.CARD: 2, PaymentMethod.TRANSFER: 6}
# Links the corrected buyer (Podmiot2) with the buyer before the correction (Podmiot2K).
BUYER_KEY = "1"


def require_invoice_dates(invoice: Invoice) -> None:
    """Refuse an issue or sale date that the schema cannot hold."""
    dates = {"issueDate": invoice.issue_date, "saleDate": invoice.sale_date}
    for field_name, value in dates.items():
        if not MIN_DATE <= value <= MAX_DATE:
            raise ConflictError(
                "invoice_date_out_of_range",
                f"{field_name} {value} is outside {MIN_DATE} to {MAX_DATE}.",
                {"id": invoice.id, "field": field_name, "minDate": MIN_DATE, "maxDate": MAX_DATE},
            )


def get_distinct_sale_date(invoice: Invoice) -> date | None:
    """Return P_6: the date of the sale itself, unless it equals the issue date."""
    sale_date = (invoice.original or invoice).sale_date
    return None if sale_date == invoice.issue_date else sale_date


def list_advance_invoices(invoice: Invoice) -> list[Invoice]:
    """Return the earlier advances that `invoice` or its original names."""
    if not invoice.is_final and invoice.base_type is not InvoiceType.ADVANCE:
        return []
    return [link.advance for link in (invoice.original or invoice).advances]


def get_invoice_kind(invoice: Invoice) -> str:
    prefix = "KOR_" if invoice.original else ""
    if invoice.base_type is InvoiceType.ADVANCE:
        return f"{prefix}ZAL"
    if invoice.is_final:
        return f"{prefix}ROZ"
    return "KOR" if invoice.original else "VAT"


def get_rate_code(vat_rate: VatRate) -> str:
    return "0 KR" if vat_rate is VatRate.RATE_0 else vat_rate.value


def build_party(party: Party | None) -> Elements:
    if party is None:
        return {"DaneIdentyfikacyjne": {"BrakID": YES}}
    identifier = {"NIP": party.nip} if party.nip else {"BrakID": YES}
    address = dict(zip(("AdresL1", "AdresL2"), party.address_lines, strict=False))
    return {
        "DaneIdentyfikacyjne": {**identifier, "Nazwa": party.name},
        "Adres": {"KodKraju": "PL", **address} if address else None,
    }


def build_annotations(invoice: Invoice) -> Elements:
    basis = invoice.vat_exemption_basis
    return {
        "P_16": NO,
        "P_17": NO,
        "P_18": NO,
        "P_18A": YES if invoice.is_split_payment else NO,
        "Zwolnienie": {"P_19": YES, "P_19A": basis} if basis else {"P_19N": YES},
        "NoweSrodkiTransportu": {"P_22N": YES},
        "P_23": NO,
        "PMarzy": {"P_PMarzyN": YES},
    }


def build_correction(invoice: Invoice) -> Elements:
    original = invoice.original
    if original is None:
        return {}
    previous_buyer = invoice.previous_buyer
    return {
        "PrzyczynaKorekty": invoice.correction_reason,
        "DaneFaKorygowanej": {
            "DataWystFaKorygowanej": original.issue_date,
            "NrFaKorygowanej": original.number,
            "NrKSeF" if original.ksef_number else "NrKSeFN": YES,
            "NrKSeFFaKorygowanej": original.ksef_number,
        },
        "Podmiot2K": previous_buyer and {**build_party(previous_buyer), "IDNabywcy": BUYER_KEY},
        "P_15ZK": None if get_invoice_kind(invoice) == "KOR" else invoice.gross_before_correction,
    }


def build_advance_reference(advance: Invoice) -> Elements:
    if advance.ksef_number:
        return {"NrKSeFFaZaliczkowej": advance.ksef_number}
    return {"NrKSeFZN": YES, "NrFaZaliczkowej": advance.number}


def build_line_values(values: LineValues, *, is_net: bool) -> Elements:
    return {
        "P_7": values.name,
        "P_8A": values.unit,
        "P_8B": serialize_quantity(values.qty),
        "P_9A" if is_net else "P_9B": serialize_unit_price(values.unit_price),
        "P_11" if is_net else "P_11A": values.amounts.net if is_net else values.amounts.gross,
    }


def build_line(
    line: InvoiceLine, values: LineValues, *, line_number: int, is_net: bool
) -> Elements:
    return {
        "NrWierszaFa": line_number,
        **build_line_values(values, is_net=is_net),
        "P_11Vat": values.amounts.vat,
        "P_12": get_rate_code(values.vat_rate),
        "P_12_Zal_15": YES if line.is_split_payment else None,
        "GTU": line.gtu_code and f"GTU_{line.gtu_code}",
    }


def build_lines(invoice: Invoice) -> list[Elements]:
    """Return the lines. A corrected line is a pair: its state before, then after."""
    rows: list[Elements] = []
    is_net = invoice.price_mode is PriceMode.NET
    for line_number, line in enumerate(invoice.lines, start=1):
        if before := line.before:
            row = build_line(line, before, line_number=line_number, is_net=is_net)
            rows.append({**row, "StanPrzed": YES})
        rows.append(build_line(line, line.after, line_number=line_number, is_net=is_net))
    return rows


def build_order_line_values(line: InvoiceLine) -> Elements:
    return {
        "P_7Z": line.name,
        "P_8AZ": line.unit,
        "P_8BZ": serialize_quantity(line.qty),
        "P_9AZ": None if line.unit_net is None else serialize_unit_price(line.unit_net),
        "P_11NettoZ": line.net,
        "P_11VatZ": line.vat,
    }


def build_order(invoice: Invoice) -> Elements:
    """Return the order of an advance. A correction confirms each line as unchanged."""
    order_lines = (invoice.original or invoice).lines
    rows: list[Elements] = []
    for line_number, line in enumerate(order_lines, start=1):
        row = {
            "NrWierszaZam": line_number,
            **build_order_line_values(line),
            "P_12Z": get_rate_code(line.vat_rate),
            "P_12Z_Zal_15": YES if line.is_split_payment else None,
            "GTUZ": line.gtu_code and f"GTU_{line.gtu_code}",
        }
        if invoice.original:
            rows.append({**row, "StanPrzedZ": YES})
        rows.append(row)
    order_total = sum_amounts(line.amounts for line in order_lines)
    return {"WartoscZamowienia": order_total.gross, "ZamowienieWiersz": rows}


def build_payment(invoice: Invoice) -> Elements:
    is_due_date_in_range = MIN_DUE_DATE <= invoice.due_date <= MAX_DATE
    return {
        "TerminPlatnosci": {"Termin": invoice.due_date} if is_due_date_in_range else None,
        "FormaPlatnosci": PAYMENT_METHOD_CODES[invoice.payment_method],
        "RachunekBankowy": invoice.bank_account and {"NrRB": invoice.bank_account},
    }


def build_body(invoice: Invoice) -> Elements:
    is_advance = invoice.base_type is InvoiceType.ADVANCE
    note_parts = textwrap.wrap(normalize_text(invoice.notes or ""), MAX_TEXT_LENGTH)
    return {
        "KodWaluty": "PLN",
        "P_1": invoice.issue_date,
        "P_2": invoice.number,
        "P_6": get_distinct_sale_date(invoice),
        **build_rate_elements(invoice.rate_amounts, RATE_ELEMENT_NAMES),
        "P_15": invoice.total_gross,
        "Adnotacje": build_annotations(invoice),
        "RodzajFaktury": get_invoice_kind(invoice),
        **build_correction(invoice),
        "FP": YES if invoice.receipt_id else None,
        "DodatkowyOpis": [{"Klucz": "Uwagi", "Wartosc": part} for part in note_parts],
        "FakturaZaliczkowa": list(map(build_advance_reference, list_advance_invoices(invoice))),
        "FaWiersz": None if is_advance else build_lines(invoice),
        "Platnosc": build_payment(invoice),
        "Zamowienie": build_order(invoice) if is_advance else None,
    }


def build_fa3_file(invoice: Invoice, *, is_test: bool) -> bytes:
    """Return the file. It names a referenced invoice with no KSeF number as issued outside KSeF."""
    require_invoice_dates(invoice)
    elements = {
        "Naglowek": {
            "KodFormularza": WithAttributes(
                "FA", {"kodSystemowy": "FA (3)", "wersjaSchemy": "1-0E"}
            ),
            "WariantFormularza": 3,
            "DataWytworzeniaFa": invoice.issued_at,
            "SystemInfo": get_system_name(is_test=is_test),
        },
        "Podmiot1": build_party(invoice.seller),
        "Podmiot2": {
            **build_party(invoice.buyer),
            "IDNabywcy": invoice.previous_buyer and BUYER_KEY,
            "JST": NO,
            "GV": NO,
        },
        "Fa": build_body(invoice),
    }
    document_start = render_document_start("Faktura", NAMESPACES, is_test=is_test)
    content = f"{document_start}{render_elements(elements)}</Faktura>\n".encode()
    if len(content) > MAX_FILE_BYTES or len(list_advance_invoices(invoice)) > MAX_ADVANCE_COUNT:
        message = (
            f"An FA(3) file holds at most {MAX_FILE_BYTES} bytes and {MAX_ADVANCE_COUNT} advances."
        )
        raise ConflictError("ksef_file_too_large", message)
    return content
