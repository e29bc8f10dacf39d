"""The sales and purchase registers as one table, with a row for each document."""

from typing import BinaryIO

from serwo.core.csv_files import write_csv
from serwo.core.money import VatRate
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.registers import (
    RegisterEntry,
    stream_entries,
    summarize_registers,
)
from serwo.invoices.ksef.tax_xml import TEST_WATERMARK, RateElementNames, build_rate_elements
from serwo.invoices.models import InvoiceType
from serwo.invoices.printout import PAYMENT_METHOD_NAMES

RATE_COLUMN_NAMES: RateElementNames = {
    VatRate.RATE_23: ("Netto 23%", "VAT 23%"),
    VatRate.RATE_8: ("Netto 8%", "VAT 8%"),
    VatRate.RATE_5: ("Netto 5%", "VAT 5%"),
    VatRate.RATE_0: ("Netto 0%",),
    VatRate.EXEMPT: ("Netto zw",),
}
COLUMN_NAMES = (
    "Rejestr",
    "Dokument",
    "Numer",
    "Data wystawienia",
    "Data ujęcia",
    "Kontrahent",
    "NIP",
    "Adres",
    "Miejscowość",
    "Netto",
    "VAT",
    "Brutto",
    *(name for names in RATE_COLUMN_NAMES.values() for name in names),
    "Termin płatności",
    "Numer KSeF",
    "Dokument korygowany",
    "Forma płatności",
    "Podzielona płatność",
    "GTU",
    "Data wpływu",
    "VAT do odliczenia",
    "Środek trwały",
    "Kategoria",
)
# The name of a document, and the name of its correction.
DOCUMENT_NAMES = {
    InvoiceType.INVOICE: ("faktura", "korekta faktury"),
    InvoiceType.ADVANCE: ("faktura zaliczkowa", "korekta faktury zaliczkowej"),
    InvoiceType.RECEIPT: ("paragon", "korekta paragonu"),
}


def build_sales_cells(entry: RegisterEntry) -> dict[str, object]:
    return {
        "Rejestr": "sprzedaż",
        "Dokument korygowany": entry.original and entry.original.number,
        "Forma płatności": PAYMENT_METHOD_NAMES[entry.payment_method],
        "Podzielona płatność": entry.is_split_payment,
        "GTU": " ".join(entry.gtu_codes),
    }


def build_purchase_cells(entry: RegisterEntry) -> dict[str, object]:
    return {
        "Rejestr": "zakup",
        "Data wpływu": entry.received_date,
        "VAT do odliczenia": entry.deductible_totals.vat,
        "Środek trwały": entry.is_fixed_asset,
        "Kategoria": entry.category,
    }


def build_cells(entry: RegisterEntry) -> dict[str, object]:
    document_name, correction_name = DOCUMENT_NAMES[entry.base_type]
    party = entry.party
    return {
        "Dokument": correction_name if entry.is_correction else document_name,
        "Numer": entry.number,
        "Data wystawienia": entry.issue_date,
        "Data ujęcia": entry.vat_date,
        "Kontrahent": party.name,
        "NIP": party.nip,
        "Adres": party.address,
        "Miejscowość": party.locality,
        "Netto": entry.totals.net,
        "VAT": entry.totals.vat,
        "Brutto": entry.totals.gross,
        **build_rate_elements(entry.rate_amounts, RATE_COLUMN_NAMES),
        "Termin płatności": entry.due_date,
        "Numer KSeF": entry.ksef_number,
        **(build_sales_cells(entry) if entry.is_sale else build_purchase_cells(entry)),
        # Only a demo file has this column.
        TEST_WATERMARK: "TEST",
    }


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    column_names = (TEST_WATERMARK, *COLUMN_NAMES) if context.company.is_demo else COLUMN_NAMES
    rows = (map(build_cells(entry).get, column_names) for entry in stream_entries(context))
    write_csv(output_file, column_names, rows)
    return summarize_registers(context, "Rejestr")
