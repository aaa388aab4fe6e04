"""Add daily and business product rollups"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

FILL_DAILY_SALES = """
    INSERT INTO daily_sales (
        business_id, business_date, branch_id, turnover, tax_amount, receipt_count, refund_count,
        refund_amount, discount_amount, complimentary_amount, cash_amount, card_amount,
        other_amount, tip_amount
    )
    SELECT
        business_id, business_date, branch_id, sum(turnover), sum(tax_amount), sum(receipt_count),
        sum(refund_count), sum(refund_amount), sum(discount_amount), sum(complimentary_amount),
        sum(cash_amount), sum(card_amount), sum(other_amount), sum(tip_amount)
    FROM hourly_sales
    GROUP BY business_id, business_date, branch_id
    ORDER BY business_id, business_date, branch_id
"""
FILL_BUSINESS_PRODUCT_SALES = """
    INSERT INTO business_product_sales (
        business_id, period, start_date, product_id, tax_rate, turnover, tax_amount, line_count,
        quantity, costed_line_count, costed_net_amount, cost_amount
    )
    SELECT
        business_id, period, date_trunc(period, business_date::timestamp)::date AS start_date,
        product_id, tax_rate, sum(total_amount), sum(tax_amount), count(*), sum(quantity),
        count(cost_amount),
        coalesce(sum(total_amount - tax_amount) FILTER (WHERE cost_amount IS NOT NULL), 0),
        coalesce(sum(cost_amount), 0)
    FROM receipt_lines, unnest(ARRAY['day', 'week', 'month']) AS period
    WHERE is_counted
    GROUP BY business_id, period, start_date, product_id, tax_rate
    ORDER BY business_id, period, start_date, product_id, tax_rate
"""


def upgrade() -> None:
    op.create_table(
        "business_product_sales",
        sa.Column(
            "period",
            sa.Enum("day", "week", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(), nullable=True),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("costed_line_count", sa.Integer(), nullable=False),
        sa.Column("costed_net_amount", sa.Numeric(), nullable=False),
        sa.Column("cost_amount", sa.Numeric(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("turnover", sa.Numeric(), nullable=False),
        sa.Column("tax_amount", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_business_product_sales")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "start_date",
            "product_id",
            "tax_rate",
            name="uq_business_product_sales_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "daily_sales",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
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
        sa.PrimaryKeyConstraint("id", "business_id", name=op.f("pk_daily_sales")),
        sa.UniqueConstraint(
            "business_id",
            "business_date",
            "branch_id",
            name=op.f("uq_daily_sales_business_id_business_date_branch_id"),
        ),
    )
    op.execute(FILL_DAILY_SALES)
    op.execute(FILL_BUSINESS_PRODUCT_SALES)
    op.execute("ANALYZE daily_sales, business_product_sales")


def downgrade() -> None:
    op.drop_table("daily_sales")
    op.drop_table("business_product_sales")
