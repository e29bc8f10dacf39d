"""Payments, refunds and reversals. An entry's amount never changes and no entry is deleted."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.clock import get_today
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.fields import serialize_money
from serwo.core.joined_search import JoinedSearch
from serwo.core.list_filters import build_list_filter
from serwo.core.money import ZERO
from serwo.core.pagination import Page, fetch_item, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, lock_record, update_record
from serwo.core.search_sources import SearchSource
from serwo.invoices.balances import apply_payment
from serwo.invoices.models import Invoice
from serwo.payments.models import Payable, Payment, PaymentKind
from serwo.payments.schemas import PaymentCreate, PaymentNote, PaymentQuery, PaymentResponse
from serwo.suppliers.models import Supplier

SELECT_PAYMENTS = (
    select(
        *get_item_columns(Payment, PaymentResponse),
        func.coalesce(Invoice.number, Payable.doc_number).label("document_number"),
        func.coalesce(Invoice.buyer_name, Supplier.name).label("party_name"),
    )
    .outerjoin_from(Payment, Invoice, Invoice.id == Payment.invoice_id)
    .outerjoin(Payable, Payable.id == Payment.payable_id)
    .outerjoin(Supplier, Supplier.id == Payable.supplier_id)
)
PAYMENT_SEARCH = JoinedSearch(
    SearchSource(Payment.invoice_id, select(Invoice.id), Invoice.search_text),
    SearchSource(Payment.payable_id, select(Payable.id), Payable.search_text),
    SearchSource(Payment.payable_id, select(Payable.id).join(Supplier), Supplier.search_text),
    splits_words=False,
)
CONDITIONS_BY_FIELD = {
    "invoice_id": Payment.invoice_id == bindparam("invoice_id"),
    "payable_id": Payment.payable_id == bindparam("payable_id"),
    "date_from": Payment.date >= bindparam("date_from"),
    "date_to": Payment.date <= bindparam("date_to"),
}


def list_payments(session: Session, *, query: PaymentQuery) -> Page[PaymentResponse]:
    list_filter = build_list_filter(session, query, CONDITIONS_BY_FIELD, PAYMENT_SEARCH)
    return fetch_page(
        session,
        SELECT_PAYMENTS,
        *list_filter.conditions,
        parameters=list_filter.parameters,
        item_model=PaymentResponse,
        query=query,
        sort_key=(Payment.date, Payment.created_at, Payment.id),
        descending=True,
    )


def get_payment(session: Session, *, payment_id: UUID) -> PaymentResponse:
    return fetch_item(
        session, SELECT_PAYMENTS, PaymentResponse, model=Payment, record_id=payment_id
    )


def post_payment(session: Session, payment: Payment, *, actor: Actor) -> Payment:
    """Lock the document of `payment`, add the amount to its `paid` and store the entry."""
    if payment.invoice_id and not payment.payable_id:
        invoice = apply_payment(session, invoice_id=payment.invoice_id, amount=payment.amount)
        new_balance = invoice.balance
    elif payment.payable_id and not payment.invoice_id:
        payable = lock_record(session, Payable, payment.payable_id)
        payable.paid += payment.amount
        new_balance = payable.gross - payable.paid
    else:
        raise InvalidFieldsError(dict.fromkeys(["invoiceId", "payableId"], "exactly_one_required"))

    if payment.kind is PaymentKind.REFUND and new_balance > 0:
        refundable_amount = serialize_money(max(-payment.amount - new_balance, ZERO))
        raise ConflictError(
            "refund_exceeds_overpayment",
            f"amount {-payment.amount} exceeds the refundable amount {refundable_amount}.",
            {"refundableAmount": refundable_amount},
        )
    payment.user_id, payment.user_name = actor.user_id, actor.name
    return add_record(session, payment)


def create_payment(session: Session, *, actor: Actor, request: PaymentCreate) -> Payment:
    if payment := find_created_record(session, Payment, request):
        return payment
    if request.date and request.date > get_today():
        raise InvalidFieldsError({"date": "future_date"})
    payment = Payment(
        **request.get_fields(exclude={"amount", "date"}),
        amount=-request.amount if request.kind is PaymentKind.REFUND else request.amount,
        date=request.date or get_today(),
    )
    return post_payment(session, payment, actor=actor)


def update_payment(session: Session, *, payment_id: UUID, request: PaymentNote) -> None:
    update_record(lock_record(session, Payment, payment_id), request.get_sent_fields())


def reverse_payment(session: Session, *, actor: Actor, payment_id: UUID, note: str | None) -> None:
    """Add an entry with the opposite amount. A repeated call has no second effect."""
    payment = lock_record(session, Payment, payment_id)
    if payment.is_reversed:
        return
    if payment.kind is PaymentKind.REVERSAL:
        raise ConflictError("payment_is_reversal", f"Payment {payment_id} is itself a reversal.")
    payment.is_reversed = True
    reversal = Payment(
        invoice_id=payment.invoice_id,
        payable_id=payment.payable_id,
        kind=PaymentKind.REVERSAL,
        amount=-payment.amount,
        method=payment.method,
        date=get_today(),
        note=note,
        reverses_id=payment.id,
    )
    post_payment(session, reversal, actor=actor)
