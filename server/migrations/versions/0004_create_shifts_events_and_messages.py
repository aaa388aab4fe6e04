"""Create shifts, events and messages"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "staff_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "level",
            sa.Enum(
                "info", "warning", "critical", name="messagelevel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "all", "branch", "user", name="messagetargettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "delivered", "failed", name="messagestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_staff_messages_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_staff_messages_sender_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_messages")),
        sa.UniqueConstraint(
            "business_id",
            "sender_id",
            "idempotency_key",
            name=op.f("uq_staff_messages_business_id_sender_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_staff_messages_business_id_created_at_id"),
        "staff_messages",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_staff_messages_status"), "staff_messages", ["status"], unique=False)
    op.create_table(
        "audit_events",
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "receipt_cancel",
                "line_delete",
                "complimentary",
                "discount",
                name="auditeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_no", sa.Text(), nullable=False),
        sa.Column("receipt_external_id", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_audit_events_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_audit_events_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_audit_events_staff_id")
        ),
        sa.ForeignKeyConstraint(["till_id"], ["tills.id"], name=op.f("fk_audit_events_till_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
        sa.UniqueConstraint(
            "till_id",
            "external_id",
            "business_id",
            name=op.f("uq_audit_events_till_id_external_id_business_id"),
        ),
    )
    op.create_index(
        op.f("ix_audit_events_business_id_at_id"),
        "audit_events",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_staff_id_branch_id"),
        "audit_events",
        ["staff_id", "branch_id"],
        unique=False,
    )
    op.create_table(
        "message_acknowledgements",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["staff_messages.id"],
            name=op.f("fk_message_acknowledgements_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["till_id"], ["tills.id"], name=op.f("fk_message_acknowledgements_till_id")
        ),
        sa.PrimaryKeyConstraint("message_id", "till_id", name=op.f("pk_message_acknowledgements")),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("table_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "seated",
                "cancelled",
                "no_show",
                name="reservationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_reservations_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_reservations_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["table_id"], ["dining_tables.id"], name=op.f("fk_reservations_table_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
        sa.UniqueConstraint(
            "business_id", "external_id", name=op.f("uq_reservations_business_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_reservations_business_id_at_id"),
        "reservations",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opening_float", sa.Numeric(), nullable=False),
        sa.Column("counted_cash", sa.Numeric(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_shifts_branch_id")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_shifts_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_shifts_staff_id")
        ),
        sa.ForeignKeyConstraint(["till_id"], ["tills.id"], name=op.f("fk_shifts_till_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint(
            "till_id",
            "external_id",
            "business_id",
            name=op.f("uq_shifts_till_id_external_id_business_id"),
        ),
    )
    op.create_index(
        op.f("ix_shifts_staff_id_branch_id"), "shifts", ["staff_id", "branch_id"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_till_id_opened_at"), "shifts", ["till_id", "opened_at"], unique=False
    )
    op.create_table(
        "event_reads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["audit_events.id"],
            name=op.f("fk_event_reads_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_reads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "event_id", name=op.f("pk_event_reads")),
    )
    op.add_column(
        "dining_tables",
        sa.Column("is_active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
    )
    op.create_index("ix_receipts_by_staff", "receipts", ["staff_id", "branch_id"], unique=False)
    op.create_index("ix_receipts_by_till", "receipts", ["till_id", "closed_at"], unique=False)
    op.create_index(
        "ix_receipts_open",
        "receipts",
        ["business_id", "branch_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'bill_requested')"),
    )
    op.create_index(
        "ix_receipts_takeaway",
        "receipts",
        ["business_id", "opened_at"],
        unique=False,
        postgresql_where=sa.text("service_type = 'takeaway'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_receipts_takeaway",
        table_name="receipts",
        postgresql_where=sa.text("service_type = 'takeaway'"),
    )
    op.drop_index(
        "ix_receipts_open",
        table_name="receipts",
        postgresql_where=sa.text("status IN ('open', 'bill_requested')"),
    )
    op.drop_index("ix_receipts_by_till", table_name="receipts")
    op.drop_index("ix_receipts_by_staff", table_name="receipts")
    op.drop_column("dining_tables", "is_active")
    op.drop_table("event_reads")
    op.drop_index(op.f("ix_shifts_till_id_opened_at"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_staff_id_branch_id"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(op.f("ix_reservations_business_id_at_id"), table_name="reservations")
    op.drop_table("reservations")
    op.drop_table("message_acknowledgements")
    op.drop_index(op.f("ix_audit_events_staff_id_branch_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_business_id_at_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_staff_messages_status"), table_name="staff_messages")
    op.drop_index(op.f("ix_staff_messages_business_id_created_at_id"), table_name="staff_messages")
    op.drop_table("staff_messages")
