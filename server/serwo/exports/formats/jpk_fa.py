"""JPK_FA(4): the invoices issued in a period."""

from dataclasses import replace
from datetime import date
from typing import BinaryIO

from sqlalchemy import func, select
from sqlalchemy.orm import aliased, selectinload

from serwo.core.errors import ConflictError
from serwo.core.money import ZERO, Amounts, PriceMode, VatRate, sum_amounts
from serwo.core.periods import Period
from serwo.exports.checks import (
    require_dates_within,
    require_invoices_in_scope,
    require_period_within,
)
from serwo.exports.company_checks import require_company_fields
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.formats.jpk_header import COMPANY_FIELDS, build_company_address, build_header
from serwo.exports.invoice_queries import count_out_of_scope, match_invoice_scope, select_invoices
from serwo.exports.writers import XmlWriter, open_xml_document
from serwo.invoices.ksef import fa3
from serwo.invoices.ksef.tax_xml import Elements, RateElementNames, build_rate_elements
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType
from serwo.invoices.values import LineValues

NAMESPACES = {
    "xmlns": "http://jpk.mf.gov.pl/wzor/2022/02/17/02171/",
    "xmlns:etd": "http://crd.gov.pl/xml/schematy/dziedzinowe/mf/2018/08/24/eD/DefinicjeTypy/",
}
PERIOD_LIMITS = Period(date(2016, 7, 1), date(2030, 1, 1))
SALE_DATE_LIMITS = Period(fa3.MIN_DATE, PERIOD_LIMITS.date_to)
RATE_ELEMENT_NAMES: RateElementNames = {**fa3.RATE_ELEMENT_NAMES, VatRate.RATE_0: ("P_13_6",)}


def check_export(context: ExportContext) -> None:
    session, in_scope = context.session, match_invoice_scope(context)
    require_company_fields(context.company, COMPANY_FIELDS)
    require_period_within(context.period, PERIOD_LIMITS)
    require_invoices_in_scope(context)

    invoices_with_lines = (
        select(Invoice.id).join(Invoice.lines).where(Invoice.type != InvoiceType.ADVANCE)
    )
    if session.scalar(invoices_with_lines.where(in_scope).limit(1)) is None:
        message = "JPK_FA needs an invoice line. Advances and buyer data corrections have none."
        raise ConflictError("no_invoice_lines_in_period", message)

    original = aliased(Invoice)
    sale_dates = (
        select(Invoice.id, Invoice.number, func.coalesce(original.sale_date, Invoice.sale_date))
        .outerjoin(original, original.id == Invoice.corrects_id)
        .where(in_scope)
    )
    require_dates_within(session, sale_dates, SALE_DATE_LIMITS, entity="invoice")


def get_invoice_kind(invoice: Invoice) -> str:
    if invoice.type is InvoiceType.CORRECTION:
        return "KOREKTA"
    return "ZAL" if invoice.type is InvoiceType.ADVANCE else "VAT"


def build_invoice(invoice: Invoice) -> Elements:
    buyer = invoice.buyer
    buyer_address_lines = buyer.address_lines if buyer else []
    advance_numbers = [str(link.advance.number) for link in invoice.advances]
    return {
        "KodWaluty": "PLN",
        "P_1": invoice.issue_date,
        "P_2A": invoice.number,
        "P_3A": invoice.buyer_name,
        "P_3B": ", ".join(buyer_address_lines) or None,
        "P_3C": invoice.seller_name,
        "P_3D": ", ".join(invoice.seller.address_lines),
        "P_4B": invoice.seller_nip,
        "P_5B": invoice.buyer_nip,
        "P_6": fa3.get_distinct_sale_date(invoice),
        **build_rate_elements(invoice.rate_amounts, RATE_ELEMENT_NAMES),
        "P_15": invoice.total_gross,
        **dict.fromkeys(["P_16", "P_17", "P_18"], False),
        "P_18A": invoice.is_split_payment,
        "P_19": invoice.vat_exemption_basis is not None,
        "P_19A": invoice.vat_exemption_basis,
        **dict.fromkeys(["P_20", "P_21", "P_22", "P_23", "P_106E_2", "P_106E_3"], False),
        "RodzajFaktury": get_invoice_kind(invoice),
        "PrzyczynaKorekty": invoice.correction_reason,
        "NrFaKorygowanej": invoice.original and invoice.original.number,
        "NrFaZaliczkowej": ", ".join(advance_numbers) or None,
    }


