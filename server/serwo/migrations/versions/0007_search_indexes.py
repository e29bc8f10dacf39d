"""Add a hash index on the id of invoices, and an index of a technician's orders by status."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_invoices_id", "invoices", ["id"], postgresql_using="hash")
    op.create_index(
        "ix_orders_company_id_technician_id_status",
        "orders",
        ["company_id", "technician_id", "status"],
    )
