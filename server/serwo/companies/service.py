from sqlalchemy.orm import Session

from serwo.auth.models import Role
from serwo.companies.models import Company, VatFiling
from serwo.companies.schemas import CompanyResponse, CompanyUpdate
from serwo.companies.vat_settings import (
    VAT_SETTING_FIELDS,
    correct_vat_settings,
    start_vat_settings,
)
from serwo.core.money import VatRate
from serwo.core.records import update_record
from serwo.core.tenancy import get_company_id


def get_company(session: Session) -> Company:
    return session.get_one(Company, get_company_id(session))


def update_company(session: Session, *, request: CompanyUpdate) -> Company:
    company = get_company(session)
    session.refresh(company, with_for_update={"key_share": True})
    values = request.get_sent_fields()
    date_from = values.pop("vat_settings_from", None)
    vat_values = {name: values.pop(name) for name in VAT_SETTING_FIELDS & values.keys()}
    if vat_values and date_from:
        start_vat_settings(session, company, vat_values, date_from=date_from)
    elif vat_values:
        correct_vat_settings(session, company, vat_values)
    update_record(company, values)
    if company.vat_filing is VatFiling.EXEMPT:
        company.default_vat_rate = VatRate.EXEMPT
    return company


def build_company_response(company: Company, *, reader_role: Role) -> CompanyResponse:
    response = CompanyResponse.model_validate(company)
    if reader_role is not Role.OWNER:
        response.owner_birth_date = None
    return response
