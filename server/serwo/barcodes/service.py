import re
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.barcodes.schemas import BarcodeMatches
from serwo.catalog.models import Product
from serwo.catalog.schemas import ProductResponse
from serwo.catalog.service import select_products
from serwo.core.pagination import fetch_items
from serwo.core.search import match_search_text
from serwo.devices.models import Device
from serwo.devices.schemas import DeviceResponse
from serwo.devices.service import SELECT_DEVICES
from serwo.orders.models import Order, StatusLink
from serwo.orders.queries import SELECT_ORDER_SUMMARIES
from serwo.orders.schemas import OrderSummary
from serwo.orders.status_links import parse_status_token

MAX_MATCH_COUNT = 50
UPC_PATTERN = re.compile(r"0?([0-9]{12})")


def list_equivalent_barcodes(code: str) -> list[str]:
    """A UPC-A and its zero-prefixed EAN-13 are one barcode."""
    match = UPC_PATTERN.fullmatch(code)
    return [match[1], f"0{match[1]}"] if match else [code]


def match_code(
    column: SQLColumnExpression[Any], search_column: SQLColumnExpression[str], code: str
) -> ColumnElement[bool]:
    """Match `column` to `code`, ignoring case. `search_column` contains it and has the index."""
    return and_(func.lower(column) == func.lower(code), match_search_text(search_column, code))


def match_order_code(code: str) -> ColumnElement[bool]:
    """A device label carries the order's number, and an intake receipt its status link."""
    if token := parse_status_token(code):
        return Order.id.in_(select(StatusLink.order_id).filter_by(token=token))
    return match_code(Order.number, Order.search_text, code)


def find_barcode_matches(session: Session, *, actor: Actor, code: str) -> BarcodeMatches:
    has_barcode = Product.barcode.in_(list_equivalent_barcodes(code))
    has_sku = match_code(Product.sku, Product.search_text, code)
    products = (
        select_products(actor)
        .where(~Product.is_archived, or_(has_barcode, has_sku))
        .order_by(Product.name)
    )
    devices = SELECT_DEVICES.where(
        ~Device.is_archived, match_code(Device.serial, Device.search_text, code)
    ).order_by(Device.created_at.desc())
    orders = SELECT_ORDER_SUMMARIES.where(match_order_code(code))
    return BarcodeMatches(
        products=fetch_items(session, products.limit(MAX_MATCH_COUNT), ProductResponse),
        devices=fetch_items(session, devices.limit(MAX_MATCH_COUNT), DeviceResponse),
        orders=fetch_items(session, orders.limit(MAX_MATCH_COUNT), OrderSummary),
    )
