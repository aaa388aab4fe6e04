"""Keyset pagination of a query that is ordered by a timestamp."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import RowMapping, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from tillsight.core.pagination import decode_cursor, split_page
from tillsight.core.schemas import TimestampInput
from tillsight.core.sql import AnySelect

SORT_KEY_ADAPTER = TypeAdapter(tuple[TimestampInput, UUID])


def fetch_page_by_time(
    db: Session,
    statement: AnySelect,
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    limit: int,
    descending: bool = True,
) -> tuple[list[RowMapping], str | None]:
    """Return the rows after `cursor` and the next cursor. `statement` selects both columns."""
    columns = (time_column, id_column)
    if cursor:
        sort_key, last_key = tuple_(*columns), decode_cursor(cursor, key_adapter=SORT_KEY_ADAPTER)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    statement = statement.order_by(*(column.desc() if descending else column for column in columns))
    rows = db.execute(statement.limit(limit + 1)).mappings().all()
    return split_page(
        rows, limit=limit, get_sort_key=lambda row: [row[column.key] for column in columns]
    )