def list_line_states(line: InvoiceLine) -> list[LineValues]:
    """Return the values of `line`. A corrected line first reverses its earlier state."""
    before = line.before
    if before is None:
        return [line.after]
    return [replace(before, qty=-before.qty, amounts=Amounts() - before.amounts), line.after]


def build_line(values: LineValues, *, invoice_number: str | None, is_net: bool) -> Elements:
    return {
        "P_2B": invoice_number,
        **fa3.build_line_values(values, is_net=is_net),
        # Unlike FA(3), this schema limits the unit price to two decimals.
        "P_9A" if is_net else "P_9B": values.unit_price,
        "P_12": values.vat_rate,
    }


def build_order_line(line: InvoiceLine) -> Elements:
    return {**fa3.build_order_line_values(line), "P_9AZ": line.unit_net, "P_12Z": line.vat_rate}


def write_invoices(context: ExportContext, writer: XmlWriter) -> int:
    statement = select_invoices(match_invoice_scope(context)).options(
        selectinload(Invoice.rate_totals),
        selectinload(Invoice.original),
        selectinload(Invoice.advances),
    )
    invoice_count, total_gross = 0, ZERO
    for invoice in context.session.scalars(statement):
        writer.write_elements({"Faktura": build_invoice(invoice)})
        invoice_count += 1
        total_gross += invoice.total_gross
    control_sums = {"LiczbaFaktur": invoice_count, "WartoscFaktur": total_gross}
    writer.write_elements({"FakturaCtrl": control_sums})
    return invoice_count


def write_lines(context: ExportContext, writer: XmlWriter) -> None:
    statement = (
        select_invoices(match_invoice_scope(context), Invoice.type != InvoiceType.ADVANCE)
        .join(Invoice.lines)
        .with_only_columns(Invoice.number, Invoice.price_mode, InvoiceLine)
        .order_by(InvoiceLine.position)
    )
    row_count, total_net = 0, ZERO
    for invoice_number, price_mode, line in context.session.execute(statement):
        is_net = price_mode is PriceMode.NET
        for values in list_line_states(line):
            row = build_line(values, invoice_number=invoice_number, is_net=is_net)
            writer.write_elements({"FakturaWiersz": row})
            row_count += 1
            # The control sum covers P_11, which a line with gross prices lacks.
            total_net += values.amounts.net if is_net else ZERO
    control_sums = {"LiczbaWierszyFaktur": row_count, "WartoscWierszyFaktur": total_net}
    writer.write_elements({"FakturaWierszCtrl": control_sums})


def write_orders(context: ExportContext, writer: XmlWriter) -> None:
    statement = select_invoices(match_invoice_scope(context), Invoice.type == InvoiceType.ADVANCE)
    order_count, total_gross = 0, ZERO
    for advance in context.session.scalars(statement.options(selectinload(Invoice.lines))):
        order_gross = sum_amounts(line.amounts for line in advance.lines).gross
        order = {
            "P_2AZ": advance.number,
            "WartoscZamowienia": order_gross,
            "ZamowienieWiersz": [build_order_line(line) for line in advance.lines],
        }
        writer.write_elements({"Zamowienie": order})
        order_count += 1
        total_gross += order_gross
    if order_count:
        control_sums = {"LiczbaZamowien": order_count, "WartoscZamowien": total_gross}
        writer.write_elements({"ZamowienieCtrl": control_sums})


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    company = context.company
    header = build_header("JPK_FA", variant=4, period=context.period)
    taxpayer = {
        "IdentyfikatorPodmiotu": {"NIP": company.nip, "PelnaNazwa": company.name},
        "AdresPodmiotu": build_company_address(company),
    }
    with open_xml_document(output_file, "JPK", NAMESPACES, is_test=company.is_demo) as writer:
        writer.write_elements({"Naglowek": {**header, "KodUrzedu": company.tax_office_code}})
        writer.write_elements({"Podmiot1": taxpayer})
        invoice_count = write_invoices(context, writer)
        write_lines(context, writer)
        write_orders(context, writer)
    return ExportSummary("JPK_FA", invoice_count, omitted_count=count_out_of_scope(context))
