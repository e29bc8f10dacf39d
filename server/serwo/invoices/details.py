"""The response that an invoice's detail screen and editors show."""

from typing import Any

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from serwo.core.clock import get_today
from serwo.core.money import PriceMode
from serwo.core.pagination import fetch_items, get_item_columns
from serwo.core.records import get_record
from serwo.core.schemas import ApiModel
from serwo.invoices.conversions import CONVERTIBLE_TYPES
from serwo.invoices.corrected_state import apply_corrections, load_corrected_state
from serwo.invoices.corrections import CORRECTABLE_TYPES
from serwo.invoices.models import Invoice, InvoiceLine, InvoiceType
from serwo.invoices.schemas import InvoiceLineResponse, InvoiceReference, InvoiceResponse
from serwo.invoices.stock_issues import find_stock_document_id, has_parts_to_issue
from serwo.invoices.totals import get_amount_columns
from serwo.invoices.values import LineValues
from serwo.orders.models import Order

SELECT_REFERENCES = select(*get_item_columns(Invoice, InvoiceReference)).order_by(
    Invoice.created_at, Invoice.id
)


def collect_fields(record: object, model: type[ApiModel], **values: Any) -> dict[str, Any]:
    """Return `values`, and the attributes of `record` for the other fields of `model`."""
    return {name: getattr(record, name) for name in model.model_fields.keys() - values} | values


def get_line_fields(values: LineValues, price_mode: PriceMode) -> dict[str, Any]:
    return {
        "name": values.name,
        "unit": values.unit,
        "qty": values.qty,
        "unit_net": values.unit_price if price_mode is PriceMode.NET else None,
        "unit_gross": values.unit_price if price_mode is PriceMode.GROSS else None,
        "vat_rate": values.vat_rate,
        **get_amount_columns(values.amounts),
    }


def collect_line_fields(line: InvoiceLine, invoice: Invoice) -> dict[str, Any]:
    is_correction = invoice.type is InvoiceType.CORRECTION
    return collect_fields(
        line,
        InvoiceLineResponse,
        before=get_line_fields(line.before, invoice.price_mode) if line.before else None,
        after=get_line_fields(line.after, invoice.price_mode) if is_correction else None,
    )


def list_related_documents(session: Session, invoice: Invoice) -> list[InvoiceReference]:
    """Return the documents that `invoice` names, that name it, or that share its order."""
    source_id = invoice.corrects_id or invoice.proforma_id or invoice.receipt_id
    conditions = []
    if source_id:
        conditions += [Invoice.id == source_id, Invoice.corrects_id == source_id]
    if invoice.order_id:
        conditions.append(Invoice.order_id == invoice.order_id)
    if not invoice.is_draft:
        references = (Invoice.corrects_id, Invoice.proforma_id, Invoice.receipt_id)
        conditions += [column == invoice.id for column in references]
    if not conditions:
        return []
    statement = SELECT_REFERENCES.where(or_(*conditions), Invoice.id != invoice.id)
    return fetch_items(session, statement, InvoiceReference)


def build_invoice_response(session: Session, invoice: Invoice) -> InvoiceResponse:
    related_documents = list_related_documents(session, invoice)
    conversions = [
        item for item in related_documents if invoice.id in (item.proforma_id, item.receipt_id)
    ]
    original = invoice.original or invoice
    if invoice.corrects_id or any(item.corrects_id == invoice.id for item in related_documents):
        state = load_corrected_state(session, original)
    else:
        state = apply_corrections(original, [])
    customer = invoice.customer
    order = get_record(session, Order, invoice.order_id) if invoice.order_id else None
    stock_document_id = find_stock_document_id(session, invoice, state)

    fields = collect_fields(
        invoice,
        InvoiceResponse,
        customer_name=customer.name if customer else None,
        customer_email=customer.email if customer else None,
        order_number=order.number if order else None,
        is_overdue=invoice.balance > 0 and invoice.balance_due_date < get_today(),
        lines=[collect_line_fields(line, invoice) for line in invoice.lines],
        advances=invoice.advances if order else [],
        current_lines=[
            {"id": line_id, **get_line_fields(line.after, invoice.price_mode)}
            for line_id, line in state.lines.items()
        ],
        current_buyer=state.buyer,
        current_gross=state.gross,
        related_documents=related_documents,
        can_correct=not invoice.is_draft
        and invoice.type in CORRECTABLE_TYPES
        and not any(conversion.number for conversion in conversions),
        can_convert=not invoice.is_draft and invoice.type in CONVERTIBLE_TYPES and not conversions,
        can_create_stock_issue=not stock_document_id
        and has_parts_to_issue(session, invoice, state),
        stock_document_id=stock_document_id,
    )
    return InvoiceResponse.model_validate(fields)
