"""The request-scoped database session."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from tillsight.core.database import open_transaction


async def acquire_connection_slot(request: Request) -> AsyncIterator[None]:
    """Queue requests in the event loop while the connection pool is exhausted.

    Threads that block on the pool would starve the requests that already hold a connection.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_request_transaction(
    _: Annotated[None, Depends(acquire_connection_slot, scope="function")],
) -> Iterator[Session]:
    with open_transaction() as db:
        yield db


# scope="function" commits before the response is sent, so a failed commit is not a 200.
Database = Annotated[Session, Depends(open_request_transaction, scope="function")]
