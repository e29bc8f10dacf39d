"""Order the index of unfinished orders by due date."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.drop_index("ix_orders_unfinished", "orders")
    op.create_index(
        "ix_orders_unfinished",
        "orders",
        ["company_id", "status", "due_date"],
        postgresql_where=sa.text("finished_at IS NULL"),
    )
