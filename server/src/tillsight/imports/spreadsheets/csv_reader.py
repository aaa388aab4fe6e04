import csv
from collections.abc import Iterator
from functools import partial
from pathlib import Path
from typing import TextIO

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.sheets import MEGABYTE, NumberedRow, Sheet, validate_size

DELIMITERS = ",;\t|"
MAX_LINE_SIZE = MEGABYTE


def list_csv_sheets(path: Path, *, encoding: str) -> list[Sheet]:
    """Return one candidate per delimiter. Only the right one has a recognizable header."""
    return [
        Sheet(path.name, partial(_read_rows, path, encoding, delimiter), is_delimited=True)
        for delimiter in DELIMITERS
    ]


def _read_rows(path: Path, encoding: str, delimiter: str) -> Iterator[NumberedRow]:
    row_number = 0
    try:
        with path.open(encoding=encoding, newline="") as file:
            lines = _read_lines(file, path)
            # Without `strict`, an unclosed quote would silently consume the following rows.
            reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
            for row_number, cells in enumerate(reader, start=1):
                yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise InvalidInputError(
            f"{path.name}, row {row_number + 1}: malformed CSV; check its quotes ({error})"
        ) from error
    except UnicodeError as error:
        raise InvalidInputError(
            f"{path.name} is not text in the encoding {encoding}; "
            "pass its encoding, such as --encoding cp1252 or --encoding utf-16"
        ) from error
    except LookupError as error:
        raise InvalidInputError(f"--encoding {encoding} is not a text encoding") from error


def _read_lines(file: TextIO, path: Path) -> Iterator[str]:
    subject = f"a line of {path.name}"
    while line := file.readline(MAX_LINE_SIZE + 1):
        validate_size(len(line), limit=MAX_LINE_SIZE, subject=subject)
        yield line
