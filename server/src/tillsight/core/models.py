"""Declarative base and the column types shared by all models."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column
from uuid_utils.compat import uuid7

from tillsight.core.clock import get_current_time


def generate_id() -> UUID:
    """Return a time-ordered UUID (version 7), which keeps index inserts sequential."""
    return uuid7()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        # NUMERIC without a scale preserves the scale of each value: 13.40 EUR, 1440 JPY.
        Decimal: Numeric(),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=generate_id)]
BusinessId = Annotated[UUID, mapped_column(ForeignKey("businesses.id"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
