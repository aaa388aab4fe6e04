"""Add till and stock rollups"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

FILL_MONTHLY_TILL_SALES = """
    INSERT INTO monthly_till_sales (
        business_id, month, branch_id, till_id, staff_id, service_type, turnover, tax_amount,
        receipt_count, refund_count, refund_amount, discount_amount, complimentary_amount,
        cash_amount, card_amount, other_amount, tip_amount
    )
    SELECT
        business_id, date_trunc('month', business_date::timestamp)::date AS month, branch_id,
        till_id, staff_id, service_type, sum(total_amount), sum(tax_amount),
        count(*) FILTER (WHERE type = 'sale'), count(*) FILTER (WHERE type = 'refund'),
        coalesce(-sum(total_amount) FILTER (WHERE type = 'refund'), 0),
        coalesce(sum(discount_amount) FILTER (WHERE type = 'sale'), 0),
        coalesce(sum(complimentary_amount) FILTER (WHERE type = 'sale'), 0),
        sum(cash_amount), sum(card_amount), sum(other_amount), sum(tip_amount)
    FROM receipts
    WHERE status = 'closed'
    GROUP BY business_id, month, branch_id, till_id, staff_id, service_type
    ORDER BY business_id, month, branch_id, till_id, staff_id, service_type
"""
FILL_STOCK_LEVELS = """
    INSERT INTO stock_levels (product_id, branch_id, business_id, counted_at, count_date, on_hand)
    SELECT
        product_id, branch_id, business_id, at, business_date,
        quantity + (
            SELECT coalesce(sum(quantity), 0)
            FROM stock_movements
            WHERE product_id = counts.product_id AND branch_id = counts.branch_id AND at > counts.at
        ) - (
            SELECT coalesce(sum(quantity), 0)
            FROM receipt_lines
            WHERE product_id = counts.product_id AND branch_id = counts.branch_id AND is_counted
                AND business_date >= counts.business_date
                AND (
                    business_date > counts.business_date
                    OR (SELECT closed_at FROM receipts WHERE id = receipt_id) > counts.at
                )
        )
    FROM (
        SELECT DISTINCT ON (product_id, branch_id) *
        FROM stock_movements
        WHERE type = 'count'
        ORDER BY product_id, branch_id, at DESC, id DESC
    ) AS counts
"""


def upgrade() -> None:
    op.create_table(
        "monthly_till_sales",
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "service_type",
            sa.Enum(
                "counter", "dine_in", "takeaway", name="servicetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_count", sa.Integer(), nullable=False),
        sa.Column("refund_count", sa.Integer(), nullable=False),
        sa.Column("refund_amount", sa.Numeric(), nullable=False),
        sa.Column("discount_amount", sa.Numeric(), nullable=False),
        sa.Column("complimentary_amount", sa.Numeric(), nullable=False),
        sa.Column("cash_amount", sa.Numeric(), nullable=False),
        sa.Column("card_amount", sa.Numeric(), nullable=False),
        sa.Column("other_amount", sa.Numeric(), nullable=False),
        sa.Column("tip_amount", sa.Numeric(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("turnover", sa.Numeric(), nullable=False),
        sa.Column("tax_amount", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_monthly_till_sales")),
        sa.UniqueConstraint(
            "business_id",
            "month",
            "branch_id",
            "till_id",
            "staff_id",
            "service_type",
            name="uq_monthly_till_sales_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "stock_levels",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("count_date", sa.Date(), nullable=False),
        sa.Column("on_hand", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint(
            "product_id", "branch_id", "business_id", name=op.f("pk_stock_levels")
        ),
    )
    op.create_index(op.f("ix_stock_levels_business_id"), "stock_levels", ["business_id"])
    op.execute(FILL_MONTHLY_TILL_SALES)
    op.execute(FILL_STOCK_LEVELS)
    op.execute("ANALYZE monthly_till_sales, stock_levels")
    op.create_index(
        "ix_receipts_with_cash",
        "receipts",
        ["till_id", "closed_at"],
        postgresql_include=["cash_amount", "cash_tip_amount"],
        postgresql_where=sa.text(
            "status = 'closed' AND (cash_amount <> 0 OR cash_tip_amount <> 0)"
        ),
    )
    _recreate_till_index([])
    _recreate_product_index(["business_id", "receipt_id", "quantity", "total_amount"])


def downgrade() -> None:
    op.drop_table("monthly_till_sales")
    op.drop_table("stock_levels")
    op.drop_index("ix_receipts_with_cash")
    _recreate_till_index(["status", "cash_amount", "cash_tip_amount"])
    _recreate_product_index(["business_id", "quantity", "total_amount"])


def _recreate_till_index(included_columns: list[str]) -> None:
    op.drop_index("ix_receipts_by_till")
    op.create_index(
        "ix_receipts_by_till",
        "receipts",
        ["till_id", "closed_at"],
        postgresql_include=included_columns,
    )


def _recreate_product_index(included_columns: list[str]) -> None:
    op.drop_index("ix_receipt_lines_counted_by_product")
    op.create_index(
        "ix_receipt_lines_counted_by_product",
        "receipt_lines",
        ["product_id", "branch_id", "business_date"],
        postgresql_include=included_columns,
        postgresql_where=sa.text("is_counted"),
    )
