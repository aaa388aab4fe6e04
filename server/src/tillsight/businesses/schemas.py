from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import get_currency_precision, is_currency
from pydantic import Field, field_validator

from tillsight.core.pagination import Page
from tillsight.core.schemas import Schema, ShortText

SUPPORTED_CURRENCY_PRECISIONS = (0, 2)


class BusinessInput(Schema):
    name: ShortText
    currency: str
    time_zone: str
    day_start_hour: int = Field(default=0, ge=0, le=23)

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, value: str) -> str:
        currency = value.upper()
        if not is_currency(currency):
            raise ValueError(f"{value!r} is not an ISO 4217 currency code")
        if get_currency_precision(currency) not in SUPPORTED_CURRENCY_PRECISIONS:
            raise ValueError(f"{currency} is unsupported: a currency must have 0 or 2 decimals")
        return currency

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in available_timezones():
            raise ValueError(f"{time_zone!r} is not an IANA time zone, such as Europe/London")
        return time_zone


class NameInput(Schema):
    name: ShortText


class ExternalReference(Schema):
    """A staff member, customer or table. An unknown `externalId` is created on first use."""

    external_id: ShortText
    name: ShortText


class BranchItem(Schema):
    id: UUID
    name: str


class BranchPage(Page[BranchItem]):
    pass
