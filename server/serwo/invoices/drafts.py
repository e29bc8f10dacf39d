"""Creating, editing and deleting drafts. `corrections` creates and edits correction drafts."""

from uuid import UUID

from sqlalchemy.orm import Session

from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.money import PriceMode
from serwo.core.records import add_record, find_created_record, get_record
from serwo.customers.models import Customer
from serwo.invoices import snapshots
from serwo.invoices.advances import calculate_advance, deduct_advances
from serwo.invoices.corrected_state import load_corrected_state
from serwo.invoices.lines import (
    build_order_lines,
    build_request_lines,
    copy_invoice_lines,
    copy_product_markers,
    sum_order_line_quantities,
)
from serwo.invoices.locks import lock_draft, lock_issued_invoice, lock_order
from serwo.invoices.models import Invoice, InvoiceType
from serwo.invoices.schemas import InvoiceCreate, InvoiceUpdate
from serwo.invoices.totals import store_totals, sum_lines
from serwo.orders.invoicing import check_uninvoiced_qty, require_uncancelled_order
from serwo.orders.models import Order

# The request fields that are stored as they are, and their columns.
REQUEST_COLUMNS = {
    "customer_id": "customer_id",
    "issue_date": "requested_issue_date",
    "sale_date": "requested_sale_date",
    "due_date": "requested_due_date",
    "payment_method": "payment_method",
    "notes": "notes",
}


def check_order(invoice: Invoice, order: Order) -> None:
    if invoice.customer_id != order.customer_id:
        raise InvalidFieldsError({"customerId": "order_of_other_customer"})
    if invoice.price_mode is not order.price_mode:
        raise InvalidFieldsError({"priceMode": "wrong_price_mode"})
    require_uncancelled_order(order)


def check_order_lines(invoice: Invoice, order: Order | None) -> None:
    quantities = sum_order_line_quantities(invoice.lines)
    for index, line in enumerate(invoice.lines):
        if line_id := line.order_line_id:
            if order is None:
                raise InvalidFieldsError({f"lines.{index}.orderLineId": "not_allowed"})
            check_uninvoiced_qty(order, line_id=line_id, name=line.name, qty=quantities[line_id])


def copy_receipt(session: Session, invoice: Invoice, receipt: Invoice) -> None:
    """Make `invoice` repeat the corrected state of `receipt`."""
    if receipt.customer_id not in (None, invoice.customer_id):
        raise InvalidFieldsError({"customerId": "receipt_of_other_customer"})
    if invoice.buyer_nip not in (None, receipt.buyer_nip):
        raise ConflictError(
            "receipt_lacks_buyer_nip", f"Receipt {receipt.id} does not carry the buyer's NIP."
        )
    current_lines = load_corrected_state(session, receipt).lines.values()
    invoice.lines = copy_invoice_lines(current_lines, receipt.price_mode)
    invoice.requested_sale_date, invoice.requested_due_date = receipt.sale_date, receipt.due_date
    store_totals(invoice, sum_lines(invoice.lines))


def calculate_amounts(session: Session, invoice: Invoice, order: Order | None) -> None:
    if invoice.receipt_id:
        copy_receipt(session, invoice, lock_issued_invoice(session, invoice.receipt_id))
    elif order is None:
        check_order_lines(invoice, order)
        store_totals(invoice, sum_lines(invoice.lines))
    elif invoice.type is InvoiceType.ADVANCE:
        check_order(invoice, order)
        calculate_advance(session, invoice, order)
    else:
        check_order(invoice, order)
        check_order_lines(invoice, order)
        deduct_advances(session, invoice, order)


def refresh_draft(
    session: Session, invoice: Invoice, *, company: Company, order: Order | None
) -> None:
    """Validate `invoice` and derive its other columns. Runs on each save and again on issue."""
    if invoice.customer_id is None and invoice.type is not InvoiceType.RECEIPT:
        raise InvalidFieldsError({"customerId": "required"})
    customer_id = invoice.customer_id
    invoice.customer = get_record(session, Customer, customer_id) if customer_id else None
    snapshots.store_buyer(invoice, invoice.customer)
    snapshots.store_seller(invoice, company)
    calculate_amounts(session, invoice, order)
    copy_product_markers(session, invoice.lines)
    snapshots.resolve_dates(invoice, company, order)
    snapshots.store_exemption_basis(invoice, company.vat_exemption_basis)
    snapshots.store_split_payment(invoice, gross=invoice.total_gross, lines=invoice.lines)


def apply_request(invoice: Invoice, request: InvoiceCreate | InvoiceUpdate) -> None:
    is_advance = invoice.type is InvoiceType.ADVANCE
    for field_name in request.model_fields_set & REQUEST_COLUMNS.keys():
        setattr(invoice, REQUEST_COLUMNS[field_name], getattr(request, field_name))

    if request.price_mode and request.price_mode is not invoice.price_mode:
        if invoice.lines and request.lines is None:
            raise InvalidFieldsError({"lines": "required"})
        invoice.price_mode = request.price_mode
    if request.lines is not None:
        if is_advance or invoice.receipt_id:
            raise InvalidFieldsError({"lines": "not_allowed"})
        invoice.lines = build_request_lines(request.lines, invoice.price_mode)
    if request.advance_gross is not None:
        if not is_advance:
            raise InvalidFieldsError({"advanceGross": "not_allowed"})
        invoice.total_gross = request.advance_gross


def check_create_request(request: InvoiceCreate) -> None:
    if request.type is InvoiceType.CORRECTION:
        raise InvalidFieldsError({"type": "not_allowed"})
    if request.type is InvoiceType.ADVANCE:
        values = {"orderId": request.order_id, "advanceGross": request.advance_gross}
        if field_codes := {path: "required" for path, value in values.items() if value is None}:
            raise InvalidFieldsError(field_codes)


def apply_order_defaults(invoice: Invoice, order: Order) -> None:
    """Take from `order` what the request left out."""
    invoice.customer_id = invoice.customer_id or order.customer_id
    if invoice.type is InvoiceType.ADVANCE:
        return
    invoice.lines = invoice.lines or build_order_lines(order)
    if not invoice.lines:
        raise ConflictError("nothing_to_invoice", f"Order {order.id} has no uninvoiced lines.")


def create_invoice(session: Session, *, request: InvoiceCreate) -> Invoice:
    if invoice := find_created_record(session, Invoice, request):
        return invoice
    check_create_request(request)

    order = lock_order(session, request.order_id)
    invoice = Invoice(
        id=request.id,
        type=request.type,
        base_type=request.type,
        order_id=request.order_id,
        payment_method=request.payment_method,
        price_mode=order.price_mode if order else PriceMode.NET,
        lines=[],
    )
    apply_request(invoice, request)
    if order:
        apply_order_defaults(invoice, order)
    refresh_draft(session, invoice, company=get_company(session), order=order)
    return add_record(session, invoice)


def update_invoice(session: Session, *, invoice_id: UUID, request: InvoiceUpdate) -> Invoice:
    invoice = lock_draft(session, invoice_id)
    if invoice.type is InvoiceType.CORRECTION:
        raise ConflictError(
            "wrong_invoice_type", f"Invoice {invoice_id} is a correction; use replace_correction."
        )
    order = lock_order(session, invoice.order_id)
    # An unknown customerId must reach its validation, not the foreign key.
    with session.no_autoflush:
        apply_request(invoice, request)
        refresh_draft(session, invoice, company=get_company(session), order=order)
    session.flush()
    return invoice


def delete_invoice(session: Session, *, invoice_id: UUID) -> None:
    session.delete(lock_draft(session, invoice_id))
