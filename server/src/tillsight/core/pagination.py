"""The list envelope and keyset cursors."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter

from tillsight.core.errors import InvalidInputError
from tillsight.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500
JSON_ADAPTER = TypeAdapter(object)

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

CursorQuery = Annotated[str | None, Query(max_length=2000)]
LimitQuery = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(JSON_ADAPTER.dump_json(sort_key)).decode()


def decode_cursor(cursor: str, *, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "cursor is not a nextCursor value of this route", code="invalid_cursor"
        ) from error


def split_page(
    rows: Sequence[ItemT], *, limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Split `rows`, fetched with `LIMIT limit + 1`, into the page and the next cursor."""
    page_rows = list(rows[:limit])
    has_next_page = len(rows) > limit
    return page_rows, encode_cursor(get_sort_key(page_rows[-1])) if has_next_page else None
