"""Comarch ERP Optima XML ("praca rozproszona"): counterparties and the two VAT registers."""

import textwrap
from collections.abc import Iterable
from itertools import starmap
from typing import BinaryIO

from serwo.core.money import Amounts, VatRate
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.registers import (
    RegisterEntry,
    stream_parties,
    stream_purchases,
    stream_sales,
    summarize_registers,
)
from serwo.exports.writers import open_xml_document
from serwo.invoices.ksef.number import get_acceptance_date
from serwo.invoices.ksef.tax_xml import Elements, normalize_text
from serwo.invoices.models import InvoiceType
from serwo.invoices.printout import PAYMENT_METHOD_NAMES
from serwo.invoices.values import Party

NAMESPACES = {"xmlns": "http://www.comarch.pl/cdn/optima/offline"}
SOURCE_DATABASE_ID = "SERWO"
NAME_LINE_LENGTH = 50


def format_flag(value: bool) -> str:
    return "Tak" if value else "Nie"


def build_party_data(party: Party) -> Elements:
    name_lines = textwrap.wrap(normalize_text(party.name), NAME_LINE_LENGTH)
    return {
        **dict(zip(("NAZWA1", "NAZWA2", "NAZWA3"), name_lines, strict=False)),
        "KRAJ": "Polska",
        "ULICA": party.address,
        "MIASTO": party.city,
        "KOD_POCZTOWY": party.postal_code,
        "NIP": party.nip,
    }


def build_counterparty(code: str, party: Party) -> Elements:
    return {
        "AKRONIM": code,
        "RODZAJ": "odbiorca dostawca",
        "ADRESY": {"ADRES": {"STATUS": "aktualny", **build_party_data(party)}},
    }


def build_vat_row(vat_rate: VatRate, amounts: Amounts) -> Elements:
    return {
        "STAWKA_VAT": int(vat_rate.percent),
        "STATUS_VAT": "zwolniona" if vat_rate is VatRate.EXEMPT else "opodatkowana",
        "NETTO": amounts.net,
        "VAT": amounts.vat,
        "NETTO_SYS": amounts.net,
        "VAT_SYS": amounts.vat,
        "NETTO_SYS2": amounts.net,
        "VAT_SYS2": amounts.vat,
    }


def build_payment(entry: RegisterEntry) -> Elements:
    """Return the payment. A negative total reverses the direction and keeps a positive amount."""
    gross = entry.totals.gross
    is_incoming = entry.is_sale == (gross > 0)
    return {
        "TERMIN_PLAT": entry.due_date,
        "FORMA_PLATNOSCI_PLAT": PAYMENT_METHOD_NAMES[entry.payment_method],
        "KWOTA_PLAT": abs(gross),
        "WALUTA_PLAT": "",
        "KWOTA_PLN_PLAT": abs(gross),
        "KIERUNEK": "przychód" if is_incoming else "rozchód",
        "PODLEGA_ROZLICZENIU": "tak",
    }


def build_document(entry: RegisterEntry, *, dates: Elements, vat_rows: list[Elements]) -> Elements:
    return {
        "ID_ZRODLA": str(entry.id).upper(),
        "MODUL": "Rejestr Vat",
        "REJESTR": "SPRZEDAŻ" if entry.is_sale else "ZAKUP",
        "DATA_WYSTAWIENIA": entry.issue_date,
        **dates,
        "TERMIN": entry.due_date,
        "DATA_DATAOBOWIAZKUPODATKOWEGO": entry.vat_date,
        "NUMER": entry.number,
        "KOREKTA": format_flag(entry.is_correction),
        "KOREKTA_NUMER": entry.original and entry.original.number,
        "WEWNETRZNA": format_flag(False),
        "FISKALNA": format_flag(False),
        "DETALICZNA": format_flag(entry.base_type is InvoiceType.RECEIPT),
        "EKSPORT": format_flag(False),
        "FINALNY": format_flag(entry.party.nip is None),
        "PODATNIK_CZYNNY": format_flag(entry.party.nip is not None),
        "TYP_PODMIOTU": "kontrahent",
        "PODMIOT": entry.party_code,
        **build_party_data(entry.party),
        "TYP_PLATNIKA": "kontrahent",
        "PLATNIK": entry.party_code,
        "FORMA_PLATNOSCI": PAYMENT_METHOD_NAMES[entry.payment_method],
        "DEKLARACJA_VAT7": f"{entry.vat_date:%Y-%m}",
        "WALUTA": "",
        "MPP": format_flag(entry.is_split_payment),
        "NR_KSEF": entry.ksef_number,
        "KSEF_DATA_PRZYJECIA": entry.ksef_number and get_acceptance_date(entry.ksef_number),
        "POZYCJE": {"POZYCJA": vat_rows},
        "PLATNOSCI": {"PLATNOSC": build_payment(entry)} if entry.totals.gross else None,
    }


def build_sale(entry: RegisterEntry) -> Elements:
    vat_rows: list[Elements] = [
        {**build_vat_row(vat_rate, amounts), "RODZAJ_SPRZEDAZY": "usługi"}
        for vat_rate, amounts in entry.vat_table.items()
    ]
    return build_document(entry, dates={"DATA_SPRZEDAZY": entry.vat_date}, vat_rows=vat_rows)


def build_purchase(entry: RegisterEntry) -> Elements:
    """Return the document. A rate that is deducted in part has one row for each part."""
    purchase_kind = "środki trwałe" if entry.is_fixed_asset else "towary"
    vat_rows: list[Elements] = []
    for vat_rate, amounts in entry.vat_table.items():
        deducted = entry.deductible_amounts.get(vat_rate, Amounts())
        for deduction, part in (("tak", deducted), ("nie", amounts - deducted)):
            if part != Amounts():
                classification = {"RODZAJ_ZAKUPU": purchase_kind, "ODLICZENIA_VAT": deduction}
                vat_rows.append({**build_vat_row(vat_rate, part), **classification})
    dates = {
        "DATA_ZAKUPU": entry.issue_date,
        "DATA_WPLYWU": entry.received_date or entry.issue_date,
        "DATA_DATAPRAWAODLICZENIA": entry.vat_date,
    }
    return build_document(entry, dates=dates, vat_rows=vat_rows)


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    section_header = {
        "WERSJA": "2.00",
        "BAZA_ZRD_ID": SOURCE_DATABASE_ID,
        "BAZA_DOC_ID": context.options.target_database_id or SOURCE_DATABASE_ID,
    }
    sections: list[tuple[str, str, Iterable[Elements]]] = [
        ("KONTRAHENCI", "KONTRAHENT", starmap(build_counterparty, stream_parties(context))),
        ("REJESTRY_SPRZEDAZY_VAT", "REJESTR_SPRZEDAZY_VAT", map(build_sale, stream_sales(context))),
        (
            "REJESTRY_ZAKUPU_VAT",
            "REJESTR_ZAKUPU_VAT",
            map(build_purchase, stream_purchases(context)),
        ),
    ]
    is_test = context.company.is_demo
    with open_xml_document(output_file, "ROOT", NAMESPACES, is_test=is_test) as writer:
        for section_name, item_name, items in sections:
            with writer.open_element(section_name):
                writer.write_elements(section_header)
                for item in items:
                    writer.write_elements({item_name: item})
    return summarize_registers(context, "Optima")
