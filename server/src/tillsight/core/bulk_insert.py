from collections.abc import Mapping, Sequence
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy.orm import Session

from tillsight.core.models import Base


def copy_rows(db: Session, *, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` with COPY. All rows have the same keys; model defaults are not applied."""
    if not rows:
        return
    column_names = list(rows[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(map(sql.Identifier, column_names)),
    )
    connection = cast(psycopg.Connection, db.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[name] for name in column_names])
