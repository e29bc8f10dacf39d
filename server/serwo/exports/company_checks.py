"""The company data that the JPK schemas require, and their limits on it."""

from collections.abc import Iterable

from pydantic.alias_generators import to_camel

from serwo.companies.models import Company
from serwo.core.clock import get_today
from serwo.core.errors import ConflictError

OPTIONAL_FIELDS = {"street", "unit_number"}
# Only the limits that are stricter than those of PATCH /company.
MAX_FIELD_LENGTHS = {
    "voivodeship": 36,
    "county": 36,
    "commune": 36,
    "building_number": 9,
    "unit_number": 10,
    "city": 56,
    "owner_first_name": 30,
}

# The 400 codes of the schemas' dictionary, as inclusive ranges. Each row is one voivodeship.
# fmt: off
TAX_OFFICE_CODE_RANGES = (
    (202, 234), (271, 271),
    (402, 423), (471, 471),
    (602, 622), (671, 671),
    (802, 814), (871, 871),
    (1002, 1029), (1071, 1071),
    (1202, 1228), (1271, 1271),
    (1402, 1449), (1471, 1473),
    (1602, 1613), (1671, 1671),
    (1802, 1823), (1871, 1871),
    (2002, 2015), (2071, 2071),
    (2202, 2221), (2271, 2271),
    (2402, 2436), (2471, 2472),
    (2602, 2615), (2671, 2671),
    (2802, 2816), (2871, 2871),
    (3002, 3023), (3025, 3039), (3071, 3072),
    (3202, 3220), (3271, 3271),
)
# fmt: on
TAX_OFFICE_CODES = {
    f"{code:04}" for first, last in TAX_OFFICE_CODE_RANGES for code in range(first, last + 1)
}


def find_field_error(company: Company, field_name: str) -> str | None:
    value = getattr(company, field_name)
    if value is None:
        return None if field_name in OPTIONAL_FIELDS else "required"
    if field_name == "tax_office_code" and value not in TAX_OFFICE_CODES:
        return "unknown_tax_office"
    if field_name == "owner_birth_date" and value > get_today():
        return "too_large"
    if field_name in MAX_FIELD_LENGTHS and len(value) > MAX_FIELD_LENGTHS[field_name]:
        return "too_long"
    return None


def require_company_fields(company: Company, field_names: Iterable[str]) -> None:
    fields = [
        {"path": to_camel(field_name), "code": code}
        for field_name in field_names
        if (code := find_field_error(company, field_name))
    ]
    if fields:
        message = (
            f"Missing or invalid company fields: {', '.join(item['path'] for item in fields)}."
        )
        raise ConflictError("company_data_incomplete", message, {"fields": fields})
