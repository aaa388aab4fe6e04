from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, EmailStr, Field

from tillsight.auth.passwords import validate_new_password
from tillsight.auth.permissions import PermissionCode, Role
from tillsight.core.pagination import Page
from tillsight.core.schemas import STORABLE_TEXT, Schema, ShortText

Email = Annotated[EmailStr, AfterValidator(str.lower)]
SecretInput = Annotated[str, Field(min_length=1, max_length=1000), STORABLE_TEXT]
NewPassword = Annotated[SecretInput, AfterValidator(validate_new_password)]


class UserInput(Schema):
    email: Email
    name: ShortText
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: SecretInput
    device_name: ShortText | None = None


class SelectBusinessRequest(Schema):
    business_id: UUID


class RefreshRequest(Schema):
    refresh_token: SecretInput


class SessionTokens(Schema):
    token: str
    refresh_token: str
    user_id: UUID
    business_id: UUID | None
    expires_at: datetime


class BusinessItem(Schema):
    id: UUID
    name: str
    server_ref: str = Field(description="Host name of the server that stores the business.")
    role: Role
    currency: str
    currency_decimals: int
    time_zone: str
    day_start_hour: int


class UserProfile(Schema):
    id: UUID
    name: str
    email: str


class Account(Schema):
    user: UserProfile
    businesses: list[BusinessItem]


class LoginResponse(Account):
    session: SessionTokens


class OAuthToken(BaseModel):
    """RFC 6749 prescribes snake_case field names."""

    access_token: str
    token_type: Literal["bearer"]


class Permission(Schema):
    code: PermissionCode
    branch_ids: list[UUID]
    all_branches: bool


class PermissionPage(Page[Permission]):
    pass
