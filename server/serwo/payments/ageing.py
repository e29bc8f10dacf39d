"""Ageing rules as SQL expressions. Invoices and payables share them."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Integer, case, literal, type_coerce

from serwo.core.clock import get_today
from serwo.invoices.models import Invoice
from serwo.payments.models import Payable

DocumentModel = type[Invoice] | type[Payable]


class AgeingBucket(StrEnum):
    NOT_DUE = "not_due"
    DAYS_1_30 = "days_1_30"
    DAYS_31_60 = "days_31_60"
    DAYS_61_90 = "days_61_90"
    OVER_90 = "over_90"
    TO_REFUND = "to_refund"


MAX_DAYS_OVERDUE = {
    AgeingBucket.NOT_DUE: 0,
    AgeingBucket.DAYS_1_30: 30,
    AgeingBucket.DAYS_31_60: 60,
    AgeingBucket.DAYS_61_90: 90,
}
OUTSTANDING_BUCKETS = (*MAX_DAYS_OVERDUE, AgeingBucket.OVER_90)


def match_overdue_document(model: DocumentModel) -> ColumnElement[bool]:
    return (model.balance > 0) & (model.due_date < get_today())


def build_days_overdue(model: DocumentModel) -> ColumnElement[int]:
    day_count = type_coerce(literal(get_today()) - model.due_date, Integer)
    return case((match_overdue_document(model), day_count), else_=0)


def build_bucket(model: DocumentModel) -> ColumnElement[str]:
    today = get_today()
    return case(
        (model.balance < 0, AgeingBucket.TO_REFUND.value),
        *(
            (model.due_date >= today - timedelta(days=max_days), bucket.value)
            for bucket, max_days in MAX_DAYS_OVERDUE.items()
        ),
        else_=AgeingBucket.OVER_90.value,
    )
