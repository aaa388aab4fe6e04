"""The search and date filters that list routes share."""

from datetime import date
from typing import Annotated

from fastapi import Query
from pydantic import StringConstraints

from tillsight.core.errors import InvalidInputError
from tillsight.core.schemas import STORABLE_TEXT, DateInput

SearchText = Annotated[str, StringConstraints(max_length=200), STORABLE_TEXT]
SearchQuery = Annotated[SearchText, Query()]
FromDateQuery = Annotated[DateInput | None, Query(alias="from")]
ToDateQuery = Annotated[DateInput | None, Query(alias="to")]


def validate_date_bounds(from_date: date | None, to_date: date | None) -> None:
    if from_date and to_date and from_date > to_date:
        raise InvalidInputError(
            f"from {from_date} is after to {to_date}", code="invalid_date_range"
        )
