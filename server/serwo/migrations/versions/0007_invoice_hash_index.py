"""Add a hash index on the id of invoices."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_invoices_id", "invoices", ["id"], postgresql_using="hash")
