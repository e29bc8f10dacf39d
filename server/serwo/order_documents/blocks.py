"""What the documents of an order share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.invoices.printout import build_party
from serwo.invoices.values import Party
from serwo.orders.details import get_order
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


@dataclass(frozen=True)
class DocumentSource:
    order: OrderResponse
    customer: Customer
    company: Company

    @property
    def opened_at(self) -> datetime:
        """For an order that was opened offline, this precedes `created_at`."""
        history = self.order.status_history
        return history[0].occurred_at if history else self.order.created_at


def load_document_source(session: Session, *, actor: Actor, order_id: UUID) -> DocumentSource:
    order = get_order(session, actor=actor, order_id=order_id)
    customer = get_record(session, Customer, order.customer_id)
    return DocumentSource(order, customer, get_company(session))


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
