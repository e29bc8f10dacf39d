"""The Polish text of a payment reminder."""

from collections.abc import Sequence
from decimal import Decimal

from serwo.companies.models import Company
from serwo.core.money import ZERO
from serwo.customers.models import Customer
from serwo.messages.models import MessageChannel
from serwo.messages.placeholders import build_common_values, render_template
from serwo.messages.schemas import MessageText
from serwo.messages.sms_encoding import is_sms_too_long
from serwo.printing.formatting import format_bank_account, format_date, format_money
from serwo.reminders.eligibility import UnpaidInvoice

MAX_SMS_INVOICE_COUNT = 10


def sum_balances(invoices: Sequence[UnpaidInvoice]) -> Decimal:
    return sum((invoice.balance for invoice in invoices), ZERO)


def format_invoice_line(invoice: UnpaidInvoice) -> str:
    due_date = format_date(invoice.balance_due_date)
    line = f"{invoice.number}: {format_money(invoice.balance)}, termin {due_date}"
    return f"{line}, nr KSeF {invoice.ksef_number}" if invoice.ksef_number else line


def format_invoice_list(invoices: Sequence[UnpaidInvoice], listed_count: int) -> str:
    """Write a line for each of the first `listed_count` invoices, and one that sums the rest."""
    lines = [format_invoice_line(invoice) for invoice in invoices[:listed_count]]
    if remaining_invoices := invoices[listed_count:]:
        remaining_total = format_money(sum_balances(remaining_invoices))
        lines.append(f"Pozostałe dokumenty ({len(remaining_invoices)}): {remaining_total}")
    return "\n".join(lines)


def render_reminder(
    template: MessageText,
    *,
    company: Company,
    customer: Customer,
    invoices: Sequence[UnpaidInvoice],
    channel: MessageChannel,
) -> MessageText:
    """An e-mail lists all `invoices`. An SMS lists as many as fit, and at least one."""
    values = {
        **build_common_values(company, customer),
        "overdueTotal": format_money(sum_balances(invoices)),
        "bankAccount": company.bank_account and format_bank_account(company.bank_account),
    }

    def render_text(listed_count: int) -> MessageText:
        invoice_list = format_invoice_list(invoices, listed_count)
        return render_template(template, {**values, "invoiceList": invoice_list})

    if channel is MessageChannel.EMAIL:
        return render_text(len(invoices))
    listed_count = min(len(invoices), MAX_SMS_INVOICE_COUNT)
    while listed_count > 1 and is_sms_too_long(render_text(listed_count).body):
        listed_count -= 1
    return render_text(listed_count)
