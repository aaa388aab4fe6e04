from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey


class ImportKind(StrEnum):
    SALES = "sales"
    PRODUCTS = "products"


class ImportStatus(StrEnum):
    INCOMPLETE = "incomplete"
    COMPLETED = "completed"
    REVERTING = "reverting"
    REVERTED = "reverted"


class Import(Base):
    """One run of `import-sales` or `import-products`."""

    __tablename__ = "imports"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus]
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    row_count: Mapped[int]
    created_at: Mapped[CreatedAt]


class ImportReceipt(Base):
    """A receipt that an import contained, whether or not that import created it.

    It has no foreign keys, for the reason given in `sales/models.py`.
    """

    __tablename__ = "import_receipts"
    __table_args__ = (
        PrimaryKeyConstraint("import_id", "receipt_id", "business_id"),
        Index("ix_import_receipts_by_receipt", "receipt_id"),
    )

    business_id: Mapped[UUID]
    import_id: Mapped[UUID]
    receipt_id: Mapped[UUID]
    # True when this import lists the receipt as cancelled.
    is_cancelled: Mapped[bool]
