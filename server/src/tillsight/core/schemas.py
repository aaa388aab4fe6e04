"""Base class and bounded field types for request and response schemas."""

import re
from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_REPORTED_ERRORS = 5
MAX_DECIMAL_PLACES = 6
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class ErrorResponse(Schema):
    code: str
    detail: str


def validate_storable_text(text: str) -> str:
    """Reject the characters that a PostgreSQL text column cannot store."""
    if UNSTORABLE_CHARACTERS.search(text):
        raise ValueError("text must not contain NUL characters or unpaired surrogates")
    return text


def clamp_exponent(value: Decimal) -> Decimal:
    """Drop surplus zeros, as in 0e-99999. They pass `decimal_places` but overflow NUMERIC."""
    exponent = int(value.as_tuple().exponent)
    if exponent < -MAX_DECIMAL_PLACES:
        return round(value, MAX_DECIMAL_PLACES)
    return round(value, 0) if exponent > 0 else value


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Format each error as `location: message`. The input is omitted: it can be a password."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'value'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )


STORABLE_TEXT = AfterValidator(validate_storable_text)
DECIMAL_SERIALIZER = PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json")
DECIMAL_JSON_SCHEMA = WithJsonSchema({"type": "string", "format": "decimal"})

DecimalString = Annotated[Decimal, DECIMAL_SERIALIZER, DECIMAL_JSON_SCHEMA]
"""A decimal in a response, serialized as a JSON string."""

DecimalInput = Annotated[
    Decimal,
    Field(gt=-(10**12), lt=10**12, decimal_places=MAX_DECIMAL_PLACES),
    AfterValidator(clamp_exponent),
    DECIMAL_SERIALIZER,
    DECIMAL_JSON_SCHEMA,
]
NonNegativeDecimalInput = Annotated[DecimalInput, Field(ge=0), DECIMAL_JSON_SCHEMA]
TaxRateInput = Annotated[DecimalInput, Field(ge=0, le=100), DECIMAL_JSON_SCHEMA]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), STORABLE_TEXT
]
DateInput = Annotated[date, Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())]
TimestampInput = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    # PostgreSQL refuses an offset of 16 hours or more.
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
