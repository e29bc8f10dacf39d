"""The blocks that the documents of an order share."""

from collections.abc import Mapping, Sequence

from serwo.companies.models import Company
from serwo.customers.models import Customer
from serwo.invoices.printout import build_party
from serwo.invoices.values import Party
from serwo.order_documents.source import DocumentSource
from serwo.orders.models import OrderCoverage
from serwo.orders.schemas import OrderResponse
from serwo.printing.blocks import build_fields
from serwo.printing.formatting import DEMO_WATERMARK, format_phone
from serwo.printing.schemas import (
    FieldsBlock,
    PartiesBlock,
    PrintBlock,
    PrintDocument,
    PrintParty,
    TextBlock,
)


def build_contact_party(title: str, contact: Company | Customer) -> PrintParty:
    address = (contact.address, contact.postal_code, contact.city)
    party = build_party(title, Party(contact.name, contact.nip, *address))
    if contact.phone:
        party.lines.append(f"tel. {format_phone(contact.phone)}")
    if contact.email:
        party.lines.append(contact.email)
    return party


def build_parties_block(source: DocumentSource) -> PartiesBlock:
    shop = build_contact_party("Serwis", source.company)
    return PartiesBlock(parties=[shop, build_contact_party("Klient", source.customer)])


def describe_coverage(order: OrderResponse) -> str | None:
    if order.coverage is OrderCoverage.WARRANTY:
        return "W ramach gwarancji"
    visit = order.contract_visit
    if visit is None:
        return None
    description = f"W ramach umowy „{visit.contract_title}”"
    if visit.visit_number and visit.included_visits:
        description += f", wizyta {visit.visit_number} z {visit.included_visits}"
    return description


def build_fields_block(title: str, values: Mapping[str, str | None]) -> FieldsBlock | None:
    fields = build_fields(values)
    return FieldsBlock(title=title, fields=fields) if fields else None


def build_order_block(order: OrderResponse, values: Mapping[str, str | None]) -> FieldsBlock | None:
    """List the device, then `values`, then the coverage."""
    return build_fields_block(
        "Zlecenie",
        {
            "Urządzenie": order.device_name,
            "Numer seryjny": order.device_serial,
            "Miejsce wykonania": order.visit_address,
            **values,
            "Rozliczenie": describe_coverage(order),
        },
    )


def build_text_block(title: str, text: str | None, *, is_small: bool = False) -> TextBlock | None:
    return TextBlock(title=title, text=text, is_small=is_small) if text else None


def build_document(
    source: DocumentSource,
    *,
    title: str,
    header_values: Mapping[str, str | None],
    blocks: Sequence[PrintBlock | None],
) -> PrintDocument:
    document_name = f"{title} {source.order.number}"
    return PrintDocument(
        title=title,
        subtitle=source.order.number,
        file_stem=document_name,
        header_fields=build_fields(header_values),
        blocks=list(filter(None, blocks)),
        footer=document_name,
        watermark=DEMO_WATERMARK if source.company.is_demo else None,
    )
