"""The tables of an invoice's printout."""

from serwo.core.money import Amounts, PriceMode, sum_amounts
from serwo.invoices.models import Invoice, InvoiceAdvance, InvoiceLine, InvoiceType
from serwo.invoices.totals import RateAmounts, sum_lines
from serwo.invoices.values import LineValues
from serwo.printing.formatting import (
    format_amount,
    format_date,
    format_quantity,
    format_unit_price,
    format_vat_rate,
)
from serwo.printing.schemas import ColumnType, PrintColumn, PrintRow, RowStyle, TableBlock

AMOUNT_COLUMNS = [
    PrintColumn(title=title) for title in ("Wartość netto", "Kwota VAT", "Wartość brutto")
]


def format_amounts(amounts: Amounts) -> list[str]:
    return [format_amount(value) for value in (amounts.net, amounts.vat, amounts.gross)]


def format_line_values(values: LineValues) -> list[str]:
    return [
        format_quantity(values.qty),
        values.unit,
        format_unit_price(values.unit_price),
        format_vat_rate(values.vat_rate),
        *format_amounts(values.amounts),
    ]


def build_line_rows(line: InvoiceLine, *, is_correction: bool) -> list[PrintRow]:
    position, after_cells = str(line.position), format_line_values(line.after)
    before = line.before
    if before is None:
        name = f"Dodano: {line.name}" if is_correction else line.name
        return [PrintRow(cells=[position, name, *after_cells])]

    before_cells = [position, f"Przed korektą: {before.name}", *format_line_values(before)]
    difference_cells = [format_quantity(line.qty), "", "", "", *format_amounts(line.amounts)]
    return [
        PrintRow(cells=before_cells, style=RowStyle.MUTED),
        PrintRow(cells=["", f"Po korekcie: {line.name}", *after_cells]),
        PrintRow(cells=["", "Różnica", *difference_cells], style=RowStyle.TOTAL),
    ]


def build_line_table(invoice: Invoice) -> TableBlock:
    is_correction = invoice.type is InvoiceType.CORRECTION
    price_title = "Cena netto" if invoice.price_mode is PriceMode.NET else "Cena brutto"
    return TableBlock(
        title="Zamówienie" if invoice.type is InvoiceType.ADVANCE else None,
        columns=[
            PrintColumn(title="Lp.", type=ColumnType.CODE),
            PrintColumn(title="Nazwa towaru lub usługi", type=ColumnType.TEXT),
            PrintColumn(title="Ilość"),
            PrintColumn(title="J.m.", type=ColumnType.CODE),
            PrintColumn(title=price_title),
            PrintColumn(title="Stawka VAT"),
            *AMOUNT_COLUMNS,
        ],
        rows=[
            row
            for line in invoice.lines
            for row in build_line_rows(line, is_correction=is_correction)
        ],
    )


def build_rate_table(title: str, rate_amounts: RateAmounts) -> TableBlock:
    rows = [
        PrintRow(cells=[format_vat_rate(vat_rate), *format_amounts(amounts)])
        for vat_rate, amounts in rate_amounts.items()
    ]
    total_cells = ["Razem", *format_amounts(sum_amounts(rate_amounts.values()))]
    return TableBlock(
        title=title,
        columns=[PrintColumn(title="Stawka VAT", type=ColumnType.CODE), *AMOUNT_COLUMNS],
        rows=[*rows, PrintRow(cells=total_cells, style=RowStyle.TOTAL)],
    )


def describe_reference(invoice: Invoice) -> str:
    reference = f"{invoice.number} z dnia {format_date(invoice.issue_date)}"
    return f"{reference}, nr KSeF {invoice.ksef_number}" if invoice.ksef_number else reference


def describe_advance(link: InvoiceAdvance) -> str:
    reference = describe_reference(link.advance)
    return reference if link.gross == link.advance.total_gross else f"{reference} (po korekcie)"


def build_advance_table(title: str, invoice: Invoice) -> TableBlock:
    return TableBlock(
        title=title,
        columns=[PrintColumn(title="Faktura zaliczkowa", type=ColumnType.TEXT), *AMOUNT_COLUMNS],
        rows=[
            PrintRow(cells=[describe_advance(link), *format_amounts(link.amounts)])
            for link in invoice.advances
        ],
    )


def build_tables(invoice: Invoice) -> list[TableBlock]:
    tables = [build_line_table(invoice)] if invoice.lines else []
    is_advance = invoice.type is InvoiceType.ADVANCE
    totals_title = "Kwota korekty" if invoice.corrects_id else "Podsumowanie VAT"
    if is_advance or invoice.advances:
        totals_title = "Zaliczka" if is_advance else "Po odliczeniu zaliczek"
        tables.append(build_rate_table("Wartość zamówienia", sum_lines(invoice.lines)))
    if invoice.advances:
        title = "Poprzednie zaliczki" if is_advance else "Odliczone zaliczki"
        tables.append(build_advance_table(title, invoice))
    if invoice.rate_totals:
        tables.append(build_rate_table(totals_title, invoice.rate_amounts))
    return tables
