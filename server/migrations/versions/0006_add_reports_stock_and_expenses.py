"""Add reports, stock and expenses"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def recreate_receipt_indexes(*, by_date_include: list[str], by_till_include: list[str]) -> None:
    for name, columns, include in (
        (
            "ix_receipts_by_date",
            ["business_id", "business_date", "branch_id", "hour"],
            by_date_include,
        ),
        ("ix_receipts_by_till", ["till_id", "closed_at"], by_till_include),
    ):
        op.drop_index(name, table_name="receipts")
        op.create_index(name, "receipts", columns, postgresql_include=include)


def upgrade() -> None:
    recreate_receipt_indexes(
        by_date_include=[
            "status",
            "type",
            "closed_at",
            "total_amount",
            "tip_amount",
            "staff_id",
            "till_id",
            "service_type",
        ],
        by_till_include=["status", "cash_amount", "cash_tip_amount"],
    )
    op.create_table(
        "report_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Text(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("includes_cost_columns", sa.Boolean(), nullable=False),
        sa.Column("parameters", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "completed",
                "failed",
                name="reportrunstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "result", postgresql.JSON(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_report_runs_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_report_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_runs")),
    )
    op.create_index(op.f("ix_report_runs_user_id"), "report_runs", ["user_id"], unique=False)
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_expenses_branch_id")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_expenses_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
        sa.UniqueConstraint(
            "external_id", "business_id", name=op.f("uq_expenses_external_id_business_id")
        ),
    )
    op.create_index(
        op.f("ix_expenses_business_id_date"), "expenses", ["business_id", "date"], unique=False
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "delivery",
                "waste",
                "count",
                "adjustment",
                name="stockmovementtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit_cost", sa.Numeric(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_stock_movements_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_stock_movements_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint(
            "external_id", "business_id", name=op.f("uq_stock_movements_external_id_business_id")
        ),
    )
    op.create_index(
        "ix_stock_movements_by_date",
        "stock_movements",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(
        "ix_stock_movements_by_product",
        "stock_movements",
        ["product_id", "branch_id", "at"],
        unique=False,
    )
    op.create_index(
        "ix_stock_movements_counts",
        "stock_movements",
        ["business_id", "product_id", "branch_id", "at", "id"],
        unique=False,
        postgresql_include=["business_date", "quantity"],
        postgresql_where=sa.text("type = 'count'"),
    )
    op.create_index(
        "ix_receipt_lines_counted_by_product",
        "receipt_lines",
        ["product_id", "branch_id", "business_date"],
        unique=False,
        postgresql_include=["business_id", "quantity", "total_amount"],
        postgresql_where=sa.text("is_counted"),
    )
    op.create_index(
        "ix_receipts_at_tables",
        "receipts",
        ["business_id", "business_date"],
        unique=False,
        postgresql_include=[
            "branch_id",
            "table_id",
            "type",
            "total_amount",
            "guest_count",
            "opened_at",
            "closed_at",
        ],
        postgresql_where=sa.text("table_id IS NOT NULL AND status = 'closed'"),
    )
    op.create_index(
        "ix_receipts_by_customer",
        "receipts",
        ["business_id", "customer_id", "business_date", "closed_at"],
        unique=False,
        postgresql_include=["branch_id", "type", "total_amount"],
        postgresql_where=sa.text("customer_id IS NOT NULL AND status = 'closed'"),
    )
    op.create_index(
        "ix_receipts_refunds",
        "receipts",
        ["business_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("type = 'refund'"),
    )


def downgrade() -> None:
    recreate_receipt_indexes(
        by_date_include=["status", "type", "closed_at", "total_amount"], by_till_include=[]
    )
    op.drop_index(
        "ix_receipts_refunds", table_name="receipts", postgresql_where=sa.text("type = 'refund'")
    )
    op.drop_index(
        "ix_receipts_by_customer",
        table_name="receipts",
        postgresql_include=["branch_id", "type", "total_amount"],
        postgresql_where=sa.text("customer_id IS NOT NULL AND status = 'closed'"),
    )
    op.drop_index(
        "ix_receipts_at_tables",
        table_name="receipts",
        postgresql_include=[
            "branch_id",
            "table_id",
            "type",
            "total_amount",
            "guest_count",
            "opened_at",
            "closed_at",
        ],
        postgresql_where=sa.text("table_id IS NOT NULL AND status = 'closed'"),
    )
    op.drop_index(
        "ix_receipt_lines_counted_by_product",
        table_name="receipt_lines",
        postgresql_include=["business_id", "quantity", "total_amount"],
        postgresql_where=sa.text("is_counted"),
    )
    op.drop_index(
        "ix_stock_movements_counts",
        table_name="stock_movements",
        postgresql_include=["business_date", "quantity"],
        postgresql_where=sa.text("type = 'count'"),
    )
    op.drop_index("ix_stock_movements_by_product", table_name="stock_movements")
    op.drop_index("ix_stock_movements_by_date", table_name="stock_movements")
    op.drop_table("stock_movements")
    op.drop_index(op.f("ix_expenses_business_id_date"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(op.f("ix_report_runs_user_id"), table_name="report_runs")
    op.drop_table("report_runs")
