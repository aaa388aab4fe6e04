"""The database sessions of a request."""

from collections.abc import AsyncIterator, Callable, Iterator
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from tillsight.core.database import open_transaction

ResultT = TypeVar("ResultT")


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


async def run_in_transaction(request: Request, function: Callable[[Session], ResultT]) -> ResultT:
    """Call `function` in its own transaction, holding a connection slot only meanwhile."""

    def call_function() -> ResultT:
        with open_transaction() as db:
            return function(db)

    async with request.app.state.connection_semaphore:
        return await run_in_threadpool(call_function)
