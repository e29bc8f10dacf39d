"""The lines of a contract's invoice."""

from collections.abc import Sequence
from decimal import Decimal

from serwo.billing.periods import prorate_by_days
from serwo.billing.schemas import CounterUsage
from serwo.contracts.models import Contract
from serwo.core.money import VatRate, round_money
from serwo.invoices.schemas import InvoiceLineInput
from serwo.printing.formatting import format_date, format_quantity
from serwo.reports.periods import Period

MAX_LINE_NAME_LENGTH = 240
FEE_UNIT = "usł."


def build_line_name(subject: str, details: str) -> str:
    """Shorten `subject` as far as `details` need."""
    suffix = f" ({details})"
    return subject[: MAX_LINE_NAME_LENGTH - len(suffix)] + suffix


def build_usage_line(usage: CounterUsage, vat_rate: VatRate) -> InvoiceLineInput:
    device = ", nr ser. ".join(filter(None, [usage.device_name, usage.device_serial]))
    details = f"zużycie {format_quantity(Decimal(usage.unit_count))}"
    if usage.allowance:
        details += f", w abonamencie {format_quantity(Decimal(usage.allowance))}"
    return InvoiceLineInput(
        name=build_line_name(f"{usage.counter_name} – {device}", details),
        qty=Decimal(usage.excess_count),
        unit_net=usage.unit_net,
        vat_rate=vat_rate,
    )


def build_contract_lines(
    contract: Contract, period: Period, usages: Sequence[CounterUsage], default_vat_rate: VatRate
) -> list[InvoiceLineInput]:
    """Raise `ValidationError` if a quantity or the fee exceeds the bounds of an invoice line."""
    vat_rate = contract.vat_rate or default_vat_rate
    lines = []
    if fee := round_money(prorate_by_days(contract.monthly_net, period)):
        dates = f"{format_date(period.date_from)}–{format_date(period.date_to)}"
        name = build_line_name(contract.title, f"abonament {dates}")
        lines.append(
            InvoiceLineInput(
                name=name, unit=FEE_UNIT, qty=Decimal(1), unit_net=fee, vat_rate=vat_rate
            )
        )
    charged_usages = (usage for usage in usages if usage.excess_count and usage.unit_net)
    return lines + [build_usage_line(usage, vat_rate) for usage in charged_usages]
