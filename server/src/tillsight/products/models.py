from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence, UniqueConstraint, null
from sqlalchemy.orm import Mapped, mapped_column, validates

from tillsight.core.models import Base, BusinessId, PrimaryKey
from tillsight.products.barcodes import normalize_barcode

change_number_sequence = Sequence("product_change_numbers", metadata=Base.metadata)


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("business_id", "sku"),
        UniqueConstraint("external_id", "business_id"),
        Index("ix_products_by_barcode", "normalized_barcode", "business_id"),
        Index("ix_products_by_change_number", "business_id", "change_number"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    # The back office's identifier. NULL until the back office has sent the product.
    external_id: Mapped[str | None]
    sku: Mapped[str]
    name: Mapped[str]
    category: Mapped[str | None]
    barcode: Mapped[str | None]
    normalized_barcode: Mapped[str | None]
    # `price` includes tax; `cost` excludes it.
    price: Mapped[Decimal]
    cost: Mapped[Decimal | None]
    tax_rate: Mapped[Decimal | None]
    # The position in the change feed. Every write resets it to NULL; see `change_feed.py`.
    change_number: Mapped[int | None] = mapped_column(BigInteger, onupdate=null())

    @validates("barcode")
    def set_normalized_barcode(self, _: str, barcode: str | None) -> str | None:
        self.normalized_barcode = normalize_barcode(barcode) if barcode else None
        return barcode


class PriceChangeSource(StrEnum):
    APP = "app"
    BACK_OFFICE = "back_office"
    IMPORT = "import"


class PriceChange(Base):
    __tablename__ = "price_changes"
    __table_args__ = (
        Index("ix_price_changes_by_time", "business_id", "changed_at"),
        Index("ix_price_changes_by_product", "product_id", "changed_at"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    old_price: Mapped[Decimal]
    new_price: Mapped[Decimal]
    source: Mapped[PriceChangeSource]
    # NULL unless `source` is the app.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    changed_at: Mapped[datetime]
