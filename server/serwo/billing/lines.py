"""The lines of a contract's invoice."""

from collections.abc import Sequence
from decimal import Decimal

from serwo.billing.schemas import CounterUsage, FeeCharge
from serwo.core.money import VatRate
from serwo.invoices.schemas import InvoiceLineInput
from serwo.printing.formatting import format_date, format_quantity

MAX_LINE_NAME_LENGTH = 240
FEE_UNIT = "usł."


def build_line_name(subject: str, details: str) -> str:
    """Shorten `subject` as far as `details` need."""
    suffix = f" ({details})"
    return subject[: MAX_LINE_NAME_LENGTH - len(suffix)] + suffix


def build_usage_line(usage: CounterUsage, vat_rate: VatRate) -> InvoiceLineInput:
    device = ", nr ser. ".join(filter(None, [usage.device_name, usage.device_serial]))
    details = f"stan {format_quantity(Decimal(usage.last_value))}"
    details += f", zużycie {format_quantity(Decimal(usage.unit_count))}"
    if usage.allowance:
        details += f", w abonamencie {format_quantity(Decimal(usage.allowance))}"
    return InvoiceLineInput(
        name=build_line_name(f"{usage.counter_name} – {device}", details),
        qty=Decimal(usage.excess_count),
        unit_net=usage.unit_net,
        vat_rate=vat_rate,
    )


def build_fee_line(title: str, fee: FeeCharge) -> InvoiceLineInput:
    dates = f"{format_date(fee.date_from)}–{format_date(fee.date_to)}"
    return InvoiceLineInput(
        name=build_line_name(title, f"abonament {dates}"),
        unit=FEE_UNIT,
        qty=Decimal(1),
        unit_net=fee.net,
        vat_rate=fee.vat_rate,
    )


def build_contract_lines(
    title: str, fees: Sequence[FeeCharge], usages: Sequence[CounterUsage], vat_rate: VatRate
) -> list[InvoiceLineInput]:
    """Raise `ValidationError` if a quantity or a fee exceeds the bounds of an invoice line."""
    fee_lines = [build_fee_line(title, fee) for fee in fees if fee.net]
    charged_usages = (usage for usage in usages if usage.excess_count and usage.unit_net)
    return fee_lines + [build_usage_line(usage, vat_rate) for usage in charged_usages]
