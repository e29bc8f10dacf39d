"""What a format module receives and returns."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.orm import Session

from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.companies.vat_settings import VatSettings, fetch_vat_settings
from serwo.core.clock import match_date_period
from serwo.core.periods import Period
from serwo.exports.models import ExportJob
from serwo.exports.schemas import ExportOptions

# The number of documents that an export holds in memory.
BATCH_SIZE = 250


@dataclass(frozen=True)
class ExportContext:
    session: Session
    company: Company
    # Those in force on the last day of `period`.
    vat_settings: VatSettings
    job: ExportJob
    period: Period
    options: ExportOptions


@dataclass(frozen=True)
class ExportSummary:
    # The start of the file name.
    title: str
    document_count: int
    # Invoices of the period that the file leaves out.
    omitted_count: int = 0
    # Business invoices that JPK_V7 lists without a KSeF number.
    missing_ksef_number_count: int | None = None
    # P_62 of a JPK_V7 that has a declaration.
    vat_surplus: Decimal | None = None


def create_context(session: Session, job: ExportJob) -> ExportContext:
    period = Period(job.period_from, job.period_to)
    options = ExportOptions.model_validate(job.options)
    company = get_company(session)
    vat_settings = fetch_vat_settings(session, company, period.date_to)
    return ExportContext(session, company, vat_settings, job, period, options)


def match_period(column: SQLColumnExpression[Any], period: Period) -> ColumnElement[bool]:
    return match_date_period(column, period.date_from, period.date_to)
