"""JPK_MAG(2): the posted stock documents of one warehouse."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import selectinload

from serwo.core.fields import serialize_quantity
from serwo.core.money import ZERO, round_money
from serwo.core.periods import Period
from serwo.customers.models import Customer
from serwo.exports.checks import require_period_within
from serwo.exports.company_checks import require_company_fields
from serwo.exports.context import BATCH_SIZE, ExportContext, ExportSummary, match_period
from serwo.exports.formats.jpk_header import COMPANY_FIELDS, build_company_address, build_header
from serwo.exports.writers import open_xml_document
from serwo.invoices.ksef.tax_xml import Elements
from serwo.stock.models import (
    StockDocument,
    StockDocumentLine,
    StockDocumentStatus,
    StockDocumentType,
    Warehouse,
)
from serwo.suppliers.models import Supplier

NAMESPACES = {
    "xmlns": "http://jpk.mf.gov.pl/wzor/2025/11/24/11242/",
    "xmlns:etd": "http://crd.gov.pl/xml/schematy/dziedzinowe/mf/2022/01/05/eD/DefinicjeTypy/",
}
PERIOD_LIMITS = Period(date(1900, 1, 1), date(2050, 12, 31))
QUANTITY_AND_VALUE_METHOD = 1
INBOUND_DATE_NAMES = {"PZ": "DataOtrzymania", "PW": "DataOtrzymania", "MMWE": "DataPrzyjecia"}
COUNTERPARTY_ELEMENT_NAMES = {
    "PZ": "Dostawca",
    "WZ": "OdbiorcaWZ",
    "MMWE": "SkadMMWE",
    "MMWY": "DokadMMWY",
}


def check_export(context: ExportContext) -> None:
    require_company_fields(context.company, COMPANY_FIELDS)
    require_period_within(context.period, PERIOD_LIMITS)


def build_section_conditions(warehouse_id: UUID) -> dict[str, ColumnElement[bool]]:
    """Return the condition on the documents of each section, in schema order."""
    in_warehouse = StockDocument.warehouse_id == warehouse_id
    is_receipt = and_(in_warehouse, StockDocument.type == StockDocumentType.PZ)
    is_issue = and_(in_warehouse, StockDocument.type == StockDocumentType.WZ)
    is_transfer = StockDocument.type == StockDocumentType.MM
    return {
        "PZ": and_(is_receipt, StockDocument.supplier_id.is_not(None)),
        "PW": and_(is_receipt, StockDocument.supplier_id.is_(None)),
        "WZ": and_(is_issue, StockDocument.customer_id.is_not(None)),
        "RW": and_(is_issue, StockDocument.customer_id.is_(None)),
        "MMWE": and_(is_transfer, StockDocument.target_warehouse_id == warehouse_id),
        "MMWY": and_(is_transfer, in_warehouse),
        "INW": and_(in_warehouse, StockDocument.type == StockDocumentType.INW),
    }


def stream_documents(
    context: ExportContext, condition: ColumnElement[bool]
) -> Iterator[tuple[StockDocument, str | None]]:
    """Yield each document with the name of its supplier, its customer or its other warehouse."""
    other_warehouse_id = case(
        (StockDocument.warehouse_id == context.job.warehouse_id, StockDocument.target_warehouse_id),
        else_=StockDocument.warehouse_id,
    )
    yield from context.session.execute(
        select(StockDocument, func.coalesce(Warehouse.name, Supplier.name, Customer.name))
        .select_from(StockDocument)
        .outerjoin(Warehouse, Warehouse.id == other_warehouse_id)
        .outerjoin(Supplier, Supplier.id == StockDocument.supplier_id)
        .outerjoin(Customer, Customer.id == StockDocument.customer_id)
        .where(condition, StockDocument.status == StockDocumentStatus.POSTED)
        .where(match_period(StockDocument.date, context.period))
        .order_by(StockDocument.posted_at, StockDocument.id)
        .options(selectinload(StockDocument.lines))
        .execution_options(yield_per=BATCH_SIZE)
    )


def calculate_line_value(line: StockDocumentLine) -> Decimal:
    return round_money(line.qty * (line.unit_cost or ZERO))


def build_movement_line(section: str, line_number: int, line: StockDocumentLine) -> Elements:
    item_noun = "Produktu" if section == "PW" else "Towaru"
    qty_name = "IloscPrzyjeta" if section in INBOUND_DATE_NAMES else "IloscWydana"
    elements = {
        "NrWiersza": line_number,
        f"Kod{item_noun}": line.sku,
        f"Nazwa{item_noun}": line.name,
        qty_name: serialize_quantity(line.qty),
        "JednostkaMiary": line.unit,
        "CenaJedn": line.unit_cost,
        "WartoscPozycji": calculate_line_value(line),
    }
    return {f"{name}{section}": value for name, value in elements.items()}


def build_movement(
    section: str, document: StockDocument, counterparty_name: str | None
) -> Elements:
    date_name = INBOUND_DATE_NAMES.get(section, "DataWydania")
    elements: dict[str, object] = {
        f"Numer{section}": document.number,
        f"Data{section}": document.date,
        f"Wartosc{section}": sum(map(calculate_line_value, document.lines), ZERO),
        f"{date_name}{section}": document.date,
    }
    if section in COUNTERPARTY_ELEMENT_NAMES:
        elements[COUNTERPARTY_ELEMENT_NAMES[section]] = counterparty_name
    if section == "PZ" or (section in ("WZ", "RW") and document.invoice_id):
        elements[f"NumerFa{section}"] = document.reference_number
    elements[f"{section}Wiersz"] = [
        build_movement_line(section, line_number, line)
        for line_number, line in enumerate(document.lines, start=1)
    ]
    return {f"{section}Wartosc": elements}


def build_stocktake_line(
    document: StockDocument, line_number: int, line: StockDocumentLine
) -> Elements:
    book_qty = line.book_qty or ZERO
    difference = serialize_quantity(line.qty - book_qty)
    return {
        "Lp": line_number,
        "Indeks": line.sku,
        "Nazwa": line.name,
        "Jednostka": line.unit,
        "Ilosc": serialize_quantity(line.qty),
        "Cena": line.unit_cost,
        "Wartosc": calculate_line_value(line),
        "Uwagi": (
            f"{document.number}; stan księgowy {serialize_quantity(book_qty)}; różnica {difference}"
        ),
    }


def build_stocktake(document: StockDocument) -> Elements:
    rows = [
        build_stocktake_line(document, line_number, line)
        for line_number, line in enumerate(document.lines, start=1)
    ]
    return {
        "Termin": {
            "DataInwentaryzacji": document.date,
            "DataCzasOd": document.created_at,
            "DataCzasDo": document.posted_at,
        },
        "Tabela1": {"Wiersz": rows},
    }


def build_preamble(context: ExportContext, warehouse: Warehouse) -> Elements:
    company = context.company
    return {
        "Naglowek": {
            **build_header("JPK_MAG", variant=2, period=context.period),
            "DomyslnyKodWaluty": "PLN",
            "KodUrzedu": company.tax_office_code,
        },
        "Podmiot1": {
            "IdentyfikatorPodmiotu": {"etd:NIP": company.nip, "etd:PelnaNazwa": company.name},
            "Adres": {"AdresPol": build_company_address(company)},
        },
        "Magazyn": warehouse.name,
        "Metoda": QUANTITY_AND_VALUE_METHOD,
    }


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    warehouse = context.session.get_one(Warehouse, context.job.warehouse_id)
    is_test = context.company.is_demo
    document_count = 0
    with open_xml_document(output_file, "JPK", NAMESPACES, is_test=is_test) as writer:
        writer.write_elements(build_preamble(context, warehouse))
        for section, condition in build_section_conditions(warehouse.id).items():
            for document, counterparty_name in stream_documents(context, condition):
                if document.type is StockDocumentType.INW:
                    content = build_stocktake(document)
                else:
                    content = build_movement(section, document, counterparty_name)
                writer.write_elements({section: content})
                document_count += 1
    return ExportSummary(f"JPK_MAG_{warehouse.name}", document_count)
