"""Renders a template for the composer, with the values of a customer, an order and a device."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.companies.service import get_company
from serwo.core.errors import InvalidFieldsError
from serwo.core.records import get_record
from serwo.customers.models import Customer
from serwo.devices.models import Device
from serwo.messages.models import MessageKind, MessageTemplateKey
from serwo.messages.placeholders import (
    PlaceholderValues,
    build_common_values,
    find_placeholders,
    render_template,
)
from serwo.messages.schemas import MessageText
from serwo.messages.sms_encoding import count_sms_parts
from serwo.messages.templates import get_template
from serwo.orders.estimates import find_current_estimate
from serwo.orders.models import Order
from serwo.orders.status_links import get_or_create_status_link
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


def build_order_values(session: Session, order: Order, template: MessageText) -> PlaceholderValues:
    """Create the status link of `order` only if `template` contains it."""
    technician = get_record(session, User, order.technician_id) if order.technician_id else None
    estimate = find_current_estimate(session, order)
    has_link = "statusLink" in find_placeholders(template.subject + template.body)
    link = get_or_create_status_link(session, order_id=order.id) if has_link else None
    is_chargeable = order.lines and not order.is_covered
    return {
        "orderNumber": order.number,
        "technicianName": technician.name if technician else None,
        "dueDate": format_date(order.due_date) if order.due_date else None,
        "orderTotal": format_money(order.totals.gross) if is_chargeable else None,
        "estimateTotal": format_money(estimate.total_gross) if estimate else None,
        "statusLink": link.url if link else None,
    }


def build_device_values(device: Device) -> PlaceholderValues:
    service_date = device.next_service_date
    return {
        "deviceName": device.name,
        "serviceDate": format_date(service_date) if service_date else None,
    }


def get_recipient_id(
    query: TemplateRenderQuery, order: Order | None, device: Device | None
) -> UUID:
    source = order or device
    customer_id = query.customer_id or (source.customer_id if source else None)
    if customer_id is None:
        raise InvalidFieldsError({"customerId": "required"})
    if device and device.customer_id != customer_id:
        raise InvalidFieldsError({"deviceId": "device_of_other_customer"})
    return customer_id


def render_composer_template(
    session: Session, *, key: MessageTemplateKey, query: TemplateRenderQuery
) -> RenderedTemplate:
    template = get_template(session, key=key)
    if template.kind is not MessageKind.GENERAL:
        raise InvalidFieldsError({"templateKey": "invalid"})
    order = get_message_order(session, order_id=query.order_id, customer_id=query.customer_id)
    device_id = query.device_id or (order.device_id if order else None)
    device = get_record(session, Device, device_id) if device_id else None
    customer = get_record(session, Customer, get_recipient_id(query, order, device))

    common_values = build_common_values(get_company(session), customer)
    order_values = build_order_values(session, order, template) if order else {}
    device_values = build_device_values(device) if device else {}
    text = render_template(template, {**common_values, **order_values, **device_values})
    return RenderedTemplate(
        subject=text.subject,
        body=text.body,
        customer_id=customer.id,
        customer_name=customer.name,
        email=customer.email,
        phone=customer.phone,
        sms_part_count=count_sms_parts(text.body),
    )
