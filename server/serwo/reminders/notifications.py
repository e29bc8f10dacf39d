"""Renders a template for the composer, with the values of a customer and an order."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.companies.service import get_company
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.messages.models import MessageKind, MessageTemplateKey
from serwo.messages.placeholders import PlaceholderValues, build_common_values, render_template
from serwo.messages.sms_encoding import count_sms_parts
from serwo.messages.templates import get_template
from serwo.orders.models import Order
from serwo.printing.formatting import format_date, format_money
from serwo.reminders.schemas import RenderedTemplate, TemplateRenderQuery


def get_message_order(
    session: Session, *, order_id: UUID | None, customer_id: UUID | None
) -> Order | None:
    """Return the order that a message is about. It must belong to `customer_id`, if that is set."""
    order = get_record(session, Order, order_id) if order_id else None
    if order and customer_id not in (None, order.customer_id):
        raise InvalidFieldsError({"orderId": "order_of_other_customer"})
    return order


def build_order_values(session: Session, order: Order) -> PlaceholderValues:
    device = get_record(session, Device, order.device_id) if order.device_id else None
    technician = get_record(session, User, order.technician_id) if order.technician_id else None
    return {
        "orderNumber": order.number,
        "deviceName": device.name if device else None,
        "technicianName": technician.name if technician else None,
        "dueDate": format_date(order.due_date) if order.due_date else None,
        "orderTotal": format_money(order.totals.gross) if order.lines else None,
    }


def render_notification(
    session: Session, *, key: MessageTemplateKey, query: TemplateRenderQuery
) -> RenderedTemplate:
    template = get_template(session, key=key)
    if template.kind is not MessageKind.GENERAL:
        raise InvalidFieldsError({"templateKey": "invalid"})
    order = get_message_order(session, order_id=query.order_id, customer_id=query.customer_id)
    customer_id = order.customer_id if order else query.customer_id
    if customer_id is None:
        raise InvalidFieldsError({"customerId": "required"})
    customer = get_record(session, Customer, customer_id)

    common_values = build_common_values(get_company(session), customer)
    order_values = build_order_values(session, order) if order else {}
    text = render_template(template, {**common_values, **order_values})
    return RenderedTemplate(
        subject=text.subject,
        body=text.body,
        customer_id=customer.id,
        customer_name=customer.name,
        email=customer.email,
        phone=customer.phone,
        sms_part_count=count_sms_parts(text.body),
    )
