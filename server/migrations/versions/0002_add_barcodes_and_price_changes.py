"""Add barcodes and price changes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(sa.Sequence("product_change_numbers")))
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("old_price", sa.Numeric(), nullable=False),
        sa.Column("new_price", sa.Numeric(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "app",
                "back_office",
                "import",
                name="pricechangesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_price_changes_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_price_changes_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_changes_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
    )
    op.create_index(
        "ix_price_changes_by_product", "price_changes", ["product_id", "changed_at"], unique=False
    )
    op.create_index(
        "ix_price_changes_by_time", "price_changes", ["business_id", "changed_at"], unique=False
    )
    op.add_column("products", sa.Column("external_id", sa.Text(), nullable=True))
    op.add_column("products", sa.Column("barcode", sa.Text(), nullable=True))
    op.add_column("products", sa.Column("normalized_barcode", sa.Text(), nullable=True))
    op.add_column("products", sa.Column("change_number", sa.BigInteger(), nullable=True))
    op.create_index(
        "ix_products_by_barcode", "products", ["normalized_barcode", "business_id"], unique=False
    )
    op.create_index(
        "ix_products_by_change_number", "products", ["business_id", "change_number"], unique=False
    )
    op.create_unique_constraint(
        op.f("uq_products_external_id_business_id"), "products", ["external_id", "business_id"]
    )


def downgrade() -> None:
    op.execute(sa.schema.DropSequence(sa.Sequence("product_change_numbers")))
    op.drop_constraint(op.f("uq_products_external_id_business_id"), "products", type_="unique")
    op.drop_index("ix_products_by_change_number", table_name="products")
    op.drop_index("ix_products_by_barcode", table_name="products")
    op.drop_column("products", "change_number")
    op.drop_column("products", "normalized_barcode")
    op.drop_column("products", "barcode")
    op.drop_column("products", "external_id")
    op.drop_index("ix_price_changes_by_time", table_name="price_changes")
    op.drop_index("ix_price_changes_by_product", table_name="price_changes")
    op.drop_table("price_changes")
