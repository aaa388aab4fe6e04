"""Location of the tables in a file: the sheet or delimiter, the header row and the columns."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from zipfile import is_zipfile

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import MAX_TEXT_LENGTH, format_cell
from tillsight.imports.spreadsheets.csv_reader import list_csv_sheets
from tillsight.imports.spreadsheets.dates import DateOrder
from tillsight.imports.spreadsheets.headers import Synonyms, match_headers
from tillsight.imports.spreadsheets.numbers import DecimalSeparator
from tillsight.imports.spreadsheets.sheets import MAX_FILE_SIZE, Sheet, validate_size
from tillsight.imports.spreadsheets.xlsx_reader import list_xlsx_sheets

MAX_HEADER_ROW = 50
MAX_COLUMN_COUNT = 1000
MAX_LISTED_HEADERS = 60
UNSUPPORTED_SUFFIXES = (".xls", ".xlsb", ".ods", ".numbers", ".pdf", ".zip", ".gz")


@dataclass(frozen=True, kw_only=True)
class ReadOptions:
    column_overrides: Mapping[str, str]
    encoding: str
    decimal_separator: DecimalSeparator | None
    date_order: DateOrder | None = None


@dataclass(frozen=True, kw_only=True)
class TableSchema:
    select_synonyms: Callable[[Sequence[str]], Synonyms]
    """Returns the synonyms that apply to a header row."""
    required_fields: Sequence[Sequence[str]]
    """A table needs one field of each group."""
    key_fields: frozenset[str]
    """A row with none of these fields is not a data row."""
    number_fields: frozenset[str]


@dataclass(frozen=True)
class HeaderCandidate:
    sheet: Sheet
    row_number: int
    headers: list[str]
    matches: dict[str, list[int]]
    missing_fields: list[str]

    @property
    def score(self) -> tuple[int, int, int]:
        return -len(self.missing_fields), len(self.matches), sum(map(bool, self.headers))


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    header_row_number: int
    headers: list[str]
    column_indexes: dict[str, int]

    def get_header(self, field: str) -> str:
        return self.headers[self.column_indexes[field]]

    def list_ignored_headers(self) -> list[str]:
        indexes = self.column_indexes.values()
        return [text for index, text in enumerate(self.headers) if text and index not in indexes]


def find_tables(
    path: Path, *, schema: TableSchema, options: ReadOptions
) -> tuple[list[Table], list[str]]:
    """Return the tables of `path` and the labels of its ignored sheets.

    The tables are the sheet with the best header and every sheet with the same fields.
    """
    sheets = _list_sheets(path, encoding=options.encoding)
    candidates: list[HeaderCandidate] = []
    read_errors: list[InvalidInputError] = []
    for sheet in sheets:
        sheet_candidates: list[HeaderCandidate] = []
        try:
            for candidate in _iterate_candidates(sheet, schema, options):
                sheet_candidates.append(candidate)
        except InvalidInputError as error:
            # A wrong delimiter makes valid quotes malformed. Reading the rows repeats a real error.
            if not sheet.is_delimited:
                raise
            read_errors.append(error)
        if sheet_candidates:
            candidates.append(max(sheet_candidates, key=lambda candidate: candidate.score))

    best = max(candidates, key=lambda candidate: candidate.score, default=None)
    if read_errors and (best is None or (not best.matches and len(read_errors) == len(sheets))):
        raise read_errors[0]
    if best is None:
        raise InvalidInputError(f"{path.name} is empty: it has no header row")
    if best.sheet.is_delimited:
        return [_build_table(best, options)], []
    tables = [
        _build_table(candidate, options)
        for candidate in candidates
        if candidate.matches.keys() == best.matches.keys()
    ]
    table_labels = {table.sheet.label for table in tables}
    return tables, [sheet.label for sheet in sheets if sheet.label not in table_labels]


def _list_sheets(path: Path, *, encoding: str) -> list[Sheet]:
    if path.suffix.lower() in UNSUPPORTED_SUFFIXES or not path.is_file():
        raise InvalidInputError(f"{path.name} is not a CSV or XLSX file; save it as one of them")
    validate_size(path.stat().st_size, limit=MAX_FILE_SIZE, subject=f"the size of {path.name}")
    if path.suffix.lower() == ".xlsx" or is_zipfile(path):
        return list_xlsx_sheets(path)
    return list_csv_sheets(path, encoding=encoding)


def _iterate_candidates(
    sheet: Sheet, schema: TableSchema, options: ReadOptions
) -> Iterator[HeaderCandidate]:
    for row_number, cells in islice(sheet.read_rows(), MAX_HEADER_ROW):
        headers = [format_cell(cell)[:MAX_TEXT_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]]
        if any(headers):
            matches = match_headers(
                headers,
                synonyms=schema.select_synonyms(headers),
                overrides=options.column_overrides,
            )
            missing_fields = [
                fields[0] for fields in schema.required_fields if matches.keys().isdisjoint(fields)
            ]
            yield HeaderCandidate(sheet, row_number, headers, matches, missing_fields)


def _build_table(candidate: HeaderCandidate, options: ReadOptions) -> Table:
    headers = candidate.headers
    problems = [
        f"--column {field}={header} names no column"
        for field, header in options.column_overrides.items()
        if header and field not in candidate.matches
    ] or [
        f"the required column for {field} is missing; pass --column {field}=HEADER"
        for field in candidate.missing_fields
    ]
    problems += [
        f"{field} is ambiguous between the columns "
        f"{' and '.join(repr(headers[index]) for index in indexes)}; "
        f"pass --column {field}=HEADER with a header that occurs once"
        for field, indexes in candidate.matches.items()
        if len(indexes) > 1
    ]
    if problems:
        header_list = ", ".join(filter(None, headers[:MAX_LISTED_HEADERS]))
        problems.append(f"the headers in row {candidate.row_number} are: {header_list}")
        raise InvalidInputError("\n".join(f"{candidate.sheet.label}: {text}" for text in problems))
    column_indexes = {field: indexes[0] for field, indexes in candidate.matches.items()}
    return Table(candidate.sheet, candidate.row_number, headers, column_indexes)
