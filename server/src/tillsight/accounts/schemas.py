from datetime import datetime
from uuid import UUID

from pydantic import Field

from tillsight.auth.schemas import Email, NewPassword, SecretInput
from tillsight.core.pagination import Page
from tillsight.core.schemas import NonNegativeDecimalInput, Schema
from tillsight.events.models import AuditEventType


class NotificationSettings(Schema):
    event_types: list[AuditEventType] = Field(
        max_length=len(AuditEventType), description="The types that raise a device notification."
    )
    daily_summary: bool
    cancellation_alert_amount: NonNegativeDecimalInput | None = Field(
        description="A cancellation above this amount is sent by e-mail. Null disables the alert."
    )


class SessionItem(Schema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_active_at: datetime
    is_current: bool


class SessionPage(Page[SessionItem]):
    pass


class PasswordChangeRequest(Schema):
    current_password: SecretInput
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(PasswordResetRequest):
    code: SecretInput
    new_password: NewPassword


class PasswordConfirmation(Schema):
    password: SecretInput


class DeletionStatus(Schema):
    erase_at: datetime | None = Field(description="Null while no deletion is requested.")
