"""The records from which an order's documents are built."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.orders.details import get_order
from serwo.orders.schemas import OrderResponse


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
