"""Remove 0% and exempt amounts from the deductible net of stored payables."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute("""
        UPDATE payable_vat_amounts SET deductible_net = 0
        WHERE vat_rate IN ('0', 'zw') AND deductible_net <> 0
    """)
    op.execute("""
        UPDATE payables SET deductible_net = totals.deductible_net
        FROM (
            SELECT payable_id, sum(deductible_net) AS deductible_net
            FROM payable_vat_amounts GROUP BY payable_id
        ) AS totals
        WHERE payables.id = totals.payable_id AND payables.deductible_net <> totals.deductible_net
    """)
