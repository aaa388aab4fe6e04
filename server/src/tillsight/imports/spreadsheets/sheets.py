"""The interface that the CSV and XLSX readers share, and their size limits."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

from tillsight.core.errors import PayloadTooLargeError
from tillsight.imports.spreadsheets.cells import Cell

MEGABYTE = 1024 * 1024
MAX_FILE_SIZE = 1024 * MEGABYTE

NumberedRow = tuple[int, Sequence[Cell]]


@dataclass(frozen=True)
class Sheet:
    label: str
    """The file name, with the sheet name for a workbook."""
    read_rows: Callable[[], Iterator[NumberedRow]]
    """Streams the rows from the start, with text cells stripped."""
    is_delimited: bool


def validate_size(size: int, *, limit: int, subject: str) -> None:
    if size > limit:
        raise PayloadTooLargeError(f"{subject} exceeds the limit of {limit // MEGABYTE:,} MB")
