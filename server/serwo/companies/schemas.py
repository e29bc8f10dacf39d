import re
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from stdnum import iban

from serwo.companies.models import LegalForm, VatFiling
from serwo.core.fields import (
    BlankAsNone,
    Code,
    DateInput,
    Name,
    OptionalCode,
    OptionalEmail,
    OptionalLongText,
    OptionalName,
    OptionalNip,
    OptionalPhone,
    create_field_error,
)
from serwo.core.money import PriceMode, VatRate
from serwo.core.schemas import OMITTED, ApiModel, RequestModel


def normalize_bank_account(value: str) -> str:
    """Return the IBAN of an account number written with or without its PL prefix."""
    number = iban.compact(value)
    if number[:1].isdigit():
        number = f"PL{number}"
    if not iban.is_valid(number):
        raise create_field_error("invalid_bank_account")
    return number


def normalize_postal_code(value: str) -> str:
    match = re.fullmatch(r"([0-9]{2})[ -]?([0-9]{3})", value)
    if match is None:
        raise create_field_error("invalid_postal_code")
    return "-".join(match.groups())


BankAccount = Annotated[Code, AfterValidator(normalize_bank_account)]
PostalCode = Annotated[Code, AfterValidator(normalize_postal_code)]
TaxOfficeCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{4}$")]


class CompanyUpdate(RequestModel):
    name: Name = OMITTED
    nip: OptionalNip = None
    email: OptionalEmail = None
    phone: OptionalPhone = None
    street: OptionalCode = None
    building_number: OptionalCode = None
    unit_number: OptionalCode = None
    postal_code: Annotated[PostalCode | None, BlankAsNone] = None
    city: OptionalCode = None
    commune: OptionalCode = None
    county: OptionalCode = None
    voivodeship: OptionalCode = None
    legal_form: LegalForm = OMITTED
    owner_first_name: OptionalCode = None
    owner_last_name: OptionalCode = None
    owner_birth_date: DateInput | None = None
    tax_office_code: Annotated[TaxOfficeCode | None, BlankAsNone] = None
    bank_account: Annotated[BankAccount | None, BlankAsNone] = None
    vat_filing: VatFiling = OMITTED
    vat_exemption_basis: OptionalName = None
    default_vat_rate: VatRate = OMITTED
    default_price_mode: PriceMode = OMITTED
    payment_term_days: Annotated[int, Field(ge=0, le=365)] = OMITTED
    has_cash_register: bool = OMITTED
    vat_settings_from: DateInput | None = Field(
        default=None,
        description=(
            "The first day of the month from which the sent vatFiling and hasCashRegister apply "
            "in JPK_V7. Without it, a changed value corrects every month."
        ),
    )
    service_terms: OptionalLongText = None


class CompanyResponse(ApiModel):
    id: UUID
    workspace_code: str
    is_demo: bool
    currency: Literal["PLN"] = "PLN"
    created_at: datetime
    name: str
    nip: str | None
    email: str | None
    phone: str | None
    address: str | None
    street: str | None
    building_number: str | None
    unit_number: str | None
    postal_code: str | None
    city: str | None
    commune: str | None
    county: str | None
    voivodeship: str | None
    legal_form: LegalForm
    owner_first_name: str | None
    owner_last_name: str | None
    owner_birth_date: date | None = Field(description="Null unless the owner reads it.")
    tax_office_code: str | None
    bank_account: str | None
    vat_filing: VatFiling
    vat_exemption_basis: str | None
    default_vat_rate: VatRate
    default_price_mode: PriceMode
    payment_term_days: int
    has_cash_register: bool
    service_terms: str | None
