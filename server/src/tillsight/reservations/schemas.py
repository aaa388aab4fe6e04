from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tillsight.businesses.schemas import ExternalReference
from tillsight.core.pagination import Page
from tillsight.core.schemas import Schema, ShortText, TimestampInput
from tillsight.integration.batches import BatchRecords, VersionedRecord
from tillsight.reservations.models import ReservationStatus

SortOrder = Literal["asc", "desc"]


class ReservationInput(VersionedRecord):
    branch_id: UUID
    table: ExternalReference | None = None
    guest_name: ShortText
    party_size: int = Field(ge=1, le=10_000)
    at: TimestampInput
    status: ReservationStatus = ReservationStatus.BOOKED


class ReservationBatch(Schema):
    reservations: BatchRecords[ReservationInput]


class ReservationItem(Schema):
    id: UUID
    branch_id: UUID
    branch_name: str
    table_id: UUID | None
    table_name: str | None
    guest_name: str
    party_size: int
    at: datetime
    business_date: date
    status: ReservationStatus


class ReservationPage(Page[ReservationItem]):
    pass
