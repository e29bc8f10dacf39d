from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.clock import get_now
from serwo.core.models import Base, TenantModel
from serwo.core.money import PriceMode, VatRate


class LegalForm(StrEnum):
    COMPANY = "company"
    SOLE_TRADER = "sole_trader"


class VatFiling(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    EXEMPT = "exempt"


class Company(Base):
    __tablename__ = "companies"
    event_entity = "company"

    workspace_code: Mapped[str] = mapped_column(unique=True)
    is_demo: Mapped[bool] = mapped_column(default=False)
    last_active_at: Mapped[datetime] = mapped_column(default=get_now)

    name: Mapped[str]
    nip: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    street: Mapped[str | None]
    building_number: Mapped[str | None]
    unit_number: Mapped[str | None]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]
    commune: Mapped[str | None]
    county: Mapped[str | None]
    voivodeship: Mapped[str | None]

    legal_form: Mapped[LegalForm] = mapped_column(default=LegalForm.COMPANY)
    # JPK_V7 identifies a sole trader by these three.
    owner_first_name: Mapped[str | None]
    owner_last_name: Mapped[str | None]
    owner_birth_date: Mapped[date | None]
    tax_office_code: Mapped[str | None]
    bank_account: Mapped[str | None]

    vat_filing: Mapped[VatFiling] = mapped_column(default=VatFiling.MONTHLY)
    vat_exemption_basis: Mapped[str | None]
    default_vat_rate: Mapped[VatRate] = mapped_column(default=VatRate.RATE_23)
    default_price_mode: Mapped[PriceMode] = mapped_column(default=PriceMode.NET)
    payment_term_days: Mapped[int] = mapped_column(default=14)
    has_cash_register: Mapped[bool] = mapped_column(default=False)
    service_terms: Mapped[str | None]

    @property
    def address(self) -> str | None:
        """The street and number. A village with no street names uses its own name."""
        street = self.street or self.city
        if not street or not self.building_number:
            return None
        number = "/".join(filter(None, [self.building_number, self.unit_number]))
        return f"{street} {number}"


class CompanyPastVatSetting(TenantModel):
    """Replaced settings. They apply from the day after the previous row's `date_to`."""

    __tablename__ = "company_past_vat_settings"
    __table_args__ = (UniqueConstraint("company_id", "date_to"),)

    date_to: Mapped[date]
    vat_filing: Mapped[VatFiling]
    has_cash_register: Mapped[bool]
