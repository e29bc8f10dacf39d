"""Symfonia Finanse i Księgowość, format 3.0: nested blocks of `key =value` lines."""

from collections.abc import Iterator, Mapping
from typing import BinaryIO

from serwo.core.money import VatRate
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.registers import (
    RegisterEntry,
    stream_entries,
    stream_parties,
    summarize_registers,
)
from serwo.exports.schemas import ExportOptions
from serwo.exports.writers import write_windows_lines
from serwo.invoices.ksef.number import get_acceptance_date
from serwo.invoices.ksef.tax_xml import TEST_WATERMARK, normalize_text
from serwo.invoices.values import Party

Block = Mapping[str, object]

BRACES_TO_PARENTHESES = str.maketrans("{}", "()")
EXEMPT_RATE = -1
COUNTRY = {"symbol": "PL"}
ONE_OFF_PARTY_ID = 0


def format_block(block: Block) -> Iterator[str]:
    """Yield the lines of `block`. `None` omits a field, and a list repeats a nested block."""
    for key, value in block.items():
        match value:
            case None:
                continue
            case str():
                yield f"{key} ={normalize_text(value).translate(BRACES_TO_PARENTHESES)}"
            case list():
                for item in value:
                    yield from format_block({key: item})
            case dict():
                yield key + "{"
                yield from format_block(value)
                yield "}"
            case _:
                yield f"{key} ={value}"


def build_counterparty(code: str, party: Party) -> Block:
    return {
        "id": party.nip,
        "kod": code,
        "nazwa": party.name,
        "nip": party.nip,
        "ulica": party.address,
        "kodPocztowy": party.postal_code,
        "miejscowosc": party.city,
        "aktywny": 1,
        "kraj": COUNTRY,
    }


def build_document_party(party: Party) -> Block:
    return {
        "khid": party.nip or ONE_OFF_PARTY_ID,
        "khnip": party.nip,
        "khnazwa": party.name,
        "khmiasto": party.city,
        "KhUlica": party.address,
        "khkodpocz": party.postal_code,
        "fk_ident": 0,
        "kraj": COUNTRY,
    }


def build_vat_rows(entry: RegisterEntry) -> list[Block]:
    rate_amounts = entry.rate_amounts if entry.is_sale else entry.deductible_amounts
    return [
        {
            "okres": entry.vat_date,
            "netto": amounts.net,
            "vat": amounts.vat,
            "brutto": amounts.gross,
            "stawka": EXEMPT_RATE if vat_rate is VatRate.EXEMPT else vat_rate.percent,
            "metoda_vat": 0 if entry.is_sale else None,
        }
        for vat_rate, amounts in rate_amounts.items()
    ]


def build_postings(entry: RegisterEntry, options: ExportOptions) -> list[Block]:
    """Return balanced ledger entries. VAT that is not deducted is part of the cost."""
    gross = entry.totals.gross
    settlement = {"kwota": gross, "NumerDok": entry.number, "IdDlaRozliczen": 1}
    if entry.is_sale:
        return [
            {"strona": "WN", **settlement, "Konto": options.receivables_account},
            {"strona": "MA", "kwota": entry.totals.net, "Konto": options.revenue_account},
            {"strona": "MA", "kwota": entry.totals.vat, "Konto": options.output_vat_account},
        ]
    deductible_vat = entry.deductible_totals.vat
    return [
        {"strona": "WN", "kwota": gross - deductible_vat, "Konto": options.cost_account},
        {"strona": "MA", **settlement, "Konto": options.payables_account},
        {"strona": "WN", "kwota": deductible_vat, "Konto": options.input_vat_account},
    ]


def get_document_type(entry: RegisterEntry) -> str:
    if entry.is_sale:
        return "FKS" if entry.is_correction else "FVS"
    return "FKZ" if entry.is_correction else "FVZ"


def build_register_fields(entry: RegisterEntry) -> Block:
    if entry.is_sale:
        return {
            "rodzaj_dok": "sprzedaży",
            "dataWystawienia": entry.issue_date,
            "dataSprzedazy": entry.vat_date,
        }
    return {
        "rodzaj_dok": "zakupu",
        "dataWystawieniaObca": entry.issue_date,
        "dataZakupu": entry.issue_date,
        "Datawpl": entry.received_date or entry.issue_date,
    }


def build_document(context: ExportContext, entry: RegisterEntry) -> Block:
    document_type = get_document_type(entry)
    original = entry.original
    corrected_document = original and {
        "kod": original.number,
        "data": original.issue_date,
        "numerKsef": original.ksef_number,
    }
    return {
        "obsluguj jak": document_type,
        "symbol FK": document_type,
        "FK nazwa": entry.number,
        **build_register_fields(entry),
        "naliczenie_VAT": 0,
        "opis FK": TEST_WATERMARK if context.company.is_demo else entry.party.name,
        "terminPlatnosci": entry.due_date,
        "kwota": entry.totals.gross,
        "KsefNumber": entry.ksef_number,
        "KSeFDate": entry.ksef_number and get_acceptance_date(entry.ksef_number),
        "mppFlags": 1 if entry.is_split_payment else None,
        "Dane nabywcy" if entry.is_sale else "Dane sprzedawcy": build_document_party(entry.party),
        "dokument korygowany": corrected_document,
        "rejestr": build_vat_rows(entry),
        "zapis": build_postings(entry, context.options),
        "transakcja": {"idDlaRozliczen": 1, "termin": entry.due_date, "kwota": entry.totals.gross},
    }


def stream_lines(context: ExportContext) -> Iterator[str]:
    info = {
        "Nazwa programu": TEST_WATERMARK if context.company.is_demo else None,
        "Wersja szablonu": 4,
        "Wersja_programu": 308,
    }
    yield from format_block({"INFO": info})
    for code, party in stream_parties(context):
        # The NIP is the only numeric id that stays the same from one export to the next.
        if party.nip:
            yield from format_block({"Kontrahent": build_counterparty(code, party)})
    for entry in stream_entries(context):
        yield from format_block({"dokument": build_document(context, entry)})


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    write_windows_lines(output_file, stream_lines(context))
    return summarize_registers(context, "Symfonia")
