"""Serializes nested mappings as the XML of FA(3) and the JPK files.

A key is an element name, in schema order. `None` omits the element and a list repeats it.
A `Decimal` is an amount with two decimals: pass a quantity or a unit price as a string.
"""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from xml.sax.saxutils import escape, quoteattr

from serwo.core.errors import ConflictError
from serwo.core.fields import serialize_money
from serwo.core.money import Amounts, VatRate
from serwo.printing.schemas import create_file_stem

XML_MEDIA_TYPE = "application/xml"
SYSTEM_NAME = "Serwo"
TEST_WATERMARK = "PLIK TESTOWY z wersji demo Serwo. Nie wysyłaj go i nie księguj."

# The limits of the schemas' text, amount and whole-złoty types.
MAX_TEXT_LENGTH = 256
AMOUNT_LIMIT = 10**16
INTEGER_LIMIT = 10**14

# XML 1.0 or KSeF refuses these: control characters other than white space, and noncharacters.
FORBIDDEN_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\ufdd0-\ufdef"
    + "".join(rf"\U{plane:04x}fffe\U{plane:04x}ffff" for plane in range(17))
    + "]"
)

Elements = Mapping[str, object]
# For each rate, the names of its net element and, if it has one, its VAT element.
RateElementNames = Mapping[VatRate, tuple[str, ...]]


@dataclass(frozen=True)
class WithAttributes:
    content: object
    attributes: Mapping[str, str]


def normalize_text(text: str) -> str:
    """Return `text` on one line, with U+FFFD in place of each forbidden character."""
    return " ".join(FORBIDDEN_CHARACTERS.sub("\ufffd", text).split())


def require_below_limit(value: Decimal | int, limit: int) -> None:
    if not -limit < value < limit:
        raise ConflictError("amount_too_large", f"Amount {value} exceeds the schema's precision.")


def render_content(content: object) -> str:
    match content:
        case str():
            return escape(normalize_text(content)[:MAX_TEXT_LENGTH])
        case bool():
            return "true" if content else "false"
        case Decimal():
            require_below_limit(content, AMOUNT_LIMIT)
            return serialize_money(content)
        case int():
            require_below_limit(content, INTEGER_LIMIT)
            return str(content)
        case datetime():
            return f"{content.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        case date():
            return content.isoformat()
        case Mapping():
            return "\n" + render_elements(content)
    raise TypeError(f"Cannot serialize {type(content).__name__} as XML.")


def render_start_tag(name: str, attributes: Mapping[str, str]) -> str:
    pairs = "".join(f" {key}={quoteattr(value)}" for key, value in attributes.items())
    return f"<{name}{pairs}>"


def render_element(name: str, value: object) -> str:
    match value:
        case None:
            return ""
        case list():
            return "".join(render_element(name, item) for item in value)
        case WithAttributes(content, attributes):
            return f"{render_start_tag(name, attributes)}{render_content(content)}</{name}>\n"
    return f"<{name}>{render_content(value)}</{name}>\n"


def render_elements(elements: Elements) -> str:
    return "".join([render_element(name, value) for name, value in elements.items()])


def render_document_start(root_name: str, namespaces: Mapping[str, str], *, is_test: bool) -> str:
    """Return the XML declaration, the watermark if `is_test`, and the root's start tag."""
    comment = f"<!-- {TEST_WATERMARK} -->\n" if is_test else ""
    start_tag = render_start_tag(root_name, namespaces)
    return f'<?xml version="1.0" encoding="UTF-8"?>\n{comment}{start_tag}\n'


def build_rate_elements(
    rate_amounts: Mapping[VatRate, Amounts], element_names: RateElementNames
) -> dict[str, Decimal]:
    elements: dict[str, Decimal] = {}
    for vat_rate, names in element_names.items():
        if amounts := rate_amounts.get(vat_rate):
            elements.update(zip(names, (amounts.net, amounts.vat), strict=False))
    return elements


def get_system_name(*, is_test: bool) -> str:
    return TEST_WATERMARK if is_test else SYSTEM_NAME


def build_file_stem(name: str, *, is_test: bool) -> str:
    return create_file_stem(f"TEST {name}" if is_test else name)
