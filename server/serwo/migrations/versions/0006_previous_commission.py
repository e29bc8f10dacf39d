"""Store the commission rate that a user had before the month of its last change."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("users", sa.Column("commission_start_date", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("previous_commission_pct", sa.Numeric(5, 2), nullable=True))
