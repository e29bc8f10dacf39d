"""InsERT EDI++ 1.05 for an accounting office. A record maps 1-based field numbers to values."""

from collections.abc import Iterable, Iterator, Mapping
from datetime import date
from decimal import Decimal
from itertools import starmap
from typing import BinaryIO

from serwo.core.clock import BUSINESS_TIME_ZONE, get_now
from serwo.core.money import ZERO, Amounts, VatRate
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.registers import (
    RegisterEntry,
    stream_entries,
    stream_parties,
    summarize_registers,
)
from serwo.exports.writers import write_windows_lines
from serwo.invoices.ksef.tax_xml import TEST_WATERMARK, get_system_name, normalize_text
from serwo.invoices.models import InvoiceType
from serwo.invoices.printout import PAYMENT_METHOD_NAMES
from serwo.invoices.values import Party

Record = Mapping[int, object]

MAX_SUPPLIER_NUMBER_LENGTH = 20
EXEMPT_PERCENT = Decimal(-1)


def truncate_text(text: str | None, max_length: int) -> str | None:
    return text and normalize_text(text)[:max_length]


def format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case str():
            return '"' + value.replace('"', '""') + '"'
        case Decimal():
            return f"{value:.4f}"
        case date():
            return f"{value:%Y%m%d%H%M%S}"
    return str(value)


def format_record(record: Record) -> str:
    """Return the fields up to the highest number in `record`. An absent field is empty."""
    return ",".join(format_value(record.get(number)) for number in range(1, max(record) + 1))


def format_section(label: str, records: Iterable[Record]) -> Iterator[str]:
    yield f"[{label}]"
    yield from map(format_record, records)
    yield ""


def build_party_fields(code: str, party: Party, *, first_field: int, name_length: int) -> Record:
    values = [
        code,
        truncate_text(party.name, 40),
        truncate_text(party.name, name_length),
        truncate_text(party.city, 30),
        truncate_text(party.postal_code, 6),
        truncate_text(party.address, 50),
        party.nip,
    ]
    return dict(enumerate(values, start=first_field))


def build_info(context: ExportContext) -> Record:
    company = context.company
    sender = Party(company.name, company.nip, company.address, company.postal_code, company.city)
    return {
        1: "1.05",
        2: 0,  # Purpose: accounting office.
        3: 1250,  # Code page.
        4: get_system_name(is_test=company.is_demo),
        **build_party_fields(company.nip or "SERWO", sender, first_field=5, name_length=80),
        16: 1,  # The file covers a period.
        17: context.period.date_from,
        18: context.period.date_to,
        20: get_now().astimezone(BUSINESS_TIME_ZONE),
        21: "Polska",
        22: "PL",
        24: 0,  # Not an EU sender.
    }


def get_document_type(entry: RegisterEntry) -> str:
    if entry.base_type is InvoiceType.RECEIPT:
        return "PA"
    document_type = "FS" if entry.is_sale else "FZ"
    return f"K{document_type}" if entry.is_correction else document_type


def build_remarks(entry: RegisterEntry, *, is_test: bool) -> str | None:
    """Return the data that this version of the format has no field for."""
    remarks = [TEST_WATERMARK] if is_test else []
    if entry.ksef_number:
        remarks.append(f"KSeF: {entry.ksef_number}")
    if not entry.is_sale and not entry.rate_amounts:
        remarks.append("Koszt bez odliczenia VAT")
    if not entry.is_sale and entry.deductible_totals.vat != entry.totals.vat:
        remarks.append(f"VAT do odliczenia: {entry.deductible_totals.vat}")
    if entry.is_fixed_asset:
        remarks.append("Środek trwały")
    if entry.is_split_payment:
        remarks.append("MPP")
    if len(entry.number) > MAX_SUPPLIER_NUMBER_LENGTH:
        remarks.append(f"Pełny numer: {entry.number}")
    return "; ".join([*remarks, *entry.gtu_codes]) or None


def build_document(entry: RegisterEntry, *, sequence_number: int, is_test: bool) -> Record:
    document_type = get_document_type(entry)
    original = entry.original
    return {
        1: document_type,
        2: 1,  # Status: executed.
        4: sequence_number,
        5: None if entry.is_sale else truncate_text(entry.number, MAX_SUPPLIER_NUMBER_LENGTH),
        7: truncate_text(f"{document_type} {entry.number}", 30),
        8: original and truncate_text(original.number, 30),
        9: original and original.issue_date,
        **build_party_fields(entry.party_code, entry.party, first_field=12, name_length=255),
        19: truncate_text(entry.category, 30),
        22: entry.issue_date,
        23: entry.vat_date if entry.is_sale else entry.issue_date,
        24: None if entry.is_sale else entry.vat_date,
        25: len(entry.vat_table),
        26: 1,  # Priced by net.
        28: entry.totals.net,
        29: entry.totals.vat,
        30: entry.totals.gross,
        34: PAYMENT_METHOD_NAMES[entry.payment_method],
        35: entry.due_date,
        37: entry.totals.gross,
        47: "PLN",
        48: Decimal(1),
        49: truncate_text(build_remarks(entry, is_test=is_test), 255),
        # Cost, discount, paid on issue, packaging, card and credit amounts.
        **dict.fromkeys([31, 33, 36, 45, 46, 57, 59], ZERO),
        # Flags. With 0 in field 40, the importer keeps the VAT table as it is.
        **dict.fromkeys([3, 38, 39, 40, 41, 53, 54, 55, 62], 0),
    }


def build_vat_row(vat_rate: VatRate, amounts: Amounts) -> Record:
    percent = EXEMPT_PERCENT if vat_rate is VatRate.EXEMPT else vat_rate.percent
    return {1: vat_rate.value, 2: percent, 3: amounts.net, 4: amounts.vat, 5: amounts.gross}


def build_counterparty(code: str, party: Party) -> Record:
    return {
        1: 0,  # Both a customer and a supplier.
        **build_party_fields(code, party, first_field=2, name_length=80),
        30: 0,  # Not an EU counterparty.
    }


def stream_lines(context: ExportContext) -> Iterator[str]:
    is_test = context.company.is_demo
    yield from format_section("INFO", [build_info(context)])
    for sequence_number, entry in enumerate(stream_entries(context), start=1):
        document = build_document(entry, sequence_number=sequence_number, is_test=is_test)
        yield from format_section("NAGLOWEK", [document])
        yield from format_section("ZAWARTOSC", starmap(build_vat_row, entry.vat_table.items()))
    yield from format_section("NAGLOWEK", [{1: "KONTRAHENCI"}])
    yield from format_section("ZAWARTOSC", starmap(build_counterparty, stream_parties(context)))


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    write_windows_lines(output_file, stream_lines(context))
    return summarize_registers(context, "InsERT")
