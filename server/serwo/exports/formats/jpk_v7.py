"""JPK_V7M(3) or JPK_V7K(3), by the company's VAT filing: one month's records and declaration."""

from datetime import date, timedelta
from decimal import Decimal
from typing import BinaryIO

from sqlalchemy import select

from serwo.companies.models import Company, LegalForm, VatFiling
from serwo.core.clock import get_now
from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_money
from serwo.core.periods import Period, get_month
from serwo.exports.checks import require_dates_within, require_no_drafts, require_period_within
from serwo.exports.company_checks import require_company_fields
from serwo.exports.context import ExportContext, ExportSummary, match_period
from serwo.exports.formats.jpk_v7_declaration import (
    build_declaration,
    calculate_declaration_fields,
    get_declaration_period,
)
from serwo.exports.formats.jpk_v7_records import (
    count_missing_ksef_numbers,
    write_purchases,
    write_sales,
)
from serwo.exports.models import ExportJob
from serwo.exports.writers import open_xml_document
from serwo.invoices.ksef.tax_xml import Elements, WithAttributes, get_system_name
from serwo.payments.models import Payable

# The form's name and its namespace.
FORMS = {
    VatFiling.MONTHLY: ("JPK_V7M", "http://crd.gov.pl/wzor/2025/12/19/14090/"),
    VatFiling.QUARTERLY: ("JPK_V7K", "http://crd.gov.pl/wzor/2025/12/19/14089/"),
}
TYPES_NAMESPACE = "http://crd.gov.pl/xml/schematy/dziedzinowe/mf/2022/09/13/eD/DefinicjeTypy/"
PERIOD_LIMITS = Period(date(2026, 2, 1), date(2050, 12, 31))
PURCHASE_DATE_LIMITS = Period(date(2006, 1, 1), PERIOD_LIMITS.date_to)
COMPANY_FIELDS = ("nip", "tax_office_code", "email")
SOLE_TRADER_FIELDS = (*COMPANY_FIELDS, "owner_first_name", "owner_last_name", "owner_birth_date")


def require_calendar_month(period: Period) -> None:
    if period != get_month(period.date_from):
        raise ConflictError(
            "period_not_calendar_month", "JPK_V7 covers exactly one calendar month."
        )


def require_carried_forward_vat(context: ExportContext, declaration_period: Period) -> None:
    """Ask for P_39 after an export that had a surplus. Only the user knows what was filed."""
    if context.options.carried_forward_vat is not None:
        return
    previous_period_end = declaration_period.date_from - timedelta(days=1)
    previous_surplus = context.session.scalar(
        select(ExportJob.vat_surplus)
        .where(
            ExportJob.period_to == previous_period_end,
            ExportJob.vat_surplus.is_not(None),
        )
        .order_by(ExportJob.created_at.desc())
        .limit(1)
    )
    if previous_surplus:
        raise ConflictError(
            "carried_forward_vat_required",
            f"The previous export has a surplus of {previous_surplus}. Send carriedForwardVat.",
            {"previousSurplus": serialize_money(previous_surplus)},
        )


def check_export(context: ExportContext) -> None:
    session, company = context.session, context.company
    if context.vat_settings.vat_filing is VatFiling.EXEMPT:
        raise ConflictError("company_vat_exempt", "A company exempt from VAT files no JPK_V7.")
    require_calendar_month(context.period)
    require_period_within(context.period, PERIOD_LIMITS)
    if declaration_period := get_declaration_period(context):
        require_no_drafts(session, declaration_period)
        require_carried_forward_vat(context, declaration_period)
    is_sole_trader = company.legal_form is LegalForm.SOLE_TRADER
    require_company_fields(company, SOLE_TRADER_FIELDS if is_sole_trader else COMPANY_FIELDS)
    is_deducted = match_period(Payable.deduction_date, context.period)
    for date_column in (Payable.issue_date, Payable.received_date):
        purchases = select(Payable.id, Payable.doc_number, date_column).where(is_deducted)
        require_dates_within(session, purchases, PURCHASE_DATE_LIMITS, entity="payable")


def build_header(context: ExportContext, form_name: str) -> Elements:
    attributes = {"kodSystemowy": f"{form_name} (3)", "wersjaSchemy": "1-0E"}
    return {
        "KodFormularza": WithAttributes("JPK_VAT", attributes),
        "WariantFormularza": 3,
        "DataWytworzeniaJPK": get_now(),
        "NazwaSystemu": get_system_name(is_test=context.company.is_demo),
        "CelZlozenia": WithAttributes(2 if context.options.is_replacement else 1, {"poz": "P_7"}),
        "KodUrzedu": context.company.tax_office_code,
        "Rok": context.period.date_to.year,
        "Miesiac": context.period.date_to.month,
    }


def build_taxpayer(company: Company) -> Elements:
    if company.legal_form is LegalForm.SOLE_TRADER:
        person = {
            "etd:NIP": company.nip,
            "etd:ImiePierwsze": company.owner_first_name,
            "etd:Nazwisko": company.owner_last_name,
            "etd:DataUrodzenia": company.owner_birth_date,
            "Email": company.email,
        }
        return {"OsobaFizyczna": person}
    entity = {"NIP": company.nip, "PelnaNazwa": company.name, "Email": company.email}
    return {"OsobaNiefizyczna": entity}


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    company = context.company
    form_name, form_namespace = FORMS[context.vat_settings.vat_filing]
    namespaces = {"xmlns": form_namespace, "xmlns:etd": TYPES_NAMESPACE}
    taxpayer = WithAttributes(build_taxpayer(company), {"rola": "Podatnik"})
    vat_surplus = None
    with open_xml_document(output_file, "JPK", namespaces, is_test=company.is_demo) as writer:
        writer.write_elements({"Naglowek": build_header(context, form_name), "Podmiot1": taxpayer})
        if declaration_period := get_declaration_period(context):
            fields = calculate_declaration_fields(context, declaration_period)
            writer.write_elements({"Deklaracja": build_declaration(context, fields)})
            vat_surplus = Decimal(fields["P_62"])
        with writer.open_element("Ewidencja"):
            sales_count = write_sales(context, writer)
            purchase_count = write_purchases(context, writer)
    return ExportSummary(
        form_name,
        document_count=sales_count + purchase_count,
        missing_ksef_number_count=count_missing_ksef_numbers(context),
        vat_surplus=vat_surplus,
    )
