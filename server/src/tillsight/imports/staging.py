"""Temporary on-disk storage, which keeps memory independent of the size of an import."""

import pickle
import sqlite3
from collections.abc import Callable, Iterable, Iterator
from itertools import groupby, islice
from operator import itemgetter
from typing import Generic, Self, TypeVar

from tillsight.core.errors import ConfigurationError

ItemT = TypeVar("ItemT")


class StagingStore(Generic[ItemT]):
    """Groups items by key in a private SQLite file that is deleted on exit."""

    def __init__(
        self,
        *,
        serialize: Callable[[ItemT], bytes] = pickle.dumps,
        deserialize: Callable[[bytes], ItemT] = pickle.loads,
    ) -> None:
        self._serialize = serialize
        self._deserialize = deserialize

    def __enter__(self) -> Self:
        self._connection = sqlite3.connect("")
        self._connection.execute("CREATE TABLE items (key NOT NULL, value BLOB NOT NULL)")
        self._connection.execute("CREATE TABLE counters (key PRIMARY KEY, value) WITHOUT ROWID")
        return self

    def __exit__(self, _type: object, error: BaseException | None, _traceback: object) -> None:
        self._connection.close()
        if isinstance(error, sqlite3.OperationalError):
            raise ConfigurationError(f"temporary storage failed; check TMPDIR: {error}") from error

    def add_item(self, key: str | int, item: ItemT) -> None:
        self._connection.execute("INSERT INTO items VALUES (?, ?)", (key, self._serialize(item)))

    def increment_counter(self, key: str) -> int:
        """Return how many times this method has been called with `key`."""
        record = self._connection.execute("SELECT value FROM counters WHERE key = ?", [key])
        count: int = next(record, [0])[0] + 1
        self._connection.execute("REPLACE INTO counters VALUES (?, ?)", (key, count))
        return count

    def iterate_groups(self, *, min_size: int = 1) -> Iterator[Iterator[ItemT]]:
        """Yield the groups of at least `min_size` items by key, each in insertion order."""
        self._connection.execute("CREATE INDEX IF NOT EXISTS items_by_key ON items (key)")
        records = self._connection.execute(
            """
            SELECT key, value FROM items
            WHERE key IN (SELECT key FROM items GROUP BY key HAVING count(*) >= ?)
            ORDER BY key, rowid
            """,
            [min_size],
        )
        for _, group in groupby(records, key=itemgetter(0)):
            yield (self._deserialize(value) for _, value in group)


def split_into_batches(items: Iterable[ItemT], *, size: int) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch
