"""Replaces the `{name}` placeholders of a template. Values are inserted once, as plain text."""

import re
from collections.abc import Mapping

from serwo.companies.models import Company
from serwo.core.mail import collapse_whitespace
from serwo.customers.models import Customer
from serwo.messages.schemas import MessageText
from serwo.printing.formatting import format_phone

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")

PlaceholderValues = Mapping[str, str | None]


def find_placeholders(text: str) -> set[str]:
    return set(PLACEHOLDER_PATTERN.findall(text))


def build_common_values(company: Company, customer: Customer) -> PlaceholderValues:
    return {
        "customerName": customer.name,
        "companyName": company.name,
        # The GSM alphabet has no no-break space.
        "companyPhone": company.phone and format_phone(company.phone, separator=" "),
        "companyAddress": ", ".join(filter(None, [company.address, company.city])),
    }


def replace_placeholders(text: str, values: PlaceholderValues) -> str:
    return PLACEHOLDER_PATTERN.sub(lambda match: values.get(match[1]) or "", text)


def has_only_empty_values(line: str, values: PlaceholderValues) -> bool:
    names = find_placeholders(line)
    return bool(names) and not any(values.get(name) for name in names)


def render_template(template: MessageText, values: PlaceholderValues) -> MessageText:
    """Leave out each body line whose placeholders are all empty, unless no line would remain."""
    lines = template.body.splitlines()
    remaining_lines = [line for line in lines if not has_only_empty_values(line, values)]
    return MessageText(
        subject=collapse_whitespace(replace_placeholders(template.subject, values)),
        body=replace_placeholders("\n".join(remaining_lines or lines), values),
    )
