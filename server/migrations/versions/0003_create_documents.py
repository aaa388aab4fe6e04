"""Create documents"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("file_hash", sa.Text(), nullable=True),
        sa.Column("source_document_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "e_invoice",
                "supplier_invoice",
                "order",
                "delivery_note",
                "return",
                "cancellation",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "pending_approval",
                "approved",
                "rejected",
                "closed",
                name="documentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_credit_note", sa.Boolean(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("number_key", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column(
            "counterparty_type",
            sa.Enum("supplier", "customer", name="counterpartytype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("counterparty_key", sa.Text(), nullable=False),
        sa.Column("counterparty_tax_id", sa.Text(), nullable=True),
        sa.Column("counterparty_address", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "buyer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("total", sa.Numeric(), nullable=True),
        sa.Column("signed_net_amount", sa.Numeric(), nullable=True),
        sa.Column("totals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_mismatches", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bank_accounts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("in_field", sa.Boolean(), nullable=False),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_documents_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_documents_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["users.id"],
            name=op.f("fk_documents_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["source_document_id"], ["documents.id"], name=op.f("fk_documents_source_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_documents_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint(
            "business_id", "external_id", name=op.f("uq_documents_business_id_external_id")
        ),
        sa.UniqueConstraint(
            "business_id", "file_hash", name=op.f("uq_documents_business_id_file_hash")
        ),
        sa.UniqueConstraint("source_document_id", name=op.f("uq_documents_source_document_id")),
    )
    op.create_index(
        op.f("ix_documents_business_id_counterparty_key_date"),
        "documents",
        ["business_id", "counterparty_key", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_counterparty_tax_id_id"),
        "documents",
        ["business_id", "counterparty_tax_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_kind_date_id"),
        "documents",
        ["business_id", "kind", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_number_key"),
        "documents",
        ["business_id", "number_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_status_date"),
        "documents",
        ["business_id", "status", "date"],
        unique=False,
    )
    op.create_table(
        "document_lines",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("item_key", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("unit_price", sa.Numeric(), nullable=True),
        sa.Column("tax_rate", sa.Numeric(), nullable=True),
        sa.Column("allowance_amount", sa.Numeric(), nullable=True),
        sa.Column("charge_amount", sa.Numeric(), nullable=True),
        sa.Column("line_total", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_document_lines_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_lines_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "position", name=op.f("pk_document_lines")),
    )
    op.create_index(
        "ix_document_lines_item",
        "document_lines",
        ["business_id", "item_key", "document_date", "document_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_document_lines_item", table_name="document_lines")
    op.drop_table("document_lines")
    op.drop_index(op.f("ix_documents_business_id_status_date"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_number_key"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_kind_date_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_counterparty_tax_id_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_counterparty_key_date"), table_name="documents")
    op.drop_table("documents")
