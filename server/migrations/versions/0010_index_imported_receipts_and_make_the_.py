"""Index imported receipts and make the float optional"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_receipts_imported",
        "receipts",
        ["branch_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("is_imported"),
    )
    op.alter_column("shifts", "opening_float", existing_type=sa.NUMERIC(), nullable=True)


def downgrade() -> None:
    op.execute("UPDATE shifts SET opening_float = 0 WHERE opening_float IS NULL")
    op.alter_column("shifts", "opening_float", existing_type=sa.NUMERIC(), nullable=False)
    op.drop_index(
        "ix_receipts_imported", table_name="receipts", postgresql_where=sa.text("is_imported")
    )
