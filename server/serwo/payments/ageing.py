"""Ageing rules as SQL expressions. Invoices and payables share them."""

from datetime import date, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Integer, case, type_coerce
from sqlalchemy.orm import InstrumentedAttribute

from serwo.core.clock import TODAY, get_today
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


def get_due_date_column(model: DocumentModel) -> InstrumentedAttribute[date]:
    return Invoice.balance_due_date if model is Invoice else Payable.due_date


def match_overdue_document(model: DocumentModel) -> ColumnElement[bool]:
    return (model.balance > 0) & (get_due_date_column(model) < TODAY)


def build_days_overdue(model: DocumentModel) -> ColumnElement[int]:
    day_count = type_coerce(TODAY - get_due_date_column(model), Integer)
    return case((match_overdue_document(model), day_count), else_=0)


def build_bucket(model: DocumentModel) -> ColumnElement[str]:
    today = get_today()
    return case(
        (model.balance < 0, AgeingBucket.TO_REFUND.value),
        *(
            (get_due_date_column(model) >= today - timedelta(days=max_days), bucket.value)
            for bucket, max_days in MAX_DAYS_OVERDUE.items()
        ),
        else_=AgeingBucket.OVER_90.value,
    )
