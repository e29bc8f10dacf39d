"""The VAT-7 and VAT-7K declaration inside JPK_V7, for domestic trade."""

from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import func, select

from serwo.companies.models import VatFiling
from serwo.core.money import ZERO, VatRate
from serwo.core.periods import Period
from serwo.exports.context import ExportContext, match_period
from serwo.exports.invoice_queries import sum_rate_amounts
from serwo.invoices.ksef.tax_xml import (
    Elements,
    RateElementNames,
    WithAttributes,
    build_rate_elements,
)
from serwo.payments.models import Payable
from serwo.reports.sales import match_period_sales

RATE_ELEMENT_NAMES: RateElementNames = {
    VatRate.EXEMPT: ("P_10",),
    VatRate.RATE_0: ("P_13",),
    VatRate.RATE_5: ("P_15", "P_16"),
    VatRate.RATE_8: ("P_17", "P_18"),
    VatRate.RATE_23: ("P_19", "P_20"),
}


def get_declaration_period(context: ExportContext) -> Period | None:
    """Return the declared month or quarter. A quarter's first two months have no declaration."""
    month = context.period
    if context.vat_settings.vat_filing is VatFiling.MONTHLY:
        return month
    if month.date_to.month % 3:
        return None
    return Period(month.date_from.replace(month=month.date_to.month - 2), month.date_to)


def round_to_zloty(amount: Decimal) -> int:
    return int(amount.to_integral_value(ROUND_HALF_UP))


def sum_fields(fields: dict[str, int], *names: str) -> int:
    return sum(fields.get(name, 0) for name in names)


def calculate_declaration_fields(context: ExportContext, period: Period) -> dict[str, int]:
    """Return the P_ fields in schema order. Each is rounded, and totals add the rounded fields."""
    sales = sum_rate_amounts(context.session, match_period_sales([period]))
    sales_fields = build_rate_elements(sales, RATE_ELEMENT_NAMES)
    fields = {name: round_to_zloty(amount) for name, amount in sales_fields.items()}
    fields["P_37"] = sum_fields(fields, "P_10", "P_13", "P_15", "P_17", "P_19")
    fields["P_38"] = sum_fields(fields, "P_16", "P_18", "P_20")
    fields["P_39"] = round_to_zloty(context.options.carried_forward_vat or ZERO)

    purchases = context.session.execute(
        select(
            Payable.is_fixed_asset,
            func.sum(Payable.deductible_net),
            func.sum(Payable.deductible_vat),
        )
        .where(match_period(Payable.deduction_date, period))
        .group_by(Payable.is_fixed_asset)
        .order_by(Payable.is_fixed_asset.desc())
    )
    for is_fixed_asset, net, vat in purchases:
        net_name, vat_name = ("P_40", "P_41") if is_fixed_asset else ("P_42", "P_43")
        fields[net_name], fields[vat_name] = round_to_zloty(net), round_to_zloty(vat)
    fields["P_48"] = sum_fields(fields, "P_39", "P_41", "P_43")

    fields["P_51"] = max(fields["P_38"] - fields["P_48"], 0)
    fields["P_53"] = max(fields["P_48"] - fields["P_38"], 0)
    # No refund (P_54) is claimed, so the whole surplus is carried forward.
    fields["P_62"] = fields["P_53"]
    return fields


def build_declaration(context: ExportContext, fields: dict[str, int]) -> Elements:
    is_quarterly = context.vat_settings.vat_filing is VatFiling.QUARTERLY
    form_code, variant = ("VAT-7K", 17) if is_quarterly else ("VAT-7", 23)
    attributes = {
        "kodSystemowy": f"{form_code} ({variant})",
        "kodPodatku": "VAT",
        "rodzajZobowiazania": "Z",
        "wersjaSchemy": "1-0E",
    }
    return {
        "Naglowek": {
            "KodFormularzaDekl": WithAttributes(form_code, attributes),
            "WariantFormularzaDekl": variant,
            "Kwartal": context.period.date_to.month // 3 if is_quarterly else None,
        },
        "PozycjeSzczegolowe": fields,
        "Pouczenia": 1,
    }
