"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "account_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_code", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation", "password_reset", name="codepurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("send_count", sa.Integer(), nullable=False),
        sa.Column("next_send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_codes")),
        sa.UniqueConstraint(
            "workspace_code",
            "email",
            "purpose",
            name=op.f("uq_account_codes_workspace_code_email_purpose"),
        ),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_code", sa.Text(), nullable=False),
        sa.Column("is_demo", sa.Boolean(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("nip", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("building_number", sa.Text(), nullable=True),
        sa.Column("unit_number", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("commune", sa.Text(), nullable=True),
        sa.Column("county", sa.Text(), nullable=True),
        sa.Column("voivodeship", sa.Text(), nullable=True),
        sa.Column(
            "legal_form",
            sa.Enum("company", "sole_trader", name="legalform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_first_name", sa.Text(), nullable=True),
        sa.Column("owner_last_name", sa.Text(), nullable=True),
        sa.Column("owner_birth_date", sa.Date(), nullable=True),
        sa.Column("tax_office_code", sa.Text(), nullable=True),
        sa.Column("bank_account", sa.Text(), nullable=True),
        sa.Column(
            "vat_filing",
            sa.Enum(
                "monthly", "quarterly", "exempt", name="vatfiling", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("vat_exemption_basis", sa.Text(), nullable=True),
        sa.Column(
            "default_vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "default_price_mode",
            sa.Enum("net", "gross", name="pricemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_term_days", sa.Integer(), nullable=False),
        sa.Column("has_cash_register", sa.Boolean(), nullable=False),
        sa.Column("service_terms", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("workspace_code", name=op.f("uq_companies_workspace_code")),
    )
    op.create_table(
        "record_changes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(collation="C"), nullable=False),
        sa.Column("transaction_id", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "record_id", "table_name", name=op.f("pk_record_changes")
        ),
    )
    op.create_index(
        "ix_record_changes_feed",
        "record_changes",
        ["company_id", "transaction_id", "table_name", "record_id"],
        unique=False,
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("last_characters", sa.Text(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_api_keys_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_api_keys_company_id_id")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_api_keys_secret_hash")),
    )
    op.create_table(
        "applied_mutations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_applied_mutations_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applied_mutations")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_applied_mutations_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "mutation_id", name=op.f("uq_applied_mutations_company_id_mutation_id")
        ),
    )
    op.create_table(
        "checklist_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_kind", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_checklist_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_templates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_checklist_templates_company_id_id")),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("nip", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(name, '') || ' ' || coalesce(nip, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '') || ' ' || coalesce(city, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_customers_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_customers_company_id_id")),
    )
    op.create_index(
        op.f("ix_customers_company_id_name_id"),
        "customers",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_customers_search_text",
        "customers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "external_ids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_external_ids_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_external_ids")),
        sa.UniqueConstraint(
            "company_id",
            "entity",
            "external_id",
            name=op.f("uq_external_ids_company_id_entity_external_id"),
        ),
        sa.UniqueConstraint(
            "company_id",
            "entity",
            "record_id",
            name=op.f("uq_external_ids_company_id_entity_record_id"),
        ),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_external_ids_company_id_id")),
    )
    op.create_table(
        "message_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "key",
            sa.Enum(
                "received",
                "on_my_way",
                "waiting_parts",
                "ready_for_pickup",
                "estimate",
                "status_link",
                "service_due",
                "payment_reminder",
                name="messagetemplatekey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_message_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_templates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_message_templates_company_id_id")),
        sa.UniqueConstraint("company_id", "key", name=op.f("uq_message_templates_company_id_key")),
    )
    op.create_table(
        "number_counters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "order",
                "invoice",
                "correction",
                "advance",
                "proforma",
                "receipt",
                "PZ",
                "WZ",
                "MM",
                "INW",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_number_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_number_counters")),
        sa.UniqueConstraint(
            "company_id",
            "document_type",
            "year",
            name=op.f("uq_number_counters_company_id_document_type_year"),
        ),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_number_counters_company_id_id")),
    )
    op.create_table(
        "number_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "order",
                "invoice",
                "correction",
                "advance",
                "proforma",
                "receipt",
                "PZ",
                "WZ",
                "MM",
                "INW",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pattern", sa.Text(), nullable=False),
        sa.Column("used_patterns", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_number_series_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_number_series")),
        sa.UniqueConstraint(
            "company_id", "document_type", name=op.f("uq_number_series_company_id_document_type")
        ),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_number_series_company_id_id")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("part", "labour", name="productkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("price_net", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("cost_net", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("min_stock", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("gtu_code", sa.Text(), nullable=True),
        sa.Column("is_split_payment", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(name, '') || ' ' || coalesce(sku, '') || ' ' || coalesce(barcode, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_products_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_products_company_id_id")),
        sa.UniqueConstraint("company_id", "sku", name=op.f("uq_products_company_id_sku")),
    )
    op.create_index(
        op.f("ix_products_company_id_barcode"), "products", ["company_id", "barcode"], unique=False
    )
    op.create_index(
        op.f("ix_products_company_id_name_id"),
        "products",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_products_minimum",
        "products",
        ["company_id", "id"],
        unique=False,
        postgresql_include=["min_stock", "kind"],
        postgresql_where=sa.text("min_stock > 0 AND NOT is_archived"),
    )
    op.create_index(
        "ix_products_search_text",
        "products",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("nip", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(name, '') || ' ' || coalesce(nip, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_suppliers_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_suppliers_company_id_id")),
    )
    op.create_index(
        op.f("ix_suppliers_company_id_name_id"),
        "suppliers",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_suppliers_search_text",
        "suppliers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "office", "technician", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("commission_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_invited", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("company_id", "email", name=op.f("uq_users_company_id_email")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_users_company_id_id")),
    )
    op.create_table(
        "workspace_archives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "ready", "failed", name="archivestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("missing_photo_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_workspace_archives_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspace_archives")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_workspace_archives_company_id_id")),
    )
    op.create_table(
        "checklist_template_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "tick", "number", "text", name="checklistitemtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "template_id"],
            ["checklist_templates.company_id", "checklist_templates.id"],
            name=op.f("fk_checklist_template_items_company_id_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_checklist_template_items_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_template_items")),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_checklist_template_items_company_id_id")
        ),
    )
    op.create_index(
        op.f("ix_checklist_template_items_template_id"),
        "checklist_template_items",
        ["template_id"],
        unique=False,
    )
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=True),
        sa.Column("monthly_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("prices_from", sa.Date(), nullable=True),
        sa.Column("included_visits", sa.Integer(), nullable=True),
        sa.Column(
            "visit_period",
            sa.Enum("month", "year", name="visitperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("archive_date", sa.Date(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(coalesce(title, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_contracts_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_contracts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_contracts_company_id_id")),
    )
    op.create_index(
        op.f("ix_contracts_company_id_customer_id_start_id"),
        "contracts",
        ["company_id", "customer_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contracts_company_id_start_id"),
        "contracts",
        ["company_id", "start", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("make", sa.Text(), nullable=True),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column(
            "name",
            sa.Text(),
            sa.Computed(
                "coalesce(make || ' ' || model, model, kind || ' ' || make, kind)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("counter", sa.Integer(), nullable=True),
        sa.Column("warranty_end", sa.Date(), nullable=True),
        sa.Column("service_interval_months", sa.Integer(), nullable=True),
        sa.Column("next_service_date", sa.Date(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(kind, '') || ' ' || coalesce(make, '') || ' ' || coalesce(model, '') || ' ' || coalesce(serial, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_devices_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_devices_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_devices_company_id_id")),
    )
    op.create_index(
        op.f("ix_devices_company_id_created_at_id"),
        "devices",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_devices_company_id_customer_id_created_at_id"),
        "devices",
        ["company_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_devices_company_id_next_service_date_id"),
        "devices",
        ["company_id", "next_service_date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_devices_search_text",
        "devices",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "general", "invoice", "reminder", name="messagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="messagechannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("has_custom_recipient", sa.Boolean(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_name", sa.Text(), nullable=True),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="messagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_simulated", sa.Boolean(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_code",
            sa.Enum(
                "provider_unavailable",
                "recipient_unavailable",
                "recipient_rejected",
                "message_rejected",
                "authentication_failed",
                "tls_failed",
                "delivery_unconfirmed",
                "channel_not_configured",
                "attachment_missing",
                "internal_error",
                name="messagefailurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(recipient, '') || ' ' || coalesce(subject, '') || ' ' || coalesce(body, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_messages_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_messages_company_id_id")),
    )
    op.create_index(
        op.f("ix_messages_company_id_created_at_id"),
        "messages",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_company_id_customer_id_created_at_id"),
        "messages",
        ["company_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_company_id_invoice_id"),
        "messages",
        ["company_id", "invoice_id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_company_id_order_id"),
        "messages",
        ["company_id", "order_id"],
        unique=False,
        postgresql_where=sa.text("order_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_company_id_queued_at"),
        "messages",
        ["company_id", "queued_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_company_id_status_created_at_id"),
        "messages",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_next_attempt_at"),
        "messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_search_text",
        "messages",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_refresh_tokens_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_refresh_tokens_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_refresh_tokens_company_id_id")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_company_id_user_id"),
        "refresh_tokens",
        ["company_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("is_main", sa.Boolean(), nullable=False),
        sa.Column("is_van", sa.Boolean(), nullable=False),
        sa.Column("technician_id", sa.Uuid(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "technician_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_warehouses_company_id_technician_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_warehouses_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_warehouses_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "technician_id", name=op.f("uq_warehouses_company_id_technician_id")
        ),
    )
    op.create_index(
        op.f("ix_warehouses_company_id"),
        "warehouses",
        ["company_id"],
        unique=True,
        postgresql_where=sa.text("is_main"),
    )
    op.create_table(
        "contract_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("fk_contract_devices_company_id_contract_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "device_id"],
            ["devices.company_id", "devices.id"],
            name=op.f("fk_contract_devices_company_id_device_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_contract_devices_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_devices")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_contract_devices_company_id_id")),
        sa.UniqueConstraint(
            "contract_id", "device_id", name=op.f("uq_contract_devices_contract_id_device_id")
        ),
    )
    op.create_index(
        op.f("ix_contract_devices_device_id"), "contract_devices", ["device_id"], unique=False
    )
    op.create_table(
        "contract_past_fees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("monthly_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("fk_contract_past_fees_company_id_contract_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_contract_past_fees_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_past_fees")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_contract_past_fees_company_id_id")),
        sa.UniqueConstraint(
            "contract_id", "date_to", name=op.f("uq_contract_past_fees_contract_id_date_to")
        ),
    )
    op.create_table(
        "device_counters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "device_id"],
            ["devices.company_id", "devices.id"],
            name=op.f("fk_device_counters_company_id_device_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_device_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_counters")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_device_counters_company_id_id")),
        sa.UniqueConstraint(
            "device_id", "position", name=op.f("uq_device_counters_device_id_position")
        ),
    )
    op.create_table(
        "export_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "format",
            sa.Enum(
                "JPK_FA",
                "JPK_V7",
                "JPK_MAG",
                "ksef_zip",
                "csv_generic",
                "insert_epp",
                "comarch_optima",
                "symfonia",
                name="exportformat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("period_from", sa.Date(), nullable=False),
        sa.Column("period_to", sa.Date(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "ready", "failed", name="exportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("file_size", sa.BigInteger(), nullable=True),
        sa.Column("document_count", sa.Integer(), nullable=True),
        sa.Column("omitted_count", sa.Integer(), nullable=True),
        sa.Column("missing_ksef_number_count", sa.Integer(), nullable=True),
        sa.Column("vat_surplus", sa.Numeric(precision=22, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_export_jobs_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_export_jobs_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_jobs")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_export_jobs_company_id_id")),
    )
    op.create_index(
        op.f("ix_export_jobs_company_id_created_at_id"),
        "export_jobs",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_export_jobs_created_at"),
        "export_jobs",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("technician_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "assigned",
                "in_progress",
                "waiting_parts",
                "done",
                "handed_over",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "location",
            sa.Enum("workshop", "mobile", name="orderlocation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum(
                "low",
                "normal",
                "high",
                "urgent",
                name="orderpriority",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("fault", sa.Text(), nullable=False),
        sa.Column("work_performed", sa.Text(), nullable=True),
        sa.Column("site_address", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "price_mode",
            sa.Enum("net", "gross", name="pricemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("accessories", sa.Text(), nullable=True),
        sa.Column("device_condition", sa.Text(), nullable=True),
        sa.Column("cost_limit_gross", sa.Numeric(precision=22, scale=2), nullable=True),
        sa.Column("is_inspection", sa.Boolean(), nullable=False),
        sa.Column(
            "coverage",
            sa.Enum(
                "paid", "warranty", "contract", name="ordercoverage", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("contract_visit_date", sa.Date(), nullable=True),
        sa.Column(
            "estimate_status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="estimatestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_checklist", sa.Boolean(), nullable=False),
        sa.Column("is_returned_unrepaired", sa.Boolean(), nullable=False),
        sa.Column("advance_gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("labour_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("parts_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("has_uninvoiced_lines", sa.Boolean(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("commission_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(coalesce(number, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("fk_orders_company_id_contract_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_orders_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "device_id"],
            ["devices.company_id", "devices.id"],
            name=op.f("fk_orders_company_id_device_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "technician_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_orders_company_id_technician_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_orders_company_id_id")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_orders_company_id_number")),
    )
    op.create_index(
        op.f("ix_orders_company_id_closed_at"),
        "orders",
        ["company_id", "closed_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_company_id_contract_id"),
        "orders",
        ["company_id", "contract_id"],
        unique=False,
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_company_id_created_at_id"),
        "orders",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_customer_id_created_at_id"),
        "orders",
        ["company_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_device_id_created_at_id"),
        "orders",
        ["company_id", "device_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_due_date"), "orders", ["company_id", "due_date"], unique=False
    )
    op.create_index(
        op.f("ix_orders_company_id_finished_at"),
        "orders",
        ["company_id", "finished_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_company_id_opened_at"), "orders", ["company_id", "opened_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_company_id_scheduled_at"),
        "orders",
        ["company_id", "scheduled_at"],
        unique=False,
        postgresql_where=sa.text("scheduled_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_company_id_status_created_at_id"),
        "orders",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_technician_id_created_at_id"),
        "orders",
        ["company_id", "technician_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_due_date_sort",
        "orders",
        ["company_id", sa.literal_column("COALESCE(due_date, '9999-12-31'::date)"), "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_inspection",
        "orders",
        ["company_id", "status", "device_id"],
        unique=False,
        postgresql_where=sa.text("is_inspection"),
    )
    op.create_index(
        "ix_orders_search_text",
        "orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "ix_orders_unfinished",
        "orders",
        ["company_id", "status"],
        unique=False,
        postgresql_include=["created_at", "scheduled_at", "finished_at", "closed_at", "due_date"],
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        "ix_orders_uninvoiced",
        "orders",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("has_uninvoiced_lines"),
    )
    op.create_table(
        "stock_levels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_stock_levels_qty_not_negative")),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_levels_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_levels_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_levels_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_levels")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_levels_company_id_id")),
        sa.UniqueConstraint(
            "company_id",
            "product_id",
            "warehouse_id",
            name=op.f("uq_stock_levels_company_id_product_id_warehouse_id"),
        ),
    )
    op.create_index(
        op.f("ix_stock_levels_company_id_warehouse_id"),
        "stock_levels",
        ["company_id", "warehouse_id"],
        unique=False,
    )
    op.create_table(
        "contract_counter_prices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("counter_id", sa.Uuid(), nullable=False),
        sa.Column("included_units", sa.Integer(), nullable=False),
        sa.Column("unit_net", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=True),
        sa.Column("date_to", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("fk_contract_counter_prices_company_id_contract_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "counter_id"],
            ["device_counters.company_id", "device_counters.id"],
            name=op.f("fk_contract_counter_prices_company_id_counter_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_contract_counter_prices_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_counter_prices")),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_contract_counter_prices_company_id_id")
        ),
    )
    op.create_index(
        op.f("ix_contract_counter_prices_contract_id_counter_id"),
        "contract_counter_prices",
        ["contract_id", "counter_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contract_counter_prices_counter_id"),
        "contract_counter_prices",
        ["counter_id"],
        unique=False,
    )
    op.create_table(
        "counter_readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("counter_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_counter_replaced", sa.Boolean(), nullable=False),
        sa.Column("initial_value", sa.Integer(), nullable=True),
        sa.Column("author_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "counter_id"],
            ["device_counters.company_id", "device_counters.id"],
            name=op.f("fk_counter_readings_company_id_counter_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_counter_readings_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_counter_readings")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_counter_readings_company_id_id")),
    )
    op.create_index(
        op.f("ix_counter_readings_counter_id_read_at_created_at"),
        "counter_readings",
        ["counter_id", "read_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "invoice",
                "correction",
                "advance",
                "proforma",
                "receipt",
                name="invoicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "base_type",
            sa.Enum(
                "invoice",
                "correction",
                "advance",
                "proforma",
                "receipt",
                name="invoicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "issued",
                "partially_paid",
                "paid",
                name="invoicestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("proforma_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("is_deducted", sa.Boolean(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("sale_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("requested_issue_date", sa.Date(), nullable=True),
        sa.Column("requested_sale_date", sa.Date(), nullable=True),
        sa.Column("requested_due_date", sa.Date(), nullable=True),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "transfer", "card", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "price_mode",
            sa.Enum("net", "gross", name="pricemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("total_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("total_vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("total_gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("balance_due_date", sa.Date(), nullable=False),
        sa.Column("seller_name", sa.Text(), nullable=False),
        sa.Column("seller_nip", sa.Text(), nullable=True),
        sa.Column("seller_address", sa.Text(), nullable=True),
        sa.Column("seller_postal_code", sa.Text(), nullable=True),
        sa.Column("seller_city", sa.Text(), nullable=True),
        sa.Column("bank_account", sa.Text(), nullable=True),
        sa.Column("buyer_name", sa.Text(), nullable=True),
        sa.Column("buyer_nip", sa.Text(), nullable=True),
        sa.Column("buyer_address", sa.Text(), nullable=True),
        sa.Column("buyer_postal_code", sa.Text(), nullable=True),
        sa.Column("buyer_city", sa.Text(), nullable=True),
        sa.Column("vat_exemption_basis", sa.Text(), nullable=True),
        sa.Column("is_split_payment", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("corrects_id", sa.Uuid(), nullable=True),
        sa.Column("correction_index", sa.Integer(), nullable=True),
        sa.Column("correction_reason", sa.Text(), nullable=True),
        sa.Column("is_error_correction", sa.Boolean(), nullable=False),
        sa.Column("gross_before_correction", sa.Numeric(precision=22, scale=2), nullable=True),
        sa.Column("previous_buyer_name", sa.Text(), nullable=True),
        sa.Column("previous_buyer_address", sa.Text(), nullable=True),
        sa.Column("previous_buyer_postal_code", sa.Text(), nullable=True),
        sa.Column("previous_buyer_city", sa.Text(), nullable=True),
        sa.Column("ksef_number", sa.Text(), nullable=True),
        sa.Column("ksef_shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(number, '') || ' ' || coalesce(buyer_name, '') || ' ' || coalesce(buyer_nip, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "corrects_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoices_company_id_corrects_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_invoices_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_invoices_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "proforma_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoices_company_id_proforma_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "receipt_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoices_company_id_receipt_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoices_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoices_company_id_id")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_invoices_company_id_number")),
    )
    op.create_index(
        op.f("ix_invoices_company_id_customer_id_issue_date"),
        "invoices",
        ["company_id", "customer_id", "issue_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_company_id_issue_date_created_at_id"),
        "invoices",
        ["company_id", "issue_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_company_id_sale_date"),
        "invoices",
        ["company_id", "sale_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_company_id_type_issue_date"),
        "invoices",
        ["company_id", "type", "issue_date"],
        unique=False,
    )
    op.create_index(
        "ix_invoices_corrects_id",
        "invoices",
        ["company_id", "corrects_id"],
        unique=False,
        postgresql_where=sa.text("corrects_id IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_draft",
        "invoices",
        ["company_id", "issue_date"],
        unique=False,
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_index(
        "ix_invoices_ksef_number",
        "invoices",
        ["company_id", "ksef_number"],
        unique=True,
        postgresql_where=sa.text("ksef_number IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_open_balance",
        "invoices",
        ["company_id", "customer_id", "balance_due_date"],
        unique=False,
        postgresql_where=sa.text("balance <> 0"),
    )
    op.create_index(
        "ix_invoices_open_due_date",
        "invoices",
        ["company_id", "balance_due_date", "created_at", "id", "balance"],
        unique=False,
        postgresql_where=sa.text("balance <> 0"),
    )
    op.create_index(
        "ix_invoices_order_id",
        "invoices",
        ["company_id", "order_id"],
        unique=False,
        postgresql_where=sa.text("order_id IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_proforma_id",
        "invoices",
        ["company_id", "proforma_id"],
        unique=True,
        postgresql_where=sa.text("proforma_id IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_receipt_id",
        "invoices",
        ["company_id", "receipt_id"],
        unique=True,
        postgresql_where=sa.text("receipt_id IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_search_text",
        "invoices",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(coalesce(text, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "author_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_notes_company_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_notes_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_notes_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_notes_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_notes_company_id_id")),
    )
    op.create_index(
        op.f("ix_notes_company_id_created_at_id"),
        "notes",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_company_id_customer_id_created_at_id"),
        "notes",
        ["company_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_company_id_order_id_created_at_id"),
        "notes",
        ["company_id", "order_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notes_search_text",
        "notes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "order_checklist_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("is_checked", sa.Boolean(), nullable=False),
        sa.Column("number_value", sa.Numeric(precision=16, scale=3), nullable=True),
        sa.Column("text_value", sa.Text(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "tick", "number", "text", name="checklistitemtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_checklist_answers_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_checklist_answers_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_checklist_answers")),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_order_checklist_answers_company_id_id")
        ),
        sa.UniqueConstraint(
            "order_id", "label", name=op.f("uq_order_checklist_answers_order_id_label")
        ),
    )
    op.create_index(
        op.f("ix_order_checklist_answers_order_id"),
        "order_checklist_answers",
        ["order_id"],
        unique=False,
    )
    op.create_table(
        "order_estimates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="estimatestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("total_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("total_vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("total_gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "answer_channel",
            sa.Enum("status_page", "phone", name="answerchannel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("recorded_by_name", sa.Text(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_estimates_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_estimates_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_estimates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_estimates_company_id_id")),
        sa.UniqueConstraint(
            "order_id", "revision", name=op.f("uq_order_estimates_order_id_revision")
        ),
    )
    op.create_index(
        op.f("ix_order_estimates_order_id"), "order_estimates", ["order_id"], unique=False
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("part", "labour", name="productkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("invoiced_qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_net", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column("unit_gross", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_lines_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_order_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_lines_company_id_id")),
    )
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_table(
        "order_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("before", "after", name="photostage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_photos_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_photos_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_photos")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_photos_company_id_id")),
    )
    op.create_index(op.f("ix_order_photos_order_id"), "order_photos", ["order_id"], unique=False)
    op.create_table(
        "order_signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("path", sa.Text(), nullable=True),
        sa.Column("total_gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_outdated", sa.Boolean(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_signatures_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_signatures_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_signatures")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_signatures_company_id_id")),
    )
    op.create_index(
        op.f("ix_order_signatures_order_id"), "order_signatures", ["order_id"], unique=False
    )
    op.create_table(
        "order_status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "assigned",
                "in_progress",
                "waiting_parts",
                "done",
                "handed_over",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_order_status_changes_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_order_status_changes_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_status_changes_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_status_changes")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_status_changes_company_id_id")),
    )
    op.create_index(
        op.f("ix_order_status_changes_order_id"), "order_status_changes", ["order_id"], unique=False
    )
    op.create_table(
        "status_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_status_links_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_status_links_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_links")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_status_links_company_id_id")),
        sa.UniqueConstraint("token", name=op.f("uq_status_links_token")),
    )
    op.create_index(op.f("ix_status_links_order_id"), "status_links", ["order_id"], unique=False)
    op.create_table(
        "stock_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "PZ", "WZ", "MM", "INW", name="stockdocumenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("draft", "posted", name="stockdocumentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("target_warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("reference_number", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(number, '') || ' ' || coalesce(reference_number, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_stock_documents_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_stock_documents_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "supplier_id"],
            ["suppliers.company_id", "suppliers.id"],
            name=op.f("fk_stock_documents_company_id_supplier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "target_warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_documents_company_id_target_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_documents_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_documents_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_documents")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_documents_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "invoice_id", name=op.f("uq_stock_documents_company_id_invoice_id")
        ),
        sa.UniqueConstraint(
            "company_id", "type", "number", name=op.f("uq_stock_documents_company_id_type_number")
        ),
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_created_at_id"),
        "stock_documents",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_customer_id_posted_at_id"),
        "stock_documents",
        ["company_id", "customer_id", "posted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_date"),
        "stock_documents",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_order_id"),
        "stock_documents",
        ["company_id", "order_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_status_created_at_id"),
        "stock_documents",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_supplier_id"),
        "stock_documents",
        ["company_id", "supplier_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_documents_company_id_type_created_at_id"),
        "stock_documents",
        ["company_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_stock_documents_search_text",
        "stock_documents",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "billed_months",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("has_fee", sa.Boolean(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("fk_billed_months_company_id_contract_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_billed_months_company_id_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_billed_months_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billed_months")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_billed_months_company_id_id")),
        sa.UniqueConstraint("invoice_id", name=op.f("uq_billed_months_invoice_id")),
    )
    op.create_index(
        op.f("ix_billed_months_company_id_month_start"),
        "billed_months",
        ["company_id", "month_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_billed_months_contract_id_date_from"),
        "billed_months",
        ["contract_id", "date_from"],
        unique=True,
        postgresql_where=sa.text("has_fee"),
    )
    op.create_table(
        "billed_usages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("counter_id", sa.Uuid(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("opening_date", sa.Date(), nullable=False),
        sa.Column("unit_count", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "counter_id"],
            ["device_counters.company_id", "device_counters.id"],
            name=op.f("fk_billed_usages_company_id_counter_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_billed_usages_company_id_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_billed_usages_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billed_usages")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_billed_usages_company_id_id")),
    )
    op.create_index(
        op.f("ix_billed_usages_counter_id"), "billed_usages", ["counter_id"], unique=False
    )
    op.create_index(
        op.f("ix_billed_usages_invoice_id"), "billed_usages", ["invoice_id"], unique=False
    )
    op.create_table(
        "invoice_advances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("advance_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "advance_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_advances_company_id_advance_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_advances_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoice_advances_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_advances")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoice_advances_company_id_id")),
    )
    op.create_index(
        op.f("ix_invoice_advances_advance_id"), "invoice_advances", ["advance_id"], unique=False
    )
    op.create_index(
        op.f("ix_invoice_advances_invoice_id"), "invoice_advances", ["invoice_id"], unique=False
    )
    op.create_table(
        "invoice_ksef_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("sha256", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_ksef_files_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoice_ksef_files_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_ksef_files")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoice_ksef_files_company_id_id")),
        sa.UniqueConstraint("invoice_id", name=op.f("uq_invoice_ksef_files_invoice_id")),
    )
    op.create_table(
        "invoice_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("order_line_id", sa.Uuid(), nullable=True),
        sa.Column("gtu_code", sa.Text(), nullable=True),
        sa.Column("is_split_payment", sa.Boolean(), nullable=False),
        sa.Column("corrects_line_id", sa.Uuid(), nullable=True),
        sa.Column("before_name", sa.Text(), nullable=True),
        sa.Column("before_unit", sa.Text(), nullable=True),
        sa.Column("before_qty", sa.Numeric(precision=16, scale=3), nullable=True),
        sa.Column("before_unit_price", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column(
            "before_vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("before_net", sa.Numeric(precision=22, scale=2), nullable=True),
        sa.Column("before_vat", sa.Numeric(precision=22, scale=2), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_net", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column("unit_gross", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_lines_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_invoice_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoice_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_lines")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoice_lines_company_id_id")),
    )
    op.create_index(
        op.f("ix_invoice_lines_invoice_id"), "invoice_lines", ["invoice_id"], unique=False
    )
    op.create_table(
        "invoice_rate_totals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_rate_totals_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoice_rate_totals_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_rate_totals")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoice_rate_totals_company_id_id")),
    )
    op.create_index(
        op.f("ix_invoice_rate_totals_invoice_id"),
        "invoice_rate_totals",
        ["invoice_id"],
        unique=False,
    )
    op.create_table(
        "invoice_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_invoice_reminders_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "message_id"],
            ["messages.company_id", "messages.id"],
            name=op.f("fk_invoice_reminders_company_id_message_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoice_reminders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_reminders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_invoice_reminders_company_id_id")),
        sa.UniqueConstraint(
            "message_id", "invoice_id", name=op.f("uq_invoice_reminders_message_id_invoice_id")
        ),
    )
    op.create_index(
        op.f("ix_invoice_reminders_invoice_id"), "invoice_reminders", ["invoice_id"], unique=False
    )
    op.create_table(
        "order_estimate_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("estimate_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_net", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column("unit_gross", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "estimate_id"],
            ["order_estimates.company_id", "order_estimates.id"],
            name=op.f("fk_order_estimate_lines_company_id_estimate_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_estimate_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_estimate_lines")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_order_estimate_lines_company_id_id")),
    )
    op.create_index(
        op.f("ix_order_estimate_lines_estimate_id"),
        "order_estimate_lines",
        ["estimate_id"],
        unique=False,
    )
    op.create_table(
        "payables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("stock_document_id", sa.Uuid(), nullable=True),
        sa.Column("doc_number", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(collation="pl-x-icu"), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("received_date", sa.Date(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("gross", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column(
            "balance",
            sa.Numeric(precision=22, scale=2),
            sa.Computed("gross - paid", persisted=True),
            nullable=False,
        ),
        sa.Column("deduction_date", sa.Date(), nullable=True),
        sa.Column("requested_deduction_date", sa.Date(), nullable=True),
        sa.Column("deduction_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("deductible_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("deductible_vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("is_fixed_asset", sa.Boolean(), nullable=False),
        sa.Column("ksef_number", sa.Text(), nullable=True),
        sa.Column(
            "ksef_marker",
            sa.Enum("OFF", "BFK", "DI", name="ksefmarker", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(coalesce(doc_number, '') || ' ' || coalesce(category, '') || ' ' || coalesce(ksef_number, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "stock_document_id"],
            ["stock_documents.company_id", "stock_documents.id"],
            name=op.f("fk_payables_company_id_stock_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "supplier_id"],
            ["suppliers.company_id", "suppliers.id"],
            name=op.f("fk_payables_company_id_supplier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payables_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payables")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payables_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "ksef_number", name=op.f("uq_payables_company_id_ksef_number")
        ),
        sa.UniqueConstraint(
            "company_id", "stock_document_id", name=op.f("uq_payables_company_id_stock_document_id")
        ),
    )
    op.create_index(
        op.f("ix_payables_company_id_deduction_date"),
        "payables",
        ["company_id", "deduction_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payables_company_id_due_date"),
        "payables",
        ["company_id", "due_date"],
        unique=False,
        postgresql_where=sa.text("balance <> 0"),
    )
    op.create_index(
        op.f("ix_payables_company_id_issue_date_created_at_id"),
        "payables",
        ["company_id", "issue_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payables_company_id_supplier_id_issue_date"),
        "payables",
        ["company_id", "supplier_id", "issue_date"],
        unique=False,
    )
    op.create_index(
        "ix_payables_search_text",
        "payables",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "stock_document_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=14, scale=4), nullable=True),
        sa.Column("book_qty", sa.Numeric(precision=16, scale=3), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "document_id"],
            ["stock_documents.company_id", "stock_documents.id"],
            name=op.f("fk_stock_document_lines_company_id_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_document_lines_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_document_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_document_lines")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_document_lines_company_id_id")),
    )
    op.create_index(
        op.f("ix_stock_document_lines_document_id"),
        "stock_document_lines",
        ["document_id"],
        unique=False,
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "PZ", "WZ", "MM", "INW", name="stockdocumenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("value", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "document_id"],
            ["stock_documents.company_id", "stock_documents.id"],
            name=op.f("fk_stock_movements_company_id_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_stock_movements_company_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_stock_movements_company_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "warehouse_id"],
            ["warehouses.company_id", "warehouses.id"],
            name=op.f("fk_stock_movements_company_id_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_movements_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_stock_movements_company_id_id")),
    )
    op.create_index(
        op.f("ix_stock_movements_company_id_date"),
        "stock_movements",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_company_id_order_id"),
        "stock_movements",
        ["company_id", "order_id"],
        unique=False,
        postgresql_where=sa.text("order_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_movements_company_id_product_id_created_at_id"),
        "stock_movements",
        ["company_id", "product_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_document_id"), "stock_movements", ["document_id"], unique=False
    )
    op.create_table(
        "payable_vat_amounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("payable_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "vat_rate",
            sa.Enum("23", "8", "5", "0", "zw", name="vatrate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("deductible_net", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("deductible_vat", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "payable_id"],
            ["payables.company_id", "payables.id"],
            name=op.f("fk_payable_vat_amounts_company_id_payable_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payable_vat_amounts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payable_vat_amounts")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payable_vat_amounts_company_id_id")),
    )
    op.create_index(
        op.f("ix_payable_vat_amounts_payable_id"),
        "payable_vat_amounts",
        ["payable_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("payable_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "payment", "refund", "reversal", name="paymentkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", "card", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reverses_id", sa.Uuid(), nullable=True),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(invoice_id, payable_id) = 1", name=op.f("ck_payments_one_document")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_payments_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "payable_id"],
            ["payables.company_id", "payables.id"],
            name=op.f("fk_payments_company_id_payable_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reverses_id"],
            ["payments.company_id", "payments.id"],
            name=op.f("fk_payments_company_id_reverses_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_payments_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payments_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "reverses_id", name=op.f("uq_payments_company_id_reverses_id")
        ),
    )
    op.create_index(
        op.f("ix_payments_company_id_date_created_at_id"),
        "payments",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_invoice_id"),
        "payments",
        ["company_id", "invoice_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_payable_id"),
        "payments",
        ["company_id", "payable_id"],
        unique=False,
    )
