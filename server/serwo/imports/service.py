"""Imports one file, or previews its import, and reports the outcome of each row."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

from sqlalchemy.orm import Session

from serwo.core.schemas import RequestModel
from serwo.imports.customers import CUSTOMER_COLUMNS, CustomerRow, import_customers
from serwo.imports.devices import DEVICE_COLUMNS, DeviceRow, import_devices
from serwo.imports.products import PRODUCT_COLUMNS, ProductRow, import_products
from serwo.imports.results import build_import_result
from serwo.imports.rows import Column, read_rows
from serwo.imports.schemas import ImportEntityType, ImportRequest, ImportResult
from serwo.imports.sheets import read_sheets
from serwo.imports.storage import serialize_bulk_write
from serwo.imports.tables import find_header


@dataclass(frozen=True)
class Importer:
    columns: Mapping[str, Column]
    row_model: type[RequestModel]
    import_rows: Callable[..., None]
    # The fields whose cells name a row in the result.
    label_fields: tuple[str, ...]


IMPORTERS = {
    ImportEntityType.CUSTOMERS: Importer(
        CUSTOMER_COLUMNS, CustomerRow, import_customers, ("name", "first_name", "last_name")
    ),
    ImportEntityType.DEVICES: Importer(
        DEVICE_COLUMNS, DeviceRow, import_devices, ("kind", "make", "model", "serial")
    ),
    ImportEntityType.PRODUCTS: Importer(
        PRODUCT_COLUMNS, ProductRow, import_products, ("sku", "name")
    ),
}


def import_file(session: Session, *, request: ImportRequest) -> ImportResult:
    importer = IMPORTERS[request.entity_type]
    field_by_column_name = {
        column_name: field_name
        for field_name, column in importer.columns.items()
        for column_name in column.names.split(",")
    }
    header = find_header(read_sheets(request.file.file), field_by_column_name)
    rows = read_rows(header, importer.columns, importer.row_model)
    with serialize_bulk_write(session):
        importer.import_rows(session, rows, dry_run=request.dry_run)
    return build_import_result(header, rows, label_fields=importer.label_fields)
