from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillsight.businesses.models import Business, Till
from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey


class IntegrationKey(Base):
    """A till key, or a back-office key when `till_id` is NULL."""

    __tablename__ = "integration_keys"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    till_id: Mapped[UUID | None] = mapped_column(ForeignKey("tills.id"))
    name: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship(lazy="joined")
    till: Mapped[Till | None] = relationship(lazy="joined")
