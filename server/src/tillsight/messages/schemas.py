from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tillsight.businesses.schemas import BranchItem, ExternalReference
from tillsight.core.pagination import Page
from tillsight.core.schemas import STORABLE_TEXT, Schema, ShortText
from tillsight.messages.models import MessageLevel, MessageStatus, MessageTargetType

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500), STORABLE_TEXT
]


class MessageRequest(Schema):
    level: MessageLevel
    target_type: MessageTargetType
    target_id: UUID | None = Field(default=None, description="A branch id or a staff member id.")
    text: MessageText
    idempotency_key: ShortText | None = Field(
        default=None, description="A retry with the same key returns the first message."
    )

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if (self.target_type is MessageTargetType.ALL) != (self.target_id is None):
            raise ValueError("targetId must be null for targetType all, and set otherwise")
        return self


class MessageContent(Schema):
    id: UUID
    level: MessageLevel
    target_type: MessageTargetType
    text: str
    created_at: datetime


class StaffMessageItem(MessageContent):
    target_id: UUID | None
    target_name: str | None = Field(description="Null for targetType all.")
    status: MessageStatus
    delivered_at: datetime | None
    acknowledged_till_count: int
    till_count: int = Field(description="The tills of the target branches that have a key.")


class StaffMessagePage(Page[StaffMessageItem]):
    pass


class TillMessage(MessageContent):
    sender_name: str
    staff: ExternalReference | None = Field(description="The recipient, for targetType user.")


class TillMessagePage(Page[TillMessage]):
    pass


class StaffItem(Schema):
    id: UUID
    name: str
    branches: list[BranchItem]


class StaffPage(Page[StaffItem]):
    pass
