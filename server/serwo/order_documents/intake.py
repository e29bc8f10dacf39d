"""The customer's intake receipt and the label for their device."""

from sqlalchemy.orm import Session

from serwo.core.clock import get_business_date
from serwo.order_documents.blocks import (
    build_document,
    build_order_block,
    build_parties_block,
    build_text_block,
)
from serwo.order_documents.source import DocumentSource
from serwo.orders.schemas import OrderResponse
from serwo.orders.status_links import get_or_create_status_link
from serwo.printing.formatting import format_date, format_instant, format_money
from serwo.printing.graphics import create_qr_code_block
from serwo.printing.schemas import (
    LabelSize,
    PrintDocument,
    PrintSignature,
    QrCodeBlock,
    SignaturesBlock,
)

LABEL_SIZE = LabelSize(width_mm=62, height_mm=29)


def build_status_code_block(session: Session, order: OrderResponse) -> QrCodeBlock:
    """Encode the status link, or the order's number once the link has expired."""
    link = get_or_create_status_link(session, order_id=order.id)
    if link is None:
        return create_qr_code_block(order.number, heading=order.number)
    lines = ["Zeskanuj kod aparatem telefonu lub otwórz adres:", link.url]
    # The app stores no tokens, so offline it finds the order by the id in the fragment.
    content = f"{link.url}#{order.id}"
    return create_qr_code_block(content, heading="Sprawdź status zlecenia", lines=lines)


def build_intake_receipt(session: Session, source: DocumentSource) -> PrintDocument:
    order = source.order
    cost_limit = order.cost_limit_gross
    intake_values = {
        "Akcesoria": order.accessories,
        "Stan przy przyjęciu": order.device_condition,
        "Limit kosztów": None if cost_limit is None else f"{format_money(cost_limit)} brutto",
    }
    captions = ("Podpis przyjmującego", "Podpis klienta")
    return build_document(
        source,
        title="Potwierdzenie przyjęcia",
        header_values={
            "Data przyjęcia": format_instant(source.opened_at),
            "Termin wizyty": format_instant(order.scheduled_at) if order.scheduled_at else None,
            "Planowany termin": format_date(order.due_date) if order.due_date else None,
        },
        blocks=[
            build_parties_block(source),
            build_order_block(order, intake_values),
            build_text_block("Zgłoszenie", order.fault),
            build_status_code_block(session, order),
            build_text_block("Warunki serwisu", source.company.service_terms, is_small=True),
            SignaturesBlock(signatures=[PrintSignature(caption=caption) for caption in captions]),
        ],
    )


def build_device_label(source: DocumentSource) -> PrintDocument:
    order = source.order
    intake_date = format_date(get_business_date(source.opened_at))
    lines = [order.customer_name, order.device_name, order.device_serial, f"Przyjęto {intake_date}"]
    code = create_qr_code_block(order.number, heading=order.number, lines=list(filter(None, lines)))
    document = build_document(source, title="Etykieta", header_values={}, blocks=[code])
    document.label_size = LABEL_SIZE
    return document
