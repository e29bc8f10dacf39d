"""What an order's next document starts from, so that the editor needs no draft to show it."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.core.money import ZERO, sum_amounts
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.invoices.advances import calculate_available_amounts, find_open_advances
from serwo.invoices.lines import build_order_lines
from serwo.invoices.schemas import OrderBillingResponse
from serwo.invoices.totals import get_amount_columns, sum_gross
from serwo.orders.models import Order


def get_order_billing(session: Session, *, order_id: UUID) -> OrderBillingResponse:
    order = get_record(session, Order, order_id)
    advances = find_open_advances(session, order)
    return OrderBillingResponse.model_validate(
        {
            "order_id": order.id,
            "order_number": order.number,
            "customer_id": order.customer_id,
            "customer_name": get_record(session, Customer, order.customer_id).name,
            "price_mode": order.price_mode,
            "finished_at": order.finished_at,
            "lines": build_order_lines(order),
            "advances": [
                {"advance": advance, **get_amount_columns(sum_amounts(rate_amounts.values()))}
                for advance, rate_amounts in advances.items()
            ],
            "available_gross": max(sum_gross(calculate_available_amounts(order, advances)), ZERO),
        }
    )
