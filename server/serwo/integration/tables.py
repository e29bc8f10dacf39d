"""The tables and columns that the change feed and the workspace archive hold."""

import base64
import re
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from serwo.core.models import Base

BUSINESS_TABLES = (
    "billed_months",
    "billed_usages",
    "checklist_template_items",
    "checklist_templates",
    "companies",
    "company_past_vat_settings",
    "contract_counter_prices",
    "contract_devices",
    "contract_past_fees",
    "contracts",
    "counter_readings",
    "customers",
    "device_counters",
    "devices",
    "external_ids",
    "invoice_advances",
    "invoice_ksef_files",
    "invoice_lines",
    "invoice_rate_totals",
    "invoice_reminders",
    "invoices",
    "message_templates",
    "messages",
    "notes",
    "number_series",
    "order_checklist_answers",
    "order_estimate_lines",
    "order_estimates",
    "order_lines",
    "order_photos",
    "order_signatures",
    "order_status_changes",
    "orders",
    "payable_vat_amounts",
    "payables",
    "payments",
    "products",
    "stock_document_lines",
    "stock_documents",
    "stock_levels",
    "stock_movements",
    "suppliers",
    "users",
    "warehouses",
)

# Credentials and the server's own state.
EXCLUDED_TABLES = (
    "account_codes",
    "api_keys",
    "applied_mutations",
    "export_jobs",
    "number_counters",
    "record_changes",
    "refresh_tokens",
    "status_links",
    "workspace_archives",
)

# Matched by name, so that a credential in a column added later is left out by default.
EXCLUDED_COLUMN_PATTERN = re.compile(
    r"password|secret|token|hash|^(search_text|first_line_name|company_id)$"
)


def select_business_rows(table_name: str, company_id: UUID) -> Select[*tuple[Any, ...]]:
    table = Base.metadata.tables[table_name]
    columns = [column for column in table.c if not EXCLUDED_COLUMN_PATTERN.search(column.name)]
    company_column = table.c.id if table_name == "companies" else table.c.company_id
    return select(*columns).where(company_column == company_id)


def encode_binary_value(value: object) -> object:
    return base64.b64encode(value).decode() if isinstance(value, bytes) else value
