"""The parts that JPK_FA and JPK_MAG share: the header and the company's structured address."""

from serwo.companies.models import Company
from serwo.core.clock import get_now
from serwo.core.periods import Period
from serwo.invoices.ksef.tax_xml import Elements, WithAttributes

ADDRESS_FIELDS = {
    "etd:Wojewodztwo": "voivodeship",
    "etd:Powiat": "county",
    "etd:Gmina": "commune",
    "etd:Ulica": "street",
    "etd:NrDomu": "building_number",
    "etd:NrLokalu": "unit_number",
    "etd:Miejscowosc": "city",
    "etd:KodPocztowy": "postal_code",
}
COMPANY_FIELDS = ("nip", "tax_office_code", *ADDRESS_FIELDS.values())


def build_header(form_code: str, *, variant: int, period: Period) -> Elements:
    attributes = {"kodSystemowy": f"{form_code} ({variant})", "wersjaSchemy": "1-0"}
    return {
        "KodFormularza": WithAttributes(form_code, attributes),
        "WariantFormularza": variant,
        "CelZlozenia": 1,
        "DataWytworzeniaJPK": get_now(),
        "DataOd": period.date_from,
        "DataDo": period.date_to,
    }


def build_company_address(company: Company) -> Elements:
    address = {name: getattr(company, field_name) for name, field_name in ADDRESS_FIELDS.items()}
    return {"etd:KodKraju": "PL", **address}
