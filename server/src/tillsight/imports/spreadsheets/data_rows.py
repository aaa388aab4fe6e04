"""Separation of a table's data rows from empty rows, totals, notes and repeated headers."""

import re
from collections.abc import Iterator, Sequence

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import NULL_MARKERS, Cell, fold_text, format_cell
from tillsight.imports.spreadsheets.dates import split_timestamp
from tillsight.imports.spreadsheets.tables import Table, TableSchema

CellsByField = dict[str, Cell]
"""The non-empty cells of the mapped columns."""

# Bounds the memory of a chunk of rows and of the parsers' caches.
MAX_CELL_LENGTH = 1000
MAX_LABEL_LENGTH = 100
TOTALS_LABEL = re.compile(
    r"(grand |sub ?|daily |day |report )?totals?"
    r"|totals? (sales|amount|general|for .+|\d+ (rows|items|products|receipts))"
    r"|sum|summe|gesamt(summe|ergebnis)?|totaal|totale|totaux|suma|(genel )?toplam|合計|合计"
)
# Text without digits, or with a word and a space. A lone identifier is a truncated data row.
NOTE = re.compile(r"\D+|.*[^\W\d]{2}.* .*|.* .*[^\W\d]{2}.*")


def iterate_data_rows(
    table: Table, *, schema: TableSchema
) -> Iterator[tuple[int, CellsByField | None]]:
    """Yield the number and cells of each non-empty row. The cells are None unless it is data."""
    columns = table.column_indexes.items()
    key_fields = schema.key_fields & table.column_indexes.keys()
    header_cells = {field: table.headers[index] for field, index in columns}
    column_count = 0
    for row_number, row in table.sheet.read_rows():
        if row_number <= table.header_row_number or row.count("") == len(row):
            continue
        if table.sheet.is_delimited:
            column_count = column_count or max(len(table.headers), len(row))
            _validate_column_count(table, row_number, row, column_count=column_count)
        cells = {
            field: cell[:MAX_CELL_LENGTH] if isinstance(cell, str) else cell
            for field, index in columns
            if index < len(row) and (cell := row[index]) != ""
        }
        is_data = cells != header_cells and _is_data_row(row, cells, key_fields=key_fields)
        yield row_number, cells if is_data else None


def _validate_column_count(
    table: Table, row_number: int, row: Sequence[Cell], *, column_count: int
) -> None:
    """Reject a row whose values an unquoted delimiter has shifted to other columns."""
    if len(row) > column_count or any(row[len(table.headers) :]):
        raise InvalidInputError(
            f"{table.sheet.label}, row {row_number}: {len(row)} values but {len(table.headers)} "
            "headers; a value that contains the separator must be in quotes"
        )


def _is_data_row(row: Sequence[Cell], cells: CellsByField, *, key_fields: frozenset[str]) -> bool:
    if "date" in cells and split_timestamp(cells["date"])[0]:
        # A daily subtotal has a date, and its label in place of the receipt number or the product.
        label = cells.get("receipt_number", cells.get("product_name", ""))
        return not TOTALS_LABEL.fullmatch(str(label).lower().rstrip(":"))
    texts = [format_cell(cell)[:MAX_LABEL_LENGTH] for cell in row if cell != ""]
    if len(texts) == 1 and "name" not in cells and NOTE.fullmatch(texts[0]):
        return False
    key_count = sum(cells.get(field, "") not in NULL_MARKERS for field in key_fields)
    label = fold_text(texts[0])
    has_totals_label = TOTALS_LABEL.fullmatch(label) is not None
    if "date" in key_fields:
        is_totals_row = has_totals_label or label.endswith(" total")
    else:
        is_totals_row = has_totals_label and key_count <= 1
    # With a single key column, unlabelled totals cannot be told from a row with a missing value.
    return not is_totals_row and (key_count > 0 or (len(key_fields) == 1 and bool(cells)))
