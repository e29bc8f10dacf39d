"""Add the VAT settings that a company had in earlier months."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    vat_filing = sa.Enum(
        "monthly", "quarterly", "exempt", name="vatfiling", native_enum=False, length=32
    )
    op.create_table(
        "company_past_vat_settings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("vat_filing", vat_filing, nullable=False),
        sa.Column("has_cash_register", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("company_id", "id"),
        sa.UniqueConstraint("company_id", "date_to"),
    )
    op.execute("CALL enable_change_tracking('company_past_vat_settings')")
