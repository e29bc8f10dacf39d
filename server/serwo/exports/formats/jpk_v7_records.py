"""The sales and purchase records (Ewidencja) inside JPK_V7."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal

from sqlalchemy import or_

from serwo.core.money import ZERO, VatRate, sum_amounts
from serwo.exports.context import ExportContext, match_period
from serwo.exports.invoice_queries import (
    count_invoices,
    match_receipt_invoices,
    sum_rate_amounts,
)
from serwo.exports.registers import RegisterEntry, stream_invoice_entries, stream_payable_entries
from serwo.exports.writers import XmlWriter
from serwo.invoices.conditions import match_missing_ksef_number, match_tax_invoices
from serwo.invoices.ksef.tax_xml import Elements, RateElementNames, build_rate_elements
from serwo.invoices.models import Invoice, InvoiceType
from serwo.payments.models import KsefMarker, Payable
from serwo.reports.sales import match_period_sales

RATE_ELEMENT_NAMES: RateElementNames = {
    VatRate.EXEMPT: ("K_10",),
    VatRate.RATE_0: ("K_13",),
    VatRate.RATE_5: ("K_15", "K_16"),
    VatRate.RATE_8: ("K_17", "K_18"),
    VatRate.RATE_23: ("K_19", "K_20"),
}
MISSING_VALUE = "BRAK"
# From this day, no business invoice may be issued outside KSeF.
KSEF_MANDATE_DATE = date(2027, 1, 1)


def build_ksef_element(ksef_number: str | None, marker: KsefMarker) -> Elements:
    return {"NrKSeF": ksef_number} if ksef_number else {marker.value: 1}


def build_invoice_row(entry: RegisterEntry, *, document_type: str | None = None) -> Elements:
    is_ksef_mandatory = entry.party.nip is not None and entry.issue_date >= KSEF_MANDATE_DATE
    marker = KsefMarker.DI if is_ksef_mandatory else KsefMarker.BFK
    return {
        "NrKontrahenta": entry.party.nip or MISSING_VALUE,
        "NazwaKontrahenta": entry.party.name,
        "DowodSprzedazy": entry.number,
        "DataWystawienia": entry.issue_date,
        "DataSprzedazy": None if entry.vat_date == entry.issue_date else entry.vat_date,
        **build_ksef_element(entry.ksef_number, marker),
        "TypDokumentu": document_type,
        **dict.fromkeys(entry.gtu_codes, 1),
        **build_rate_elements(entry.rate_amounts, RATE_ELEMENT_NAMES),
    }


def stream_receipt_rows(context: ExportContext) -> Iterator[tuple[Elements, Decimal]]:
    """Yield the month's total of receipts, then the total of their corrections."""
    month_end = context.period.date_to
    receipt_type = "RO" if context.vat_settings.has_cash_register else "WEW"
    for invoice_type, document_type, number_prefix in [
        (InvoiceType.RECEIPT, receipt_type, receipt_type),
        (InvoiceType.CORRECTION, "WEW", "WEW/KOR"),
    ]:
        rate_amounts = sum_rate_amounts(
            context.session,
            match_period_sales([context.period]),
            Invoice.base_type == InvoiceType.RECEIPT,
            Invoice.type == invoice_type,
        )
        if rate_amounts:
            row = {
                "NrKontrahenta": MISSING_VALUE,
                "NazwaKontrahenta": MISSING_VALUE,
                "DowodSprzedazy": f"{number_prefix}/{month_end:%m/%Y}",
                "DataWystawienia": month_end,
                KsefMarker.DI.value: 1,
                "TypDokumentu": document_type,
                **build_rate_elements(rate_amounts, RATE_ELEMENT_NAMES),
            }
            yield row, sum_amounts(rate_amounts.values()).vat


def stream_sales_rows(context: ExportContext) -> Iterator[tuple[Elements, Decimal]]:
    """Yield each row with the VAT that it adds to the control sum."""
    session, period = context.session, context.period
    for entry in stream_invoice_entries(
        session, match_period_sales([period]), match_tax_invoices()
    ):
        yield build_invoice_row(entry), entry.totals.vat
    for entry in stream_invoice_entries(session, match_receipt_invoices(period)):
        yield build_invoice_row(entry, document_type="FP"), ZERO
    yield from stream_receipt_rows(context)


def count_missing_ksef_numbers(context: ExportContext) -> int:
    return count_invoices(
        context.session,
        or_(match_period_sales([context.period]), match_receipt_invoices(context.period)),
        match_missing_ksef_number(),
        Invoice.issue_date >= KSEF_MANDATE_DATE,
    )


def write_sales(context: ExportContext, writer: XmlWriter) -> int:
    row_count, total_vat = 0, ZERO
    for row, vat in stream_sales_rows(context):
        row_count += 1
        total_vat += vat
        writer.write_elements({"SprzedazWiersz": {"LpSprzedazy": row_count, **row}})
    control_sums = {"LiczbaWierszySprzedazy": row_count, "PodatekNalezny": total_vat}
    writer.write_elements({"SprzedazCtrl": control_sums})
    return row_count


def build_purchase_row(entry: RegisterEntry) -> Elements:
    net_name, vat_name = ("K_40", "K_41") if entry.is_fixed_asset else ("K_42", "K_43")
    return {
        "NrDostawcy": entry.party.nip or MISSING_VALUE,
        "NazwaDostawcy": entry.party.name,
        "DowodZakupu": entry.number,
        "DataZakupu": entry.issue_date,
        "DataWplywu": entry.received_date,
        **build_ksef_element(entry.ksef_number, entry.ksef_marker or KsefMarker.DI),
        net_name: entry.deductible_totals.net,
        vat_name: entry.deductible_totals.vat,
    }


def write_purchases(context: ExportContext, writer: XmlWriter) -> int:
    is_deducted = match_period(Payable.deduction_date, context.period)
    row_count, total_vat = 0, ZERO
    for entry in stream_payable_entries(context.session, is_deducted):
        row_count += 1
        total_vat += entry.deductible_totals.vat
        writer.write_elements({"ZakupWiersz": {"LpZakupu": row_count, **build_purchase_row(entry)}})
    control_sums = {"LiczbaWierszyZakupow": row_count, "PodatekNaliczony": total_vat}
    writer.write_elements({"ZakupCtrl": control_sums})
    return row_count
