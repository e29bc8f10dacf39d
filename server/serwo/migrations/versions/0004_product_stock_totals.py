"""Store each product's total stock, and whether it is below the minimum."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "products", sa.Column("total_qty", sa.Numeric(16, 3), nullable=False, server_default="0")
    )
    is_low_stock = sa.Computed(
        "kind = 'part' AND NOT is_archived AND total_qty < min_stock", persisted=True
    )
    op.add_column("products", sa.Column("is_low_stock", sa.Boolean(), is_low_stock, nullable=False))
    op.drop_index("ix_products_minimum", "products")
    op.create_index(
        "ix_products_low_stock",
        "products",
        ["company_id", "name", "id"],
        postgresql_where=sa.text("is_low_stock"),
    )
    op.execute("""
        UPDATE products SET total_qty = totals.qty
        FROM (SELECT product_id, sum(qty) AS qty FROM stock_levels GROUP BY product_id) AS totals
        WHERE products.id = totals.product_id
    """)
