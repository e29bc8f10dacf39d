"""Each report as a table with Polish titles. The CSV file and the printout both show it."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain

from serwo.core.schemas import ApiModel
from serwo.orders.models import OrderLocation
from serwo.printing.formatting import format_date, format_vat_rate
from serwo.reports import schemas

TOTAL_LABEL = "Razem"
LOCATION_LABELS = {OrderLocation.WORKSHOP: "Warsztat", OrderLocation.MOBILE: "U klienta"}
AMOUNT_COLUMNS = {"net": "Netto", "vat": "VAT", "gross": "Brutto"}
SALES_COLUMNS = {"document_count": "Dokumenty", **AMOUNT_COLUMNS}
SALES_NOTE = "Wystawione dokumenty według daty sprzedaży, z korektami, bez faktur pro forma."


@dataclass(frozen=True)
class Table:
    """A row is its labels and a model. `value_titles` maps that model's fields to titles."""

    label_titles: list[str]
    value_titles: dict[str, str]
    rows: Iterable[tuple[list[str], ApiModel]]
    totals: ApiModel

    def iterate_cells(self) -> Iterator[tuple[list[str], list[Decimal | None]]]:
        """Yield the labels and values of each row, then of the totals."""
        total_labels = [TOTAL_LABEL] + [""] * (len(self.label_titles) - 1)
        for labels, model in chain(self.rows, [(total_labels, self.totals)]):
            yield labels, self.read_values(model)

    def read_values(self, model: ApiModel) -> list[Decimal | None]:
        """Read the serialized fields, so that each value has the same decimals as in the API."""
        fields = model.model_dump(mode="json", by_alias=False)
        values = [fields.get(name) for name in self.value_titles]
        return [None if value is None else Decimal(value) for value in values]


@dataclass(frozen=True)
class ReportLayout:
    report: schemas.Report
    title: str
    headline_label: str
    note: str
    table: Table
    # Printed under `table`. A CSV file holds one table, so it leaves this out.
    summary_table: Table | None = None


def format_date_range(date_range: schemas.DateRange) -> str:
    if date_range.date_from == date_range.date_to:
        return format_date(date_range.date_from)
    return f"{format_date(date_range.date_from)} – {format_date(date_range.date_to)}"


def build_sales_layout(report: schemas.SalesReport) -> ReportLayout:
    return ReportLayout(
        report,
        title="Raport sprzedaży",
        headline_label="Sprzedaż netto",
        note=SALES_NOTE,
        table=Table(
            ["Okres"],
            SALES_COLUMNS,
            [([format_date_range(row)], row) for row in report.rows],
            report.totals,
        ),
        summary_table=Table(
            ["Stawka VAT"],
            AMOUNT_COLUMNS,
            [([format_vat_rate(row.vat_rate)], row) for row in report.rate_totals],
            report.totals,
        ),
    )


def build_turnover_layout(
    report: schemas.TurnoverReport,
    customer_rows: Iterable[schemas.TurnoverRow],
    remainder: schemas.SalesTotals | None,
) -> ReportLayout:
    rows = chain(
        (([row.customer_name or "Sprzedaż detaliczna"], row) for row in customer_rows),
        [(["Pozostali klienci"], remainder)] if remainder else [],
    )
    return ReportLayout(
        report,
        title="Obroty z klientami",
        headline_label="Sprzedaż netto",
        note=SALES_NOTE,
        table=Table(["Klient"], SALES_COLUMNS | {"share_pct": "Udział (%)"}, rows, report.totals),
    )


def build_costs_layout(report: schemas.CostsReport) -> ReportLayout:
    rows = [
        (["Zakupy i wydatki", row.category] if row.category else ["Wydane części", ""], row)
        for row in report.rows
    ]
    return ReportLayout(
        report,
        title="Raport kosztów",
        headline_label="Koszty",
        note="Części według kosztu z dnia wydania. Zakupy i wydatki według daty wystawienia, "
        "bez odliczonego VAT i bez faktur do dokumentów PZ.",
        table=Table(["Rodzaj", "Kategoria"], {"total_cost": "Koszt"}, rows, report.totals),
    )


def build_service_work_layout(report: schemas.ServiceWorkReport) -> ReportLayout:
    columns = {
        "opened_count": "Przyjęte",
        "closed_count": "Zamknięte",
        "average_turnaround_days": "Średni czas (dni)",
        "labour_net": "Robocizna netto",
        "parts_net": "Części netto",
    }
    return ReportLayout(
        report,
        title="Prace serwisowe",
        headline_label="Zamknięte zlecenia",
        note="Czas realizacji, robocizna i części dotyczą zleceń zamkniętych w tym okresie.",
        table=Table(
            ["Serwisant", "Miejsce"],
            columns,
            [
                ([row.technician_name or "Nieprzypisane", LOCATION_LABELS[row.location]], row)
                for row in report.rows
            ],
            report.totals,
        ),
        summary_table=Table(
            ["Miejsce"],
            columns,
            [([LOCATION_LABELS[row.location]], row) for row in report.location_totals],
            report.totals,
        ),
    )


def build_settlement_layout(report: schemas.SettlementReport) -> ReportLayout:
    columns = {
        "order_count": "Zlecenia",
        "labour_net": "Robocizna netto",
        "commission_pct": "Stawka (%)",
        "commission_amount": "Prowizja",
    }
    return ReportLayout(
        report,
        title="Rozliczenie serwisantów",
        headline_label="Prowizje",
        note="Zlecenia zamknięte w tym okresie. Prowizja jest zaokrąglana raz na miesiąc. "
        "Pusta stawka oznacza, że zmieniła się w tym okresie.",
        table=Table(
            ["Serwisant"],
            columns,
            [([row.technician_name], row) for row in report.rows],
            report.totals,
        ),
    )


def build_service_result_layout(report: schemas.ServiceResultReport) -> ReportLayout:
    columns = {
        "sales_net": "Sprzedaż netto",
        "parts_cost": "Wydane części",
        "payables_cost": "Zakupy i wydatki",
        "commission_amount": "Prowizje",
        "result": "Wynik",
    }
    return ReportLayout(
        report,
        title="Wynik serwisu",
        headline_label="Wynik",
        note="Sprzedaż netto pomniejszona o koszty i prowizje. To nie jest wynik podatkowy.",
        table=Table(
            ["Okres"],
            columns,
            [([format_date_range(row)], row) for row in report.rows],
            report.totals,
        ),
    )
