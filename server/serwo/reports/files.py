"""A report as a CSV file and as a `PrintDocument`."""

from decimal import Decimal
from itertools import chain

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role
from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.clock import get_now
from serwo.core.csv_files import render_csv
from serwo.invoices.ksef.tax_xml import TEST_WATERMARK, build_file_stem
from serwo.printing import formatting
from serwo.printing import schemas as printing
from serwo.reports import tables
from serwo.reports.access import get_settlement_scope
from serwo.reports.costs import build_costs_report
from serwo.reports.periods import ReportPeriods
from serwo.reports.sales import build_sales_report, build_turnover_report, iterate_turnover_rows
from serwo.reports.schemas import DateRange, ReportName, ReportUnit
from serwo.reports.service_result import build_service_result_report
from serwo.reports.service_work import build_service_work_report
from serwo.reports.settlement import build_settlement_report
from serwo.reports.tables import ReportLayout, format_date_range

MAX_PRINTED_CUSTOMERS = 200


def load_turnover_layout(
    session: Session, periods: ReportPeriods, *, is_complete: bool
) -> ReportLayout:
    if not is_complete:
        report = build_turnover_report(session, periods=periods, limit=MAX_PRINTED_CUSTOMERS)
        return tables.build_turnover_layout(report, report.rows, report.remainder)
    # The rows are built one at a time, because a company can have tens of thousands.
    report = build_turnover_report(session, periods=periods, limit=0)
    rows = iterate_turnover_rows(session, periods.current, total_net=report.totals.net)
    return tables.build_turnover_layout(report, rows, remainder=None)


def build_report_layout(
    session: Session, *, actor: Actor, name: ReportName, periods: ReportPeriods, is_complete: bool
) -> ReportLayout:
    """Unless `is_complete`, customers beyond MAX_PRINTED_CUSTOMERS are summed in one row."""
    if name is not ReportName.TECHNICIAN_SETTLEMENT:
        require_role(actor, Role.OWNER)
    match name:
        case ReportName.SALES:
            return tables.build_sales_layout(build_sales_report(session, periods=periods))
        case ReportName.COSTS:
            return tables.build_costs_layout(build_costs_report(session, periods=periods))
        case ReportName.CUSTOMER_TURNOVER:
            return load_turnover_layout(session, periods, is_complete=is_complete)
        case ReportName.SERVICE_WORK:
            work = build_service_work_report(session, periods=periods)
            return tables.build_service_work_layout(work)
        case ReportName.TECHNICIAN_SETTLEMENT:
            scope = get_settlement_scope(actor)
            settlement = build_settlement_report(session, periods=periods, technician_id=scope)
            return tables.build_settlement_layout(settlement)
        case ReportName.SERVICE_RESULT:
            result = build_service_result_report(session, periods=periods)
            return tables.build_service_result_layout(result)


def build_file_name(layout: ReportLayout, company: Company) -> str:
    name = f"{layout.title} {layout.report.date_from} {layout.report.date_to}"
    return build_file_stem(name, is_test=company.is_demo)


def render_report_csv(layout: ReportLayout, company: Company) -> bytes:
    table = layout.table
    rows = ([*labels, *values] for labels, values in table.iterate_cells())
    notice_rows = [[TEST_WATERMARK]] if company.is_demo else []
    header = [*table.label_titles, *table.value_titles.values()]
    return render_csv(header, chain(rows, notice_rows))


def format_cell(value: Decimal | None) -> str:
    return "" if value is None else formatting.format_decimal(value)


def build_table_block(table: tables.Table) -> printing.TableBlock:
    columns = [
        printing.PrintColumn(title=title, type=printing.ColumnType.TEXT)
        for title in table.label_titles
    ]
    columns += [printing.PrintColumn(title=title) for title in table.value_titles.values()]
    rows = [
        printing.PrintRow(cells=[*labels, *map(format_cell, values)])
        for labels, values in table.iterate_cells()
    ]
    rows[-1].style = printing.RowStyle.TOTAL
    return printing.TableBlock(columns=columns, rows=rows)


def build_headline_block(layout: ReportLayout) -> printing.TotalsBlock:
    headline = layout.report.headline
    is_money = layout.report.unit is ReportUnit.MONEY
    format_value = formatting.format_money if is_money else formatting.format_decimal
    previous_range = DateRange(
        date_from=headline.previous_date_from, date_to=headline.previous_date_to
    )
    current_field = printing.PrintField(
        label=layout.headline_label, value=format_value(headline.value), is_emphasized=True
    )
    previous_field = printing.PrintField(
        label=f"Poprzednio ({format_date_range(previous_range)})",
        value=format_value(headline.previous_value),
    )
    return printing.TotalsBlock(fields=[current_field, previous_field])


def build_report_print_document(
    session: Session, *, actor: Actor, name: ReportName, periods: ReportPeriods
) -> printing.PrintDocument:
    layout = build_report_layout(
        session, actor=actor, name=name, periods=periods, is_complete=False
    )
    company = get_company(session)
    company_lines = [f"NIP {formatting.format_nip(company.nip)}"] if company.nip else []
    party = printing.PrintParty(title="Firma", name=company.name, lines=company_lines)
    return printing.PrintDocument(
        title=layout.title,
        subtitle=format_date_range(layout.report),
        file_stem=build_file_name(layout, company),
        header_fields=[
            printing.PrintField(label="Sporządzono", value=formatting.format_instant(get_now())),
            printing.PrintField(label="Waluta", value="PLN"),
        ],
        blocks=[
            printing.PartiesBlock(parties=[party]),
            *(build_table_block(table) for table in (layout.table, layout.summary_table) if table),
            build_headline_block(layout),
            printing.TextBlock(text=layout.note, is_small=True),
        ],
        footer=f"{layout.title} · {format_date_range(layout.report)}",
        watermark=formatting.DEMO_WATERMARK if company.is_demo else None,
    )
