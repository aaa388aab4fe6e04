import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillsight.auth.models import User
from tillsight.businesses.models import Branch, StaffMember
from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey
from tillsight.documents.enums import CounterpartyType, DocumentKind, DocumentStatus


class DocumentLine(Base):
    __tablename__ = "document_lines"
    __table_args__ = (
        Index("ix_document_lines_item", "business_id", "item_key", "document_date", "document_id"),
    )

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    business_id: Mapped[BusinessId]
    document_date: Mapped[datetime.date]
    # Equal for lines with comparable prices: same counterparty, currency, SKU or name, and unit.
    item_key: Mapped[UUID]
    product_name: Mapped[str]
    sku: Mapped[str | None]
    qty: Mapped[Decimal | None]
    unit: Mapped[str | None]
    unit_price: Mapped[Decimal | None]
    tax_rate: Mapped[Decimal | None]
    allowance_amount: Mapped[Decimal | None]
    charge_amount: Mapped[Decimal | None]
    line_total: Mapped[Decimal | None]


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("business_id", "external_id"),
        UniqueConstraint("business_id", "file_hash"),
        Index(None, "business_id", "kind", "date", "id"),
        Index(None, "business_id", "status", "date"),
        Index(None, "business_id", "counterparty_key", "date"),
        Index(None, "business_id", "number_key"),
        Index(None, "business_id", "counterparty_tax_id", "id"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    external_id: Mapped[str | None]
    # SHA-256 of the imported file, and the stem of its name in the storage directory.
    file_hash: Mapped[str | None]
    # The e-invoice from which this supplier invoice or return was created.
    source_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), unique=True)
    kind: Mapped[DocumentKind]
    status: Mapped[DocumentStatus]
    is_credit_note: Mapped[bool]
    number: Mapped[str]
    number_key: Mapped[str]
    date: Mapped[datetime.date]
    due_date: Mapped[datetime.date | None]
    counterparty: Mapped[str]
    counterparty_type: Mapped[CounterpartyType] = mapped_column(default=CounterpartyType.SUPPLIER)
    # Equal for all documents of one counterparty; see `resolve_counterparty_key`.
    counterparty_key: Mapped[str]
    counterparty_tax_id: Mapped[str | None]
    counterparty_address: Mapped[list[str]] = mapped_column(ARRAY(Text))
    buyer: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    search_text: Mapped[str]
    currency: Mapped[str | None]
    # The payable amount, with the sign that the document states.
    total: Mapped[Decimal | None]
    # Before tax, and negative for returns and credit notes, so that purchases are a plain sum.
    signed_net_amount: Mapped[Decimal | None]
    totals: Mapped[dict[str, Any]] = mapped_column(JSONB)
    total_mismatches: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    bank_accounts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    note: Mapped[str | None]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    in_field: Mapped[bool] = mapped_column(default=False)
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    decided_at: Mapped[datetime.datetime | None]
    reject_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    branch: Mapped[Branch | None] = relationship()
    staff: Mapped[StaffMember | None] = relationship()
    decided_by: Mapped[User | None] = relationship()
    source_document: Mapped["Document | None"] = relationship(
        remote_side="Document.id", back_populates="derived_document"
    )
    derived_document: Mapped["Document | None"] = relationship(back_populates="source_document")
    lines: Mapped[list[DocumentLine]] = relationship(order_by=DocumentLine.position, viewonly=True)

    @property
    def is_pending(self) -> bool:
        return self.status is DocumentStatus.PENDING_APPROVAL
