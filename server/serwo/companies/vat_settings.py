"""The VAT filing and the cash register that a company has in each month."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.models import Company, CompanyPastVatSetting, VatFiling
from serwo.core.clock import get_today
from serwo.core.errors import InvalidFieldsError
from serwo.core.periods import ONE_DAY
from serwo.core.records import update_record

VAT_SETTING_FIELDS = {"vat_filing", "has_cash_register"}
QUARTER_START_MONTHS = {1, 4, 7, 10}

VatSettings = Company | CompanyPastVatSetting


def fetch_past_settings(session: Session, *, date_from: date) -> Sequence[CompanyPastVatSetting]:
    """Return the replaced settings that applied on or after `date_from`, oldest first."""
    statement = select(CompanyPastVatSetting).where(CompanyPastVatSetting.date_to >= date_from)
    return session.scalars(statement.order_by(CompanyPastVatSetting.date_to)).all()


def fetch_vat_settings(session: Session, company: Company, day: date) -> VatSettings:
    """Return the record whose `vat_filing` and `has_cash_register` apply on `day`."""
    past_settings = fetch_past_settings(session, date_from=day)
    return past_settings[0] if past_settings else company


def check_change_date(date_from: date, vat_filings: set[VatFiling]) -> None:
    """`vat_filings` holds the filing before `date_from` and the one from that day."""
    if date_from.day != 1:
        raise InvalidFieldsError({"vatSettingsFrom": "invalid"})
    if date_from > get_today():
        raise InvalidFieldsError({"vatSettingsFrom": "future_date"})
    # A quarter's declaration covers all its months, so a switch within it would repeat or omit one.
    is_quarterly_switch = len(vat_filings) > 1 and VatFiling.QUARTERLY in vat_filings
    if is_quarterly_switch and date_from.month not in QUARTER_START_MONTHS:
        raise InvalidFieldsError({"vatSettingsFrom": "not_quarter_start"})


def start_vat_settings(
    session: Session, company: Company, values: Mapping[str, Any], *, date_from: date
) -> None:
    """Apply `values`, some of the `VAT_SETTING_FIELDS`, from `date_from` only."""
    date_to = date_from - ONE_DAY
    previous = fetch_vat_settings(session, company, date_to)
    vat_filings = {previous.vat_filing, values.get("vat_filing", previous.vat_filing)}
    check_change_date(date_from, vat_filings)
    if isinstance(previous, Company) or previous.date_to != date_to:
        previous_values = {name: getattr(previous, name) for name in VAT_SETTING_FIELDS}
        session.add(CompanyPastVatSetting(date_to=date_to, **previous_values))
    for record in [*fetch_past_settings(session, date_from=date_from), company]:
        update_record(record, values)


def correct_vat_settings(session: Session, company: Company, values: Mapping[str, Any]) -> None:
    """Apply those `values` that differ from the company's to every month."""
    changes = {name: value for name, value in values.items() if value != getattr(company, name)}
    for record in [*fetch_past_settings(session, date_from=date.min), company]:
        update_record(record, changes)
