from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product, ProductKind
from serwo.catalog.schemas import ProductCreate, ProductUpdate
from serwo.companies.service import get_company
from serwo.core.fields import QuantityInput
from serwo.core.money import ZERO
from serwo.core.priced_lines import DEFAULT_UNIT
from serwo.core.records import match_ids
from serwo.core.schemas import OMITTED
from serwo.imports.cells import parse_barcode, parse_identifier, parse_product_kind
from serwo.imports.matching import Confidence, MatchRule, match_rows
from serwo.imports.numbers import detect_decimal_separators, parse_number, parse_vat_rate
from serwo.imports.rows import Column, Problem, Row, complete_new_rows, list_accepted_rows
from serwo.imports.storage import fetch_stored_records, store_rows
from serwo.stock.models import StockLevel
from serwo.stock.opening_stock import post_opening_stock
from serwo.stock.posting import lock_products


def create_number_column(names: str) -> Column:
    return Column(names, parse_number, detect_decimal_separators)


PRODUCT_COLUMNS = {
    "sku": Column(
        "SKU, Indeks, Symbol, Kod, Kod produktu, Kod towaru, Code, Product code, Item code",
        parse_identifier,
    ),
    "name": Column("Nazwa, Nazwa produktu, Nazwa towaru, Produkt, Name, Product, Product name"),
    "kind": Column("Rodzaj, Typ, Kind, Type", parse_product_kind),
    "barcode": Column("Kod kreskowy, Kod EAN, EAN, GTIN, UPC, Barcode", parse_barcode),
    "unit": Column("Jednostka, Jednostka miary, J.m., Jedn., Unit, UoM"),
    "price_net": create_number_column(
        "Cena netto, Cena sprzedaży netto, Netto, Price net, Net price"
    ),
    "cost_net": create_number_column(
        "Cena zakupu, Cena zakupu netto, Koszt, Koszt netto, Cost, Cost net, Net cost"
    ),
    "vat_rate": Column("VAT, Stawka VAT, VAT rate, Tax rate", parse_vat_rate),
    "min_stock": create_number_column(
        "Stan minimalny, Stan min., Minimum, Min stock, Minimum stock"
    ),
    "opening_stock": create_number_column(
        "Stan, Stan początkowy, Stan magazynowy, Ilość, Opening stock, Stock, Quantity, Qty"
    ),
}

PRODUCT_MATCH_RULES = (MatchRule(Confidence.CERTAIN, ("sku",)),)


class ProductRow(ProductUpdate):
    kind: ProductKind = OMITTED
    opening_stock: QuantityInput = OMITTED


def fetch_stock_totals(session: Session, product_ids: Sequence[UUID]) -> dict[UUID, Decimal]:
    """Return the quantity in all warehouses of those `product_ids` whose stock has ever moved."""
    statement = (
        select(StockLevel.product_id, func.sum(StockLevel.qty))
        .where(match_ids(StockLevel.product_id, product_ids))
        .group_by(StockLevel.product_id)
    )
    return dict(session.execute(statement).all())


def apply_stock_rules(row: Row, *, stock_total: Decimal | None) -> None:
    """Drop the values that only stock documents may change once a product's stock has moved."""
    stored_product = row.stored_record or {}
    if stored_product and "kind" in row.changes:
        row.errors.append(Problem("immutable", "kind"))
    if stock_total and stored_product["cost_net"] and "cost_net" in row.changes:
        del row.values["cost_net"]
        row.warnings.append(Problem("product_in_stock", "cost_net"))

    opening_stock = row.values.pop("opening_stock", None)
    if opening_stock is None or opening_stock == (stock_total or 0):
        return
    if stock_total is not None:
        row.warnings.append(Problem("stock_already_recorded", "opening_stock"))
    elif {**stored_product, **row.values}.get("kind") is ProductKind.LABOUR:
        row.warnings.append(Problem("not_a_part", "opening_stock"))
    else:
        row.values["opening_stock"] = opening_stock


def collect_opening_stock(rows: Sequence[Row]) -> dict[UUID, Decimal]:
    return {
        row.record_id: row.values["opening_stock"]
        for row in list_accepted_rows(rows)
        if "opening_stock" in row.values
    }


def import_products(session: Session, rows: Sequence[Row], *, dry_run: bool) -> None:
    match_rows(rows, fetch_stored_records(session, Product, PRODUCT_COLUMNS), PRODUCT_MATCH_RULES)
    matched_ids = [row.record_id for row in rows if row.stored_record]
    if not dry_run:
        lock_products(session, match_ids(Product.id, matched_ids))
    stock_totals = fetch_stock_totals(session, matched_ids)

    defaults = {"unit": DEFAULT_UNIT, "vat_rate": get_company(session).default_vat_rate}
    for row in list_accepted_rows(rows):
        apply_stock_rules(row, stock_total=stock_totals.get(row.record_id))
        if row.stored_record is None:
            # Stored at once, so that posting the opening stock need not rewrite each product.
            total_qty = row.values.get("opening_stock", ZERO)
            row.values = {**defaults, **row.values, "total_qty": total_qty}
    complete_new_rows(rows, ProductCreate)

    if not dry_run:
        store_rows(session, rows, model=Product)
        post_opening_stock(session, quantities=collect_opening_stock(rows))
