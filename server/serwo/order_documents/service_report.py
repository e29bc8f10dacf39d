"""The service report: what was done, measured and signed."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.catalog.models import ProductKind
from serwo.checklists.models import ChecklistItemType
from serwo.core.clock import get_now
from serwo.devices.models import CounterReading, DeviceCounter
from serwo.devices.readings import READING_SORT_KEY, SELECT_READINGS
from serwo.order_documents.blocks import (
    build_document,
    build_fields_block,
    build_order_block,
    build_parties_block,
    build_text_block,
)
from serwo.order_documents.source import DocumentSource
from serwo.orders.checklist_schemas import ChecklistAnswerResponse
from serwo.orders.estimates import RETURNED_UNREPAIRED_REASON
from serwo.orders.models import OrderCoverage, OrderPhoto, PhotoStage
from serwo.orders.photos import PhotoSize, get_photo_path, has_photo_file
from serwo.orders.schemas import OrderResponse, OrderSignatureResponse
from serwo.orders.transitions import OrderStatus
from serwo.printing import schemas
from serwo.printing.blocks import build_amounts_block
from serwo.printing.formatting import format_amount, format_instant, format_quantity
from serwo.printing.graphics import create_print_photo
from serwo.printing.schemas import ColumnType, PrintColumn, PrintRow, PrintSignature

LINE_TABLE_TITLES = {ProductKind.LABOUR: "Usługi", ProductKind.PART: "Części i materiały"}
PHOTO_CAPTIONS = {PhotoStage.BEFORE: "Przed", PhotoStage.AFTER: "Po"}


def build_line_table(order: OrderResponse, kind: ProductKind) -> schemas.TableBlock | None:
    has_prices = order.coverage is OrderCoverage.PAID
    columns = [PrintColumn(title="Nazwa", type=ColumnType.TEXT), PrintColumn(title="Ilość")]
    if has_prices:
        columns += [PrintColumn(title="Wartość netto"), PrintColumn(title="Wartość brutto")]
    rows = []
    for line in order.lines:
        if line.kind is kind:
            amounts = [format_amount(line.net), format_amount(line.gross)] if has_prices else []
            quantity = f"{format_quantity(line.qty)} {line.unit}"
            rows.append(PrintRow(cells=[line.name, quantity, *amounts]))
    if not rows:
        return None
    return schemas.TableBlock(title=LINE_TABLE_TITLES[kind], columns=columns, rows=rows)


def build_totals_block(order: OrderResponse) -> schemas.TotalsBlock | None:
    if order.coverage is not OrderCoverage.PAID or not order.lines:
        return None
    amounts = {"Netto": order.total_net, "VAT": order.total_vat, "Razem brutto": order.total_gross}
    return build_amounts_block(amounts)


def build_line_blocks(order: OrderResponse) -> list[schemas.PrintBlock | None]:
    """The lines of a cancelled order were not delivered, so its result replaces them."""
    if order.status is OrderStatus.CANCELLED:
        result = (
            RETURNED_UNREPAIRED_REASON if order.is_returned_unrepaired else "Zlecenie anulowane"
        )
        return [build_text_block("Wynik", result)]
    tables = [build_line_table(order, kind) for kind in LINE_TABLE_TITLES]
    return [*tables, build_totals_block(order)]


def build_checklist_item(answer: ChecklistAnswerResponse) -> schemas.PrintChecklistItem:
    value = answer.text_value or ""
    if answer.type is ChecklistItemType.NUMBER and answer.number_value is not None:
        value = " ".join(filter(None, [format_quantity(answer.number_value), answer.unit]))
    is_checked = answer.is_checked if answer.type is ChecklistItemType.TICK else bool(value)
    return schemas.PrintChecklistItem(label=answer.label, is_checked=is_checked, value=value)


def build_checklist_block(order: OrderResponse) -> schemas.ChecklistBlock | None:
    items = [build_checklist_item(answer) for answer in order.checklist_answers]
    return schemas.ChecklistBlock(title="Lista kontrolna", items=items) if items else None


def build_readings_block(session: Session, source: DocumentSource) -> schemas.FieldsBlock | None:
    """List each counter's last reading from the time in which the order was open."""
    order = source.order
    is_cancelled = order.status is OrderStatus.CANCELLED
    closed_at = order.status_history[-1].occurred_at if is_cancelled else order.closed_at
    readings = session.execute(
        SELECT_READINGS.where(
            DeviceCounter.device_id == order.device_id,
            CounterReading.read_at.between(source.opened_at, closed_at or get_now()),
        ).order_by(DeviceCounter.position, *READING_SORT_KEY)
    )
    values = {row.counter_name: format_quantity(Decimal(row.value)) for row in readings}
    return build_fields_block("Stan liczników", values)


def build_photos_block(session: Session, order: OrderResponse) -> schemas.PhotosBlock | None:
    statement = (
        select(OrderPhoto)
        .filter_by(order_id=order.id)
        .order_by(OrderPhoto.stage == PhotoStage.AFTER, OrderPhoto.created_at)
    )
    photos = [
        create_print_photo(
            get_photo_path(photo, PhotoSize.FULL), caption=PHOTO_CAPTIONS[photo.stage]
        )
        for photo in session.scalars(statement)
        if has_photo_file(photo)
    ]
    return schemas.PhotosBlock(title="Zdjęcia", photos=photos) if photos else None


def build_customer_signature(signature: OrderSignatureResponse | None) -> PrintSignature:
    if signature is None:
        return PrintSignature(caption="Podpis klienta")
    caption = f"{signature.signer_name}, {format_instant(signature.signed_at)}"
    if signature.is_outdated:
        caption += " (pozycje zmieniono po złożeniu podpisu)"
    typed_name = None if signature.path else signature.signer_name
    return PrintSignature(caption=caption, path=signature.path, typed_name=typed_name)


def build_service_report(session: Session, source: DocumentSource) -> schemas.PrintDocument:
    order = source.order
    signatures = [
        PrintSignature(caption="Serwisant", typed_name=order.technician_name),
        build_customer_signature(order.signature),
    ]
    return build_document(
        source,
        title="Protokół serwisowy",
        header_values={
            "Data przyjęcia": format_instant(source.opened_at),
            "Data wykonania": format_instant(order.finished_at) if order.finished_at else None,
        },
        blocks=[
            build_parties_block(source),
            build_order_block(
                order, {"Rodzaj": "Przegląd okresowy" if order.is_inspection else None}
            ),
            build_text_block("Zgłoszenie", order.fault),
            build_text_block("Wykonane prace", order.work_performed),
            *build_line_blocks(order),
            build_checklist_block(order),
            build_readings_block(session, source),
            build_text_block("Uwagi klienta", order.signature.note if order.signature else None),
            schemas.SignaturesBlock(signatures=signatures),
            # Last, so that photos cannot push the signatures away from what they confirm.
            build_photos_block(session, order),
        ],
    )
