from decimal import Decimal

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from tillsight.core.models import Base, BusinessId, PrimaryKey


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("business_id", "sku"),)

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    sku: Mapped[str]
    name: Mapped[str]
    category: Mapped[str | None]
    # `price` includes tax; `cost` excludes it.
    price: Mapped[Decimal]
    cost: Mapped[Decimal | None]
    tax_rate: Mapped[Decimal | None]
