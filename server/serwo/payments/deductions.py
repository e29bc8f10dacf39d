"""Checks a payable's VAT data and derives what is deducted from it."""

from datetime import date
from decimal import Decimal

from serwo.companies.models import VatFiling
from serwo.core.errors import InvalidFieldsError
from serwo.core.money import ZERO, round_money
from serwo.core.periods import get_month, get_month_start
from serwo.invoices.ksef.number import get_acceptance_date, get_seller_nip
from serwo.payments.models import Payable, PayableVatAmount

# A supplier may round VAT on each line: 500 lines move it by up to 2.50 from net x rate.
VAT_TOLERANCE = Decimal("2.50")
# VAT Act, art. 86(11): the periods after that of receipt in which VAT can still be deducted.
LATER_DEDUCTION_MONTH_COUNT = 3
LATER_DEDUCTION_QUARTER_COUNT = 2


def get_receipt_date(payable: Payable) -> date:
    return payable.received_date or payable.issue_date


def fill_received_date(payable: Payable) -> None:
    """VAT Act, art. 106na(3): an invoice is received when KSeF assigns its number."""
    if payable.ksef_number and payable.received_date is None:
        acceptance_date = get_acceptance_date(payable.ksef_number)
        if acceptance_date > payable.issue_date:
            payable.received_date = acceptance_date


def is_vat_consistent(amount: PayableVatAmount) -> bool:
    percent = amount.vat_rate.percent
    tolerance = VAT_TOLERANCE if percent else ZERO
    return abs(amount.vat - amount.net * percent / 100) <= tolerance


def find_amount_errors(payable: Payable) -> dict[str, str]:
    field_codes = {}
    vat_rates = [amount.vat_rate for amount in payable.vat_amounts]
    for index, amount in enumerate(payable.vat_amounts):
        if amount.vat_rate in vat_rates[:index]:
            field_codes[f"vatAmounts.{index}.vatRate"] = "duplicate"
        if not is_vat_consistent(amount):
            field_codes[f"vatAmounts.{index}.vat"] = "vat_mismatch"
    total_gross = sum(amount.net + amount.vat for amount in payable.vat_amounts)
    if payable.vat_amounts and total_gross != payable.gross:
        field_codes["gross"] = "gross_mismatch"
    return field_codes


def find_vat_data_errors(payable: Payable, *, supplier_nip: str | None) -> dict[str, str]:
    """Return an error code for each field path that would make the purchase register wrong."""
    field_codes = find_amount_errors(payable)
    receipt_date = get_receipt_date(payable)
    if receipt_date < payable.issue_date:
        field_codes["receivedDate"] = "before_issue_date"
    if (payable.requested_deduction_date or receipt_date) < receipt_date.replace(day=1):
        field_codes["requestedDeductionDate"] = "before_receipt_month"
    if payable.vat_amounts and not (payable.ksef_number or payable.ksef_marker):
        field_codes["ksefNumber"] = "required"
    if payable.ksef_number and get_seller_nip(payable.ksef_number) != supplier_nip:
        field_codes["ksefNumber"] = "ksef_nip_mismatch" if supplier_nip else "supplier_has_no_nip"
    return field_codes


def get_deduction_deadline(receipt_date: date, vat_filing: VatFiling) -> date:
    month_count = LATER_DEDUCTION_MONTH_COUNT
    if vat_filing is VatFiling.QUARTERLY:
        months_to_quarter_end = 2 - (receipt_date.month - 1) % 3
        month_count = months_to_quarter_end + 3 * LATER_DEDUCTION_QUARTER_COUNT
    return get_month(get_month_start(receipt_date, month_count)).date_to


def check_deduction_deadline(payable: Payable, vat_filing: VatFiling) -> None:
    deadline = get_deduction_deadline(get_receipt_date(payable), vat_filing)
    if payable.requested_deduction_date and payable.requested_deduction_date > deadline:
        raise InvalidFieldsError({"requestedDeductionDate": "after_deduction_deadline"})


def update_deduction(payable: Payable) -> None:
    for amount in payable.vat_amounts:
        deduction_pct = payable.deduction_pct if amount.vat_rate.percent else ZERO
        amount.deductible_net = round_money(amount.net * deduction_pct / 100)
        amount.deductible_vat = round_money(amount.vat * deduction_pct / 100)
    payable.deductible_net = sum((amount.deductible_net for amount in payable.vat_amounts), ZERO)
    payable.deductible_vat = sum((amount.deductible_vat for amount in payable.vat_amounts), ZERO)

    is_deducted = any(amount.deductible_vat for amount in payable.vat_amounts)
    deduction_date = payable.requested_deduction_date or get_receipt_date(payable)
    payable.deduction_date = deduction_date if is_deducted else None
